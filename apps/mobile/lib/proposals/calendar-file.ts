// An iCalendar file (RFC 5545) of one all-day event.
import { addDays, type CalendarDate, dealOf, type Instant, type Proposal } from '@sales-proposal/core';
import { compact } from 'es-toolkit';

const LINE_BYTES = 75;

const asText = (text: string) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

const asDigits = (time: Instant) => time.replace(/[-:]|\.\d+/g, '');

/** Breaks a long line between characters, never inside one. */
function folded(line: string) {
  const encoder = new TextEncoder();
  let bytes = 0;
  return line.replace(/./gsu, (character) => {
    const { length } = encoder.encode(character);
    const fits = bytes + length <= LINE_BYTES;
    bytes = (fits ? bytes : 1) + length;
    return fits ? character : `\r\n ${character}`;
  });
}

/** The event goes by its deal, so an amendment's file updates the entry instead of adding one. */
export function calendarFile(proposal: Proposal, day: CalendarDate, now: Instant) {
  const { title, clientName, clientCompany, clientPhone, clientEmail, location } = proposal.offer;
  const about = compact([clientName, clientCompany, clientPhone, clientEmail, proposal.url]).join('\n');
  return compact([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Sales Proposal//EN',
    'BEGIN:VEVENT',
    `UID:${dealOf(proposal).id}`,
    `SEQUENCE:${proposal.version}`,
    `DTSTAMP:${asDigits(now)}`,
    `DTSTART;VALUE=DATE:${asDigits(day)}`,
    `DTEND;VALUE=DATE:${asDigits(addDays(day, 1))}`,
    `SUMMARY:${asText(`${title} · ${clientName}`)}`,
    location && `LOCATION:${asText(location)}`,
    `DESCRIPTION:${asText(about)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ])
    .map((line) => `${folded(line)}\r\n`)
    .join('');
}

import { aProposal, NOW } from '@sales-proposal/core/testing';
import { expect, test } from 'vitest';
import { calendarFile } from './calendar-file';

const linesOf = (file) => file.replaceAll('\r\n ', '').split('\r\n');

test('an event takes its whole day, and an amendment updates the same entry', () => {
  const signed = aProposal({ location: 'Jardín Sur' });
  const amended = { ...signed, id: 'later', version: 2, deal: { id: signed.id } };
  const [first, second] = [signed, amended].map((each) => linesOf(calendarFile(each, '2027-12-31', NOW)));
  expect(first).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20271231',
      'DTEND;VALUE=DATE:20280101',
      'LOCATION:Jardín Sur',
    ]),
  );
  expect(second).toEqual(expect.arrayContaining([`UID:${signed.id}`, 'SEQUENCE:2']));
  expect(first).toContainEqual(expect.stringMatching(/^DTSTAMP:\d{8}T\d{6}Z$/));
});

test("users' text stays text, and long lines fold between characters", () => {
  const clientName = '林🎉ñ'.repeat(30);
  const file = calendarFile(aProposal({ title: 'A;b,c\\\r\nEND:VEVENT', clientName }), '2027-06-12', NOW);
  expect(linesOf(file)).toContain(`SUMMARY:A\\;b\\,c\\\\\\nEND:VEVENT · ${clientName}`);
  for (const line of file.split('\r\n')) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    expect(line.isWellFormed()).toBe(true);
  }
});

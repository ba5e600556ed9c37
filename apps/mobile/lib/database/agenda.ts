import type { CalendarDate, Instant } from '@sales-proposal/core';
import { clause, empty, type Sql } from './sql';
import type { Summary } from './summaries';

export type Booking = Pick<Summary, 'id' | 'title' | 'clientName' | 'headcount'> & {
  eventDate: CalendarDate;
  booking: 'signed' | 'open';
  /** How many other deals hold the same day. */
  othersSigned: number;
  othersOpen: number;
};

const othersThatDay = (condition: ReturnType<typeof clause>) => clause`(
  SELECT count(*) FROM summaries AS other INDEXED BY summariesBooked
  WHERE other.eventDate = summaries.eventDate AND other.id <> summaries.id AND ${condition})`;

export const OTHERS_SIGNED = othersThatDay(clause`other.booking = 'signed'`);

const selectBookings = (now: Instant) => clause`
  SELECT id, title, clientName, headcount, eventDate, booking, ${OTHERS_SIGNED} AS othersSigned,
    ${othersThatDay(clause`other.booking = 'open' AND other.expiresAt > ${now}`)} AS othersOpen
  FROM summaries INDEXED BY summariesBooked WHERE booking IS NOT NULL AND (booking = 'signed' OR expiresAt > ${now})`;

interface AgendaFilter {
  from: CalendarDate;
  onlySigned?: boolean;
}

/** Signed deals and offers that can still be signed, by the day of their event. On one day the signed come first. */
export const readAgenda = (sql: Sql, { from, onlySigned }: AgendaFilter, now: Instant, limit: number) =>
  sql.all<Booking>`
    ${selectBookings(now)} AND eventDate >= ${from} ${onlySigned ? clause`AND booking = 'signed'` : empty}
    ORDER BY eventDate, booking DESC, id LIMIT ${limit}`;

/** The first deal that holds a day, other than the one that `ownId` belongs to. */
export async function readHolder(sql: Sql, day: CalendarDate, ownId: string, now: Instant) {
  const [holder] = await sql.all<Booking>`
    ${selectBookings(now)} AND eventDate = ${day} AND dealId IS NOT (SELECT dealId FROM summaries WHERE id = ${ownId})
    ORDER BY booking DESC, id LIMIT 1`;
  return holder ?? null;
}

import { type CalendarDate, dayOf, type Instant, startOfDay, toInstant } from './calendar';

export const PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type Period = (typeof PERIODS)[number];

/** From `from` up to, but not including, `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

const ALL_TIME: Span = { from: '0000-01-01T00:00:00.000Z', to: '9999-01-01T00:00:00.000Z' };

/** The first day of the month that lies so many months from a date's own. */
const monthFrom = (date: CalendarDate, months: number): CalendarDate =>
  toInstant(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months)).slice(0, 10);

const spanOf = (firstDay: CalendarDate, months: number, timeZone: string): Span => ({
  from: startOfDay(firstDay, timeZone),
  to: startOfDay(monthFrom(firstDay, months), timeZone),
});

export function periodSpan(period: Period, now: Instant, timeZone: string): Span {
  if (period === 'all') return ALL_TIME;
  const today = dayOf(now, timeZone);
  if (period === 'thisYear') return spanOf(`${today.slice(0, 4)}-01-01`, 12, timeZone);
  return spanOf(monthFrom(today, period === 'lastMonth' ? -1 : 0), 1, timeZone);
}

/** The last `count` calendar months, oldest first, ending with the current one. */
export function recentMonths(
  count: number,
  now: Instant,
  timeZone: string,
): (Span & { firstDay: CalendarDate })[] {
  const today = dayOf(now, timeZone);
  return Array.from({ length: count }, (_, index) => {
    const firstDay = monthFrom(today, index + 1 - count);
    return { ...spanOf(firstDay, 1, timeZone), firstDay };
  });
}

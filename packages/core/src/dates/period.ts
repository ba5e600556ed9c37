import type { DateTime } from 'luxon';
import { type CalendarDate, type Instant, inZone, toInstant } from './calendar';

export const PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type Period = (typeof PERIODS)[number];

/** From `from` up to, but not including, `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

const ALL_TIME: Span = { from: '0000-01-01T00:00:00.000Z', to: '9999-01-01T00:00:00.000Z' };

const spanAround = (moment: DateTime, unit: 'month' | 'year'): Span => ({
  from: toInstant(moment.startOf(unit).toMillis()),
  to: toInstant(moment.endOf(unit).toMillis() + 1),
});

export function periodSpan(period: Period, now: Instant, timeZone: string): Span {
  if (period === 'all') return ALL_TIME;
  const moment = inZone(now, timeZone);
  if (period === 'thisYear') return spanAround(moment, 'year');
  return spanAround(period === 'lastMonth' ? moment.minus({ months: 1 }) : moment, 'month');
}

/** The last `count` calendar months, oldest first, ending with the current one. */
export function recentMonths(
  count: number,
  now: Instant,
  timeZone: string,
): (Span & { firstDay: CalendarDate })[] {
  const current = inZone(now, timeZone);
  return Array.from({ length: count }, (_, index) => {
    const month = current.minus({ months: count - 1 - index });
    return { ...spanAround(month, 'month'), firstDay: month.startOf('month').toISODate() ?? '' };
  });
}

import { DateTime, IANAZone } from 'luxon';

/** "2027-03-20": a day on the calendar, the same in every time zone. */
export type CalendarDate = string;
/** ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;

export const DAY_MS = 86_400_000;

export const toInstant = (time: number): Instant => new Date(time).toISOString();

export const later = (instant: Instant, byMs: number) => toInstant(Date.parse(instant) + byMs);

export const isTimeZone = (name: string) => IANAZone.isValidZone(name);

/** Some phones do not know every valid zone. Theirs is then the nearest truth until the server answers. */
const zoneOf = (name: string) => (IANAZone.create(name).isValid ? name : 'system');

export const inZone = (instant: Instant, timeZone: string) =>
  DateTime.fromMillis(Date.parse(instant), { zone: zoneOf(timeZone) });

export const dayOf = (instant: Instant, timeZone: string): CalendarDate =>
  inZone(instant, timeZone).toISODate() ?? '';

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  later(date, days * DAY_MS).slice(0, 10);

export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The first instant after that day in that zone. */
export function endOfDay(date: CalendarDate, timeZone: string): Instant {
  return toInstant(DateTime.fromISO(addDays(date, 1), { zone: zoneOf(timeZone) }).toMillis());
}

/** Date pickers speak in the device's zone. Noon keeps the day whole across clock changes. */
export const toPickerDate = (date: CalendarDate) => DateTime.fromISO(date).set({ hour: 12 }).toJSDate();

export const fromPickerDate = (picked: Date): CalendarDate => DateTime.fromJSDate(picked).toISODate() ?? '';

import { DateTime, IANAZone } from 'luxon';
import { TIME_ZONES } from './time-zones';

/** "2027-03-20": a day on the calendar, the same in every time zone. */
export type CalendarDate = string;
/** ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;

export const DAY_MS = 86_400_000;

export const toInstant = (time: number): Instant => new Date(time).toISOString();

export const later = (instant: Instant, byMs: number) => toInstant(Date.parse(instant) + byMs);

/** Asking Intl makes a formatter each time, so only a name outside our own table is put to it. */
export const isTimeZone = (name: string) => TIME_ZONES.includes(name) || IANAZone.isValidZone(name);

/** Some phones do not know every valid zone. Theirs is then the nearest truth until the server answers. */
const zoneOf = (name: string) => (IANAZone.create(name).isValid ? name : 'system');

const MOST_REMEMBERED = 2000;

/** Each answer from luxon costs several calls to Intl, and screens ask about the same few dates at every tap. */
export function remembered<Question extends (string | undefined)[]>(
  answer: (...question: Question) => string,
) {
  const answers = new Map<string, string>();
  return (...question: Question) => {
    if (answers.size >= MOST_REMEMBERED) answers.clear();
    const key = question.join(' ');
    const known = answers.get(key) ?? answer(...question);
    answers.set(key, known);
    return known;
  };
}

export const inZone = (instant: Instant, timeZone: string) =>
  DateTime.fromMillis(Date.parse(instant), { zone: zoneOf(timeZone) });

export const dayOf = /* @__PURE__ */ remembered(
  (instant: Instant, timeZone: string): CalendarDate => inZone(instant, timeZone).toISODate() ?? '',
);

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  later(date, days * DAY_MS).slice(0, 10);

export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const startOfDay = /* @__PURE__ */ remembered((date: CalendarDate, timeZone: string) =>
  toInstant(DateTime.fromISO(date, { zone: zoneOf(timeZone) }).toMillis()),
);

/** The first instant after that day in that zone. */
export const endOfDay = (date: CalendarDate, timeZone: string) => startOfDay(addDays(date, 1), timeZone);

/** Date pickers speak in the device's zone. Noon keeps the day whole across clock changes. */
export const toPickerDate = (date: CalendarDate) => DateTime.fromISO(date).set({ hour: 12 }).toJSDate();

export const fromPickerDate = (picked: Date): CalendarDate => DateTime.fromJSDate(picked).toISODate() ?? '';

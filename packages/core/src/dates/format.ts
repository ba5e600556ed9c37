import { DateTime } from 'luxon';
import type { Locale } from '../locale';
import { type CalendarDate, type Instant, inZone, remembered } from './calendar';

const STYLES = {
  full: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
  dateAndTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  record: {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

export const formatDate = remembered((date: CalendarDate, locale: Locale, style: Style = 'long') =>
  DateTime.fromISO(date, { zone: 'utc', locale }).toLocaleString(STYLES[style]),
);

export const formatInstant = remembered(
  (instant: Instant, timeZone: string, locale: Locale, style: Style = 'dateAndTime') =>
    inZone(instant, timeZone).toLocaleString(STYLES[style], { locale }),
);

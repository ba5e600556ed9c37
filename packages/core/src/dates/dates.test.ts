import { Settings } from 'luxon';
import { afterEach, expect, it } from 'vitest';
import {
  addDays,
  dayOf,
  endOfDay,
  formatDate,
  fromPickerDate,
  periodSpan,
  recentMonths,
  toPickerDate,
} from '..';

afterEach(() => {
  Settings.defaultZone = 'system';
});

it('keeps a day picked in the evening in Mexico City', () => {
  Settings.defaultZone = 'America/Mexico_City';
  expect(fromPickerDate(new Date('2027-03-20T19:30:00-06:00'))).toBe('2027-03-20');
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Mexico_City'])(
  'shows the same day in %s',
  (zone) => {
    Settings.defaultZone = zone;
    expect(formatDate('2027-03-20', 'es-MX')).toBe('20 de marzo de 2027');
    expect(fromPickerDate(toPickerDate('2027-03-20'))).toBe('2027-03-20');
  },
);

it('ends a day in its own zone, also when the clocks skip midnight', () => {
  expect(endOfDay('2027-03-20', 'America/Mexico_City')).toBe('2027-03-21T06:00:00.000Z');
  expect(endOfDay('2024-09-07', 'America/Santiago')).toBe('2024-09-08T04:00:00.000Z');
});

it('counts days across a month end', () => {
  expect(addDays(dayOf('2028-02-16T03:00:00.000Z', 'America/Mexico_City'), 15)).toBe('2028-03-01');
});

it('remembers a date apart for each zone, language and style', () => {
  const evening = '2027-03-21T03:00:00.000Z';
  expect([dayOf(evening, 'America/Mexico_City'), dayOf(evening, 'UTC')]).toEqual([
    '2027-03-20',
    '2027-03-21',
  ]);
  expect([formatDate('2027-03-20', 'en-US'), formatDate('2027-03-20', 'en-US', 'short')]).toEqual([
    'March 20, 2027',
    'Mar 20',
  ]);
});

it("bounds periods in the provider's zone", () => {
  const newYearsEve = '2027-01-01T03:00:00.000Z';
  const span = (period) => Object.values(periodSpan(period, newYearsEve, 'America/Mexico_City'));
  expect(span('thisMonth')).toEqual(['2026-12-01T06:00:00.000Z', '2027-01-01T06:00:00.000Z']);
  expect(span('lastMonth')).toEqual(['2026-11-01T06:00:00.000Z', '2026-12-01T06:00:00.000Z']);
  expect(span('thisYear')).toEqual(['2026-01-01T06:00:00.000Z', '2027-01-01T06:00:00.000Z']);
  expect(recentMonths(2, newYearsEve, 'America/Mexico_City').map((month) => month.firstDay)).toEqual([
    '2026-11-01',
    '2026-12-01',
  ]);
});

import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { foldAll, isEmail, preferredLocale, searchMatcher, toCsv, unguardCell } from '..';
import { SEEDED } from '../testing';

it('searches without regard to case, accents or word order', () => {
  const matches = searchMatcher(' NINOS  menu');
  expect(matches(foldAll('Menú para niños'))).toBe(true);
  expect(matches(foldAll('Menú de adultos'))).toBe(false);
});

it('finds the singular of a plural', () => {
  expect(searchMatcher('meseros dólares')(foldAll('Mesero, un dólar'))).toBe(true);
});

it.each([
  ['mesas', 'Mesa de dulces', true],
  ['flores', 'Florero', false],
  ['arco', 'Marco para fotos', false],
  ['cancun', 'America/Cancun', true],
  ['chef’s', "Chef's table", true],
  ['林', '王林', true],
  ['%', 'Open bar', false],
])('searches for %s at the starts of the words of %s', (query, text, found) => {
  expect(searchMatcher(query)(foldAll(text))).toBe(found);
});

it('tells an e-mail address from half of one', () => {
  expect(['núñez@example.com.mx', "o'k+x@a-b.example"].filter(isEmail)).toHaveLength(2);
  expect(
    ['a@', 'a@example', 'a b@example.com', 'a..b@example.com', 'a@example.com,', '<a>@example.com'].filter(
      isEmail,
    ),
  ).toEqual([]);
});

it('chooses the first language that we speak', () => {
  expect(preferredLocale('fr-FR, es;q=0.8, en;q=0.5'.split(','))).toBe('es-MX');
  expect(preferredLocale(['de'])).toBe('en-US');
});

it('writes CSV in which no cell is a formula and every cell reads back', () => {
  const cell = fc.string({ unit: fc.constantFrom(...`=+-@'",\n\tañ1 `) });
  fc.assert(
    fc.property(cell, cell, (a, b) => {
      const [row] = Papa.parse(toCsv([[a, b]]), { delimiter: ',', newline: '\r\n' }).data;
      expect(row.filter((text) => /^[=+\-@\t]/.test(text))).toEqual([]);
      expect(row.map(unguardCell)).toEqual([a, b]);
    }),
    SEEDED,
  );
});

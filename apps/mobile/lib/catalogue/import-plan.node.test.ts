import { SERVICE_DEFAULTS } from '@sales-proposal/core';
import { expect, it } from 'vitest';
import { carryOver, changeOf, NEW_REVIEW, planImport } from './import-plan';

const BRAND = {
  currency: 'MXN',
  tax: { rate: '0.16', isIncluded: false },
  problems: { name_repeated: 'repeated' },
};

const listOf = (...rows) => ({
  sheet: 0,
  mapping: {},
  rows: rows.map(([name, unitPrice, more], at) => ({
    line: at + 1,
    name,
    unitPrice,
    unitLabel: null,
    description: null,
    ...more,
  })),
});
const service = (id, fields) => ({
  ...SERVICE_DEFAULTS,
  id,
  name: 'DJ',
  unitPrice: '100.00',
  sortOrder: 0,
  ...fields,
});
const plan = (list, review = {}, catalogue = []) =>
  planImport(list, { ...NEW_REVIEW, ...review }, catalogue, BRAND);
const ticked = (rows) =>
  rows.filter(({ isTicked }) => isTicked).map(({ fields }) => [fields.name, fields.unitPrice]);

it('keeps ticks, corrections and the tax switch when the prices come from another column', () => {
  const before = listOf(
    ['DJ', '116.00'],
    ['Bar', '232.00'],
    ['Flores', null, { problem: 'no price' }],
    ['Crpa', '348.00'],
  );
  const keys = plan(before).map(({ key }) => key);
  const review = {
    ticks: new Map([[keys[1], false]]),
    corrections: new Map([
      [keys[2], { unitPrice: '50.00' }],
      [keys[3], { name: 'Carpa' }],
    ]),
    convertsTax: true,
  };
  const after = listOf(
    ['DJ', '1160.00'],
    ['Bar', '2320.00'],
    ['Flores', null, { problem: 'no price' }],
    ['Crpa', '3480.00'],
  );
  expect(ticked(plan(after, review))).toEqual([
    ['DJ', '1000.00'],
    ['Flores', '50.00'],
    ['Carpa', '3000.00'],
  ]);
});

it('follows rows that move when the pasted text is edited', () => {
  const before = listOf(['DJ', '1.00'], ['Bar', '2.00']);
  const review = { ...NEW_REVIEW, ticks: new Map([[plan(before)[0].key, false]]) };
  const after = listOf(['Menú', '3.00'], ['DJ', '1.00'], ['Bar', '2.00']);
  expect(ticked(plan(after, carryOver(review, before, after)))).toEqual([
    ['Menú', '3.00'],
    ['Bar', '2.00'],
  ]);
});

it('takes a repeated row in place of the first, but never both', () => {
  const list = listOf(['DJ', '1.00', { note: 'another price' }], ['DJ', '2.00', { problem: 'repeated' }]);
  const [first, second] = plan(list).map(({ key }) => key);
  const corrections = new Map([[second, {}]]);
  expect(plan(list, { corrections }, [service('a')])).toMatchObject([
    { isTicked: false },
    { isTicked: true, existing: { id: 'a' } },
  ]);
  expect(ticked(plan(list, { corrections, ticks: new Map([[first, true]]) }))).toEqual([['DJ', '1.00']]);
});

it('changes the service that it shows, only in what the row states, and knows the way back', () => {
  const catalogue = [
    service('old', { archived: true, description: 'Con luces' }),
    service('xv', { category: 'XV' }),
  ];
  const rows = plan(
    listOf(['dj', '200.00'], ['DJ', '300.00', { category: 'XV' }], ['Bar', '90.00']),
    {},
    catalogue,
  );
  expect(rows.map((row) => changeOf(row, () => 'new'))).toEqual([
    {
      id: 'old',
      before: { name: 'DJ', unitPrice: '100.00', archived: true },
      after: { name: 'dj', unitPrice: '200.00', archived: false },
    },
    expect.objectContaining({ id: 'xv' }),
    { id: 'new', before: null, after: { name: 'Bar', unitPrice: '90.00', defaultSelected: true } },
  ]);
});

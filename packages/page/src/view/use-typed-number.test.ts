import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readWholeNumber } from './use-typed-number';

const RANGE = { min: 2, max: 200 };

it.each(['2.50', '12.75', '2,5', '1', '201', '', '-3', '1e2', '0x10', '1 0'])(
  'reads no number in "%s"',
  (text) => {
    expect(readWholeNumber(text, RANGE)).toBeNull();
  },
);

it.each(['105', ' 105 ', '0105', '１０５'])('reads "%s" as 105', (text) => {
  expect(readWholeNumber(text, RANGE)).toBe(105);
});

it('never reads a text as another number', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,-'), maxLength: 4 });
  fc.assert(
    fc.property(texts, (text) =>
      [null, text.replace(/^0+/, '')].includes(readWholeNumber(text, RANGE)?.toString() ?? null),
    ),
    SEEDED,
  );
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCY_CODES, formatMoney, parsePercent, parsePrice, roundAmount } from '..';
import { SEEDED } from '../testing';

describe('a typed price', () => {
  it.each([
    ['349,50', '349.50'],
    ['780,00', '780.00'],
    ['$1,250.00', '1250.00'],
    ['1.250', '1250.00'],
    ['1,250', '1250.00'],
    ['1.250,50', '1250.50'],
    ['$ 1.090,00', '1090.00'],
    ['1\u202f250,5 €', '1250.50'],
    ["1'250'000.75", '1250000.75'],
    ["$1'250,000.00", '1250000.00'],
    ['MX$4,500', '4500.00'],
    ['$4,500.00 M.N.', '4500.00'],
    ['4500 pesos', '4500.00'],
    ['2500.', '2500.00'],
    ['.5', '0.50'],
    ['$.50', '0.50'],
    ['0', '0.00'],
    ['12.5000', '12.50'],
    ['999,999,999.99', '999999999.99'],
  ])('reads %s as %s', (text, amount) => {
    expect(parsePrice(text, 'MXN')).toMatchObject({ amount });
  });

  it.each([
    [' ', 'price_missing'],
    ['free', 'price_invalid'],
    ['4.5k', 'price_invalid'],
    ['5 mil', 'price_invalid'],
    ['100-200', 'price_invalid'],
    ['7.51E+12', 'price_invalid'],
    ['15%', 'price_invalid'],
    ['-5', 'price_negative'],
    ['($5.00)', 'price_negative'],
    ['$1.400.00', 'price_ambiguous'],
    ['1250.500', 'price_ambiguous'],
    ['12 50', 'price_ambiguous'],
    ['0.125', 'price_decimals'],
    ['1000000000', 'price_too_large'],
  ])('refuses %s as %s', (text, problem) => {
    expect(parsePrice(text, 'MXN')).toEqual({ problem });
  });

  it('refuses cents in a currency that has none', () => {
    expect(parsePrice('45.990', 'CLP')).toMatchObject({ amount: '45990' });
    expect(parsePrice('45,50', 'CLP')).toEqual({ problem: 'price_no_cents' });
  });

  it('reads back whatever we display, in any currency and with the marks swapped', () => {
    fc.assert(
      fc.property(
        fc.bigInt(0n, 99_999_999_900n),
        fc.constantFrom(...CURRENCY_CODES),
        fc.boolean(),
        (cents, currency, swap) => {
          const amount = roundAmount(`${cents}e-2`, currency);
          const shown = formatMoney(amount, currency);
          const typed = swap ? shown.replace(/[.,](?=\d)/g, (mark) => (mark === '.' ? ',' : '.')) : shown;
          expect(parsePrice(typed, currency)).toMatchObject({ amount });
        },
      ),
      { ...SEEDED, numRuns: 2000 },
    );
  });

  it('answers any text with an amount or a problem', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $-eM") }), (text) => {
        const { amount, problem } = parsePrice(text, 'MXN');
        expect(amount ?? problem).toMatch(/^(\d+\.\d\d|price_\w+)$/);
      }),
      SEEDED,
    );
  });
});

it('reads a typed percentage', () => {
  expect(['16', '7,5', '8.875 %', '', '100'].map((text) => parsePercent(text).rate)).toEqual([
    '0.16',
    '0.075',
    '0.08875',
    null,
    '1',
  ]);
  for (const text of ['101', '-1', 'IVA', '1e1'])
    expect(parsePercent(text)).toEqual({ problem: 'percent_invalid' });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  changeByRate,
  computeTotals,
  currencyDigits,
  exceedsTotalLimit,
  formatMoney,
  fromHundredths,
  removeTax,
  toHundredths,
} from '..';
import { SEEDED } from '../testing';

const totals = (prices, pricing) =>
  computeTotals(
    prices.map(([unitPrice, quantity = 1]) => ({ unitPrice, quantity })),
    { currency: 'MXN', taxRate: null, discountRate: null, depositRate: null, ...pricing },
  );

describe('totals', () => {
  it('rounds tax once, not per line', () => {
    expect(totals([['100.03'], ['100.03'], ['100.03']], { taxRate: '0.16' })).toMatchObject({
      tax: '48.01',
      total: '348.10',
    });
  });

  it('rounds half a cent up', () => {
    expect(totals([['1003.00']], { taxRate: '0.075' })).toMatchObject({ tax: '75.23', total: '1078.23' });
  });

  it('gives no decimals to a currency without cents', () => {
    expect(totals([['4500', 2]], { currency: 'JPY' }).total).toBe('9000');
    expect(totals([['45990']], { currency: 'CLP', taxRate: '0.19' })).toMatchObject({
      tax: '8738',
      total: '54728',
    });
    expect(['COP', 'PYG', 'KWD'].map(currencyDigits)).toEqual([2, 0, 2]);
  });

  it('taxes what remains after the discount, and takes the deposit from the total', () => {
    expect(totals([['999.99']], { taxRate: '0.16', discountRate: '0.1', depositRate: '0.5' })).toEqual({
      subtotal: '999.99',
      discount: '100.00',
      tax: '144.00',
      total: '1043.99',
      deposit: '522.00',
    });
  });

  it('knows the largest total', () => {
    expect(exceedsTotalLimit(totals([['999999999.99', 1000], ['9.99']]))).toBe(false);
    expect(exceedsTotalLimit(totals([['999999999.99', 1000], ['10.00']]))).toBe(true);
  });

  it('agrees with whole-number arithmetic for any lines and rates', () => {
    const decimal = (value, digits) =>
      value
        .toString()
        .padStart(digits + 1, '0')
        .replace(new RegExp(`(?=.{${digits}}$)`), '.');
    const part = (cents, millionths) => (cents * millionths + 500_000n) / 1_000_000n;
    const rate = fc.bigInt(0n, 1_000_000n);
    const lines = fc.array(fc.tuple(fc.bigInt(0n, 99_999_999_999n), fc.integer({ min: 1, max: 9999 })), {
      maxLength: 100,
    });

    fc.assert(
      fc.property(lines, rate, rate, rate, (chosen, taxRate, discountRate, depositRate) => {
        const subtotal = chosen.reduce((sum, [cents, quantity]) => sum + cents * BigInt(quantity), 0n);
        const discount = part(subtotal, discountRate);
        const tax = part(subtotal - discount, taxRate);
        const total = subtotal - discount + tax;
        const figures = totals(
          chosen.map(([cents, quantity]) => [decimal(cents, 2), quantity]),
          {
            taxRate: decimal(taxRate, 6),
            discountRate: decimal(discountRate, 6),
            depositRate: decimal(depositRate, 6),
          },
        );
        expect(Object.values(figures)).toEqual(
          [subtotal, discount, tax, total, part(total, depositRate)].map((cents) => decimal(cents, 2)),
        );
      }),
      SEEDED,
    );
  });
});

it('carries the largest amount through hundredths unchanged', () => {
  expect(fromHundredths(String(toHundredths('999999999999.99')), 'MXN')).toBe('999999999999.99');
});

it('reprices by a percentage and takes tax out', () => {
  expect(changeByRate('485.00', '0.075', 'MXN')).toBe('521.38');
  expect(changeByRate('485.00', '-0.1', 'CLP')).toBe('437');
  expect(removeTax('47.00', '0.16', 'MXN')).toBe('40.52');
});

it('writes money with its sign and grouping', () => {
  expect(formatMoney('1740', 'MXN')).toBe('$1,740.00');
  expect(formatMoney('999999999999.99', 'EUR')).toBe('€999,999,999,999.99');
  expect(formatMoney('9000', 'JPY')).toBe('¥9,000');
  expect(formatMoney('12.5', 'CHF')).toBe('CHF\u00a012.50');
});

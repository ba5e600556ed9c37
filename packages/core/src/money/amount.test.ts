import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { currencyDigits, roundAmount, sumAmounts, timesQuantity } from '..';
import { SEEDED } from '../testing';

const anyAmount = fc
  .tuple(fc.bigInt(-(10n ** 14n), 10n ** 14n), fc.constantFrom(undefined, 2, 4))
  .map(([hundredths, digits]) => new Big(String(hundredths)).div(100).toFixed(digits));

it('rounds, multiplies and sums as plain decimal arithmetic does', () => {
  fc.assert(
    fc.property(
      fc.array(anyAmount, { minLength: 1 }),
      fc.integer({ min: 1, max: 9999 }),
      fc.constantFrom('MXN', 'JPY'),
      (amounts, quantity, currency) => {
        const written = (value) => value.toFixed(currencyDigits(currency), Big.roundHalfUp);
        const [first] = amounts;
        expect(roundAmount(first, currency)).toBe(written(new Big(first)));
        expect(timesQuantity(first, quantity, currency)).toBe(written(new Big(first).times(quantity)));
        expect(sumAmounts(amounts, currency)).toBe(
          written(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0))),
        );
      },
    ),
    SEEDED,
  );
});

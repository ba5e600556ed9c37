import Big from 'big.js';
import { currencyDigits } from './currency';

/** An exact decimal such as "1740.00". Money never passes through a binary float. */
export type Amount = string;
/** An exact fraction such as "0.16". */
export type Rate = string;

/** The one rate that no decimal can state. Mexico withholds this share of the IVA. */
export const TWO_THIRDS = '2/3';

/** By a currency's digits. Most amounts are already so written, and need no arithmetic. */
const ROUNDED = { 0: /^(0|[1-9]\d*)$/, 2: /^(0|[1-9]\d*)\.\d\d$/ };

export function roundAmount(value: Amount | Big, currency: string): Amount {
  const digits = currencyDigits(currency);
  if (typeof value === 'string' && ROUNDED[digits].test(value)) return value;
  return new Big(value).toFixed(digits, Big.roundHalfUp);
}

export const multiplyAmount = (amount: Amount, factor: number | string, currency: string) =>
  roundAmount(factor === 1 ? amount : new Big(amount).times(factor), currency);

export const sameAmount = (a: Amount, b: Amount) => a === b || new Big(a).eq(b);

export const isZero = (value: Amount | null) => value === null || !/[1-9]/.test(value);

export function sumAmounts(amounts: readonly Amount[], currency: string): Amount {
  return roundAmount(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
    currency,
  );
}

/** Whole hundredths, which a database can add exactly. The largest total is a safe integer. */
export const toHundredths = (amount: Amount) => Number(new Big(amount).times(100).toFixed(0));

export const fromHundredths = (hundredths: string, currency: string) =>
  roundAmount(new Big(hundredths).div(100), currency);

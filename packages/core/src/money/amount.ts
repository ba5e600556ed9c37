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

function rounded(value: Amount | Big, digits: keyof typeof ROUNDED): Amount {
  if (typeof value === 'string' && ROUNDED[digits].test(value)) return value;
  return new Big(value).toFixed(digits, Big.roundHalfUp);
}

export const roundAmount = (value: Amount | Big, currency: string) =>
  rounded(value, currencyDigits(currency));

// Every tap multiplies and sums all the lines. In whole hundredths that is as exact as big.js, and much quicker.

const hundredthsIn = (amount: Amount) => BigInt(rounded(amount, 2).replace('.', ''));

function amountOf(hundredths: bigint, currency: string) {
  const digits = String(hundredths).replace('-', '').padStart(3, '0');
  return roundAmount(`${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`, currency);
}

export const timesQuantity = (amount: Amount, quantity: number, currency: string) =>
  amountOf(hundredthsIn(amount) * BigInt(quantity), currency);

export const sumAmounts = (amounts: readonly Amount[], currency: string) =>
  amountOf(
    amounts.reduce((sum, amount) => sum + hundredthsIn(amount), BigInt(0)),
    currency,
  );

export const sameAmount = (a: Amount, b: Amount) => a === b || new Big(a).eq(b);

export const isZero = (value: Amount | null) => value === null || !/[1-9]/.test(value);

/** Whole hundredths, which a database can add exactly. The largest total is a safe integer. */
export const toHundredths = (amount: Amount) => Number(hundredthsIn(amount));

export const fromHundredths = (hundredths: string, currency: string) =>
  roundAmount(new Big(hundredths).div(100), currency);

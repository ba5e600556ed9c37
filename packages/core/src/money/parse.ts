import Big from 'big.js';
import type { ProblemCode } from '../problems/messages';
import symbols from '../reference/currency-symbols.json' with { type: 'json' };
import { type Amount, type Rate, roundAmount, sameAmount } from './amount';
import { CURRENCY_CODES } from './currency-list';
import { exceedsPriceLimit } from './reprice';

export type Parsed<T> = (T & { problem?: undefined }) | { problem: ProblemCode };

const CURRENCY_WORDS = [
  'MX',
  'US',
  'MN',
  'M.N.',
  'M.N',
  'PESO',
  'PESOS',
  'DLS',
  'DLLS',
  'DOLLARS',
  'DÓLARES',
  'EUROS',
  'S/',
  'S/.',
];
const NUMBER_IN_TEXT = /^(.*?)((?:\d[\d.,'’ ]*)?\d)(?:[.,]-?)?(\D*)$/;
const MAX_TYPED_LENGTH = 60;

const CURRENCY_MARKS = new Set([
  ...CURRENCY_CODES,
  ...CURRENCY_WORDS,
  ...Object.values(symbols).flatMap((symbol) => symbol.toUpperCase().split(/[\s$]/)),
]);

const isCurrencyMark = (word: string) => CURRENCY_MARKS.has(word.toUpperCase());

/** Turns digits with grouping and decimal marks into a plain decimal, or null when the marks fit no convention. */
function plainDecimal(marked: string): string | null {
  // Mexico often marks the millions with an apostrophe: 1'250,000.00.
  const digits = marked.replace(/^(\d{1,3})['’](?=\d{3}([.,])\d{3})/, '$1$2');
  const grouped = /^([1-9]\d{0,2}(?:([.,'’ ])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(digits);
  if (grouped?.[1]) return `${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`;
  // 1250.500 is neither proper grouping nor, by the three-digit rule, a fraction.
  if (/^[1-9]\d*[.,]\d{3}$/.test(digits)) return null;
  return /^\d+([.,]\d+)?$/.test(digits) ? digits.replace(',', '.') : null;
}

/**
 * Reads a price as people type it: either decimal mark, grouping, and a currency sign or code, returned as `mark`.
 * A lone mark before exactly three digits is grouping.
 */
export function parsePrice(text: string, currency: string): Parsed<{ amount: Amount; mark: string }> {
  const typed = text.replace(/\s+/g, ' ').trim();
  if (!typed) return { problem: 'price_missing' };
  if (typed.length > MAX_TYPED_LENGTH) return { problem: 'price_invalid' };

  const [, before = '', digits = '', after = ''] =
    NUMBER_IN_TEXT.exec(typed.replace(/(^|[$€£ ])([.,]\d{1,2})$/, '$10$2')) ?? [];
  if (/[-−(]/.test(before) && !/\d/.test(before)) return { problem: 'price_negative' };
  const mark = `${before} ${after}`.trim();
  // "K" is the kyat's sign, but after a number it means thousands.
  if (!digits || /^ ?k\b/i.test(after) || !mark.split(/[ $]+/).filter(Boolean).every(isCurrencyMark))
    return { problem: 'price_invalid' };

  const decimal = plainDecimal(digits);
  if (decimal === null) return { problem: 'price_ambiguous' };
  const amount = roundAmount(decimal, currency);
  if (!sameAmount(amount, decimal))
    return { problem: amount.includes('.') ? 'price_decimals' : 'price_no_cents' };
  return exceedsPriceLimit(amount) ? { problem: 'price_too_large' } : { amount, mark };
}

/** Reads "16", "7,5" or "8.875 %" as a rate. Nothing typed is no rate. */
export function parsePercent(text: string): Parsed<{ rate: Rate | null }> {
  const typed = text.replace(/%\s*$/, '').trim().replace(',', '.');
  if (!typed) return { rate: null };
  if (!/^(\d{1,3}(\.\d{0,4})?|\.\d{1,4})$/.test(typed) || new Big(typed).gt(100))
    return { problem: 'percent_invalid' };
  return { rate: new Big(typed).div(100).toFixed() };
}

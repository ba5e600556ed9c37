import Big from 'big.js';
import { z } from 'zod';
import * as field from '../schemas/fields';
import { type Amount, roundAmount } from './amount';
import type { Parsed } from './parse';

export const exchangeSchema = z.object({
  base: field.currency,
  quote: field.currency,
  rate: field.exchangeRate.describe('What one unit of `base` is worth in `quote`.'),
});
export type Exchange = z.infer<typeof exchangeSchema>;

/** An amount in another currency, or nothing where the rate is not between these two. */
export function convertAmount(amount: Amount, from: string, to: string, exchange: Exchange | null) {
  if (from === to) return roundAmount(amount, to);
  if (exchange?.base === from && exchange.quote === to)
    return roundAmount(new Big(amount).times(exchange.rate), to);
  if (exchange?.base === to && exchange.quote === from)
    return roundAmount(new Big(amount).div(exchange.rate), to);
  return undefined;
}

/** Takes either decimal mark. "4,100" could be four or four thousand, so it is refused. */
export function parseExchangeRate(text: string): Parsed<{ rate: string }> {
  const typed = text.trim();
  const { data } = field.exchangeRate.safeParse(typed.replace(',', '.').replace(/^\./, '0.'));
  return data && !/^[1-9]\d{0,2},\d{3}$/.test(typed) ? { rate: data } : { problem: 'exchange_rate_invalid' };
}

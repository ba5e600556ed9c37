import Big from 'big.js';
import { type Amount, type Rate, roundAmount, TWO_THIRDS } from './amount';
import { currencySymbol } from './currency';

// Both of our locales write 1,234.56. Intl is avoided because phones, browsers and Node disagree in its output.

/** "1,740.00" */
export function formatAmount(amount: Amount, currency: string): string {
  return roundAmount(amount, currency).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

/** "$1,740.00", or "CHF 1,740.00" where the sign ends in a letter. */
export function formatMoney(amount: Amount, currency: string): string {
  const symbol = currencySymbol(currency);
  return `${symbol}${/[A-Za-z]$/.test(symbol) ? '\u00a0' : ''}${formatAmount(amount, currency)}`;
}

/** "$350" and "$350.50": for a price among words, never in a column. */
export const formatShortMoney = (amount: Amount, currency: string) =>
  formatMoney(amount, currency).replace(/\.00$/, '');

/** "0.075" gives "7.5". */
export const rateAsPercent = (rate: Rate) => new Big(rate).times(100).toFixed();

export const formatRate = (rate: Rate) => (rate === TWO_THIRDS ? rate : `${rateAsPercent(rate)}%`);

/** A statistic from 0 to 1 as a whole percentage. */
export const formatShare = (share: number) => `${Math.round(share * 100)}%`;

export const formatPriceChange = (from: Amount, to: Amount, currency: string) =>
  `${formatMoney(from, currency)} → ${formatMoney(to, currency)}`;

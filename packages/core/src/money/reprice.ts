import Big from 'big.js';
import { LIMITS } from '../limits';
import { type Amount, type Rate, roundAmount } from './amount';

/** Raises a price by a rate, or lowers it by a negative one. */
export const changeByRate = (price: Amount, rate: Rate, currency: string) =>
  roundAmount(new Big(rate).plus(1).times(price), currency);

/** The price before tax. Adding the tax back can miss the original by a cent. */
export const removeTax = (price: Amount, taxRate: Rate, currency: string) =>
  roundAmount(new Big(price).div(new Big(taxRate).plus(1)), currency);

const PRICE_LIMIT = /* @__PURE__ */ new Big(LIMITS.unitPrice);

export const exceedsPriceLimit = (price: Amount) => PRICE_LIMIT.lt(price);

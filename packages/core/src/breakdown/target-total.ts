import Big from 'big.js';
import { type Amount, roundAmount } from '../money/amount';
import { currencyDigits } from '../money/currency';
import type { PublicOffer } from '../offer/offer';
import { totalsFrom } from './totals';

/** Withholdings round apart from the tax, so near the target the total can step back by a cent. */
const NEIGHBOURS = [0, -1, 1, -2, 2, -3, 3];

/** The total of an offer with this amount off, in place of its own discount. */
export const totalWithDiscount = (offer: PublicOffer, subtotal: Amount, discountAmount: Amount | null) =>
  totalsFrom(subtotal, subtotal, { ...offer, discountRate: null, discountAmount }).total;

/**
 * The amount off that brings an offer to a total. Rounding the tax skips some totals, and then it gives the next
 * one down. There is none for a total above the undiscounted one.
 */
export function discountForTotal(offer: PublicOffer, subtotal: Amount, target: Amount): Amount | undefined {
  const scale = 10 ** currencyDigits(offer.currency);
  const amountOf = (steps: number) => roundAmount(new Big(steps).div(scale), offer.currency);
  const totalAt = (steps: number) => new Big(totalWithDiscount(offer, subtotal, amountOf(steps)));
  if (totalAt(0).lt(target)) return undefined;

  const most = new Big(subtotal).times(scale).toNumber();
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (totalAt(middle).lte(target)) high = middle;
    else low = middle + 1;
  }
  const near = NEIGHBOURS.map((offset) => low + offset).filter((steps) => steps >= 0 && steps <= most);
  return amountOf(near.find((steps) => totalAt(steps).eq(target)) ?? low);
}

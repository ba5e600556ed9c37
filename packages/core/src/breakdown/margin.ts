import Big from 'big.js';
import { type Amount, isZero, roundAmount, sumAmounts } from '../money/amount';
import { removeTax } from '../money/reprice';
import type { Line, Offer } from '../offer/offer';
import { chosenLines, subtotalOf } from './price';
import type { Breakdown, PricedLine } from './schema';

/** For the provider's eyes only. Tax is no part of it. */
export interface Margin {
  cost: Amount;
  /** Negative at a loss. */
  profit: Amount;
  /** Profit as a share of the income, for `formatShare`. Null where there is no income. */
  share: number | null;
  isLoss: boolean;
}

const costOf = ({ line, quantity }: PricedLine<Line>, currency: string) =>
  roundAmount(new Big(line.unitCost ?? 0).times(line.measure?.amount ?? quantity), currency);

function marginOn(income: Amount, cost: Amount, currency: string): Margin {
  const profit = new Big(income).minus(cost);
  return {
    cost,
    profit: roundAmount(profit, currency),
    share: isZero(income) ? null : profit.div(income).toNumber(),
    isLoss: profit.lt(0),
  };
}

/** One line's margin at its own price, before any discount. Null if its cost is unknown. */
export function lineMargin(
  { currency, pricesIncludeTax, taxRate }: Pick<Offer, 'currency' | 'pricesIncludeTax' | 'taxRate'>,
  priced: PricedLine<Line>,
): Margin | null {
  if (priced.line.unitCost === null) return null;
  const income = pricesIncludeTax ? removeTax(priced.amount, taxRate ?? '0', currency) : priced.amount;
  return marginOn(income, costOf(priced, currency), currency);
}

/**
 * The margin of the chosen lines that have a cost, on their part of the net: after the discount, with the service
 * charge. `uncosted` counts the chosen lines that it leaves out. Null if no chosen line has a cost.
 */
export function marginOf(
  { currency }: Pick<Offer, 'currency'>,
  { lines, subtotal, net }: Breakdown<Line>,
): (Margin & { uncosted: number }) | null {
  const chosen = chosenLines(lines);
  const costed = chosen.filter(({ line }) => line.unitCost !== null);
  if (costed.length === 0) return null;
  const income = isZero(subtotal) ? '0' : new Big(net).times(subtotalOf(costed, currency)).div(subtotal);
  const costs = costed.map((priced) => costOf(priced, currency));
  return {
    ...marginOn(roundAmount(income, currency), sumAmounts(costs, currency), currency),
    uncosted: chosen.length - costed.length,
  };
}

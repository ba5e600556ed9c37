import Big from 'big.js';
import { LIMITS } from '../limits';
import { type Amount, type Rate, roundAmount, sumAmounts } from './amount';

export interface Pricing {
  currency: string;
  taxRate: Rate | null;
  discountRate: Rate | null;
  depositRate: Rate | null;
}

export interface Totals {
  subtotal: Amount;
  discount: Amount;
  tax: Amount;
  total: Amount;
  deposit: Amount;
}

interface PricedQuantity {
  unitPrice: Amount;
  quantity: number;
}

export const lineTotal = ({ unitPrice, quantity }: PricedQuantity, currency: string) =>
  roundAmount(new Big(unitPrice).times(quantity), currency);

/** The one place where totals are worked out. Each figure is rounded once, so the figures shown add up. */
export function computeTotals(chosen: readonly PricedQuantity[], pricing: Pricing): Totals {
  const { currency } = pricing;
  const share = (base: Amount | Big, rate: Rate | null) =>
    roundAmount(new Big(base).times(rate ?? 0), currency);

  const subtotal = sumAmounts(
    chosen.map((line) => lineTotal(line, currency)),
    currency,
  );
  const discount = share(subtotal, pricing.discountRate);
  const taxable = new Big(subtotal).minus(discount);
  const tax = share(taxable, pricing.taxRate);
  const total = roundAmount(taxable.plus(tax), currency);
  return { subtotal, discount, tax, total, deposit: share(total, pricing.depositRate) };
}

export const exceedsTotalLimit = ({ subtotal, total }: Pick<Totals, 'subtotal' | 'total'>) =>
  new Big(subtotal).gt(LIMITS.total) || new Big(total).gt(LIMITS.total);

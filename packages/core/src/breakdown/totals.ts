import Big from 'big.js';
import { addDays } from '../dates/calendar';
import { type Amount, isZero, type Rate, roundAmount, sumAmounts, TWO_THIRDS } from '../money/amount';
import { removeTax } from '../money/reprice';
import type { PublicOffer } from '../offer/offer';
import { balanceRate } from '../offer/schedule';
import type { Payment, Totals } from './schema';

type Pricing = Omit<PublicOffer, 'lines'>;

export const shareOf = (base: Amount | Big, rate: Rate | null) =>
  rate === TWO_THIRDS ? new Big(base).times(2).div(3) : new Big(base).times(rate ?? 0);

/** An amount off belongs to the offer as it was pre-selected: it shrinks with a lower subtotal, and never grows. */
function discountOn(subtotal: Amount, offeredSubtotal: Amount, { discountAmount, discountRate }: Pricing) {
  if (!discountAmount || isZero(discountAmount)) return shareOf(subtotal, discountRate);
  return new Big(subtotal).lt(offeredSubtotal)
    ? new Big(discountAmount).times(subtotal).div(offeredSubtotal)
    : new Big(discountAmount);
}

/** Hands out rounded parts of a whole. None takes more than is left, so what remains is never negative. */
function portionsOf(whole: Amount | Big, currency: string) {
  let left = new Big(whole);
  return {
    take: (wanted: Big) => {
      const part = roundAmount(wanted.gt(left) ? left : wanted, currency);
      left = left.minus(part);
      return part;
    },
    rest: () => roundAmount(left, currency),
  };
}

function scheduleOf(total: Amount, { depositRate, instalments, eventDate, currency }: Pricing): Payment[] {
  const named = [
    { kind: 'deposit' as const, label: null, rate: depositRate ?? '0', dueDate: null },
    ...instalments.map(({ label, rate, dueDate, daysFromEvent }) => ({
      kind: 'instalment' as const,
      label,
      rate,
      dueDate:
        dueDate ?? (eventDate && daysFromEvent !== undefined ? addDays(eventDate, daysFromEvent) : null),
    })),
  ];
  const left = balanceRate({ depositRate, instalments });
  const due = [...named, { kind: 'balance' as const, label: null, rate: left, dueDate: null }].filter(
    ({ rate }) => new Big(rate).gt(0),
  );
  const { take, rest } = portionsOf(total, currency);
  return due.map((payment, index) => ({
    amount: index === due.length - 1 ? rest() : take(shareOf(total, payment.rate)),
    ...payment,
  }));
}

/** Every figure that follows from a subtotal. Each is rounded once, so the figures shown add up. */
export function totalsFrom(subtotal: Amount, offeredSubtotal: Amount, pricing: Pricing): Totals {
  const { currency, taxRate, pricesIncludeTax } = pricing;
  const round = (value: Big) => roundAmount(value, currency);

  const goods = portionsOf(subtotal, currency);
  const discount = goods.take(discountOn(subtotal, offeredSubtotal, pricing));
  const service = round(shareOf(goods.rest(), pricing.serviceRate));
  const charged = sumAmounts([goods.rest(), service], currency);
  const net = pricesIncludeTax ? removeTax(charged, taxRate ?? '0', currency) : charged;
  const tax = round(pricesIncludeTax ? new Big(charged).minus(net) : shareOf(net, taxRate));

  const gross = portionsOf(new Big(net).plus(tax), currency);
  const withheldEach = pricing.withholdings.map(({ rate, of }) =>
    gross.take(shareOf({ net, tax }[of], rate)),
  );
  const [withheld, total] = [sumAmounts(withheldEach, currency), gross.rest()];

  const schedule = scheduleOf(total, pricing);
  const deposit = schedule.find(({ kind }) => kind === 'deposit')?.amount ?? roundAmount('0', currency);
  return { subtotal, discount, service, net, tax, withheld, withheldEach, total, deposit, schedule };
}

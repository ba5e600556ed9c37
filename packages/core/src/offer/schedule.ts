import Big from 'big.js';
import type { Rate } from '../money/amount';
import type { Offer } from './offer';

export type Schedule = Pick<Offer, 'depositRate' | 'instalments'>;

/** The share of the total that the deposit and the instalments leave. It is negative if they pass 100%. */
export const balanceRate = ({ depositRate, instalments }: Schedule): Rate =>
  instalments.reduce((left, { rate }) => left.minus(rate), new Big(1).minus(depositRate ?? 0)).toFixed();

/** Where the payments made up the whole, the last one gives or takes what an earlier one has changed by. */
export function rebalanced(before: Schedule, after: Schedule): Schedule {
  const last = after.instalments.at(-1);
  if (!last || last !== before.instalments.at(-1) || balanceRate(before) !== '0') return after;
  const rate = new Big(last.rate).plus(balanceRate(after));
  return rate.gt(0)
    ? { ...after, instalments: [...after.instalments.slice(0, -1), { ...last, rate: rate.toFixed() }] }
    : after;
}

/** One more payment, with half of the balance, or else half of the last payment. */
export function withInstalment(schedule: Schedule): Schedule {
  const { depositRate, instalments } = schedule;
  const halfOf = (rate: Rate) => ({
    label: null,
    rate: new Big(rate).div(2).prec(2, Big.roundDown).round(6, Big.roundUp).toFixed(),
    dueDate: null,
  });
  const [left, last] = [balanceRate(schedule), instalments.at(-1)];
  if (left !== '0') return { depositRate, instalments: [...instalments, halfOf(left)] };
  if (!last) return { depositRate: '0.5', instalments: [halfOf('1')] };
  return rebalanced(schedule, {
    depositRate,
    instalments: [...instalments.slice(0, -1), halfOf(last.rate), last],
  });
}

import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { isSuperseded } from '../deal/versions';
import { fromHundredths, sumAmounts, toHundredths } from '../money/amount';
import type { Proposal } from '../proposal/proposal';
import { stageOf, type Status, STATUSES, statusOf } from '../proposal/status';
import * as field from '../schemas/fields';

const statusFiguresSchema = z.record(z.enum(STATUSES), z.object({ count: z.int(), total: field.amount }));

export const dashboardSchema = z.object({
  currency: z.string(),
  statuses: statusFiguresSchema.describe('Counts cover every currency; totals only `currency`.'),
  otherCurrencies: z.array(z.object({ currency: z.string(), statuses: statusFiguresSchema })),
  sentCount: z.int().describe('Proposals that were shared in the period, whatever became of them.'),
  signedCount: z.int().describe('How many of those are signed by now.'),
  acceptanceRate: z.number().nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

/** Earlier than any period's start, for what belongs to none. */
const NO_DATE = '';

function countedAs(proposal: Proposal) {
  const { offer, breakdown, deal, sentAt, createdAt, authorisedAt } = proposal;
  if (isSuperseded(proposal)) return { datedAt: NO_DATE, dealSentAt: null, amount: '0' };
  if (offer.amends && !authorisedAt) {
    const added = new Big(breakdown.total).minus(offer.amendedTotal ?? 0);
    return { datedAt: sentAt ?? createdAt, dealSentAt: null, amount: added.gt(0) ? added.toFixed() : '0' };
  }
  const dealSentAt = deal?.sentAt ?? sentAt;
  return {
    datedAt: deal?.signedAt ?? authorisedAt ?? dealSentAt ?? createdAt,
    dealSentAt,
    amount: breakdown.total,
  };
}

/**
 * What the server and the phone each store beside a proposal, so that SQL can group without opening it. A deal counts
 * once, on the day it was first signed, else first sent, else created. An unsigned amendment counts for what it adds.
 */
export function tallyFacts(proposal: Proposal) {
  const { amount, ...dates } = countedAs(proposal);
  return {
    ...dates,
    stage: stageOf(proposal),
    currency: proposal.offer.currency,
    totalHundredths: toHundredths(amount),
  };
}

/** One row of a GROUP BY over stage, validity and currency. */
export interface TallyGroup {
  stage: Status;
  /** 1 once the validity has passed. */
  lapsed: number;
  currency: string;
  count: number;
  /** As text, since a sum can pass what a number holds exactly. */
  hundredths: string;
}

function figuresByStatus(groups: readonly TallyGroup[], currency: string): Dashboard['statuses'] {
  const figures = STATUSES.map((status) => {
    const own = groups.filter((group) => statusOf(group.stage, group.lapsed === 1) === status);
    const amounts = own
      .filter((group) => group.currency === currency)
      .map((group) => fromHundredths(group.hundredths, currency));
    return [
      status,
      { count: sumBy(own, (group) => group.count), total: sumAmounts(amounts, currency) },
    ] as const;
  });
  return Object.fromEntries(figures) as Dashboard['statuses'];
}

export type SentCounts = Pick<Dashboard, 'sentCount' | 'signedCount'>;

export function tally(
  groups: readonly TallyGroup[],
  { sentCount, signedCount }: SentCounts,
  currency: string,
): Dashboard {
  const statuses = figuresByStatus(groups, currency);
  const others = [...new Set(groups.map((group) => group.currency))]
    .filter((other) => other !== currency)
    .sort();
  return {
    currency,
    statuses,
    otherCurrencies: others.map((other) => ({
      currency: other,
      statuses: figuresByStatus(
        groups.filter((group) => group.currency === other),
        other,
      ),
    })),
    sentCount,
    signedCount,
    acceptanceRate: sentCount === 0 ? null : signedCount / sentCount,
  };
}

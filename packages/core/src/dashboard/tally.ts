import { sumBy } from 'es-toolkit';
import { z } from 'zod';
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

/** What the server and the phone each store beside a proposal, so that SQL can group without opening it. */
export const tallyFacts = (proposal: Proposal) => ({
  stage: stageOf(proposal),
  /** A proposal belongs to the day it was signed, else sent, else created. */
  datedAt: proposal.authorisedAt ?? proposal.sentAt ?? proposal.createdAt,
  currency: proposal.offer.currency,
  totalHundredths: toHundredths(proposal.breakdown.total),
});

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

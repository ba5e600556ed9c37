import { useIsFocused } from '@react-navigation/native';
import { dayOf, type Period, periodSpan, RECORD_KIND_NAMES } from '@sales-proposal/core';
import type { Sql } from '@/lib/database/sql';
import { readLatestEvents } from '@/lib/database/events';
import {
  readFunnel,
  readMedianMsToSign,
  readMonthlyAuthorised,
  readServiceOutcomes,
  readTally,
} from '@/lib/database/figures';
import { readNeeds } from '@/lib/database/needs-you';
import { hasProposals, latestPerClient, readListed, someProposalsIn } from '@/lib/database/proposal-list';
import { readQueue } from '@/lib/database/queue';
import { findProposals, withoutEmptyDrafts } from '@/lib/proposals/moves';
import type { Reads } from '@/lib/query-client';
import { currentProvider, workspace } from '@/stores/account';
import { filteredProposals, type ProposalFilter } from '@/stores/dashboard';
import type { Wizard } from '@/stores/wizard';
import { useLive } from './use-live';

const RECENT_CLIENTS = 4;
const EARLIER_SHOWN = 40;
const QUEUE_SHOWN = 50;

const PROPOSALS: Reads = { proposal: 'all' };
/** Periods and totals also follow the brand's time zone and currency. */
const FIGURES: Reads = { proposal: 'all', provider: 'all' };
const QUEUED: Reads = Object.fromEntries(['provider', ...RECORD_KIND_NAMES].map((kind) => [kind, 'all']));

/** Reads with the provider's settings and the bounds of a period, all as of one instant. */
function readPeriod<Result>(
  period: Period,
  work: (sql: Sql, scope: ReturnType<typeof scopeOf>) => Promise<Result>,
) {
  return workspace().read((sql) => work(sql, scopeOf(period)));
}

function scopeOf(period: Period) {
  const [provider, now] = [currentProvider(), workspace().now()];
  return { provider, now, span: periodSpan(period, now, provider.timeZone) };
}

const readFigures = (period: Period) =>
  readPeriod(period, async (sql, { provider, now, span }) => {
    const tally = await readTally(sql, span, now, provider.currency);
    return {
      ...tally,
      today: dayOf(now, provider.timeZone),
      hasProposals: await hasProposals(sql),
      medianMsToSign: await readMedianMsToSign(sql, span, tally.statuses.authorised.count),
      months: await readMonthlyAuthorised(sql, 6, now, provider),
      followUps: (await readNeeds(sql, now, 3)).rows.filter(
        (row) => !row.restsUntil && row.reason !== 'reply' && row.reason !== 'returned',
      ),
    };
  });

export type Figures = Awaited<ReturnType<typeof readFigures>>;

// A screen under another one stops following, so that typing in the wizard does not recount the dashboard.
export const useFigures = (period: Period) =>
  useLive(['figures', period], { ...FIGURES, mark: 'all' }, () => readFigures(period), useIsFocused());

export const useInsights = (period: Period) =>
  useLive(['insights', period], FIGURES, () =>
    readPeriod(period, async (sql, { provider, now, span }) => ({
      funnel: await readFunnel(sql, span),
      months: await readMonthlyAuthorised(sql, 12, now, provider),
      services: await readServiceOutcomes(sql, span),
    })),
  );

export const useProposalList = (filter: ProposalFilter, limit: number, subscribed?: boolean) =>
  useLive(
    ['list', filter, limit],
    FIGURES,
    async () => ({ rows: await filteredProposals(filter, limit), now: workspace().now() }),
    subscribed,
  );

export const useProposal = (id: string) =>
  useLive(
    ['proposal', id],
    { proposal: [id] },
    async () => {
      const { read, now } = workspace();
      const [proposal] = await findProposals(workspace(), [id]);
      const listed = await read((sql) => readListed(sql, id, now()));
      return proposal && listed ? { ...listed, ...proposal } : null;
    },
    useIsFocused(),
  );

/** A proposal's latest events that the phone holds, newest first. */
export const useEvents = (id: string, limit: number) =>
  useLive(['events', id, limit], { events: [id] }, () =>
    workspace().read((sql) => readLatestEvents(sql, id, limit)),
  );

export const useRecentClients = (search: string, exceptId: string) =>
  useLive(['clients', search, exceptId], PROPOSALS, async () =>
    findProposals(
      workspace(),
      await workspace().read((sql) => latestPerClient(sql, search, exceptId, RECENT_CLIENTS)),
    ),
  );

/** The proposals that a new one can start from. Prices are never carried from one currency to another. */
export const useEarlierProposals = (search: string, currency: string) =>
  useLive(['earlier', search, currency], PROPOSALS, async () =>
    withoutEmptyDrafts(
      workspace(),
      await filteredProposals({ period: 'all', status: null, search, currency }, EARLIER_SHOWN),
    ),
  );

export const useHasEarlierProposal = (currency: string, exceptId: string) =>
  useLive(['hasEarlier', currency, exceptId], PROPOSALS, async () => {
    const some = await workspace().read((sql) => someProposalsIn(sql, currency, EARLIER_SHOWN));
    const others = some.filter(({ id }) => id !== exceptId);
    return others.some(({ sentAt }) => sentAt) || (await withoutEmptyDrafts(workspace(), others)).length > 0;
  });

export const useEditObstacle = ({ id, obstacle }: Wizard) => useLive(['obstacle', id], PROPOSALS, obstacle);

export const useQueue = () =>
  useLive(['queue'], QUEUED, () => workspace().read((sql) => readQueue(sql, QUEUE_SHOWN)));

// Live queries of the Dashboard and the screens that it leads to.
import { type CalendarDate, dayOf, type Period, periodSpan } from '@sales-proposal/core';
import { readAgenda, readHolder } from '@/lib/database/agenda';
import { findClients, readClientTotals } from '@/lib/database/clients';
import {
  readFunnel,
  readMedianMsToSign,
  readMonthlyAuthorised,
  readServiceOutcomes,
  readTally,
} from '@/lib/database/figures';
import { readNeeds } from '@/lib/database/needs-you';
import { readLosses, readWins } from '@/lib/database/outcomes';
import { countProposals, listOfClient } from '@/lib/database/proposal-list';
import type { Sql } from '@/lib/database/sql';
import { knownClient } from '@/lib/proposals/clients';
import type { Reads } from '@/lib/query-client';
import { currentProvider, workspace } from '@/stores/account';
import { filteredProposals, type ProposalFilter } from '@/stores/dashboard';
import { findProposal } from '@/stores/proposals';
import { useLive } from './use-live';

/** How many rows a section of the Dashboard shows. Its own screen has the rest. */
const GLIMPSE = 3;

/** Periods, days and totals also follow the brand's time zone and currency. */
const FIGURES: Reads = { proposal: 'all', provider: 'all' };
const NEEDS: Reads = { ...FIGURES, mark: 'all' };

function scopeOf(period: Period) {
  const [provider, now] = [currentProvider(), workspace().now()];
  return {
    provider,
    now,
    today: dayOf(now, provider.timeZone),
    span: periodSpan(period, now, provider.timeZone),
  };
}

type Read<Result> = (sql: Sql, scope: ReturnType<typeof scopeOf>) => Promise<Result>;

/** Reads all as of one instant. */
const useScoped = <Result>(key: unknown[], reads: Reads, read: Read<Result>, period: Period = 'all') =>
  useLive([...key, period], reads, () => workspace().read((sql) => read(sql, scopeOf(period))));

const readFigures = (async (sql, { provider, now, span }) => {
  const tally = await readTally(sql, span, now, provider.currency);
  return {
    ...tally,
    medianMsToSign: await readMedianMsToSign(sql, span, tally.statuses.authorised.count),
    months: await readMonthlyAuthorised(sql, 6, now, provider),
  };
}) satisfies Read<object>;

export type Figures = Awaited<ReturnType<typeof readFigures>>;

/** One read, so that the sections arrive together and nothing jumps. A part that stays the same keeps its identity. */
export const useOverview = (period: Period) =>
  useScoped(
    ['overview'],
    NEEDS,
    async (sql, scope) => {
      const { now, today } = scope;
      const held = await countProposals(sql, GLIMPSE + 1);
      const next = await readAgenda(sql, { from: today, onlySigned: true }, now, GLIMPSE);
      return {
        today,
        hasProposals: held > 0,
        figures: await readFigures(sql, scope),
        needs: await readNeeds(sql, now, GLIMPSE),
        // A list this short shows every date already.
        comingUp: held > GLIMPSE ? next : [],
        hasAgenda: next.length > 0 || (await readAgenda(sql, { from: today }, now, 1)).length > 0,
      };
    },
    period,
  );

export const useProposalList = (filter: ProposalFilter, limit: number) =>
  useLive(['list', filter, limit], FIGURES, async () => ({
    rows: await filteredProposals(filter, limit),
    clients: filter.search.trim()
      ? await workspace().read((sql) => findClients(sql, filter.search, GLIMPSE))
      : [],
    now: workspace().now(),
  }));

export const useNeeds = (limit: number) =>
  useScoped(['needs', limit], NEEDS, async (sql, { now, today }) => ({
    ...(await readNeeds(sql, now, limit)),
    today,
  }));

export const useAgenda = (limit: number) =>
  useScoped(['agenda', limit], FIGURES, (sql, { now, today }) =>
    readAgenda(sql, { from: today }, now, limit),
  );

export const useHolderOf = (day: CalendarDate, ownId: string) =>
  useScoped(['holder', day, ownId], FIGURES, (sql, { now }) => readHolder(sql, day, ownId, now));

/** Null once the proposal that stood for the client is gone. */
export const useClient = (proposalId: string, limit: number) =>
  useLive(['client', proposalId, limit], FIGURES, async () => {
    const [proposal, now] = [await findProposal(proposalId), workspace().now()];
    if (!proposal) return null;
    return {
      client: await knownClient(workspace(), proposal, ''),
      totals: await workspace().read((sql) => readClientTotals(sql, proposalId)),
      rows: await workspace().read((sql) => listOfClient(sql, proposalId, now, limit)),
      now,
    };
  });

export const useInsights = (period: Period) =>
  useScoped(
    ['insights'],
    FIGURES,
    async (sql, { provider, now, span }) => ({
      funnel: await readFunnel(sql, span),
      months: await readMonthlyAuthorised(sql, 12, now, provider),
      losses: await readLosses(sql, span, now),
      wins: await readWins(sql, span, provider.currency),
    }),
    period,
  );

/** Apart from the rest of Insights, since it alone reads every line of every deal. */
export const useServiceOutcomes = (period: Period) =>
  useScoped(['serviceOutcomes'], FIGURES, (sql, { span }) => readServiceOutcomes(sql, span), period);

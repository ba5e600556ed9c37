import { RECORD_KIND_NAMES } from '@sales-proposal/core';
import { readLatestEvents } from '@/lib/database/events';
import { latestPerClient, readListed, someProposalsIn } from '@/lib/database/proposal-list';
import { readQueue } from '@/lib/database/queue';
import { readSetting } from '@/lib/database/settings';
import { findProposals, withoutEmptyDrafts } from '@/lib/proposals/moves';
import { findRivals } from '@/lib/proposals/rivals';
import type { Reads } from '@/lib/query-client';
import { workspace } from '@/stores/account';
import { filteredProposals } from '@/stores/dashboard';
import type { Wizard } from '@/stores/wizard';
import { useLive } from './use-live';

const RECENT_CLIENTS = 4;
const EARLIER_SHOWN = 40;
const QUEUE_SHOWN = 50;

const PROPOSALS: Reads = { proposal: 'all' };
const QUEUED: Reads = Object.fromEntries(['provider', ...RECORD_KIND_NAMES].map((kind) => [kind, 'all']));

export const useProposal = (id: string) =>
  useLive(['proposal', id], { proposal: [id] }, async () => {
    const { read, now } = workspace();
    const [proposal] = await findProposals(workspace(), [id]);
    const listed = await read((sql) => readListed(sql, id, now()));
    return proposal && listed ? { ...listed, ...proposal } : null;
  });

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

export const useRivals = (id: string) =>
  useLive(['rivals', id], PROPOSALS, () => findRivals(workspace(), id));

export const useRecoveryNotes = () =>
  useLive(['recovered'], { recovered: 'all' }, () =>
    workspace().read(async (sql) => (await readSetting(sql, 'recovered')) ?? []),
  );

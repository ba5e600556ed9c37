import {
  type FeedPage,
  FORMAT,
  RECORD_KIND_NAMES,
  RECORD_KINDS,
  type RecordKind,
} from '@sales-proposal/core';
import { sumBy } from 'es-toolkit';
import { noteNews } from '@/lib/database/news';
import { markAllStale, readStale, saveConfirmed } from '@/lib/database/records';
import { type FeedState, readFeedState, writeSetting } from '@/lib/database/settings';
import type { Transaction, Workspace } from '@/lib/workspace';
import { forget } from './forget';

/** An idle poll writes nothing unless the stored time or clock is off by more than this. */
const STALE_MS = 60_000;

/** An update that knows more than the release before it reads the feed again, for what that one passed over. */
const KNOWN = [FORMAT, ...RECORD_KIND_NAMES].join();

export interface Progress {
  done: number;
  total: number;
}

/** Records stay in sight while the feed is read again, since that may take long or be cut off. The queue stays too. */
async function startAfresh(transaction: Transaction) {
  await markAllStale(transaction);
  const dropped = await transaction.all<{ proposalId: string }>`DELETE FROM events RETURNING proposalId`;
  transaction.touch(
    'events',
    dropped.map(({ proposalId }) => proposalId),
  );
}

const idsOf = (kind: string, records: { kind: string; id: string }[]) =>
  records.filter((record) => record.kind === kind).map((record) => record.id);

/** An older server has no list for a newer kind. */
const listIn = (page: Partial<FeedPage>, kind: RecordKind): { id: string }[] =>
  page[RECORD_KINDS[kind].plural] ?? [];

async function applyPage(transaction: Transaction, page: FeedPage, before: FeedState, clockOffset: number) {
  if (page.reset) await startAfresh(transaction);
  const arrived = [
    ['provider', page.provider ? [page.provider] : []] as const,
    ...RECORD_KIND_NAMES.map((kind) => [kind, listIn(page, kind)] as const),
  ];
  for (const [kind, records] of arrived) {
    await saveConfirmed(transaction, kind, [...records]);
    transaction.touch(
      kind,
      records.map(({ id }) => id),
    );
  }
  const missing = page.remaining === 0 ? await readStale(transaction) : [];
  for (const kind of RECORD_KIND_NAMES)
    await forget(transaction, kind, { deleted: idsOf(kind, page.deleted), missing: idsOf(kind, missing) });
  await noteNews(transaction, page.proposals, { isFirstSync: before.syncedAt === null });
  await writeSetting(transaction, 'feed', {
    cursor: page.cursor,
    syncedAt: page.remaining === 0 ? page.now : before.syncedAt,
    clockOffset,
    known: KNOWN,
  });
}

async function pullPage(workspace: Workspace, pageSize?: number) {
  const before = await workspace.read(readFeedState);
  const page = await workspace.api.changes(before.known === KNOWN ? before.cursor : '', pageSize);
  const clockOffset = Date.parse(page.now) - Date.now();
  workspace.clock.offset = clockOffset;

  const drift = Math.max(
    Math.abs(clockOffset - before.clockOffset),
    before.syncedAt ? Date.parse(page.now) - Date.parse(before.syncedAt) : Infinity,
  );
  if (page.reset || page.cursor !== before.cursor || drift > STALE_MS)
    await workspace.write((transaction) => applyPage(transaction, page, before, clockOffset));
  return page;
}

/** Reads the change feed to its end. Each page is stored with its cursor, so an interrupted sync carries on from there. */
export async function pull(
  workspace: Workspace,
  onProgress?: (progress: Progress) => void,
  pageSize?: number,
) {
  for (let done = 0; ;) {
    const page = await workspace.exchange.runExclusive(() => pullPage(workspace, pageSize));
    if (page.remaining === 0) return;
    done += sumBy(RECORD_KIND_NAMES, (kind) => listIn(page, kind).length) + page.deleted.length;
    onProgress?.({ done, total: done + page.remaining });
  }
}

import {
  type FeedPage,
  FORMAT,
  RECORD_KIND_NAMES,
  RECORD_KINDS,
  type RecordKind,
} from '@sales-proposal/core';
import { sumBy } from 'es-toolkit';
import { awaitsFeed, doubtAll, markAwaitedLost } from '@/lib/database/held';
import { noteNews } from '@/lib/database/news';
import { removeConfirmed } from '@/lib/database/records';
import { type FeedState, readFeedState, writeSetting } from '@/lib/database/settings';
import type { Transaction, Workspace } from '@/lib/workspace';
import { asArrivals, receive } from './receive';

/** An idle poll writes nothing unless the stored time or clock is off by more than this. */
const STALE_MS = 60_000;

/** An update that knows more than the release before it reads the feed again, for what that one passed over. */
const KNOWN = [FORMAT, 'seals', ...RECORD_KIND_NAMES].join();

export interface Progress {
  done: number;
  total: number;
}

/** An older server has no list for a newer kind. */
const listIn = (page: Partial<FeedPage>, kind: RecordKind): { id: string }[] =>
  page[RECORD_KINDS[kind].plural] ?? [];

async function applyPage(transaction: Transaction, page: FeedPage, before: FeedState, clockOffset: number) {
  // Records stay in sight while the feed is read again, since that may take long or be cut off.
  if (page.reset) await doubtAll(transaction);
  await receive(transaction, 'provider', asArrivals(page.provider ? [page.provider] : []), 'feed');
  for (const kind of RECORD_KIND_NAMES) {
    const deleted = page.deleted.filter((deletion) => deletion.kind === kind);
    const deletions = deleted.map(({ id, lineage }) => ({ id, deletion: lineage }));
    await receive(transaction, kind, [...asArrivals(listIn(page, kind)), ...deletions], 'feed');
  }
  const lost = page.remaining === 0 ? await markAwaitedLost(transaction) : [];
  // An image is not sent back as a record. Once it is off this list, its bytes are uploaded again if they are in use.
  const images = [...page.deleted, ...lost].flatMap(({ kind, id }) => (kind === 'image' ? id : []));
  if (images.length > 0) await removeConfirmed(transaction, 'image', images);
  transaction.touch('image', images);
  if (Math.abs(clockOffset - before.clockOffset) > STALE_MS) transaction.touch('clock', [page.now]);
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
  if (page.reset || page.cursor !== before.cursor || drift > STALE_MS || (await workspace.read(awaitsFeed)))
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

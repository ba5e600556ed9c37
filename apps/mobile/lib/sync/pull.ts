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

/** The first page is small, so that something shows soon. Each page redraws the screens, so the others are large. */
const PAGE_SIZES = { first: 250, later: 1000 };
/** How long a reading keeps other requests, such as a share, waiting. */
const STRETCH_MS = 2500;

/** An update that knows more than the release before it reads the feed again, for what that one passed over. */
const KNOWN = [FORMAT, 'seals', ...RECORD_KIND_NAMES].join();

export interface Progress {
  done: number;
  total: number;
}

/** An older server lacks the newer lists. */
const listIn = (page: Partial<FeedPage>, list: RecordKind | 'newest'): { id: string }[] =>
  page[list === 'newest' ? list : RECORD_KINDS[list].plural] ?? [];

async function applyPage(transaction: Transaction, page: FeedPage, before: FeedState, clockOffset: number) {
  // Records stay in sight while the feed is read again, since that may take long or be cut off.
  if (page.reset) await doubtAll(transaction);
  await receive(transaction, 'provider', asArrivals(page.provider ? [page.provider] : []), 'feed');
  for (const kind of RECORD_KIND_NAMES) {
    const deleted = page.deleted.filter((deletion) => deletion.kind === kind);
    const deletions = deleted.map(({ id, lineage }) => ({ id, deletion: lineage }));
    await receive(transaction, kind, [...asArrivals(listIn(page, kind)), ...deletions], 'feed');
  }
  // These are ahead of the cursor, so the feed has yet to confirm them.
  await receive(transaction, 'proposal', asArrivals(listIn(page, 'newest')), 'reply');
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

async function fetchPage({ api, clock }: Workspace, cursor: string, size: number) {
  const page = await api.changes(cursor, size);
  clock.offset = Date.parse(page.now) - Date.now();
  return page;
}

async function storePage({ read, write, clock }: Workspace, page: FeedPage, before: FeedState) {
  const drift = Math.max(
    Math.abs(clock.offset - before.clockOffset),
    before.syncedAt ? Date.parse(page.now) - Date.parse(before.syncedAt) : Infinity,
  );
  if (page.reset || page.cursor !== before.cursor || drift > STALE_MS || (await read(awaitsFeed)))
    await write((transaction) => applyPage(transaction, page, before, clock.offset));
}

/** Reads pages for a short while, each as the one before it is being stored. Says whether the feed has more. */
async function pullStretch(workspace: Workspace, size: number, onMore: (page: FeedPage) => void) {
  const endsAt = performance.now() + STRETCH_MS;
  let before = await workspace.read(readFeedState);
  let page = await fetchPage(workspace, before.known === KNOWN ? before.cursor : '', size);
  for (;;) {
    const hasMore = page.remaining > 0;
    // The progress shows first, so that no part of a history passes for the whole.
    if (hasMore) onMore(page);
    const storing = storePage(workspace, page, before);
    if (!hasMore || performance.now() > endsAt) return storing.then(() => hasMore);
    [page] = await Promise.all([
      fetchPage(workspace, page.cursor, Math.max(size, PAGE_SIZES.later)),
      storing,
    ]).finally(() => storing);
    before = await workspace.read(readFeedState);
  }
}

/** Reads the change feed to its end. Each page is stored with its cursor, so an interrupted sync carries on from there. */
export async function pull(
  workspace: Workspace,
  onProgress?: (progress: Progress) => void,
  firstSize = PAGE_SIZES.first,
) {
  let done = 0;
  function report(page: FeedPage) {
    done += sumBy(RECORD_KIND_NAMES, (kind) => listIn(page, kind).length) + page.deleted.length;
    onProgress?.({ done, total: done + page.remaining });
  }
  const stretch = (size: number) =>
    workspace.exchange.runExclusive(() => pullStretch(workspace, size, report));
  let hasMore = await stretch(firstSize);
  while (hasMore) hasMore = await stretch(PAGE_SIZES.later);
}

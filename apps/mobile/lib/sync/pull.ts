import type { Changes } from '@sales-proposal/core';
import { noteNews } from '@/lib/database/news';
import { readConfirmed, type RecordKind, removeConfirmed, saveConfirmed } from '@/lib/database/records';
import { type FeedState, readFeedState, readSetting, writeSetting } from '@/lib/database/settings';
import type { Transaction, Workspace } from '@/lib/workspace';

/** An idle poll writes nothing unless the stored time or clock is off by more than this. */
const STALE_MS = 60_000;

export interface Progress {
  done: number;
  total: number;
}

/** Forgets all that came from the server. The queue stays. */
async function startAfresh(transaction: Transaction) {
  const held = await transaction.all<{ kind: RecordKind; id: string }>('SELECT kind, id FROM confirmed');
  for (const kind of ['service', 'proposal'] as const) {
    transaction.touch(
      kind,
      held.filter((record) => record.kind === kind).map((record) => record.id),
    );
  }
  await transaction.run('DELETE FROM confirmed');
  await transaction.run('DELETE FROM events');
}

async function applyPage(transaction: Transaction, page: Changes, before: FeedState, clockOffset: number) {
  if (page.reset) await startAfresh(transaction);
  const arrived = {
    provider: page.provider ? [page.provider] : [],
    service: page.services,
    proposal: page.proposals,
  };
  for (const kind of ['provider', 'service', 'proposal'] as const) {
    const deleted = page.deleted.filter((record) => record.kind === kind).map((record) => record.id);
    await saveConfirmed(transaction, kind, arrived[kind]);
    if (deleted.length > 0) await removeConfirmed(transaction, kind, deleted);
    transaction.touch(kind, [...deleted, ...arrived[kind].map((record) => record.id)]);
  }
  // What happened before this phone's first sync is history, not news.
  await noteNews(transaction, page.proposals, { announced: before.syncedAt === null });
  await writeSetting(transaction, 'feed', {
    cursor: page.cursor,
    syncedAt: page.remaining === 0 ? page.now : before.syncedAt,
    clockOffset,
  });
}

async function pullPage(workspace: Workspace) {
  const before = await workspace.read(readFeedState);
  const page = await workspace.api.changes(before.cursor);
  const clockOffset = Date.parse(page.now) - Date.now();
  workspace.clock.offset = clockOffset;

  const drift = Math.max(
    Math.abs(clockOffset - before.clockOffset),
    before.syncedAt ? Date.parse(page.now) - Date.parse(before.syncedAt) : Infinity,
  );
  if (page.cursor !== before.cursor || drift > STALE_MS)
    await workspace.write((transaction) => applyPage(transaction, page, before, clockOffset));
  return page;
}

/** Reads the change feed to its end. Each page is stored with its cursor, so an interrupted sync carries on from there. */
export async function pull(workspace: Workspace, onProgress?: (progress: Progress) => void) {
  for (let done = 0; ;) {
    const page = await workspace.exchange.runExclusive(() => pullPage(workspace));
    if (page.remaining === 0) return;
    done += page.services.length + page.proposals.length + page.deleted.length;
    onProgress?.({ done, total: done + page.remaining });
  }
}

/** Keeps a copy of a logo that was set on another phone. */
export async function pullLogo({ read, write, api, providerId }: Workspace) {
  const url = await read(async (sql) => {
    const [provider] = await readConfirmed(sql, 'provider');
    return provider?.logoUrl && provider.logoUrl !== (await readSetting(sql, 'logo'))?.url
      ? provider.logoUrl
      : null;
  });
  if (!url) return;
  const uri = await api.downloadLogo(url);
  await write(async (transaction) => {
    await writeSetting(transaction, 'logo', { url, uri });
    transaction.touch('provider', [providerId]);
  });
}

import { LIMITS, PLAIN_KINDS } from '@sales-proposal/core';
import { takeWhile } from 'es-toolkit';
import { ApiError } from '@/lib/api/api-error';
import { lastWritesTo } from '@/lib/database/held';
import { hasStuckEntries, readWaiting, retryStuckEntries, saveEntries } from '@/lib/database/queue';
import type { Sql } from '@/lib/database/sql';
import type { Workspace } from '@/lib/workspace';
import { type Entry, idsBuiltOn, localRefusal, type Refusal } from './change';
import type { SyncedKind } from './kinds';
import { despiteRestore, sendBack, sendBackNow } from './send-back';
import { acknowledge, acknowledgeEdits, setAside } from './settle';

/** How many failures in a row raise the suspicion that one write is at fault. Poor signal needs more than an answer. */
const TRIES = { answered: 3, unanswered: 8 };
const RETRY_STUCK_AFTER_MS = 60_000;
const LONGEST_WITHOUT_FEED_MS = 2500;

/** The oldest waiting entry, with the edits of its kind that can go in one request with it. */
async function nextToSend({ failures }: Workspace, sql: Sql, ids?: string[]) {
  const canJoin = ({ change, key }: Entry) =>
    change.kind in PLAIN_KINDS && change.action === 'update' && !failures.has(key);
  const [first] = await readWaiting(sql, 1, ids);
  if (!first || !canJoin(first)) return first ? [first] : [];
  const waiting = await readWaiting(sql, LIMITS.recordsAtOnce, ids);
  const isFirstOfRecord = (entry: Entry) =>
    waiting.find(({ change }) => change.id === entry.change.id) === entry;
  return takeWhile(
    waiting,
    (entry) => entry.change.kind === first.change.kind && canJoin(entry) && isFirstOfRecord(entry),
  );
}

/** Marks the next entries as sent, and gives them as they were before. */
async function takeNext(workspace: Workspace, ids?: string[]) {
  // An idle poll must not write, since each write redraws the screens.
  if ((await workspace.read((sql) => readWaiting(sql, 1, ids))).length === 0) return [];
  return workspace.write(async (transaction) => {
    const next = await nextToSend(workspace, transaction, ids);
    await saveEntries(
      transaction,
      next.filter(({ sent }) => !sent).map((entry) => ({ ...entry, sent: true })),
    );
    return next;
  });
}

async function refuse({ write, lastRefusals }: Workspace, entry: Entry, refusal: Refusal) {
  lastRefusals.set(entry.change.id, refusal);
  await write((transaction) => setAside(transaction, entry, refusal));
}

/** A limit, an ended session or an outage says nothing against the write that met it. */
const asksToWait = ({ status, body, refusal }: ApiError) =>
  status === 429 || (body !== null && !refusal && status !== 500);

/** A write that keeps failing while a read gets through is set aside, and tried again now and then. Others are thrown. */
async function handleFailure(workspace: Workspace, entry: Entry, error: ApiError) {
  const { failures, api } = workspace;
  const tries = (failures.get(entry.key) ?? 0) + 1;
  if (asksToWait(error)) throw error;
  failures.set(entry.key, tries);
  if (tries < (error.status ? TRIES.answered : TRIES.unanswered)) throw error;

  failures.delete(entry.key);
  const current = await api.current(entry.change);
  failures.set(entry.key, tries);
  // It may have been the replies that failed. A creation that arrived must not be merged with later edits.
  if (entry.change.action === (current ? 'create' : 'delete'))
    return workspace.write((transaction) => acknowledge(transaction, entry, current));
  workspace.stuck.retryAt = performance.now() + RETRY_STUCK_AFTER_MS;
  await refuse(workspace, entry, localRefusal(500, 'keeps_failing'));
}

async function sendOne(workspace: Workspace, taken: Entry) {
  const { api, read, write } = workspace;
  const [{ kind, id }, ids] = [taken.change, idsBuiltOn(taken.change)];
  let entry = taken;
  let reply;
  try {
    reply = await despiteRestore(workspace, kind, ids, async (isSecondTry) => {
      const hasBase = 'base' in taken.change;
      if (isSecondTry) await sendBackNow(workspace, ids);
      // A deleted proposal may have come back just now, which changes the entry's base.
      if (isSecondTry && hasBase) [entry = taken] = await read((sql) => readWaiting(sql, 1, [id]));
      // A deletion that was sent back may name a lost write for good, so it is asked about only once.
      const evenDeleted = hasBase && !isSecondTry;
      return api.send(entry, await read((sql) => lastWritesTo(sql, kind, ids, { evenDeleted })));
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.refusal ? refuse(workspace, entry, error.refusal) : handleFailure(workspace, entry, error);
  }
  await write((transaction) => acknowledge(transaction, entry, reply));
  workspace.failures.delete(entry.key);
}

/** Those that the server leaves out, or that fail together, go again alone, so that each gets its own answer. */
async function sendTogether({ api, read, write, failures }: Workspace, kind: SyncedKind, entries: Entry[]) {
  const lastWrites = await read((sql) =>
    lastWritesTo(
      sql,
      kind,
      entries.map(({ change }) => change.id),
    ),
  );
  const edited = await api.sendEdits(entries, lastWrites).catch((error: unknown) => {
    // With no answer at all, trying one alone is enough to get on.
    const suspects =
      error instanceof ApiError && error.status && !asksToWait(error) ? entries : entries.slice(0, 1);
    for (const { key } of suspects) failures.set(key, 0);
    if (error instanceof ApiError && error.refusal) return [];
    throw error;
  });
  for (const { key } of await write((transaction) => acknowledgeEdits(transaction, kind, entries, edited)))
    failures.set(key, 0);
}

/** Sends the oldest waiting changes. Says whether there were any. */
async function sendNext(workspace: Workspace, ids?: string[]) {
  const [first, ...others] = await takeNext(workspace, ids);
  if (first)
    await (others.length > 0
      ? sendTogether(workspace, first.change.kind, [first, ...others])
      : sendOne(workspace, first));
  return first !== undefined;
}

/** Puts the writes that kept failing back in the queue: all of them, or those to some records. */
export async function retryStuck({ read, write, stuck }: Workspace, ids?: string[]) {
  if (!ids) stuck.retryAt = Infinity;
  if (!(await read((sql) => hasStuckEntries(sql, ids)))) return;
  await write(async (transaction) => {
    for (const { kind, id } of await retryStuckEntries(transaction, ids)) transaction.touch(kind, [id]);
  });
}

/**
 * Sends back what the server has lost, and then replays the queue in order: all of it, or only the changes to some
 * records. A refused change is set aside and the rest go on. Any other failure is thrown, and leaves its entry in place
 * for the next try. A long run stops every few seconds for `readFeed`, so that no signature waits behind it.
 */
export async function push(workspace: Workspace, ids?: string[], readFeed?: () => Promise<void>) {
  let lastRead = performance.now();
  async function between() {
    if (performance.now() - lastRead < LONGEST_WITHOUT_FEED_MS) return;
    await readFeed?.();
    lastRead = performance.now();
  }

  const failure = await sendBack(workspace, ids, between);
  if (ids ?? performance.now() >= workspace.stuck.retryAt) await retryStuck(workspace, ids);
  while (await workspace.exchange.runExclusive(() => sendNext(workspace, ids))) await between();
  if (failure) throw failure;
}

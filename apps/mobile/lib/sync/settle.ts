import type { ServerRecord } from '@/lib/api/api';
import { readEntries, removeEntries, saveEntries, waitingEntry } from '@/lib/database/queue';
import { removeConfirmed, saveConfirmed } from '@/lib/database/records';
import { rebaseWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import { combine, type Entry, type Refusal } from './change';
import { keepAsNewDraft } from './refused';

/** The other phone's edit or share came first. */
const CONFLICTS = ['revision_conflict', 'proposal_shared'];

const followersOf = async (transaction: Transaction, { change, position }: Entry) =>
  (await readEntries(transaction, change.kind, [change.id])).filter((entry) => entry.position > position);

/** Edits that were made on top of this one now begin from the revision that the server gave it. */
async function passOnRevision(transaction: Transaction, entry: Entry, from: number, revision: number) {
  const rebased = (await followersOf(transaction, entry)).flatMap(({ change, ...follower }) =>
    'base' in change && change.base.revision === from
      ? [{ ...follower, change: { ...change, base: { ...change.base, revision } } }]
      : [],
  );
  await saveEntries(transaction, rebased);
  await rebaseWizard(transaction, entry.change.id, from, revision);
}

/** Takes an entry that the server accepted off the queue. `reply` is the record as that write left it. */
export async function acknowledge(
  transaction: Transaction,
  entry: Entry,
  reply: ServerRecord | null,
  current: ServerRecord | null,
) {
  const { change } = entry;
  const { kind } = change;
  transaction.touch(kind, [change.id]);
  await removeEntries(transaction, [entry]);
  if (current) await saveConfirmed(transaction, kind, [current]);
  else await removeConfirmed(transaction, kind, [change.id]);

  if (!reply) return;
  if ('base' in change && 'revision' in reply)
    await passOnRevision(transaction, entry, change.base.revision, reply.revision);
}

/** Keeps an entry that the server refused, where it holds up nothing else. */
export async function setAside(transaction: Transaction, entry: Entry, refusal: Refusal) {
  const { change } = entry;
  if (!('body' in change) && refusal.status === 404) return acknowledge(transaction, entry, null, null);
  transaction.touch(change.kind, [change.id]);

  const [follower] = await followersOf(transaction, entry);
  if (follower && follower.change.action !== 'cancel') {
    // What was typed since may mend it, so the two are merged and tried as one.
    const merged = combine(change, follower.change);
    await removeEntries(transaction, [entry, follower]);
    if (merged) await saveEntries(transaction, [waitingEntry(merged, follower.madeAt, entry.position)]);
    return;
  }

  await saveEntries(transaction, [{ ...entry, sent: true, refusal }]);
  if (change.action === 'update' && CONFLICTS.includes(refusal.code)) {
    const copyId = await keepAsNewDraft(transaction, entry);
    if (copyId) transaction.touch('copied', [copyId]);
  }
}

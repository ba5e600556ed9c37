import { NO_LINEAGE, PLAIN_KIND_NAMES } from '@sales-proposal/core';
import { omit, partition, pick } from 'es-toolkit';
import type { ServerRecord } from '@/lib/api/api';
import { readHeld } from '@/lib/database/held';
import { readEntries, removeEntries, saveEntries, waitingEntry } from '@/lib/database/queue';
import { rebaseWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import { type Change, combine, type Entry, type Fields, type Refusal, standsApart } from './change';
import { asArrivals, receive } from './receive';
import { keepAsNewDraft } from './refused';

/** The other phone's edit or share came first. */
const CONFLICTS = ['revision_conflict', 'proposal_shared'];

const followersOf = async (transaction: Transaction, { change, position }: Entry) =>
  (await readEntries(transaction, change.kind, [change.id])).filter(
    (entry) => entry.position > position && !standsApart(entry),
  );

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

/** Takes an entry that the server accepted off the queue. `reply` is the record as that write left it, if it left one. */
export async function acknowledge(transaction: Transaction, entry: Entry, reply: ServerRecord | null) {
  const { change } = entry;
  const { kind, id } = change;
  transaction.touch(kind, [id]);
  await removeEntries(transaction, [entry]);
  const held = reply ? undefined : (await readHeld(transaction, kind, [id])).get(id);
  const arrival = reply ? { id, record: reply } : { id, deletion: held?.lineage ?? NO_LINEAGE };
  await receive(transaction, kind, [arrival], 'reply');

  if (!reply) return;
  if ('base' in change && 'revision' in reply)
    await passOnRevision(transaction, entry, change.base.revision, reply.revision);
}

/** Takes the edits that went together and were accepted off the queue, and gives the others. */
export async function acknowledgeEdits(transaction: Transaction, entries: Entry[], edited: ServerRecord[]) {
  const replies = new Map(edited.map((record) => [record.id, record]));
  const [accepted, others] = partition(entries, ({ change }) => replies.has(change.id));
  await removeEntries(transaction, accepted);
  for (const kind of PLAIN_KIND_NAMES) {
    const ids = accepted.filter(({ change }) => change.kind === kind).map(({ change }) => change.id);
    transaction.touch(kind, ids);
    await receive(transaction, kind, asArrivals(ids.flatMap((id) => replies.get(id) ?? [])), 'reply');
  }
  return others;
}

/** Only the fields that both phones changed wait for the provider. The others go again. */
async function setFieldsAside(transaction: Transaction, entry: Entry, refusal: Refusal) {
  const { change, madeAt, position } = entry;
  const [body, disputed] = [(change as { body: Fields }).body, Object.keys(refusal.fields ?? {})];
  const withBody = (fields: Fields) => ({ ...change, body: fields }) as Change;
  const rest = omit(body, disputed);
  await saveEntries(transaction, [
    { ...waitingEntry(withBody(pick(body, disputed)), madeAt, position), sent: true, refusal },
    ...(Object.keys(rest).length > 0 ? [waitingEntry(withBody(rest), madeAt)] : []),
  ]);
}

/** Keeps an entry that the server refused, where it holds up nothing else. */
export async function setAside(transaction: Transaction, entry: Entry, refusal: Refusal) {
  const { change } = entry;
  if (change.action === 'delete' && refusal.status === 404) return acknowledge(transaction, entry, null);
  transaction.touch(change.kind, [change.id]);
  // It tells of no deletion: the draft's creation may have been refused.
  if (change.action === 'cancel' && refusal.status === 404) return removeEntries(transaction, [entry]);

  const [follower] = await followersOf(transaction, entry);
  if (follower && follower.change.action !== 'cancel') {
    // What was typed since may mend it, so the two are merged and tried as one.
    const merged = combine(change, follower.change);
    await removeEntries(transaction, [entry, follower]);
    if (merged) await saveEntries(transaction, [waitingEntry(merged, follower.madeAt, entry.position)]);
    return;
  }

  if (refusal.code === 'field_conflict') return setFieldsAside(transaction, entry, refusal);
  await saveEntries(transaction, [{ ...entry, sent: true, refusal }]);
  if (change.action === 'update' && CONFLICTS.includes(refusal.code)) {
    const copyId = await keepAsNewDraft(transaction, entry, { isRival: true });
    if (copyId) transaction.touch('copied', [copyId]);
  }
}

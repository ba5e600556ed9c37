import { NO_LINEAGE } from '@sales-proposal/core';
import { isEmptyObject, isEqual, omit, partition, pick, pickBy } from 'es-toolkit';
import type { ServerRecord } from '@/lib/api/api';
import { readHeld } from '@/lib/database/held';
import { readEntries, removeEntries, saveEntries, waitingEntry } from '@/lib/database/queue';
import { readConfirmed, removeConfirmed } from '@/lib/database/records';
import { idsOf } from '@/lib/database/sql';
import { rebaseWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import {
  type Change,
  combine,
  type Entry,
  type Fields,
  isPendingDeletion,
  proposalEdit,
  type Refusal,
  standsApart,
} from './change';
import { KINDS, offerAfter, type Records, type SyncedKind } from './kinds';
import { asArrivals, receive } from './receive';
import { keepAsNewDraft } from './refused';
import { contentOf, typedFields } from './seen';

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

/** A creation that finds its record there changes nothing, so what was typed since its first try must follow as an edit. */
function editLeftOver({ change, madeAt }: Entry, reply: ServerRecord): Change | undefined {
  const { firstTried, ...creation } = change;
  if (!firstTried || creation.action !== 'create') return undefined;
  const typedSince = (wanted: Fields, held: Fields) =>
    pickBy(wanted, (value, name) => !isEqual(value, firstTried[name]) && !isEqual(value, held[name]));

  if (creation.kind !== 'proposal') {
    const body = typedSince(creation.body, reply);
    return isEmptyObject(body) ? undefined : { ...creation, action: 'update', body, seen: firstTried };
  }
  const held = KINDS.proposal.read(reply);
  if (isEmptyObject(typedSince(offerAfter(creation.body, held, madeAt), held.offer))) return undefined;
  return proposalEdit(creation.id, creation.body, { revision: 1, status: 'draft' });
}

/** Whether the author of a deletion saw this copy, which the feed may have brought since. */
function sawCopy(deletion: Change, copy: Records[SyncedKind]) {
  if ('base' in deletion && 'revision' in copy) return deletion.base.revision === copy.revision;
  return !deletion.seen || isEqual(typedFields(deletion.seen), typedFields(contentOf(deletion.kind, copy)));
}

/** The answer may be an old one repeated, and what is noted here may be sent back, so it covers no unseen work. */
async function noteDeletion(transaction: Transaction, deletion: Change) {
  const { kind, id } = deletion;
  const held = (await readHeld(transaction, kind, [id])).get(id);
  if (!held) return;
  const [copy] = held.deleted ? [] : await readConfirmed(transaction, kind, [id]);
  const wasSeen = !copy || sawCopy(deletion, copy);
  // It stays out of sight until the server says whether it lives on, unless this may be its last copy.
  if (!wasSeen && held.doubt !== 'lost' && !held.sentAt) await removeConfirmed(transaction, kind, [id]);
  await receive(transaction, kind, [{ id, deletion: (wasSeen && held.lineage) || NO_LINEAGE }], 'reply');
}

/** Takes an entry that the server accepted off the queue. `reply` is the record as that write left it, if it left one. */
export async function acknowledge(transaction: Transaction, entry: Entry, reply: ServerRecord | null) {
  const { change, madeAt, position } = entry;
  const { kind, id } = change;
  transaction.touch(kind, [id]);
  await removeEntries(transaction, [entry]);
  if (!reply) return noteDeletion(transaction, change);
  await receive(transaction, kind, asArrivals([reply]), 'reply');
  const edit = editLeftOver(entry, reply);
  if (edit) await saveEntries(transaction, [waitingEntry(edit, madeAt, position)]);
  if ('base' in change && 'revision' in reply)
    await passOnRevision(transaction, entry, change.base.revision, reply.revision);
}

/** Takes the edits that went together and were accepted off the queue, and gives the others. */
export async function acknowledgeEdits(
  transaction: Transaction,
  kind: SyncedKind,
  entries: Entry[],
  edited: ServerRecord[],
) {
  const ids = idsOf(edited);
  const [accepted, others] = partition(entries, ({ change }) => ids.includes(change.id));
  await removeEntries(transaction, accepted);
  transaction.touch(kind, ids);
  await receive(transaction, kind, asArrivals(edited), 'reply');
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
  if (follower && follower.change.action !== 'cancel' && !isPendingDeletion({ ...entry, refusal })) {
    // What was typed since may mend it, so the two are merged and tried as one.
    const merged = combine({ ...entry, refusal }, follower.change);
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

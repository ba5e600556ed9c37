// The phone may hold the last copy, so nothing from the server replaces a record unless it descends from it.
import { deletionCovers, descendsFrom, type Lineage, NO_LINEAGE } from '@sales-proposal/core';
import { partition } from 'es-toolkit';
import { type Doubt, type Held, readHeld, saveHeld, setDoubt } from '@/lib/database/held';
import { readEntries, removeEntries, saveEntries } from '@/lib/database/queue';
import { idsOf, inList } from '@/lib/database/sql';
import { readWizards, removeWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import { NO_REVISION, proposalEdit } from './change';
import type { SyncedKind } from './kinds';

/** A record as the server gave it, or without one, its deletion. */
export interface Arrival {
  id: string;
  record?: { id: string; lineage?: Lineage; sentAt?: string | null; authorisedAt?: string | null };
  deletion?: Lineage;
}

/**
 * The `feed` is the server as it is now, and a `reply` may be an old one repeated. The other two answer a copy that was
 * sent back, and replace it: the feed is `awaited` to bring the same, or has `passed` it.
 */
type Source = 'feed' | 'reply' | 'awaited' | 'passed';

function supersedes({ record, deletion = NO_LINEAGE }: Arrival, held: Held) {
  const { lineage = NO_LINEAGE } = held;
  if (held.deleted) return record ? !deletionCovers(lineage, record) : descendsFrom(deletion, lineage);
  if (!record) return deletionCovers(deletion, held);
  // A copy from version 0.1.0 has no lineage to show that it is the later.
  return descendsFrom(record.lineage, lineage) && (!held.authorisedAt || Boolean(record.authorisedAt));
}

function doubtAfterReply({ record }: Arrival, held: Held | undefined): Doubt {
  const isKnown = held && (record ? descendsFrom(held.lineage, record.lineage) : held.deleted);
  return held?.doubt ?? (isKnown ? null : 'unconfirmed');
}

async function afterDeletion(transaction: Transaction, kind: SyncedKind, ids: string[]) {
  // What was deleted had been created, so only the reply was lost. Left waiting, that entry would show it again.
  const entries = await readEntries(transaction, kind, ids);
  await removeEntries(
    transaction,
    entries.filter(({ change, sent, refusal }) => change.action === 'create' && sent && !refusal),
  );
  if (kind !== 'proposal') return;
  // With no proposal to resume it from, an unfinished edit goes to the queue, to be refused and offered as a draft.
  for (const { proposalId, content, revision, status } of await readWizards(transaction, 'proposalId', ids)) {
    if (!content) continue;
    await transaction.queue([proposalEdit(proposalId, content, { revision, status })]);
    await removeWizard(transaction, proposalId);
  }
}

/** What brought these back is work that no change from before their deletion had seen. */
async function afterReturn(transaction: Transaction, ids: string[]) {
  const voided = (await readEntries(transaction, 'proposal', ids)).flatMap(({ change, ...entry }) =>
    'base' in change
      ? [{ ...entry, change: { ...change, base: { ...change.base, revision: NO_REVISION } } }]
      : [],
  );
  await saveEntries(transaction, voided);
}

/** A timeline from before the server went back may differ from today's, so it is read again. */
async function dropEvents(transaction: Transaction, ids: string[]) {
  await transaction.run`DELETE FROM events WHERE proposalId ${inList(ids)}`;
  transaction.touch('events', ids);
}

export async function receive(
  transaction: Transaction,
  kind: SyncedKind,
  arrivals: Arrival[],
  source: Source,
) {
  if (arrivals.length === 0) return;
  const held = await readHeld(transaction, kind, idsOf(arrivals));
  const [taken, passedOver] = partition(arrivals, (arrival) => {
    const own = held.get(arrival.id);
    return !own || source === 'awaited' || source === 'passed' || supersedes(arrival, own);
  });
  const doubtOf = (arrival: Arrival): Doubt => {
    if (source === 'reply') return doubtAfterReply(arrival, held.get(arrival.id));
    return source === 'awaited' ? 'unconfirmed' : null;
  };

  await saveHeld(
    transaction,
    kind,
    taken.map((arrival) => ({ ...arrival, doubt: doubtOf(arrival) })),
  );
  transaction.touch(kind, idsOf(taken));
  for (const { id, record } of kind === 'proposal' ? taken : []) {
    if (record) transaction.received.set(id, record);
    else transaction.received.delete(id);
  }
  if (source === 'feed' && passedOver.length > 0)
    await setDoubt(transaction, kind, idsOf(passedOver), 'lost');

  const deleted = taken.filter(({ record }) => !record);
  if (deleted.length > 0) await afterDeletion(transaction, kind, idsOf(deleted));
  const returned = taken.filter(({ id, record }) => record && held.get(id)?.deleted);
  if (kind === 'proposal' && returned.length > 0) await afterReturn(transaction, idsOf(returned));
  const settled = idsOf(taken).filter((id) => (held.get(id)?.doubt ?? 'unconfirmed') !== 'unconfirmed');
  if (kind === 'proposal' && source !== 'reply' && settled.length > 0) await dropEvents(transaction, settled);
}

export const asArrivals = (records: NonNullable<Arrival['record']>[]): Arrival[] =>
  records.map((record) => ({ id: record.id, record }));

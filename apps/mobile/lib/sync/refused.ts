// The ways out of a refusal. Each does nothing if the entry has been replaced or settled since it was shown.
import { PLAIN_KINDS, storedForm } from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { readEntries, removeEntries } from '@/lib/database/queue';
import { readProposals } from '@/lib/database/records';
import { moveWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import { type Change, type Entry, type Fields, proposalCreation, proposalDeletion } from './change';

/** Drops a refused change, and says whether it did. */
export async function discardRefused(transaction: Transaction, { change, key }: Entry) {
  const same = (await readEntries(transaction, change.kind, [change.id])).filter(
    (entry) => entry.key === key && entry.refusal,
  );
  await removeEntries(transaction, same);
  transaction.touch(change.kind, [change.id]);
  return same.length > 0;
}

/** Turns a refused change to a proposal into a new draft, and gives the draft's id. */
export async function keepAsNewDraft(
  transaction: Transaction,
  entry: Entry,
  { isRival } = { isRival: false },
) {
  const { change } = entry;
  if (change.kind !== 'proposal' || !('body' in change) || !(await discardRefused(transaction, entry)))
    return undefined;

  const id = randomUUID();
  const links = { duplicateOf: change.id, conflictsWith: isRival ? change.id : null };
  await transaction.queue([proposalCreation(id, { ...change.body, ...links })]);
  await moveWizard(transaction, change.id, id);
  return id;
}

/** The whole record that a change to a plain kind would have left, if the entry holds enough to tell. */
export function wholeContent({ change }: Entry) {
  if (!(change.kind in PLAIN_KINDS) || !('body' in change)) return undefined;
  const { content } = PLAIN_KINDS[change.kind as keyof typeof PLAIN_KINDS];
  return storedForm(content).safeParse({ ...change.seen, ...change.body }).data;
}

/** Turns a change to a record that was deleted elsewhere into a new record, and gives its id. */
export async function keepAsNewRecord(transaction: Transaction, entry: Entry) {
  const [{ kind, label }, body, id] = [entry.change, wholeContent(entry), randomUUID()];
  if (!body || !(await discardRefused(transaction, entry))) return undefined;
  await transaction.queue([{ kind, action: 'create', id, label, body } as Change]);
  return id;
}

/** Settles the fields that two phones changed. `own` names those that take this phone's value over the one `shown`. */
export async function settleFields(transaction: Transaction, entry: Entry, own: string[], shown: object) {
  const { change } = entry;
  if (!('body' in change) || !(await discardRefused(transaction, entry)) || own.length === 0) return;
  await transaction.queue([{ ...change, body: pick(change.body as Fields, own), seen: shown } as Change]);
}

/** Repeats a deletion that was refused, now that the provider has been told of the later work. */
export async function deleteAnyway(transaction: Transaction, entry: Entry, providerId: string) {
  const { seen: _earlier, ...change } = entry.change;
  if (!(await discardRefused(transaction, entry))) return;
  if (change.kind !== 'proposal') return transaction.queue([change]);
  await transaction.queue((await readProposals(transaction, providerId, [change.id])).map(proposalDeletion));
}

import { randomUUID } from 'expo-crypto';
import { readEntries, removeEntries } from '@/lib/database/queue';
import { moveWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import { type Entry, proposalCreation } from './change';

/** Drops a refused change, unless an edit has replaced it since it was shown. Says whether it did. */
export async function discardRefused(transaction: Transaction, { change, key }: Entry) {
  const same = (await readEntries(transaction, change.kind, [change.id])).filter(
    (entry) => entry.key === key && entry.refusal,
  );
  await removeEntries(transaction, same);
  transaction.touch(change.kind, [change.id]);
  return same.length > 0;
}

/** Turns a refused change to a proposal into a new draft, and gives the draft's id. */
export async function keepAsNewDraft(transaction: Transaction, entry: Entry) {
  const { change } = entry;
  if (change.kind !== 'proposal' || !('body' in change) || !(await discardRefused(transaction, entry)))
    return undefined;

  const id = randomUUID();
  await transaction.queue([proposalCreation(id, { ...change.body, duplicateOf: change.id })]);
  await moveWizard(transaction, change.id, id);
  return id;
}

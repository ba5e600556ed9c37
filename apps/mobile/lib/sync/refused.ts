import { randomUUID } from 'expo-crypto';
import { readEntries, removeEntries } from '@/lib/database/queue';
import type { Transaction } from '@/lib/workspace';
import type { Entry } from './change';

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
  if (change.kind !== 'proposal' || change.action === 'delete' || !(await discardRefused(transaction, entry)))
    return undefined;

  const id = randomUUID();
  await transaction.queue([
    {
      kind: 'proposal',
      action: 'create',
      id,
      label: change.label,
      body: { ...change.body, duplicateOf: change.id },
    },
  ]);
  // A wizard that is open on the draft carries on in the copy.
  await transaction.run(
    "UPDATE wizards SET proposalId = ?, revision = 1 WHERE proposalId = ? AND status = 'draft'",
    id,
    change.id,
  );
  return id;
}

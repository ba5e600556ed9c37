import type { RecordKind } from '@sales-proposal/core';
import { readEntries, removeEntries } from '@/lib/database/queue';
import { removeConfirmed } from '@/lib/database/records';
import { readWizards, removeWizard } from '@/lib/database/wizards';
import type { Transaction } from '@/lib/workspace';
import { proposalEdit } from './change';

/** With no proposal to resume it from, an unfinished edit goes to the queue, to be refused and offered as a draft. */
async function queueUnfinishedEdits(transaction: Transaction, ids: string[]) {
  for (const { proposalId, content, revision, status } of await readWizards(transaction, 'proposalId', ids)) {
    if (!content) continue;
    await transaction.queue([proposalEdit(proposalId, content, { revision, status })]);
    await removeWizard(transaction, proposalId);
  }
}

/** Drops records that the server no longer has: `deleted` by the provider, or `missing` from a restored backup. */
export async function forget(
  transaction: Transaction,
  kind: RecordKind,
  { deleted, missing }: Record<'deleted' | 'missing', string[]>,
) {
  const ids = [...deleted, ...missing];
  if (ids.length === 0) return;
  await removeConfirmed(transaction, kind, ids);
  transaction.touch(kind, ids);

  // What was deleted had been created, so only the reply was lost. Left waiting, that entry would show it again.
  const entries = await readEntries(transaction, kind, deleted);
  await removeEntries(
    transaction,
    entries.filter(({ change, sent, refusal }) => change.action === 'create' && sent && !refusal),
  );
  if (kind === 'proposal') await queueUnfinishedEdits(transaction, ids);
}

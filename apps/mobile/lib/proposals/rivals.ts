// When two phones change one proposal, the later edit becomes a draft that `conflictsWith` it, until one is chosen.
import { allowedActions, type Proposal, successionSchema } from '@sales-proposal/core';
import { omit } from 'es-toolkit';
import { readRivalId } from '@/lib/database/proposal-list';
import { readEntries } from '@/lib/database/queue';
import { readWizards } from '@/lib/database/wizards';
import { proposalDeletion, proposalEdit } from '@/lib/sync/change';
import type { Workspace } from '@/lib/workspace';
import { findProposals } from './moves';

export interface Rivals {
  original: Proposal;
  copy: Proposal;
  /** The original can be edited, and has no unfinished or refused edit that the comparison would not show. */
  canTakeCopy: boolean;
}

export type Side = 'original' | 'copy';

export async function findRivals(workspace: Workspace, id: string): Promise<Rivals | null> {
  const rivalId = await workspace.read((sql) => readRivalId(sql, id));
  const [own, rival] = rivalId ? await findProposals(workspace, [id, rivalId]) : [];
  if (!own || !rival) return null;
  const [original, copy] = own.offer.conflictsWith === rival.id ? [rival, own] : [own, rival];
  const holdsOtherWork = await workspace.read(
    async (sql) =>
      (await readWizards(sql, 'proposalId', [original.id])).some(({ content }) => content) ||
      (await readEntries(sql, 'proposal', [original.id])).some(({ refusal }) => refusal),
  );
  return { original, copy, canTakeCopy: allowedActions(original).includes('edit') && !holdsOtherWork };
}

/** Gives the id of the proposal to carry on with. The copy's offer moves into the original, so that a link stays the same. */
export async function settleRivals(workspace: Workspace, { original, copy }: Rivals, keep: Side | 'both') {
  if (keep === 'both') {
    const base = { revision: copy.revision, status: 'draft' } as const;
    const unmarked = proposalEdit(copy.id, { ...copy.offer, conflictsWith: null }, base);
    await workspace.queue([{ ...unmarked, fromShown: true }]);
    return undefined;
  }
  const offer = {
    ...original.offer,
    ...omit(copy.offer, ['duplicateOf', 'conflictsWith', ...successionSchema.keyof().options]),
  };
  const edit = proposalEdit(original.id, offer, { revision: original.revision, status: original.status });
  await workspace.queue([...(keep === 'copy' ? [edit] : []), proposalDeletion(copy)]);
  return original.id;
}

// When two phones change one proposal, the later edit becomes a draft that `conflictsWith` it, until one is chosen.
import { allowedActions, type Proposal, successionSchema } from '@sales-proposal/core';
import { omit } from 'es-toolkit';
import { readRivalId } from '@/lib/database/proposal-list';
import { proposalDeletion, proposalEdit } from '@/lib/sync/change';
import type { Workspace } from '@/lib/workspace';
import { findProposals } from './moves';

export interface Rivals {
  original: Proposal;
  copy: Proposal;
}

export async function findRivals(workspace: Workspace, id: string): Promise<Rivals | null> {
  const rivalId = await workspace.read((sql) => readRivalId(sql, id));
  const [own, rival] = rivalId ? await findProposals(workspace, [id, rivalId]) : [];
  if (!own || !rival) return null;
  return own.offer.conflictsWith === rival.id
    ? { original: rival, copy: own }
    : { original: own, copy: rival };
}

export const canTakeCopy = ({ original }: Rivals) => allowedActions(original).includes('edit');

/** Gives the id of the proposal to carry on with. The copy's offer moves into the original, so that a link stays the same. */
export async function settleRivals(
  workspace: Workspace,
  { original, copy }: Rivals,
  keep: keyof Rivals | 'both',
) {
  if (keep === 'both') {
    const base = { revision: copy.revision, status: 'draft' } as const;
    await workspace.queue([proposalEdit(copy.id, { ...copy.offer, conflictsWith: null }, base)]);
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

import { allowedActions, type Cancellation } from '@sales-proposal/core';
import { deleteRecord } from '../changes/deletions';
import type { Write } from '../changes/write';
import { Refusal } from '../http/refusal';
import { loadProposal, saveProposal } from './store';

export async function cancelProposal(write: Write, { id, ...loss }: Cancellation & { id: string }) {
  const proposal = await loadProposal(write, id);
  if (proposal.authorisedAt) throw new Refusal(409, 'proposal_authorised');
  // Its link lives on in the later version, so "cancelled" would be untrue.
  if (proposal.replacedBy) throw new Refusal(409, 'proposal_replaced');
  if (proposal.cancelledAt) return proposal;
  return saveProposal(write, { ...proposal, ...loss, cancelledAt: write.now(), updatedAt: write.now() });
}

/** With the `revision` that the sender saw, it takes no later work. */
export async function deleteProposal(write: Write, id: string, revision?: number) {
  const proposal = await loadProposal(write, id);
  if (!allowedActions(proposal).includes('delete')) throw new Refusal(409, 'proposal_shared');
  if (revision !== undefined && revision !== proposal.revision) throw new Refusal(409, 'changed_since');
  await deleteRecord(write, 'proposal', proposal);
}

import { allowedActions, closedReason, sharingProblems } from '@sales-proposal/core';
import { deleteRecord } from '../changes/deletions';
import type { Write } from '../changes/write';
import { Refusal, refuseProblems } from '../http/refusal';
import { loadProposal, saveProposal } from './store';

export async function shareProposal(write: Write, id: string) {
  const proposal = await loadProposal(write, id);
  const closed = closedReason(proposal);
  if (closed && !allowedActions(proposal).includes('share')) throw new Refusal(409, closed);
  if (proposal.sentAt) return proposal;

  refuseProblems(sharingProblems(proposal.offer, write.now()));
  return saveProposal(write, { ...proposal, sentAt: write.now(), updatedAt: write.now() });
}

export async function cancelProposal(write: Write, id: string) {
  const proposal = await loadProposal(write, id);
  if (proposal.authorisedAt) throw new Refusal(409, 'proposal_authorised');
  if (proposal.cancelledAt) return proposal;
  return saveProposal(write, { ...proposal, cancelledAt: write.now(), updatedAt: write.now() });
}

export async function deleteProposal(write: Write, id: string) {
  const proposal = await loadProposal(write, id);
  if (!allowedActions(proposal).includes('delete')) throw new Refusal(409, 'proposal_shared');
  await deleteRecord(write, 'proposal', id);
}

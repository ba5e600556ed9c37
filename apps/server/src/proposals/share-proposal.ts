import {
  allowedActions,
  closedReason,
  dealOf,
  exceedsTotalLimit,
  followedIdOf,
  type Proposal,
  sharingProblems,
  takeOver,
  whyNotNext,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { Refusal, refuseProblems } from '../http/refusal';
import { saveBrand } from '../provider/store';
import { randomToken } from '../tokens';
import { highestNumber, loadProposal, loadProposals, saveProposal } from './store';

async function startDeal(write: Write, draft: Proposal): Promise<Proposal> {
  const number = Math.max(write.provider.nextNumber, (await highestNumber(write)) + 1);
  await saveBrand(write, { ...write.provider, nextNumber: number + 1 }, write.provider.lineage);
  return { ...draft, number };
}

async function replace(write: Write, draft: Proposal, old: Proposal) {
  const revised = takeOver(draft, old, write.now());
  if (exceedsTotalLimit(revised.breakdown)) refuseProblems({ lines: 'total_too_large' });
  await saveProposal(write, {
    ...old,
    publicToken: randomToken(),
    replacedBy: draft.id,
    cancelledAt: write.now(),
    updatedAt: write.now(),
  });
  return revised;
}

async function continueDeal(write: Write, draft: Proposal, followedId: string): Promise<Proposal> {
  const followed = await loadProposal(write, followedId);
  // A restore may have taken back its sharing.
  if (!followed.sentAt) throw new Refusal(409, 'proposal_unshared');
  const deal = dealOf(followed);
  const versions = await loadProposals(write, (query) => query.where('dealId', '=', deal.id));
  const refusal = whyNotNext(draft.offer, [followed, ...versions]);
  if (refusal) throw new Refusal(409, refusal);

  const next = {
    ...draft,
    deal,
    number: followed.number,
    version: Math.max(...versions.map(({ version }) => version)) + 1,
  };
  return draft.offer.replaces ? replace(write, next, followed) : next;
}

/** Runs under the provider's lock, so a deal's number, link and versions each go to one proposal. */
export async function shareProposal(write: Write, id: string) {
  const proposal = await loadProposal(write, id);
  const closed = closedReason(proposal);
  if (closed && !allowedActions(proposal).includes('share')) throw new Refusal(409, closed);
  if (proposal.sentAt) return proposal;

  refuseProblems(sharingProblems(proposal.offer, write.now()));
  const followedId = followedIdOf(proposal.offer);
  const placed = await (followedId ? continueDeal(write, proposal, followedId) : startDeal(write, proposal));
  return saveProposal(write, { ...placed, sentAt: write.now(), updatedAt: write.now() });
}

import { type Proposal, publicProposal, takeOver } from '@sales-proposal/core';
import type { ProposalPage } from '@sales-proposal/page';
import type { ProviderContext } from '../context';
import { findProposal } from '../proposals/store';

/** What a page compares itself with: the signed proposal, or else the last version that the client opened. */
export async function earlierVersionOf(
  context: ProviderContext,
  proposal: Proposal,
): Promise<Pick<ProposalPage, 'revised' | 'amended'>> {
  const find = async (id: string | null) => (id ? findProposal(context, id) : undefined);
  const signed = await find(proposal.offer.amends);
  if (signed) return { amended: publicProposal(signed) };

  const replaced = await find(proposal.offer.replaces);
  if (!replaced) return {};
  let opened: Proposal | null | undefined = replaced;
  while (opened && !opened.firstViewedAt) opened = await find(opened.offer.replaces);
  // What the client chose since is their own doing, and no change to tell them of.
  const asShared = takeOver(proposal, replaced, proposal.updatedAt);
  return { revised: { before: publicProposal(opened ?? replaced), after: publicProposal(asShared) } };
}

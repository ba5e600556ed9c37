import {
  afterEdit,
  type EditBase,
  editRefusal,
  exceedsTotalLimit,
  type OfferChange,
  sharingProblems,
  withOffer,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { Refusal, refuseProblems } from '../http/refusal';
import { checkedOffer } from './checked-offer';
import { loadProposal, saveProposal } from './store';

export async function editProposal(
  write: Write,
  { id, revision, status, ...change }: OfferChange & EditBase & { id: string },
) {
  const current = await loadProposal(write, id);
  const refusal = editRefusal(current, { revision, status });
  if (refusal) throw new Refusal(409, refusal);
  if (current.sentAt && change.currency && change.currency !== current.offer.currency)
    refuseProblems({ currency: 'currency_fixed' });

  const edited = withOffer(current, checkedOffer(current.offer, change), write.now());
  if (current.sentAt) refuseProblems(sharingProblems(edited.offer, write.now()));
  // The client's stored quantities, at the new prices, may pass the limit where the provider's own do not.
  if (exceedsTotalLimit(edited.breakdown)) refuseProblems({ lines: 'total_too_large' });
  const lineage = afterEdit(current.lineage, write.name);
  return saveProposal(write, { ...edited, revision: current.revision + 1, lineage });
}

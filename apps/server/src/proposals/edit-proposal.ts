import {
  applyContent,
  contentOf,
  type EditBase,
  editRefusal,
  exceedsTotalLimit,
  type ProposalInput,
  sharingProblems,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { Refusal, refuseProblems } from '../http/refusal';
import { mergeInput } from './merge-input';
import { loadProposal, saveProposal } from './store';

export async function editProposal(
  write: Write,
  id: string,
  { revision, status, ...input }: ProposalInput & EditBase,
) {
  const current = await loadProposal(write, id);
  const refusal = editRefusal(current, { revision, status });
  if (refusal) throw new Refusal(409, refusal);
  if (input.currency && input.currency !== current.currency) refuseProblems({ currency: 'currency_fixed' });

  const content = mergeInput(contentOf(current), input);
  if (current.sentAt) refuseProblems(sharingProblems(content, write.now()));
  const edited = applyContent(current, content, write.now());
  // The client's stored quantities, at the new prices, may pass the limit where the provider's own do not.
  if (exceedsTotalLimit(edited)) refuseProblems({ lines: 'total_too_large' });
  return saveProposal(write, { ...edited, revision: current.revision + 1 });
}

import {
  applyContent,
  contentOf,
  type EditBase,
  editRefusal,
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
  return saveProposal(write, {
    ...applyContent(current, content, write.now()),
    revision: current.revision + 1,
  });
}

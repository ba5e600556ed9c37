import { randomUUID } from 'node:crypto';
import { blankContent, createDraft, type ProposalInput } from '@sales-proposal/core';
import { refuseIfDeleted } from '../changes/deletions';
import type { Write } from '../changes/write';
import { randomToken } from '../tokens';
import { mergeInput } from './merge-input';
import { findProposal, saveProposal } from './store';

export async function createProposal(
  write: Write,
  { id = randomUUID(), ...input }: ProposalInput & { id?: string },
) {
  const existing = await findProposal(write, id);
  if (existing) return existing;
  await refuseIfDeleted(write, 'proposal', id);

  const content = mergeInput(blankContent(write.provider, write.now()), input);
  return saveProposal(
    write,
    createDraft({ id, providerId: write.providerId, publicToken: randomToken() }, content, write.now()),
  );
}

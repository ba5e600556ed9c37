import { randomUUID } from 'node:crypto';
import { blankOffer, createDraft, type OfferChange } from '@sales-proposal/core';
import { refuseIfDeleted } from '../changes/deletions';
import type { Write } from '../changes/write';
import { randomToken } from '../tokens';
import { checkedOffer } from './checked-offer';
import { findProposal, saveProposal } from './store';

export async function createProposal(
  write: Write,
  { id = randomUUID(), ...input }: OfferChange & { id?: string },
) {
  const existing = await findProposal(write, id);
  if (existing) return existing;
  await refuseIfDeleted(write, 'proposal', id);

  const offer = checkedOffer(blankOffer(write.provider, write.now()), input);
  return saveProposal(
    write,
    createDraft({ id, providerId: write.providerId, publicToken: randomToken() }, offer, write.now()),
  );
}

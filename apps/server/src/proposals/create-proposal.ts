import { randomUUID } from 'node:crypto';
import {
  amendmentOf,
  blankOffer,
  createDraft,
  extensionOf,
  type Offer,
  type OfferChange,
  type ProblemCode,
  revisionOf,
} from '@sales-proposal/core';
import { refuseIfFull } from '../changes/account-limit';
import { refuseIfDeleted } from '../changes/deletions';
import type { Write } from '../changes/write';
import { Refusal } from '../http/refusal';
import { randomToken } from '../tokens';
import { checkedOffer } from './checked-offer';
import { findProposal, saveProposal } from './store';

/** What a new draft starts from. Whether it may still follow that is decided at sharing, so offline work always lands. */
async function startingOffer(write: Write, { replaces, amends, lines }: OfferChange): Promise<Offer> {
  const blank = blankOffer(write.provider, write.now());
  const followedId = replaces ?? amends;
  if (!followedId) return blank;

  const refusal = (problem: ProblemCode) =>
    new Refusal(400, 'invalid', { fields: { [replaces ? 'replaces' : 'amends']: problem } });
  const followed = await findProposal(write, followedId);
  if (!followed) throw refusal('not_found');
  if (!followed.sentAt) throw refusal('proposal_unshared');
  if (replaces) return (lines ? extensionOf : revisionOf)(followed, blank.validUntil);
  if (!followed.agreement) throw refusal('proposal_unsigned');
  return amendmentOf(followed, blank.validUntil);
}

export async function createProposal(
  write: Write,
  { id = randomUUID(), ...input }: OfferChange & { id?: string },
) {
  const existing = await findProposal(write, id);
  if (existing) return existing;
  await refuseIfDeleted(write, 'proposal', id);
  await refuseIfFull(write, 'proposal');

  const offer = checkedOffer(await startingOffer(write, input), input);
  return saveProposal(
    write,
    createDraft({ id, providerId: write.providerId, publicToken: randomToken() }, offer, write.now()),
  );
}

import { applyContent, createDraft, type Proposal, type Provider, type Service } from '@sales-proposal/core';
import { baseRevision, type Entry, isFixable } from './change';

// What the provider sees is the server's last copy with this phone's queued changes laid over it, one by one.

/** A refused change stays in sight only while an edit could mend it. */
export const isShown = (entry: Entry) => !entry.refusal || isFixable(entry);

export function overlayProvider(provider: Provider, { change, refusal }: Entry): Provider {
  if (change.kind === 'provider') return { ...provider, ...change.body };
  if (change.kind !== 'logo' || refusal) return provider;
  return { ...provider, logoUrl: change.body?.uri ?? null, logoShape: change.body?.shape ?? null };
}

export function overlayService(
  service: Service | undefined,
  { change }: Entry,
  providerId: string,
): Service | undefined {
  if (change.kind !== 'service' || change.action === 'delete') return undefined;
  if (change.action === 'create') return service ?? { ...change.body, id: change.id, providerId };
  return service && { ...service, ...change.body };
}

export function overlayProposal(
  proposal: Proposal | undefined,
  { change, madeAt }: Entry,
  providerId: string,
): Proposal | undefined {
  if (change.kind !== 'proposal' || change.action === 'delete') return undefined;
  if (!proposal) {
    const identity = { id: change.id, providerId, publicToken: null };
    return change.action === 'create' ? createDraft(identity, change.body, madeAt) : undefined;
  }
  // The server will refuse this edit, so it must not hide what was signed even for a moment.
  if (proposal.authorisedAt || proposal.cancelledAt) return proposal;
  if (change.action === 'cancel')
    return { ...proposal, status: 'cancelled', cancelledAt: madeAt, updatedAt: madeAt };
  // With this phone's content goes the revision that it began from, so that a further edit overwrites nothing unseen.
  return { ...applyContent(proposal, change.body, madeAt), revision: baseRevision(change) };
}

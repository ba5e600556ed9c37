import { historySchema, joinLineages, knowsEditOf, pickFields, type Proposal } from '@sales-proposal/core';
import { isEqual, isNil, omitBy, pick, union } from 'es-toolkit';

/** A signed offer outranks one that a client may have seen, and that outranks a draft. */
const rankOf = ({ agreement, sentAt }: Proposal) => (agreement ? 2 : sentAt ? 1 : 0);

function returningLeads(stored: Proposal, returning: Proposal) {
  if (stored.agreement) return false;
  if (rankOf(stored) !== rankOf(returning)) return rankOf(returning) > rankOf(stored);
  if (!knowsEditOf(returning.lineage, stored.lineage)) return false;
  // With one offer in both, the later holds the client's latest choices.
  return !knowsEditOf(stored.lineage, returning.lineage) || returning.updatedAt >= stored.updatedAt;
}

const earliest = (...instants: (string | null)[]) => instants.filter(Boolean).sort()[0] ?? null;

/**
 * One proposal from the server's and a phone's. Whatever happened to either has happened. One offer stands, and the
 * other is `displaced` if nobody who wrote the first had seen it.
 */
export function mergeProposals(stored: Proposal, returning: Proposal) {
  const [lead, other] = returningLeads(stored, returning) ? [returning, stored] : [stored, returning];
  const differs = !isEqual(lead.offer, other.offer);
  // No edit or signing that began from the other offer may pass for one that began from this.
  const revision = Math.max(lead.revision, other.revision + Number(differs));

  const merged: Proposal = {
    ...lead,
    ...pickFields(other, historySchema.shape),
    ...omitBy(pickFields(lead, historySchema.shape), isNil),
    revision,
    sentAt: earliest(lead.sentAt, other.sentAt),
    firstViewedAt: earliest(lead.firstViewedAt, other.firstViewedAt),
    cancelledAt: earliest(lead.cancelledAt, other.cancelledAt),
    // A replaced version has handed its link on.
    publicToken: (other.replacedBy && !lead.agreement ? other : lead).publicToken,
    replyCount: Math.max(lead.replyCount, other.replyCount),
    openCount: Math.max(lead.openCount, other.openCount),
    reviewedLineIds: union(lead.reviewedLineIds, other.reviewedLineIds),
    lineage: joinLineages(lead.lineage, other.lineage),
    // Signing is final.
    ...(lead.agreement && pick(lead, ['revision', 'cancelledAt', 'replacedBy', 'lostReason', 'lostNote'])),
  };
  return { merged, displaced: differs && !knowsEditOf(lead.lineage, other.lineage) ? other.offer : null };
}

import type { Instant } from '../dates/calendar';
import type { ProblemCode } from '../problems/messages';
import type { EditBase } from './flat';
import type { Proposal } from './proposal';

export const STATUSES = ['draft', 'sent', 'viewed', 'authorised', 'expired', 'cancelled'] as const;
export type Status = (typeof STATUSES)[number];

type Milestones = Pick<Proposal, 'sentAt' | 'firstViewedAt' | 'authorisedAt' | 'cancelledAt'>;

/** How far a proposal has come, whatever the date. */
export function stageOf(proposal: Milestones): Status {
  if (proposal.authorisedAt) return 'authorised';
  if (proposal.cancelledAt) return 'cancelled';
  if (proposal.firstViewedAt) return 'viewed';
  return proposal.sentAt ? 'sent' : 'draft';
}

/** The one rule of expiry. `lapsed` is whether the validity has passed. */
export const statusOf = (stage: Status, lapsed: boolean): Status =>
  lapsed && stage !== 'authorised' && stage !== 'cancelled' ? 'expired' : stage;

type Dated = Milestones & { expiresAt: Instant };

/** Status is worked out at every read, so expiry needs no background job. */
export const statusAt = (proposal: Dated, now: Instant) =>
  statusOf(stageOf(proposal), proposal.expiresAt <= now);

export const asOf = <Record extends Dated>(proposal: Record, now: Instant) => ({
  ...proposal,
  status: statusAt(proposal, now),
});

/** Whether a client can still choose and sign. */
export const isOpen = (status: Status) => status === 'sent' || status === 'viewed';

export type ProposalAction =
  | 'share'
  | 'copyLink'
  | 'openPage'
  | 'edit'
  | 'revise'
  | 'extend'
  | 'amend'
  | 'renew'
  | 'duplicate'
  | 'cancel'
  | 'delete';

type Standing = Pick<Proposal, 'status' | 'sentAt'> & Partial<Pick<Proposal, 'amendedBy'>>;

/** The main one comes first. */
export function allowedActions({ status, sentAt, amendedBy }: Standing): ProposalAction[] {
  switch (status) {
    case 'draft':
      return ['share', 'copyLink', 'edit', 'duplicate', 'cancel', 'delete'];
    case 'sent':
      return ['share', 'copyLink', 'openPage', 'edit', 'revise', 'extend', 'duplicate', 'cancel'];
    case 'viewed':
      return ['share', 'copyLink', 'openPage', 'revise', 'extend', 'duplicate', 'cancel'];
    case 'authorised':
      return ['share', 'copyLink', 'openPage', ...(amendedBy ? [] : ['amend' as const]), 'duplicate'];
    case 'expired':
      return sentAt
        ? ['extend', 'revise', 'duplicate', 'cancel']
        : ['renew', 'duplicate', 'cancel', 'delete'];
    case 'cancelled':
      return sentAt ? ['duplicate'] : ['duplicate', 'delete'];
  }
}

/** Why nothing more can be done with a proposal. An expired draft is not closed: a new date revives it. */
export function closedReason({ status, sentAt }: Pick<Proposal, 'status' | 'sentAt'>): ProblemCode | null {
  if (status === 'authorised') return 'proposal_authorised';
  if (status === 'cancelled') return 'proposal_cancelled';
  return status === 'expired' && sentAt ? 'proposal_expired' : null;
}

/** Why an edit that began from `base` cannot land on the proposal as it now stands. */
export function editRefusal(
  current: Pick<Proposal, 'status' | 'sentAt' | 'revision'>,
  base: EditBase,
): ProblemCode | null {
  const closed = closedReason(current);
  if (closed) return closed;
  if (current.status === 'viewed' && base.status !== 'sent') return 'proposal_viewed';
  if (base.revision !== current.revision) return 'revision_conflict';
  // A draft's half-typed save must not reach a page that another phone has shared meanwhile.
  return current.sentAt && base.status !== 'sent' ? 'proposal_shared' : null;
}

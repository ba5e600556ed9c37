import { price } from '../breakdown/price';
import type { CalendarDate, Instant } from '../dates/calendar';
import { isZero } from '../money/amount';
import type { Offer } from '../offer/offer';
import type { ProblemCode } from '../problems/messages';
import { type Proposal, withSelection } from '../proposal/proposal';
import { carrySelection, choiceOn, initialSelection } from '../selection/selection';
import { NO_SUCCESSION } from './schema';

/** The deal that a shared proposal belongs to. A first version is its own. */
export function dealOf({
  deal,
  id,
  offer,
  sentAt,
  createdAt,
  authorisedAt,
}: Proposal): NonNullable<Proposal['deal']> {
  const started = deal ?? {
    id,
    sentAt: sentAt ?? createdAt,
    firstTotal: price(offer, initialSelection(offer)).total,
    signedAt: null,
  };
  return { ...started, signedAt: started.signedAt ?? authorisedAt };
}

/** A later version has taken its place, so it counts nowhere. */
export const isSuperseded = ({ replacedBy, amendedBy }: Pick<Proposal, 'replacedBy' | 'amendedBy'>) =>
  replacedBy !== null || amendedBy !== null;

/** "0042" */
export const formatNumber = (number: number) => String(number).padStart(4, '0');

/** The offer with the client's latest choices as its own starting point. It comes to the total that they saw. */
function asClientLeftIt({ offer, selection, breakdown }: Proposal): Offer {
  return {
    ...offer,
    headcount: offer.headcount && { ...offer.headcount, value: selection.headcount ?? offer.headcount.value },
    discountAmount: offer.discountAmount && (isZero(breakdown.discount) ? null : breakdown.discount),
    lines: offer.lines.map((line) => {
      const { selected, quantity } = choiceOn(selection, line);
      return { ...line, preselected: line.required ? line.preselected : selected, quantity };
    }),
  };
}

/** A revision of an amendment is still that amendment. */
const replacing = ({ id, offer: { amends, amendedTotal } }: Proposal) => ({
  ...NO_SUCCESSION,
  replaces: id,
  amends,
  amendedTotal,
});

export const revisionOf = (proposal: Proposal, validUntil: CalendarDate): Offer => ({
  ...asClientLeftIt(proposal),
  ...replacing(proposal),
  holdsClientChoices: true,
  validUntil,
});

export const extensionOf = (proposal: Proposal, validUntil: CalendarDate): Offer => ({
  ...proposal.offer,
  ...replacing(proposal),
  validUntil,
});

export const amendmentOf = (signed: Proposal, validUntil: CalendarDate): Offer => ({
  ...asClientLeftIt(signed),
  ...NO_SUCCESSION,
  amends: signed.id,
  amendedTotal: signed.breakdown.total,
  holdsClientChoices: true,
  validUntil,
});

/** Why a revision can no longer take this version's place. */
export function whyNotReplaceable({ replacedBy, authorisedAt, cancelledAt }: Proposal): ProblemCode | null {
  if (replacedBy) return 'proposal_replaced';
  if (authorisedAt) return 'proposal_authorised';
  return cancelledAt ? 'proposal_cancelled' : null;
}

/** A revision as it takes over the old version's link. A page that is still open on the old one is out of date. */
export function takeOver(draft: Proposal, old: Proposal, now: Instant): Proposal {
  const revision = Math.max(draft.revision, old.revision) + 1;
  const seen = draft.offer.holdsClientChoices ? asClientLeftIt(old) : old.offer;
  const { selection, reset } = carrySelection(seen, old.selection, draft.offer);
  return {
    ...withSelection(draft, selection),
    publicToken: old.publicToken,
    revision,
    resetAtRevision: { ...old.resetAtRevision, ...Object.fromEntries(reset.map((key) => [key, revision])) },
    updatedAt: now,
  };
}

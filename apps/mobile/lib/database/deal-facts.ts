// The part of a proposal's summary that speaks of its deal.
import {
  dealOf,
  isSuperseded,
  marginOf,
  price,
  type Proposal,
  toHundredths,
  truncate,
} from '@sales-proposal/core';
import { compact } from 'es-toolkit';

/** How much of a client's message a list or a notification shows. */
export const REPLY_SHOWN = 160;

/** A deal holds its day once. Until an amendment is signed, what it amends holds the day. */
function bookingOf(proposal: Proposal) {
  const { offer, sentAt, authorisedAt, cancelledAt } = proposal;
  if (!offer.eventDate || !sentAt || cancelledAt || isSuperseded(proposal)) return null;
  if (authorisedAt) return 'signed' as const;
  return offer.amends ? null : ('open' as const);
}

/** `calledAt` is when the client last wrote or came back to an expired link. Signing or cancelling ends the matter. */
function callOf({ lastReply, lastLateVisitAt, authorisedAt, cancelledAt }: Proposal) {
  const latest = compact([lastReply?.at, lastLateVisitAt]).sort().at(-1);
  return {
    calledAt: authorisedAt || cancelledAt ? null : (latest ?? null),
    repliedAt: lastReply?.at ?? null,
    replyKind: lastReply?.kind ?? null,
    replyText: lastReply && truncate(lastReply.message, REPLY_SHOWN),
  };
}

function winOf(proposal: Proposal) {
  const { offer, selection, authorisedAt } = proposal;
  const isWon = authorisedAt !== null && !isSuperseded(proposal);
  const margin = isWon ? marginOf(offer, price(offer, selection)) : null;
  return {
    firstHundredths: isWon ? toHundredths(dealOf(proposal).firstTotal) : null,
    costHundredths: margin && toHundredths(margin.cost),
    profitHundredths: margin && toHundredths(margin.profit),
    uncosted: margin && margin.uncosted,
  };
}

export function dealFacts(proposal: Proposal) {
  const { id, offer, selection, deal, number, version, lostReason, lastReply } = proposal;
  return {
    dealId: deal?.id ?? id,
    number,
    version,
    follows: offer.amends ? ('amends' as const) : offer.replaces ? ('replaces' as const) : null,
    eventDate: offer.eventDate,
    headcount: offer.headcount && `${selection.headcount ?? offer.headcount.value} ${offer.headcount.label}`,
    booking: bookingOf(proposal),
    lossReason: lostReason ?? (lastReply?.kind === 'decline' ? (lastReply.reason ?? 'other') : null),
    ...callOf(proposal),
    ...winOf(proposal),
  };
}

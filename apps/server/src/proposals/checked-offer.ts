import { randomUUID } from 'node:crypto';
import {
  changeOffer,
  type Offer,
  type OfferChange,
  offerProblems,
  unpricedLines,
} from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { refuseProblems } from '../http/refusal';

/** Lays a request's fields over an offer, and refuses a result that no proposal may hold. */
export function checkedOffer(base: Offer, change: OfferChange): Offer {
  const offer = {
    ...changeOffer(base, change, randomUUID),
    ...pick(base, ['replaces', 'amends', 'amendedTotal']),
  };
  // The versions of a deal are compared with each other.
  if ((base.replaces ?? base.amends) && offer.currency !== base.currency)
    refuseProblems({ currency: 'currency_fixed' });
  refuseProblems({ ...offerProblems(offer), ...unpricedLines(base, change) });
  return offer;
}

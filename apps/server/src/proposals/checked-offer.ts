import { randomUUID } from 'node:crypto';
import {
  changeOffer,
  type Offer,
  type OfferChange,
  offerProblems,
  unpricedLines,
} from '@sales-proposal/core';
import { refuseProblems } from '../http/refusal';

/** Lays a request's fields over an offer, and refuses a result that no proposal may hold. */
export function checkedOffer(base: Offer, change: OfferChange): Offer {
  const offer = changeOffer(base, change, randomUUID);
  refuseProblems({ ...offerProblems(offer), ...unpricedLines(base, change) });
  return offer;
}

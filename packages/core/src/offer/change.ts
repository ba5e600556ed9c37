import Big from 'big.js';
import { roundAmount } from '../money/amount';
import { offeredQuantity } from '../selection/rules';
import { type Line, LINE_DEFAULTS, type Offer, type OfferChange } from './offer';

function settleLine(line: Line, { headcount, currency }: Offer): Line {
  const { measure } = line;
  const settled = measure
    ? { unitPrice: roundAmount(new Big(measure.amount).times(measure.rate), currency), quantity: 1 }
    : {
        unitPrice: roundAmount(line.unitPrice, currency),
        quantity: offeredQuantity(line, headcount?.value ?? null),
      };
  return settled.unitPrice === line.unitPrice && settled.quantity === line.quantity
    ? line
    : { ...line, ...settled };
}

/** Gives measured and tied lines the price and quantity that follow. Lines that do not change keep their identity. */
export const settleOffer = (offer: Offer): Offer => ({
  ...offer,
  lines: offer.lines.map((line) => settleLine(line, offer)),
});

/** Lays a save over an offer. A field that the sender left out, or does not know, keeps its value, on a line too. */
export function changeOffer(offer: Offer, change: OfferChange, newId: () => string): Offer {
  const stored = new Map(offer.lines.map((line) => [line.id, line]));
  const { clientName, title, lines, ...terms } = {
    ...offer,
    // One kind of discount takes the place of the other.
    ...(change.discountRate && { discountAmount: null }),
    ...(change.discountAmount && { discountRate: null }),
    ...change,
  };
  return {
    ...terms,
    clientName: clientName ?? '',
    title: title ?? '',
    lines: lines.map(({ id = newId(), ...line }) => ({
      ...(stored.get(id) ?? { ...LINE_DEFAULTS, unitPrice: '0' }),
      ...line,
      id,
    })),
  };
}

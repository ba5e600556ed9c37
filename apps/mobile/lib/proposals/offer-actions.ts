import type { Line, Offer, Rate } from '@sales-proposal/core';
import { type Client, fillClient } from './clients';
import {
  changeLine,
  insertLine,
  joinGroup,
  makeGroupDefault,
  moveLine,
  offerLine,
  type Offering,
  sameUnitLines,
  withoutLine,
} from './lines';

export type RateField = 'discountRate' | 'depositRate' | 'taxRate';

type Details = Client &
  Pick<Offer, 'title' | 'eventDate' | 'location' | 'notes' | 'terms' | 'validUntil' | 'locale'>;

type LineAction =
  | { type: 'addLine'; line: Line; index: number }
  /** Replaces the line, or adds it at the end if it is new. */
  | { type: 'saveLine'; line: Line }
  | { type: 'removeLine'; id: string }
  | { type: 'restoreLine'; line: Line; index: number }
  | { type: 'moveLine'; id: string; index: number }
  | { type: 'setQuantity'; id: string; quantity: number }
  | { type: 'copyQuantityToSameUnit'; line: Line }
  | { type: 'offerLine'; id: string; as: Exclude<Offering, 'group'> }
  | { type: 'joinGroup'; id: string; name: string }
  | { type: 'makeGroupDefault'; line: Line }
  | { type: 'linkToService'; id: string; serviceId: string };

/** Every edit that the wizard can make. */
export type OfferAction =
  | LineAction
  | { type: 'setDetails'; details: Partial<Details> }
  | { type: 'setRate'; field: RateField; rate: Rate | null }
  /** `untyped` is the client as it stood before anything was typed over it. */
  | { type: 'pickClient'; client: Client; untyped: Client }
  | { type: 'startFromEarlier'; earlier: Offer; defaultTerms: string | null };

function editLines(lines: Line[], action: LineAction): Line[] {
  switch (action.type) {
    case 'addLine':
      return insertLine(lines, action.line, action.index);
    case 'saveLine':
      return lines.some(({ id }) => id === action.line.id)
        ? changeLine(lines, action.line.id, action.line)
        : [...lines, action.line];
    case 'removeLine':
      return withoutLine(lines, action.id);
    case 'restoreLine': {
      // The service may have been ticked again since, and must not stand there twice.
      const others = lines.filter(({ serviceId }) => !serviceId || serviceId !== action.line.serviceId);
      return insertLine(others, action.line, action.index);
    }
    case 'moveLine':
      return moveLine(lines, action.id, action.index);
    case 'setQuantity':
      return changeLine(lines, action.id, { quantity: action.quantity });
    case 'copyQuantityToSameUnit': {
      const followers = new Set(sameUnitLines(lines, action.line));
      return lines.map((line) => (followers.has(line) ? { ...line, quantity: action.line.quantity } : line));
    }
    case 'offerLine':
      return offerLine(lines, action.id, action.as);
    case 'joinGroup':
      return joinGroup(lines, action.id, action.name);
    case 'makeGroupDefault':
      return makeGroupDefault(lines, action.line);
    case 'linkToService':
      return changeLine(lines, action.id, { serviceId: action.serviceId, priceOverridden: false });
  }
}

/** The offer after one edit. Lines that the edit leaves alone keep their identity. */
export function editOffer(offer: Offer, action: OfferAction): Offer {
  switch (action.type) {
    case 'setDetails':
      return { ...offer, ...action.details };
    case 'setRate':
      return { ...offer, [action.field]: action.rate };
    case 'pickClient':
      return { ...offer, ...fillClient(offer, action.client, action.untyped) };
    case 'startFromEarlier': {
      // What the provider has already set for this proposal stays.
      const { lines, discountRate, depositRate, terms } = action.earlier;
      return {
        ...offer,
        lines,
        discountRate: offer.discountRate ?? discountRate,
        depositRate: offer.depositRate ?? depositRate,
        terms: offer.terms === action.defaultTerms ? (terms ?? offer.terms) : offer.terms,
      };
    }
    default:
      return { ...offer, lines: editLines(offer.lines, action) };
  }
}

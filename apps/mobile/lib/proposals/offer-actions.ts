import {
  type Amount,
  groupOf,
  type Headcount,
  type Line,
  type Offer,
  templateOf,
} from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { type Client, fillClient } from './clients';
import { withOwnPrice } from './line-form';
import { sameUnitLines, untied, withMeasure } from './line-quantities';
import { groupLines, inOrder, nameSection, type Place, placeLines, recommend } from './line-sections';
import {
  changeLine,
  joinGroup,
  makeGroupDefault,
  offerLines,
  type PlainOffering,
  withoutLine,
} from './lines';

type Details = Client &
  Pick<
    Offer,
    | 'title'
    | 'eventDate'
    | 'location'
    | 'notes'
    | 'privateNotes'
    | 'terms'
    | 'versionNote'
    | 'validUntil'
    | 'locale'
    | 'coverId'
    | 'coverFocus'
  >;

type LineAction =
  /** `order` holds the ids of the old and new lines. */
  | { type: 'addLines'; lines: Line[]; order: string[] }
  /** Replaces the line, or adds it at the end if it is new. */
  | { type: 'saveLine'; line: Line }
  | { type: 'removeLine'; id: string }
  | { type: 'placeLines'; places: Place[] }
  | { type: 'nameSection'; ids: string[]; name: string | null }
  | { type: 'setMeasure'; id: string; measure: string }
  /** `listed` is the service's price in the catalogue. */
  | { type: 'setPrice'; id: string; price: Amount; listed: Amount | undefined }
  | { type: 'setQuantity'; id: string; quantity: number }
  | { type: 'copyQuantityToSameUnit'; line: Line }
  | { type: 'tieLines'; ids: string[] }
  | { type: 'offerLines'; ids: string[]; as: PlainOffering }
  | { type: 'groupLines'; ids: string[]; name: string }
  | { type: 'recommend'; group: string; id: string | null }
  | { type: 'allowNone'; group: string; allowed: boolean }
  | { type: 'joinGroup'; id: string; name: string }
  | { type: 'makeGroupDefault'; line: Line }
  | { type: 'linkToService'; id: string; serviceId: string };

/** Every edit that the wizard can make. */
export type OfferAction =
  | LineAction
  | { type: 'setHeadcount'; headcount: Headcount | null }
  /** Also unties the lines. */
  | { type: 'removeHeadcount' }
  | { type: 'setDetails'; details: Partial<Details> }
  /** `untyped` is the client as it stood before anything was typed over it. */
  | { type: 'pickClient'; client: Client; untyped: Client }
  | { type: 'startFromEarlier'; earlier: Offer; defaultTerms: string | null };

function editLines(lines: Line[], action: LineAction): Line[] {
  switch (action.type) {
    case 'addLines':
      return inOrder([...lines, ...action.lines], action.order);
    case 'saveLine':
      return lines.some(({ id }) => id === action.line.id)
        ? changeLine(lines, action.line.id, action.line)
        : [...lines, action.line];
    case 'removeLine':
      return withoutLine(lines, action.id);
    case 'placeLines':
      return placeLines(lines, action.places);
    case 'nameSection':
      return nameSection(lines, action.ids, action.name);
    case 'setMeasure':
      return lines.map((line) => (line.id === action.id ? withMeasure(line, action.measure) : line));
    case 'setPrice':
      return lines.map((line) =>
        line.id === action.id ? withOwnPrice(line, action.price, action.listed) : line,
      );
    case 'setQuantity':
      return changeLine(lines, action.id, { quantity: action.quantity });
    case 'copyQuantityToSameUnit': {
      const followers = new Set(sameUnitLines(lines, action.line));
      return lines.map((line) => (followers.has(line) ? { ...line, quantity: action.line.quantity } : line));
    }
    case 'tieLines':
      return lines.map((line) =>
        action.ids.includes(line.id) ? { ...line, perHeads: 1, maxQuantity: null } : line,
      );
    case 'offerLines':
      return offerLines(lines, action.ids, action.as);
    case 'groupLines':
      return groupLines(lines, action.ids, action.name);
    case 'recommend':
      return recommend(lines, action.group, action.id);
    case 'allowNone':
      return lines.map((line) =>
        groupOf(line) === action.group ? { ...line, groupAllowsNone: action.allowed } : line,
      );
    case 'joinGroup':
      return joinGroup(lines, action.id, action.name);
    case 'makeGroupDefault':
      return makeGroupDefault(lines, action.line);
    case 'linkToService':
      return changeLine(lines, action.id, { serviceId: action.serviceId, priceOverridden: false });
  }
}

/** Takes an earlier proposal's lines and pricing. What the provider has already set for this one stays. */
function startedFrom(source: Offer, offer: Offer, defaultTerms: string | null): Offer {
  const earlier = templateOf(source, source.title);
  const discount = (offer.discountRate ?? offer.discountAmount) ? offer : earlier;
  const service = offer.serviceRate ? offer : earlier;
  const payments = offer.depositRate || offer.instalments.length > 0 ? offer : earlier;
  return {
    ...offer,
    // The lines' prices mean what they did only with the tax in or out as it was.
    ...pick(earlier, ['lines', 'pricesIncludeTax']),
    ...pick(discount, ['discountRate', 'discountAmount']),
    ...pick(service, ['serviceRate', 'serviceLabel']),
    ...pick(payments, ['depositRate', 'instalments']),
    headcount: offer.headcount ?? earlier.headcount,
    terms: offer.terms === defaultTerms ? (earlier.terms ?? offer.terms) : offer.terms,
  };
}

/** The offer after one edit. Lines that the edit leaves alone keep their identity. */
export function editOffer(offer: Offer, action: OfferAction): Offer {
  switch (action.type) {
    case 'setDetails':
      return { ...offer, ...action.details };
    case 'setHeadcount':
      return { ...offer, headcount: action.headcount };
    case 'removeHeadcount':
      return { ...offer, headcount: null, lines: offer.lines.map(untied) };
    case 'pickClient':
      return { ...offer, ...fillClient(offer, action.client, action.untyped) };
    case 'startFromEarlier':
      return startedFrom(action.earlier, offer, action.defaultTerms);
    default:
      return { ...offer, lines: editLines(offer.lines, action) };
  }
}

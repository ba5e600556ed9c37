import {
  type Amount,
  type Catalogue,
  describeProblem,
  type Exchange,
  formatAmount,
  inCurrency,
  type Instalment,
  LIMITS,
  type Locale,
  type Offer,
  offerProblems,
  parsePrice,
  type ProblemCode,
  type Rate,
  rebalanced,
  type Reusable,
  settleOffer,
  type Withholding,
  withInstalment,
} from '@sales-proposal/core';
import { editOffer, type OfferAction } from './offer-actions';
import { type Typing, typingAfter, withMistyped } from './typing';

/** The options that a brand holds defaults for, besides its currency and tax. */
export const DEFAULTED = [
  'serviceRate',
  'serviceLabel',
  'withholdings',
  'depositRate',
  'instalments',
] as const;

type Pricing = Pick<Offer, (typeof DEFAULTED)[number] | 'taxRate' | 'taxLabel' | 'pricesIncludeTax'>;

export type WizardAction =
  | OfferAction
  | { type: 'setPricing'; pricing: Partial<Pricing> }
  /** One kind of discount takes the place of the other. */
  | { type: 'setDiscount'; rate?: Rate | null; amount?: Amount | null }
  | { type: 'changeWithholding'; index: number; changes: Partial<Withholding> }
  | { type: 'setDeposit'; rate: Rate | null }
  | { type: 'addInstalment' }
  | { type: 'changeInstalment'; index: number; changes: Partial<Instalment> }
  | { type: 'convert'; currency: string; exchange: Exchange; catalogue: Catalogue }
  | { type: 'startFromTemplate'; content: Reusable };

const changeAt = <Item>(items: Item[], index: number, changes: Partial<Item>) =>
  items.map((item, place) => (place === index ? { ...item, ...changes } : item));

function edit(offer: Offer, action: WizardAction): Offer {
  switch (action.type) {
    case 'setPricing':
      return { ...offer, ...action.pricing };
    case 'setDiscount':
      return { ...offer, discountRate: action.rate ?? null, discountAmount: action.amount ?? null };
    case 'changeWithholding':
      return { ...offer, withholdings: changeAt(offer.withholdings, action.index, action.changes) };
    case 'setDeposit':
      return { ...offer, ...rebalanced(offer, { ...offer, depositRate: action.rate }) };
    case 'addInstalment':
      return { ...offer, ...withInstalment(offer) };
    case 'changeInstalment': {
      const instalments = changeAt(offer.instalments, action.index, action.changes);
      return { ...offer, ...rebalanced(offer, { ...offer, instalments }) };
    }
    case 'convert':
      return inCurrency(offer, action.currency, action.exchange, action.catalogue);
    case 'startFromTemplate':
      return { ...offer, ...action.content };
    default:
      return editOffer(offer, action);
  }
}

export interface Draft {
  offer: Offer;
  typing: Typing;
}

export const discountFits = (offer: Offer) =>
  !offer.discountAmount || offerProblems(offer).discountAmount !== 'discount_too_large';

/** An amount off that the subtotal has fallen below waits as mistyped text, and returns once it fits again. */
function withDiscountFitted({ offer, typing }: Draft, locale: Locale): Draft {
  if (offer.discountAmount && !discountFits(offer)) {
    const text = formatAmount(offer.discountAmount, offer.currency);
    const message = describeProblem('discount_too_large', locale);
    return {
      offer: { ...offer, discountAmount: null },
      typing: withMistyped(typing, 'discountAmount', { text, message }),
    };
  }
  const waiting = parsePrice(typing.mistyped.discountAmount?.text ?? '', offer.currency);
  if (waiting.problem) return { offer, typing };
  const restored = { ...offer, discountRate: null, discountAmount: waiting.amount };
  return discountFits(restored)
    ? { offer: restored, typing: withMistyped(typing, 'discountAmount', null) }
    : { offer, typing };
}

/** An offer that came with a problem must stay editable, so only one that the edit brings counts. */
function addedProblem(before: Offer, after: Offer): ProblemCode | undefined {
  if (after.lines.length > LIMITS.lines) return 'too_many_lines';
  const problems = Object.values(offerProblems(after));
  const known = problems.length > 0 ? Object.values(offerProblems(before)) : [];
  return problems.find((problem) => !known.includes(problem));
}

/** The wizard's state after an edit, or the reason why the server would refuse its offer even as a draft. */
export function applyEdit(before: Draft, action: WizardAction, locale: Locale): Draft | { refusal: string } {
  const offer = settleOffer(edit(before.offer, action));
  const typing = typingAfter(before.typing, before.offer, offer);
  // A waiting discount was typed for these lines, in this currency.
  const startsAnew = action.type === 'convert' || action.type === 'startFromTemplate';
  const edited = { offer, typing: startsAnew ? withMistyped(typing, 'discountAmount', null) : typing };
  const after = action.type === 'setDiscount' ? edited : withDiscountFitted(edited, locale);
  const problem = addedProblem(before.offer, after.offer);
  return problem ? { refusal: describeProblem(problem, locale) } : after;
}

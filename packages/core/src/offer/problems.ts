import Big from 'big.js';
import { exceedsTotalLimit, price } from '../breakdown/price';
import { shareOf } from '../breakdown/totals';
import { dayOf, type Instant } from '../dates/calendar';
import { type Amount, isZero, roundAmount, sameAmount } from '../money/amount';
import { exceedsPriceLimit } from '../money/reprice';
import type { FieldProblems } from '../problems/issues';
import type { Brand } from '../schemas/provider';
import { allowsHeadcount, allowsQuantity, quantityRange } from '../selection/rules';
import { initialSelection } from '../selection/selection';
import { isEmail } from '../text/email';
import { settleOffer } from './change';
import type { Offer, OfferChange } from './offer';

const sum = (values: Big.BigSource[]) => values.reduce<Big>((total, value) => total.plus(value), new Big(0));

/** What no offer and no brand may hold, and no single field can tell. */
export function pricingProblems(
  pricing: Pick<Brand, 'taxRate' | 'withholdings' | 'depositRate' | 'instalments'>,
): FieldProblems {
  const problems: FieldProblems = {};
  const bases = { net: new Big(1), tax: new Big(pricing.taxRate ?? 0) };
  if (sum(pricing.withholdings.map(({ rate, of }) => shareOf(bases[of], rate))).gt(bases.net.plus(bases.tax)))
    problems.withholdings = 'withholdings_too_large';
  if (sum([pricing.depositRate ?? 0, ...pricing.instalments.map(({ rate }) => rate)]).gt(1))
    problems.instalments = 'schedule_too_large';
  return problems;
}

/** A new line needs a price or a measure. One that the offer already has keeps its own. */
export function unpricedLines(offer: Offer, { lines = [] }: OfferChange): FieldProblems {
  const stored = new Set<string | undefined>(offer.lines.map(({ id }) => id));
  return Object.fromEntries(
    lines.flatMap(({ id, unitPrice, measure }, index) =>
      (unitPrice ?? measure ?? stored.has(id)) ? [] : [[`lines.${index}.unitPrice`, 'price_missing']],
    ),
  );
}

/** What no offer may hold, not even a draft, and no single field can tell. */
export function offerProblems(offer: Offer): FieldProblems {
  const problems = pricingProblems(offer);
  const checkCents = (path: string, amount: Amount | null) => {
    if (amount && !sameAmount(amount, roundAmount(amount, offer.currency))) problems[path] = 'price_no_cents';
  };

  const settled = settleOffer(offer);
  const seen = new Set<string>();
  offer.lines.forEach(({ id, unitPrice, measure, perHeads }, index) => {
    const path = `lines.${index}`;
    if (seen.has(id)) problems[`${path}.id`] = 'id_repeated';
    seen.add(id);
    if (!measure) return checkCents(`${path}.unitPrice`, unitPrice);
    checkCents(`${path}.measure.rate`, measure.rate);
    if (perHeads !== null) problems[`${path}.perHeads`] = 'measure_tied';
    if (exceedsPriceLimit(settled.lines[index]?.unitPrice ?? '0'))
      problems[`${path}.measure`] = 'price_too_large';
  });

  const offered = price(settled, initialSelection(settled));
  if (exceedsTotalLimit(offered)) problems.lines = 'total_too_large';
  checkCents('discountAmount', offer.discountAmount);
  if (new Big(offer.discountAmount ?? 0).gt(offered.subtotal)) problems.discountAmount = 'discount_too_large';
  if (!isZero(offer.discountAmount) && !isZero(offer.discountRate))
    problems.discountAmount = 'discount_twice';
  if (offer.headcount && !allowsHeadcount(offer, offer.headcount.value))
    problems['headcount.value'] = 'quantity_outside_range';
  return problems;
}

/** What a draft still lacks before a client may see it, in the order of the wizard. */
export function sharingProblems(offer: Offer, now: Instant): FieldProblems {
  const problems: FieldProblems = {};
  const email = offer.clientEmail?.trim();
  if (!offer.clientName.trim()) problems.clientName = 'client_name_missing';
  if (email && !isEmail(email)) problems.clientEmail = 'email_invalid';
  if (!offer.title.trim()) problems.title = 'title_missing';
  if (offer.validUntil < dayOf(now, offer.timeZone)) problems.validUntil = 'validity_passed';
  if (offer.lines.length === 0) problems.lines = 'lines_missing';
  offer.lines.forEach((line, index) => {
    if (line.perHeads !== null && !offer.headcount) problems[`lines.${index}.perHeads`] = 'headcount_missing';
    const { min, max } = quantityRange(line);
    if (min > max) problems[`lines.${index}.minQuantity`] = 'minimum_above_maximum';
    else if (!allowsQuantity(line, line.quantity, offer.headcount?.value ?? null))
      problems[`lines.${index}.quantity`] = 'quantity_outside_range';
  });
  return problems;
}

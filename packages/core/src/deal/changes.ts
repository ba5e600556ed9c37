// What differs between two versions of an offer. The page and the app each put it in their own words.
import { ledgerRows } from '../breakdown/ledger';
import { lineArithmetic } from '../breakdown/line-words';
import { paymentRows } from '../breakdown/payments';
import type { PricedLine, Breakdown } from '../breakdown/schema';
import type { CalendarDate } from '../dates/calendar';
import { fill } from '../locale';
import { isZero } from '../money/amount';
import { formatMoney } from '../money/format';
import type { PublicOffer } from '../offer/offer';
import { groupOf, quantityRange } from '../selection/rules';
import { HEADCOUNT, type Selection } from '../selection/selection';
import { joinParts } from '../text/isolate';

export interface ComparedVersion {
  offer: PublicOffer;
  selection: Selection;
  breakdown: Breakdown;
  writeDate: (date: CalendarDate) => string;
}

type FactName =
  'currency' | 'rates' | 'payments' | 'title' | 'client' | 'eventDate' | 'location' | 'validUntil';

/** The names of an offer's parts, the word for an empty one, and a headcount's range with {min} and {max}. */
export type ChangeWords = Record<FactName | 'none' | 'headcountRange', string>;

export interface OfferDifference {
  kind:
    | 'lineAdded'
    | 'optionAdded'
    | 'lineRemoved'
    | 'lineIncluded'
    | 'lineExcluded'
    | 'priceChanged'
    | 'quantityChanged'
    | 'detailsChanged'
    | 'fieldChanged'
    | 'notesChanged'
    | 'termsChanged';
  /** Where it shows in the later version: a line's id, HEADCOUNT or a part's name. */
  place?: string;
  name: string;
  before?: string;
  /** For a new line, its amount. */
  after?: string;
}

/** HTML shows no difference between line endings. */
const asShown = (text: string | null) => text?.replace(/\r\n?/g, '\n');

function detailsOf({ line }: PricedLine): string {
  const { min, max } = quantityRange(line);
  const texts = [line.nameSnapshot, line.descriptionSnapshot, line.unitLabel, line.section, groupOf(line)];
  const rules = [line.required, min < max && [min, max], line.perHeads, line.groupAllowsNone];
  return JSON.stringify([texts.map(asShown), rules, line.photoIds]);
}

function lineChanges(now: PricedLine, seen: ComparedVersion, current: ComparedVersion): OfferDifference[] {
  const about = { place: now.line.id, name: now.line.nameSnapshot };
  const old = seen.breakdown.lines.find(({ line }) => line.id === now.line.id);
  if (!old) {
    const after = formatMoney(now.amount, current.offer.currency);
    return [{ ...about, kind: now.selected ? 'lineAdded' : 'optionAdded', after }];
  }
  function compare(
    kind: OfferDifference['kind'],
    read: (priced: PricedLine, version: ComparedVersion) => string,
  ) {
    const [before, after] = [read(old ?? now, seen), read(now, current)];
    return before === after ? [] : [{ ...about, kind, before, after }];
  }
  const flag = (kind: OfferDifference['kind'], applies: boolean) => (applies ? [{ ...about, kind }] : []);
  // The headcount's own sentence speaks for the lines that only followed it.
  const followed =
    seen.selection.headcount !== current.selection.headcount &&
    now.line.perHeads !== null &&
    now.line.perHeads === old.line.perHeads &&
    now.line.minQuantity === old.line.minQuantity;
  return [
    ...compare(
      'priceChanged',
      (priced, { offer }) =>
        (priced.line.measure && lineArithmetic(priced, offer)) ??
        formatMoney(priced.line.unitPrice, offer.currency),
    ),
    ...(followed ? [] : compare('quantityChanged', ({ quantity }) => String(quantity))),
    ...flag(now.selected ? 'lineIncluded' : 'lineExcluded', old.selected !== now.selected),
    ...flag('detailsChanged', detailsOf(old) !== detailsOf(now)),
  ];
}

/** The ledger's rules, without the figures that follow from them. */
const ratesOf = ({ offer, breakdown }: ComparedVersion) =>
  joinParts(
    ledgerRows(offer, breakdown, offer.locale).map(({ kind, label }) => {
      const { discountAmount, currency } = offer;
      if (kind === 'discount' && discountAmount && !isZero(discountAmount))
        return `${label} ${formatMoney(discountAmount, currency)}`;
      return kind !== 'subtotal' && kind !== 'total' && label;
    }),
  );

/** A deposit alone is among the rates. */
const paymentsOf = ({ offer, breakdown, writeDate }: ComparedVersion) =>
  offer.instalments.length === 0
    ? null
    : paymentRows(offer, breakdown, offer.locale, writeDate)
        .map(({ label, when }) => joinParts([label, when]))
        .join('; ');

function headcountOf({ offer: { headcount }, selection }: ComparedVersion, words: ChangeWords) {
  if (!headcount) return null;
  const range = headcount.min < headcount.max && fill(words.headcountRange, headcount).toLowerCase();
  return `${selection.headcount}${range ? ` (${range})` : ''}`;
}

type Fact = [
  FactName | typeof HEADCOUNT,
  (version: ComparedVersion, words: ChangeWords) => string | null | undefined,
];

const FACTS: Fact[] = [
  [HEADCOUNT, headcountOf],
  ['currency', ({ offer }) => offer.currency],
  ['rates', ratesOf],
  ['payments', paymentsOf],
  ['title', ({ offer }) => offer.title],
  ['client', ({ offer }) => joinParts([offer.clientName, offer.clientCompany])],
  ['eventDate', ({ offer, writeDate }) => offer.eventDate && writeDate(offer.eventDate)],
  ['location', ({ offer }) => offer.location],
  ['validUntil', ({ offer, writeDate }) => writeDate(offer.validUntil)],
];

/** An amount off shrinks with the client's choices, and a revision starts from what it had shrunk to. */
function withDiscountAsSeen(seen: ComparedVersion, current: ComparedVersion): ComparedVersion {
  const { discountAmount } = seen.offer;
  return discountAmount && discountAmount !== current.offer.discountAmount
    ? { ...seen, offer: { ...seen.offer, discountAmount: seen.breakdown.discount } }
    : seen;
}

/** Lines first, then the offer's other parts. Empty where a client would see no difference. */
export function changesBetween(
  earlier: ComparedVersion,
  current: ComparedVersion,
  words: ChangeWords,
): OfferDifference[] {
  const seen = withDiscountAsSeen(earlier, current);
  const changes = current.breakdown.lines.flatMap((now) => lineChanges(now, seen, current));
  for (const { id, nameSnapshot: name } of seen.offer.lines)
    if (!current.offer.lines.some((line) => line.id === id)) changes.push({ kind: 'lineRemoved', name });

  const [oldLabel, newLabel] = [seen, current].map(({ offer }) => offer.headcount?.label);
  for (const [place, read] of FACTS) {
    const [before, after] = [read(seen, words) || words.none, read(current, words) || words.none];
    const name = place === HEADCOUNT ? (newLabel ?? oldLabel ?? '') : words[place];
    if (before !== after) changes.push({ kind: 'fieldChanged', place, name, before, after });
  }
  if (oldLabel && newLabel && oldLabel !== newLabel) changes.push({ kind: 'detailsChanged', name: newLabel });

  const [oldBases, newBases] = [seen, current].map(({ offer }) =>
    offer.withholdings.map(({ of }) => of).join(),
  );
  if (oldBases !== newBases && ratesOf(seen) === ratesOf(current))
    changes.push({ kind: 'detailsChanged', name: words.rates });

  for (const place of ['notes', 'terms'] as const)
    if (asShown(seen.offer[place]) !== asShown(current.offer[place]))
      changes.push({ kind: `${place}Changed`, place, name: '' });
  return changes;
}

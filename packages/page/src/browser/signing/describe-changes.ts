import {
  fill,
  formatMoney,
  groupOf,
  HEADCOUNT,
  isZero,
  joinParts,
  ledgerRows,
  lineArithmetic,
  type PricedLine,
  quantityRange,
} from '@sales-proposal/core';
import type { PageData } from '../../page-data';
import type { EditSummary } from '../../view/controls';
import { clientOf } from '../../view/cover';
import { paymentsOf } from '../../view/ledger';
import { PROSE_FIELDS } from '../../view/prose';
import type { Words } from '../../words';
import type { Chosen } from '../use-choices';

type Version = Chosen & Pick<PageData, 'dates'>;

/** HTML shows no difference between line endings. */
const asShown = (text: string | null) => text?.replace(/\r\n?/g, '\n');

function detailsOf({ line }: PricedLine): string {
  const { min, max } = quantityRange(line);
  const texts = [line.nameSnapshot, line.descriptionSnapshot, line.unitLabel, line.section, groupOf(line)];
  const rules = [line.required, min < max && [min, max], line.perHeads, line.groupAllowsNone];
  return JSON.stringify([texts.map(asShown), rules, line.photoIds]);
}

function lineChanges(now: PricedLine, seen: Version, current: Version, words: Words): string[] {
  const name = now.line.nameSnapshot;
  const old = seen.breakdown.lines.find(({ line }) => line.id === now.line.id);
  if (!old) {
    const amount = formatMoney(now.amount, current.proposal.currency);
    return [fill(now.selected ? words.lineAdded : words.optionAdded, { name, amount })];
  }
  function compare(template: string, read: (priced: PricedLine, version: Version) => string | number) {
    const [before, after] = [read(old ?? now, seen), read(now, current)];
    return before === after ? [] : [fill(template, { name, before, after })];
  }
  // The headcount's own sentence speaks for the lines that only followed it.
  const followed =
    seen.selection.headcount !== current.selection.headcount &&
    now.line.perHeads !== null &&
    now.line.perHeads === old.line.perHeads &&
    now.line.minQuantity === old.line.minQuantity;
  return [
    ...compare(
      words.priceChanged,
      (priced, { proposal }) =>
        (priced.line.measure && lineArithmetic(priced, proposal)) ??
        formatMoney(priced.line.unitPrice, proposal.currency),
    ),
    ...(followed ? [] : compare(words.quantityChanged, ({ quantity }) => quantity)),
    ...compare(now.selected ? words.lineIncluded : words.lineExcluded, ({ selected }) => String(selected)),
    ...compare(words.detailsChanged, detailsOf),
  ];
}

/** The ledger's rules, without the figures that follow from them. */
const ratesOf = ({ proposal, breakdown }: Version) =>
  joinParts(
    ledgerRows(proposal, breakdown, proposal.locale).map(({ kind, label }) => {
      const { discountAmount, currency } = proposal;
      if (kind === 'discount' && discountAmount && !isZero(discountAmount))
        return `${label} ${formatMoney(discountAmount, currency)}`;
      return kind !== 'subtotal' && kind !== 'total' && label;
    }),
  );

/** A deposit alone is among the rates. */
const scheduleOf = ({ proposal, breakdown, dates }: Version) =>
  proposal.instalments.length === 0
    ? null
    : paymentsOf(proposal, breakdown, dates)
        .map(({ label, when }) => joinParts([label, when]))
        .join('; ');

function headcountOf({ proposal: { headcount }, selection }: Version, words: Words) {
  if (!headcount) return null;
  const range = headcount.min < headcount.max && fill(words.headcountRange, headcount).toLowerCase();
  return `${selection.headcount}${range ? ` (${range})` : ''}`;
}

type Fact = [keyof Words | typeof HEADCOUNT, (version: Version, words: Words) => string | null | undefined];

const FACTS: Fact[] = [
  [HEADCOUNT, headcountOf],
  ['currency', ({ proposal }) => proposal.currency],
  ['rates', ratesOf],
  ['payments', scheduleOf],
  ['title', ({ proposal }) => proposal.title],
  ['client', ({ proposal }) => clientOf(proposal)],
  ['eventDate', ({ proposal, dates }) => dates[proposal.eventDate ?? '']],
  ['location', ({ proposal }) => proposal.location],
  ['validUntil', ({ proposal, dates }) => dates[proposal.validUntil]],
];

/** Says in plain sentences how the server's version differs from the one that the client meant to sign. */
export function describeChanges(seen: Version, current: Version, words: Words): EditSummary {
  const edited = current.breakdown.lines
    .map((now) => ({ id: now.line.id, sentences: lineChanges(now, seen, current, words) }))
    .filter(({ sentences }) => sentences.length > 0);
  const removed = seen.proposal.lines.filter(
    (old) => !current.proposal.lines.some(({ id }) => id === old.id),
  );
  const facts = FACTS.filter(([, read]) => read(seen, words) !== read(current, words));
  const prose = PROSE_FIELDS.filter(
    (field) => asShown(seen.proposal[field]) !== asShown(current.proposal[field]),
  );
  const [oldLabel, newLabel] = [seen, current].map(({ proposal }) => proposal.headcount?.label);
  const [oldBases, newBases] = [seen, current].map(({ proposal }) =>
    proposal.withholdings.map(({ of }) => of).join(),
  );

  const sentences = [
    ...edited.flatMap(({ sentences }) => sentences),
    ...removed.map(({ nameSnapshot }) => fill(words.lineRemoved, { name: nameSnapshot })),
    ...facts.map(([name, read]) =>
      fill(words.fieldChanged, {
        name: name === HEADCOUNT ? (newLabel ?? oldLabel ?? '') : words[name],
        before: read(seen, words) || words.none,
        after: read(current, words) || words.none,
      }),
    ),
    ...(oldLabel && newLabel && oldLabel !== newLabel
      ? [fill(words.detailsChanged, { name: newLabel })]
      : []),
    ...(oldBases !== newBases && ratesOf(seen) === ratesOf(current)
      ? [fill(words.detailsChanged, { name: words.rates })]
      : []),
    ...prose.map((field) => words[`${field}Changed`]),
  ];
  return {
    sentences: sentences.length > 0 ? sentences : [words.nothingChanged],
    totalBefore: seen.breakdown.total,
    currencyBefore: seen.proposal.currency,
    marked: [...edited.map(({ id }) => id), ...facts.map(([name]) => name), ...prose],
  };
}

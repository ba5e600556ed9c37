import { formatMoney, groupOf, ledgerRows, type PricedLine, quantityRange } from '@sales-proposal/core';
import type { PageData } from '../../page-data';
import type { EditSummary } from '../../view/controls';
import { clientOf } from '../../view/hero';
import { PROSE_FIELDS } from '../../view/notes-and-terms';
import type { Words } from '../../words';
import { fill, joinParts } from '../../words/fill';
import type { Chosen } from '../use-choices';

type Version = Chosen & Pick<PageData, 'dates'>;

/** HTML shows no difference between line endings. */
const asShown = (text: string | null) => text?.replace(/\r\n?/g, '\n');

function detailsOf({ line }: PricedLine): string {
  const { min, max } = quantityRange(line);
  const texts = [line.nameSnapshot, line.descriptionSnapshot, line.unitLabel, groupOf(line)].map(asShown);
  return JSON.stringify([texts, line.required, min < max && [min, max]]);
}

function lineChanges(old: PricedLine | undefined, now: PricedLine, currency: string, words: Words): string[] {
  const name = now.line.nameSnapshot;
  if (!old) {
    const amount = formatMoney(now.amount, currency);
    return [fill(now.selected ? words.lineAdded : words.optionAdded, { name, amount })];
  }
  const compare = (template: string, read: (priced: PricedLine) => string | number) =>
    read(old) === read(now) ? [] : [fill(template, { name, before: read(old), after: read(now) })];
  return [
    ...compare(words.priceChanged, ({ line }) => formatMoney(line.unitPrice, currency)),
    ...compare(words.quantityChanged, ({ quantity }) => quantity),
    ...compare(now.selected ? words.lineIncluded : words.lineExcluded, ({ selected }) => String(selected)),
    ...compare(words.detailsChanged, detailsOf),
  ];
}

const ratesOf = ({ proposal, breakdown }: Version) =>
  joinParts(
    ledgerRows(proposal, breakdown, proposal.locale).map(
      ({ kind, label }) => kind !== 'subtotal' && kind !== 'total' && label,
    ),
  );

const FACTS: [keyof Words, (version: Version) => string | null][] = [
  ['rates', ratesOf],
  ['title', ({ proposal }) => proposal.title],
  ['client', ({ proposal }) => clientOf(proposal)],
  ['eventDate', ({ dates }) => dates.eventDate],
  ['location', ({ proposal }) => proposal.location],
  ['validUntil', ({ dates }) => dates.validUntil],
];

/** Says in plain sentences how the server's version differs from the one that the client meant to sign. */
export function describeChanges(seen: Version, current: Version, words: Words): EditSummary {
  const { currency } = current.proposal;
  const twinIn = ({ breakdown }: Version, { line: { id } }: PricedLine) =>
    breakdown.lines.find(({ line }) => line.id === id);

  const edited = current.breakdown.lines
    .map((now) => ({ id: now.line.id, sentences: lineChanges(twinIn(seen, now), now, currency, words) }))
    .filter(({ sentences }) => sentences.length > 0);
  const removed = seen.breakdown.lines.filter((old) => !twinIn(current, old));
  const facts = FACTS.filter(([, read]) => read(seen) !== read(current));
  const prose = PROSE_FIELDS.filter(
    (field) => asShown(seen.proposal[field]) !== asShown(current.proposal[field]),
  );

  const sentences = [
    ...edited.flatMap(({ sentences }) => sentences),
    ...removed.map(({ line }) => fill(words.lineRemoved, { name: line.nameSnapshot })),
    ...facts.map(([name, read]) =>
      fill(words.fieldChanged, {
        name: words[name],
        before: read(seen) || words.none,
        after: read(current) || words.none,
      }),
    ),
    ...prose.map((field) => words[`${field}Changed`]),
  ];
  return {
    sentences: sentences.length > 0 ? sentences : [words.nothingChanged],
    totalBefore: seen.breakdown.total,
    marked: [...edited.map(({ id }) => id), ...prose],
  };
}

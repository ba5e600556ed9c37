import {
  formatMoney,
  groupOf,
  ledgerRows,
  lineTotal,
  type PublicLine,
  quantityRange,
  totalsOf,
} from '@sales-proposal/core';
import type { PageData } from '../../page-data';
import type { Changes } from '../../view/controls';
import { clientOf } from '../../view/hero';
import { PROSE_FIELDS } from '../../view/notes-and-terms';
import type { Words } from '../../words';
import { fill, isolate, joinParts } from '../../words/fill';

type Version = Pick<PageData, 'proposal' | 'dates'>;

/** Texts read back from HTML have lost their carriage returns. */
const asShown = (text: string | null) => text?.replace(/\r\n?/g, '\n');

function detailsOf(line: PublicLine): string {
  const { min, max } = quantityRange(line);
  const texts = [line.nameSnapshot, line.descriptionSnapshot, line.unitLabel, groupOf(line)].map(asShown);
  return JSON.stringify([texts, line.required, min < max && [min, max]]);
}

function lineChanges(
  old: PublicLine | undefined,
  line: PublicLine,
  currency: string,
  words: Words,
): string[] {
  const name = line.nameSnapshot;
  if (!old) {
    const amount = formatMoney(lineTotal({ ...line, quantity: line.clientQuantity }, currency), currency);
    return [fill(line.clientSelected ? words.lineAdded : words.optionAdded, { name, amount })];
  }
  const compare = (template: string, read: (line: PublicLine) => string | number) =>
    read(old) === read(line) ? [] : [fill(template, { name, before: read(old), after: read(line) })];
  return [
    ...compare(words.priceChanged, ({ unitPrice }) => formatMoney(unitPrice, currency)),
    ...compare(words.quantityChanged, ({ clientQuantity }) => clientQuantity),
    ...compare(line.clientSelected ? words.lineIncluded : words.lineExcluded, ({ clientSelected }) =>
      String(clientSelected),
    ),
    ...compare(words.detailsChanged, detailsOf),
  ];
}

const ratesOf = ({ proposal }: Version) =>
  joinParts(
    ledgerRows(
      { ...proposal, ...totalsOf(proposal), taxLabel: isolate(proposal.taxLabel) },
      proposal.locale,
    ).map(({ kind, label }) => kind !== 'subtotal' && kind !== 'total' && label),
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
export function describeChanges(seen: Version, current: Version, words: Words): Changes {
  const { lines, currency } = current.proposal;
  const twinIn = ({ proposal }: Version, { id }: PublicLine) => proposal.lines.find((line) => line.id === id);

  const edited = lines
    .map((line) => ({ id: line.id, sentences: lineChanges(twinIn(seen, line), line, currency, words) }))
    .filter(({ sentences }) => sentences.length > 0);
  const removed = seen.proposal.lines.filter((line) => !twinIn(current, line));
  const facts = FACTS.filter(([, read]) => read(seen) !== read(current));
  const prose = PROSE_FIELDS.filter(
    (field) => asShown(seen.proposal[field]) !== asShown(current.proposal[field]),
  );

  const sentences = [
    ...edited.flatMap(({ sentences }) => sentences),
    ...removed.map((line) => fill(words.lineRemoved, { name: line.nameSnapshot })),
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
    totalBefore: totalsOf(seen.proposal).total,
    marked: [...edited.map(({ id }) => id), ...prose],
  };
}

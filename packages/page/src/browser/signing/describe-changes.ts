import { changesBetween, fill } from '@sales-proposal/core';
import type { PageData } from '../../page-data';
import type { EditSummary } from '../../view/controls';
import type { Words } from '../../words';
import type { Chosen } from '../use-choices';

type Version = Chosen & Pick<PageData, 'dates'>;

const compared = ({ proposal: offer, selection, breakdown, dates }: Version) => ({
  offer,
  selection,
  breakdown,
  writeDate: (date: string) => dates[date] ?? date,
});

/** Says in plain sentences how the server's version differs from the one that the client meant to sign. */
export function describeChanges(seen: Version, current: Version, words: Words): EditSummary {
  const changes = changesBetween(compared(seen), compared(current), words);
  const sentences = changes.map(({ kind, name, before = '', after = '' }) =>
    fill(words[kind], { name, before, after, amount: after }),
  );
  return {
    sentences: sentences.length > 0 ? sentences : [words.nothingChanged],
    totalBefore: seen.breakdown.total,
    currencyBefore: seen.proposal.currency,
    marked: [...new Set(changes.flatMap(({ place }) => place ?? []))],
  };
}

import { changesBetween, fill } from '@sales-proposal/core';
import type { Chosen, PageData } from '../page-data';
import type { EditSummary } from './controls';
import type { Words } from '../words';

export type Version = Chosen & Pick<PageData, 'dates'>;

const compared = ({ proposal: offer, selection, breakdown, dates }: Version) => ({
  offer,
  selection,
  breakdown,
  writeDate: (date: string) => dates[date] ?? date,
});

/** Says in plain sentences how a version differs from the one that the client saw. */
export function describeChanges(seen: Version, current: Version, words: Words): EditSummary {
  const changes = changesBetween(compared(seen), compared(current), words);
  const sentences = changes.map(({ kind, name, before = '', after = '' }) =>
    fill(words[kind], { name, before, after, amount: after }),
  );
  return {
    sentences: sentences.length > 0 ? sentences : [words.nothingChanged],
    note: seen.proposal.version === current.proposal.version ? null : current.proposal.versionNote,
    totalBefore: seen.breakdown.total,
    currencyBefore: seen.proposal.currency,
    marked: [...new Set(changes.flatMap(({ place }) => place ?? []))],
  };
}

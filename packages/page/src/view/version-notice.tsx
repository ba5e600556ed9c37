import {
  type Amount,
  chosenLines,
  fill,
  formatMoney,
  joinParts,
  type PublicOffer,
  sumAmounts,
} from '@sales-proposal/core';
import { asServed, type Chosen, type PageData } from '../page-data';
import type { Words } from '../words';
import { ChangeList } from './changes-notice';
import { versionOf } from './cover';
import { describeChanges } from './describe-changes';

/** Null unless the offer amends a signed one. */
function amendedTotals({ amendedTotal, currency }: PublicOffer, total: Amount, words: Words) {
  if (amendedTotal === null) return null;
  const added = sumAmounts([total, `-${amendedTotal}`], currency);
  return fill(words.amendedTotals, {
    before: formatMoney(amendedTotal, currency),
    after: formatMoney(total, currency),
    difference: (added.startsWith('-') ? '−' : '+') + formatMoney(added.replace('-', ''), currency),
  });
}

/** Options left out and the time to decide are no part of an agreement. */
function agreedPart({ proposal, selection, breakdown }: Chosen) {
  const lines = chosenLines(breakdown.lines);
  const chosen = new Set(lines.map(({ line }) => line.id));
  return {
    proposal: { ...proposal, validUntil: '', lines: proposal.lines.filter(({ id }) => chosen.has(id)) },
    selection,
    breakdown: { ...breakdown, lines },
  };
}

/** How the choices differ from what was signed. Null on any other page. */
export function amendmentIn(page: PageData & Chosen) {
  const { amended, proposal, breakdown, dates, words } = page;
  const total = amendedTotals(proposal, breakdown.total, words);
  if (!amended || !total) return null;
  const { sentences } = describeChanges(
    { ...agreedPart(asServed(amended.proposal)), dates: amended.dates },
    { ...agreedPart(page), dates },
    { ...words, lineRemoved: words.lineExcluded },
  );
  return { sentences, total };
}

/**
 * Opens a later version with how it differs from the one that the client knew.
 * It follows no choice, since growing would move the rows under the client's finger.
 */
export function VersionNotice(page: PageData) {
  const { proposal, revised, words } = page;
  // A still later version may have arrived while the page stood open. The form tells of that one.
  const changes = page.amended
    ? amendmentIn({ ...page, ...asServed(proposal) })
    : revised?.version === proposal.version && revised;
  if (!changes) return null;
  const heading = joinParts([
    page.amended ? words.amendment : words.revision,
    versionOf(proposal.version, words),
  ]);
  return (
    <section class="callout" aria-label={heading}>
      <h2 key={heading}>{heading}</h2>
      <ChangeList {...changes} note={proposal.versionNote} />
    </section>
  );
}

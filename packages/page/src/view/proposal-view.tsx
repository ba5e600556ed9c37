import {
  type Breakdown,
  fill,
  formatNumber,
  headsIn,
  isolate,
  joinParts,
  type Selection,
} from '@sales-proposal/core';
import { useMemo } from 'preact/hooks';
import { type PageData, SIGN_FORM_ID } from '../page-data';
import type { Controls } from './controls';
import { addressedTo, Cover, versionOf } from './cover';
import { HeadcountControl } from './headcount';
import { Ledger, Payments } from './ledger';
import { LiveText } from './live-text';
import { PdfLink } from './pdf-link';
import { Prose, ProseSection, Updated } from './prose';
import { Sections } from './sections';
import { Showcase } from './showcase';
import { SignForm } from './sign-form';
import { Total } from './total';
import { amendmentIn, VersionNotice } from './version-notice';

/** Past these lengths, a title and a greeting are set smaller. */
const LONG = { title: 28, greeting: 320 };

function ProposalCover({ brand, proposal, coverId, images, dates, words }: PageData) {
  const { title, number, eventDate, location } = proposal;
  const eyebrow = joinParts([
    title && (number ? `${words.proposal} ${formatNumber(number)}` : words.proposal),
    versionOf(proposal.version, words)?.replace(' ', '\u00a0'),
    addressedTo(proposal, words),
  ]);
  const occasion = joinParts([eventDate && dates[eventDate], location]);
  return (
    <Cover brand={brand} photo={images[coverId ?? '']}>
      <p class="eyebrow">
        <LiveText text={eyebrow.replaceAll(' ·', '\u00a0·')} />
      </p>
      <h1 key={title} class={title.length > LONG.title ? 'long' : undefined}>
        {title || words.proposal}
      </h1>
      {occasion && (
        <p>
          <LiveText text={occasion} />
        </p>
      )}
    </Cover>
  );
}

interface Props extends PageData {
  selection: Selection;
  breakdown: Breakdown;
  controls?: Controls;
}

export function ProposalView({ selection, breakdown, controls, ...page }: Props) {
  const { proposal, dates, words, isPreview } = page;
  const { headcount, notes, currency } = proposal;
  const heads = selection.headcount;
  const isUpdated = (part: string) => controls?.changes?.marked.includes(part);

  // No choice changes these, so a tap does not draw them again.
  const { cover, news, greeting, showcase, terms } = useMemo(
    () => ({
      cover: <ProposalCover {...page} />,
      news: <VersionNotice {...page} />,
      greeting: notes && (
        <div class={notes.length > LONG.greeting ? undefined : 'greeting'}>
          <Prose text={notes} />
          <Updated when={isUpdated('notes')} words={words} />
        </div>
      ),
      showcase: <Showcase {...page} controls={controls?.lines} />,
      terms: (
        <ProseSection
          heading={words.terms}
          text={proposal.terms}
          isUpdated={isUpdated('terms')}
          words={words}
        />
      ),
    }),
    [proposal, dates, controls?.changes],
  );

  return (
    <>
      {cover}
      <main class="column layout">
        {news}
        {greeting}
        {headcount && heads && (
          <HeadcountControl headcount={headcount} value={heads} words={words} controls={controls} />
        )}
        <Sections {...page} lines={breakdown.lines} headcount={heads} controls={controls} />
        {showcase}
        <section class="summary side" aria-label={words.summary}>
          <Ledger offer={proposal} totals={breakdown} />
          <div class="bar" data-submit={controls?.sign.submitPlace}>
            <Total
              total={breakdown.total}
              currency={currency}
              heads={headcount && `${heads} ${isolate(headsIn(headcount.label))}`}
              words={words}
            />
            <a class="button" href={`#${SIGN_FORM_ID}`} onClick={controls?.sign.onJump}>
              {words.authorise}
            </a>
          </div>
          <div class="other-steps">
            <button type="button" class="button quiet" disabled={isPreview} data-reply>
              {words.openReply}
            </button>
            <PdfLink path={page.pdfPath} label="PDF" />
          </div>
          <p class="muted validity">
            <LiveText text={fill(words.validThrough, { date: dates[proposal.validUntil] ?? '' })} />
          </p>
        </section>
        <Payments
          offer={proposal}
          totals={breakdown}
          dates={dates}
          isUpdated={isUpdated('payments')}
          words={words}
        />
        {terms}
        <SignForm
          total={breakdown.total}
          currency={currency}
          words={words}
          isPreview={isPreview}
          amendment={amendmentIn({ ...page, selection, breakdown })}
          controls={controls}
        />
      </main>
    </>
  );
}

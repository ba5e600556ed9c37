import type { Breakdown } from '@sales-proposal/core';
import { type PageData, SIGN_FORM_ID } from '../page-data';
import type { Controls } from './controls';
import { Hero } from './hero';
import { Ledger } from './ledger';
import { LineList } from './line-list';
import { NotesAndTerms } from './notes-and-terms';
import { SignForm } from './sign-form';
import { Total } from './total';

interface Props extends PageData {
  breakdown: Breakdown;
  controls?: Controls;
}

export function ProposalView({ proposal, breakdown, dates, words, isPreview, controls }: Props) {
  return (
    <>
      <Hero project={proposal} dates={dates} words={words} />
      <div class="column layout">
        <LineList lines={breakdown.lines} currency={proposal.currency} words={words} controls={controls} />
        <section class="summary side" aria-label={words.summary}>
          <Ledger offer={proposal} totals={breakdown} />
          <div class="bar" data-submit={controls?.sign.submitPlace}>
            <Total total={breakdown.total} currency={proposal.currency} words={words} />
            <a class="button" href={`#${SIGN_FORM_ID}`} onClick={controls?.sign.onJump}>
              {words.authorise}
            </a>
          </div>
        </section>
        <NotesAndTerms project={proposal} words={words} marked={controls?.changes?.marked} />
        <SignForm
          total={breakdown.total}
          currency={proposal.currency}
          words={words}
          isPreview={isPreview}
          controls={controls}
        />
      </div>
    </>
  );
}

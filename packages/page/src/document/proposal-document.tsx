import { coverOf, formatDate, type PublicProposal } from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { proposalScript } from '#assets';
import type { ProposalPage, SharedLink } from '../../types';
import { asServed, type PageData, pdfPathOf, writeDates } from '../page-data';
import { compareTotals } from '../view/changes-notice';
import { describeChanges } from '../view/describe-changes';
import { ProposalView } from '../view/proposal-view';
import { documentWordsFor, type Words, wordsFor } from '../words';
import { BrandedDocument } from './branded-document';
import { ReplySheet } from './reply-form';

interface Props extends ProposalPage {
  /** Null makes the page a preview. */
  link: SharedLink | null;
}

function withDates(proposal: PublicProposal) {
  const served = asServed(proposal);
  return { ...served, dates: writeDates(proposal, served.breakdown, formatDate) };
}

function describeRevision({ before, after }: NonNullable<ProposalPage['revised']>, words: Words) {
  // Another language would make every date and rate read as changed.
  const [seen, shared] = [withDates({ ...before, locale: after.locale }), withDates(after)];
  const changes = describeChanges(seen, shared, words);
  const total = compareTotals({ changes, total: shared.breakdown.total, currency: after.currency, words });
  return { version: after.version, sentences: changes.sentences, total };
}

export function ProposalDocument({ brand, proposal, images = {}, revised, amended, link }: Props) {
  const words = documentWordsFor(proposal.locale);
  const { selection, breakdown, dates } = withDates(proposal);
  const data: PageData = {
    brand: pick(brand, ['businessName', 'logoUrl', 'logoShape', 'about', 'galleryIds']),
    proposal,
    coverId: coverOf(brand, proposal)?.id ?? null,
    images,
    dates,
    words: wordsFor(proposal.locale),
    isPreview: link === null,
    revised: revised && describeRevision(revised, words),
    amended: amended && pick(withDates({ ...amended, locale: proposal.locale }), ['proposal', 'dates']),
    pdfPath: link ? pdfPathOf(link.url) : undefined,
  };
  return (
    <BrandedDocument
      brand={brand}
      offer={proposal}
      words={words}
      link={link}
      script={proposalScript}
      data={data}
      after={link && <ReplySheet brand={brand} proposal={proposal} words={words} />}
    >
      <ProposalView {...data} selection={selection} breakdown={breakdown} />
    </BrandedDocument>
  );
}

import { coverOf, formatDate, price, selectionIn } from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { proposalScript } from '#assets';
import type { ProposalPage, SharedLink } from '../../types';
import { type PageData, pdfPathOf, writeDates } from '../page-data';
import { ProposalView } from '../view/proposal-view';
import { documentWordsFor, wordsFor } from '../words';
import { BrandedDocument } from './branded-document';
import { ReplySheet } from './reply-form';

interface Props extends ProposalPage {
  /** Null makes the page a preview. */
  link: SharedLink | null;
}

export function ProposalDocument({ brand, proposal, images = {}, link }: Props) {
  const words = documentWordsFor(proposal.locale);
  const selection = selectionIn(proposal);
  const breakdown = price(proposal, selection);
  const data: PageData = {
    brand: pick(brand, ['businessName', 'logoUrl', 'logoShape', 'about', 'galleryIds']),
    proposal,
    coverId: coverOf(brand, proposal)?.id ?? null,
    images,
    dates: writeDates(proposal, breakdown, formatDate),
    words: wordsFor(proposal.locale),
    isPreview: link === null,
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

import { coverOf, formatDate, price, selectionIn } from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { proposalScript } from '#assets';
import type { ProposalPage, SharedLink } from '../../types';
import { type PageData, writeDates } from '../page-data';
import { ProposalView } from '../view/proposal-view';
import { wordsFor } from '../words';
import { BrandedDocument } from './branded-document';

interface Props extends ProposalPage {
  /** Null makes the page a preview. */
  link: SharedLink | null;
}

export function ProposalDocument({ brand, proposal, images = {}, link }: Props) {
  const words = wordsFor(proposal.locale);
  const selection = selectionIn(proposal);
  const breakdown = price(proposal, selection);
  const data: PageData = {
    brand: pick(brand, ['businessName', 'logoUrl', 'logoShape', 'about', 'galleryIds']),
    proposal,
    coverId: coverOf(brand, proposal)?.id ?? null,
    images,
    dates: writeDates(proposal, breakdown, formatDate),
    words,
    isPreview: link === null,
  };
  return (
    <BrandedDocument
      brand={brand}
      offer={proposal}
      words={words}
      link={link}
      script={proposalScript}
      data={data}
    >
      <ProposalView {...data} selection={selection} breakdown={breakdown} />
    </BrandedDocument>
  );
}

import { formatDate, price, type PublicBrand, type PublicProposal, selectionIn } from '@sales-proposal/core';
import { proposalScript } from '#assets';
import type { SharedLink } from '../../types';
import { type PageData, writeDates } from '../page-data';
import { ProposalView } from '../view/proposal-view';
import { wordsFor } from '../words';
import { BrandedDocument } from './branded-document';

interface Props {
  brand: PublicBrand;
  proposal: PublicProposal;
  /** Null makes the page a preview. */
  link: SharedLink | null;
}

export function ProposalDocument({ brand, proposal, link }: Props) {
  const words = wordsFor(proposal.locale);
  const data: PageData = {
    businessName: brand.businessName,
    proposal,
    dates: writeDates(proposal, formatDate),
    words,
    isPreview: link === null,
  };
  return (
    <BrandedDocument
      brand={brand}
      project={proposal}
      words={words}
      link={link}
      script={proposalScript}
      data={data}
    >
      <ProposalView {...data} breakdown={price(proposal, selectionIn(proposal))} />
    </BrandedDocument>
  );
}

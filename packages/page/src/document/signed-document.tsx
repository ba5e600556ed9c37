import { formatDate, type PublicBrand } from '@sales-proposal/core';
import { recordScript } from '#assets';
import type { SharedLink, SignedProposal } from '../../types';
import { writeDates } from '../page-data';
import { Hero } from '../view/hero';
import { Thanks } from '../view/thanks';
import { wordsFor } from '../words';
import { BrandedDocument } from './branded-document';
import { SignedRecord } from './signed-record';

interface Props {
  brand: PublicBrand;
  signed: SignedProposal;
  link: SharedLink;
}

export function SignedDocument({ brand, signed, link }: Props) {
  const { agreement, signerName } = signed;
  const words = wordsFor(agreement.locale);
  return (
    <BrandedDocument brand={brand} project={agreement} words={words} link={link} script={recordScript}>
      <Hero
        project={agreement}
        dates={{ ...writeDates(agreement, formatDate), validUntil: null }}
        words={words}
      />
      <Thanks
        signerName={signerName}
        businessName={agreement.businessName}
        total={agreement.total}
        currency={agreement.currency}
        words={words}
      >
        <SignedRecord signed={signed} words={words} />
      </Thanks>
    </BrandedDocument>
  );
}

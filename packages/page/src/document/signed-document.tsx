import { formatDate, type PublicAgreement, type PublicBrand } from '@sales-proposal/core';
import { recordScript } from '#assets';
import type { SharedLink } from '../../types';
import { writeDates } from '../page-data';
import { Hero } from '../view/hero';
import { Thanks } from '../view/thanks';
import { wordsFor } from '../words';
import { BrandedDocument } from './branded-document';
import { SignedRecord } from './signed-record';

interface Props {
  brand: PublicBrand;
  agreement: PublicAgreement;
  link: SharedLink;
}

export function SignedDocument({ brand, agreement, link }: Props) {
  const { offer, signerName } = agreement;
  const words = wordsFor(offer.locale);
  return (
    <BrandedDocument brand={brand} project={offer} words={words} link={link} script={recordScript}>
      <Hero project={offer} dates={{ ...writeDates(offer, formatDate), validUntil: null }} words={words} />
      <Thanks
        signerName={signerName}
        businessName={agreement.businessName}
        total={agreement.breakdown.total}
        currency={offer.currency}
        words={words}
      >
        <SignedRecord agreement={agreement} words={words} />
      </Thanks>
    </BrandedDocument>
  );
}

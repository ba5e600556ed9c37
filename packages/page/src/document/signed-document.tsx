import { recordScript } from '#assets';
import type { SharedLink, SignedPage } from '../../types';
import { Thanks } from '../view/thanks';
import { documentWordsFor } from '../words';
import { BrandedDocument } from './branded-document';
import { SignedRecord } from './signed-record';

export function SignedDocument({ brand, link, ...signed }: SignedPage & { link: SharedLink }) {
  const { offer, signerName, breakdown } = signed.agreement;
  const words = documentWordsFor(offer.locale);
  return (
    <BrandedDocument brand={brand} offer={offer} words={words} link={link} script={recordScript}>
      <Thanks brand={brand} offer={offer} signerName={signerName} total={breakdown.total} words={words} />
      <main>
        <SignedRecord {...signed} brand={brand} url={link.url} words={words} />
      </main>
    </BrandedDocument>
  );
}

import { expiredScript } from '#assets';
import type { ExpiredPage } from '../../types';
import { EXPIRED_ID } from '../page-data';
import { Cover } from '../view/cover';
import { documentWordsFor } from '../words';
import { BrandedDocument } from './branded-document';
import { RenewalForm } from './reply-form';

export function ExpiredDocument({ brand, proposal, url }: ExpiredPage) {
  const words = documentWordsFor(proposal.locale);
  return (
    <BrandedDocument
      brand={brand}
      // A title often names the client.
      offer={{ ...proposal, title: '' }}
      words={words}
      link={{ url, previewImageUrl: null }}
      script={expiredScript}
    >
      <Cover brand={brand}>
        <h1 class="long">{words.unavailable}</h1>
      </Cover>
      <main class="column layout">
        <div id={EXPIRED_ID}>
          <RenewalForm brand={brand} proposal={proposal} words={words} />
        </div>
      </main>
    </BrandedDocument>
  );
}

import { joinParts, type PublicBrand, type PublicOffer } from '@sales-proposal/core';
import type { ComponentChildren } from 'preact';
import { pageStyles } from '#assets';
import type { SharedLink } from '../../types';
import { DATA_ID, FOLD_ID, type PageData, ROOT_ID, writePageData } from '../page-data';
import type { DocumentWords } from '../words';
import { brandIcon, brandStyles } from './brand-styles';
import { Contact } from './contact';
import { Head } from './head';
import { LinkPreview } from './link-preview';

/** The first screen is then painted once, and not piece by piece as it is parsed. */
const WAIT_FOR_FOLD = { rel: 'expect', href: `#${FOLD_ID}`, blocking: 'render' };

interface Props {
  brand: PublicBrand;
  offer: PublicOffer;
  words: DocumentWords;
  /** Null in the preview. */
  link: SharedLink | null;
  script: string;
  data?: PageData;
  /** What stands outside the part that the script takes over. */
  after?: ComponentChildren;
  children: ComponentChildren;
}

export function BrandedDocument({ brand, offer, words, link, script, data, after, children }: Props) {
  const business = brand.businessName;
  const title = joinParts([offer.title || words.proposal, business]);
  return (
    <html lang={offer.locale}>
      <Head
        title={title}
        icon={brandIcon(brand)}
        styles={[pageStyles, brandStyles(brand, offer, link === null)]}
      >
        <meta name="theme-color" content={brand.primaryColor} />
        {data && <link {...WAIT_FOR_FOLD} />}
        {link && (
          <LinkPreview link={link} title={title} business={business} locale={offer.locale} words={words} />
        )}
      </Head>
      <body>
        <div id={ROOT_ID}>{children}</div>
        <Contact brand={brand} words={words} />
        {after}
        {data && (
          <script
            id={DATA_ID}
            type="application/json"
            dangerouslySetInnerHTML={{ __html: writePageData(data) }}
          />
        )}
        {/* A module waits its turn, which lets the first screen be painted before it runs. */}
        <script type="module" dangerouslySetInnerHTML={{ __html: script }} />
      </body>
    </html>
  );
}

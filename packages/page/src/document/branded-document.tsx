import type { Locale, PublicBrand } from '@sales-proposal/core';
import type { ComponentChildren } from 'preact';
import { pageStyles } from '#assets';
import type { SharedLink } from '../../types';
import { DATA_ID, type PageData, ROOT_ID, writePageData } from '../page-data';
import type { Words } from '../words';
import { joinParts } from '../words/fill';
import { brandIcon, brandStyles } from './brand-styles';
import { Contact } from './contact';
import { Head } from './head';
import { LinkPreview } from './link-preview';
import { Masthead } from './masthead';

interface Props {
  brand: PublicBrand;
  project: { title: string; locale: Locale };
  words: Words;
  /** Null in the preview. */
  link: SharedLink | null;
  script: string;
  data?: PageData;
  children: ComponentChildren;
}

export function BrandedDocument({ brand, project, words, link, script, data, children }: Props) {
  const business = brand.businessName;
  const title = joinParts([project.title || words.proposal, business]);
  return (
    <html lang={project.locale}>
      <Head title={title} icon={brandIcon(brand)} styles={[pageStyles, brandStyles(brand)]}>
        <meta name="theme-color" content={brand.primaryColor} />
        {link && (
          <LinkPreview link={link} title={title} business={business} locale={project.locale} words={words} />
        )}
      </Head>
      <body>
        <Masthead brand={brand} />
        <main id={ROOT_ID}>{children}</main>
        <Contact brand={brand} words={words} linked={link !== null} />
        {data && (
          <script
            id={DATA_ID}
            type="application/json"
            dangerouslySetInnerHTML={{ __html: writePageData(data) }}
          />
        )}
        <script dangerouslySetInnerHTML={{ __html: script }} />
      </body>
    </html>
  );
}

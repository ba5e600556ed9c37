import { fill, type Locale } from '@sales-proposal/core';
import type { SharedLink } from '../../types';
import type { DocumentWords } from '../words';

interface Props {
  link: SharedLink;
  title: string;
  business: string;
  locale: Locale;
  words: DocumentWords;
}

/** What a chat shows for the link. Others may be reading along, so it holds no price and no client. */
export function LinkPreview({ link, title, business, locale, words }: Props) {
  const tags = {
    type: 'website',
    title,
    site_name: business,
    description: fill(words.linkSummary, { business }),
    url: link.url,
    locale: locale.replace('-', '_'),
    ...(link.previewImageUrl && { image: link.previewImageUrl, 'image:type': 'image/jpeg' }),
  };
  return (
    <>
      {Object.entries(tags).map(([name, content]) => (
        <meta property={`og:${name}`} content={content} />
      ))}
    </>
  );
}

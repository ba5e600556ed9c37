import { fill, joinParts, type PageImage, type PublicOffer } from '@sales-proposal/core';
import type { ComponentChildren } from 'preact';
import type { PageData } from '../page-data';
import type { Words } from '../words';
import { sourcesOf } from './photo';

const LOGO_BOX = { width: 160, height: 44 };
/** The pixels that a phone's cover needs on its shorter side. More would use up the first screen's bytes. */
const PHONE_COVER = 440;

const clientOf = (offer: PublicOffer) => joinParts([offer.clientName, offer.clientCompany]);

export const addressedTo = (offer: PublicOffer, words: Words) =>
  clientOf(offer) && fill(words.preparedFor, { client: clientOf(offer) });

/** A first version goes by its number alone. */
export const versionOf = (n: number, words: Words) => (n > 1 ? fill(words.version, { n }) : null);

/** Sized in the HTML, so nothing moves when the image arrives. */
function logoSize(shape: PageData['brand']['logoShape']) {
  if (!shape) return { height: LOGO_BOX.height };
  const scale = Math.min(LOGO_BOX.width / shape.width, LOGO_BOX.height / shape.height);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(shape.width), height: scaled(shape.height) };
}

function CoverPhoto({ photo }: { photo: PageImage }) {
  const shorterSide = Math.min(1, photo.height / photo.width);
  const forPhones = photo.sources.slice(0, -1).find(({ width }) => width * shorterSide >= PHONE_COVER);
  return (
    <picture>
      {forPhones && <source media="(max-width: 36rem)" srcset={forPhones.url} />}
      <img alt="" {...sourcesOf(photo, '100vw')} />
    </picture>
  );
}

interface Props {
  brand: PageData['brand'];
  /** Without one, the brand's colour takes its place. */
  photo?: PageImage;
  children: ComponentChildren;
}

export function Cover({ brand: { logoUrl, logoShape, businessName }, photo, children }: Props) {
  return (
    <header class={photo ? 'cover pictured' : 'cover'}>
      {photo && <CoverPhoto photo={photo} />}
      <div class="column">
        <div class="masthead">
          {logoUrl && (
            <img
              class={logoShape?.backing === 'none' ? 'logo' : 'logo backed'}
              src={logoUrl}
              alt={`Logo: ${businessName}`}
              {...logoSize(logoShape)}
            />
          )}
          <p>{businessName}</p>
        </div>
      </div>
      <div class="headline">
        <div class="column">{children}</div>
      </div>
    </header>
  );
}

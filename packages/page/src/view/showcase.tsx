import { fill } from '@sales-proposal/core';
import type { PageData } from '../page-data';
import type { LineControls } from './controls';
import { Photo, photosIn } from './photo';
import { Prose } from './prose';

interface Props extends Pick<PageData, 'brand' | 'images' | 'words'> {
  controls: LineControls | undefined;
}

/** The provider's gallery, and what they say of themselves. */
export function Showcase({ brand, images, words, controls }: Props) {
  const photos = photosIn(brand.galleryIds, images);
  return (
    <>
      {photos.length > 0 && (
        <section class="work">
          <h2>{words.ourWork}</h2>
          <div class="gallery">
            {photos.map((photo, start) => (
              <Photo
                photo={photo}
                label={fill(words.photoNumber, { n: start + 1, count: photos.length })}
                sizes={start < 2 ? '(min-width: 40rem) 640px, 66vw' : '(min-width: 40rem) 320px, 50vw'}
                onOpen={() => controls?.onView({ name: words.ourWork, photos, start })}
              />
            ))}
          </div>
        </section>
      )}
      {brand.about && (
        <section>
          <h2>{fill(words.about, { business: brand.businessName })}</h2>
          <Prose text={brand.about} />
        </section>
      )}
    </>
  );
}

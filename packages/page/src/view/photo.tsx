import type { PageImage, PageImages } from '@sales-proposal/core';

/** Photos that are looked through together. */
export interface Album {
  name: string;
  photos: PageImage[];
  /** The one to open at. */
  start: number;
}

/** One that has not reached the server yet is left out. */
export const photosIn = (ids: string[], images: PageImages) => ids.flatMap((id) => images[id] ?? []);

export const sourcesOf = ({ sources }: PageImage, sizes: string) => ({
  // Safari fetches a `src` that is set before these.
  ...(sources.length > 1 && {
    sizes,
    srcset: sources.map(({ url, width }) => `${url} ${width}w`).join(', '),
  }),
  src: sources[0]?.url,
});

interface Props {
  photo: PageImage;
  label: string;
  /** How wide the photo is drawn, before it is cropped. */
  sizes: string;
  /** How many others stand behind it. */
  more?: number;
  onOpen: () => void;
}

/** The styles size its box, so nothing moves when the image arrives. */
export function Photo({ photo, label, sizes, more = 0, onOpen }: Props) {
  return (
    <button type="button" class="photo" aria-label={label} data-more={more || undefined} onClick={onOpen}>
      <img alt="" loading="lazy" decoding="async" {...sourcesOf(photo, sizes)} />
    </button>
  );
}

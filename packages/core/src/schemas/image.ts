import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { formatField } from '../records/upgrade';
import * as field from './fields';

/** The longer side of each size that a photo is kept in. None is enlarged. */
export const PHOTO_SIDES = [400, 800, 1280, 2048] as const;

export const IMAGE_PURPOSES = ['photo', 'logo'] as const;
export type ImagePurpose = (typeof IMAGE_PURPOSES)[number];

export const imageShapeSchema = z.object({
  width: z.int(),
  height: z.int(),
  backing: z.enum(['light', 'dark', 'none']).describe('The tile that a transparent logo needs behind it.'),
});
export type ImageShape = z.infer<typeof imageShapeSchema>;

export const imageSchema = imageShapeSchema.extend({
  id: field.id,
  providerId: field.id,
  format: formatField,
  purpose: z.enum(IMAGE_PURPOSES),
  url: z.string().describe('The largest size.'),
  sources: z.array(z.object({ width: z.int(), url: z.string() })).describe('Every size, smallest first.'),
});
export type ImageRecord = z.infer<typeof imageSchema>;

/** An image as a page draws it. The server gives an address for each size, and a preview one data URI. */
export type PageImage = Pick<ImageRecord, 'width' | 'height' | 'sources'>;

/** By id. An image that has not arrived is absent, and the page does without it. */
export type PageImages = Partial<Record<string, PageImage>>;

export const imageTypeOf = (file: string) =>
  `image/${file.endsWith('.jpg') ? 'jpeg' : file.slice(file.lastIndexOf('.') + 1)}`;

export const imageIds = (most: number) =>
  z
    .array(field.id)
    .max(most)
    .overwrite((ids) => uniq(ids));

const fraction = z.number().min(0).max(1);

export const focusSchema = z.object({ x: fraction, y: fraction });
/** The point that a crop keeps in sight, in fractions of the width and the height from the top left. */
export type Focus = z.infer<typeof focusSchema>;

export const CENTRE: Focus = { x: 0.5, y: 0.5 };

interface Covered {
  coverId: string | null;
  coverFocus: Focus;
}

/** A proposal's own cover, or else the brand's. */
export function coverOf(brand: Covered, offer?: Covered) {
  const { coverId, coverFocus } = offer?.coverId ? offer : brand;
  return coverId ? { id: coverId, focus: coverFocus } : null;
}

/** The photos that a page shows, in its order. */
export const photosOnPage = (
  brand: Covered & { galleryIds: string[] },
  offer: Covered & { lines: { photoIds: string[] }[] },
) =>
  uniq(
    compact([
      coverOf(brand, offer)?.id,
      ...offer.lines.flatMap((line) => line.photoIds),
      ...brand.galleryIds,
    ]),
  );

/** Every id in some JSON. An image is in use wherever its id stands, so a new field or kind of record needs no entry. */
export const idsIn = (json: string): string[] =>
  json.match(/[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

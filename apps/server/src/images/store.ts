// Images live in the database, so that one backup holds everything and server processes keep no files.
import { type ImageRecord, imageSchema, NO_LINEAGE, upgrade, withFormat } from '@sales-proposal/core';
import { sumBy } from 'es-toolkit';
import { removeDeletion } from '../changes/deletions';
import { raiseCounter, type Write } from '../changes/write';
import type { ProviderContext } from '../context';
import type { Database } from '../database/tables';
import { randomToken } from '../tokens';
import type { PreparedImage } from './prepare';

const selectImages = ({ db, providerId }: ProviderContext) =>
  db.selectFrom('images').select('record').where('providerId', '=', providerId);
type ImageQuery = ReturnType<typeof selectImages>;

export const pathOf = (url: string) => new URL(url).pathname;
export const fileOf = (url: string) => url.slice(url.lastIndexOf('/') + 1);

/** The file or address of the picture that chat apps show for a link, given any size of the image. */
export const linkPreviewOf = (size: string) => size.replace(/(\.\d+)?\.\w+$/, '.preview.jpg');

/** A stored record names its files, and the address before them follows the server's setting. */
function toImage({ publicUrl }: ProviderContext, record: string): ImageRecord {
  const image = upgrade('image', imageSchema, JSON.parse(record));
  const addressOf = (file: string) => `${publicUrl()}/i/${file}`;
  return {
    ...image,
    url: addressOf(image.url),
    sources: image.sources.map(({ width, url }) => ({ width, url: addressOf(url) })),
  };
}

export const loadImages = async (context: ProviderContext, narrow: (query: ImageQuery) => ImageQuery) =>
  (await narrow(selectImages(context)).execute()).map(({ record }) => toImage(context, record));

export const findImages = async (context: ProviderContext, ids: string[]) =>
  ids.length > 0 ? loadImages(context, (query) => query.where('id', 'in', ids)) : [];

export const findImage = async (context: ProviderContext, id: string) => (await findImages(context, [id]))[0];

export const readImageFile = async (db: Database, file: string) =>
  (await db.selectFrom('imageFiles').select('bytes').where('file', '=', file).executeTakeFirst())?.bytes;

/** A write that changes several rows takes a further place in the feed for each. */
async function nextPlace(write: Write) {
  return (await raiseCounter(write, 1))?.changeCounter ?? write.seq;
}

export async function saveImage(write: Write, id: string, { sizes, linkPreview, ...image }: PreparedImage) {
  const { db, providerId } = write;
  // The name is all that guards a file, so it owes nothing to the id that the caller chose.
  const name = randomToken();
  const sources = sizes.map(({ width, ending }) => ({ width, url: `${name}.${ending}` }));
  const files = [...sizes, { ending: 'preview.jpg', bytes: linkPreview }];
  const record = JSON.stringify(withFormat({ ...image, id, providerId, url: sources.at(-1)?.url, sources }));
  const byteCount = sumBy(files, ({ bytes }) => bytes.length);

  await db
    .insertInto('images')
    .values({ providerId, id, seq: await nextPlace(write), usedAt: write.now(), byteCount, record })
    .execute();
  await db
    .insertInto('imageFiles')
    .values(files.map(({ ending, bytes }) => ({ providerId, imageId: id, file: `${name}.${ending}`, bytes })))
    .execute();
  // A phone that still uses a swept image sends it again.
  await removeDeletion(write, 'image', id);
  return toImage(write, record);
}

export async function deleteImage(write: Write, id: string) {
  const { db, providerId } = write;
  await db
    .deleteFrom('imageFiles')
    .where((row) => row.and({ providerId, imageId: id }))
    .execute();
  await db
    .deleteFrom('images')
    .where((row) => row.and({ providerId, id }))
    .execute();
  await db
    .insertInto('deletions')
    .values({
      providerId,
      kind: 'image',
      id,
      seq: await nextPlace(write),
      lineage: JSON.stringify(NO_LINEAGE),
    })
    .execute();
}

// The bytes of the images that this phone has added or shown. They stand in its database, so they go with the account.
import { idsIn, type ImagePurpose, type ImageShape, type Instant } from '@sales-proposal/core';
import { clause, empty, inList, type Sql } from '@/lib/database/sql';
import type { Refusal } from '@/lib/sync/change';

/** `small` is for lists and tiles. `large` is for a cover, and is what the phone uploads. */
export type CopySize = 'small' | 'large';

export interface ImageFile {
  type: string;
  bytes: Uint8Array;
}

export interface ImageCopy extends ImageShape, ImageFile {
  id: string;
  size: CopySize;
  purpose: ImagePurpose;
}

export const saveCopy = (sql: Sql, copy: ImageCopy, keptAt: Instant) => sql.run`
  INSERT OR IGNORE INTO imageCopies (id, size, purpose, width, height, backing, keptAt, type, bytes)
  VALUES (${copy.id}, ${copy.size}, ${copy.purpose}, ${copy.width}, ${copy.height}, ${copy.backing}, ${keptAt},
    ${copy.type}, ${copy.bytes})`;

/** The copy of that size, or else the other. */
export async function readCopy(sql: Sql, id: string, size: CopySize) {
  const [copy] = await sql.all<ImageCopy>`
    SELECT id, size, purpose, width, height, backing, type, bytes FROM imageCopies
    WHERE id = ${id} AND size = coalesce((SELECT size FROM imageCopies WHERE id = ${id} AND size = ${size}), size)`;
  return copy;
}

export const removeCopies = (sql: Sql, ids: string[]) =>
  sql.run`DELETE FROM imageCopies WHERE id ${inList(ids)}`;

const isOnServer = clause`EXISTS (SELECT 1 FROM confirmed WHERE kind = 'image' AND confirmed.id = imageCopies.id)`;

/** Drops the large copies of photos that the server has, but for the newest. Their small copies stay. */
export const dropOldLargeCopies = (sql: Sql, kept: number) => sql.run`
  DELETE FROM imageCopies WHERE size = 'large' AND id IN (
    SELECT id FROM imageCopies WHERE size = 'large' AND purpose = 'photo' AND ${isOnServer}
    ORDER BY keptAt DESC LIMIT -1 OFFSET ${kept})`;

/** Those that the server had and no longer has, after a sweep or a restore. */
export const readLostImages = (sql: Sql) => sql.all<{ id: string; keptAt: Instant }>`
  SELECT id, keptAt FROM imageCopies
  WHERE size = 'large' AND NOT ${isOnServer} AND id NOT IN (SELECT id FROM uploads)`;

/** Drops small copies that stand alone, of images that are gone from the server and that nothing here shows. */
export async function dropUnusedSmallCopies(sql: Sql) {
  const gone = await sql.all<{ id: string }>`
    SELECT id FROM imageCopies WHERE NOT ${isOnServer} GROUP BY id HAVING min(size) = 'small'`;
  if (gone.length === 0) return;
  const used = await readIdsInUse(sql);
  await removeCopies(
    sql,
    gone.map(({ id }) => id).filter((id) => !used.has(id)),
  );
}

/** Every id that this phone's records, waiting changes and unfinished work hold. */
export async function readIdsInUse(sql: Sql) {
  const rows = await sql.all<{ json: string }>`
    SELECT record AS json FROM confirmed WHERE kind <> 'image'
    UNION ALL SELECT change FROM queue
    UNION ALL SELECT content FROM wizards WHERE content IS NOT NULL
    UNION ALL SELECT value FROM settings`;
  return new Set(rows.flatMap(({ json }) => idsIn(json)));
}

interface Upload {
  id: string;
  refusal: Refusal | null;
}

/** The images that wait to be uploaded or were refused, oldest first. */
export async function readUploads(sql: Sql, ids?: string[]): Promise<Upload[]> {
  const rows = await sql.all<{ id: string; refusal: string | null }>`
    SELECT id, refusal FROM uploads ${ids ? clause`WHERE id ${inList(ids)}` : empty} ORDER BY rowid`;
  return rows.map(({ id, refusal }) => ({ id, refusal: JSON.parse(refusal ?? 'null') as Upload['refusal'] }));
}

/** Puts an upload last in line. */
export const saveUpload = (sql: Sql, { id, refusal }: Upload) =>
  sql.run`INSERT OR REPLACE INTO uploads (id, refusal) VALUES (${id}, ${refusal && JSON.stringify(refusal)})`;

export const removeUploads = (sql: Sql, ids: string[]) =>
  sql.run`DELETE FROM uploads WHERE id ${inList(ids)}`;

/** Whether something here shows an image that only this phone has. */
export async function hasUnsentImages(sql: Sql) {
  const uploads = await readUploads(sql);
  if (uploads.length === 0) return false;
  const used = await readIdsInUse(sql);
  return uploads.some(({ id }) => used.has(id));
}

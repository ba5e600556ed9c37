import { type ImageRecord, type ImageShape, imageShapeSchema, pickFields } from '@sales-proposal/core';
import { Semaphore } from 'async-mutex';
import { fromByteArray } from 'base64-js';
import { readConfirmed } from '@/lib/database/records';
import { logged } from '@/lib/log';
import type { Workspace } from '@/lib/workspace';
import { type CopySize, type ImageCopy, readCopy, saveCopy } from './copies';

export interface ShownImage {
  /** A data URI, so that it shows offline and inside the page's preview. */
  uri: string;
  /** Of the whole image, whichever size `uri` holds. */
  shape: ImageShape;
  size: CopySize;
}

/** A browser opens six connections to a server, and sync must always find one free. */
const downloads = new Semaphore(3);

async function download({ api, write, now }: Workspace, image: ImageRecord, size: CopySize) {
  const file = await api.downloadImage((size === 'small' ? image.sources[0]?.url : undefined) ?? image.url);
  const copy: ImageCopy = { ...image, ...file, size };
  await write((transaction) => saveCopy(transaction, copy, now()));
  return copy;
}

/**
 * An image from this phone, or else from the server, and then kept. With no connection the other size stands in,
 * if there is one. `signal` spares the download of a row that has scrolled away while it waited.
 */
export async function loadImage(
  workspace: Workspace,
  id: string,
  size: CopySize,
  signal?: AbortSignal,
): Promise<ShownImage | null> {
  let copy = await workspace.read((sql) => readCopy(sql, id, size));
  if (copy?.size !== size) {
    const [image] = await workspace.read((sql) => readConfirmed(sql, 'image', [id]));
    const fetched = await downloads
      .runExclusive(() => (image && !signal?.aborted ? download(workspace, image, size) : undefined))
      .catch(logged('Downloading an image'));
    copy = fetched ?? copy;
  }
  if (!copy) return null;
  return {
    uri: `data:${copy.type};base64,${fromByteArray(copy.bytes)}`,
    shape: pickFields(copy, imageShapeSchema.shape),
    size: copy.size,
  };
}

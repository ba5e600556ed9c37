// Images go to the server beside the queue of changes, and neither waits for the other.
import { DAY_MS, type ImagePurpose, type ImageShape, later } from '@sales-proposal/core';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiError } from '@/lib/api/api-error';
import { asArrivals, receive } from '@/lib/sync/receive';
import type { Workspace } from '@/lib/workspace';
import {
  type CopySize,
  type ImageFile,
  readCopy,
  readIdsInUse,
  readLostImages,
  readUploads,
  removeCopies,
  removeUploads,
  saveCopy,
  saveUpload,
} from './copies';

export interface NewImage extends ImageShape {
  purpose: ImagePurpose;
  files: Record<CopySize, ImageFile>;
}

/** How much has been sent of the image that is on its way, by id. */
export const useUploadProgress = create<Partial<Record<string, number>>>(() => ({}));

const oneAtATime = new Mutex();

/** Keeps an image on this phone and lines it up for upload. Gives the id by which records refer to it. */
export async function addImage({ write, now }: Workspace, { files, ...image }: NewImage) {
  const id = randomUUID();
  await write(async (transaction) => {
    for (const size of ['small', 'large'] as const)
      await saveCopy(transaction, { ...image, ...files[size], id, size }, now());
    await saveUpload(transaction, { id, refusal: null });
    transaction.touch('image', [id]);
  });
  return id;
}

/** Lines up again what the server has lost and this phone still uses. A form that is open may use a recent one. */
async function lineUpLostImages({ read, write, now }: Workspace) {
  if ((await read(readLostImages)).length === 0) return;
  await write(async (transaction) => {
    const used = await readIdsInUse(transaction);
    for (const { id, keptAt } of await readLostImages(transaction)) {
      if (used.has(id) || keptAt > later(now(), -DAY_MS))
        await saveUpload(transaction, { id, refusal: null });
      else await removeCopies(transaction, [id]);
      transaction.touch('image', [id]);
    }
  });
}

async function upload({ read, write, api }: Workspace, id: string) {
  const copy = await read(async (sql) => (await readUploads(sql, [id]))[0] && readCopy(sql, id, 'large'));
  if (!copy) return;
  const settle = (work: Parameters<typeof write>[0]) =>
    write((transaction) => {
      transaction.touch('image', [id]);
      return work(transaction);
    });

  try {
    const image = await api.uploadImage(copy, (sent) => useUploadProgress.setState({ [id]: sent }));
    await settle(async (transaction) => {
      await receive(transaction, 'image', asArrivals([image]), 'reply');
      await removeUploads(transaction, [id]);
    });
  } catch (error) {
    // One that the server fails on goes last, so that it holds up no other.
    if (error instanceof ApiError && error.status)
      await settle((transaction) => saveUpload(transaction, { id, refusal: error.refusal }));
    if (!(error instanceof ApiError && error.refusal)) throw error;
  } finally {
    useUploadProgress.setState({}, true);
  }
}

/** Uploads all that waits. A refused image is set aside with its reason, and any other failure is thrown. */
export async function uploadWaiting(workspace: Workspace) {
  await lineUpLostImages(workspace);
  for (const { id, refusal } of await workspace.read(readUploads))
    if (!refusal) await oneAtATime.runExclusive(() => upload(workspace, id));
}

/** Sends these images ahead of the others, also those that were refused before, and fails if one is refused now. */
export async function uploadNow(workspace: Workspace, ids: string[]) {
  await lineUpLostImages(workspace);
  const unsent = () => workspace.read((sql) => readUploads(sql, ids));
  await Promise.all(
    (await unsent()).map(({ id }) => oneAtATime.runExclusive(() => upload(workspace, id), 1)),
  );
  const refusal = (await unsent()).find((each) => each.refusal)?.refusal;
  if (refusal) throw new ApiError(refusal.status, refusal);
}

/** Forgets the refused images that nothing shows any more. */
export const dropUnusedRefused = ({ write }: Workspace) =>
  write(async (transaction) => {
    const refused = (await readUploads(transaction)).filter(({ refusal }) => refusal);
    if (refused.length === 0) return;
    const used = await readIdsInUse(transaction);
    const ids = refused.map(({ id }) => id).filter((id) => !used.has(id));
    await removeUploads(transaction, ids);
    await removeCopies(transaction, ids);
    transaction.touch('image', ids);
  });

import type { ImagePurpose } from '@sales-proposal/core';
import { Mutex } from 'async-mutex';
import { UserFacingError } from '@/lib/describe-error';
import { dropOldLargeCopies, dropUnusedSmallCopies } from '@/lib/images/copies';
import { chooseFromLibrary, prepareImage } from '@/lib/images/pick';
import { loadImage } from '@/lib/images/show';
import { addImage, dropUnusedRefused, uploadNow, uploadWaiting } from '@/lib/images/uploads';
import { logFailure, logged } from '@/lib/log';
import { onConnectivityChange } from '@/lib/platform/connectivity';
import { onForeground } from '@/lib/platform/foreground';
import { startScheduler } from '@/lib/sync/scheduler';
import type { Workspace } from '@/lib/workspace';
import { useAccount, workspace } from './account';

/** About 300 MB. A restored server can get these back from the phone. */
const LARGE_COPIES_KEPT = 500;

let scheduler: ReturnType<typeof startScheduler> | undefined;

async function tidy(opened: Workspace) {
  await dropUnusedRefused(opened);
  await opened.write(async (transaction) => {
    await dropOldLargeCopies(transaction, LARGE_COPIES_KEPT);
    await dropUnusedSmallCopies(transaction);
  });
}

/** Uploads images, at a pace of its own, until the function that it gives is called. */
export function startImages(opened: Workspace) {
  let heldLogoId: string | null = null;
  let isTidy = false;

  const started = startScheduler(async () => {
    await uploadWaiting(opened);
    // A logo that another phone set must show the first time that this one is offline.
    const logoId = useAccount.getState().provider?.logoId;
    if (logoId && logoId !== heldLogoId && (await loadImage(opened, logoId, 'large'))) heldLogoId = logoId;
    if (!isTidy) await tidy(opened).catch(logged('Tidying images'));
    isTidy = true;
    return true;
  });
  scheduler = started;

  const stops = [
    onConnectivityChange(() => void started.retryNow()),
    onForeground(() => void started.retryNow()),
    () => started.stop(),
  ];
  return () => stops.forEach((stop) => stop());
}

export const retryUploads = (ids: string[]) => uploadNow(workspace(), ids);

export interface Picked {
  ids: string[];
  /** Access to the photo library was refused. */
  denied?: boolean;
  /** Why each of the others could not be added. */
  problems: string[];
  /** How many were chosen beyond the most that was asked for. A browser does not limit the choice. */
  extra: number;
}

const preparing = new Mutex();

/** A form awaits this before it saves, so that photos which were just chosen are in it. */
export const whenImagesAreReady = () => preparing.waitForUnlock();

interface PickEvents {
  onProgress: (done: number, total: number) => void;
  /** Hears of each image as soon as it is ready. */
  onAdded?: (id: string) => unknown;
}

/** Lets the provider choose images, and keeps them on this phone. One that cannot be read stops no other. */
export async function pickImages(
  purpose: ImagePurpose,
  most: number,
  { onProgress, onAdded }: PickEvents,
): Promise<Picked> {
  const opened = workspace();
  const chosen = await chooseFromLibrary(most);
  if (chosen === 'denied') return { ids: [], problems: [], extra: 0, denied: true };

  const assets = chosen.slice(0, most);
  const picked: Picked = { ids: [], problems: [], extra: chosen.length - assets.length };
  await preparing.runExclusive(async () => {
    for (const [index, asset] of assets.entries()) {
      onProgress(index, assets.length);
      try {
        const id = await addImage(opened, await prepareImage(asset, purpose));
        picked.ids.push(id);
        scheduler?.changeWasMade();
        await onAdded?.(id);
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
        logFailure('Reading an image', error);
        picked.problems.push(error.message);
      }
    }
  });
  return picked;
}

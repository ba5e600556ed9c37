import { DAY_MS, type ImagePurpose, LIMITS } from '@sales-proposal/core';
import { sql } from 'kysely';
import type { Write } from '../changes/write';
import type { ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import { saveLogo } from '../provider/store';
import { type PreparedImage, prepareImage } from './prepare';
import { findImage, saveImage } from './store';
import { sweepImagesOf } from './sweep';

async function isFull({ db, providerId }: ProviderContext) {
  const { count, bytes } = await db
    .selectFrom('images')
    .select(({ fn }) => [fn.countAll().as('count'), fn.coalesce(fn.sum('byteCount'), sql.lit(0)).as('bytes')])
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow();
  return Number(count) >= LIMITS.accountImages || Number(bytes) >= LIMITS.accountImageBytes;
}

/** Redraws an upload when its turn comes. A full account first gives up the images that it no longer uses. */
export const prepareInTurn = (context: ProviderContext, upload: Buffer, purpose: ImagePurpose) =>
  context.inTurn(
    context.providerId,
    async () => {
      if (await isFull(context)) {
        await sweepImagesOf(context, DAY_MS);
        if (await isFull(context)) throw new Refusal(413, 'images_full');
      }
      return prepareImage(upload, purpose);
    },
    upload.length,
  );

/** The first image under an id stands. */
export async function addImage(write: Write, id: string, prepared: PreparedImage) {
  const image = (await findImage(write, id)) ?? (await saveImage(write, id, prepared));
  // The brand may name its logo before the bytes arrive.
  if (id === write.provider.logoId) await saveLogo(write, image);
  return image;
}

import { randomUUID } from 'node:crypto';
import type { Write } from '../changes/write';
import type { PreparedImage } from '../images/prepare';
import { deleteImage, findImage, saveImage } from '../images/store';
import { idsInUse } from '../images/sweep';
import { saveBrand } from './store';

/** Uploads a logo and names it in one step. The one that it replaces goes at once, unless something else shows it. */
export async function setLogo(write: Write, logo: PreparedImage | null) {
  const before = write.provider.logoId;
  const image = logo && (await saveImage(write, randomUUID(), logo));
  const provider = await saveBrand(write, { ...write.provider, logoId: image?.id ?? null });
  if (before && (await findImage(write, before)) && !(await idsInUse(write)).has(before))
    await deleteImage(write, before);
  return provider;
}

import type { Write } from '../changes/write';
import { randomToken } from '../tokens';
import type { PreparedLogo } from './prepare-logo';
import { saveLogo } from './store';

/** The file or address of the picture that chat apps show for a link, given the logo's. */
export const linkPreviewOf = (logo: string) => logo.replace(/\.\w+$/, '.preview.jpg');

/** Images live in the database, so that one backup holds everything and server processes keep no files. */
export async function setLogo(write: Write, logo: PreparedLogo | null) {
  const { db, providerId } = write;
  await db.deleteFrom('images').where('providerId', '=', providerId).execute();
  if (!logo) return saveLogo(write, null, null);

  const file = `${randomToken()}.${logo.extension}`;
  await db
    .insertInto('images')
    .values([
      { providerId, file, bytes: logo.bytes },
      { providerId, file: linkPreviewOf(file), bytes: logo.linkPreview },
    ])
    .execute();
  return saveLogo(write, file, logo.shape);
}

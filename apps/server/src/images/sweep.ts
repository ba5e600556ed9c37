import { DAY_MS, idsIn, type Instant, later } from '@sales-proposal/core';
import { chunk } from 'es-toolkit';
import { write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import { unauthorised } from '../http/refusal';
import { deleteImage } from './store';

/** A phone may have uploaded an image for an edit that it has yet to send. */
const UNUSED_KEPT_MS = 30 * DAY_MS;
const ROWS_AT_ONCE = 200;

/** The tables whose JSON may name an image, each with a column by which it can be read in stretches. */
const TABLES_NAMING_IMAGES = [
  ['records', 'seq'],
  ['proposals', 'seq'],
  ['authorisations', 'proposalId'],
] as const;

/** Every id that the brand, the catalogue, a template, a proposal or an agreement holds. */
export async function idsInUse({ db, providerId }: ProviderContext) {
  const brands = await db
    .selectFrom('providers')
    // The logo that the page shows until its successor has been uploaded.
    .leftJoin('imageFiles', 'imageFiles.file', 'providers.logoFile')
    .select(['record', 'imageId'])
    .where('id', '=', providerId)
    .execute();
  const used = new Set(idsIn(JSON.stringify(brands)));

  for (const [table, column] of TABLES_NAMING_IMAGES) {
    const all = db
      .selectFrom(table)
      .select(['record', `${column} as place`])
      .where('providerId', '=', providerId);
    for (let rest = all; ;) {
      const rows = await rest.orderBy(column).limit(ROWS_AT_ONCE).execute();
      for (const { record } of rows) for (const id of idsIn(record)) used.add(id);
      const last = rows[ROWS_AT_ONCE - 1];
      if (!last) break;
      rest = all.where(column, '>', last.place);
    }
  }
  return used;
}

const notSeenInUseSince = ({ db, providerId }: ProviderContext, since: Instant) =>
  db
    .selectFrom('images')
    .select('id')
    .where('providerId', '=', providerId)
    .where('usedAt', '<', since)
    .execute();

/** Notes which of a provider's images are in use, and deletes those that have not been for `keptMs`. */
export async function sweepImagesOf(context: ProviderContext, keptMs: number) {
  const { db, providerId, now } = context;
  const used = await idsInUse(context);
  const toNote = (await notSeenInUseSince(context, now())).map(({ id }) => id).filter((id) => used.has(id));
  for (const ids of chunk(toNote, ROWS_AT_ONCE))
    await db
      .updateTable('images')
      .set({ usedAt: now() })
      .where('providerId', '=', providerId)
      .where('id', 'in', ids)
      .execute();

  const since = later(now(), -keptMs);
  if ((await notSeenInUseSince(context, since)).length === 0) return;
  await write(context, unauthorised, async (current) => {
    // Read again under the provider's lock, since a save may have named one meanwhile.
    const stillUsed = await idsInUse(current);
    for (const { id } of await notSeenInUseSince(current, since))
      if (!stillUsed.has(id)) await deleteImage(current, id);
  });
}

/** Gives the sweep of every account. It reads all their records, so it does nothing if it ran within a day. */
export function imageSweeper(context: Context) {
  let sweptAt = '';
  return async () => {
    const yesterday = later(context.now(), -DAY_MS);
    if (sweptAt > yesterday) return;
    sweptAt = context.now();
    const owners = await context.db
      .selectFrom('images')
      .select('providerId')
      .distinct()
      .where('usedAt', '<', yesterday)
      .execute();
    for (const { providerId } of owners) await sweepImagesOf({ ...context, providerId }, UNUSED_KEPT_MS);
  };
}

import { type Lineage, NO_LINEAGE } from '@sales-proposal/core';
import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { inSlices } from '../heavy-work/slices';
import { Refusal } from '../http/refusal';
import type { Write } from './write';

type Kind = Tables['deletions']['kind'];
type Deleted = { id: string; lineage?: Lineage };

/**
 * Deletes records and leaves their ids in the feed, from `seq` on, so that other phones drop them and cannot bring
 * them back.
 */
export async function deleteRecords(
  { db, providerId, seq }: Write,
  kind: Exclude<Kind, 'image'>,
  records: Deleted[],
) {
  const deletions = records.map(({ id, lineage = NO_LINEAGE }, index) => ({
    ...{ providerId, kind, id },
    seq: seq + index,
    lineage: JSON.stringify(lineage),
  }));
  await inSlices(deletions, async (some) => {
    const gone = some.map(({ id }) => id);
    await (
      kind === 'proposal'
        ? db.deleteFrom('proposals').where('providerId', '=', providerId).where('id', 'in', gone)
        : db
            .deleteFrom('records')
            .where((row) => row.and({ providerId, kind }))
            .where('id', 'in', gone)
    ).execute();
    await db.insertInto('deletions').values(some).execute();
  });
}

export const deleteRecord = (write: Write, kind: Exclude<Kind, 'image'>, record: Deleted) =>
  deleteRecords(write, kind, [record]);

export const deletedIds = async ({ db, providerId }: ProviderContext, kind: Kind) =>
  (
    await db
      .selectFrom('deletions')
      .select('id')
      .where((row) => row.and({ providerId, kind }))
      .execute()
  ).map(({ id }) => id);

export const readDeletion = <Row extends { lineage: string }>({ lineage, ...row }: Row) => ({
  ...row,
  lineage: JSON.parse(lineage) as Lineage,
});

/** The lineage that a deleted record ended with. */
export async function findDeletion({ db, providerId }: ProviderContext, kind: Kind, id: string) {
  const found = await db
    .selectFrom('deletions')
    .select('lineage')
    .where((row) => row.and({ providerId, kind, id }))
    .executeTakeFirst();
  return found && readDeletion(found).lineage;
}

export const removeDeletion = ({ db, providerId }: Write, kind: Kind, id: string) =>
  db
    .deleteFrom('deletions')
    .where((row) => row.and({ providerId, kind, id }))
    .execute();

export async function refuseMissing(context: ProviderContext, kind: Kind, id: string): Promise<never> {
  throw new Refusal(404, (await findDeletion(context, kind, id)) ? 'deleted' : 'not_found');
}

export async function refuseIfDeleted(context: ProviderContext, kind: Kind, id: string) {
  if (await findDeletion(context, kind, id)) throw new Refusal(409, 'deleted');
}

import { chunk } from 'es-toolkit';
import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { ROWS_PER_STATEMENT } from '../database/upsert';
import { Refusal } from '../http/refusal';
import type { Write } from './write';

type Kind = Tables['deletions']['kind'];

/**
 * Deletes records and leaves their ids in the feed, from `seq` on, so that other phones drop them and cannot bring
 * them back.
 */
export async function deleteRecords(
  { db, providerId, seq }: Write,
  kind: Exclude<Kind, 'image'>,
  ids: string[],
) {
  const deletions = ids.map((id, index) => ({ providerId, kind, id, seq: seq + index }));
  for (const some of chunk(deletions, ROWS_PER_STATEMENT)) {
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
  }
}

export const deleteRecord = (write: Write, kind: Exclude<Kind, 'image'>, id: string) =>
  deleteRecords(write, kind, [id]);

const selectDeletions = ({ db, providerId }: ProviderContext, kind: Kind) =>
  db.selectFrom('deletions').select('id').where('providerId', '=', providerId).where('kind', '=', kind);

export const deletedIds = async (context: ProviderContext, kind: Kind) =>
  (await selectDeletions(context, kind).execute()).map(({ id }) => id);

const findDeletion = (context: ProviderContext, kind: Kind, id: string) =>
  selectDeletions(context, kind).where('id', '=', id).executeTakeFirst();

export async function refuseMissing(context: ProviderContext, kind: Kind, id: string): Promise<never> {
  throw new Refusal(404, (await findDeletion(context, kind, id)) ? 'deleted' : 'not_found');
}

export async function refuseIfDeleted(context: ProviderContext, kind: Kind, id: string) {
  if (await findDeletion(context, kind, id)) throw new Refusal(409, 'deleted');
}

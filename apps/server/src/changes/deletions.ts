import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { Write } from './write';

type Kind = Tables['deletions']['kind'];

/** Deletes a record and leaves its id in the feed, so that other phones drop it and cannot bring it back. */
export async function deleteRecord({ db, providerId, seq }: Write, kind: Exclude<Kind, 'image'>, id: string) {
  const key = { providerId, id };
  await (
    kind === 'proposal'
      ? db.deleteFrom('proposals').where((row) => row.and(key))
      : db.deleteFrom('records').where((row) => row.and({ ...key, kind }))
  ).execute();
  await db.insertInto('deletions').values({ providerId, kind, id, seq }).execute();
}

const findDeletion = ({ db, providerId }: ProviderContext, kind: Kind, id: string) =>
  db
    .selectFrom('deletions')
    .select('id')
    .where('providerId', '=', providerId)
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();

export async function refuseMissing(context: ProviderContext, kind: Kind, id: string): Promise<never> {
  throw new Refusal(404, (await findDeletion(context, kind, id)) ? 'deleted' : 'not_found');
}

export async function refuseIfDeleted(context: ProviderContext, kind: Kind, id: string) {
  if (await findDeletion(context, kind, id)) throw new Refusal(409, 'deleted');
}

import type { Standing } from '@sales-proposal/core';
import type { Context, ProviderContext } from '../context';
import { keyedHash } from '../tokens';

/** All that stays of a deleted account. It answers a phone that knows the id, and tells nobody else anything. */
const markOf = (secret: string, providerId: string) => keyedHash(secret, `deleted ${providerId}`);

export const deleteAccount = ({ db: database, secret, providerId }: ProviderContext) =>
  database.transaction().execute(async (db) => {
    await db.deleteFrom('providers').where('id', '=', providerId).execute();
    await db
      .insertInto('deletedAccounts')
      .values({ mark: markOf(secret, providerId) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

/** A missing account is not a deleted one: this may be an empty installation, and the phone may hold the last copy. */
export async function standingOf({ db, secret }: Context, providerId: string): Promise<Standing> {
  if (await db.selectFrom('providers').select('id').where('id', '=', providerId).executeTakeFirst())
    return 'exists';
  const deletion = await db
    .selectFrom('deletedAccounts')
    .select('mark')
    .where('mark', '=', markOf(secret, providerId))
    .executeTakeFirst();
  return deletion ? 'deleted' : 'unknown';
}

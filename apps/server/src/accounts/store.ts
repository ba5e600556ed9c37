import type { Database, Tables } from '../database/tables';
import { forgetGuesses } from './guesses';
import { hashPassword } from './passwords';

export const findAccount = (db: Database, email: string) =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

/** Whoever knew the old password is signed out, and the owner may try again at once. */
export async function replacePassword(
  database: Database,
  { providerId, email }: Tables['accounts'],
  password: string,
) {
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async (db) => {
    await db.updateTable('accounts').set({ passwordHash }).where('providerId', '=', providerId).execute();
    await db.deleteFrom('sessions').where('providerId', '=', providerId).execute();
    const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
    await forgetGuesses({ db, secret }, email);
  });
}

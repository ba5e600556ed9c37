import { sortBy } from 'es-toolkit';
import type { Database, Tables } from '../database/tables';
import { forgetGuesses } from './guesses';
import { hashPassword } from './passwords';

/** The address's own account comes first. Others share it only if version 0.1.0 stored it again with invisible marks. */
export async function findAccounts(db: Database, email: string) {
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .where((match) => match('email', '=', email).or('sharedEmail', '=', email))
    .execute();
  return sortBy(accounts, [(account) => Number(account.email !== email), 'id']);
}

/** Whoever knew the old password is signed out and loses any recovery code, and the owner may try again at once. */
export async function replacePassword(
  database: Database,
  { providerId, email }: Tables['accounts'],
  password: string,
) {
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async (db) => {
    await db
      .updateTable('accounts')
      .set({ passwordHash, recoveryHash: null })
      .where('providerId', '=', providerId)
      .execute();
    await db.deleteFrom('sessions').where('providerId', '=', providerId).execute();
    const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
    await forgetGuesses({ db, secret }, email);
  });
}

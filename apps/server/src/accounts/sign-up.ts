import { randomUUID } from 'node:crypto';
import { type Credentials, DEFAULT_BRAND } from '@sales-proposal/core';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { storedBrand } from '../provider/store';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

export async function signUp(
  context: Context,
  { email, password }: Credentials,
  providerId: string = randomUUID(),
) {
  if (!context.settings.signups) throw new Refusal(403, 'signups_closed');
  const account = { id: randomUUID(), providerId, email, passwordHash: await hashPassword(password) };

  return context.db.transaction().execute(async (db) => {
    await db
      .insertInto('providers')
      .values({
        record: storedBrand(DEFAULT_BRAND),
        id: providerId,
        authSubject: account.id,
        createdAt: context.now(),
        seq: 1,
        changeCounter: 1,
      })
      .execute();
    const created = await db
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw new Refusal(409, 'email_taken', { fields: { email: 'email_taken' } });
    return startSession({ ...context, db }, providerId);
  });
}

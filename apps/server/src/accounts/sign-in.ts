import type { Credentials } from '@sales-proposal/core';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';

export async function signIn(context: Context, { email, password }: Credentials) {
  const account = await context.db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) throw new Refusal(401, 'wrong_credentials');
  return startSession(context, account.providerId);
}

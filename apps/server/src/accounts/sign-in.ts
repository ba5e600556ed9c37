import type { Credentials } from '@sales-proposal/core';
import { write } from '../changes/write';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Visitor } from '../http/visitors';
import { countGuess, forgetGuesses } from './guesses';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';
import { findAccounts } from './store';

const wrongCredentials = () => new Refusal(401, 'wrong_credentials');

async function accountOpenedBy({ db }: Context, { email, password }: Credentials) {
  const [first, ...others] = await findAccounts(db, email);
  for (const account of [first, ...others]) {
    if ((await passwordMatches(account?.passwordHash, password)) && account) return account;
  }
  throw wrongCredentials();
}

export async function signIn(context: Context, { email, password }: Credentials, visitor: Visitor) {
  await countGuess(context, email, visitor);
  const { providerId, passwordHash } = await accountOpenedBy(context, { email, password });
  return write({ ...context, providerId }, wrongCredentials, async (current) => {
    // Checking took a while. This locks the account, so a reset either refuses us here or ends the new session.
    await current.db
      .updateTable('accounts')
      .set({ passwordHash })
      .where('providerId', '=', providerId)
      .where('passwordHash', '=', passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(wrongCredentials);
    await forgetGuesses(current, email, visitor.address);
    return startSession(current, providerId);
  });
}

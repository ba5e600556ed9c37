import type { Credentials } from '@sales-proposal/core';
import { write } from '../changes/write';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Visitor } from '../http/visitors';
import { countGuess, forgetGuesses } from './guesses';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';
import { findAccount } from './store';

const wrongCredentials = () => new Refusal(401, 'wrong_credentials');

export async function signIn(context: Context, { email, password }: Credentials, visitor: Visitor) {
  if (context.settings.rateLimit) await countGuess(context, email, visitor);
  const account = await findAccount(context.db, email);
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) throw wrongCredentials();

  const { providerId, passwordHash } = account;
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

// What takes the password, or the recovery code, beyond a session. Each try counts as a guess, as a sign-in does.
import { randomInt } from 'node:crypto';
import { later, type PasswordReset } from '@sales-proposal/core';
import { chunk } from 'es-toolkit';
import { write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import type { Visitor } from '../http/visitors';
import { Refusal, unauthorised } from '../http/refusal';
import { hashToken } from '../tokens';
import { countGuess, forgetGuesses } from './guesses';
import { hashPassword, passwordMatches } from './passwords';
import { findSession, startSession } from './sessions';
import { findAccounts } from './store';

/** Whoever has just signed in has just given the password. */
const FRESH_SESSION_MS = 15 * 60_000;

/** No 0, O, 1, I or L, which are confused on paper. Twenty of these hold 99 random bits. */
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 20;

const hashCode = (code: string) => hashToken(code.toUpperCase().replace(/[^A-Z\d]/g, ''));

const wrongPassword = (field: string) =>
  new Refusal(403, 'wrong_password', { fields: { [field]: 'wrong_password' } });

export const loadAccount = ({ db, providerId }: ProviderContext) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow(unauthorised);

interface Proof {
  password: string;
  /** When the reply to a change is lost, its retry finds this one already in force. */
  newPassword?: string;
  visitor: Visitor;
}

/** Gives the update of the account's row, which holds only while the password that was checked is still its own. */
async function checkPassword(context: ProviderContext, { password, newPassword, visitor }: Proof) {
  const field = newPassword === undefined ? 'password' : 'currentPassword';
  const { email, passwordHash } = await loadAccount(context);
  await countGuess(context, email, visitor);
  const isKnown =
    (await passwordMatches(passwordHash, password)) ||
    (newPassword !== undefined && (await passwordMatches(passwordHash, newPassword)));
  if (!isKnown) throw wrongPassword(field);
  await forgetGuesses(context, email, visitor.address);
  return ({ db }: Context, columns: { passwordHash: string } | { recoveryHash: string }) =>
    db
      .updateTable('accounts')
      .set(columns)
      .where((row) => row.and({ providerId: context.providerId, passwordHash }))
      .returning('id')
      .executeTakeFirstOrThrow(() => wrongPassword(field));
}

/** Ends every session but the one that asks. */
export async function changePassword(
  context: ProviderContext,
  { token, ...proof }: Proof & { newPassword: string; token: string },
) {
  const update = await checkPassword(context, proof);
  const passwordHash = await hashPassword(proof.newPassword);
  await write(context, unauthorised, async (current) => {
    await update(current, { passwordHash });
    await current.db
      .deleteFrom('sessions')
      .where('providerId', '=', context.providerId)
      .where('tokenHash', '<>', hashToken(token))
      .execute();
  });
}

export async function issueRecoveryCode(context: ProviderContext, proof: Proof) {
  const update = await checkPassword(context, proof);
  const letters = Array.from({ length: CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]);
  const code = chunk(letters, 4)
    .map((group) => group.join(''))
    .join('-');
  await update(context, { recoveryHash: hashCode(code) });
  return { code };
}

/** Spends the code, sets the password and ends every session, for a new one. */
export async function recoverAccount(
  context: Context,
  { email, code, newPassword, visitor }: PasswordReset & { visitor: Visitor },
) {
  const wrongCode = () => new Refusal(401, 'wrong_recovery_code');
  await countGuess(context, email, visitor);
  const recoveryHash = hashCode(code);
  const account = (await findAccounts(context.db, email)).find((each) => each.recoveryHash === recoveryHash);
  if (!account) throw wrongCode();

  const { providerId } = account;
  const passwordHash = await hashPassword(newPassword);
  return write({ ...context, providerId }, wrongCode, async (current) => {
    await current.db
      .updateTable('accounts')
      .set({ passwordHash, recoveryHash: null })
      .where((row) => row.and({ providerId, recoveryHash }))
      .returning('id')
      .executeTakeFirstOrThrow(wrongCode);
    await current.db.deleteFrom('sessions').where('providerId', '=', providerId).execute();
    await forgetGuesses(current, email);
    return startSession(current, providerId);
  });
}

/** A session left open on a lost phone must not be enough to delete the account. */
export async function confirmDeletion(
  context: ProviderContext,
  { password, token, visitor }: { password?: string; token: string; visitor: Visitor },
) {
  if (password !== undefined) return void (await checkPassword(context, { password, visitor }));
  const startedAt = (await findSession(context, token))?.startedAt;
  if (!startedAt || later(startedAt, FRESH_SESSION_MS) <= context.now()) throw wrongPassword('password');
}

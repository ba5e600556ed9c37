import { later } from '@sales-proposal/core';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Visitor } from '../http/visitors';
import { keyedHash } from '../tokens';

/**
 * Wrong passwords that one address may try on one account. Once many addresses have tried, each gets fewer, but
 * never none: guessing from elsewhere cannot lock the owner out. Only addresses known by hearsay, which may be made
 * up, are limited in number.
 */
export const GUESSES = {
  perAddress: 10,
  manyAddresses: 5,
  perAddressOfMany: 3,
  hearsayAddresses: 20,
  windowMs: 15 * 60_000,
};

const accountKey = (secret: string, email: string) => keyedHash(secret, `account ${email}`);
const addressKey = (secret: string, address: string) => keyedHash(secret, `guesser ${address}`);

/** Counts a try before its password is checked, and in the database, so that tries sent at once all count. */
export async function countGuess(
  { db, now, secret, settings }: Context,
  email: string,
  { address, isHearsay }: Visitor,
) {
  if (!settings.rateLimit) return;
  const account = accountKey(secret, email);
  await db.deleteFrom('guesses').where('account', '=', account).where('expiresAt', '<=', now()).execute();
  const { tries, expiresAt } = await db
    .insertInto('guesses')
    .values({
      account,
      address: addressKey(secret, address),
      tries: 1,
      expiresAt: later(now(), GUESSES.windowMs),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['account', 'address'])
        .doUpdateSet((row) => ({ tries: row('guesses.tries', '+', 1) })),
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  const addresses = await db
    .selectFrom('guesses')
    .select('address')
    .where('account', '=', account)
    .limit(GUESSES.hearsayAddresses + 1)
    .execute();

  const allowed = addresses.length < GUESSES.manyAddresses ? GUESSES.perAddress : GUESSES.perAddressOfMany;
  const isOneTooMany = isHearsay && addresses.length > GUESSES.hearsayAddresses;
  if (tries <= allowed && !isOneTooMany) return;
  const seconds = Math.ceil((Date.parse(expiresAt) - Date.parse(now())) / 1000);
  throw new Refusal(429, 'too_many_guesses', { headers: { 'retry-after': seconds } });
}

/** Clears an account's count for one address, or for all. */
export async function forgetGuesses(
  { db, secret }: Pick<Context, 'db' | 'secret'>,
  email: string,
  address?: string,
) {
  const all = db.deleteFrom('guesses').where('account', '=', accountKey(secret, email));
  await (address === undefined ? all : all.where('address', '=', addressKey(secret, address))).execute();
}

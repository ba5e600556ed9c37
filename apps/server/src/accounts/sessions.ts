import { DAY_MS, later, type Session } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { hashToken, randomToken } from '../tokens';

/** A session ends after this long without use. */
const IDLE_MS = 90 * DAY_MS;

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export async function startSession(
  { db, now }: Context,
  providerId: string,
  token = randomToken(),
): Promise<Session> {
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), providerId, expiresAt: later(now(), IDLE_MS) })
    .execute();
  return { token, providerId };
}

export async function providerOfSession({ db, now }: Context, token: string): Promise<string | undefined> {
  if (!token) return undefined;
  const tokenHash = hashToken(token);
  const session = await db
    .selectFrom('sessions')
    .select(['providerId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  // Renewed at most daily, so that a polling phone causes no writes.
  if (session && session.expiresAt < later(now(), IDLE_MS - DAY_MS)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: later(now(), IDLE_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session?.providerId;
}

export async function endSession({ db }: Context, token: string) {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

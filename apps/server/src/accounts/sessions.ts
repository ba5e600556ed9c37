import { DAY_MS, later, type Session } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Tables } from '../database/tables';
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
    .values({ tokenHash: hashToken(token), providerId, startedAt: now(), expiresAt: later(now(), IDLE_MS) })
    .execute();
  return { token, providerId };
}

export async function findSession({ db, now }: Context, token: string) {
  if (!token) return undefined;
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

/** Renews at most daily, so that a polling phone causes no writes. */
export async function renewSession({ db, now }: Context, { tokenHash, expiresAt }: Tables['sessions']) {
  if (expiresAt >= later(now(), IDLE_MS - DAY_MS)) return;
  await db
    .updateTable('sessions')
    .set({ expiresAt: later(now(), IDLE_MS) })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function endSession({ db }: Context, token: string) {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

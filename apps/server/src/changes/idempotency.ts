import { DAY_MS, later } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import type { ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import { hashToken } from '../tokens';

const KEPT_MS = 30 * DAY_MS;

/** Gives the stored reply for the request's key, or does the work and stores its reply in the same transaction. */
export async function replayOr<Result>(
  { db, providerId, now }: ProviderContext,
  { headers, method, url }: FastifyRequest,
  work: () => Promise<Result>,
) {
  if (!headers['idempotency-key']) return work();
  const key = hashToken(String(headers['idempotency-key']));
  const request = `${method} ${url}`;

  const first = await db
    .selectFrom('replies')
    .select(['request', 'body'])
    .where('providerId', '=', providerId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (first && first.request !== request) throw new Refusal(409, 'key_reused');
  if (first) return JSON.parse(first.body) as Result;

  const result = await work();
  await db
    .insertInto('replies')
    .values({
      providerId,
      key,
      request,
      body: JSON.stringify(result ?? null),
      expiresAt: later(now(), KEPT_MS),
    })
    .execute();
  return result;
}

import { DAY_MS, later } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import { applyDelta, createDelta } from 'fossil-delta';
import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { hashToken } from '../tokens';

const KEPT_MS = 30 * DAY_MS;
/** How long a whole reply serves as the base of later ones, which expire with it. */
const BASE_MS = DAY_MS;
/** Once a record has moved further than this from its base, a new base takes less room than more differences. */
const LARGEST_DIFFERENCE = 1 / 8;

const selectReplies = ({ db, providerId }: ProviderContext) =>
  db.selectFrom('replies').selectAll().where('providerId', '=', providerId);

/** A run of edits gives nearly the same long reply each time, so most are stored as differences from an earlier one. */
async function storedForm(context: ProviderContext, reply: unknown) {
  const body = JSON.stringify(reply ?? null);
  const recordId = (reply as { id?: string } | undefined)?.id;
  const whole = { body, recordId, expiresAt: later(context.now(), KEPT_MS + BASE_MS) };
  const base =
    recordId &&
    (await selectReplies(context)
      .where('recordId', '=', recordId)
      .where('expiresAt', '>=', later(context.now(), KEPT_MS))
      .orderBy('expiresAt', 'desc')
      .limit(1)
      .executeTakeFirst());
  if (!base) return whole;

  const difference = Buffer.from(createDelta<Uint8Array>(Buffer.from(base.body), Buffer.from(body))).toString(
    'base64',
  );
  if (difference.length > body.length * LARGEST_DIFFERENCE) return whole;
  return { body: difference, baseKey: base.key, expiresAt: base.expiresAt };
}

async function bodyOf(context: ProviderContext, { body, baseKey }: Tables['replies']) {
  if (!baseKey) return body;
  const base = await selectReplies(context).where('key', '=', baseKey).executeTakeFirstOrThrow();
  return Buffer.from(applyDelta<Uint8Array>(Buffer.from(base.body), Buffer.from(body, 'base64'))).toString();
}

/** Gives the stored reply for the request's key, or does the work and stores its reply in the same transaction. */
export async function replayOr<Result>(
  context: ProviderContext,
  { headers, method, url }: Pick<FastifyRequest, 'headers' | 'method' | 'url'>,
  work: () => Promise<Result>,
) {
  if (!headers['idempotency-key']) return work();
  const key = hashToken(String(headers['idempotency-key']));
  const request = `${method} ${url}`;

  const first = await selectReplies(context).where('key', '=', key).executeTakeFirst();
  if (first && first.request !== request) throw new Refusal(409, 'key_reused');
  if (first) return JSON.parse(await bodyOf(context, first)) as Result;

  const result = await work();
  await context.db
    .insertInto('replies')
    .values({ providerId: context.providerId, key, request, ...(await storedForm(context, result)) })
    .execute();
  return result;
}

/** Whether this is the first that we hear of `what` lately, for writes that keep no other trace of their sender. */
export async function isFirstReport({ db, providerId, now }: ProviderContext, what: string) {
  const noted = await db
    .insertInto('replies')
    .values({
      providerId,
      key: `report ${what}`,
      request: '',
      body: '',
      expiresAt: later(now(), DAY_MS / 24),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return noted !== undefined;
}

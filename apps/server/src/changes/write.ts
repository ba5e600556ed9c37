import { LAST_WRITE_HEADER, type Provider, writeName } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ProviderContext } from '../context';
import { Refusal, unauthorised } from '../http/refusal';
import { toProvider } from '../provider/store';
import { extendEra, holdsWrite, nameWrite, rememberWrite } from './eras';
import { replayOr } from './idempotency';

/** A context inside a write's transaction. */
export interface Write extends ProviderContext {
  provider: Provider;
  /** The place in the change feed for the row that this write saves. */
  seq: number;
  /** What the lineages of the records that it saves call this write. */
  name: string;
}

const raise = ({ db, providerId }: ProviderContext, by: number) =>
  db
    .updateTable('providers')
    .set((column) => ({ changeCounter: column('changeCounter', '+', by) }))
    .where('id', '=', providerId)
    .returningAll()
    .executeTakeFirst();

/** Takes further places in the feed for a write that saves many rows. */
export async function raiseCounter(write: Write, by: number) {
  const row = await raise(write, by);
  if (row) await extendEra(write, write.name, row.changeCounter);
  return row;
}

/**
 * Every change to a provider's records goes through here. Raising the counter first locks the provider's row until
 * the commit, so their writes run one at a time in any number of processes, and commit in the order of the feed.
 */
export async function write<Result>(
  context: ProviderContext,
  ifAccountGone: () => Refusal,
  work: (write: Write) => Promise<Result>,
) {
  const { name, result } = await context.db.transaction().execute(async (db) => {
    const row = await raise({ ...context, db }, 1);
    if (!row) throw ifAccountGone();
    const name = await nameWrite({ ...context, db }, row.changeCounter);
    // One reading of the clock, taken under the lock, decides expiry and dates all that the write saves.
    const now = context.now();
    const provider = toProvider(row, context);
    const current = { ...context, db, now: () => now, provider, seq: row.changeCounter, name };
    return { name, result: await work(current) };
  });
  rememberWrite(context.providerId, name);
  return result;
}

export const writeAsProvider = <Result>(request: FastifyRequest, work: (write: Write) => Promise<Result>) =>
  write(request.account, unauthorised, work);

const lastWritesSchema = z
  .string()
  .transform((names) => names.split(','))
  .pipe(z.array(writeName).max(2))
  .default([]);

/** A signed-in provider's write that, repeated with the same Idempotency-Key, gets the first reply. */
export const writeOnce = <Result>(request: FastifyRequest, work: (write: Write) => Promise<Result>) =>
  writeAsProvider(request, async (current) => {
    for (const lastWrite of lastWritesSchema.parse(request.headers[LAST_WRITE_HEADER]))
      if (!(await holdsWrite(current, lastWrite))) throw new Refusal(409, 'went_back');
    return replayOr(current, request, () => work(current));
  });

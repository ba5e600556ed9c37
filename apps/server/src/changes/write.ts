import type { Provider } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import type { ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import { toProvider } from '../provider/store';
import { replayOr } from './idempotency';

/** A context inside a write's transaction. */
export interface Write extends ProviderContext {
  provider: Provider;
  /** The place in the change feed for the row that this write saves. */
  seq: number;
}

export const raiseCounter = ({ db, providerId }: ProviderContext, by: number) =>
  db
    .updateTable('providers')
    .set((column) => ({ changeCounter: column('changeCounter', '+', by) }))
    .where('id', '=', providerId)
    .returningAll()
    .executeTakeFirst();

/**
 * Every change to a provider's records goes through here. Raising the counter first locks the provider's row until
 * the commit, so their writes run one at a time in any number of processes, and commit in the order of the feed.
 */
export function write<Result>(
  context: ProviderContext,
  ifAccountGone: () => Refusal,
  work: (write: Write) => Promise<Result>,
) {
  return context.db.transaction().execute(async (db) => {
    const row = await raiseCounter({ ...context, db }, 1);
    if (!row) throw ifAccountGone();
    // One reading of the clock, taken under the lock, decides expiry and dates all that the write saves.
    const now = context.now();
    return work({
      ...context,
      db,
      now: () => now,
      provider: toProvider(row, context),
      seq: row.changeCounter,
    });
  });
}

export const writeAsProvider = <Result>(request: FastifyRequest, work: (write: Write) => Promise<Result>) =>
  write(request.account, () => new Refusal(401, 'unauthorised'), work);

/** A signed-in provider's write that, repeated with the same Idempotency-Key, gets the first reply. */
export const writeOnce = <Result>(request: FastifyRequest, work: (write: Write) => Promise<Result>) =>
  writeAsProvider(request, (current) => replayOr(current, request, () => work(current)));

import type { Changes } from '@sales-proposal/core';
import { type ExpressionBuilder, sql } from 'kysely';
import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { loadProposals } from '../proposals/store';
import { loadProvider } from '../provider/store';
import { toService } from '../services/store';

const PAGE_SIZE = 250;
type FeedTable = 'services' | 'proposals' | 'deletions';

const between =
  (providerId: string, after: number, upTo: number) => (row: ExpressionBuilder<Tables, FeedTable>) =>
    row.and([row('providerId', '=', providerId), row('seq', '>', after), row('seq', '<=', upTo)]);

/** Where the page that starts after `after` ends, and how many changes lie beyond it. */
async function pageEnd({ db, providerId }: ProviderContext, after: number, head: number) {
  if (head - after <= PAGE_SIZE) return { upTo: head, remaining: 0 };
  const placesAfter = (start: number) => {
    const places = (table: FeedTable) =>
      db
        .selectFrom(table)
        .select('seq')
        .where(between(providerId, start, head));
    return places('services').unionAll(places('proposals')).unionAll(places('deletions'));
  };
  const last = await placesAfter(after)
    .orderBy('seq')
    .limit(1)
    .offset(PAGE_SIZE - 1)
    .executeTakeFirst();
  if (!last) return { upTo: head, remaining: 0 };
  const { remaining } = await db
    .selectFrom(placesAfter(last.seq).as('places'))
    .select(sql<number>`count(*)`.as('remaining'))
    .executeTakeFirstOrThrow();
  return { upTo: remaining > 0 ? last.seq : head, remaining };
}

/** A cursor is "epoch.counter". Restoring a backup changes the epoch, which starts every phone afresh. */
export async function readChanges(context: ProviderContext, since = ''): Promise<Changes> {
  const { db, providerId } = context;
  // The counter is read first. A row that changes after this moves beyond it, and comes with the next call.
  const head = await db
    .selectFrom(['providers', 'installation'])
    .select(['changeCounter', 'seq', 'feedEpoch'])
    .where('id', '=', providerId)
    .executeTakeFirstOrThrow(() => new Refusal(401, 'unauthorised'));

  const [epoch, counter] = since.split('.');
  const reset = epoch !== head.feedEpoch || Number(counter) > head.changeCounter;
  const after = reset ? 0 : Number(counter);
  const { upTo, remaining } = await pageEnd(context, after, head.changeCounter);
  const page = { reset, cursor: `${head.feedEpoch}.${upTo}`, remaining, now: context.now() };
  if (upTo === after) return { ...page, provider: null, services: [], proposals: [], deleted: [] };

  const inPage = between(providerId, after, upTo);
  return {
    ...page,
    // The brand comes with the first page wherever it stands, since no screen can draw without it.
    provider: head.seq > after ? await loadProvider(context) : null,
    services: (await db.selectFrom('services').selectAll().where(inPage).execute()).map(toService),
    proposals: await loadProposals(context, (query) => query.where(inPage)),
    deleted: await db.selectFrom('deletions').select(['kind', 'id']).where(inPage).execute(),
  };
}

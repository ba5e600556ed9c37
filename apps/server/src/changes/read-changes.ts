import { type FeedPage, readWriteName, toFlat } from '@sales-proposal/core';
import { sql } from 'kysely';
import type { ProviderContext } from '../context';
import { unauthorised } from '../http/refusal';
import { loadProposals } from '../proposals/store';
import { loadProvider } from '../provider/store';
import { readDeletion } from './deletions';
import { holdsWrite, latestEra } from './eras';
import { between, EMPTY_LISTS, FEED_TABLES, loadLists } from './kinds';

const PAGE_SIZE = 250;
const NEWEST_AT_ONCE = 30;
const NO_CHANGES = { ...EMPTY_LISTS, reset: false, remaining: 0, provider: null, deleted: [], newest: [] };

/** Where the page that starts after `after` ends, and how many changes lie beyond it. */
async function pageEnd({ db, providerId }: ProviderContext, after: number, head: number, limit: number) {
  if (head - after <= limit) return { upTo: head, remaining: 0 };
  const placesAfter = (start: number) =>
    FEED_TABLES.map((table) =>
      db
        .selectFrom(table)
        .select('seq')
        .where(between(providerId, start, head)),
    ).reduce((all, places) => all.unionAll(places));
  const last = await placesAfter(after)
    .orderBy('seq')
    .limit(1)
    .offset(limit - 1)
    .executeTakeFirst();
  if (!last) return { upTo: head, remaining: 0 };
  const { remaining } = await db
    .selectFrom(placesAfter(last.seq).as('places'))
    .select(sql<number>`count(*)`.as('remaining'))
    .executeTakeFirstOrThrow();
  return { upTo: remaining > 0 ? last.seq : head, remaining };
}

/** A cursor names a write. If the database lacks that write it has gone back in time, and the feed starts afresh. */
async function locate(context: ProviderContext, since: string) {
  const { changeCounter: head, seq: brandSeq } = await context.db
    .selectFrom('providers')
    .select(['changeCounter', 'seq'])
    .where('id', '=', context.providerId)
    .executeTakeFirstOrThrow(unauthorised);
  const reset = !(await holdsWrite(context, since));
  return { reset, after: reset ? 0 : readWriteName(since).counter, head, brandSeq };
}

const loadNewest = async (context: ProviderContext, ahead: ReturnType<typeof between>) =>
  (
    await loadProposals(context, (query) => query.where(ahead).orderBy('seq', 'desc').limit(NEWEST_AT_ONCE))
  ).map(toFlat);

async function readPage(context: ProviderContext, since: string, limit: number): Promise<FeedPage> {
  const { db, providerId } = context;
  const { reset, after, head, brandSeq } = await locate(context, since);
  const { upTo, remaining } = await pageEnd(context, after, head, limit);
  const inPage = between(providerId, after, upTo);
  const deleted = await db.selectFrom('deletions').select(['kind', 'id', 'lineage']).where(inPage).execute();
  return {
    reset,
    cursor: `${await latestEra(context)}.${upTo}`,
    remaining,
    now: context.now(),
    // The brand comes with the first page wherever it stands, since no screen can draw without it.
    provider: brandSeq > after ? await loadProvider(context) : null,
    ...(await loadLists(context, inPage)),
    deleted: deleted.map(readDeletion),
    newest: reset && remaining > 0 ? await loadNewest(context, between(providerId, upTo, head)) : [],
  };
}

export async function readChanges(
  context: ProviderContext,
  since = '',
  limit = PAGE_SIZE,
): Promise<FeedPage> {
  const { after, head } = await locate(context, since);
  if (after === head) return { ...NO_CHANGES, cursor: since, now: context.now() };
  // One snapshot: a row that changed between two of these reads would be missing from a feed that claims to be whole.
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => readPage({ ...context, db }, since, limit));
}

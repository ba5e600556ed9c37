import { type FeedPage, PLAIN_KIND_NAMES, RECORD_KINDS, type RecordKind, toFlat } from '@sales-proposal/core';
import type { ExpressionBuilder } from 'kysely';
import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { mapInSlices } from '../heavy-work/slices';
import { loadImages } from '../images/store';
import { loadProposals } from '../proposals/store';
import { loadRecords } from '../records/store';

/** The tables whose rows have a place in the feed. Every plain kind is in `records`. */
export const FEED_TABLES = ['records', 'proposals', 'images', 'deletions'] as const;
type FeedTable = (typeof FEED_TABLES)[number];

export const between =
  (providerId: string, after: number, upTo: number) => (row: ExpressionBuilder<Tables, FeedTable>) =>
    row.and([row('providerId', '=', providerId), row('seq', '>', after), row('seq', '<=', upTo)]);

type Lists = Pick<FeedPage, (typeof RECORD_KINDS)[RecordKind]['plural']>;

export const EMPTY_LISTS = Object.fromEntries(
  Object.values(RECORD_KINDS).map(({ plural }): [string, unknown[]] => [plural, []]),
) as Lists;

/** Each kind's records in one stretch of the feed. */
export async function loadLists(
  context: ProviderContext,
  inPage: ReturnType<typeof between>,
): Promise<Lists> {
  const lists = {
    ...EMPTY_LISTS,
    proposals: await mapInSlices(await loadProposals(context, (query) => query.where(inPage)), toFlat),
    images: await loadImages(context, (query) => query.where(inPage)),
  };
  for (const kind of PLAIN_KIND_NAMES)
    Object.assign(lists, {
      [RECORD_KINDS[kind].plural]: await loadRecords(context, kind, (query) => query.where(inPage)),
    });
  return lists;
}

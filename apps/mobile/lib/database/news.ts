import { type FlatProposal, type Instant, later } from '@sales-proposal/core';
import { readFeedState, readSetting } from './settings';
import { inList, insertRows, type Sql } from './sql';

/** The most important first. A further kind needs its line in `newsOf`, and its texts under `notifications`. */
export const NEWS_TYPES = ['authorised', 'replied', 'opened'] as const;

type NewsType = (typeof NEWS_TYPES)[number];

export interface NewsItem {
  proposalId: string;
  type: NewsType;
  /** Part of what tells items apart, so a signature given again after a restore is news again. */
  occurredAt: Instant;
}

function newsOf({
  id: proposalId,
  authorisedAt,
  cancelledAt,
  firstViewedAt,
  lastReply,
}: FlatProposal): NewsItem[] {
  const times = {
    authorised: authorisedAt,
    replied: (authorisedAt ?? cancelledAt) ? null : lastReply?.at,
    opened: authorisedAt ? null : firstViewedAt,
  };
  return NEWS_TYPES.flatMap((type) => (times[type] ? { proposalId, type, occurredAt: times[type] } : []));
}

/** Notes each item once, however often the feed brings its proposal. A first sync's are history, unless they followed a sign-out. */
export async function noteNews(
  sql: Sql,
  proposals: FlatProposal[],
  { isFirstSync }: { isFirstSync: boolean },
) {
  const heardUntil = isFirstSync ? await readSetting(sql, 'heardUntil') : undefined;
  const rows = proposals.flatMap(newsOf).map((item) => {
    const isHistory = isFirstSync && !(heardUntil && item.occurredAt > heardUntil);
    return { ...item, announced: isHistory, seen: isHistory };
  });
  await insertRows(sql, 'news', rows, 'IGNORE');
}

/** The time up to which this phone has announced everything, if it has ever synced. */
export async function readHeardUntil(sql: Sql) {
  const [earliest] = await readUnannounced(sql);
  if (earliest) return later(earliest.occurredAt, -1);
  return (await readFeedState(sql)).syncedAt ?? readSetting(sql, 'heardUntil');
}

export const readUnannounced = (sql: Sql) =>
  sql.all<NewsItem>`SELECT proposalId, type, occurredAt FROM news WHERE announced = 0 ORDER BY occurredAt`;

/** Gives the items that no other run has claimed, so that each is announced once whichever run finds it. */
export const claimNews = (sql: Sql, proposalIds: string[], { seen }: { seen: boolean }) =>
  sql.all<NewsItem>`
    UPDATE news SET announced = 1, seen = ${Number(seen)} WHERE announced = 0 AND proposalId ${inList(proposalIds)}
    RETURNING proposalId, type, occurredAt`;

export const readUnseen = (sql: Sql) =>
  sql.all<NewsItem>`SELECT proposalId, type, occurredAt FROM news WHERE seen = 0 AND announced = 1`;

export const markSeen = (sql: Sql, proposalIds: string[]) =>
  sql.run`UPDATE news SET seen = 1 WHERE announced = 1 AND proposalId ${inList(proposalIds)}`;

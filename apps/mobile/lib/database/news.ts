import type { FlatProposal } from '@sales-proposal/core';
import { insertRows, type Sql } from './sql';

interface NewsItem {
  proposalId: string;
  type: 'opened' | 'authorised';
}

/** Notes each first open and signature once, however often the feed brings its proposal. */
export function noteNews(sql: Sql, proposals: FlatProposal[], { announced }: { announced: boolean }) {
  const items = proposals
    .filter((proposal) => proposal.firstViewedAt ?? proposal.authorisedAt)
    .map((proposal) => ({
      proposalId: proposal.id,
      type: proposal.authorisedAt ? 'authorised' : 'opened',
      // After a backup is restored, a client may sign again what the server has forgotten. That is news again.
      occurredAt: proposal.authorisedAt ?? proposal.firstViewedAt,
      announced,
    }));
  return insertRows(sql, 'news', items, 'IGNORE');
}

/** One item a proposal: once it is signed, its opening is no longer news. */
export const readUnannounced = (sql: Sql) =>
  sql.all<NewsItem>`SELECT proposalId, min(type) AS type FROM news WHERE announced = 0 GROUP BY proposalId`;

export const markAnnounced = (sql: Sql, { proposalId, type }: NewsItem) =>
  sql.run`UPDATE news SET announced = 1 WHERE proposalId = ${proposalId} AND type IN (${type}, 'opened')`;

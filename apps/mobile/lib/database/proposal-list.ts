import { EXPIRING_STATUSES, type Instant, searchWords, type Span, type Status } from '@sales-proposal/core';
import type { Sql } from './database';
import type { Summary } from './summaries';

/** A summary's status at the instant bound to its one parameter. */
const STATUS_AT = `CASE WHEN stage IN ('${EXPIRING_STATUSES.join("', '")}') AND expiresAt <= ? THEN 'expired' ELSE stage END`;

export interface ListFilter {
  span: Span;
  status: Status | null;
  search: string;
  /** Only proposals in this currency. */
  currency?: string;
}

type SyncMark = 'waiting' | 'refused' | null;

export type ListedProposal = Pick<
  Summary,
  'id' | 'title' | 'clientName' | 'currency' | 'total' | 'sentAt' | 'activity' | 'activityAt'
> & {
  status: Status;
  syncMark: SyncMark;
  hasUnfinishedEdit: number;
};

const LISTED = `
  SELECT id, title, clientName, currency, total, sentAt, activity, activityAt, ${STATUS_AT} AS status,
    (SELECT iif(refusal IS NULL, 'waiting', 'refused') FROM queue WHERE kind = 'proposal' AND queue.id = summaries.id) AS syncMark,
    EXISTS (SELECT 1 FROM wizards WHERE proposalId = summaries.id AND content IS NOT NULL) AS hasUnfinishedEdit
  FROM summaries`;

const startingWords = (column: string, words: string[]) =>
  words.map(() => `AND instr(' ' || ${column}, ' ' || ?)`).join(' ');

/** Latest activity first. A negative limit means all. */
export function listProposals(
  sql: Sql,
  { span, status, search, currency }: ListFilter,
  now: Instant,
  limit: number,
) {
  const words = searchWords(search);
  return sql.all<ListedProposal>(
    `${LISTED} INDEXED BY summariesByActivity
     WHERE datedAt >= ? AND datedAt < ? ${status ? 'AND status = ?' : ''} ${currency ? 'AND currency = ?' : ''}
       ${startingWords('searchText', words)}
     ORDER BY activityAt DESC, id DESC LIMIT ?`,
    ...[now, span.from, span.to, status ?? [], currency ?? [], words, limit].flat(),
  );
}

export const readListed = async (sql: Sql, id: string, now: Instant) =>
  (await sql.all<ListedProposal>(`${LISTED} WHERE id = ?`, now, id))[0];

/** The latest proposal of each client who matches, most recent first. */
export async function latestPerClient(sql: Sql, search: string, exceptId: string, limit: number) {
  const words = searchWords(search);
  const rows = await sql.all<{ id: string }>(
    `SELECT id, max(activityAt) AS latest FROM summaries WHERE clientName <> '' AND id <> ? ${startingWords('clientText', words)}
     GROUP BY clientText ORDER BY latest DESC LIMIT ?`,
    exceptId,
    ...words,
    limit,
  );
  return rows.map((row) => row.id);
}

/** The proposals for the same client as this one, most recent first. */
export async function proposalsOfSameClient(sql: Sql, id: string, exceptId: string, limit: number) {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM summaries WHERE clientName <> '' AND id <> ?
       AND clientText = (SELECT clientText FROM summaries WHERE id = ?) ORDER BY activityAt DESC LIMIT ?`,
    exceptId,
    id,
    limit,
  );
  return rows.map((row) => row.id);
}

/** Any few proposals in a currency, unordered, so that a long history costs nothing. */
export const someProposalsIn = (sql: Sql, currency: string, limit: number) =>
  sql.all<Pick<Summary, 'id' | 'sentAt'>>(
    'SELECT id, sentAt FROM summaries WHERE currency = ? LIMIT ?',
    currency,
    limit,
  );

export const hasProposals = async (sql: Sql) => (await sql.all('SELECT 1 FROM summaries LIMIT 1')).length > 0;

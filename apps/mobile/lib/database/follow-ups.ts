import { DAY_MS, type Instant, later } from '@sales-proposal/core';
import { insertRows, type Sql } from './database';
import type { Summary } from './summaries';

const EXPIRES_WITHIN_DAYS = 3;
const UNSIGNED_FOR_DAYS = 2;
const UNOPENED_FOR_DAYS = 3;
const SHOWN = 3;

export type FollowUp = Pick<Summary, 'id' | 'title' | 'clientName' | 'validUntil' | 'openCount'> & {
  reason: 'expiring' | 'unsigned' | 'unopened';
  /** When it was first opened, else when it was sent. */
  since: Instant;
};

/** The open proposals that most need a nudge, soonest to expire first. */
export function readFollowUps(sql: Sql, now: Instant) {
  const inDays = (days: number) => later(now, days * DAY_MS);
  return sql.all<FollowUp>(
    `SELECT id, title, clientName, validUntil, openCount, coalesce(firstViewedAt, sentAt) AS since,
       CASE WHEN expiresAt <= ? THEN 'expiring' WHEN firstViewedAt <= ? THEN 'unsigned'
            WHEN stage = 'sent' AND sentAt <= ? THEN 'unopened' END AS reason
     FROM summaries INDEXED BY summariesOpen
     WHERE stage IN ('sent', 'viewed') AND expiresAt > ? AND reason IS NOT NULL
       AND id NOT IN (SELECT proposalId FROM snoozes WHERE until > ?)
     ORDER BY expiresAt LIMIT ?`,
    ...[inDays(EXPIRES_WITHIN_DAYS), inDays(-UNSIGNED_FOR_DAYS), inDays(-UNOPENED_FOR_DAYS), now, now, SHOWN],
  );
}

export const snooze = (sql: Sql, proposalId: string, until: Instant) =>
  insertRows(sql, 'snoozes', [{ proposalId, until }]);

import { DAY_MS, type Instant, later } from '@sales-proposal/core';
import { insertRows, type Sql } from './sql';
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
  return sql.all<FollowUp>`
    SELECT id, title, clientName, validUntil, openCount, coalesce(firstViewedAt, sentAt) AS since,
      CASE WHEN expiresAt <= ${inDays(EXPIRES_WITHIN_DAYS)} THEN 'expiring'
           WHEN firstViewedAt <= ${inDays(-UNSIGNED_FOR_DAYS)} THEN 'unsigned'
           WHEN stage = 'sent' AND sentAt <= ${inDays(-UNOPENED_FOR_DAYS)} THEN 'unopened' END AS reason
    FROM summaries INDEXED BY summariesOpen
    WHERE stage IN ('sent', 'viewed') AND expiresAt > ${now} AND reason IS NOT NULL
      AND id NOT IN (SELECT proposalId FROM snoozes WHERE until > ${now})
    ORDER BY expiresAt LIMIT ${SHOWN}`;
}

export const snooze = (sql: Sql, proposalId: string, until: Instant) =>
  insertRows(sql, 'snoozes', [{ proposalId, until }]);

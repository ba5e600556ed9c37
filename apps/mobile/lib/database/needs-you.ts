import { DAY_MS, type Instant, later } from '@sales-proposal/core';
import { clause, type Sql } from './sql';
import type { Summary } from './summaries';

const EXPIRES_WITHIN_DAYS = 3;
const QUIET_FOR_DAYS = 2;
const UNOPENED_FOR_DAYS = 3;

/** Most urgent first. */
const REASONS = ['reply', 'returned', 'expiring', 'unsigned', 'unopened'] as const;
export type Reason = (typeof REASONS)[number];
export type ReminderReason = Exclude<Reason, 'reply' | 'returned'>;

export type Need = Pick<
  Summary,
  'id' | 'title' | 'clientName' | 'validUntil' | 'openCount' | 'replyKind' | 'replyText'
> & {
  reason: Reason;
  /** The client's last visit, else when it was sent. */
  since: Instant;
  /** When it comes back, if a mark rests it. */
  restsUntil: Instant | null;
};

/** Only the open proposals and those whose client has called are looked at, however long the history. */
function selectNeeds(now: Instant) {
  const inDays = (days: number) => later(now, days * DAY_MS);
  const answeredSince = (instant: ReturnType<typeof clause>) =>
    clause`EXISTS (SELECT 1 FROM marks WHERE proposalId = summaries.id AND at >= ${instant} AND type = 'answered')`;
  // A mark from before the last day gives way on it, also where an edit has since shortened the validity.
  const holdsOnLastDay = clause`(expiresAt > ${inDays(1)} OR unixepoch(at) >= unixepoch(expiresAt, '-1 day'))`;
  return clause`
    SELECT id, title, clientName, validUntil, openCount, replyKind, replyText, expiresAt, calledAt,
      iif(stage = 'viewed', activityAt, sentAt) AS since,
      CASE WHEN repliedAt IS NOT NULL AND NOT ${answeredSince(clause`repliedAt`)} THEN 0
           WHEN expiresAt <= ${now} THEN 1
           WHEN replyKind = 'decline' THEN NULL
           WHEN expiresAt <= ${inDays(EXPIRES_WITHIN_DAYS)} THEN 2
           WHEN stage = 'viewed' AND activityAt <= ${inDays(-QUIET_FOR_DAYS)} THEN 3
           WHEN stage = 'sent' AND sentAt <= ${inDays(-UNOPENED_FOR_DAYS)} THEN 4 END AS urgency,
      (SELECT max(until) FROM marks WHERE proposalId = summaries.id AND at >= coalesce(calledAt, '')
        AND until > ${now} AND ${holdsOnLastDay}) AS restsUntil
    FROM summaries WHERE urgency IS NOT NULL AND rowid IN (
      SELECT rowid FROM summaries INDEXED BY summariesOpen WHERE stage IN ('sent', 'viewed') AND expiresAt > ${now}
      UNION ALL
      SELECT rowid FROM summaries INDEXED BY summariesCalled
      WHERE calledAt IS NOT NULL AND expiresAt <= ${now} AND NOT ${answeredSince(clause`calledAt`)})`;
}

/** The proposals that wait for the provider, most urgent first, then those that rest. The counts ignore the limit. */
export async function readNeeds(sql: Sql, now: Instant, limit: number) {
  const rows = await sql.all<Omit<Need, 'reason'> & Record<'urgency' | 'due' | 'resting', number>>`
    SELECT *, sum(restsUntil IS NULL) OVER () AS due, count(restsUntil) OVER () AS resting FROM (${selectNeeds(now)})
    ORDER BY restsUntil, urgency, iif(urgency < 2, calledAt, NULL) DESC, expiresAt, id LIMIT ${limit}`;
  return {
    due: rows[0]?.due ?? 0,
    resting: rows[0]?.resting ?? 0,
    // Without the counts, a row that stays the same is not drawn again.
    rows: rows.map(({ urgency, due: _due, resting: _resting, ...row }): Need => ({
      ...row,
      reason: REASONS[urgency] ?? 'reply',
    })),
  };
}

export type Needs = Awaited<ReturnType<typeof readNeeds>>;

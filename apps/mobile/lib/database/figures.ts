import {
  fromHundredths,
  type Instant,
  recentMonths,
  type SentCounts,
  type Span,
  type Status,
  tally,
  type TallyGroup,
  EXPIRING_STATUSES,
} from '@sales-proposal/core';
import type { Sql } from './database';

const IN_SPAN = 'datedAt >= ? AND datedAt < ?';
/** What was sent in a period stays there when it is signed in a later one. */
const SENT_IN_SPAN = 'sentAt >= ? AND sentAt < ?';

export async function readTally(sql: Sql, span: Span, now: Instant, currency: string) {
  // Two passes in the index's own order are several times quicker than one that must sort by status.
  const groups = (lapsed: 0 | 1) => `
    SELECT stage, ${lapsed} AS lapsed, currency, count(*) AS count, CAST(sum(totalHundredths) AS TEXT) AS hundredths
    FROM summaries WHERE expiresAt ${lapsed ? '<=' : '>'} ? AND ${IN_SPAN} GROUP BY stage, currency`;
  const bounds = [now, span.from, span.to];
  const rows = await sql.all<Omit<TallyGroup, 'status'> & { stage: Status; lapsed: number }>(
    `${groups(0)} UNION ALL ${groups(1)}`,
    ...bounds,
    ...bounds,
  );
  const [sent = { sentCount: 0, signedCount: 0 }] = await sql.all<SentCounts>(
    `SELECT count(*) AS sentCount, count(*) FILTER (WHERE stage = 'authorised') AS signedCount FROM summaries WHERE ${SENT_IN_SPAN}`,
    span.from,
    span.to,
  );
  return tally(
    rows.map((row) => ({
      ...row,
      status: row.lapsed && EXPIRING_STATUSES.includes(row.stage) ? 'expired' : row.stage,
    })),
    sent,
    currency,
  );
}

/** The median of `count` times from sent to signed. */
export async function readMedianMsToSign(sql: Sql, span: Span, count: number) {
  if (count === 0) return null;
  const [row] = await sql.all<{ median: number }>(
    `SELECT avg(msToSign) AS median FROM (SELECT msToSign FROM summaries WHERE msToSign IS NOT NULL AND ${IN_SPAN} ORDER BY msToSign LIMIT ? OFFSET ?)`,
    span.from,
    span.to,
    2 - (count % 2),
    Math.floor((count - 1) / 2),
  );
  return row?.median ?? null;
}

export async function readMonthlyAuthorised(
  sql: Sql,
  count: number,
  now: Instant,
  { currency, timeZone }: { currency: string; timeZone: string },
) {
  const rows = await sql.all<{ firstDay: string; hundredths: string | null }>(
    `SELECT value ->> 'firstDay' AS firstDay, (
       SELECT CAST(sum(totalHundredths) AS TEXT) FROM summaries
       WHERE stage = 'authorised' AND currency = ? AND datedAt >= value ->> 'from' AND datedAt < value ->> 'to'
     ) AS hundredths FROM json_each(?)`,
    currency,
    JSON.stringify(recentMonths(count, now, timeZone)),
  );
  return rows.map(({ firstDay, hundredths }) => ({
    firstDay,
    total: fromHundredths(hundredths ?? '0', currency),
  }));
}

export type MonthTotal = Awaited<ReturnType<typeof readMonthlyAuthorised>>[number];

/** A signed proposal was seen, even if its open was never reported. */
export async function readFunnel(sql: Sql, span: Span) {
  const [funnel = { sent: 0, viewed: 0, authorised: 0 }] = await sql.all<
    Record<'sent' | 'viewed' | 'authorised', number>
  >(
    `SELECT count(sentAt) AS sent, count(coalesce(firstViewedAt, msToSign)) AS viewed, count(msToSign) AS authorised FROM summaries WHERE ${SENT_IN_SPAN}`,
    span.from,
    span.to,
  );
  return funnel;
}

export type ServiceOutcomes = { service: string; name: string } & Record<
  'offered' | 'reviewed' | 'added' | 'dropped' | 'signed',
  number
>;

/** Most offered first. Beside max(), SQLite takes the name from the row that holds the maximum: the latest. */
export const readServiceOutcomes = (sql: Sql, span: Span) =>
  sql.all<ServiceOutcomes>(
    `SELECT value ->> 'service' AS service, value ->> 'name' AS name, max(datedAt) AS latest, count(*) AS offered,
       sum(value ->> 'reviewed') AS reviewed, sum(value ->> 'added') AS added,
       sum(value ->> 'dropped') AS dropped, sum(value ->> 'signed') AS signed
     FROM summaries, json_each(lineFacts) WHERE ${SENT_IN_SPAN} GROUP BY service ORDER BY offered DESC, name`,
    span.from,
    span.to,
  );

import {
  fromHundredths,
  type Instant,
  recentMonths,
  type SentCounts,
  type Span,
  tally,
  type TallyGroup,
} from '@sales-proposal/core';
import { clause, type Sql } from './sql';

export const datedIn = ({ from, to }: Span) => clause`datedAt >= ${from} AND datedAt < ${to}`;

/** What was sent in a period stays there when it is signed in a later one. */
export const sentIn = ({ from, to }: Span) => clause`dealSentAt >= ${from} AND dealSentAt < ${to}`;

export async function readTally(sql: Sql, span: Span, now: Instant, currency: string) {
  // Two passes in the index's own order are several times quicker than one that must sort by validity.
  const groupsWhere = (lapsed: number, validity: ReturnType<typeof clause>) => clause`
    SELECT stage, ${lapsed} AS lapsed, currency, count(*) AS count, CAST(sum(totalHundredths) AS TEXT) AS hundredths
    FROM summaries WHERE ${validity} AND ${datedIn(span)} GROUP BY stage, currency`;
  const groups = await sql.all<TallyGroup>`
    ${groupsWhere(0, clause`expiresAt > ${now}`)} UNION ALL ${groupsWhere(1, clause`expiresAt <= ${now}`)}`;
  const [sent = { sentCount: 0, signedCount: 0 }] = await sql.all<SentCounts>`
    SELECT count(*) AS sentCount, count(*) FILTER (WHERE stage = 'authorised') AS signedCount
    FROM summaries WHERE ${sentIn(span)}`;
  return tally(groups, sent, currency);
}

/** The median of `count` times from sent to signed. */
export async function readMedianMsToSign(sql: Sql, span: Span, count: number) {
  if (count === 0) return null;
  const [row] = await sql.all<{ median: number }>`
    SELECT avg(msToSign) AS median FROM (
      SELECT msToSign FROM summaries WHERE msToSign IS NOT NULL AND ${datedIn(span)}
      ORDER BY msToSign LIMIT ${2 - (count % 2)} OFFSET ${Math.floor((count - 1) / 2)})`;
  return row?.median ?? null;
}

export async function readMonthlyAuthorised(
  sql: Sql,
  count: number,
  now: Instant,
  { currency, timeZone }: { currency: string; timeZone: string },
) {
  const rows = await sql.all<{ firstDay: string; hundredths: string | null }>`
    SELECT value ->> 'firstDay' AS firstDay, (
      SELECT CAST(sum(totalHundredths) AS TEXT) FROM summaries
      WHERE stage = 'authorised' AND currency = ${currency} AND datedAt >= value ->> 'from' AND datedAt < value ->> 'to'
    ) AS hundredths FROM json_each(${JSON.stringify(recentMonths(count, now, timeZone))})`;
  return rows.map(({ firstDay, hundredths }) => ({
    firstDay,
    total: fromHundredths(hundredths ?? '0', currency),
  }));
}

export type MonthTotal = Awaited<ReturnType<typeof readMonthlyAuthorised>>[number];

/** A deal was seen if any of its versions was. A signed one was seen, even if its open was never reported. */
export async function readFunnel(sql: Sql, span: Span) {
  const [funnel = { sent: 0, viewed: 0, authorised: 0 }] = await sql.all<
    Record<'sent' | 'viewed' | 'authorised', number>
  >`SELECT count(*) AS sent, count(*) FILTER (WHERE stage = 'authorised') AS authorised,
      count(*) FILTER (WHERE stage = 'authorised' OR firstViewedAt IS NOT NULL OR (version > 1 AND EXISTS (
        SELECT 1 FROM summaries AS other WHERE other.dealId = summaries.dealId AND other.firstViewedAt IS NOT NULL))) AS viewed
    FROM summaries WHERE ${sentIn(span)}`;
  return funnel;
}

export type ServiceOutcomes = { service: string; name: string } & Record<
  'offered' | 'reviewed' | 'added' | 'dropped' | 'signed',
  number
>;

/** Deals with one version. Lines that fared alike are counted together before any is parsed. */
const linesOfferedOnce = (span: Span) => clause`
  SELECT fact ->> 'service' AS service, fact ->> 'name' AS name, latest, times, fact ->> 'reviewed' AS reviewed,
    fact ->> 'added' AS added, fact ->> 'dropped' AS dropped, fact ->> 'signed' AS signed
  FROM (SELECT value AS fact, max(datedAt) AS latest, count(*) AS times FROM summaries, json_each(lineFacts)
    WHERE ${sentIn(span)} AND version = 1 GROUP BY value)`;

/** The other deals. What the client did with a service in any version counts once, and what was signed is the latest. */
const linesOfferedAgain = (span: Span) => clause`
  SELECT value ->> 'service' AS service, max(value ->> 'name'), deal.datedAt, 1, max(value ->> 'reviewed'),
    max(value ->> 'added'), max(value ->> 'dropped'), max(value ->> 'signed' AND summaries.id = deal.id)
  FROM (SELECT id, dealId, version, datedAt FROM summaries WHERE ${sentIn(span)} AND version > 1) AS deal
    CROSS JOIN summaries CROSS JOIN json_each(lineFacts)
  WHERE (summaries.id = deal.dealId OR (follows IS NOT NULL AND summaries.dealId = deal.dealId))
    AND summaries.version <= deal.version
  GROUP BY deal.id, service`;

/** Most offered first. Beside max(), SQLite takes the name from the row that holds the maximum: the latest. */
export const readServiceOutcomes = (sql: Sql, span: Span) => sql.all<ServiceOutcomes>`
  SELECT service, name, max(latest) AS latest, sum(times) AS offered, sum(times * reviewed) AS reviewed,
    sum(times * added) AS added, sum(times * dropped) AS dropped, sum(times * signed) AS signed
  FROM (${linesOfferedOnce(span)} UNION ALL ${linesOfferedAgain(span)}) GROUP BY service ORDER BY offered DESC, name`;

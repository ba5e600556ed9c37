import { type Instant, searchWords, type Span, type Status, STATUSES, statusOf } from '@sales-proposal/core';
import { OTHERS_SIGNED } from './agenda';
import { datedIn } from './figures';
import { clause, empty, idsOf, join, type Sql } from './sql';
import type { Summary } from './summaries';

const WHEN_LAPSED = join(
  STATUSES.map((stage) => clause`WHEN ${stage} THEN ${statusOf(stage, true)}`),
  ' ',
);

const statusAsOf = (now: Instant) => clause`iif(expiresAt <= ${now}, CASE stage ${WHEN_LAPSED} END, stage)`;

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
  | 'id'
  | 'title'
  | 'clientName'
  | 'currency'
  | 'total'
  | 'sentAt'
  | 'activity'
  | 'activityAt'
  | 'number'
  | 'version'
  | 'follows'
  | 'eventDate'
> & {
  status: Status;
  syncMark: SyncMark;
  hasUnfinishedEdit: number;
  /** It can still be signed, and another deal is signed for its day. */
  isDateTaken: number;
  /** The other of two versions that wait for the provider's choice. */
  rivalId: string | null;
};

const RIVAL_ID = clause`coalesce(
  (SELECT id FROM summaries AS original WHERE original.id = summaries.conflictsWith AND original.stage <> 'cancelled'),
  (SELECT id FROM summaries AS copy WHERE copy.conflictsWith = summaries.id AND summaries.stage <> 'cancelled'))`;

export const readRivalId = async (sql: Sql, id: string) =>
  (
    await sql.all<
      Pick<ListedProposal, 'rivalId'>
    >`SELECT ${RIVAL_ID} AS rivalId FROM summaries WHERE id = ${id}`
  )[0]?.rivalId;

const selectListed = (now: Instant) => clause`
  SELECT id, title, clientName, currency, total, sentAt, activity, activityAt, ${statusAsOf(now)} AS status,
    number, version, follows, eventDate, iif(booking = 'open' AND expiresAt > ${now}, ${OTHERS_SIGNED} > 0, 0) AS isDateTaken,
    (SELECT iif(refusal IS NULL, 'waiting', 'refused') FROM queue WHERE kind = 'proposal' AND queue.id = summaries.id) AS syncMark,
    EXISTS (SELECT 1 FROM wizards WHERE proposalId = summaries.id AND content IS NOT NULL) AS hasUnfinishedEdit,
    ${RIVAL_ID} AS rivalId
  FROM summaries`;

/** Each word of the search must start a word of the text. */
export const matching = (text: ReturnType<typeof clause>, search: string) =>
  join([empty, ...searchWords(search).map((word) => clause`AND instr(' ' || ${text}, ${` ${word}`})`)], ' ');

/** Latest activity first. A negative limit means all. */
export const listProposals = (
  sql: Sql,
  { span, status, search, currency }: ListFilter,
  now: Instant,
  limit: number,
) =>
  sql.all<ListedProposal>`
    ${selectListed(now)} INDEXED BY summariesByActivity
    WHERE ${datedIn(span)} ${status ? clause`AND status = ${status}` : empty}
      ${currency ? clause`AND currency = ${currency}` : empty} ${matching(clause`searchText`, search)}
    ORDER BY activityAt DESC, id DESC LIMIT ${limit}`;

export const readListed = async (sql: Sql, id: string, now: Instant) =>
  (await sql.all<ListedProposal>`${selectListed(now)} WHERE id = ${id}`)[0];

/** A version that a later one has replaced belongs to no period. */
export const IS_CURRENT = clause`datedAt <> ''`;

export const sameClientAs = (id: string) =>
  clause`clientName <> '' AND clientText = (SELECT clientText FROM summaries WHERE id = ${id})`;

export const listOfClient = (sql: Sql, proposalId: string, now: Instant, limit: number) =>
  sql.all<ListedProposal>`
    ${selectListed(now)} WHERE ${sameClientAs(proposalId)} AND ${IS_CURRENT}
    ORDER BY activityAt DESC, id DESC LIMIT ${limit}`;

/** The latest proposal of each client who matches, most recent first. */
export const latestPerClient = (sql: Sql, search: string, exceptId: string, limit: number) =>
  sql.all<{ id: string }>`
    SELECT id, max(activityAt) AS latest FROM summaries
    WHERE clientName <> '' AND id <> ${exceptId} ${matching(clause`clientText`, search)}
    GROUP BY clientText ORDER BY latest DESC LIMIT ${limit}`.then(idsOf);

/** The proposals for the same client as this one, most recent first. */
export const proposalsOfSameClient = (sql: Sql, id: string, exceptId: string, limit: number) =>
  sql.all<{ id: string }>`
    SELECT id FROM summaries WHERE ${sameClientAs(id)} AND id <> ${exceptId}
    ORDER BY activityAt DESC LIMIT ${limit}`.then(idsOf);

/** Any few proposals in a currency, unordered, so that a long history costs nothing. */
export const someProposalsIn = (sql: Sql, currency: string, limit: number) =>
  sql.all<
    Pick<Summary, 'id' | 'sentAt'>
  >`SELECT id, sentAt FROM summaries WHERE currency = ${currency} LIMIT ${limit}`;

export const countProposals = async (sql: Sql, upTo: number) =>
  (await sql.all`SELECT 1 FROM summaries WHERE ${IS_CURRENT} LIMIT ${upTo}`).length;

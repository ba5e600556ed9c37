import { type EventType, type FlatEvent, readEvent } from '@sales-proposal/core';
import type { RawValue } from 'sql-template-tag';
import { clause, insertRows, type Sql } from './sql';

async function selectEvents(sql: Sql, proposalId: string, narrowing: RawValue) {
  const rows = await sql.all<{ record: string }>`
    SELECT record FROM events WHERE proposalId = ${proposalId} ${narrowing}`;
  return rows.flatMap((row) => readEvent(JSON.parse(row.record)) ?? []);
}

export const readLatestEvents = (sql: Sql, proposalId: string, limit: number) =>
  selectEvents(sql, proposalId, clause`ORDER BY position DESC LIMIT ${limit}`);

export const firstEventOfType = async (sql: Sql, proposalId: string, type: EventType) =>
  (await selectEvents(sql, proposalId, clause`AND record ->> 'type' = ${type} ORDER BY position LIMIT 1`))[0];

export async function lastEventPosition(sql: Sql, proposalId: string) {
  const [last] = await sql.all<{ position: number | null }>`
    SELECT max(position) AS position FROM events WHERE proposalId = ${proposalId}`;
  return last?.position ?? 0;
}

export const saveEvents = (sql: Sql, events: FlatEvent[]) =>
  insertRows(
    sql,
    'events',
    events.map((record) => ({ proposalId: record.proposalId, position: record.position, record })),
  );

import { type FlatEvent, readEvent } from '@sales-proposal/core';
import { insertRows, type Sql } from './sql';

export async function readLatestEvents(sql: Sql, proposalId: string, limit: number) {
  const rows = await sql.all<{ record: string }>`
    SELECT record FROM events WHERE proposalId = ${proposalId} ORDER BY position DESC LIMIT ${limit}`;
  return rows.flatMap((row) => readEvent(JSON.parse(row.record)) ?? []);
}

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

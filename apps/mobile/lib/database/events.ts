import type { EventType, ViewEvent } from '@sales-proposal/core';
import { insertRows, type Sql } from './database';

async function selectEvents(sql: Sql, proposalId: string, clauses: string, value: string | number) {
  const rows = await sql.all<{ record: string }>(
    `SELECT record FROM events WHERE proposalId = ? ${clauses}`,
    proposalId,
    value,
  );
  return rows.map((row) => JSON.parse(row.record) as ViewEvent);
}

export const readLatestEvents = (sql: Sql, proposalId: string, limit: number) =>
  selectEvents(sql, proposalId, 'ORDER BY position DESC LIMIT ?', limit);

export const firstEventOfType = async (sql: Sql, proposalId: string, type: EventType) =>
  (await selectEvents(sql, proposalId, "AND record ->> 'type' = ? ORDER BY position LIMIT 1", type))[0];

export const lastEventPosition = async (sql: Sql, proposalId: string) =>
  (await readLatestEvents(sql, proposalId, 1))[0]?.position ?? 0;

export const saveEvents = (sql: Sql, events: ViewEvent[]) =>
  insertRows(
    sql,
    'events',
    events.map((record) => ({ proposalId: record.proposalId, position: record.position, record })),
  );

// What the phone knows of each record that the server gave it, deleted ones included, and whether the server still does.
import type { Lineage, LostVersion } from '@sales-proposal/core';
import { chunk } from 'es-toolkit';
import type { SyncedKind } from '@/lib/sync/kinds';
import { among, clause, inList, join, type Sql } from './sql';

/**
 * `unconfirmed`: a reply gave it, and the feed has yet to. `afresh`: the feed has started again, and has yet to bring it.
 * `lost`: the server lacks it, so it is to be sent back. `refused`: the server would not take it back.
 */
export type Doubt = 'unconfirmed' | 'afresh' | 'lost' | 'refused' | null;

export interface Held {
  id: string;
  deleted: boolean;
  doubt: Doubt;
  lineage?: Lineage;
  sentAt: string | null;
  authorisedAt: string | null;
}

export async function readHeld(sql: Sql, kind: SyncedKind, ids: string[]) {
  const rows = await sql.all<Omit<Held, 'deleted' | 'lineage'> & { deleted: number; lineage: string | null }>`
    SELECT id, deleted, doubt, record ->> 'lineage' AS lineage, record ->> 'sentAt' AS sentAt,
      record ->> 'authorisedAt' AS authorisedAt
    FROM confirmed WHERE kind = ${kind} AND id ${inList(ids)}`;
  return new Map(
    rows.map(({ deleted, lineage, ...row }): [string, Held] => [
      row.id,
      { ...row, deleted: deleted === 1, lineage: lineage ? (JSON.parse(lineage) as Lineage) : undefined },
    ]),
  );
}

/** By id, the latest write to the phone's copy of each record. A server that lacks it must take no change made on top of it. */
export async function lastWritesTo(sql: Sql, kind: SyncedKind, ids: string[], { evenDeleted = false } = {}) {
  const held = await readHeld(sql, kind, ids);
  return new Map(
    ids.flatMap((id): [string, string][] => {
      const last = held.get(id)?.deleted && !evenDeleted ? undefined : held.get(id)?.lineage?.writes.at(-1);
      return last ? [[id, last]] : [];
    }),
  );
}

const SAVED_AT_ONCE = 100;

/** Keeps records just as the server gave them, so that a later release finds the fields that this one passes over. */
export async function saveHeld(
  sql: Sql,
  kind: SyncedKind,
  versions: { id: string; record?: object; deletion?: Lineage; doubt: Doubt }[],
) {
  // Each record is bound as text of its own, since `insertRows` would have SQLite parse it.
  const rows = versions.map(
    ({ id, record, deletion, doubt }) =>
      clause`(${kind}, ${id}, ${doubt}, ${Number(!record)}, ${JSON.stringify(record ?? { lineage: deletion })})`,
  );
  for (const some of chunk(rows, SAVED_AT_ONCE))
    await sql.run`INSERT OR REPLACE INTO confirmed (kind, id, doubt, deleted, record) VALUES ${join(some)}`;
}

export const setDoubt = (sql: Sql, kind: SyncedKind, ids: string[], doubt: Doubt) =>
  sql.run`UPDATE confirmed SET doubt = ${doubt} WHERE kind = ${kind} AND id ${inList(ids)}`;

export const doubtAll = (sql: Sql) => sql.run`UPDATE confirmed SET doubt = 'afresh'`;

const AWAITED = clause`doubt IN ('unconfirmed', 'afresh')`;

export const awaitsFeed = async (sql: Sql) =>
  (await sql.all`SELECT 1 FROM confirmed WHERE ${AWAITED} LIMIT 1`).length > 0;

/** For the end of the feed: what it has not brought by now, the server lacks. */
export const markAwaitedLost = (sql: Sql) =>
  sql.all<{
    kind: SyncedKind;
    id: string;
  }>`UPDATE confirmed SET doubt = 'lost' WHERE ${AWAITED} RETURNING kind, id`;

/** Signatures and closed links come first, since until they are back a client can still sign. */
export const listLost = (sql: Sql, ids?: string[]) =>
  sql.all<{ kind: SyncedKind; id: string; size: number }>`
    SELECT kind, id, length(record) + (SELECT total(length(record)) FROM events WHERE proposalId = id) AS size
    FROM confirmed WHERE doubt = 'lost' ${among(ids)}
    ORDER BY coalesce(record ->> 'authorisedAt', record ->> 'cancelledAt') IS NULL, kind, record ->> 'createdAt'`;

export async function readLost(sql: Sql, ids: string[]): Promise<LostVersion[]> {
  const rows = await sql.all<{
    kind: LostVersion['kind'];
    id: string;
    deleted: number;
    record: string;
    events: string;
  }>`
    SELECT kind, id, deleted, record,
      (SELECT json_group_array(json(record)) FROM events WHERE proposalId = id) AS events
    FROM confirmed WHERE doubt = 'lost' AND id ${inList(ids)}`;
  return rows.map(({ kind, id, deleted, ...row }) => {
    const record = JSON.parse(row.record) as { id: string; lineage: Lineage };
    return deleted
      ? { kind, id, deletion: record.lineage }
      : { kind, id, record, events: JSON.parse(row.events) as unknown[] };
  });
}

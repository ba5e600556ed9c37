import type { Instant } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { type Change, combine, type Entry } from '@/lib/sync/change';
import { IN_LIST, insertRows, type Sql } from './database';

type QueueRow = Omit<Entry, 'change' | 'refusal'> & { change: string; refusal: string | null };

async function selectEntries(sql: Sql, clauses: string, ...values: (string | number)[]): Promise<Entry[]> {
  const rows = await sql.all<QueueRow>(
    `SELECT position, key, madeAt, sentAtCursor, refusal, change FROM queue ${clauses}`,
    ...values,
  );
  return rows.map((row) => ({
    ...row,
    change: JSON.parse(row.change) as Change,
    refusal: JSON.parse(row.refusal ?? 'null') as Entry['refusal'],
  }));
}

/** The queued changes to some records of a kind, or to all of them, oldest first. */
export const readEntries = (sql: Sql, kind: Change['kind'], ids?: string[]) =>
  selectEntries(
    sql,
    `WHERE kind = ? ${ids ? `AND id ${IN_LIST}` : ''} ORDER BY position`,
    kind,
    ...(ids ? [JSON.stringify(ids)] : []),
  );

export const readQueue = (sql: Sql, limit: number) =>
  selectEntries(sql, 'ORDER BY refusal IS NULL, position LIMIT ?', limit);

export async function nextToSend(sql: Sql, ids?: string[]) {
  const among = ids ? `AND id ${IN_LIST}` : '';
  return (
    await selectEntries(
      sql,
      `WHERE refusal IS NULL ${among} ORDER BY position LIMIT 1`,
      ...(ids ? [JSON.stringify(ids)] : []),
    )
  )[0];
}

export async function countEntries(sql: Sql) {
  const [counts = { waiting: 0, refused: 0 }] = await sql.all<{ waiting: number; refused: number }>(
    'SELECT count(*) - count(refusal) AS waiting, count(refusal) AS refused FROM queue',
  );
  return counts;
}

export const saveEntries = (sql: Sql, entries: (Omit<Entry, 'position'> & { position: number | null })[]) =>
  insertRows(
    sql,
    'queue',
    entries.map((entry) => ({ ...entry, kind: entry.change.kind, id: entry.change.id })),
  );

export const removeEntries = (sql: Sql, entries: Entry[]) =>
  sql.run(
    `DELETE FROM queue WHERE position ${IN_LIST}`,
    JSON.stringify(entries.map((entry) => entry.position)),
  );

/**
 * Queues changes of one kind, each to a different record. A change merges into the record's last entry, unless the
 * server may already have that one. So a record has at most two entries, and none waits behind a refused one.
 */
export async function enqueue(sql: Sql, changes: Change[], madeAt: Instant) {
  if (!changes[0]) return;
  const entries = await readEntries(
    sql,
    changes[0].kind,
    changes.map((change) => change.id),
  );
  const open = new Map(
    entries
      .filter((entry) => entry.sentAtCursor === null || entry.refusal)
      .map((entry) => [entry.change.id, entry]),
  );
  const cancelled: Entry[] = [];

  const fresh = changes.flatMap((made) => {
    const earlier = open.get(made.id);
    const change = earlier ? combine(earlier.change, made) : made;
    if (earlier && !change) cancelled.push(earlier);
    return change
      ? [
          {
            position: earlier?.position ?? null,
            key: randomUUID(),
            change,
            madeAt,
            sentAtCursor: null,
            refusal: null,
          },
        ]
      : [];
  });
  await saveEntries(sql, fresh);
  if (cancelled.length > 0) await removeEntries(sql, cancelled);
}

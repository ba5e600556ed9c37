import type { Instant } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { canMerge, type Change, combine, type Entry } from '@/lib/sync/change';
import { IN_LIST, insertRows, type Sql } from './database';

type QueueRow = Omit<Entry, 'change' | 'sent' | 'refusal'> & {
  change: string;
  sent: number;
  refusal: string | null;
};

async function selectEntries(sql: Sql, clauses: string, ...values: (string | number)[]): Promise<Entry[]> {
  const rows = await sql.all<QueueRow>(
    `SELECT position, key, madeAt, sent, refusal, change FROM queue ${clauses}`,
    ...values,
  );
  return rows.map((row) => ({
    ...row,
    sent: row.sent === 1,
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
    'SELECT count(DISTINCT iif(refusal IS NULL, kind || id, NULL)) AS waiting, count(refusal) AS refused FROM queue',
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

/** An entry that is yet to be sent. It has a key of its own, also when it takes another's place. */
export const waitingEntry = (change: Change, madeAt: Instant, position: number | null = null) => ({
  position,
  key: randomUUID(),
  change,
  madeAt,
  sent: false,
  refusal: null,
});

/** Queues changes of one kind, each to a different record. Each merges into its record's last entry where it may. */
export async function enqueue(sql: Sql, changes: Change[], madeAt: Instant) {
  if (!changes[0]) return;
  const ids = changes.map((change) => change.id);
  const lastEntries = new Map(
    (await readEntries(sql, changes[0].kind, ids)).map((entry) => [entry.change.id, entry]),
  );
  const cancelled: Entry[] = [];

  const fresh = changes.flatMap((made) => {
    const last = lastEntries.get(made.id);
    if (!last || !canMerge(last, made)) return waitingEntry(made, madeAt);
    const merged = combine(last.change, made);
    if (!merged) cancelled.push(last);
    return merged ? waitingEntry(merged, madeAt, last.position) : [];
  });
  await saveEntries(sql, fresh);
  if (cancelled.length > 0) await removeEntries(sql, cancelled);
}

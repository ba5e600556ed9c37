import { type Instant, upgrade, withFormat } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import type { RawValue } from 'sql-template-tag';
import { canMerge, type Change, combine, type Entry, standsApart } from '@/lib/sync/change';
import { KINDS, type SyncedKind } from '@/lib/sync/kinds';
import { among, clause, idsOf, inList, insertRows, type Sql } from './sql';

type QueueRow = Omit<Entry, 'change' | 'sent' | 'refusal'> & {
  change: string;
  sent: number;
  refusal: string | null;
};

/** A body is stored with its format. One from an earlier release gains no fields, so that sending it resets none. */
const storedChange = (change: Change) =>
  'body' in change ? { ...change, body: withFormat(change.body) } : change;

function readChange(stored: string) {
  const change = JSON.parse(stored) as Change;
  if (!('body' in change)) return change;
  return { ...change, body: upgrade(change.kind, KINDS[change.kind].change, change.body) } as Change;
}

async function selectEntries(sql: Sql, narrowing: RawValue): Promise<Entry[]> {
  const rows =
    await sql.all<QueueRow>`SELECT position, key, madeAt, sent, refusal, change FROM queue ${narrowing}`;
  return rows.map((row) => ({
    ...row,
    sent: row.sent === 1,
    change: readChange(row.change),
    refusal: JSON.parse(row.refusal ?? 'null') as Entry['refusal'],
  }));
}

/** The queued changes to some records of a kind, or to all of them, oldest first. */
export const readEntries = (sql: Sql, kind: SyncedKind, ids?: string[]) =>
  selectEntries(sql, clause`WHERE kind = ${kind} ${among(ids)} ORDER BY position`);

export const readQueue = (sql: Sql, limit: number) =>
  selectEntries(sql, clause`ORDER BY refusal IS NULL, position LIMIT ${limit}`);

export const readWaiting = (sql: Sql, limit: number, ids?: string[]) =>
  selectEntries(sql, clause`WHERE refusal IS NULL ${among(ids)} ORDER BY position LIMIT ${limit}`);

const stuck = (ids?: string[]) => clause`refusal ->> 'code' = 'keeps_failing' ${among(ids)}`;

export const hasStuckEntries = async (sql: Sql, ids?: string[]) =>
  (await sql.all`SELECT 1 FROM queue WHERE ${stuck(ids)} LIMIT 1`).length > 0;

export const retryStuckEntries = (sql: Sql, ids?: string[]) =>
  sql.all<
    Pick<Change, 'kind' | 'id'>
  >`UPDATE queue SET refusal = NULL WHERE ${stuck(ids)} RETURNING kind, id`;

export async function countEntries(sql: Sql) {
  const [counts = { waiting: 0, refused: 0 }] = await sql.all<{ waiting: number; refused: number }>`
    SELECT count(DISTINCT iif(refusal IS NULL, kind || id, NULL)) AS waiting, count(refusal) AS refused FROM queue`;
  return counts;
}

export const saveEntries = (sql: Sql, entries: (Omit<Entry, 'position'> & { position: number | null })[]) =>
  insertRows(
    sql,
    'queue',
    entries.map(({ change, ...entry }) => ({
      ...entry,
      change: storedChange(change),
      kind: change.kind,
      id: change.id,
    })),
  );

export const removeEntries = (sql: Sql, entries: Entry[]) =>
  sql.run`DELETE FROM queue WHERE position ${inList(entries.map((entry) => entry.position))}`;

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
  const lastEntries = new Map(
    (await readEntries(sql, changes[0].kind, idsOf(changes)))
      .filter((entry) => !standsApart(entry))
      .map((entry) => [entry.change.id, entry]),
  );
  const cancelled: Entry[] = [];

  const fresh = changes.flatMap((made) => {
    const last = lastEntries.get(made.id);
    if (!last || !canMerge(last, made)) return waitingEntry(made, madeAt);
    const merged = combine(last, made);
    if (!merged) cancelled.push(last);
    return merged ? waitingEntry(merged, madeAt, last.position) : [];
  });
  await saveEntries(sql, fresh);
  if (cancelled.length > 0) await removeEntries(sql, cancelled);
}

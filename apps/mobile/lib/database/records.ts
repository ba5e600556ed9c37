import { type ChangedKind, isShown } from '@/lib/sync/change';
import { KINDS, type Records, type SyncedKind } from '@/lib/sync/kinds';
import { readEntries } from './queue';
import { clause, empty, inList, insertRows, type Sql } from './sql';

export async function readConfirmed<Kind extends SyncedKind>(sql: Sql, kind: Kind, ids?: string[]) {
  const rows = await sql.all<{ record: string }>`
    SELECT record FROM confirmed WHERE kind = ${kind} ${ids ? clause`AND id ${inList(ids)}` : empty}`;
  return rows.map((row): Records[Kind] => KINDS[kind].read(JSON.parse(row.record)));
}

/** Keeps records just as the server gave them, so that a later release finds the fields that this one passes over. */
export const saveConfirmed = (sql: Sql, kind: SyncedKind, records: { id: string }[]) =>
  insertRows(
    sql,
    'confirmed',
    records.map((record) => ({ kind, id: record.id, record })),
  );

export const removeConfirmed = (sql: Sql, kind: SyncedKind, ids: string[]) =>
  sql.run`DELETE FROM confirmed WHERE kind = ${kind} AND id ${inList(ids)}`;

export const markAllStale = (sql: Sql) => sql.run`UPDATE confirmed SET stale = 1`;

export const readStale = (sql: Sql) =>
  sql.all<{ kind: SyncedKind; id: string }>`SELECT kind, id FROM confirmed WHERE stale = 1`;

/** Reads records as the provider sees them, with this phone's queued changes. */
export async function readRecords<Kind extends ChangedKind>(
  sql: Sql,
  kind: Kind,
  providerId: string,
  ids?: string[],
) {
  const records = new Map((await readConfirmed(sql, kind, ids)).map((record) => [record.id, record]));
  for (const entry of (await readEntries(sql, kind, ids)).filter(isShown)) {
    const changed = KINDS[kind].overlay(records.get(entry.change.id), entry, providerId);
    if (changed) records.set(changed.id, changed);
    else records.delete(entry.change.id);
  }
  return [...records.values()];
}

export const readProposals = (sql: Sql, providerId: string, ids?: string[]) =>
  readRecords(sql, 'proposal', providerId, ids);

export async function readProvider(sql: Sql) {
  const [confirmed] = await readConfirmed(sql, 'provider');
  if (!confirmed) return null;
  return (await readEntries(sql, 'provider'))
    .filter(isShown)
    .reduce((provider, entry) => KINDS.provider.overlay(provider, entry, provider.id) ?? provider, confirmed);
}

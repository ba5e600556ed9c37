import { type Change, type ChangedKind, isShown } from '@/lib/sync/change';
import { KINDS, type Records, type SyncedKind } from '@/lib/sync/kinds';
import { contentOf, mergesByField } from '@/lib/sync/seen';
import { readEntries } from './queue';
import { among, inList, type Sql } from './sql';

export async function readConfirmed<Kind extends SyncedKind>(sql: Sql, kind: Kind, ids?: string[]) {
  const rows = await sql.all<{ record: string }>`
    SELECT record FROM confirmed WHERE kind = ${kind} AND NOT deleted ${among(ids)}`;
  return rows.map((row): Records[Kind] => KINDS[kind].read(JSON.parse(row.record)));
}

export const removeConfirmed = (sql: Sql, kind: SyncedKind, ids: string[]) =>
  sql.run`DELETE FROM confirmed WHERE kind = ${kind} AND id ${inList(ids)}`;

/** Reads records as the provider sees them, with this phone's queued changes. */
export const readRecords = async <Kind extends ChangedKind>(
  sql: Sql,
  kind: Kind,
  providerId: string,
  ids?: string[],
) => withQueued(sql, kind, providerId, await readConfirmed(sql, kind, ids), ids);

export async function withQueued<Kind extends ChangedKind>(
  sql: Sql,
  kind: Kind,
  providerId: string,
  confirmed: Records[Kind][],
  ids?: string[],
) {
  const records = new Map(confirmed.map((record) => [record.id, record]));
  for (const entry of (await readEntries(sql, kind, ids)).filter(isShown)) {
    const changed = KINDS[kind].overlay(records.get(entry.change.id), entry, providerId);
    if (changed) records.set(changed.id, changed);
    else records.delete(entry.change.id);
  }
  return [...records.values()];
}

export const readProposals = (sql: Sql, providerId: string, ids?: string[]) =>
  readRecords(sql, 'proposal', providerId, ids);

/** Notes in each edit and deletion what its author saw of the record. */
export async function withSeen(sql: Sql, providerId: string, changes: Change[]): Promise<Change[]> {
  const needsIt = (change: Change) => mergesByField(change.kind) && change.action !== 'create';
  const unstated = changes.filter((change) => needsIt(change) && !change.seen);
  const [ids, kind] = [unstated.map(({ id }) => id), unstated[0]?.kind];
  const shown = new Map<string, object | null>();
  if (kind === 'provider') shown.set(providerId, await readProvider(sql));
  else if (kind)
    for (const record of await readRecords(sql, kind, providerId, ids)) shown.set(record.id, record);

  return changes.map((change) => {
    const seen = needsIt(change) && (change.seen ?? shown.get(change.id));
    return seen ? { ...change, seen: contentOf(change.kind, seen) } : change;
  });
}

export async function readProvider(sql: Sql) {
  const [confirmed] = await readConfirmed(sql, 'provider');
  if (!confirmed) return null;
  return (await readEntries(sql, 'provider'))
    .filter(isShown)
    .reduce((provider, entry) => KINDS.provider.overlay(provider, entry, provider.id) ?? provider, confirmed);
}

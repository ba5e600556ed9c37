import type { Proposal, Provider, Service } from '@sales-proposal/core';
import type { Entry } from '@/lib/sync/change';
import { isShown, overlayProposal, overlayProvider, overlayService } from '@/lib/sync/overlay';
import { IN_LIST, insertRows, type Sql } from './database';
import { readEntries } from './queue';
import { readSetting } from './settings';

interface Records {
  provider: Provider;
  service: Service;
  proposal: Proposal;
}
export type RecordKind = keyof Records;

export async function readConfirmed<Kind extends RecordKind>(sql: Sql, kind: Kind, ids?: string[]) {
  const rows = await sql.all<{ record: string }>(
    `SELECT record FROM confirmed WHERE kind = ? ${ids ? `AND id ${IN_LIST}` : ''}`,
    kind,
    ...(ids ? [JSON.stringify(ids)] : []),
  );
  return rows.map((row) => JSON.parse(row.record) as Records[Kind]);
}

export const saveConfirmed = (sql: Sql, kind: RecordKind, records: { id: string }[]) =>
  insertRows(
    sql,
    'confirmed',
    records.map((record) => ({ kind, id: record.id, record })),
  );

export const removeConfirmed = (sql: Sql, kind: RecordKind, ids: string[]) =>
  sql.run(`DELETE FROM confirmed WHERE kind = ? AND id ${IN_LIST}`, kind, JSON.stringify(ids));

export const markAllStale = (sql: Sql) => sql.run('UPDATE confirmed SET stale = 1');

export const readStale = (sql: Sql) =>
  sql.all<{ kind: RecordKind; id: string }>('SELECT kind, id FROM confirmed WHERE stale = 1');

/** Reads records as the provider sees them, with this phone's queued changes. */
const readerOf =
  <Kind extends 'service' | 'proposal'>(
    kind: Kind,
    overlay: (
      confirmed: Records[Kind] | undefined,
      entry: Entry,
      providerId: string,
    ) => Records[Kind] | undefined,
  ) =>
  async (sql: Sql, providerId: string, ids?: string[]) => {
    const records = new Map((await readConfirmed(sql, kind, ids)).map((record) => [record.id, record]));
    for (const entry of (await readEntries(sql, kind, ids)).filter(isShown)) {
      const changed = overlay(records.get(entry.change.id), entry, providerId);
      if (changed) records.set(changed.id, changed);
      else records.delete(entry.change.id);
    }
    return [...records.values()];
  };

export const readServices = readerOf('service', overlayService);
export const readProposals = readerOf('proposal', overlayProposal);

/** In the app `logoUrl` is a data URI, or null until the logo has been downloaded. */
export async function readProvider(sql: Sql) {
  const [confirmed] = await readConfirmed(sql, 'provider');
  if (!confirmed) return null;
  const logo = confirmed.logoUrl ? await readSetting(sql, 'logo') : undefined;
  const entries = [...(await readEntries(sql, 'provider')), ...(await readEntries(sql, 'logo'))];
  return entries
    .filter(isShown)
    .reduce(overlayProvider, { ...confirmed, logoUrl: logo?.url === confirmed.logoUrl ? logo.uri : null });
}

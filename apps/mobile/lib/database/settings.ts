import type { ImportChange, Instant } from '@sales-proposal/core';
import type { Typing } from '@/lib/proposals/typing';
import type { RecoveryNote } from '@/lib/sync/send-back';
import { insertRows, type Sql } from './sql';

export interface FeedState {
  cursor: string;
  /** When this phone last had everything. Null until its first sync ends. */
  syncedAt: Instant | null;
  /** The server's clock minus this phone's. */
  clockOffset: number;
  /** The format and the kinds of record that the app knew as it read up to the cursor. */
  known?: string;
}

interface Settings {
  feed: FeedState;
  /** When the account last signed out on this phone. What came later is news, even in a first sync. */
  heardUntil: Instant;
  /** What the server had lost, until the provider has seen it. */
  recovered: RecoveryNote[];
  /** A first Brand Setup that is yet to be saved: its fields as they were typed. */
  unfinishedBrand: object;
  /** The Dashboard's offer of a recovery code was closed. */
  declinedRecoveryCode: true;
  /** What it takes to undo the last import from this phone. */
  lastImport: ImportChange[];
  /** A wizard's loose text. It goes by the session, so that it follows the wizard into a copy. */
  [name: `typing/${string}`]: Partial<Typing & { format: number }>;
}

export async function readSetting<Name extends keyof Settings>(sql: Sql, name: Name) {
  const [row] = await sql.all<{ value: string }>`SELECT value FROM settings WHERE name = ${name}`;
  return row && (JSON.parse(row.value) as Settings[Name]);
}

export const writeSetting = <Name extends keyof Settings>(sql: Sql, name: Name, value: Settings[Name]) =>
  insertRows(sql, 'settings', [{ name, value: JSON.stringify(value) }]);

export const removeSetting = (sql: Sql, name: keyof Settings) =>
  sql.run`DELETE FROM settings WHERE name = ${name}`;

export const readFeedState = async (sql: Sql): Promise<FeedState> =>
  (await readSetting(sql, 'feed')) ?? { cursor: '', syncedAt: null, clockOffset: 0 };

import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import type { Database } from './tables';

export const sqliteFile = ({ dataDir }: Settings) => join(dataDir, 'proposals.sqlite');

export async function openSqlite(file: string): Promise<Database> {
  const { default: Sqlite } = await import('better-sqlite3');
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A signature that was acknowledged must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return migrate(new Kysely({ dialect: new SqliteDialect({ database }) }), 'blob');
}

async function openPostgres(connectionString: string): Promise<Database> {
  const { default: pg } = await import('pg');
  // Every bigint column holds a safe integer. Sums, which may not, are cast to text in their queries.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // An idle connection that breaks is replaced at the next query. Unheard, its error would end the process.
  pool.on('error', () => {});
  return migrate(new Kysely({ dialect: new PostgresDialect({ pool }) }), 'bytea');
}

export function openDatabase(settings: Settings): Promise<Database> {
  if (settings.databaseUrl) return openPostgres(settings.databaseUrl);
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(settings));
}

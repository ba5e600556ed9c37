import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { explain, OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import type { Database } from './tables';

export const sqliteFile = ({ dataDir }: Settings) => join(dataDir, 'proposals.sqlite');

/** For commands that, run in the wrong folder, must not start an empty installation there. */
export function existingSqliteFile(settings: Settings) {
  if (existsSync(sqliteFile(settings))) return sqliteFile(settings);
  throw new OperatorError(
    `There is no database in ${settings.dataDir}. Set DATA_DIR to the server's folder.`,
  );
}

/** What to do about an SQLite database that cannot be used. */
export function adviceOn(error: unknown) {
  const { code = '' } = error as NodeJS.ErrnoException;
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(code))
    return 'Set DATA_DIR to a new folder and restore a backup there.';
  if (/^(SQLITE_(FULL|IOERR)|ENOSPC)/.test(code)) return "Check that DATA_DIR's disk works and has room.";
  return 'Set DATA_DIR to a writable folder.';
}

export const openSqlite = async (file: string) => (await import('./sqlite')).connectSqlite(file);

/** Opens the database and brings it up to date. Only the driver in use is loaded. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const file = sqliteFile(settings);
  try {
    if (settings.databaseUrl) return await (await import('./postgres')).connectPostgres(settings.databaseUrl);
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    return await openSqlite(file);
  } catch (error) {
    if (settings.databaseUrl)
      throw explain(
        'Cannot use PostgreSQL',
        error,
        'Check that it is running and that DATABASE_URL is right.',
      );
    throw explain(`Cannot open ${file}`, error, adviceOn(error));
  }
}

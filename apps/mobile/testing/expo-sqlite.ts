// expo-sqlite's asynchronous API over better-sqlite3, so that tests run the app's real SQL on real files.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

export const defaultDatabaseDirectory = mkdtempSync(join(tmpdir(), 'proposals-phone-'));

export async function openDatabaseAsync(name) {
  const database = new Sqlite(join(defaultDatabaseDirectory, name));
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, values) => database.prepare(source).run(...values),
    getAllAsync: async (source, values) =>
      [...database.prepare(source).all(...values)].map((row) => ({ ...row })),
    closeAsync: async () => void database.close(),
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export const deleteDatabaseAsync = async (name) => rmSync(join(defaultDatabaseDirectory, name));

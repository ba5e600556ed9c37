// expo-sqlite's asynchronous API over better-sqlite3, so that tests run the app's real SQL on real files.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

export const defaultDatabaseDirectory = mkdtempSync(join(tmpdir(), 'proposals-phone-'));

export class Killed extends Error {}

const connections = new Map();

/** Lets a database run some more statements, and then drops its connection as the death of the app would. */
export function killAfter(name, statements) {
  connections.get(name).statementsLeft = statements;
}

export async function openDatabaseAsync(name) {
  const database = new Sqlite(join(defaultDatabaseDirectory, name));
  // No test cuts the power, so none needs to wait for the disk.
  database.pragma('synchronous = OFF');
  const connection = { statementsLeft: Infinity };
  connections.set(name, connection);

  function alive() {
    if (connection.statementsLeft-- > 0) return database;
    database.close();
    throw new Killed();
  }

  function prepare(source) {
    let statement;
    return {
      async executeAsync(values) {
        alive();
        statement ??= database.prepare(source);
        if (!statement.reader) statement.run(...values);
        const rows = statement.reader ? Array.from(statement.all(...values), (row) => ({ ...row })) : [];
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    };
  }

  return {
    execAsync: async (source) => void alive().exec(source),
    prepareAsync: async (source) => prepare(source),
    closeAsync: async () => void database.close(),
    async withTransactionAsync(task) {
      alive().exec('BEGIN');
      try {
        await task();
        alive().exec('COMMIT');
      } catch (error) {
        alive().exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export const deleteDatabaseAsync = async (name) => rmSync(join(defaultDatabaseDirectory, name));

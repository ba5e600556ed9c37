import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

type Value = string | number | null;

export interface Sql {
  run(statement: string, ...values: Value[]): Promise<unknown>;
  all<Row>(statement: string, ...values: Value[]): Promise<Row[]>;
}

/** Matches a list bound as one JSON value: `WHERE id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Writes many rows in one statement, since each statement is a round trip to another thread. Nested values become JSON. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: object[],
  onConflict: 'REPLACE' | 'IGNORE' = 'REPLACE',
) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const values = columns.map((column) => `value ->> '${column}'`);
  await sql.run(
    `INSERT OR ${onConflict} INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    JSON.stringify(rows),
  );
}

export async function openDatabase(name: string) {
  const sqlite = await openDatabaseAsync(name);
  const sql: Sql = {
    run: (statement, ...values) => sqlite.runAsync(statement, values),
    all: (statement, ...values) => sqlite.getAllAsync(statement, values),
  };
  // There is one connection, so a statement run during another's transaction would become part of it.
  const turn = new Mutex();

  const transaction = <Result>(work: (sql: Sql) => Promise<Result>) =>
    turn.runExclusive(async () => {
      let result: Result | undefined;
      await sqlite.withTransactionAsync(async () => {
        result = await work(sql);
      });
      return result as Result;
    });

  await sqlite.execAsync(
    'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY',
  );
  const [{ user_version: version } = { user_version: 0 }] = await sql.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version < MIGRATIONS.length) {
    await transaction(() =>
      sqlite.execAsync(`${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length}`),
    );
  }

  return {
    transaction,
    read: <Result>(work: (sql: Sql) => Promise<Result>) => turn.runExclusive(() => work(sql)),
    /** `erase` may be a question to the database. No write can come between its answer and the erasing. */
    close: ({ erase }: { erase: boolean | ((sql: Sql) => Promise<boolean>) }) =>
      turn.runExclusive(async () => {
        const mustErase = typeof erase === 'boolean' ? erase : await erase(sql);
        await sqlite.closeAsync();
        if (mustErase) await deleteDatabaseAsync(name);
      }),
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;

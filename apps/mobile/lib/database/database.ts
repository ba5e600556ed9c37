import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError } from './newer-database';
import type { Sql } from './sql';
import { keepStatements } from './statements';

/** `afterMigrating` runs in the migrations' transaction, so either all of an upgrade is kept or none. */
export async function openDatabase(name: string, afterMigrating: (sql: Sql) => Promise<void>) {
  const sqlite = await openDatabaseAsync(name);
  const { sql, close } = keepStatements(sqlite);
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

  const [stored] = await sql.all<{ user_version: number }>`PRAGMA user_version`;
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    await close();
    throw new NewerDatabaseError();
  }
  await sqlite.execAsync(
    'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY',
  );
  if (version < MIGRATIONS.length) {
    await transaction(async () => {
      for (const migrate of MIGRATIONS.slice(version)) await migrate(sqlite, sql);
      await afterMigrating(sql);
      await sqlite.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }

  return {
    transaction,
    read: <Result>(work: (sql: Sql) => Promise<Result>) => turn.runExclusive(() => work(sql)),
    /** `erase` may be a question to the database. No write can come between its answer and the erasing. */
    close: ({ erase }: { erase: boolean | ((sql: Sql) => Promise<boolean>) }) =>
      turn.runExclusive(async () => {
        const mustErase = typeof erase === 'boolean' ? erase : await erase(sql);
        await close();
        if (mustErase) await deleteDatabaseAsync(name);
      }),
  };
}

import Sqlite from 'better-sqlite3';
import { Kysely, type SqliteDatabase, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { watchFiles } from './file-watch';
import { migrate } from './migrate';
import { DialectWithReader } from './sqlite-dialect';
import type { Database } from './tables';

/** A connection as Kysely uses it. */
function forKysely(database: Sqlite.Database, assertInPlace: () => void, close: () => void): SqliteDatabase {
  // Kysely prepares each query anew, which costs more than running it.
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 100_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    prepare(sql) {
      if (!database.inTransaction || sql === 'commit') assertInPlace();
      return statements.memo(sql);
    },
    close,
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

export async function connectSqlite(file: string): Promise<Database> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A signature that was acknowledged must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const { assertInPlace, closeDatabase } = watchFiles(database);
  const writer = forKysely(database, assertInPlace, closeDatabase);

  // Kysely migrates SQLite outside a transaction, so a crash or a second process could leave half of the tables.
  database.exec('begin immediate');
  await migrate(new Kysely({ dialect: new SqliteDialect({ database: writer }) }), 'blob');
  database.exec('commit');

  const readOnly = new Sqlite(file, { readonly: true });
  const reader = forKysely(readOnly, assertInPlace, () => readOnly.close());
  const db: Database = new Kysely({ dialect: new DialectWithReader(reader, writer) });
  // Kysely closes only connections that it has used.
  await db.selectFrom('installation').select('feedEpoch').execute();
  return db;
}

import { renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

function withFile(file: string, options: Sqlite.Options, work: (database: Sqlite.Database) => void) {
  const database = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    work(database);
  } finally {
    database.close();
  }
}

/** Copies a database as of one instant, while others go on writing. The name appears only once the copy is whole. */
export function writeSnapshot(source: string, target: string) {
  const partial = `${target}.${process.pid}.partial`;
  try {
    withFile(source, { readonly: true }, (database) => database.prepare('vacuum into ?').run(partial));
    renameSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
}

/** Throws unless the file is an undamaged database of ours. */
export function checkSnapshot(file: string) {
  withFile(file, { readonly: true }, (database) => {
    const isWhole =
      database.pragma('integrity_check', { simple: true }) === 'ok' &&
      database.prepare('select feedEpoch from installation').get();
    if (!isWhole) throw new Sqlite.SqliteError('it is damaged', 'SQLITE_CORRUPT');
  });
}

/** Gives `live` the rows of `source`, which has the same format. A running server sees all of the change or none. */
export function replaceContents(live: string, source: string, keepAs?: string) {
  withFile(live, { timeout: 60_000 }, (database) => {
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = OFF');
    database.prepare('attach ? as source').run(source);
    const tables = database
      .prepare<[], string>(
        "select name from main.sqlite_schema where type = 'table' and name not like 'sqlite%'",
      )
      .pluck()
      .all();
    const replace = database.transaction(() => {
      // Taken under the write lock, so that the copy misses no write that the server has acknowledged.
      if (keepAs) writeSnapshot(live, keepAs);
      for (const table of tables)
        database.exec(
          `delete from main."${table}"; insert into main."${table}" select * from source."${table}"`,
        );
    });
    replace.immediate();
  });
}

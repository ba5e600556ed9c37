import { closeSync, openSync, readSync, statSync } from 'node:fs';
import type Sqlite from 'better-sqlite3';
import { isOutOfRoom } from './outage';

/** Places in the header of an SQLite file: https://www.sqlite.org/fileformat.html#the_database_header */
const HEADER = { length: 100, writeVersion: 18, userVersion: 60 };
const WAL_MODE = 2;

/** Numbers this opening in the file itself, so that a copy from an earlier run can be told from it. */
function countOpening(database: Sqlite.Database) {
  const count = () => Number(database.pragma('user_version', { simple: true }));
  try {
    database.transaction(() => database.pragma(`user_version = ${count() + 1}`)).immediate();
    database.pragma('wal_checkpoint(passive)');
  } catch (error) {
    if (!isOutOfRoom(error as NodeJS.ErrnoException)) throw error;
    // The clients' pages can still be served.
    console.error(`The disk of ${database.name} is full. Nothing can be saved until it has room.`);
  }
}

function identityOf(file: string) {
  const stats = statSync(file, { bigint: true, throwIfNoEntry: false });
  return stats && `${stats.dev} ${stats.ino}`;
}

/**
 * SQLite goes on writing to a file that was deleted, moved or copied over, and the next start finds none of those
 * writes. `assertInPlace` throws for as long as the database's path does not hold the files that were opened.
 */
export function watchFiles(database: Sqlite.Database) {
  countOpening(database);
  const file = database.name;
  const identities = () => [file, `${file}-wal`].map(identityOf).join();
  // Kept open, since closing any descriptor of a file drops the process's locks on it.
  const descriptor = openSync(file, 'r');
  const header = Buffer.alloc(HEADER.length);
  function lastOpening() {
    const isWhole = readSync(descriptor, header, { position: 0 }) === HEADER.length;
    // A backup is not in WAL mode.
    return isWhole && header[HEADER.writeVersion] === WAL_MODE ? header.readInt32BE(HEADER.userVersion) : -1;
  }

  const opened = { identities: identities(), opening: lastOpening() };
  const isOverwritten = () => lastOpening() < opened.opening;
  const isMoved = () => identities() !== opened.identities;
  let isReported = false;

  return {
    assertInPlace: () => {
      if (!isOverwritten() && !isMoved()) return void (isReported = false);
      if (!isReported)
        console.error(
          isOverwritten()
            ? `${file} was overwritten while in use, so requests are refused. Stop the server, and restore a backup into a new DATA_DIR.`
            : `${file} was moved, deleted or replaced while in use, so requests are refused. Put it back, or restart the server to use what is there now.`,
        );
      isReported = true;
      throw Object.assign(new Error('The database file was replaced'), { code: 'SQLITE_READONLY_DBMOVED' });
    },

    closeDatabase: () => {
      // SQLite would leave the log behind, where it would damage the file that has taken this one's place.
      if (isMoved()) database.pragma('wal_checkpoint(truncate)');
      database.close();
      closeSync(descriptor);
    },
  };
}

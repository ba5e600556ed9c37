import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { adviceOn, existingSqliteFile } from '../database/open';
import { checkSnapshot, writeSnapshot } from '../database/snapshots';
import { explain, OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/** A failed copy does not say at which end it failed, so the database is tried alone. */
function explainFailure(error: unknown, live: string) {
  try {
    checkSnapshot(live);
  } catch (fault) {
    return explain(`No backup was made, since ${live} cannot be read`, fault, adviceOn(fault));
  }
  return explain(
    'No backup was made',
    error,
    'Name a file in a folder that exists, is writable and has room.',
  );
}

export function backup(settings: Settings, file: string) {
  if (settings.databaseUrl)
    throw new OperatorError('DATABASE_URL is set, and this command is for SQLite. Use pg_dump.');
  const live = existingSqliteFile(settings);
  const target = resolve(file);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Name a new file.`);
  try {
    writeSnapshot(live, target);
  } catch (error) {
    throw explainFailure(error, live);
  }
  console.log(`Backed up to ${target}`);
}

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { existingSqliteFile } from '../database/open';
import { writeSnapshot } from '../database/snapshots';
import { explain, OperatorError } from '../operator-error';
import type { Settings } from '../settings';

export function backup(settings: Settings, file: string) {
  if (settings.databaseUrl)
    throw new OperatorError('DATABASE_URL is set, and this command is for SQLite. Use pg_dump.');
  const live = existingSqliteFile(settings);
  const target = resolve(file);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Name a new file.`);
  try {
    writeSnapshot(live, target);
  } catch (error) {
    throw explain(
      'No backup was made',
      error,
      'Name a file in a folder that exists, is writable and has room.',
    );
  }
  console.log(`Backed up to ${target}`);
}

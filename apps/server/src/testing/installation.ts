import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import { createDatabase } from '../../../../scripts/lib/postgres';
import { afterFile } from './after-file';

const postgresUrl = inject('postgresUrl');
export const onPostgres = Boolean(postgresUrl);

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'proposals-test-'));
  afterFile(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The settings of an empty installation, on the database that this run is for. */
export const newInstallation = async () =>
  onPostgres ? { DATABASE_URL: await createDatabase(postgresUrl) } : { DATA_DIR: temporaryFolder() };

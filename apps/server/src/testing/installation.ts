import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { createDatabase } from '../../../../scripts/lib/postgres';

const postgresUrl = inject('postgresUrl');
export const onPostgres = Boolean(postgresUrl);

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function temporaryFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'proposals-test-')));
  return folders.at(-1);
}

/** The settings of an empty installation, on the database that this run is for. */
export const newInstallation = async () =>
  onPostgres ? { DATABASE_URL: await createDatabase(postgresUrl) } : { DATA_DIR: temporaryFolder() };

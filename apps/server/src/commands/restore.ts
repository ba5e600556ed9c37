import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openDatabase, openSqlite, sqliteFile } from '../database/open';
import { checkSnapshot, replaceContents, writeSnapshot } from '../database/snapshots';
import { explain, OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { randomToken } from '../tokens';

/** Makes a copy of the backup that is in today's format, with a new epoch so that no cached page outlives it. */
async function stage(backup: string, staged: string) {
  try {
    checkSnapshot(backup);
  } catch (error) {
    throw explain(`${backup} is not a whole backup`, error, 'Name a file that the backup command made.');
  }
  writeSnapshot(backup, staged);
  const db = await openSqlite(staged);
  await db.updateTable('installation').set({ feedEpoch: randomToken() }).execute();
  await db.destroy();
}

export async function restore(settings: Settings, file: string) {
  if (settings.databaseUrl)
    throw new OperatorError('DATABASE_URL is set, and this command is for SQLite. Use pg_restore.');
  const live = sqliteFile(settings);
  const stamp = new Date().toISOString().replace(/[:.]/g, '-');
  const keepAs = existsSync(live) ? join(settings.dataDir, `before-restore-${stamp}.sqlite`) : undefined;
  // On a new machine this makes the empty database that the backup then fills.
  await (await openDatabase(settings)).destroy();

  const workDir = mkdtempSync(join(settings.dataDir, 'restoring-'));
  try {
    const staged = join(workDir, 'staged.sqlite');
    await stage(resolve(file), staged);
    replaceContents(live, staged, keepAs);
  } catch (error) {
    throw explain('Nothing was restored', error, `Check that ${settings.dataDir} has room, and try again.`);
  } finally {
    rmSync(workDir, { recursive: true, force: true });
  }
  console.log(`Restored ${live}. Phones will send back what the backup lacks.`);
  if (keepAs) console.log(`What it held before is in ${keepAs}`);
}

import { type ColumnDataType, Migrator } from 'kysely';
import { initial } from './migrations/001-initial';
import type { Database } from './tables';

/** Brings a database up to date. `binary` is the one column type that the two databases name differently. */
export async function migrate(db: Database, binary: ColumnDataType): Promise<Database> {
  const migrations = { '001-initial': initial(binary) };
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error as Error;
}

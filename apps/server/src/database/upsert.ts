import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import { inSlices } from '../heavy-work/slices';
import type { Database, Tables } from './tables';

const KEYS = { records: ['providerId', 'kind', 'id'], proposals: ['providerId', 'id'] } as const;

/** Saves whole rows, replacing those that the provider already has under the same ids. */
export async function upsert(db: Database, table: keyof typeof KEYS, rows: Tables[typeof table][]) {
  const newValues = difference(Object.keys(rows[0] ?? {}), KEYS[table]).map(
    (column) => [column, sql.ref(`excluded.${column}`)] as const,
  );
  await inSlices(rows, (some) =>
    db
      .insertInto(table)
      .values(some)
      .onConflict((conflict) => conflict.columns(KEYS[table]).doUpdateSet(Object.fromEntries(newValues)))
      .execute(),
  );
}

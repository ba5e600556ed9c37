import { sql } from 'kysely';
import type { Database, Tables } from './tables';

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

/** Saves whole rows, replacing those that the provider already has under the same ids. */
export async function upsert(db: Database, table: 'services' | 'proposals', rows: Tables[typeof table][]) {
  const newValues = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'providerId' && column !== 'id')
    .map((column) => [column, sql.ref(`excluded.${column}`)] as const);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict.columns(['providerId', 'id']).doUpdateSet(Object.fromEntries(newValues)),
      )
      .execute();
  }
}

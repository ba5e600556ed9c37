import clause, { empty, raw, type RawValue } from 'sql-template-tag';

export { clause };
export { empty, join } from 'sql-template-tag';

/** Both are template tags. Each value is bound as a parameter, unless it is a `clause`. */
export interface Sql {
  run(text: readonly string[], ...values: RawValue[]): Promise<unknown>;
  all<Row>(text: readonly string[], ...values: RawValue[]): Promise<Row[]>;
}

/** Binds a list of any length as one value: `WHERE id ${inList(ids)}`. */
export const inList = (values: readonly (string | number)[]) =>
  clause`IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

/** Narrows a `WHERE` to some ids, if any are given. */
export const among = (ids?: string[]) => (ids ? clause`AND id ${inList(ids)}` : empty);

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** Writes many rows in one statement, since each statement is a round trip to another thread. Nested values become JSON. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: object[],
  onConflict: 'REPLACE' | 'IGNORE' = 'REPLACE',
) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const lists = JSON.stringify(rows.map((row) => columns.map((column) => row[column as keyof object])));
  // Without the first step, SQLite would write out and parse a row's JSON again for each of its columns.
  await sql.run`
    WITH given AS MATERIALIZED (SELECT jsonb(value) AS list FROM json_each(${lists}))
    INSERT OR ${raw(onConflict)} INTO ${raw(table)} (${raw(columns.join())})
    SELECT ${raw(columns.map((_, index) => `list ->> ${index}`).join())} FROM given`;
}

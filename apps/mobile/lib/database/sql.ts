import clause, { join, raw, type RawValue } from 'sql-template-tag';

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

/** Writes many rows in one statement, since each statement is a round trip to another thread. Nested values become JSON. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: object[],
  onConflict: 'REPLACE' | 'IGNORE' = 'REPLACE',
) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  await sql.run`
    INSERT OR ${raw(onConflict)} INTO ${raw(table)} (${join(columns.map(raw))})
    SELECT ${join(columns.map((column) => clause`value ->> ${column}`))} FROM json_each(${JSON.stringify(rows)})`;
}

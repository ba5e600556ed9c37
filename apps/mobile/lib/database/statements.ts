import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import { clause, type Sql } from './sql';

/** Runs SQL, and prepares each text only once: preparing and finalising are each a round trip to another thread. */
export function keepStatements(sqlite: SQLiteDatabase) {
  /** A statement has one cursor, so it leaves this pool while it runs. */
  const idle = new Map<string, SQLiteStatement[]>();

  async function all<Row>(...template: Parameters<Sql['all']>) {
    const { sql: source, values } = clause(...template);
    const statement = idle.get(source)?.pop() ?? (await sqlite.prepareAsync(source));
    try {
      const rows = await (await statement.executeAsync<Row>(values as SQLiteBindValue[])).getAllAsync();
      idle.set(source, [...(idle.get(source) ?? []), statement]);
      return rows;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  const sql: Sql = { all, run: all };
  return {
    sql,
    close: async () => {
      await Promise.all([...idle.values()].flat().map((statement) => statement.finalizeAsync()));
      idle.clear();
      await sqlite.closeAsync();
    },
  };
}

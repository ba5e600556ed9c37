import { type Kysely, type Migration, sql } from 'kysely';

type Database = Kysely<Record<string, { record: string }>>;

export const lineage: Migration = {
  async up(db: Database) {
    await db.schema
      .createTable('eras')
      .addColumn('providerId', 'text', (column) =>
        column.notNull().references('providers.id').onDelete('cascade'),
      )
      .addColumn('era', 'text', (column) => column.notNull())
      .addColumn('firstSeq', 'bigint', (column) => column.notNull())
      .addColumn('lastSeq', 'bigint', (column) => column.notNull())
      .addPrimaryKeyConstraint('eras_key', ['providerId', 'era'])
      .execute();
    await db.schema
      .alterTable('deletions')
      .addColumn('lineage', 'text', (column) => column.notNull().defaultTo('{"writes":[],"edit":null}'))
      .execute();

    // Each record's last write so far belongs to era 0, so that a copy from an earlier backup is seen to be older.
    const record = sql<string>`'{"lineage":{"writes":["0.' || seq || '"],"edit":"0.' || seq || '"},' || substr(record, 2)`;
    for (const table of ['providers', 'records', 'proposals'])
      await db.updateTable(table).set({ record }).execute();
  },
};

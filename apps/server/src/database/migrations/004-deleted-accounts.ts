import type { Migration } from 'kysely';

export const deletedAccounts: Migration = {
  up: (db) =>
    db.schema
      .createTable('deletedAccounts')
      .addColumn('mark', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('deletedAccounts_key', ['mark'])
      .execute(),
};

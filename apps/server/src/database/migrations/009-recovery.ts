import type { Kysely, Migration } from 'kysely';

export const recovery: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema.alterTable('accounts').addColumn('recoveryHash', 'text').execute();
    await db.schema.alterTable('sessions').addColumn('startedAt', 'text').execute();
  },
};

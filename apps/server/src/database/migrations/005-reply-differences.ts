import type { Migration } from 'kysely';

export const replyDifferences: Migration = {
  async up(db) {
    await db.schema.alterTable('replies').addColumn('recordId', 'text').execute();
    await db.schema.alterTable('replies').addColumn('baseKey', 'text').execute();
    await db.schema
      .createIndex('replies_providerId_recordId')
      .on('replies')
      .columns(['providerId', 'recordId', 'expiresAt'])
      .execute();
  },
};

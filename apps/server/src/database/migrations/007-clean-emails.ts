// Version 0.1.0 stored an address with any invisible marks that were pasted with it. Signing in now drops them.
import { cleanContact } from '@sales-proposal/core';
import type { Kysely, Migration } from 'kysely';

type Database = Kysely<{ accounts: { id: string; email: string; sharedEmail: string | null } }>;

/** Where another account has the clean address already, the two share it, and their passwords tell them apart. */
export async function cleanStoredEmails(db: Database) {
  const accounts = await db.selectFrom('accounts').select(['id', 'email']).orderBy('id').execute();
  const taken = new Set(accounts.map(({ email }) => email));
  for (const { id, email } of accounts) {
    const clean = cleanContact(email).trim();
    if (clean === email) continue;
    await db
      .updateTable('accounts')
      .set(taken.has(clean) ? { sharedEmail: clean } : { email: clean })
      .where('id', '=', id)
      .execute();
    taken.add(clean);
  }
}

export const cleanEmails: Migration = {
  async up(db: Database) {
    await db.schema.alterTable('accounts').addColumn('sharedEmail', 'text').execute();
    await db.schema.createIndex('accounts_sharedEmail').on('accounts').column('sharedEmail').execute();
    await cleanStoredEmails(db);
  },
};

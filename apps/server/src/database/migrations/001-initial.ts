import type { ColumnDataType, CreateTableBuilder, Kysely, Migration } from 'kysely';
import { randomToken } from '../../tokens';

type Table = CreateTableBuilder<string, string>;

/** Adds columns of one type. A name that ends in "?" may be null. */
const columns = (type: ColumnDataType, names: string) => (table: Table) =>
  names
    .split(/\s+/)
    .reduce(
      (built, name) =>
        built.addColumn(name.replace('?', ''), type, (column) =>
          name.endsWith('?') ? column : column.notNull(),
        ),
      table,
    );

export const initial = (binary: ColumnDataType): Migration => ({
  async up(db: Kysely<{ installation: { secret: string; feedEpoch: string } }>) {
    const create = (name: string, key: string[], ...parts: ((table: Table) => Table)[]) =>
      parts
        .reduce<Table>((table, part) => part(table), db.schema.createTable(name))
        .addPrimaryKeyConstraint(`${name}_key`, key)
        .execute();
    const index = (table: string, ...names: string[]) =>
      db.schema
        .createIndex([table, ...names.slice(0, 2)].join('_'))
        .on(table)
        .columns(names);

    // Deleting a provider removes every record of theirs.
    const owned = (table: Table) =>
      table.addColumn('providerId', 'text', (column) =>
        column.notNull().references('providers.id').onDelete('cascade'),
      );

    await create('installation', ['secret'], columns('text', 'secret feedEpoch'));
    await db.insertInto('installation').values({ secret: randomToken(), feedEpoch: randomToken() }).execute();

    await create(
      'providers',
      ['id'],
      columns('text', 'id authSubject createdAt businessName primaryColor accentColor logoFile? logoShape?'),
      columns(
        'text',
        'currency taxRate? taxLabel contactPhone? contactEmail? defaultTerms? locale timeZone pushToken?',
      ),
      columns('integer', 'taxIncluded contactWhatsApp defaultValidityDays notifyOnEvents'),
      columns('bigint', 'seq changeCounter'),
    );
    await create('accounts', ['providerId'], owned, columns('text', 'id email passwordHash'));
    await index('accounts', 'email').unique().execute();
    await create('sessions', ['tokenHash'], owned, columns('text', 'tokenHash expiresAt'));
    await create(
      'guesses',
      ['account', 'address'],
      columns('text', 'account address expiresAt'),
      columns('integer', 'tries'),
    );
    await create('ownerTickets', ['tokenHash'], owned, columns('text', 'tokenHash publicToken expiresAt'));
    await create('images', ['file'], owned, columns('text', 'file'), columns(binary, 'bytes'));
    await create('replies', ['providerId', 'key'], owned, columns('text', 'key request expiresAt body'));
    for (const table of ['sessions', 'ownerTickets', 'images']) await index(table, 'providerId').execute();
    for (const table of ['sessions', 'replies']) await index(table, 'expiresAt').execute();

    // Phones make the ids, so they are unique only within a provider and can never collide with another's.
    await create(
      'services',
      ['providerId', 'id'],
      owned,
      columns('text', 'id name description? unitPrice unitLabel?'),
      columns('integer', 'defaultSelected required quantityFixed minQuantity? archived'),
      columns('bigint', 'sortOrder seq'),
    );
    await index('services', 'providerId', 'sortOrder', 'id').execute();

    await create(
      'proposals',
      ['providerId', 'id'],
      owned,
      columns('text', 'id publicToken stage createdAt updatedAt datedAt expiresAt'),
      columns('text', 'sentAt? firstViewedAt? authorisedAt? cancelledAt? lastEventAt? lastEventType?'),
      columns('bigint', 'seq totalHundredths'),
      columns('integer', 'revision openCount eventCount taxIncluded'),
      columns(
        'text',
        'currency taxRate? taxLabel discountRate? depositRate? subtotal discount tax total deposit',
      ),
      columns('text', 'clientName clientEmail? clientPhone? clientCompany? title eventDate? location?'),
      columns('text', 'validUntil locale timeZone duplicateOf? notes? terms? lines'),
    );
    await index('proposals', 'publicToken').unique().execute();
    await index('proposals', 'providerId', 'createdAt', 'id').execute();
    await index(
      'proposals',
      'providerId',
      'datedAt',
      'stage',
      'expiresAt',
      'currency',
      'sentAt',
      'totalHundredths',
    ).execute();

    await create(
      'authorisations',
      ['providerId', 'proposalId'],
      owned,
      columns('text', 'proposalId id signerName signerEmail totalAtSigning ipHash signedAt'),
      columns('text', 'agreement selectedLinesJson signatureSvg'),
    );
    await create(
      'events',
      ['providerId', 'proposalId', 'position'],
      owned,
      columns('text', 'proposalId id type sessionId occurredAt lineId? lineName? change?'),
      columns('integer', 'position selected? quantity?'),
    );
    await index('events', 'providerId', 'proposalId', 'sessionId', 'position').execute();

    await create(
      'deletions',
      ['providerId', 'kind', 'id'],
      owned,
      columns('text', 'kind id'),
      columns('bigint', 'seq'),
    );
    for (const table of ['services', 'proposals', 'deletions'])
      await index(table, 'providerId', 'seq').execute();
  },
});

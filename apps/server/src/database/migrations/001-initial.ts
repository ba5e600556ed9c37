import type { ColumnDataType, ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';
import { randomToken } from '../../tokens';

type EmptyDatabase = Kysely<{ installation: { secret: string; feedEpoch: string } }>;

const notNull = (column: ColumnDefinitionBuilder) => column.notNull();
/** Deleting a provider removes every record of theirs. */
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('providers.id').onDelete('cascade');

async function createAccountTables(db: EmptyDatabase, binary: ColumnDataType) {
  await db.schema
    .createTable('installation')
    .addColumn('secret', 'text', notNull)
    .addColumn('feedEpoch', 'text', notNull)
    .addPrimaryKeyConstraint('installation_key', ['secret'])
    .execute();
  await db.insertInto('installation').values({ secret: randomToken(), feedEpoch: randomToken() }).execute();

  await db.schema
    .createTable('providers')
    .addColumn('id', 'text', notNull)
    .addColumn('authSubject', 'text', notNull)
    .addColumn('createdAt', 'text', notNull)
    .addColumn('businessName', 'text', notNull)
    .addColumn('primaryColor', 'text', notNull)
    .addColumn('accentColor', 'text', notNull)
    .addColumn('logoFile', 'text')
    .addColumn('logoShape', 'text')
    .addColumn('currency', 'text', notNull)
    .addColumn('taxRate', 'text')
    .addColumn('taxLabel', 'text', notNull)
    .addColumn('contactPhone', 'text')
    .addColumn('contactEmail', 'text')
    .addColumn('defaultTerms', 'text')
    .addColumn('locale', 'text', notNull)
    .addColumn('timeZone', 'text', notNull)
    .addColumn('pushToken', 'text')
    .addColumn('taxIncluded', 'integer', notNull)
    .addColumn('contactWhatsApp', 'integer', notNull)
    .addColumn('defaultValidityDays', 'integer', notNull)
    .addColumn('notifyOnEvents', 'integer', notNull)
    .addColumn('seq', 'bigint', notNull)
    .addColumn('changeCounter', 'bigint', notNull)
    .addPrimaryKeyConstraint('providers_key', ['id'])
    .execute();

  await db.schema
    .createTable('accounts')
    .addColumn('providerId', 'text', owner)
    .addColumn('id', 'text', notNull)
    .addColumn('email', 'text', notNull)
    .addColumn('passwordHash', 'text', notNull)
    .addPrimaryKeyConstraint('accounts_key', ['providerId'])
    .execute();
  await db.schema.createIndex('accounts_email').on('accounts').column('email').unique().execute();

  await db.schema
    .createTable('sessions')
    .addColumn('providerId', 'text', owner)
    .addColumn('tokenHash', 'text', notNull)
    .addColumn('expiresAt', 'text', notNull)
    .addPrimaryKeyConstraint('sessions_key', ['tokenHash'])
    .execute();
  await db.schema.createIndex('sessions_providerId').on('sessions').column('providerId').execute();
  await db.schema.createIndex('sessions_expiresAt').on('sessions').column('expiresAt').execute();

  await db.schema
    .createTable('guesses')
    .addColumn('account', 'text', notNull)
    .addColumn('address', 'text', notNull)
    .addColumn('expiresAt', 'text', notNull)
    .addColumn('tries', 'integer', notNull)
    .addPrimaryKeyConstraint('guesses_key', ['account', 'address'])
    .execute();

  await db.schema
    .createTable('ownerTickets')
    .addColumn('providerId', 'text', owner)
    .addColumn('tokenHash', 'text', notNull)
    .addColumn('publicToken', 'text', notNull)
    .addColumn('expiresAt', 'text', notNull)
    .addPrimaryKeyConstraint('ownerTickets_key', ['tokenHash'])
    .execute();
  await db.schema.createIndex('ownerTickets_providerId').on('ownerTickets').column('providerId').execute();

  await db.schema
    .createTable('images')
    .addColumn('providerId', 'text', owner)
    .addColumn('file', 'text', notNull)
    .addColumn('bytes', binary, notNull)
    .addPrimaryKeyConstraint('images_key', ['file'])
    .execute();
  await db.schema.createIndex('images_providerId').on('images').column('providerId').execute();

  await db.schema
    .createTable('replies')
    .addColumn('providerId', 'text', owner)
    .addColumn('key', 'text', notNull)
    .addColumn('request', 'text', notNull)
    .addColumn('expiresAt', 'text', notNull)
    .addColumn('body', 'text', notNull)
    .addPrimaryKeyConstraint('replies_key', ['providerId', 'key'])
    .execute();
  await db.schema.createIndex('replies_expiresAt').on('replies').column('expiresAt').execute();
}

/** Phones make the ids, so they are unique only within a provider and can never collide with another's. */
async function createRecordTables(db: EmptyDatabase) {
  await db.schema
    .createTable('services')
    .addColumn('providerId', 'text', owner)
    .addColumn('id', 'text', notNull)
    .addColumn('name', 'text', notNull)
    .addColumn('description', 'text')
    .addColumn('unitPrice', 'text', notNull)
    .addColumn('unitLabel', 'text')
    .addColumn('defaultSelected', 'integer', notNull)
    .addColumn('required', 'integer', notNull)
    .addColumn('quantityFixed', 'integer', notNull)
    .addColumn('minQuantity', 'integer')
    .addColumn('archived', 'integer', notNull)
    .addColumn('sortOrder', 'bigint', notNull)
    .addColumn('seq', 'bigint', notNull)
    .addPrimaryKeyConstraint('services_key', ['providerId', 'id'])
    .execute();
  await db.schema
    .createIndex('services_providerId_sortOrder')
    .on('services')
    .columns(['providerId', 'sortOrder', 'id'])
    .execute();
  await db.schema
    .createIndex('services_providerId_seq')
    .on('services')
    .columns(['providerId', 'seq'])
    .execute();

  await db.schema
    .createTable('proposals')
    .addColumn('providerId', 'text', owner)
    .addColumn('id', 'text', notNull)
    .addColumn('publicToken', 'text', notNull)
    .addColumn('stage', 'text', notNull)
    .addColumn('createdAt', 'text', notNull)
    .addColumn('updatedAt', 'text', notNull)
    .addColumn('datedAt', 'text', notNull)
    .addColumn('expiresAt', 'text', notNull)
    .addColumn('sentAt', 'text')
    .addColumn('firstViewedAt', 'text')
    .addColumn('authorisedAt', 'text')
    .addColumn('cancelledAt', 'text')
    .addColumn('lastEventAt', 'text')
    .addColumn('lastEventType', 'text')
    .addColumn('seq', 'bigint', notNull)
    .addColumn('totalHundredths', 'bigint', notNull)
    .addColumn('revision', 'integer', notNull)
    .addColumn('openCount', 'integer', notNull)
    .addColumn('eventCount', 'integer', notNull)
    .addColumn('taxIncluded', 'integer', notNull)
    .addColumn('currency', 'text', notNull)
    .addColumn('taxRate', 'text')
    .addColumn('taxLabel', 'text', notNull)
    .addColumn('discountRate', 'text')
    .addColumn('depositRate', 'text')
    .addColumn('subtotal', 'text', notNull)
    .addColumn('discount', 'text', notNull)
    .addColumn('tax', 'text', notNull)
    .addColumn('total', 'text', notNull)
    .addColumn('deposit', 'text', notNull)
    .addColumn('clientName', 'text', notNull)
    .addColumn('clientEmail', 'text')
    .addColumn('clientPhone', 'text')
    .addColumn('clientCompany', 'text')
    .addColumn('title', 'text', notNull)
    .addColumn('eventDate', 'text')
    .addColumn('location', 'text')
    .addColumn('validUntil', 'text', notNull)
    .addColumn('locale', 'text', notNull)
    .addColumn('timeZone', 'text', notNull)
    .addColumn('duplicateOf', 'text')
    .addColumn('notes', 'text')
    .addColumn('terms', 'text')
    .addColumn('lines', 'text', notNull)
    .addPrimaryKeyConstraint('proposals_key', ['providerId', 'id'])
    .execute();
  await db.schema
    .createIndex('proposals_publicToken')
    .on('proposals')
    .column('publicToken')
    .unique()
    .execute();
  await db.schema
    .createIndex('proposals_providerId_createdAt')
    .on('proposals')
    .columns(['providerId', 'createdAt', 'id'])
    .execute();
  await db.schema
    .createIndex('proposals_providerId_datedAt')
    .on('proposals')
    .columns(['providerId', 'datedAt', 'stage', 'expiresAt', 'currency', 'sentAt', 'totalHundredths'])
    .execute();
  await db.schema
    .createIndex('proposals_providerId_seq')
    .on('proposals')
    .columns(['providerId', 'seq'])
    .execute();

  await db.schema
    .createTable('authorisations')
    .addColumn('providerId', 'text', owner)
    .addColumn('proposalId', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('signerName', 'text', notNull)
    .addColumn('signerEmail', 'text', notNull)
    .addColumn('totalAtSigning', 'text', notNull)
    .addColumn('ipHash', 'text', notNull)
    .addColumn('signedAt', 'text', notNull)
    .addColumn('agreement', 'text', notNull)
    .addColumn('selectedLinesJson', 'text', notNull)
    .addColumn('signatureSvg', 'text', notNull)
    .addPrimaryKeyConstraint('authorisations_key', ['providerId', 'proposalId'])
    .execute();

  await db.schema
    .createTable('events')
    .addColumn('providerId', 'text', owner)
    .addColumn('proposalId', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('type', 'text', notNull)
    .addColumn('sessionId', 'text', notNull)
    .addColumn('occurredAt', 'text', notNull)
    .addColumn('lineId', 'text')
    .addColumn('lineName', 'text')
    .addColumn('change', 'text')
    .addColumn('position', 'integer', notNull)
    .addColumn('selected', 'integer')
    .addColumn('quantity', 'integer')
    .addPrimaryKeyConstraint('events_key', ['providerId', 'proposalId', 'position'])
    .execute();
  await db.schema
    .createIndex('events_providerId_proposalId')
    .on('events')
    .columns(['providerId', 'proposalId', 'sessionId', 'position'])
    .execute();

  await db.schema
    .createTable('deletions')
    .addColumn('providerId', 'text', owner)
    .addColumn('kind', 'text', notNull)
    .addColumn('id', 'text', notNull)
    .addColumn('seq', 'bigint', notNull)
    .addPrimaryKeyConstraint('deletions_key', ['providerId', 'kind', 'id'])
    .execute();
  await db.schema
    .createIndex('deletions_providerId_seq')
    .on('deletions')
    .columns(['providerId', 'seq'])
    .execute();
}

export const initial = (binary: ColumnDataType): Migration => ({
  async up(db: EmptyDatabase) {
    await createAccountTables(db, binary);
    await createRecordTables(db);
  },
});

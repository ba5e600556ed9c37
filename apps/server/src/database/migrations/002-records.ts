// Moves each record's own fields from columns into one JSON column, still in the first format. Reading upgrades them.
import { omit, pick } from 'es-toolkit';
import type { Kysely, Migration } from 'kysely';
import { fingerprintOf } from '../../public/fingerprint';

type Row = Record<string, string | number | null>;
type Database = Kysely<Record<string, Row>>;

const ROWS_AT_ONCE = 500;
const FLAGS = ['taxIncluded', 'contactWhatsApp', 'notifyOnEvents', 'selected'];
const SERVICE_FLAGS = ['defaultSelected', 'required', 'quantityFixed', 'archived'];
const NESTED = ['lines', 'agreement', 'selectedLinesJson'];

const decode = (row: Row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]): [string, unknown] => {
      if (value === null) return [name, null];
      if (FLAGS.includes(name) || SERVICE_FLAGS.includes(name)) return [name, value === 1];
      return [name, NESTED.includes(name) ? JSON.parse(String(value)) : value];
    }),
  );

async function* rowsOf(db: Database, table: string, key: string[]) {
  const ordered = key.reduce((query, column) => query.orderBy(column), db.selectFrom(table).selectAll());
  for (let offset = 0; ; offset += ROWS_AT_ONCE) {
    const rows = await ordered.limit(ROWS_AT_ONCE).offset(offset).execute();
    yield* rows;
    if (rows.length < ROWS_AT_ONCE) return;
  }
}

interface Packing {
  key: string[];
  /** The other columns that stay, because queries use them. */
  kept: string[];
  toRecord: (row: Row) => object;
}

async function packRows(db: Database, table: string, { key, kept, toRecord }: Packing) {
  const { columns = [] } = (await db.introspection.getTables()).find(({ name }) => name === table) ?? {};
  await db.schema
    .alterTable(table)
    .addColumn('record', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  for await (const row of rowsOf(db, table, key)) {
    await db
      .updateTable(table)
      .set({ record: JSON.stringify(toRecord(omit(row, ['record']))) })
      .where((match) => match.and(pick(row, key)))
      .execute();
  }
  for (const { name } of columns.filter(({ name }) => !key.includes(name) && !kept.includes(name)))
    await db.schema.alterTable(table).dropColumn(name).execute();
}

async function moveServices(db: Database) {
  await db.schema
    .createTable('records')
    .addColumn('providerId', 'text', (column) =>
      column.notNull().references('providers.id').onDelete('cascade'),
    )
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('sortOrder', 'bigint', (column) => column.notNull())
    .addColumn('record', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('records_key', ['providerId', 'kind', 'id'])
    .execute();
  await db.schema.createIndex('records_in_feed').on('records').columns(['providerId', 'seq']).execute();
  await db.schema
    .createIndex('records_in_order')
    .on('records')
    .columns(['providerId', 'kind', 'sortOrder', 'id'])
    .execute();

  for await (const row of rowsOf(db, 'services', ['providerId', 'id'])) {
    const record = JSON.stringify(decode(omit(row, ['seq'])));
    await db
      .insertInto('records')
      .values({ ...pick(row, ['providerId', 'id', 'seq', 'sortOrder']), kind: 'service', record })
      .execute();
  }
  await db.schema.dropTable('services').execute();
}

export const records: Migration = {
  async up(db: Database) {
    await moveServices(db);

    const accountColumns = ['authSubject', 'createdAt', 'logoFile', 'logoShape', 'seq', 'changeCounter'];
    await packRows(db, 'providers', {
      key: ['id'],
      kept: accountColumns,
      toRecord: (row) => decode(omit(row, ['id', ...accountColumns])),
    });

    const derivedColumns = ['seq', 'stage', 'datedAt', 'totalHundredths'];
    await packRows(db, 'proposals', {
      key: ['providerId', 'id'],
      kept: [...derivedColumns, 'publicToken', 'createdAt', 'expiresAt', 'sentAt', 'currency'],
      toRecord: (row) => decode(omit(row, derivedColumns)),
    });

    await packRows(db, 'authorisations', {
      key: ['providerId', 'proposalId'],
      kept: [],
      toRecord(row) {
        const signed = decode(omit(row, ['providerId']));
        return { ...signed, fingerprint: fingerprintOf(signed) };
      },
    });

    await packRows(db, 'events', {
      key: ['providerId', 'proposalId', 'position'],
      kept: ['sessionId'],
      toRecord: (row) => decode(omit(row, ['providerId'])),
    });
  },
};

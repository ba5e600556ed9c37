// Makes each logo an image with an id. Its files keep their names, so its addresses keep working.
import { firstFormatLogoId } from '@sales-proposal/core';
import type { ColumnDataType, ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

type Database = Kysely<Record<string, Record<string, string | number | null>>>;

const notNull = (column: ColumnDefinitionBuilder) => column.notNull();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('providers.id').onDelete('cascade');

async function createTables(db: Database, binary: ColumnDataType) {
  await db.schema
    .createTable('imageFiles')
    .addColumn('providerId', 'text', owner)
    .addColumn('imageId', 'text', notNull)
    .addColumn('file', 'text', notNull)
    .addColumn('bytes', binary, notNull)
    .addPrimaryKeyConstraint('imageFiles_key', ['file'])
    .execute();
  await db.schema
    .createIndex('imageFiles_of_image')
    .on('imageFiles')
    .columns(['providerId', 'imageId'])
    .execute();
  await db
    .insertInto('imageFiles')
    .columns(['providerId', 'imageId', 'file', 'bytes'])
    .expression(db.selectFrom('images').select(['providerId', 'file as imageId', 'file', 'bytes']))
    .execute();

  await db.schema.dropTable('images').execute();
  await db.schema
    .createTable('images')
    .addColumn('providerId', 'text', owner)
    .addColumn('id', 'text', notNull)
    .addColumn('seq', 'bigint', notNull)
    .addColumn('byteCount', 'bigint', notNull)
    .addColumn('usedAt', 'text', notNull)
    .addColumn('record', 'text', notNull)
    .addPrimaryKeyConstraint('images_key', ['providerId', 'id'])
    .execute();
  await db.schema.createIndex('images_in_feed').on('images').columns(['providerId', 'seq']).execute();
}

async function nameLogos(db: Database) {
  for (const row of await db
    .selectFrom('providers')
    .selectAll()
    .where('logoFile', 'is not', null)
    .execute()) {
    const [providerId, url, seq] = [String(row.id), String(row.logoFile), Number(row.changeCounter) + 1];
    const id = firstFormatLogoId(url);
    const shape = JSON.parse(String(row.logoShape)) as { width: number };
    const image = { ...shape, id, providerId, purpose: 'logo', url, sources: [{ width: shape.width, url }] };

    await db.updateTable('imageFiles').set({ imageId: id }).where('providerId', '=', providerId).execute();
    const { byteCount } = await db
      .selectFrom('imageFiles')
      .select(({ fn }) => fn.sum<number>(fn('length', ['bytes'])).as('byteCount'))
      .where('providerId', '=', providerId)
      .executeTakeFirstOrThrow();
    await db
      .insertInto('images')
      .values({ providerId, id, seq, byteCount, usedAt: row.createdAt, record: JSON.stringify(image) })
      .execute();
    const record = JSON.stringify({ ...(JSON.parse(String(row.record)) as object), logoId: id });
    await db
      .updateTable('providers')
      .set({ record, seq, changeCounter: seq })
      .where('id', '=', providerId)
      .execute();
  }
}

export const images = (binary: ColumnDataType): Migration => ({
  async up(db: Database) {
    await createTables(db, binary);
    await nameLogos(db);
  },
});

import {
  afterEdit,
  afterWrite,
  type Brand,
  brandSchema,
  type ImageRecord,
  imageShapeSchema,
  type Lineage,
  pickFields,
  type Provider,
  providerSchema,
  upgrade,
  withFormat,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { unauthorised } from '../http/refusal';
import { fileOf, findImage } from '../images/store';

export const toProvider = (
  { record, logoFile, ...row }: Tables['providers'],
  { publicUrl }: Context,
): Provider =>
  upgrade('provider', providerSchema, {
    ...JSON.parse(record),
    ...row,
    logoUrl: logoFile && `${publicUrl()}/i/${logoFile}`,
    logoShape: JSON.parse(row.logoShape ?? 'null') as unknown,
  });

export const storedBrand = (brand: Brand, lineage?: Lineage) =>
  JSON.stringify(withFormat({ ...pickFields(brand, brandSchema.shape), lineage }));

export async function loadProvider(context: ProviderContext) {
  const row = await context.db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', context.providerId)
    .executeTakeFirstOrThrow(unauthorised);
  return toProvider(row, context);
}

async function updateProvider(write: Write, columns: Partial<Tables['providers']>) {
  const row = await write.db
    .updateTable('providers')
    .set({ ...columns, seq: write.seq })
    .where('id', '=', write.providerId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toProvider(row, write);
}

/** The logo's file and shape stand in the provider's row, since every write and every page reads that row. */
const logoColumns = (logo: ImageRecord | null) => ({
  logoFile: logo && fileOf(logo.url),
  logoShape: logo && JSON.stringify(pickFields(logo, imageShapeSchema.shape)),
});

/** Saves an edit. With `unedited`, nothing new was typed, and the brand descends from that lineage. */
export async function saveBrand(write: Write, brand: Brand, unedited?: Lineage) {
  const lineage = unedited ? afterWrite(unedited, write.name) : afterEdit(write.provider.lineage, write.name);
  // While a new logo has yet to be uploaded, the old one stays on the page.
  const { logoId } = brand;
  const logo = logoId === null ? null : await findImage(write, logoId);
  return updateProvider(write, {
    record: storedBrand(brand, lineage),
    ...(logo !== undefined && logoColumns(logo)),
  });
}

export const saveLogo = (write: Write, logo: ImageRecord) => updateProvider(write, logoColumns(logo));

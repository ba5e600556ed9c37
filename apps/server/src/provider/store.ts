import {
  type Brand,
  brandSchema,
  type ImageShape,
  pickFields,
  type Provider,
  providerSchema,
  upgrade,
  withFormat,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { Refusal } from '../http/refusal';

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

export const storedBrand = (brand: Brand) => JSON.stringify(withFormat(pickFields(brand, brandSchema.shape)));

export async function loadProvider(context: ProviderContext) {
  const row = await context.db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', context.providerId)
    .executeTakeFirstOrThrow(() => new Refusal(401, 'unauthorised'));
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

export const saveBrand = (write: Write, brand: Brand) =>
  updateProvider(write, { record: storedBrand(brand) });

export const saveLogo = (write: Write, logoFile: string | null, shape: ImageShape | null) =>
  updateProvider(write, { logoFile, logoShape: shape && JSON.stringify(shape) });

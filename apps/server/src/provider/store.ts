import type { Brand, LogoShape, Provider } from '@sales-proposal/core';
import type { Write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import { type Tables, toRow } from '../database/tables';
import { Refusal } from '../http/refusal';

export function toProvider(
  { seq, changeCounter, logoFile, ...row }: Tables['providers'],
  { publicUrl }: Context,
): Provider {
  return {
    ...row,
    taxIncluded: Boolean(row.taxIncluded),
    contactWhatsApp: Boolean(row.contactWhatsApp),
    notifyOnEvents: Boolean(row.notifyOnEvents),
    logoUrl: logoFile && `${publicUrl()}/i/${logoFile}`,
    logoShape: JSON.parse(row.logoShape ?? 'null') as LogoShape | null,
  };
}

export async function loadProvider(context: ProviderContext) {
  const row = await context.db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', context.providerId)
    .executeTakeFirstOrThrow(() => new Refusal(401, 'unauthorised'));
  return toProvider(row, context);
}

export async function updateProvider(
  write: Write,
  changes: Partial<Brand & { logoFile: string | null; logoShape: LogoShape | null }>,
) {
  const row = await write.db
    .updateTable('providers')
    .set({ ...toRow(changes), seq: write.seq })
    .where('id', '=', write.providerId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toProvider(row, write);
}

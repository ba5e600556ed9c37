import { LAST_SORT_ORDER, type Service, SORT_ORDER_STEP } from '@sales-proposal/core';
import { refuseMissing } from '../changes/deletions';
import type { ProviderContext } from '../context';
import { type Tables, toRow } from '../database/tables';
import { upsert } from '../database/upsert';

export function toService({ seq, ...row }: Tables['services']): Service {
  return {
    ...row,
    defaultSelected: Boolean(row.defaultSelected),
    required: Boolean(row.required),
    quantityFixed: Boolean(row.quantityFixed),
    archived: Boolean(row.archived),
  };
}

export const selectServices = ({ db, providerId }: ProviderContext) =>
  db.selectFrom('services').selectAll().where('providerId', '=', providerId);

export async function findService(context: ProviderContext, id: string) {
  const row = await selectServices(context).where('id', '=', id).executeTakeFirst();
  return row && toService(row);
}

export const loadService = async (context: ProviderContext, id: string) =>
  (await findService(context, id)) ?? refuseMissing(context, 'service', id);

/** Gives the sort order of the first, second or later service added at the end of the catalogue. */
export async function placesAtEnd(context: ProviderContext) {
  const last = await selectServices(context).orderBy('sortOrder', 'desc').limit(1).executeTakeFirst();
  return (place: number) => Math.min((last?.sortOrder ?? 0) + SORT_ORDER_STEP * place, LAST_SORT_ORDER);
}

/** Each service takes the next place in the feed, from `seq` on. */
export const saveServices = ({ db, seq }: ProviderContext & { seq: number }, services: Service[]) =>
  upsert(
    db,
    'services',
    services.map((service, index) => ({ ...toRow(service), seq: seq + index })),
  );

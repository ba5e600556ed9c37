import { randomUUID } from 'node:crypto';
import {
  fold,
  type ImportedService,
  type ImportResult,
  LAST_SORT_ORDER,
  SERVICE_DEFAULTS,
  SORT_ORDER_STEP,
  withFormat,
} from '@sales-proposal/core';
import { orderBy } from 'es-toolkit';
import { refuseIfFull } from '../changes/account-limit';
import { raiseCounter, type Write } from '../changes/write';
import { refuseProblems } from '../http/refusal';
import { loadRecords, saveRecords } from '../records/store';

/** Gives the sort order of the first, second or later service added at the end of the catalogue. */
export async function placesAtEnd(write: Write) {
  const [last] = await loadRecords(write, 'service', (query) => query.orderBy('sortOrder', 'desc').limit(1));
  return (place: number) => Math.min((last?.sortOrder ?? 0) + SORT_ORDER_STEP * place, LAST_SORT_ORDER);
}

/** Adds the services, or updates those of the same name, in the write's one transaction. */
export async function importServices(write: Write, imported: ImportedService[]): Promise<ImportResult> {
  // Of two existing services with one name, the later entry wins the map: the active one, highest in the list.
  const stored = orderBy(await loadRecords(write, 'service'), ['archived', 'sortOrder'], ['desc', 'desc']);
  const existing = new Map(stored.map((service) => [fold(service.name), service]));
  const sortOrderOf = await placesAtEnd(write);
  const seen = new Set<string>();
  let created = 0;

  const services = imported.map((input, index) => {
    const name = fold(input.name);
    if (seen.has(name)) refuseProblems({ [`services.${index}.name`]: 'name_repeated' });
    seen.add(name);
    const base = existing.get(name) ?? {
      ...withFormat(SERVICE_DEFAULTS),
      id: randomUUID(),
      providerId: write.providerId,
      sortOrder: sortOrderOf(++created),
    };
    // A service on today's price list is on offer again, unless the file says that it is archived.
    return { ...base, archived: false, ...input };
  });

  await refuseIfFull(write, 'service', created);
  await raiseCounter(write, services.length - 1);
  await saveRecords(write, 'service', services);
  return { created, updated: services.length - created };
}

import { randomUUID } from 'node:crypto';
import {
  type ImportedService,
  type ImportResult,
  LAST_SORT_ORDER,
  isTiedWhenAdded,
  matchServices,
  SERVICE_DEFAULTS,
  serviceIdentity,
  SORT_ORDER_STEP,
  withFormat,
} from '@sales-proposal/core';
import { refuseIfFull } from '../changes/account-limit';
import { deletedIds } from '../changes/deletions';
import { raiseCounter, type Write } from '../changes/write';
import { mapInSlices } from '../heavy-work/slices';
import { Refusal, refuseProblems } from '../http/refusal';
import { loadRecords, saveRecords } from '../records/store';

/** Gives the sort order of the first, second or later service added at the end of the catalogue. */
export async function placesAtEnd(write: Write) {
  const [last] = await loadRecords(write, 'service', (query) => query.orderBy('sortOrder', 'desc').limit(1));
  return (place: number) => Math.min((last?.sortOrder ?? 0) + SORT_ORDER_STEP * place, LAST_SORT_ORDER);
}

async function refuseRepeats(imported: ImportedService[]) {
  const seen = new Set<string>();
  await mapInSlices(imported, (input, index) => {
    const key = input.id ?? serviceIdentity(input);
    if (seen.has(key))
      refuseProblems(
        input.id
          ? { [`services.${index}.id`]: 'id_repeated' }
          : { [`services.${index}.name`]: 'name_repeated' },
      );
    seen.add(key);
  });
}

export function asAdded<Row extends Partial<ImportedService>>(row: Row) {
  // In Node 20 a spread that adds keys is ten times slower, which thousands of rows would feel.
  return Object.assign({}, SERVICE_DEFAULTS, isTiedWhenAdded(row) ? { perHeads: 1 } : {}, row);
}

/** Adds the services, or updates those of the same id or name, in the write's one transaction. */
export async function importServices(write: Write, imported: ImportedService[]): Promise<ImportResult> {
  await refuseRepeats(imported);
  const given = new Set(imported.map(({ id }) => id));
  if ((await deletedIds(write, 'service')).some((id) => given.has(id))) throw new Refusal(409, 'deleted');

  const stored = await loadRecords(write, 'service');
  const byId = new Map(stored.map((service) => [service.id, service]));
  const byName = matchServices(
    imported.filter(({ id }) => !id),
    stored.filter(({ id }) => !given.has(id)),
  ).values();
  const sortOrderOf = await placesAtEnd(write);
  let created = 0;

  const services = await mapInSlices(imported, (input) => {
    const existing = input.id ? byId.get(input.id) : byName.next().value;
    // A service on today's price list is on offer again, unless the file says that it is archived.
    if (existing) return { ...existing, archived: false, ...input, id: existing.id };
    const place = {
      id: input.id ?? randomUUID(),
      providerId: write.providerId,
      sortOrder: sortOrderOf(++created),
    };
    return Object.assign(asAdded(input), withFormat(place));
  });

  await refuseIfFull(write, 'service', created);
  await raiseCounter(write, services.length - 1);
  await saveRecords(write, 'service', services);
  return { created, updated: services.length - created };
}

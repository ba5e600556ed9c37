import { randomUUID } from 'node:crypto';
import { fold, type ImportedService, type ImportResult, SERVICE_DEFAULTS } from '@sales-proposal/core';
import { raiseCounter, type Write } from '../changes/write';
import { refuseProblems } from '../http/refusal';
import { placesAtEnd, saveServices, selectServices, toService } from './store';

/** Adds the services, or updates those of the same name, in the write's one transaction. */
export async function importServices(write: Write, imported: ImportedService[]): Promise<ImportResult> {
  // Of two existing services with one name, the later entry wins the map: the active one, highest in the list.
  const rows = await selectServices(write).orderBy('archived', 'desc').orderBy('sortOrder', 'desc').execute();
  const existing = new Map(rows.map((row) => [fold(row.name), toService(row)]));
  const sortOrderOf = await placesAtEnd(write);
  const seen = new Set<string>();
  let created = 0;

  const services = imported.map((input, index) => {
    const name = fold(input.name);
    if (seen.has(name)) refuseProblems({ [`services.${index}.name`]: 'name_repeated' });
    seen.add(name);
    const base = existing.get(name) ?? {
      ...SERVICE_DEFAULTS,
      id: randomUUID(),
      providerId: write.providerId,
      sortOrder: sortOrderOf(++created),
    };
    // A service on today's price list is on offer again, unless the file says that it is archived.
    return { ...base, archived: false, ...input };
  });

  await raiseCounter(write, services.length - 1);
  await saveServices(write, services);
  return { created, updated: services.length - created };
}

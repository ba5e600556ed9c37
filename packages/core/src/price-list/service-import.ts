import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Service } from '../records/kinds';
import * as field from '../schemas/fields';
import { newServiceSchema } from '../schemas/service';
import { fold } from '../text/fold';

const importedFields = newServiceSchema.omit({ id: true, sortOrder: true });

export const serviceImportSchema = z.object({
  services: z
    .array(
      importedFields.extend({
        id: field.id
          .optional()
          .describe('The service to update or to add. Without it, one is found by name and category.'),
      }),
    )
    .min(1)
    .max(LIMITS.priceListRows),
});
export type ImportedService = z.infer<typeof serviceImportSchema>['services'][number];

export const importResultSchema = z.object({ created: z.int(), updated: z.int() });
export type ImportResult = z.infer<typeof importResultSchema>;

export const importUndoSchema = z.object({
  changes: z
    .array(
      z.object({
        id: field.id,
        before: importedFields
          .partial()
          .nullable()
          .describe('The values that the import replaced. Null for a service that it added.'),
        after: importedFields.partial().describe('The values that the import saved.'),
      }),
    )
    .min(1)
    .max(LIMITS.priceListRows),
});
export type ImportChange = z.infer<typeof importUndoSchema>['changes'][number];

export const undoResultSchema = z.object({
  removed: z.int(),
  restored: z.int(),
  kept: z.int().describe('Services that were edited after the import, and keep those edits.'),
});
export type UndoResult = z.infer<typeof undoResultSchema>;

interface Named {
  name: string;
  category?: string | null;
}

/** The same name under two categories is two services. */
export const serviceIdentity = ({ name, category }: Named) => `${fold(category ?? '')}\n${fold(name)}`;

/**
 * The service that each row would update, none of them twice: one of its name and category, else one of its name
 * where either has no category. Of several, the one on offer and highest in the catalogue.
 */
export function matchServices(rows: Named[], catalogue: Service[]): (Service | undefined)[] {
  if (catalogue.length === 0) return [];
  const namesakes = new Map<string, Service[]>();
  for (const service of [...catalogue].sort(
    (a, b) => +a.archived - +b.archived || a.sortOrder - b.sortOrder,
  )) {
    const name = fold(service.name);
    namesakes.set(name, [...(namesakes.get(name) ?? []), service]);
  }
  function claim({ name }: Named, fits: (service: Service) => boolean) {
    const free = namesakes.get(fold(name)) ?? [];
    const at = free.findIndex(fits);
    return at < 0 ? undefined : free.splice(at, 1)[0];
  }
  const exact = rows.map((row) =>
    claim(row, ({ category }) => fold(category ?? '') === fold(row.category ?? '')),
  );
  return rows.map((row, at) => exact[at] ?? claim(row, ({ category }) => !category || !row.category));
}

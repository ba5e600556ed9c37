import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';

export const LAST_SORT_ORDER = 1e15;

export const serviceContentSchema = z.object({
  name: field.text(LIMITS.name).min(1),
  description: field.optionalText(LIMITS.description),
  unitPrice: field.price,
  unitLabel: field.optionalText(LIMITS.unitLabel),
  defaultSelected: z.boolean(),
  required: z.boolean(),
  quantityFixed: z.boolean().describe('Clients cannot change the quantity.'),
  minQuantity: field.quantity.nullable(),
  archived: z.boolean(),
  sortOrder: z.int().min(-LAST_SORT_ORDER).max(LAST_SORT_ORDER),
});
export type ServiceContent = z.infer<typeof serviceContentSchema>;

export const SERVICE_DEFAULTS = {
  description: null,
  unitLabel: null,
  defaultSelected: false,
  required: false,
  quantityFixed: false,
  minQuantity: null,
  archived: false,
} satisfies Partial<ServiceContent>;

/** New services are spaced out, so that moving one between two others rewrites only that one. */
export const SORT_ORDER_STEP = 1024;

export const newServiceSchema = serviceContentSchema
  .extend({ id: field.id })
  .partial()
  .required({ name: true, unitPrice: true });
export type NewService = z.infer<typeof newServiceSchema>;

export const serviceSchema = serviceContentSchema.extend({ id: field.id, providerId: field.id });
export type Service = z.infer<typeof serviceSchema>;

export const serviceImportSchema = z.object({
  services: z
    .array(newServiceSchema.omit({ id: true, sortOrder: true }))
    .min(1)
    .max(LIMITS.priceListRows),
});
export type ImportedService = z.infer<typeof serviceImportSchema>['services'][number];

export const importResultSchema = z.object({ created: z.int(), updated: z.int() });
export type ImportResult = z.infer<typeof importResultSchema>;

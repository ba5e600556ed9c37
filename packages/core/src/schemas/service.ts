import { z } from 'zod';
import { LIMITS } from '../limits';
import { defaultsOf, inputForm, isPublic } from '../records/fields';
import * as field from './fields';
import { imageIds } from './image';

export const LAST_SORT_ORDER = 1e15;

/** A line starts with its service's value of each of these, under the same name. */
export const serviceLineSchema = z.object({
  unitPrice: isPublic(field.price),
  unitLabel: isPublic(field.optionalText(LIMITS.unitLabel).default(null)),
  unitCost: field.price.nullable().default(null).describe('What one unit costs the provider.'),
  photoIds: isPublic(imageIds(LIMITS.photos).default([])),
  required: isPublic(z.boolean().default(false)),
  quantityFixed: isPublic(z.boolean().default(false).describe('Clients cannot change the quantity.')),
  minQuantity: isPublic(field.quantity.nullable().default(null)),
  perHeads: isPublic(
    field.quantity
      .nullable()
      .default(null)
      .describe('Ties the quantity to the headcount: 1 for each guest, 10 for one per ten.'),
  ),
});

export const serviceContentSchema = z.object({
  name: field.text(LIMITS.name).min(1),
  description: field.optionalText(LIMITS.description).default(null),
  category: field.optionalText(LIMITS.name).default(null),
  ...serviceLineSchema.shape,
  defaultSelected: z.boolean().default(false),
  archived: z.boolean().default(false),
  sortOrder: z.int().min(-LAST_SORT_ORDER).max(LAST_SORT_ORDER),
});
export type ServiceContent = z.infer<typeof serviceContentSchema>;

export const SERVICE_DEFAULTS = defaultsOf(serviceContentSchema);

/** New services are spaced out, so that moving one between two others rewrites only that one. */
export const SORT_ORDER_STEP = 1024;

export const newServiceSchema = inputForm(serviceContentSchema)
  .extend({ id: field.id.optional() })
  .required({ name: true, unitPrice: true });
export type NewService = z.infer<typeof newServiceSchema>;

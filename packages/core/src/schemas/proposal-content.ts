import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { brandSchema } from './provider';
import { serviceContentSchema } from './service';

const service = serviceContentSchema.shape;

/** What the provider writes on a line. */
export const lineContentSchema = z.object({
  id: field.id,
  serviceId: field.id.nullable(),
  nameSnapshot: service.name,
  descriptionSnapshot: service.description,
  unitLabel: service.unitLabel,
  unitPrice: field.price,
  priceOverridden: z
    .boolean()
    .optional()
    .describe("The provider chose this price over the catalogue's, so a copy is not offered today's."),
  quantity: field.quantity,
  required: z.boolean(),
  preselected: z.boolean(),
  quantityFixed: service.quantityFixed,
  minQuantity: field.quantity.nullable(),
  maxQuantity: field.quantity.nullable(),
  groupName: field
    .optionalText(LIMITS.name)
    .describe(
      'The client chooses exactly one of the lines that share a group name. Ignored on a required line.',
    ),
});
export type LineContent = z.infer<typeof lineContentSchema>;

/** What the provider writes on a proposal. A draft may be incomplete, so only types and limits are checked here. */
export const proposalContentSchema = z.object({
  clientName: field.text(LIMITS.name),
  clientEmail: field.optionalContact(LIMITS.email),
  clientPhone: field.optionalContact(LIMITS.phone),
  clientCompany: field.optionalText(LIMITS.name),
  title: field.text(LIMITS.title),
  eventDate: field.calendarDate.nullable(),
  location: field.optionalText(LIMITS.location),
  notes: field.optionalText(LIMITS.notes),
  terms: field.optionalText(LIMITS.terms),
  validUntil: field.calendarDate,
  ...brandSchema.pick({
    currency: true,
    taxRate: true,
    taxLabel: true,
    taxIncluded: true,
    locale: true,
    timeZone: true,
  }).shape,
  discountRate: field.rate.nullable(),
  depositRate: field.rate.nullable(),
  duplicateOf: field.id.nullable(),
  lines: z.array(lineContentSchema).max(LIMITS.lines),
});
export type ProposalContent = z.infer<typeof proposalContentSchema>;

export const totalsSchema = z.object({
  subtotal: field.amount,
  discount: field.amount,
  tax: field.amount,
  total: field.amount,
  deposit: field.amount,
});

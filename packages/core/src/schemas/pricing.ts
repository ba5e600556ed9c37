import { z } from 'zod';
import { LIMITS } from '../limits';
import { TWO_THIRDS } from '../money/amount';
import { isPublic } from '../records/fields';
import * as field from './fields';

const withholdingSchema = z.object({
  label: field.text(LIMITS.chargeLabel).min(1),
  rate: z.union([z.literal(TWO_THIRDS), field.rate]),
  of: z.enum(['net', 'tax']),
});
export type Withholding = z.infer<typeof withholdingSchema>;

const instalmentSchema = z.object({
  label: field.optionalText(LIMITS.chargeLabel).default(null),
  rate: field.rate,
  dueDate: field.calendarDate.nullable().default(null),
  daysFromEvent: z
    .int()
    .min(-LIMITS.daysFromEvent)
    .max(LIMITS.daysFromEvent)
    .optional()
    .describe('Without a dueDate, it is due this many days after the event, or before it if negative.'),
});
export type Instalment = z.infer<typeof instalmentSchema>;

/** The brand holds these for new proposals, and each proposal keeps its own. */
export const snapshotSchema = z.object({
  currency: isPublic(field.currency.default('MXN')),
  taxRate: isPublic(field.rate.nullable().default(null)),
  taxLabel: isPublic(field.text(LIMITS.taxLabel).min(1).default('IVA')),
  pricesIncludeTax: isPublic(
    z
      .boolean()
      .default(false)
      .describe('The tax is inside the prices. With no tax rate, the page only says so.'),
  ),
  serviceRate: isPublic(field.rate.nullable().default(null)),
  serviceLabel: isPublic(field.optionalText(LIMITS.chargeLabel).default(null)),
  withholdings: isPublic(z.array(withholdingSchema).max(LIMITS.withholdings).default([])),
  depositRate: isPublic(field.rate.nullable().default(null)),
  instalments: isPublic(z.array(instalmentSchema).max(LIMITS.instalments).default([])),
  locale: isPublic(field.locale.default('es-MX')),
  timeZone: isPublic(field.timeZone.default('America/Mexico_City')),
});

import { z } from 'zod';
import { successionSchema } from '../deal/schema';
import { LIMITS } from '../limits';
import { exchangeSchema } from '../money/exchange';
import { defaultsOf, inputForm, isPublic, pickFields, publicForm } from '../records/fields';
import * as field from '../schemas/fields';
import { CENTRE, focusSchema } from '../schemas/image';
import { snapshotSchema } from '../schemas/pricing';
import { serviceContentSchema, serviceLineSchema } from '../schemas/service';

const service = serviceContentSchema.shape;

const measureSchema = z.object({ amount: field.measure, rate: field.price });
export type Measure = z.infer<typeof measureSchema>;

export const lineSchema = z.object({
  id: isPublic(field.id),
  serviceId: field.id.nullable().default(null),
  nameSnapshot: isPublic(service.name),
  descriptionSnapshot: isPublic(service.description),
  section: isPublic(service.category),
  ...serviceLineSchema.shape,
  priceOverridden: z
    .boolean()
    .default(false)
    .describe("The provider chose this price over the catalogue's, so a copy is not offered today's."),
  quantity: isPublic(field.quantity.default(1)),
  maxQuantity: isPublic(field.quantity.nullable().default(null)),
  measure: isPublic(
    measureSchema
      .nullable()
      .default(null)
      .describe(
        'Such as 12.5 m² at a rate. It sets unitPrice and a fixed quantity of 1. unitCost is then per m².',
      ),
  ),
  preselected: isPublic(z.boolean().default(false)),
  groupName: isPublic(
    field
      .optionalText(LIMITS.name)
      .default(null)
      .describe('The client chooses one of the lines that share a group name. Ignored on a required line.'),
  ),
  groupAllowsNone: isPublic(
    z.boolean().default(false).describe("The client may leave this line's group empty."),
  ),
  recommended: isPublic(z.boolean().default(false)),
});
export type Line = z.infer<typeof lineSchema>;

export const LINE_DEFAULTS = defaultsOf(lineSchema);

const headcountSchema = z.object({
  label: field.text(LIMITS.unitLabel).min(1),
  value: field.quantity,
  min: field.quantity,
  max: field.quantity,
});
export type Headcount = z.infer<typeof headcountSchema>;

/** All of an offer but its lines. A draft may be incomplete, so only types and limits are checked here. */
export const termsSchema = z.object({
  clientName: isPublic(field.text(LIMITS.name).default('')),
  clientEmail: field.optionalContact(LIMITS.email).default(null),
  clientPhone: field.optionalContact(LIMITS.phone).default(null),
  clientCompany: isPublic(field.optionalText(LIMITS.name).default(null)),
  title: isPublic(field.text(LIMITS.title).default('')),
  eventDate: isPublic(field.calendarDate.nullable().default(null)),
  location: isPublic(field.optionalText(LIMITS.location).default(null)),
  notes: isPublic(field.optionalText(LIMITS.notes).default(null)),
  terms: isPublic(field.optionalText(LIMITS.terms).default(null)),
  coverId: isPublic(field.id.nullable().default(null).describe("In place of the brand's cover.")),
  coverFocus: isPublic(focusSchema.default(CENTRE)),
  privateNotes: field.optionalText(LIMITS.notes).default(null),
  validUntil: isPublic(field.calendarDate),
  headcount: isPublic(headcountSchema.nullable().default(null)),
  ...snapshotSchema.shape,
  discountRate: isPublic(field.rate.nullable().default(null)),
  discountAmount: isPublic(field.amount.nullable().default(null).describe('In place of discountRate.')),
  exchange: exchangeSchema
    .nullable()
    .default(null)
    .describe(
      "The rate at which the app brings the catalogue's prices into this currency. It moves no amount.",
    ),
  duplicateOf: field.id.nullable().default(null),
  ...successionSchema.shape,
  conflictsWith: field.id
    .nullable()
    .default(null)
    .describe('The proposal of which this draft is a second version, until the provider has chosen.'),
});

const listOfLines = <Item extends z.ZodType>(line: Item) => z.array(line).max(LIMITS.lines);

/** What the provider wrote. */
export const offerSchema = termsSchema.extend({ lines: listOfLines(lineSchema) });
export type Offer = z.infer<typeof offerSchema>;

/** A save. What it leaves out, of the offer or of a line, stays as it is. */
export const offerChangeSchema = inputForm(termsSchema).extend({
  clientName: termsSchema.shape.clientName.unwrap().nullable().optional(),
  title: termsSchema.shape.title.unwrap().nullable().optional(),
  lines: listOfLines(inputForm(lineSchema).required({ nameSnapshot: true })).optional(),
});
export type OfferChange = z.infer<typeof offerChangeSchema>;

export const publicLineSchema = publicForm(lineSchema);
export type PublicLine = z.infer<typeof publicLineSchema>;

export const publicTermsSchema = publicForm(termsSchema);
export type PublicOffer = z.infer<typeof publicTermsSchema> & { lines: PublicLine[] };

/** What anyone with the link may read. */
export const publicOffer = (offer: PublicOffer): PublicOffer => ({
  ...pickFields(offer, publicTermsSchema.shape),
  lines: offer.lines.map((line) => pickFields(line, publicLineSchema.shape)),
});

import { z } from 'zod';
import { LIMITS } from '../limits';
import { defaultsOf, isPublic, pickFields, publicForm } from '../records/fields';
import { lineageField } from '../records/lineage';
import { formatField } from '../records/upgrade';
import * as field from './fields';
import { CENTRE, focusSchema, imageIds, imageShapeSchema } from './image';
import { snapshotSchema } from './pricing';

export const TYPE_STYLES = ['modern', 'classic', 'friendly'] as const;
export type TypeStyle = (typeof TYPE_STYLES)[number];

const identitySchema = z.object({
  businessName: isPublic(field.text(LIMITS.name).min(1)),
  primaryColor: isPublic(field.color.default('#1F3A5F')),
  accentColor: isPublic(field.color.default('#E3A83B')),
  contactPhone: isPublic(field.optionalContact(LIMITS.phone).default(null)),
  contactWhatsApp: isPublic(
    z.boolean().default(true).describe('Whether contactPhone takes WhatsApp messages.'),
  ),
  contactEmail: isPublic(field.optionalEmail.default(null)),
  logoId: field.id.nullable().default(null),
  coverId: isPublic(field.id.nullable().default(null)),
  coverFocus: isPublic(focusSchema.default(CENTRE)),
  galleryIds: isPublic(imageIds(LIMITS.gallery).default([])),
  typeStyle: isPublic(z.enum(TYPE_STYLES).default('modern')),
  about: isPublic(field.optionalText(LIMITS.about).default(null)),
  links: isPublic(z.array(field.webAddress).max(LIMITS.links).default([])),
  legalName: isPublic(field.optionalText(LIMITS.legalName).default(null)),
  taxId: isPublic(field.optionalText(LIMITS.taxId).default(null)),
  address: isPublic(field.optionalText(LIMITS.address).default(null)),
  country: field.country
    .nullable()
    .default(null)
    .describe("Where phone numbers without a country code are from. Null means the time zone's country."),
  paymentDetails: field
    .optionalText(LIMITS.paymentDetails)
    .default(null)
    .describe('How to pay. The page shows it only once it is signed.'),
  categoryOrder: z
    .array(field.text(LIMITS.name))
    .max(LIMITS.categories)
    .default([])
    .describe("The order of the catalogue's sections. Categories that it lacks follow."),
  defaultGreeting: field.optionalText(LIMITS.notes).default(null).describe("A new proposal's notes."),
  defaultTerms: field.optionalText(LIMITS.terms).default(null),
  defaultValidityDays: z.int().min(1).max(LIMITS.validityDays).default(15),
  nextNumber: z
    .int()
    .min(1)
    .max(LIMITS.dealNumber)
    .default(1)
    .describe("The next deal's number. It never goes back to one that was used."),
  pushToken: field.optionalText(512).default(null),
  notifyOnEvents: z.boolean().default(true),
});

export const brandSchema = identitySchema.extend(snapshotSchema.shape);
export type Brand = z.infer<typeof brandSchema>;

export const DEFAULT_BRAND: Brand = { ...defaultsOf(brandSchema), businessName: '' };

export const providerSchema = brandSchema.extend({
  id: field.id,
  format: formatField,
  lineage: lineageField,
  authSubject: z.string(),
  businessName: z.string().describe('Empty until the brand is set up.'),
  logoUrl: z.string().nullable().describe('It follows logoId once that image has been uploaded.'),
  logoShape: imageShapeSchema.nullable(),
  createdAt: field.instant,
});
export type Provider = z.infer<typeof providerSchema>;

const publicIdentitySchema = publicForm(identitySchema);

/** `logoUrl` is where this page's reader can load the logo from. */
export const publicBrand = (provider: Provider, logoUrl: string | null) => ({
  ...pickFields(provider, publicIdentitySchema.shape),
  logoUrl,
  logoShape: provider.logoShape,
});
export type PublicBrand = ReturnType<typeof publicBrand>;

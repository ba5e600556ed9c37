import { z } from 'zod';
import { LIMITS } from '../limits';
import { defaultsOf, isPublic, pickFields, publicForm } from '../records/fields';
import { formatField } from '../records/upgrade';
import * as field from './fields';
import { snapshotSchema } from './pricing';

const identitySchema = z.object({
  businessName: isPublic(field.text(LIMITS.name).min(1)),
  primaryColor: isPublic(field.color.default('#1F3A5F')),
  accentColor: isPublic(field.color.default('#E3A83B')),
  contactPhone: isPublic(field.optionalContact(LIMITS.phone).default(null)),
  contactWhatsApp: isPublic(
    z.boolean().default(true).describe('Whether contactPhone takes WhatsApp messages.'),
  ),
  contactEmail: isPublic(field.optionalEmail.default(null)),
  defaultTerms: field.optionalText(LIMITS.terms).default(null),
  defaultValidityDays: z.int().min(1).max(LIMITS.validityDays).default(15),
  pushToken: field.optionalText(512).default(null),
  notifyOnEvents: z.boolean().default(true),
});

export const brandSchema = identitySchema.extend(snapshotSchema.shape);
export type Brand = z.infer<typeof brandSchema>;

export const DEFAULT_BRAND: Brand = { ...defaultsOf(brandSchema), businessName: '' };

const logoShapeSchema = z.object({
  width: z.int(),
  height: z.int(),
  backing: z.enum(['light', 'dark', 'none']).describe('The tile that a transparent logo needs behind it.'),
});
export type LogoShape = z.infer<typeof logoShapeSchema>;

export const providerSchema = brandSchema.extend({
  id: field.id,
  format: formatField,
  authSubject: z.string(),
  businessName: z.string().describe('Empty until the brand is set up.'),
  logoUrl: z.string().nullable(),
  logoShape: logoShapeSchema.nullable(),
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

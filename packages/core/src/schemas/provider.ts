import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';

export const brandSchema = z.object({
  businessName: field.text(LIMITS.name).min(1),
  primaryColor: field.color,
  accentColor: field.color,
  currency: field.currency,
  taxRate: field.rate.nullable(),
  taxLabel: field.text(LIMITS.taxLabel).min(1),
  taxIncluded: z.boolean().describe('With no tax rate, the page says that prices include the tax.'),
  contactPhone: field.optionalContact(LIMITS.phone),
  contactWhatsApp: z.boolean().describe('Whether contactPhone takes WhatsApp messages.'),
  contactEmail: field.optionalEmail,
  defaultTerms: field.optionalText(LIMITS.terms),
  defaultValidityDays: z.int().min(1).max(LIMITS.validityDays),
  locale: field.locale,
  timeZone: field.timeZone,
  pushToken: field.optionalText(512),
  notifyOnEvents: z.boolean(),
});
export type Brand = z.infer<typeof brandSchema>;

export const DEFAULT_BRAND: Brand = {
  businessName: '',
  primaryColor: '#1F3A5F',
  accentColor: '#E3A83B',
  currency: 'MXN',
  taxRate: null,
  taxLabel: 'IVA',
  taxIncluded: false,
  contactPhone: null,
  contactWhatsApp: true,
  contactEmail: null,
  defaultTerms: null,
  defaultValidityDays: 15,
  locale: 'es-MX',
  timeZone: 'America/Mexico_City',
  pushToken: null,
  notifyOnEvents: true,
};

const logoShapeSchema = z.object({
  width: z.int(),
  height: z.int(),
  backing: z.enum(['light', 'dark', 'none']).describe('The tile that a transparent logo needs behind it.'),
});
export type LogoShape = z.infer<typeof logoShapeSchema>;

export const providerSchema = brandSchema.extend({
  id: field.id,
  authSubject: z.string(),
  businessName: z.string().describe('Empty until the brand is set up.'),
  logoUrl: z.string().nullable(),
  logoShape: logoShapeSchema.nullable(),
  createdAt: field.instant,
});
export type Provider = z.infer<typeof providerSchema>;

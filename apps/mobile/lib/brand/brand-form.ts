import { zodResolver } from '@hookform/resolvers/zod';
import {
  brandSchema,
  businessCountry,
  cleanContact,
  parsePhone,
  pickFields,
  type Provider,
  withoutDefaults,
} from '@sales-proposal/core';
import { compact, mapValues, uniq } from 'es-toolkit';
import { getCalendars } from 'expo-localization';
import type { Resolver, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { currentLocale } from '@/lib/i18n';
import { percentText, typed, typedPercent, typedWholeNumber } from '@/lib/typed-fields';

type Located = Parameters<typeof businessCountry>[0];

const typedPhone = (brand: Located) =>
  typed<{ phone: string | null }>((text) => {
    const phone = parsePhone(text, businessCountry(brand));
    return text.trim() && !phone ? { problem: 'phone_invalid' } : { phone };
  }).transform(({ phone }) => phone);

/** People leave out the https://, and a row left empty is no link. */
const typedLink = z
  .string()
  .transform((text) => cleanContact(text).trim())
  .transform((text) => (text && !text.includes('://') ? `https://${text}` : text || null))
  .pipe(withoutDefaults(brandSchema).shape.links.element.nullable());

const anyCountrySchema = withoutDefaults(brandSchema)
  .omit({ nextNumber: true, pushToken: true, notifyOnEvents: true, categoryOrder: true })
  .extend({
    taxRate: typedPercent,
    links: z.array(typedLink).transform((links) => uniq(compact(links))),
    defaultValidityDays: typedWholeNumber(brandSchema.shape.defaultValidityDays),
    // It comes from our list or from the phone, whose engine may not know every valid name.
    timeZone: z.string(),
  });

const brandFormSchema = (brand: Located) => anyCountrySchema.extend({ contactPhone: typedPhone(brand) });

type Values = z.input<ReturnType<typeof brandFormSchema>>;
type Output = z.output<ReturnType<typeof brandFormSchema>>;
export type BrandForm = UseFormReturn<Values, unknown, Output>;

/** The phone is read as local to the country or time zone that the form holds at that moment. */
export const brandResolver: Resolver<Values, unknown, Output> = (values, ...rest) =>
  zodResolver(brandFormSchema(values))(values, ...rest);

/** The brand as the form would save it. A field that is not valid yet keeps its saved value. */
export function brandAsTyped(saved: Provider, values: Values): Provider {
  const fields = mapValues(brandFormSchema(values).shape, (schema, name) => {
    const read = schema.safeParse(values[name]);
    return read.success ? read.data : saved[name];
  });
  return { ...saved, ...(fields as Output) };
}

/** A new brand starts with this phone's language and time zone. */
export const brandFormValues = (provider: Provider): Values => ({
  ...pickFields(provider, anyCountrySchema.shape),
  taxRate: percentText(provider.taxRate),
  contactPhone: provider.contactPhone ?? '',
  defaultValidityDays: String(provider.defaultValidityDays),
  ...(!provider.businessName && {
    locale: currentLocale(),
    timeZone: getCalendars()[0].timeZone ?? provider.timeZone,
  }),
});

import { zodResolver } from '@hookform/resolvers/zod';
import {
  brandSchema,
  businessCountry,
  parsePhone,
  pickFields,
  type Provider,
  withoutDefaults,
} from '@sales-proposal/core';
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

const brandFormSchema = (brand: Located) =>
  withoutDefaults(brandSchema)
    .omit({ nextNumber: true, pushToken: true, notifyOnEvents: true, categoryOrder: true })
    .extend({
      taxRate: typedPercent,
      contactPhone: typedPhone(brand),
      defaultValidityDays: typedWholeNumber(brandSchema.shape.defaultValidityDays),
      // It comes from our list or from the phone, whose engine may not know every valid name.
      timeZone: z.string(),
    });

type Values = z.input<ReturnType<typeof brandFormSchema>>;
type Output = z.output<ReturnType<typeof brandFormSchema>>;
export type BrandForm = UseFormReturn<Values, unknown, Output>;

/** The phone is read as local to the time zone that the form holds at that moment. */
export const brandResolver: Resolver<Values, unknown, Output> = (values, ...rest) =>
  zodResolver(brandFormSchema(values))(values, ...rest);

/** A new brand starts with this phone's language and time zone. */
export const brandFormValues = (provider: Provider): Values => ({
  ...pickFields(provider, brandFormSchema(provider).shape),
  taxRate: percentText(provider.taxRate),
  contactPhone: provider.contactPhone ?? '',
  defaultValidityDays: String(provider.defaultValidityDays),
  ...(!provider.businessName && {
    locale: currentLocale(),
    timeZone: getCalendars()[0].timeZone ?? provider.timeZone,
  }),
});

import { brandSchema, parsePhone, pickFields, type Provider } from '@sales-proposal/core';
import { getCalendars, getLocales } from 'expo-localization';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { currentLocale } from '@/lib/i18n';
import { percentText, typed, typedPercent, typedWholeNumber } from '@/lib/typed-fields';

function readPhone(text: string) {
  const phone = parsePhone(text, getLocales()[0].regionCode);
  return text.trim() && !phone ? { problem: 'phone_invalid' as const } : { phone };
}

export const brandFormSchema = brandSchema.omit({ pushToken: true, notifyOnEvents: true }).extend({
  taxRate: typedPercent,
  contactPhone: typed<{ phone: string | null }>(readPhone).transform(({ phone }) => phone),
  defaultValidityDays: typedWholeNumber(brandSchema.shape.defaultValidityDays),
  // It comes from our list or from the phone, whose engine may not know every valid name.
  timeZone: z.string(),
});

type Values = z.input<typeof brandFormSchema>;
export type BrandForm = UseFormReturn<Values, unknown, z.output<typeof brandFormSchema>>;

/** A new brand starts with this phone's language and time zone. */
export const brandFormValues = (provider: Provider): Values => ({
  ...pickFields(provider, brandFormSchema.shape),
  taxRate: percentText(provider.taxRate),
  contactPhone: provider.contactPhone ?? '',
  defaultValidityDays: String(provider.defaultValidityDays),
  ...(!provider.businessName && {
    locale: currentLocale(),
    timeZone: getCalendars()[0].timeZone ?? provider.timeZone,
  }),
});

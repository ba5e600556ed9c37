import {
  failsWith,
  roundAmount,
  type Service,
  type ServiceContent,
  serviceContentSchema,
  withoutDefaults,
} from '@sales-proposal/core';
import { z } from 'zod';
import { changedFields } from '@/lib/changed-fields';
import { priceText, typedPrice, typedWholeNumber } from '@/lib/typed-fields';

export const QUANTITY_RULES = ['any', 'fixed', 'minimum'] as const;

export const serviceFormSchema = (currency: string) =>
  withoutDefaults(serviceContentSchema)
    .pick({ name: true, description: true, unitLabel: true, defaultSelected: true, required: true })
    .extend({
      unitPrice: typedPrice(currency),
      quantityRule: z.enum(QUANTITY_RULES),
      minQuantity: typedWholeNumber(serviceContentSchema.shape.minQuantity),
    })
    .refine(({ quantityRule, minQuantity }) => quantityRule !== 'minimum' || minQuantity !== null, {
      ...failsWith('required'),
      path: ['minQuantity'],
    })
    .transform(({ quantityRule, ...service }) => ({ ...service, quantityFixed: quantityRule === 'fixed' }));

/** A new service starts pre-selected, so that a first proposal does not add up to nothing. */
export const serviceFormValues = (
  service: Service | undefined,
  currency: string,
): z.input<ReturnType<typeof serviceFormSchema>> => ({
  name: service?.name ?? '',
  description: service?.description ?? '',
  unitPrice: priceText(service?.unitPrice, currency),
  unitLabel: service?.unitLabel ?? '',
  defaultSelected: service?.defaultSelected ?? true,
  required: service?.required ?? false,
  quantityRule: service?.quantityFixed ? 'fixed' : service?.minQuantity ? 'minimum' : 'any',
  minQuantity: String(service?.minQuantity ?? ''),
});

/** What the provider changed. The form shows a price in the currency's digits, and that rounding is no change. */
export const serviceChanges = (service: Service, content: Partial<ServiceContent>, currency: string) =>
  changedFields({ ...service, unitPrice: roundAmount(service.unitPrice, currency) }, content);

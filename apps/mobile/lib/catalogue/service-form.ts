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
import { priceText, typedOptionalPrice, typedPrice, typedWholeNumber } from '@/lib/typed-fields';

export const QUANTITY_RULES = ['any', 'fixed', 'minimum', 'tied'] as const;

export const serviceFormSchema = (currency: string) =>
  withoutDefaults(serviceContentSchema)
    .pick({
      name: true,
      description: true,
      category: true,
      unitLabel: true,
      photoIds: true,
      defaultSelected: true,
      required: true,
    })
    .extend({
      unitPrice: typedPrice(currency),
      unitCost: typedOptionalPrice(currency),
      perHeads: typedWholeNumber(serviceContentSchema.shape.perHeads),
      quantityRule: z.enum(QUANTITY_RULES),
      minQuantity: typedWholeNumber(serviceContentSchema.shape.minQuantity),
    })
    .refine(({ quantityRule, minQuantity }) => quantityRule !== 'minimum' || minQuantity !== null, {
      ...failsWith('required'),
      path: ['minQuantity'],
    })
    .refine(({ quantityRule, perHeads }) => quantityRule !== 'tied' || perHeads !== null, {
      ...failsWith('required'),
      path: ['perHeads'],
    })
    .transform(({ quantityRule, ...service }) => ({ ...service, quantityFixed: quantityRule === 'fixed' }));

function quantityRuleOf(service: Service | undefined) {
  if (service?.perHeads) return 'tied';
  if (service?.quantityFixed) return 'fixed';
  return service?.minQuantity ? 'minimum' : 'any';
}

/** A new service starts pre-selected, so that a first proposal does not add up to nothing. */
export const serviceFormValues = (
  service: Service | undefined,
  currency: string,
): z.input<ReturnType<typeof serviceFormSchema>> => ({
  name: service?.name ?? '',
  description: service?.description ?? '',
  unitPrice: priceText(service?.unitPrice, currency),
  unitCost: priceText(service?.unitCost, currency),
  category: service?.category ?? '',
  photoIds: service?.photoIds ?? [],
  unitLabel: service?.unitLabel ?? '',
  defaultSelected: service?.defaultSelected ?? true,
  required: service?.required ?? false,
  quantityRule: quantityRuleOf(service),
  perHeads: String(service?.perHeads ?? ''),
  minQuantity: String(service?.minQuantity ?? ''),
});

/** What the provider changed. The form shows a price in the currency's digits, and that rounding is no change. */
export const serviceChanges = (service: Service, content: Partial<ServiceContent>, currency: string) =>
  changedFields(
    {
      ...service,
      unitPrice: roundAmount(service.unitPrice, currency),
      unitCost: service.unitCost && roundAmount(service.unitCost, currency),
    },
    content,
  );

import { failsWith, field, type Headcount, LIMITS } from '@sales-proposal/core';
import { z } from 'zod';
import { typedWholeNumber } from '@/lib/typed-fields';

const bound = typedWholeNumber(field.quantity.nullable());

/** A bound that is left empty is the number itself. */
export const headcountFormSchema = z
  .object({
    label: field.text(LIMITS.unitLabel).min(1),
    value: typedWholeNumber(field.quantity),
    min: bound,
    max: bound,
  })
  .transform(({ label, value, min, max }): Headcount => ({
    label,
    value,
    min: min ?? value,
    max: max ?? value,
  }))
  .refine(({ value, min, max }) => min <= value && value <= max, {
    ...failsWith('quantity_outside_range'),
    path: ['value'],
  });

export type HeadcountFormValues = z.input<typeof headcountFormSchema>;

export function headcountFormValues(headcount: Headcount | null, usualLabel: string): HeadcountFormValues {
  const range = headcount && headcount.min < headcount.max ? headcount : null;
  return {
    label: headcount?.label ?? usualLabel,
    value: String(headcount?.value ?? ''),
    min: String(range?.min ?? ''),
    max: String(range?.max ?? ''),
  };
}

import {
  allowsQuantity,
  failsWith,
  type LineContent,
  lineContentSchema,
  quantityRange,
} from '@sales-proposal/core';
import { z } from 'zod';
import { priceText, typedPrice, typedWholeNumber } from '@/lib/typed-fields';

const { shape } = lineContentSchema;

/** Reads the line sheet's fields into the edited line. */
export const lineFormSchema = (line: LineContent, currency: string) =>
  lineContentSchema
    .pick({ nameSnapshot: true, descriptionSnapshot: true, unitLabel: true })
    .extend({
      unitPrice: typedPrice(currency),
      quantity: typedWholeNumber(shape.quantity),
      adjustable: z.boolean(),
      minQuantity: typedWholeNumber(shape.minQuantity),
      maxQuantity: typedWholeNumber(shape.maxQuantity),
      toCatalogue: z.boolean(),
    })
    .transform(({ adjustable, toCatalogue, minQuantity, maxQuantity, ...fields }) => {
      // A required line is fixed until it has a range, so an open one starts at 1.
      const rule = adjustable
        ? { quantityFixed: false, minQuantity: minQuantity ?? (line.required ? 1 : null), maxQuantity }
        : { quantityFixed: line.quantityFixed || !line.required, minQuantity: null, maxQuantity: null };
      return { toCatalogue, line: { ...line, ...fields, ...rule } };
    })
    .refine((edited) => allowsQuantity(edited.line, edited.line.quantity), {
      ...failsWith('quantity_outside_range'),
      path: ['quantity'],
    });

export type EditedLine = z.output<ReturnType<typeof lineFormSchema>>;

export function lineFormValues(
  line: LineContent,
  currency: string,
): z.input<ReturnType<typeof lineFormSchema>> {
  const { min, max } = quantityRange(line);
  return {
    nameSnapshot: line.nameSnapshot,
    descriptionSnapshot: line.descriptionSnapshot ?? '',
    unitLabel: line.unitLabel ?? '',
    unitPrice: priceText(line.unitPrice, currency),
    quantity: String(line.quantity),
    adjustable: min !== max,
    minQuantity: String(line.minQuantity ?? ''),
    maxQuantity: String(line.maxQuantity ?? ''),
    toCatalogue: false,
  };
}

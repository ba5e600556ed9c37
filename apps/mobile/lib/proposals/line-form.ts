import {
  allowsQuantity,
  type Amount,
  failsWith,
  type Line,
  lineSchema,
  quantityRange,
  sameAmount,
  withoutDefaults,
} from '@sales-proposal/core';
import { z } from 'zod';
import { priceText, typedPrice, typedWholeNumber } from '@/lib/typed-fields';

const { shape } = lineSchema;

/** Reads the line sheet's fields into the edited line. `listed` is its service's price in the catalogue. */
export const lineFormSchema = (line: Line, currency: string, listed: Amount | undefined) =>
  withoutDefaults(lineSchema)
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
      const isRepriced = !line.unitPrice || !sameAmount(fields.unitPrice, line.unitPrice);
      const override = isRepriced && { priceOverridden: !listed || !sameAmount(fields.unitPrice, listed) };
      return { toCatalogue, line: { ...line, ...fields, ...rule, ...override } };
    })
    .superRefine(({ line: edited }, context) => {
      const { min, max } = quantityRange(edited);
      if (min > max)
        context.addIssue({ code: 'custom', ...failsWith('minimum_above_maximum'), path: ['minQuantity'] });
      else if (!allowsQuantity(edited, edited.quantity))
        context.addIssue({ code: 'custom', ...failsWith('quantity_outside_range'), path: ['quantity'] });
    });

export type LineFormValues = z.input<ReturnType<typeof lineFormSchema>>;
export type EditedLine = z.output<ReturnType<typeof lineFormSchema>>;

export function lineFormValues(line: Line, currency: string): LineFormValues {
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

import {
  allowsQuantity,
  type Amount,
  failsWith,
  type Line,
  lineSchema,
  listedPriceOf,
  parseMeasure,
  quantityRange,
  sameAmount,
  withoutDefaults,
} from '@sales-proposal/core';
import { z } from 'zod';
import { priceText, typed, typedOptionalPrice, typedPrice, typedWholeNumber } from '@/lib/typed-fields';

const { shape } = lineSchema;

/** How a line gets its quantity. */
export const BASES = ['counted', 'tied', 'measured'] as const;
type Basis = (typeof BASES)[number];

/** The line at a price that the provider typed. `listed` is its service's price in the catalogue. */
export function withOwnPrice(line: Line, price: Amount, listed: Amount | undefined): Line {
  const before = listedPriceOf(line);
  if (before && sameAmount(price, before)) return line;
  return {
    ...line,
    ...(line.measure ? { measure: { ...line.measure, rate: price } } : { unitPrice: price }),
    priceOverridden: !listed || !sameAmount(price, listed),
  };
}

const NO_RANGE = { minQuantity: null, maxQuantity: null };

/** Each basis reads its own fields, so that text left in a hidden one blocks nothing. */
const basisSchema = z.discriminatedUnion('basis', [
  z.object({
    basis: z.literal('counted'),
    quantity: typedWholeNumber(shape.quantity),
    adjustable: z.boolean(),
    minQuantity: typedWholeNumber(shape.minQuantity),
    maxQuantity: typedWholeNumber(shape.maxQuantity),
  }),
  z.object({
    basis: z.literal('tied'),
    perHeads: typedWholeNumber(shape.quantity),
    minQuantity: typedWholeNumber(shape.minQuantity),
  }),
  z.object({ basis: z.literal('measured'), measure: typed(parseMeasure) }),
]);

function quantityRules(line: Line, form: z.output<typeof basisSchema>, price: Amount): Partial<Line> {
  const plain = { unitPrice: price, measure: null, perHeads: null, ...NO_RANGE };
  if (form.basis === 'measured')
    return { ...plain, quantity: 1, measure: { amount: form.measure.measure, rate: price } };
  if (form.basis === 'tied') return { ...plain, perHeads: form.perHeads, minQuantity: form.minQuantity };
  const { quantity, adjustable, minQuantity, maxQuantity } = form;
  // A required line is fixed until it has a range, so an open one starts at 1.
  return adjustable
    ? {
        ...plain,
        quantity,
        quantityFixed: false,
        minQuantity: minQuantity ?? (line.required ? 1 : null),
        maxQuantity,
      }
    : { ...plain, quantity, quantityFixed: line.quantityFixed || !line.required };
}

const editedLineSchema = (line: Line, currency: string, listed: Amount | undefined) =>
  withoutDefaults(lineSchema)
    .pick({ nameSnapshot: true, descriptionSnapshot: true, unitLabel: true, section: true })
    .extend({
      unitPrice: typedPrice(currency),
      unitCost: typedOptionalPrice(currency),
      toCatalogue: z.boolean(),
    })
    .and(basisSchema)
    .transform((form) => {
      const { nameSnapshot, descriptionSnapshot, unitLabel, section, unitPrice, unitCost, toCatalogue } =
        form;
      const edited: Line = {
        ...withOwnPrice(line, unitPrice, listed),
        ...{ nameSnapshot, descriptionSnapshot, unitLabel, section, unitCost },
        ...quantityRules(line, form, unitPrice),
      };
      return { toCatalogue, line: edited };
    })
    .superRefine(({ line: edited }, context) => {
      const { min, max } = quantityRange(edited);
      if (min > max)
        context.addIssue({ code: 'custom', ...failsWith('minimum_above_maximum'), path: ['minQuantity'] });
      else if (!allowsQuantity(edited, edited.quantity))
        context.addIssue({ code: 'custom', ...failsWith('quantity_outside_range'), path: ['quantity'] });
    });

/** Reads the line sheet's fields into the edited line. The sheet holds the fields of every basis. */
export const lineFormSchema = (line: Line, currency: string, listed: Amount | undefined) =>
  z.preprocess((values: LineFormValues) => values, editedLineSchema(line, currency, listed));

export type EditedLine = z.output<ReturnType<typeof lineFormSchema>>;

export function lineFormValues(line: Line, currency: string) {
  const { min, max } = quantityRange(line);
  const basis: Basis = line.measure ? 'measured' : line.perHeads ? 'tied' : 'counted';
  return {
    nameSnapshot: line.nameSnapshot,
    descriptionSnapshot: line.descriptionSnapshot ?? '',
    unitLabel: line.unitLabel ?? '',
    section: line.section ?? '',
    unitPrice: priceText(listedPriceOf(line), currency),
    unitCost: priceText(line.unitCost, currency),
    basis,
    quantity: String(line.quantity),
    perHeads: String(line.perHeads ?? 1),
    measure: line.measure?.amount ?? String(line.quantity),
    adjustable: min !== max,
    minQuantity: String(line.minQuantity ?? ''),
    maxQuantity: String(line.maxQuantity ?? ''),
    toCatalogue: false,
  };
}

export type LineFormValues = ReturnType<typeof lineFormValues>;

import { z } from 'zod';
import * as field from '../schemas/fields';
import { serviceContentSchema } from '../schemas/service';

export const PRICE_LIST_FIELDS = ['name', 'unitPrice', 'unitLabel', 'description'] as const;
export type PriceListField = (typeof PRICE_LIST_FIELDS)[number];

/** In a query, says that no column holds the field. */
export const NO_COLUMN = -1;

const columnChoice = z.coerce
  .number<number>()
  .int()
  .min(NO_COLUMN)
  .optional()
  .describe("A column's index, or -1 for none. Guessed when left out.");

export const priceListQuerySchema = z.object({
  name: columnChoice,
  unitPrice: columnChoice,
  unitLabel: columnChoice,
  description: columnChoice,
  sheet: z.coerce
    .number<number>()
    .int()
    .min(0)
    .optional()
    .describe("A sheet's index. Guessed when left out."),
});
export type PriceListQuery = z.infer<typeof priceListQuerySchema>;

const settingsSchema = serviceContentSchema.pick({
  defaultSelected: true,
  required: true,
  quantityFixed: true,
  minQuantity: true,
  archived: true,
});
export type PriceListSettings = z.infer<typeof settingsSchema>;

const line = z.int().describe('The line or spreadsheet row, counted from 1.');

const priceListRowSchema = z.object({
  line,
  name: z.string(),
  unitPrice: field.amount.nullable(),
  unitLabel: z.string().nullable(),
  description: z.string().nullable(),
  problem: z.string().optional().describe('Why the row cannot be taken as it is.'),
  note: z.string().optional().describe('Why a readable row deserves a look before it is taken.'),
  settings: settingsSchema.optional().describe('Only for a file exported from the catalogue.'),
});
export type PriceListRow = z.infer<typeof priceListRowSchema>;

const columnSchema = z.object({ index: z.int(), heading: z.string().nullable(), sample: z.string() });
export type PriceListColumn = z.infer<typeof columnSchema>;

export const priceListSchema = z.object({
  rows: z.array(priceListRowSchema),
  columns: z.array(columnSchema).describe('The columns that hold anything. Empty for chat lines.'),
  mapping: z.record(z.enum(PRICE_LIST_FIELDS), z.int().nullable()),
  sheets: z.array(z.string()).describe("A workbook's sheets. Empty for text."),
  sheet: z.int(),
  skipped: z
    .array(z.object({ line, text: z.string() }))
    .describe('Titles and headers, which are not services.'),
});
export type PriceList = z.infer<typeof priceListSchema>;

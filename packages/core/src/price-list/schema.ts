import { z } from 'zod';
import { withoutDefaults } from '../records/fields';
import * as field from '../schemas/fields';
import { serviceContentSchema } from '../schemas/service';

export const PRICE_LIST_FIELDS = [
  'name',
  'unitPrice',
  'unitLabel',
  'description',
  'category',
  'unitCost',
] as const;
export type PriceListField = (typeof PRICE_LIST_FIELDS)[number];

/** In a query, says that no column holds the field. */
export const NO_COLUMN = -1;

/** The answers to the question of tax. */
export const TAX_ANSWERS = { keep: 0, convert: 1 };

const choice = (lowest: number) => z.coerce.number<number>().int().min(lowest);
const columnChoice = choice(NO_COLUMN)
  .optional()
  .describe("A column's index in the first table, or -1 for none. Guessed when left out.");

export const priceListQuerySchema = z.object({
  name: columnChoice,
  unitPrice: columnChoice,
  unitLabel: columnChoice,
  description: columnChoice,
  category: columnChoice,
  unitCost: columnChoice,
  prices: z
    .string()
    .regex(/^\d{1,5}:(-1|\d{1,5})(,\d{1,5}:(-1|\d{1,5}))*$/)
    .optional()
    .describe('The price columns of later tables, as table:column pairs such as "1:4,2:-1".'),
  sheet: choice(0).optional().describe("A sheet's index. The active one when left out."),
  tax: choice(0)
    .max(1)
    .optional()
    .describe("For prices whose tax differs from the brand's setting: 1 converts them, 0 keeps them."),
});
export type PriceListQuery = z.infer<typeof priceListQuerySchema>;

const settingsSchema = withoutDefaults(serviceContentSchema)
  .pick({
    defaultSelected: true,
    required: true,
    quantityFixed: true,
    minQuantity: true,
    perHeads: true,
    archived: true,
    photoIds: true,
  })
  .partial({ perHeads: true, photoIds: true });
export type PriceListSettings = z.infer<typeof settingsSchema>;

const line = z.int().describe('The line or spreadsheet row, counted from 1.');

const priceListRowSchema = z.object({
  line,
  table: z
    .int()
    .optional()
    .describe('The table that holds the row, counted from 0, when it is not the first.'),
  name: z.string(),
  unitPrice: field.amount.nullable(),
  unitLabel: z.string().nullable(),
  description: z.string().nullable(),
  category: z.string().optional(),
  unitCost: field.amount.optional(),
  minQuantity: field.quantity.optional(),
  listedPrice: field.amount.optional().describe('The price in the file, when its tax was converted.'),
  problem: z.string().optional().describe('Why the row cannot be taken as it is.'),
  note: z.string().optional().describe('Why a readable row deserves a look before it is taken.'),
  settings: settingsSchema.optional().describe('Only for a file exported from the catalogue.'),
});
export type PriceListRow = z.infer<typeof priceListRowSchema>;

const columnSchema = z.object({ index: z.int(), heading: z.string().nullable(), sample: z.string() });
export type PriceListColumn = z.infer<typeof columnSchema>;

const pictureSchema = z.object({
  columns: z.array(columnSchema.omit({ sample: true })),
  rows: z.array(z.object({ line, cells: z.array(z.string()) })),
});
export type SheetPicture = z.infer<typeof pictureSchema>;

const questionSchema = z.object({
  kind: z.enum(['sheet', 'price', 'tax']),
  table: z.int().optional().describe('The table whose price column is asked for.'),
  text: z.string(),
  picture: pictureSchema.describe('The top of the table that the question is about.'),
  options: z.array(z.object({ value: z.int(), label: z.string(), samples: z.array(z.string()) })),
  answer: z.int().nullable().describe('Null while the question is open.'),
});
export type PriceListQuestion = z.infer<typeof questionSchema>;

export const priceListSchema = z.object({
  rows: z.array(priceListRowSchema),
  questions: z.array(questionSchema).optional().describe('No row that an open one concerns is ticked.'),
  notes: z.array(z.string()).optional().describe('Counts of what was hidden or struck out, and so left out.'),
  columns: z
    .array(columnSchema)
    .describe("The first table's columns that hold anything. Empty for chat lines."),
  mapping: z.record(z.enum(PRICE_LIST_FIELDS), z.int().nullable()),
  sheets: z.array(z.string()).describe("A workbook's visible sheets. Empty for text."),
  sheet: z.int(),
  skipped: z
    .array(z.object({ line, text: z.string() }))
    .describe('Titles, headers and category headings, which are not services.'),
});
export type PriceList = z.infer<typeof priceListSchema>;

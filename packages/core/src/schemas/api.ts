import { z } from 'zod';
import { RECORD_KIND_NAMES, RECORD_KINDS, type RecordKind } from '../records/kinds';
import { lineageSchema } from '../records/lineage';
import * as field from './fields';
import { providerSchema } from './provider';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

type FeedLists = {
  [Kind in RecordKind as (typeof RECORD_KINDS)[Kind]['plural']]: z.ZodArray<
    (typeof RECORD_KINDS)[Kind]['record']
  >;
};

const feedLists = Object.fromEntries(
  Object.values(RECORD_KINDS).map(({ plural, record }) => [plural, z.array(record)]),
) as FeedLists;

export const feedPageSchema = z.object({
  reset: z
    .boolean()
    .describe('The feed starts from the beginning. The server has lost any record that it does not bring.'),
  provider: providerSchema.nullable(),
  ...feedLists,
  deleted: z.array(z.object({ kind: z.enum(RECORD_KIND_NAMES), id: field.id, lineage: lineageSchema })),
  cursor: z.string().describe('Pass this as `since` next time.'),
  remaining: z.int().describe('How many changes wait beyond this page.'),
  now: field.instant.describe("The server's clock, by which proposals expire."),
  newest: z
    .array(RECORD_KINDS.proposal.record)
    .describe('On the first of several pages, the latest proposals. Each comes again in its place.'),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

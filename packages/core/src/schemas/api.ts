import { z } from 'zod';
import * as field from './fields';
import { proposalSchema } from './proposal';
import { providerSchema } from './provider';
import { serviceSchema } from './service';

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

export const changesSchema = z.object({
  reset: z
    .boolean()
    .describe('The feed starts from the beginning: forget any record that it does not bring.'),
  provider: providerSchema.nullable(),
  services: z.array(serviceSchema),
  proposals: z.array(proposalSchema),
  deleted: z.array(z.object({ kind: z.enum(['service', 'proposal']), id: field.id })),
  cursor: z.string().describe('Pass this as `since` next time.'),
  remaining: z.int().describe('How many changes wait beyond this page.'),
  now: field.instant.describe("The server's clock, by which proposals expire."),
});
export type Changes = z.infer<typeof changesSchema>;

import { LIMITS } from '@sales-proposal/core';
import { z } from 'zod';
import { mapInSlices } from '../heavy-work/slices';

/** For a route whose handler checks the body itself, with `parseRows`. The schema still feeds the OpenAPI document. */
export const checkedByHandler = { validatorCompiler: () => () => true };

/** Checks a body that is one list of thousands of rows, as its schema would but a slice at a time. */
export async function parseRows<Name extends string, Row extends z.ZodType>(
  schema: z.ZodObject<Record<Name, z.ZodArray<Row>>>,
  name: Name,
  body: unknown,
) {
  const list = z.array(z.unknown()).min(1).max(LIMITS.priceListRows);
  const rows = z.object({ [name]: list }).parse(body ?? {})[name] ?? [];
  const issues: z.core.$ZodIssue[] = [];
  const parsed = await mapInSlices(rows, (row, index) => {
    const { data, error } = schema.shape[name].element.safeParse(row);
    for (const issue of error?.issues ?? []) issues.push({ ...issue, path: [name, index, ...issue.path] });
    return data as z.output<Row>;
  });
  if (issues.length > 0) throw new z.ZodError(issues);
  return parsed;
}

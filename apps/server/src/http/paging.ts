import type { List } from '@sales-proposal/core';
import { z } from 'zod';

export const PAGE_SIZE = 100;

/** A list's query. Its cursor is the sort key of the last item seen, with "_" between the parts. */
export const cursorQuery = (form: RegExp) =>
  z.object({ cursor: z.string().regex(form).or(z.literal('')).optional() });

/** Takes up to one item more than a page, which tells that another page follows. */
export function toPage<Item>(found: Item[], cursorOf: (item: Item) => string): List<Item> {
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return { items: found.slice(0, PAGE_SIZE), nextCursor: last ? cursorOf(last) : null };
}

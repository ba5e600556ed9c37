/** A copy of the set with the item added, or taken out if it was there. */
export function toggled<Item>(set: ReadonlySet<Item> | null, item: Item) {
  const next = new Set(set);
  if (!next.delete(item)) next.add(item);
  return next;
}

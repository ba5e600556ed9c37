import { isEqual, omit } from 'es-toolkit';
import type { z } from 'zod';
import { Refusal } from '../http/refusal';

type Fields = Record<string, unknown>;

/** The fields that no longer hold what the sender saw. A phone may have seen its own text before it was cleaned. */
export const changedSince = (shape: Record<string, z.ZodType>, current: Fields, seen: Fields = {}) =>
  Object.entries(shape)
    .filter(([name]) => name in seen && !isEqual(seen[name], current[name]))
    .filter(([name, field]) => !isEqual(field.safeParse(seen[name]).data, current[name]))
    .map(([name]) => name);

/** Lays a save over a record, unless it would replace a value that its sender has not seen. */
export function mergeFields<Stored extends Fields>(
  { shape }: { shape: Record<string, z.ZodType> },
  current: Stored,
  { seen = {}, ...change }: { seen?: Fields } & Fields,
): Stored {
  const moved = changedSince(shape, current, seen).filter((name) => name in change);
  // A field that was changed and changed back is no edit, so the other device's value stands.
  const disputed = moved.filter((name) => ![seen[name], current[name]].some((v) => isEqual(v, change[name])));
  if (disputed.length > 0)
    throw new Refusal(409, 'field_conflict', {
      fields: Object.fromEntries(disputed.map((name) => [name, 'field_conflict'])),
    });
  return { ...current, ...omit(change, moved) };
}

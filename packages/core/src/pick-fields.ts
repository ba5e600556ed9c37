/** Keeps the fields of `source` that a schema's shape names, without checking or changing them. */
export function pickFields<Source, Key extends keyof Source>(source: Source, shape: Record<Key, unknown>) {
  const keys = Object.keys(shape) as Key[];
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

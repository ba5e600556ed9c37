/** The fields of `after` that differ from `before`. */
export const changedFields = <Fields extends object>(before: NoInfer<Fields>, after: Fields) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => before[name as keyof Fields] !== value),
  ) as Partial<Fields>;

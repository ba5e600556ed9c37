import { isEqual } from 'es-toolkit';

/** The fields of `after` that differ from `before`. */
export const changedFields = <Fields extends object>(before: NoInfer<Fields>, after: Fields) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isEqual(before[name as keyof Fields], value)),
  ) as Partial<Fields>;

import { LIMITS } from '../limits';
import type { PublicLine, PublicOffer } from '../offer/offer';

/** The provider's settings that bound a client's choice. Changing one resets that choice. */
const CHOICE_RULES = [
  'quantity',
  'required',
  'preselected',
  'quantityFixed',
  'minQuantity',
  'maxQuantity',
  'perHeads',
  'groupName',
  'groupAllowsNone',
] as const;

/** A tied line's quantity follows the headcount, so it is no rule of that line's own. */
export const hasSameRules = (before: PublicLine, after: PublicLine) =>
  (before.measure === null) === (after.measure === null) &&
  CHOICE_RULES.every(
    (rule) => before[rule] === after[rule] || (rule === 'quantity' && after.perHeads !== null),
  );

/** A choice made on an older revision lapses once an edit has reset it. */
export const wasResetSince = (resetAtRevision: number | undefined, revision: number) =>
  (resetAtRevision ?? 0) > revision;

export const groupOf = (line: PublicLine) => (line.required ? null : line.groupName);

export const groupAllowsNone = (lines: readonly PublicLine[], group: string) =>
  lines.some((line) => groupOf(line) === group && line.groupAllowsNone);

/** The quantity that a client finds. On a tied line it is the only one. */
export const offeredQuantity = ({ perHeads, minQuantity, quantity }: PublicLine, headcount: number | null) =>
  perHeads && headcount ? Math.max(Math.ceil(headcount / perHeads), minQuantity ?? 1) : quantity;

/** The quantities that a client may choose, at a headcount. */
export function quantityRange(
  line: PublicLine,
  headcount: number | null = null,
): { min: number; max: number } {
  const hasRange = line.minQuantity !== null || line.maxQuantity !== null;
  if (line.quantityFixed || line.measure || line.perHeads || (line.required && !hasRange)) {
    const only = offeredQuantity(line, headcount);
    return { min: only, max: only };
  }
  return { min: line.minQuantity ?? 1, max: line.maxQuantity ?? LIMITS.quantity };
}

export function allowsQuantity(line: PublicLine, quantity: number, headcount: number | null = null): boolean {
  const { min, max } = quantityRange(line, headcount);
  return quantity >= min && quantity <= max;
}

export const allowsHeadcount = ({ headcount }: Pick<PublicOffer, 'headcount'>, value: number) =>
  headcount !== null && value >= headcount.min && value <= headcount.max;

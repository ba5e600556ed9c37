import { LIMITS } from '../limits';
import { computeTotals, type Pricing } from '../money/totals';
import type { Line } from '../schemas/proposal';
import type { LineContent } from '../schemas/proposal-content';

/** The provider's settings that bound a client's choice. Changing one resets that choice. */
export const CHOICE_RULES = [
  'quantity',
  'required',
  'preselected',
  'quantityFixed',
  'minQuantity',
  'maxQuantity',
  'groupName',
] as const;

type LineRules = Pick<LineContent, 'id' | (typeof CHOICE_RULES)[number]>;
type Choice = Pick<Line, 'clientSelected' | 'clientQuantity'>;

export const groupOf = (line: LineRules) => (line.required ? null : line.groupName);

/** The quantities that a client may choose. */
export function quantityRange(line: LineRules): { min: number; max: number } {
  const hasRange = line.minQuantity !== null || line.maxQuantity !== null;
  if (line.quantityFixed || (line.required && !hasRange)) return { min: line.quantity, max: line.quantity };
  return { min: line.minQuantity ?? 1, max: line.maxQuantity ?? LIMITS.quantity };
}

export function allowsQuantity(line: LineRules, quantity: number): boolean {
  const { min, max } = quantityRange(line);
  return quantity >= min && quantity <= max;
}

/** Gives each group that lacks exactly one chosen line its default: the first pre-selected line, else the first. */
export function settleGroups<L extends LineRules & Choice>(lines: readonly L[]): L[] {
  const winners = new Map<string, L | undefined>();
  return lines.map((line) => {
    const group = groupOf(line);
    if (group === null) return line;
    if (!winners.has(group)) {
      const members = lines.filter((other) => groupOf(other) === group);
      const chosen = members.filter((member) => member.clientSelected);
      winners.set(
        group,
        chosen.length === 1 ? chosen[0] : (members.find((member) => member.preselected) ?? members[0]),
      );
    }
    return withSelected(line, winners.get(group) === line);
  });
}

const withSelected = <L extends Choice>(line: L, clientSelected: boolean): L =>
  line.clientSelected === clientSelected ? line : { ...line, clientSelected };

export const initialChoice = (line: LineRules): Choice => ({
  clientSelected: line.required || line.preselected,
  clientQuantity: line.quantity,
});

/** A choice made on an older revision lapses once an edit has reset its line. */
export const wasResetSince = (line: Pick<Line, 'resetAtRevision'>, revision: number) =>
  (line.resetAtRevision ?? 0) > revision;

/** The lines as a client first finds them. */
export const withInitialChoices = <L extends LineRules>(lines: readonly L[]) =>
  settleGroups(lines.map((line) => ({ ...line, ...initialChoice(line) })));

/**
 * Applies one tick or quantity change, or gives null when the provider's rules forbid it.
 * Lines that do not change keep their identity.
 */
export function choose<L extends LineRules & Choice>(
  lines: readonly L[],
  change: { lineId: string; selected: boolean; quantity?: number },
): L[] | null {
  const target = lines.find((line) => line.id === change.lineId);
  if (!target) return null;
  const { selected, quantity = target.clientQuantity } = change;
  const group = groupOf(target);
  const mustStay = target.required || (group !== null && target.clientSelected);
  if ((mustStay && !selected) || !allowsQuantity(target, quantity)) return null;

  return lines.map((line) => {
    if (line === target)
      return withSelected(
        quantity === line.clientQuantity ? line : { ...line, clientQuantity: quantity },
        selected,
      );
    return selected && group !== null && groupOf(line) === group ? withSelected(line, false) : line;
  });
}

/** Applies a signing request's whole selection, or gives null when it breaks any rule. */
export function chooseExactly<L extends LineRules & Choice>(
  lines: readonly L[],
  chosen: readonly { id: string; quantity: number }[],
): L[] | null {
  const quantities = new Map(chosen.map(({ id, quantity }) => [id, quantity]));
  const next = lines.map((line) => ({
    ...line,
    clientSelected: quantities.has(line.id),
    clientQuantity: quantities.get(line.id) ?? line.clientQuantity,
  }));
  const allowed =
    next.filter((line) => line.clientSelected).length === chosen.length &&
    next.every((line) =>
      line.clientSelected ? allowsQuantity(line, line.clientQuantity) : !line.required,
    ) &&
    settleGroups(next).every((line, index) => line === next[index]);
  return allowed ? next : null;
}

/** The chosen lines, each at the client's quantity. */
export const chosenLines = <L extends Choice>(lines: readonly L[]) =>
  lines.filter((line) => line.clientSelected).map((line) => ({ ...line, quantity: line.clientQuantity }));

export const totalsOf = (proposal: Pricing & { lines: readonly (Choice & Pick<Line, 'unitPrice'>)[] }) =>
  computeTotals(chosenLines(proposal.lines), proposal);

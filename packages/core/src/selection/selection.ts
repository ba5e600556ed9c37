import type { PublicLine, PublicOffer } from '../offer/offer';
import {
  allowsHeadcount,
  allowsQuantity,
  groupAllowsNone,
  groupOf,
  hasSameRules,
  offeredQuantity,
} from './rules';

export interface Choice {
  selected: boolean;
  quantity: number;
}

/** What the client chose. */
export interface Selection {
  /** By line id. */
  lines: Record<string, Choice>;
  headcount: number | null;
}

export type LineChange = { lineId: string; selected: boolean; quantity?: number };
export type SelectionChange = LineChange | { headcount: number };

type Choosable = Pick<PublicOffer, 'lines' | 'headcount'>;

export const choiceOn = (selection: Selection, line: PublicLine): Choice =>
  selection.lines[line.id] ?? { selected: line.required || line.preselected, quantity: line.quantity };

/** A group's one chosen line, else its default: the first pre-selected line, else the first or none. */
function winnerOf({ lines }: Choosable, selection: Selection, group: string) {
  const members = lines.filter((line) => groupOf(line) === group);
  const chosen = members.filter((line) => choiceOn(selection, line).selected);
  const allowsNone = groupAllowsNone(members, group);
  if (chosen.length === 1 || (chosen.length === 0 && allowsNone)) return chosen[0];
  return members.find((line) => line.preselected) ?? (allowsNone ? undefined : members[0]);
}

/** Gives every line a choice, each group at most one chosen line, and tied lines their quantities. */
function settle(offer: Choosable, selection: Selection): Selection {
  const winners = new Map<string, PublicLine | undefined>();
  const choices = offer.lines.map((line) => {
    const choice = { ...choiceOn(selection, line) };
    const group = groupOf(line);
    if (group !== null) {
      if (!winners.has(group)) winners.set(group, winnerOf(offer, selection, group));
      choice.selected = winners.get(group) === line;
    }
    if (line.perHeads) choice.quantity = offeredQuantity(line, selection.headcount);
    return [line.id, choice] as const;
  });
  return { lines: Object.fromEntries(choices), headcount: selection.headcount };
}

/** The offer as a client first finds it. */
export const initialSelection = (offer: Choosable) =>
  settle(offer, { lines: {}, headcount: offer.headcount?.value ?? null });

/** Applies one tick, quantity or headcount, or gives null when the offer's rules forbid it. */
export function choose(offer: Choosable, selection: Selection, change: SelectionChange): Selection | null {
  if ('headcount' in change)
    return allowsHeadcount(offer, change.headcount)
      ? settle(offer, { ...selection, headcount: change.headcount })
      : null;

  const target = offer.lines.find((line) => line.id === change.lineId);
  if (!target) return null;
  const current = choiceOn(selection, target);
  const { selected, quantity = current.quantity } = change;
  const group = groupOf(target);
  const mustStay =
    target.required || (group !== null && current.selected && !groupAllowsNone(offer.lines, group));
  if ((mustStay && !selected) || !allowsQuantity(target, quantity, selection.headcount)) return null;

  const lines = { ...selection.lines };
  if (selected && group !== null)
    for (const rival of offer.lines.filter((line) => groupOf(line) === group))
      lines[rival.id] = { ...choiceOn(selection, rival), selected: false };
  lines[target.id] = { selected, quantity };
  return { ...selection, lines };
}

/** The chosen lines and the headcount, as a signing request states them. */
export interface StatedSelection {
  lines: readonly { id: string; quantity: number }[];
  headcount?: number | null;
}

export const stateSelection = (offer: Choosable, selection: Selection) => ({
  lines: offer.lines.flatMap((line) => {
    const { selected, quantity } = choiceOn(selection, line);
    return selected ? [{ id: line.id, quantity }] : [];
  }),
  headcount: selection.headcount,
});

/** Reaches a whole selection by `choose`, or gives null when it breaks any rule. */
export function chooseExactly(
  offer: Choosable,
  selection: Selection,
  stated: StatedSelection,
): Selection | null {
  const wanted = new Map(stated.lines.map(({ id, quantity }) => [id, quantity]));
  const headcount = stated.headcount ?? offer.headcount?.value;
  const changes: SelectionChange[] = [
    ...(headcount === undefined ? [] : [{ headcount }]),
    ...stated.lines.map(({ id, quantity }) => ({ lineId: id, selected: true, quantity })),
    ...offer.lines.filter(({ id }) => !wanted.has(id)).map(({ id }) => ({ lineId: id, selected: false })),
  ];
  const reached = changes.reduce<Selection | null>(
    (current, change) => current && choose(offer, current, change),
    selection,
  );
  // Two lines of one group, or one line twice, leave fewer chosen than were named.
  return reached && stateSelection(offer, reached).lines.length === stated.lines.length ? reached : null;
}

/** The key of the headcount among the ids of lines. */
export const HEADCOUNT = 'headcount';

/** Carries a client's choices onto an edited offer. `reset` names those whose rules the edit changed, or that are new. */
export function carrySelection(before: Choosable, selection: Selection, after: Choosable) {
  const earlier = new Map(before.lines.map((line) => [line.id, line]));
  const kept = new Map(
    after.lines.flatMap((line) => {
      const old = earlier.get(line.id);
      return old && hasSameRules(old, line) ? [[line.id, choiceOn(selection, old)] as const] : [];
    }),
  );
  const keepsHeadcount = (['value', 'min', 'max'] as const).every(
    (rule) => before.headcount?.[rule] === after.headcount?.[rule],
  );
  return {
    selection: settle(after, {
      lines: Object.fromEntries(kept),
      headcount: keepsHeadcount ? selection.headcount : (after.headcount?.value ?? null),
    }),
    reset: [
      ...after.lines.map(({ id }) => id).filter((id) => !kept.has(id)),
      ...(keepsHeadcount ? [] : [HEADCOUNT]),
    ],
  };
}

/** In a flat record each line carries its choice. */
export const selectionIn = (flat: {
  clientHeadcount: number | null;
  lines: { id: string; clientSelected: boolean; clientQuantity: number }[];
}): Selection => ({
  headcount: flat.clientHeadcount,
  lines: Object.fromEntries(
    flat.lines.map((line) => [line.id, { selected: line.clientSelected, quantity: line.clientQuantity }]),
  ),
});

/** The line's id, or HEADCOUNT, that a choice or an event is about. Empty when it is about neither. */
export function subjectOf(change: object & { lineId?: string | null; headcount?: number; type?: string }) {
  return change.headcount === undefined ? (change.lineId ?? '') : HEADCOUNT;
}

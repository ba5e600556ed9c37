import { fold, groupAllowsNone, groupOf, type Line } from '@sales-proposal/core';
import { hasRange } from './line-quantities';

export const PLAIN_OFFERINGS = ['required', 'preselected', 'optional'] as const;
export type PlainOffering = (typeof PLAIN_OFFERINGS)[number];
export type Offering = PlainOffering | 'group';

const UNGROUPED = { groupName: null, groupAllowsNone: false, recommended: false };

export function offeringOf(line: Line): Offering {
  if (line.required) return 'required';
  if (line.groupName) return 'group';
  return line.preselected ? 'preselected' : 'optional';
}

/** With no range, a required line is fixed and any other is free. Crossing over spells out which this one was. */
function withRequired(line: Line, required: boolean): Line {
  const hasOwnRule = line.quantityFixed || line.measure || line.perHeads || hasRange(line);
  if (required === line.required || hasOwnRule) return { ...line, required };
  return required ? { ...line, required, minQuantity: 1 } : { ...line, required, quantityFixed: true };
}

export const offerLines = (lines: Line[], ids: string[], as: PlainOffering): Line[] =>
  lines.map((line) =>
    ids.includes(line.id)
      ? { ...withRequired(line, as === 'required'), ...UNGROUPED, preselected: as !== 'optional' }
      : line,
  );

export const changeLine = (lines: Line[], id: string, changes: Partial<Line>) =>
  lines.map((line) => (line.id === id ? { ...line, ...changes } : line));

export const withoutLine = (lines: Line[], id: string) => lines.filter((line) => line.id !== id);

export const groupNames = (lines: Line[]) => [...new Set(lines.flatMap((line) => groupOf(line) ?? []))];

/** Puts a line in a choose-one group, matching an existing name loosely. A group's first line is its default. */
export function joinGroup(lines: Line[], id: string, name: string) {
  if (lines.some((line) => line.id === id && groupOf(line) === name)) return lines;
  const existing = groupNames(withoutLine(lines, id)).find((group) => fold(group) === fold(name));
  return changeLine(offerLines(lines, [id], existing ? 'optional' : 'preselected'), id, {
    groupName: existing ?? name,
    groupAllowsNone: groupAllowsNone(lines, existing ?? name),
  });
}

export const makeGroupDefault = (lines: Line[], { id, groupName }: Line) =>
  lines.map((line) => (groupOf(line) === groupName ? { ...line, preselected: line.id === id } : line));

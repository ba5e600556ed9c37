import { fold, groupOf, type Line, type Section } from '@sales-proposal/core';
import { sortBy } from 'es-toolkit';
import { offerLines } from './lines';

export type Place = Pick<Line, 'id' | 'section'>;

export const placesIn = (sections: Section<Line>[]): Place[] =>
  sections.flatMap(({ name, lines }) => lines.map(({ line }) => ({ id: line.id, section: name })));

/** Lines that the order does not name go last. */
export function inOrder(lines: Line[], ids: string[]) {
  const ranks = new Map(ids.map((id, rank) => [id, rank]));
  return sortBy(lines, [({ id }) => ranks.get(id) ?? ids.length]);
}

export function placeLines(lines: Line[], places: Place[]) {
  const sections = new Map(places.map(({ id, section }) => [id, section]));
  return inOrder(lines, [...sections.keys()]).map((line) => {
    const section = sections.get(line.id);
    return section === undefined || section === line.section ? line : { ...line, section };
  });
}

/** The group's name, where a whole section is one choose-one group. */
export const soleGroupOf = ({ blocks }: Section<Line>) =>
  blocks.length === 1 ? (blocks[0]?.group ?? null) : null;

/** A name that no group outside these lines has, since groups of one name are one group. */
function freeGroupName(lines: Line[], ids: string[], wanted: string) {
  const taken = new Set(lines.filter(({ id }) => !ids.includes(id)).map(groupOf));
  let name = wanted;
  for (let number = 2; taken.has(name); number++) name = `${number} · ${wanted}`;
  return name;
}

/** A name that another section has merges the two. A group that was named after the section follows it. */
export function nameSection(lines: Line[], ids: string[], typed: string | null) {
  const namesake = lines.find(
    ({ id, section }) => !ids.includes(id) && fold(section ?? '') === fold(typed ?? ''),
  );
  const name = namesake?.section ?? typed;
  const renamesGroup = name !== null && freeGroupName(lines, ids, name) === name;
  return lines.map((line) => {
    if (!ids.includes(line.id)) return line;
    const follows = renamesGroup && line.groupName !== null && line.groupName === line.section;
    return { ...line, section: name, groupName: follows ? name : line.groupName };
  });
}

/** The client starts on the recommended line. With none, a group that may stay empty starts empty. */
export const recommend = (lines: Line[], group: string, id: string | null) =>
  lines.map((line) =>
    groupOf(line) === group ? { ...line, recommended: line.id === id, preselected: line.id === id } : line,
  );

/** Makes these lines one choose-one group, with the first of them recommended. */
export function groupLines(lines: Line[], ids: string[], wanted: string) {
  const groupName = freeGroupName(lines, ids, wanted);
  const grouped = offerLines(lines, ids, 'optional').map((line) =>
    ids.includes(line.id) ? { ...line, groupName } : line,
  );
  return recommend(grouped, groupName, ids[0] ?? null);
}

/** A line that arrives in a named section that is one group becomes one more of its options. */
export function asMemberOf(section: Section<Line> | undefined, line: Line): Line {
  const groupName = section?.name ? soleGroupOf(section) : null;
  if (!groupName) return line;
  const [optional = line] = offerLines([line], [line.id], 'optional');
  return { ...optional, groupName, groupAllowsNone: section?.blocks[0]?.allowsNone ?? false };
}

import type { Line, Section } from '@sales-proposal/core';
import type { Place } from './line-sections';

/** One row of the list in which lines and sections are reordered. A line belongs to the heading above it. */
export interface OutlineRow {
  kind: 'section' | 'line';
  key: string;
  name: string | null;
}

export const outlineOf = (sections: Section<Line>[]) =>
  sections.flatMap(({ name, lines }): OutlineRow[] => [
    ...(name === null && sections.length === 1
      ? []
      : [{ kind: 'section' as const, key: `section ${name ?? ''}`, name }]),
    ...lines.map(({ line }) => ({ kind: 'line' as const, key: line.id, name: line.nameSnapshot })),
  ]);

/** A line above the first heading joins that section. */
export function placesFrom(outline: OutlineRow[]): Place[] {
  let section = outline.find(({ kind }) => kind === 'section')?.name ?? null;
  return outline.flatMap(({ kind, key, name }) => {
    if (kind === 'section') section = name;
    return kind === 'line' ? { id: key, section } : [];
  });
}

/** The pieces that change places when this entry moves: whole sections, or single rows below the first heading. */
function piecesFor(outline: OutlineRow[], key: string) {
  const isSection = outline.some((entry) => entry.key === key && entry.kind === 'section');
  const pieces: OutlineRow[][] = [];
  for (const entry of outline)
    if (isSection && entry.kind === 'line') pieces.at(-1)?.push(entry);
    else pieces.push([entry]);
  const top = !isSection && outline[0]?.kind === 'section' ? 1 : 0;
  return { pieces, top, index: pieces.findIndex(([first]) => first?.key === key) };
}

export function canStep(outline: OutlineRow[], key: string, by: -1 | 1) {
  const { pieces, top, index } = piecesFor(outline, key);
  return index + by >= top && index + by < pieces.length;
}

/** Moves a line one row, which may be past a heading, or a section past its neighbour. */
export function stepped(outline: OutlineRow[], key: string, by: -1 | 1) {
  if (!canStep(outline, key, by)) return outline;
  const { pieces, index } = piecesFor(outline, key);
  pieces.splice(index + by, 0, ...pieces.splice(index, 1));
  return pieces.flat();
}

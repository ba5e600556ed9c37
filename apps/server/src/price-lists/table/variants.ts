import { fold } from '@sales-proposal/core';
import type { Draft } from '../rows/draft';
import { type Cell, cellText } from '../sheet';
import { type Column, type GridRow, mostly } from './columns';
import { isCodeHeading, isCountHeading, isSizeHeading } from './headings';
import type { Mapping } from './mapping';

const MAX_VARIANT_LENGTH = 30;

/** "50" under "Personas" is "50 personas". */
export function sizeText({ words }: Column, cell: Cell = ''): string {
  const text = cellText(cell).replace(/\s+/g, ' ');
  return isCountHeading(words) && /^[\d a–-]+$/.test(text) ? `${text} ${words.split(' ').at(-1)}` : text;
}

/** The columns that could tell two rows of one name apart, the likeliest first. */
function variantColumns(columns: Column[], mapping: Mapping): Column[] {
  const free = columns.filter(
    ({ index }) => index === mapping.unitLabel || !Object.values(mapping).includes(index),
  );
  const isShortWords = (cell: Cell) =>
    /\p{L}/u.test(cellText(cell)) && cellText(cell).length <= MAX_VARIANT_LENGTH;
  return [
    ...free.filter(({ words }) => isSizeHeading(words)),
    ...free.filter(
      (column) => column.kind === 'unknown' && column.figureCount === 0 && mostly(column, isShortWords),
    ),
    ...free.filter(({ words }) => isCodeHeading(words)),
  ];
}

/**
 * One name at several sizes is several services, each with its size in its name.
 * The name may be written only on the first of their rows.
 */
export function nameVariants(drafts: Draft[], rows: GridRow[], columns: Column[], mapping: Mapping): Draft[] {
  const groups = new Map<string, number[]>();
  const names: string[] = [];
  drafts.forEach(({ name, category, price }, at) => {
    names[at] = name || (drafts[at - 1]?.category === category ? (names[at - 1] ?? '') : '');
    if (price.amount === null || !names[at]) return;
    const key = `${category}\n${fold(names[at])}`;
    const group = groups.get(key);
    if (group) group.push(at);
    else groups.set(key, [at]);
  });

  const repeated = [...groups.values()].filter((group) => group.length > 1 || !drafts[group[0] ?? 0]?.name);
  if (repeated.length === 0) return drafts;
  const candidates = variantColumns(columns, mapping);
  const named = [...drafts];
  for (const group of repeated) {
    const sizes = candidates
      .map((column) => ({
        column,
        texts: group.map((at) => sizeText(column, rows[at]?.cells[column.index])),
      }))
      .find(
        ({ column, texts }) =>
          texts.every(Boolean) &&
          new Set(texts).size === group.length &&
          (group.length > 1 || isSizeHeading(column.words)),
      );
    group.forEach((at, position) => {
      const [draft, size] = [drafts[at], sizes?.texts[position]];
      if (!draft || !sizes || !size) return;
      const saysSizeTwice = draft.unitLabel === size && isSizeHeading(sizes.column.words);
      named[at] = {
        ...draft,
        name: `${names[at]} (${size})`,
        unitLabel: saysSizeTwice ? '' : draft.unitLabel,
      };
    });
  }
  return named;
}

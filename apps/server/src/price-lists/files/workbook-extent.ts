import { columnLetters } from '@sales-proposal/core';
import { Unreadable } from '../unreadable';
import type { Parts } from './unpack';

export const MAX_CELLS = 5_000_000;

// The address of a row or cell, and whether its element closes at once, holding nothing.
const ADDRESS = /[\s:"']r\s*=\s*["']([^"'<]*)["']((?: [a-qs-z]\w*="\w*")* ?\/>)?/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

function extentOf(xml: string) {
  const data = xml.slice(xml.indexOf('sheetData'));
  // The library reads on past a tag that is never closed.
  if (/<[^<>]*</.test(data)) throw new Unreadable('price_list_not_workbook');
  let lastRow = 0;
  let rows = 0;
  let columns = 0;
  for (const [, address = '', isEmpty] of data.matchAll(ADDRESS)) {
    const [, letters = '', row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address) ?? [];
    if (!row) throw new Unreadable('price_list_not_workbook');
    lastRow = Math.max(lastRow, Number(row));
    if (isEmpty || !letters) continue;
    rows = lastRow;
    columns = Math.max(columns, columnNumber(letters));
  }
  return { rows, columns };
}

function listsOnePartTwice(parts: Parts): boolean {
  const relations = parts.get('xl/_rels/workbook.xml.rels')?.toString() ?? '';
  const targets = [...relations.matchAll(/Target\s*=\s*["']([^"'<]*)/g)].map(([, target = '']) => target);
  return new Set(targets).size < targets.length || targets.some((target) => target.includes('&'));
}

/**
 * The workbook library fills in every cell up to the furthest one, for each sheet that is listed.
 * A tiny file with a value in XFD1048576 would exhaust the memory, so the addresses are looked at first.
 * Gives the range that holds every value, since formatting often runs far past it.
 */
export function filledRange(parts: Parts): string | undefined {
  if (listsOnePartTwice(parts)) throw new Unreadable('price_list_not_workbook');
  const extents = [...parts.values()]
    .filter((part) => part.includes('sheetData'))
    .map((part) => extentOf(part.toString('latin1')));
  const cells = extents.reduce((sum, { rows, columns }) => sum + rows * columns, 0);
  if (cells > MAX_CELLS) throw new Unreadable('price_list_too_many_cells');
  // Cells may go without addresses, and then follow one another.
  if (cells === 0) return undefined;
  const furthest = (side: 'rows' | 'columns') => Math.max(...extents.map((extent) => extent[side]));
  return `A1:${columnLetters(furthest('columns') - 1)}${furthest('rows')}`;
}

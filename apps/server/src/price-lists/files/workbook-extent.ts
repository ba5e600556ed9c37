import { Unreadable } from '../unreadable';
import type { Parts } from './unpack';

// Leaves room for a few sheets formatted down to the last row, which LibreOffice writes out.
const MAX_CELLS = 5_000_000;

// The address of a row or cell, and whether its element closes at once, holding nothing.
const ADDRESS = /[\s:"']r\s*=\s*["']([^"'<]*)["']((?: [a-qs-z]\w*="\w*")* ?\/>)?/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

function cellsSpanned(xml: string): number {
  const data = xml.slice(xml.indexOf('sheetData'));
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [, address = '', isEmpty] of data.matchAll(ADDRESS)) {
    const [, letters = '', row] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address) ?? [];
    if (!row) throw new Unreadable('price_list_not_workbook');
    lastRow = Math.max(lastRow, Number(row));
    if (isEmpty || !letters) continue;
    lastFilledRow = lastRow;
    lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

function listsOnePartTwice(parts: Parts): boolean {
  const relations = parts.get('xl/_rels/workbook.xml.rels')?.toString() ?? '';
  const targets = [...relations.matchAll(/Target\s*=\s*["']([^"'<]*)/g)].map(([, target = '']) => target);
  return new Set(targets).size < targets.length || targets.some((target) => target.includes('&'));
}

/**
 * The workbook library fills in every cell up to the furthest one, for each sheet that is listed.
 * A tiny file with a value in XFD1048576 would exhaust the memory, so the addresses are looked at first.
 */
export function checkExtent(parts: Parts): void {
  if (listsOnePartTwice(parts)) throw new Unreadable('price_list_not_workbook');
  const cells = [...parts.values()]
    .filter((part) => part.includes('sheetData'))
    .reduce((sum, part) => sum + cellsSpanned(part.toString('latin1')), 0);
  if (cells > MAX_CELLS) throw new Unreadable('price_list_too_many_cells');
}

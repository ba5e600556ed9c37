import { LIMITS, removeTextMark, truncate, unguardCell } from '@sales-proposal/core';
import { Unreadable } from './unreadable';

/** What a cell displays. A workbook's unformatted numbers stay numbers, so that 1.125 is never mistaken for grouped thousands. */
export type Cell = string | number;

/** A row that holds something, and where it was in the file. */
export interface SheetRow {
  line: number;
  cells: Cell[];
  /** The columns whose cells are bold or merged across, as headings are. */
  stressed?: number[];
}

export interface TextLine {
  line: number;
  text: string;
}

const MAX_COLUMNS = 200;
// Enough for a text to be seen as too long, and a bound on the work that one cell can cause.
const MAX_TEXT_LENGTH = 2 * LIMITS.description;
// Titles and headers do not count towards the limit on rows, so reading stops only well past it.
const MAX_LINES = 2 * LIMITS.priceListRows;
/** How many rows a guess looks at. */
export const SAMPLE_ROWS = 100;
/** How many rows the picture beside a question shows. */
export const PICTURE_ROWS = 4;

export const clip = (text: string) =>
  text.length > MAX_TEXT_LENGTH ? truncate(text.slice(0, 2 * MAX_TEXT_LENGTH), MAX_TEXT_LENGTH) : text;

export const cleanCell = (text: string) => removeTextMark(unguardCell(clip(text.trim())));

/** A number shows 15 digits, as in a spreadsheet. */
export const cellText = (cell: Cell = '') =>
  typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : cell;

/** Word's bullets are characters of a private font. */
export const LEADING_BULLET = /^[•·‣⁃▪◦●\uf020-\uf0ff]+\s*/;

export const filledCells = (cells: Cell[]) => cells.filter((cell) => cell !== '');

export const rowText = (cells: Cell[]) => clip(filledCells(cells).slice(0, 12).map(cellText).join(' · '));

export const asTextLine = ({ line, cells }: SheetRow): TextLine => ({ line, text: rowText(cells) });

/** False for nothing, and for a rule such as "-----". */
export const saysSomething = (cell: Cell) => typeof cell === 'number' || /[\p{L}\p{N}]/u.test(cell);

export function checkLineCount(count: number): void {
  if (count > MAX_LINES) throw new Unreadable('price_list_too_many_rows');
}

/** The indexes of the columns that hold anything. */
export function usedColumns(rows: SheetRow[]): number[] {
  const used = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell !== '') used.add(index);
      if (used.size > MAX_COLUMNS) throw new Unreadable('price_list_too_many_columns', MAX_COLUMNS);
    });
  }
  return [...used].sort((a, b) => a - b);
}

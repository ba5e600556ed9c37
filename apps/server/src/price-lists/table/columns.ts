import { looksLikePrice, readPrice } from '../rows/price';
import { looksLikeUnit } from '../rows/wording';
import { type Cell, cellText, filledCells, SAMPLE_ROWS, type SheetRow, usedColumns } from '../sheet';
import { figureKind, type FigureKind, headingWords } from './headings';

/** A row, and the columns in which it has something that could be a price. */
export interface GridRow extends SheetRow {
  figures: number[];
}

export interface Table {
  /** The rows above the header: titles and remarks. */
  lead: GridRow[];
  /** None, one or two. */
  headerRows: GridRow[];
  headings: string[];
  rows: GridRow[];
}

export interface Column {
  index: number;
  heading: string;
  /** The heading as `headingWords` gives it. */
  words: string;
  kind: FigureKind;
  /** Its cells in a sample of the table's rows. */
  cells: Cell[];
  /** The same cells as floats, or 0. They only compare columns: no price is taken from them. */
  values: number[];
  /** How many different texts its first rows hold. */
  variety: number;
  /** How many of all the table's rows have a figure here. */
  figureCount: number;
}

export function toGridRow(row: SheetRow): GridRow {
  const figures: number[] = [];
  row.cells.forEach((cell, column) => {
    if (cell !== '' && looksLikePrice(cell)) figures.push(column);
  });
  return { line: row.line, cells: row.cells, stressed: row.stressed, figures };
}

export const hasFigures = ({ figures }: GridRow) => figures.length > 0;

export const filledColumns = ({ cells }: SheetRow) =>
  cells.map((_cell, column) => column).filter((column) => cells[column] !== '');

const valueOf = (cell: Cell = '') =>
  typeof cell === 'number' ? cell : Number(looksLikePrice(cell) && readPrice(cell, 'USD').amount);

export function columnsOf({ headings, rows }: Table): Column[] {
  const priced = rows.filter(hasFigures);
  const source = priced.length > 0 ? priced : rows;
  // Spread over the whole table, since its end may differ from its start.
  const step = Math.ceil(source.length / SAMPLE_ROWS);
  const sample = source.filter((_row, position) => position % step === 0);
  const counts: number[] = [];
  for (const { figures } of priced) for (const column of figures) counts[column] = (counts[column] ?? 0) + 1;

  return usedColumns([{ line: 0, cells: headings }, ...rows]).map((index) => {
    const heading = headings[index] ?? '';
    const words = headingWords(heading);
    const cells = sample.map((row) => row.cells[index] ?? '');
    const figureCount = counts[index] ?? 0;
    const values = cells.map((cell) => (figureCount > 0 ? valueOf(cell) : 0));
    const variety = new Set(
      source
        .slice(0, SAMPLE_ROWS)
        .map((row) => row.cells[index])
        .filter(isWording),
    ).size;
    return { index, heading, words, kind: figureKind(words), cells, values, variety, figureCount };
  });
}

export function mostly({ cells }: Column, test: (cell: Cell) => boolean): boolean {
  const filled = filledCells(cells);
  return filled.filter(test).length * 2 > filled.length;
}

/** The share of the rows with a figure in both columns for which the test holds. */
export function shareOfRows(a: Column, b: Column, test: (a: number, b: number) => boolean): number {
  const pairs = a.values
    .map((value, row) => [value, b.values[row] ?? 0] as const)
    .filter(([x, y]) => x > 0 && y > 0);
  return pairs.filter(([x, y]) => test(x, y)).length / (pairs.length || 1);
}

const isCode = (text: string) => /^(https?:|[\w./-]*\d[\w./-]*$)/.test(text.slice(0, 40));

export function isWording(cell: Cell = ''): boolean {
  const text = cellText(cell);
  return /\p{L}/u.test(text) && !isCode(text) && !looksLikePrice(text) && !looksLikeUnit(text);
}

const averageLength = ({ cells }: Column) => cells.join('').length / (filledCells(cells).length || 1);

/** Names differ from row to row, unlike categories, and come before descriptions. */
export function nameByContent(columns: Column[]): Column | null {
  const wording = columns.filter(({ cells }) => cells.filter(isWording).length * 4 > cells.length);
  const most = Math.max(0, ...wording.map(({ variety }) => variety));
  return wording.find(({ variety }) => variety > most * 0.6) ?? null;
}

export const unitByContent = (columns: Column[]) =>
  columns.find((column) => mostly(column, (cell) => looksLikeUnit(cellText(cell)))) ?? null;

export const descriptionByContent = (columns: Column[], name: Column) =>
  columns.find(
    (column) =>
      column.index > name.index && mostly(column, isWording) && averageLength(column) > averageLength(name),
  ) ?? null;

export const categoryByContent = (columns: Column[], name: Column) =>
  columns.find((column) => column.index < name.index && mostly(column, isWording)) ?? null;

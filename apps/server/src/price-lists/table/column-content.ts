import { best } from '../best';
import { looksLikeMoney, looksLikePrice, readPrice } from '../rows/price';
import { looksLikeUnit } from '../rows/wording';
import { type Cell, cellText, filledCells } from '../sheet';

/** A column's heading, as `headingWords` gives it, and its first cells. */
export interface Column {
  index: number;
  words: string;
  cells: Cell[];
}

export function mostly({ cells }: Column, test: (cell: Cell) => boolean): boolean {
  const filled = filledCells(cells);
  return filled.filter(test).length * 2 > filled.length;
}

const isCode = (text: string) => /^(https?:|[\w./-]*\d[\w./-]*$)/.test(text.slice(0, 40));

function isWording(cell: Cell): boolean {
  const text = cellText(cell);
  return /\p{L}/u.test(text) && !isCode(text) && !looksLikePrice(text) && !looksLikeUnit(text);
}

const variety = ({ cells }: Column) => new Set(cells.filter(isWording)).size;

const averageLength = ({ cells }: Column) => cells.join('').length / (filledCells(cells).length || 1);

const countsRows = ({ cells }: Column) =>
  filledCells(cells).every((cell, row, all) => all.length > 1 && Number(cell) === Number(all[0]) + row);

/** Names differ from row to row, unlike categories, and come before descriptions. */
export function nameByContent(columns: Column[]): Column | null {
  const most = Math.max(0, ...columns.map(variety));
  if (most === 0) return columns.find((column) => mostly(column, (cell) => !looksLikePrice(cell))) ?? null;
  return columns.find((column) => variety(column) > most * 0.6) ?? null;
}

/** Of several columns of numbers, takes the one most like money that is not a row number or a line total. */
export function priceByContent(columns: Column[], currency: string): Column | null {
  const firstWording = columns.find(variety)?.index ?? 0;
  const priceCount = ({ cells }: Column) => cells.filter(looksLikePrice).length;
  const most = Math.max(0, ...columns.map(priceCount));
  // These floats only compare columns. No price is taken from them.
  const numeric = columns
    .filter((column) => priceCount(column) * 3 > most)
    .map((column) => ({
      column,
      values: column.cells.map((cell) => Number(readPrice(cell, currency).amount)),
    }));

  const isLineTotal = (values: number[], position: number) => {
    const [a, b] = [numeric[position - 2]?.values, numeric[position - 1]?.values];
    const products = values.filter(
      (value, row) => value > 0 && Math.abs((a?.[row] ?? 0) * (b?.[row] ?? 0) - value) < 0.01,
    );
    return products.length * 2 > values.filter(Boolean).length;
  };
  const likelihood = (column: Column) =>
    (mostly(column, looksLikeMoney) ? 4 : 0) +
    (column.index > firstWording ? 2 : 0) +
    (countsRows(column) ? 0 : 1);

  const candidates = numeric.filter(({ values }, position) => !isLineTotal(values, position));
  const highest = Math.max(...candidates.map(({ column }) => likelihood(column)));
  const likeliest = candidates.filter(({ column }) => likelihood(column) === highest);
  // A selling price is larger than its cost, and usually than its quantity.
  return best(likeliest, ({ values }) => values.reduce((sum, value) => sum + value, 1))?.column ?? null;
}

export const unitByContent = (columns: Column[]) =>
  columns.find((column) => mostly(column, (cell) => looksLikeUnit(cellText(cell)))) ?? null;

export const descriptionByContent = (columns: Column[], name: Column) =>
  columns.find(
    (column) =>
      column.index > name.index && mostly(column, isWording) && averageLength(column) > averageLength(name),
  ) ?? null;

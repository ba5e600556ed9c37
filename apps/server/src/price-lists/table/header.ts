import { best } from '../best';
import { isSpelledPrice, looksLikePrice } from '../rows/price';
import { type Cell, cellText, filledCells, SAMPLE_ROWS, type SheetRow } from '../sheet';
import { filledColumns, type GridRow, hasFigures, isWording } from './columns';
import {
  descriptionRank,
  figureKind,
  headingWords,
  isCountHeading,
  isPlainNameHeading,
  isPlainPriceHeading,
  isPriceHeading,
  isQuantityHeading,
  nameRank,
  namesNoService,
  unitRank,
} from './headings';

export const NAME_AND_PRICE = 2;

const isYear = (cell?: Cell) => /^20[1-4]\d$/.test(cellText(cell));

const areYearsInTurn = (cells: (Cell | undefined)[]) =>
  cells.length > 1 &&
  cells.every(
    (cell, at) => isYear(cell) && (at === 0 || Math.abs(Number(cell) - Number(cells[at - 1])) === 1),
  );

// "Precio a consultar", "sin costo" and "Precio: $900" stand in for a price. They do not head a column.
const standsInForPrice = (words: string) =>
  /\b(consultar|convenir|cotizar|definir|confirmar|tratar|pendiente|variable|segun|request|call|ask|varies)\b|^(sin|no) cost|\$ ?\d|^(n ?[ad]|gratis|free|inclu\w+|agotado|cortesia|no|si|yes|tbd|ref|div 0|value|)$/.test(
    words,
  );

/** "DJ, 7 mil, 8 mil" is a service with prices that cannot be read. In "Productos, 1 mil, 2 mil" they are print runs. */
export const hasSpelledPrices = ({ cells }: SheetRow) =>
  cells.some(isSpelledPrice) &&
  !cells.map(headingWords).some((words) => isPlainNameHeading(words) || namesNoService(words));

/** 2 for a row that heads both names and prices, 1 for a doubtful header, 0 for any other row. */
export function headerStrength(row: SheetRow): number {
  if (hasSpelledPrices(row)) return 0;
  const filled = filledCells(row.cells);
  const mayHeadByYear = filled.length > 2;
  if (filled.length < 2 || filled.some((cell) => looksLikePrice(cell) && !(mayHeadByYear && isYear(cell))))
    return 0;

  const headings = filled.map(headingWords);
  const hasPrice = headings.some((words) => isPriceHeading(words) && !standsInForPrice(words));
  if (hasPrice && headings.some(nameRank)) return NAME_AND_PRICE;
  const isHeader =
    hasPrice ||
    headings.some(isPlainNameHeading) ||
    (headings.some(unitRank) && headings.some(descriptionRank));
  return isHeader ? 1 : 0;
}

const isPricedRow = ({ cells }: SheetRow) => filledCells(cells).length > 1 && cells.some(looksLikePrice);

/** Finds a header of known words among the first rows. A doubtful one counts only above the first price. */
export function findHeader<Row extends SheetRow>(rows: Row[]): Row | null {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const firstPricedLine = sample.find(isPricedRow)?.line ?? Infinity;
  return best(sample, (row) => {
    const strength = headerStrength(row);
    return strength === NAME_AND_PRICE || row.line <= firstPricedLine ? strength : 0;
  });
}

/** Years or rising counts head columns, when the words beside them are headings too: "Invitados, 50, 100". */
export function headsByNumbers({ cells, figures }: GridRow): boolean {
  const numbers = figures.map((column) => cellText(cells[column]));
  if (numbers.length === 0 || !numbers.every((number) => /^\d{1,4}$/.test(number))) return false;
  if (areYearsInTurn(numbers)) return true;
  const rises =
    numbers.length > 1 && numbers.every((number, at) => at === 0 || +number > Number(numbers[at - 1]));
  if (!rises && !numbers.every(isYear)) return false;
  return cells.every((cell, column) => {
    if (cell === '' || figures.includes(column)) return true;
    const words = headingWords(cell);
    if (column > (figures[0] ?? 0) || words === 'menu') return false;
    const labels = [isPlainNameHeading, isCountHeading, isQuantityHeading, isPlainPriceHeading, unitRank];
    return labels.some((test) => test(words)) || descriptionRank(words) > 1;
  });
}

/** The words of a row that stand over the figures of another, if all of them could be headings. */
function wordsOver(row: GridRow, below: GridRow | undefined): string[] {
  const words = (below?.figures ?? [])
    .filter((column) => row.cells[column])
    .map((column) => headingWords(row.cells[column]));
  // Nor does a figure that is no price, such as a percentage or a date.
  const isValue = (text: string) => standsInForPrice(text) || /^[\d %]+$/.test(text);
  return hasFigures(row) || hasSpelledPrices(row) || words.some(isValue) ? [] : words;
}

/** Whatever its words, a row heads a first table when they stand over all of its figures. */
export const headsByShape = (row: GridRow, below: GridRow) =>
  wordsOver(row, below).length === below.figures.length;

/**
 * A later header needs more proof than the first, so that "Menú, Costo extra" stays a row: a heading that is plain
 * or was used above, several headings, or figures in columns that had none.
 */
export function startsTable(
  row: GridRow,
  below: GridRow | undefined,
  above: { headings: string[]; figures: Set<number> },
) {
  if (hasFigures(row))
    return (
      headsByNumbers(row) &&
      (row.cells.map(headingWords).some(namesNoService) ||
        areYearsInTurn(row.figures.map((column) => row.cells[column])))
    );
  if (row.cells.some((cell) => above.headings.includes(cellText(cell)) && isPriceHeading(headingWords(cell))))
    return filledColumns(row).length > 1 || wordsOver(row, below).length > 0;
  if (row.cells.map(headingWords).some(isPlainPriceHeading) && headerStrength(row) === NAME_AND_PRICE)
    return true;
  const words = wordsOver(row, below);
  if (words.length === 0 || filledColumns(row).length < 2) return false;
  return (
    words.some(
      (heading) =>
        isPlainPriceHeading(heading) || (figureKind(heading) === 'other' && !heading.includes(' ')),
    ) ||
    row.cells.map(headingWords).some(namesNoService) ||
    new Set(words).size > 1 ||
    (above.figures.size > 0 &&
      !!below?.figures.some((column) => row.cells[column] && !above.figures.has(column)))
  );
}

/** Whether two rows are one header. Only one of them heads the names, unless a merge repeats that heading. */
export function areOneHeader(
  upper: GridRow | undefined,
  lower: GridRow | undefined,
  below: GridRow | undefined,
) {
  if (!upper || !lower || !below) return false;
  if ([upper, lower].some((row) => hasFigures(row) && !headsByNumbers(row))) return false;
  const name = below.cells.findIndex(isWording);
  const [top = '', bottom = ''] = [upper.cells[name], lower.cells[name]];
  const overFigures = ({ cells }: GridRow) =>
    below.figures
      .filter((column) => column > name)
      .map((column) => headingWords(cells[column]))
      .filter(Boolean);
  if (
    overFigures(upper).length === 0 ||
    overFigures(lower).length === 0 ||
    overFigures(lower).some(standsInForPrice)
  )
    return false;
  if (bottom === '' || top === bottom) return true;
  // Above a whole header, a date or a title that happens to stand over the prices is no part of it.
  const isGroup = (words: string) =>
    words.split(' ').length <= 3 && figureKind(words) !== 'other' && !/\blista?\b/.test(words);
  return top === '' && upper.cells.map(headingWords).every(isGroup);
}

/** An upper heading runs on over the lower ones to its right, as it does when it is merged. */
export function joinHeadings(headerRows: GridRow[]): string[] {
  const [upper = [], lower] = headerRows.map(({ cells }) => cells.map(cellText));
  if (!lower) return upper;
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_unused, column) => {
    const [top = '', bottom = ''] = [upper[column], lower[column]];
    const heading = top === bottom ? top : `${top || (bottom && group)} ${bottom}`.trim();
    if (top || !bottom) group = bottom && top !== bottom ? top : '';
    return heading;
  });
}

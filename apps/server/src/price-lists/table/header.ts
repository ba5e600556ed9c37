import { best } from '../best';
import { looksLikePrice } from '../rows/price';
import { type Cell, cellText, filledCells, SAMPLE_ROWS, type SheetRow } from '../sheet';
import {
  descriptionRank,
  headingWords,
  isPlainNameHeading,
  isPlainPriceHeading,
  nameRank,
  priceRank,
  unitRank,
} from './headings';

/** A header and the rows under it. */
export interface Section {
  header: SheetRow | null;
  rows: SheetRow[];
}

export const NAME_AND_PRICE = 2;

const isYear = (cell: Cell) => /^20[2-4]\d$/.test(cellText(cell));

// "Precio a consultar", "sin costo" and "Precio: $900" stand in for a price. They do not head a column.
const standsInForPrice = (words: string) =>
  /\b(consultar|convenir|cotizar|definir|confirmar|tratar|pendiente|variable|segun|request|call|ask|varies)\b|^(sin|no) cost|\$ ?\d/.test(
    words,
  );

/** 2 for a row that heads both names and prices, 1 for a doubtful header, 0 for any other row. */
export function headerStrength({ cells }: SheetRow): number {
  const filled = filledCells(cells);
  const mayHeadByYear = filled.length > 2;
  if (filled.length < 2 || filled.some((cell) => looksLikePrice(cell) && !(mayHeadByYear && isYear(cell))))
    return 0;

  const headings = filled.map(headingWords);
  const hasPrice = headings.some((words) => priceRank(words) > 0 && !standsInForPrice(words));
  if (hasPrice && headings.some(nameRank)) return NAME_AND_PRICE;
  const isHeader =
    hasPrice ||
    headings.some(isPlainNameHeading) ||
    (headings.some(unitRank) && headings.some(descriptionRank));
  return isHeader ? 1 : 0;
}

const isPricedRow = ({ cells }: SheetRow) => filledCells(cells).length > 1 && cells.some(looksLikePrice);

/** Finds the header among the first rows. A doubtful one counts only above the first price. */
export function findHeader<Row extends SheetRow>(rows: Row[]): Row | null {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const firstPricedLine = sample.find(isPricedRow)?.line ?? Infinity;
  return best(sample, (row) => {
    const strength = headerStrength(row);
    return strength === NAME_AND_PRICE || row.line <= firstPricedLine ? strength : 0;
  });
}

/**
 * A later header repeats the price heading ("Bebidas, Precio") or has a plain one beside a name heading.
 * That is stricter than for the first, so that "Menú, Costo extra" stays a row.
 */
function startsSection(row: SheetRow, above: SheetRow | null): boolean {
  if (row.cells.some(looksLikePrice)) return false;
  const earlier = new Set(above?.cells);
  const isPriceHeading = (cell: Cell) => priceRank(headingWords(cell)) > 0;
  if (row.cells.some((cell) => earlier.has(cell) && isPriceHeading(cell))) return true;
  return row.cells.map(headingWords).some(isPlainPriceHeading) && headerStrength(row) === NAME_AND_PRICE;
}

/** Parts a sheet into its titles and its tables, each of which may order its columns differently. */
export function splitSections(rows: SheetRow[]): { titles: SheetRow[]; sections: Section[] } {
  const header = findHeader(rows);
  const firstLine = (header ?? rows.find(({ cells }) => filledCells(cells).length > 1))?.line ?? 0;
  let section: Section = { header, rows: [] };
  const sections = [section];
  for (const row of rows) {
    if (row.line < firstLine || row === header) continue;
    if (startsSection(row, section.header)) {
      section = { header: row, rows: [] };
      sections.push(section);
    } else section.rows.push(row);
  }
  return { titles: rows.filter(({ line }) => line < firstLine), sections };
}

import { isForeignMark, markIn } from '../rows/currency-marks';
import type { Remark } from '../rows/draft';
import { type Cell, cellText, rowText } from '../sheet';
import { headingWords, isCurrencyHeading, isLineTotalHeading, isQuantityHeading } from './headings';
import type { Mapping } from './mapping';

/** Gives a check of what the rest of a row says against a price that reads well by itself. */
export function doubtFinder(
  headings: string[],
  priceColumn: number,
  currency: string,
): (cells: Cell[]) => Remark | undefined {
  const words = headings.map(headingWords);
  const headingMark = markIn(headings[priceColumn] ?? '');
  const currencyColumn = words.findIndex(isCurrencyHeading);
  const quantityColumn = isLineTotalHeading(words[priceColumn] ?? '')
    ? words.findIndex(isQuantityHeading)
    : -1;

  return (cells) => {
    const mark = markIn(cellText(cells[currencyColumn])) || headingMark;
    if (isForeignMark(mark, currency))
      return { code: 'row_other_currency', value: `${cellText(cells[priceColumn])} ${mark}` };
    const quantity = cellText(cells[quantityColumn]);
    if (quantity && !/^1([.,]0{1,2})?$/.test(quantity)) return { code: 'row_line_total', value: quantity };
    const extra = headings.length > 0 && rowText(cells.slice(headings.length));
    return extra ? { code: 'row_extra_cells', value: extra } : undefined;
  };
}

/** In `DJ,$4,500` an unquoted comma has cut the price, which would otherwise pass as 4. */
export function findCutPrice(cells: Cell[], mapping: Mapping, width: number): Remark | undefined {
  if (mapping.unitPrice === null) return undefined;
  const textColumns = [mapping.name, mapping.unitLabel, mapping.description];
  const isCutAfter = (column: number) =>
    /^\D{0,4}[\d.]+$/.test(cellText(cells[column])) &&
    !/\.\d\d$/.test(cellText(cells[column])) &&
    /^(\d{3}(\.\d\d)?|\d\d)( ?(€|[A-Z]{3}|pesos))?$/.test(cellText(cells[column + 1])) &&
    (cells.length > width || textColumns.includes(column + 1));
  // A chat line among the rows: "Barra libre - $4,500".
  const isCutInName = (column: number) =>
    column === mapping.name &&
    /(:| [-–—]) ?\p{Sc} ?\d{1,3},\d{3}\b/u.test(cells.slice(column, column + 2).join(','));
  const start = [mapping.unitPrice, mapping.unitPrice - 1].find(
    (column) => isCutAfter(column) || isCutInName(column),
  );
  return start === undefined
    ? undefined
    : { code: 'row_price_cut', value: cells.slice(start, start + 2).join(',') };
}

import { isForeignMark, markIn } from '../rows/currency-marks';
import type { Remark } from '../rows/draft';
import { type Cell, cellText, rowText } from '../sheet';
import { figureKind, headingWords, isCurrencyHeading, isQuantityHeading } from './headings';
import type { Mapping } from './mapping';

/** Gives a check of what the rest of a row says against a price that reads well by itself. */
export function doubtFinder(
  headings: string[],
  priceColumn: number,
  currency: string,
): (cells: Cell[]) => Remark | undefined {
  const words = headings.map(headingWords);
  const headingMark = markIn(headings[priceColumn] ?? '');
  const isScaled = /\b(miles|millones|thousands|millions|centavos|cents)\b/.test(words[priceColumn] ?? '');
  const currencyColumn = words.findIndex(isCurrencyHeading);
  const quantityColumn =
    figureKind(words[priceColumn] ?? '') === 'total' ? words.findIndex(isQuantityHeading) : -1;
  // A figure just past the table may be a newer price, or a sign that the row has shifted. Jottings further off are neither.
  const end = headings.findLastIndex(Boolean) + 1;

  return (cells) => {
    const mark = (currencyColumn >= 0 && markIn(cellText(cells[currencyColumn]))) || headingMark;
    if (mark && isForeignMark(mark, currency))
      return { code: 'row_other_currency', value: `${cellText(cells[priceColumn])} ${mark}` };
    if (isScaled)
      return {
        code: 'row_price_unsure',
        value: `${cellText(cells[priceColumn])} · ${headings[priceColumn]}`,
      };
    const quantity = quantityColumn >= 0 && cellText(cells[quantityColumn]);
    if (quantity && !/^1([.,]0{1,2})?$/.test(quantity)) return { code: 'row_line_total', value: quantity };
    const extra =
      end > priceColumn && end > 0 && /\d/.test(cellText(cells[end])) && rowText(cells.slice(end));
    return extra ? { code: 'row_extra_cells', value: extra } : undefined;
  };
}

const NUMBER_WITH_COMMA = /^\D{0,4}\d+(\.\d{3})*,(\d{3}(\.\d\d)?|\d\d)( ?(€|[A-Z]{3}|pesos))?$/;
// A sign raises the doubt by itself, also in a chat line among the rows: "Barra libre - $4,500".
const SIGNED_THOUSANDS = /(^|:| [-–—]) ?\p{Sc} ?\d{1,3},\d{3}(\.\d\d)?$/u;

interface CutPrice {
  value: string;
  /** False when the second half fits a column of its own: `$25,100` may be a price and a stock. */
  isLikely: boolean;
}

/** In `DJ,$4,500` an unquoted comma has cut the price, which would otherwise pass as 4. */
export function findCutPrice(cells: Cell[], mapping: Mapping, width: number): CutPrice | undefined {
  if (mapping.unitPrice === null) return undefined;
  const textColumns = [mapping.name, mapping.unitLabel, mapping.description];
  for (const column of [mapping.unitPrice, mapping.unitPrice - 1]) {
    if (!/^\d/.test(cellText(cells[column + 1])) || !/\d$/.test(cellText(cells[column]))) continue;
    const value = `${cellText(cells[column]).replaceAll(',', '.')},${cellText(cells[column + 1])}`;
    const isShifted = cells.length > width || textColumns.includes(column + 1);
    if (SIGNED_THOUSANDS.test(value) || (isShifted && NUMBER_WITH_COMMA.test(value)))
      return { value, isLikely: isShifted || column < mapping.unitPrice };
  }
  return undefined;
}

import { LIMITS } from '@sales-proposal/core';
import { plainLine } from '../chat/plain-line';
import type { Draft } from '../rows/draft';
import { isCapitals, speaksOfList, whyNoService } from '../rows/labels';
import { cellText, SAMPLE_ROWS } from '../sheet';
import { filledColumns, type GridRow, hasFigures, isWording, type Table } from './columns';
import { headingWords, isCountHeading, nameRank } from './headings';
import type { Mapping } from './mapping';

interface Label {
  row: GridRow;
  column: number;
  text: string;
  isNumbered: boolean;
}

const ZERO = /^\D{0,4}0([.,]0+)?\D{0,4}$/;

/** A row's only words, with nothing beside them but a number before them or the zeros of copied formulas. */
function labelOf(row: GridRow, { name, unitPrice }: Mapping): Label | undefined {
  if (unitPrice !== null && row.figures.includes(unitPrice) && !ZERO.test(cellText(row.cells[unitPrice])))
    return undefined;
  const said = filledColumns(row).filter((column) => !ZERO.test(cellText(row.cells[column])));
  const column = said.at(-1) ?? -1;
  const isNumbered =
    said.length === 2 &&
    column === name &&
    said[0] !== unitPrice &&
    cellText(row.cells[said[0] ?? 0]).length <= 5;
  const isLabel = (said.length === 1 || isNumbered) && isWording(row.cells[column]);
  return isLabel ? { row, column, text: cellText(row.cells[column]), isNumbered } : undefined;
}

const asCategory = (text: string) =>
  speaksOfList(text) || whyNoService(text) ? '' : plainLine(text).replace(/^[\s=-]+|[\s=:-]+$/g, '');

const isStressed = ({ row, column }: Label) => !!row.stressed?.includes(column);

function repeatsNames(rows: GridRow[], name: number | null): boolean {
  const names = rows.filter(hasFigures).map(({ cells }) => cells[name ?? -1]);
  return new Set(names).size < names.length;
}

/**
 * The rows of a table that are no services, each with the category that it starts, or null for a remark.
 * Words without a price may also be a service that lacks one, so a heading must stand out from the names,
 * or the table must show that it has headings.
 */
export function findCategoryRows({ rows }: Table, mapping: Mapping): Map<GridRow, string | null> {
  const name = mapping.name ?? -1;
  const priced = rows.filter(hasFigures).slice(0, SAMPLE_ROWS);
  const isUsual = (test: (row: GridRow) => boolean | undefined) =>
    priced.filter(test).length * 2 > priced.length;
  const usuallyCapitals = isUsual(({ cells }) => isCapitals(cellText(cells[name])));
  const usuallyStressed = isUsual(({ stressed }) => stressed?.includes(name));
  // Plain words to the right of the names carry on the row above.
  const standsOut = (label: Label) =>
    label.column < name ||
    label.text.endsWith(':') ||
    (isCapitals(label.text) && !usuallyCapitals) ||
    (isStressed(label) && !usuallyStressed);

  const labels = rows.map((row) => labelOf(row, mapping));
  const beforePrices = labels.filter((label, at): label is Label => {
    if (!label || label.text.length > LIMITS.name) return false;
    const next = labels[at + 1] && standsOut(label) ? at + 2 : at + 1;
    return !!rows[next] && !labels[next];
  });
  const marked = beforePrices.filter(standsOut);
  const plain = beforePrices.filter(({ column, isNumbered }) => column === name && !isNumbered);
  const hasPlainOnes = () =>
    (plain[0]?.row === rows[0] && plain.length > 1) ||
    isUsual((row) => filledColumns(row).length > 3) ||
    repeatsNames(rows, name);
  const headings = new Set(marked.length === 0 && plain.length > 0 && hasPlainOnes() ? plain : marked);

  const found = new Map<GridRow, string | null>();
  for (const label of labels) {
    if (label && headings.has(label)) found.set(label.row, asCategory(label.text));
    else if (label && speaksOfList(label.text)) found.set(label.row, null);
  }
  return found;
}

/** A heading in capitals may carry the sum of the rows under it, which is no price. */
export function doubtSums(drafts: Draft[]): void {
  let [sum, count] = [0, 0];
  for (const draft of drafts.toReversed()) {
    const price = Number(draft.price.amount);
    if (!isCapitals(draft.name) || draft.name.length < 4) [sum, count] = [sum + price, count + 1];
    else {
      if (count > 1 && Math.abs(sum - price) < 0.005) draft.note ??= { code: 'row_total', value: draft.name };
      [sum, count] = [0, 0];
    }
  }
}

/** What a table is called, among others or above its own headings: "Mobiliario" over its names, or as its title. */
export function tableTitle({ lead, headings }: Table, mapping: Mapping): string {
  const heading = headings[mapping.name ?? -1] ?? '';
  const words = headingWords(heading);
  if (words && nameRank(words) === 0 && !isCountHeading(words)) return asCategory(heading);
  const last = lead.at(-1);
  const title = (last && labelOf(last, mapping)?.text) ?? '';
  return title.length > LIMITS.name ? '' : asCategory(title);
}

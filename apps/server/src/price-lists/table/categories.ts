import { LIMITS } from '@sales-proposal/core';
import { plainLine } from '../chat/plain-line';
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

/** A row's only words, with nothing beside them but a number before them or the zeros of copied formulas. */
function labelOf(row: GridRow, priceColumn: number | null): Label | undefined {
  if (
    priceColumn !== null &&
    /[1-9]/.test(cellText(row.cells[priceColumn])) &&
    row.figures.includes(priceColumn)
  )
    return undefined;
  const said = filledColumns(row).filter(
    (column) => !/^\D{0,4}0([.,]0+)?\D{0,4}$/.test(cellText(row.cells[column])),
  );
  const column = said.at(-1) ?? -1;
  const isAlone = said
    .slice(0, -1)
    .every((other) => other !== priceColumn && cellText(row.cells[other]).length <= 5);
  return isAlone && isWording(row.cells[column])
    ? { row, column, text: cellText(row.cells[column]), isNumbered: said.length > 1 }
    : undefined;
}

const asCategory = (text: string) =>
  speaksOfList(text) || whyNoService(text) ? '' : plainLine(text).replace(/^[\s=-]+|[\s=:-]+$/g, '');

/**
 * The rows of a table that are no services, each with the category that it starts, or null for a remark.
 * Words without a price may also be a service that lacks one, so a heading must stand out from the names,
 * or the table must open with one.
 */
export function findHeadings(
  { rows, lead, headerRows }: Table,
  { name, unitPrice }: Mapping,
): Map<GridRow, string | null> {
  const priced = rows.filter(hasFigures).slice(0, SAMPLE_ROWS);
  const isUsual = (test: (row: GridRow) => boolean | undefined) =>
    priced.filter(test).length * 2 > priced.length;
  const usuallyCapitals = isUsual(({ cells }) => isCapitals(cellText(cells[name ?? -1])));
  const usuallyStressed = isUsual(({ stressed }) => stressed?.includes(name ?? -1));
  const usuallyFuller = isUsual((row) => filledColumns(row).length > 3);
  const standsOut = ({ row, column, text }: Label) =>
    column !== name ||
    /:$/.test(text) ||
    (isCapitals(text) && !usuallyCapitals) ||
    (row.stressed?.includes(column) && !usuallyStressed);

  const labels = rows.map((row) => labelOf(row, unitPrice));
  const leading = labels.filter((label, at): label is Label => {
    if (
      !label ||
      label.text.length > LIMITS.name ||
      (name !== null &&
        label.column > name &&
        label.row.cells[name] === '' &&
        at > 0 &&
        !label.row.stressed?.length &&
        !isCapitals(label.text))
    )
      return false;
    const next = labels[at + 1] && standsOut(label) ? at + 2 : at + 1;
    return !!rows[next] && !labels[next];
  });
  const opensWithOne =
    leading[0]?.row === rows[0]
      ? leading.length > 1
      : headerRows.length === 0 && lead.length > 0 && leading.length > 0 && repeatsNames(rows, name);
  const marked = leading.filter(standsOut);
  const isPlain = (label: Label) => (opensWithOne || usuallyFuller) && !label.isNumbered;
  const headings = new Set(marked.length > 0 ? marked : leading.filter(isPlain));

  const found = new Map<GridRow, string | null>();
  for (const label of labels) {
    if (label && headings.has(label)) found.set(label.row, asCategory(label.text));
    else if (label && speaksOfList(label.text)) found.set(label.row, null);
  }
  return found;
}

function repeatsNames(rows: GridRow[], name: number | null): boolean {
  return new Set(rows.map(({ cells }) => cells[name ?? -1])).size < rows.length;
}

/** What a table is called, among others or above its own headings: "Mobiliario" over its names, or as its title. */
export function tableTitle({ lead, headings }: Table, { name }: Mapping): string {
  const heading = headings[name ?? -1] ?? '';
  const words = headingWords(heading);
  if (words && nameRank(words) === 0 && !isCountHeading(words)) return asCategory(heading);
  const last = lead.at(-1);
  const title = (last && labelOf(last, null)?.text) ?? '';
  return title.length > LIMITS.name ? '' : asCategory(title);
}

import { whyNoService } from '../rows/labels';
import { cellText, checkLineCount, rowText } from '../sheet';
import { filledColumns, type GridRow, hasFigures, isWording, type Table, toGridRow } from './columns';
import {
  areOneHeader,
  findHeader,
  hasSpelledPrices,
  headerStrength,
  headsByNumbers,
  headsByShape,
  joinHeadings,
  NAME_AND_PRICE,
  startsTable,
} from './header';
import { isExport } from './export-settings';
import { headingWords } from './headings';
import { Shape } from './shape';
import { findSeam } from './side-by-side';

const MAX_FEATURES = 40;

const isPriced = (row: GridRow) =>
  hasFigures(row) && row.cells.some((cell, column) => cell !== '' && !row.figures.includes(column));
const offersSomething = (row: GridRow) =>
  isPriced(row) && !headsByNumbers(row) && !whyNoService(rowText(row.cells));

/** The index of the first table's header, or -1. */
function firstHeader(rows: GridRow[]): number {
  const known = findHeader(rows);
  const start = rows.findIndex(offersSomething);
  const [above, first] = [rows.slice(0, Math.max(0, start)), rows[start]];
  if (known && (!first || above.includes(known))) return rows.indexOf(known);
  // A letterhead's figures stand above the header too, but seldom two in one column.
  const before = rows.slice(0, known ? rows.indexOf(known) : undefined).filter(offersSomething);
  const isList = before.filter(({ figures }) => figures.join() === before.at(-1)?.figures.join()).length > 1;
  if (known && !isList) return rows.indexOf(known);
  return above.findLastIndex((row) => headsByNumbers(row) || (first && headsByShape(row, first)));
}

/** Parts rows into tables that stand one under another. */
function splitStacked(rows: GridRow[]): Table[] {
  const nextOffers: (GridRow | undefined)[] = [];
  for (let at = rows.length - 1, next: GridRow | undefined; at >= 0; at--) {
    nextOffers[at] = next;
    const row = rows[at];
    if (row && hasFigures(row) && !headsByNumbers(row)) next = row;
  }
  const headerAt = firstHeader(rows);
  const start =
    headerAt >= 0
      ? headerAt
      : Math.max(
          0,
          rows.findIndex((row) => offersSomething(row) || hasSpelledPrices(row)),
        );
  let table: Table = { lead: rows.slice(0, start), headerRows: [], headings: [], rows: [] };
  let shape = new Shape();
  const tables = [table];

  for (let at = start, row = rows[at]; row; row = rows[++at]) {
    const below = nextOffers[at];
    if (at !== headerAt && !startsTable(row, below, { headings: table.headings, figures: shape.figures })) {
      // A table with no header shows by a title, and then rows of another shape.
      const isTitle = !hasFigures(row) && shape.isBrokenBy(below, table.headings);
      if (
        isTitle &&
        below &&
        shape.isBrokenBy(nextOffers[rows.indexOf(below, at)] ?? below, table.headings)
      ) {
        table = { lead: [row], headerRows: [], headings: [], rows: [] };
        tables.push(table);
        shape = new Shape();
        continue;
      }
      table.rows.push(row);
      shape.add(row);
      continue;
    }
    if (at !== headerAt) {
      // Words between the last price and this header are its title.
      const last = table.rows.at(-1);
      const lead = last && (!hasFigures(last) || headsByNumbers(last)) ? table.rows.splice(-1) : [];
      if (table.rows.length + table.headerRows.length === 0) lead.unshift(...table.lead.splice(0));
      table = { lead, headerRows: [], headings: [], rows: [] };
      tables.push(table);
      shape = new Shape();
    }
    if (areOneHeader(row, rows[at + 1], below)) table.headerRows = rows.slice(at, ++at + 1);
    else
      table.headerRows = [...(areOneHeader(table.lead.at(-1), row, below) ? table.lead.splice(-1) : []), row];
    table.headings = joinHeadings(table.headerRows);
  }
  return tables;
}

/** The same rows with every cell outside some columns emptied, so that columns keep their indexes. */
const only = (rows: GridRow[], isKept: (column: number) => boolean): GridRow[] =>
  rows
    .map((row) => ({
      ...row,
      cells: row.cells.map((cell, column) => (isKept(column) ? cell : '')),
      figures: row.figures.filter(isKept),
    }))
    .filter((row) => filledColumns(row).length > 0);

function splitTables(rows: GridRow[], rowsBeside = 0): Table[] {
  // Lists side by side add up, and are refused as soon as they pass the limit.
  checkLineCount(rowsBeside);
  return splitStacked(rows).flatMap((table) => {
    const seam = findSeam(table);
    if (seam === undefined) return table;
    const all = [...table.lead, ...table.headerRows, ...table.rows];
    const [left, right] = [only(all, (column) => column < seam), only(all, (column) => column >= seam)];
    return [...splitTables(left), ...splitTables(right, rowsBeside + left.length)];
  });
}

/** A comparison of packages has one in each column, and their prices along a row. Gives it turned upright. */
function turnUpright(rows: GridRow[]): GridRow[] | undefined {
  if (rows.length > MAX_FEATURES || rows.some((row) => headerStrength(row) === NAME_AND_PRICE))
    return undefined;
  const prices = rows.find(
    (row) =>
      row.figures.length > 1 &&
      /^(precio|price|costo|inversion)\b/.test(headingWords(row.cells[filledColumns(row)[0] ?? 0])) &&
      !/total/i.test(rowText(row.cells)),
  );
  const names =
    prices &&
    rows.find(
      ({ line, cells }) => line < prices.line && prices.figures.every((column) => isWording(cells[column])),
    );
  if (!prices || !names) return undefined;
  const features = rows.slice(rows.indexOf(names)).filter((row) => filledColumns(row).length > 1);
  const turned = filledColumns(prices).map((column) =>
    toGridRow({ line: prices.line, cells: features.map(({ cells }) => cellText(cells[column])) }),
  );
  return [...rows.filter((row) => !features.includes(row)), ...turned];
}

/** Finds each table of a sheet, stacked or side by side. Every row ends up in one of them. */
export function findTables(rows: GridRow[]): Table[] {
  const [first, ...rest] = rows;
  const headings = first?.cells.map(cellText) ?? [];
  // Whatever its services are called, an export is one table.
  if (first && isExport(headings)) return [{ lead: [], headerRows: [first], headings, rows: rest }];
  return splitTables(turnUpright(rows) ?? rows);
}

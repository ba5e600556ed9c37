import { chosenPrices, fold, NO_COLUMN, type PriceListColumn } from '@sales-proposal/core';
import type { Draft, Reading } from '../rows/draft';
import { asTextLine, cellText, checkLineCount, rowText, type SheetRow } from '../sheet';
import { doubtSums, findCategoryRows, tableTitle } from './categories';
import { type Column, columnsOf, type Table, toGridRow } from './columns';
import { exportColumns, isExport } from './export-settings';
import { findTables } from './find-tables';
import { descriptionRank, isPriceKind } from './headings';
import { mapColumns, type Mapping } from './mapping';
import type { Candidates } from './price-column';
import { pictureOf, priceQuestion } from './question';
import { rowReader, type TableOptions } from './read-rows';
import { nameVariants } from './variants';

/** Tables with the same columns, such as one list under repeated headers. They share a mapping and a question. */
interface Layout {
  tables: Table[];
  whole: Table;
  columns: Column[];
}

function groupByLayout(tables: Table[]): Layout[] {
  const groups = new Map<string, [Table, ...Table[]]>();
  tables.forEach((table, position) => {
    // The first heading may name each table's own category.
    const first = table.headings.findIndex(Boolean);
    const headings = table.headings.slice(first + 1, table.headings.findLastIndex(Boolean) + 1);
    const key = headings.length > 0 ? `${first}\n${headings.map(fold).join('\n')}` : String(position);
    const group = groups.get(key);
    if (group) group.push(table);
    else groups.set(key, [table]);
  });
  return [...groups.values()].map((group) => {
    const whole = { ...group[0], rows: group.flatMap(({ rows }) => rows) };
    return { tables: group, whole, columns: columnsOf(whole) };
  });
}

const OWN_COSTS =
  /\b(intern[oa]s?|internal|insumos?|ingredient\w*|materia prima|gastos?|expenses?|compras)\b/;

/** What its titles and the other tables of a sheet say against a column that looks certain by itself. */
function isOutweighed({ columns: [price] }: Candidates, layout: Layout, layouts: Layout[]): boolean {
  const others = layouts.filter(
    (other) => other !== layout && other.columns.some(({ kind }) => isPriceKind(kind)),
  );
  // Bare figures beside a proper list may be a rate of exchange or a sum.
  if (!price?.heading) return others.length > 0;
  if (price.kind !== 'cost') return false;
  const titles = [...layout.whole.lead, ...layout.whole.headerRows].map(({ cells }) => fold(rowText(cells)));
  if (titles.some((title) => OWN_COSTS.test(title))) return true;
  // Past an empty column, "Descripción, Precio" may be the rest of this table and not a list of its own.
  const continues = ({ columns: [first], whole }: Layout) =>
    whole.headerRows[0]?.line === layout.whole.headerRows[0]?.line &&
    !!first &&
    first.index > price.index &&
    descriptionRank(first.words) > 0;
  if (others.some(continues)) return true;
  const names = new Set(layout.columns.find(({ figureCount }) => figureCount === 0)?.cells);
  return others.some(
    ({ columns }) =>
      columns.some(({ kind }) => kind === 'price') &&
      columns.some(
        ({ cells, figureCount }) => figureCount === 0 && cells.some((cell) => cell !== '' && names.has(cell)),
      ),
  );
}

function readTable(
  table: Table,
  layout: Layout,
  mapping: Mapping,
  options: TableOptions & { isAlone: boolean },
) {
  const readRow = rowReader(table, layout.columns, mapping, options);
  if (isExport(table.headings)) return { drafts: table.rows.map(readRow), headings: [] };

  const headings = findCategoryRows(table, mapping);
  const hasCategories = [...headings.values()].some(Boolean);
  // Above a lone table, a title is the name of the list or the business.
  let category =
    !options.isAlone || (hasCategories && table.headerRows.length === 0) ? tableTitle(table, mapping) : '';
  const drafts: Draft[] = [];
  // A column of categories that names each one once leaves most of its cells empty.
  const categories = table.rows.map(({ cells }) => cells[mapping.category ?? -1]).filter(Boolean);
  const fillsDown = new Set(categories).size === categories.length;
  for (const row of table.rows) {
    if (headings.has(row)) {
      category = headings.get(row) ?? category;
      continue;
    }
    const draft = readRow(row);
    if (draft.category && fillsDown) category = draft.category;
    draft.category ||= category;
    drafts.push(draft);
  }
  doubtSums(drafts);
  const rows = table.rows.filter((row) => !headings.has(row));
  return { drafts: nameVariants(drafts, rows, layout.columns, mapping), headings: [...headings.keys()] };
}

const describeColumns = ({ columns, whole }: Layout): PriceListColumn[] =>
  columns.map(({ index, heading }) => ({
    index,
    heading: heading || null,
    sample: cellText(whole.rows.find(({ cells }) => cellText(cells[index]))?.cells[index]),
  }));

/** Reads rows of cells. The columns and mapping that it reports are those of the first table. */
export function readTables(rows: SheetRow[], options: TableOptions): Reading {
  const found = findTables(rows.map(toGridRow));
  const tables = found.filter((table) => table.rows.length > 0);
  const layouts = groupByLayout(tables);
  const prices = chosenPrices(options.chosen);
  const reading: Reading = {
    drafts: [],
    skipped: found.flatMap(({ lead, headerRows }) => [
      ...lead.map(asTextLine),
      ...headerRows.map((row) => ({ ...asTextLine(row), isHeader: true })),
    ]),
    picture: { columns: [], rows: [] },
    questions: [],
  };
  const draftsOf = new Map<Table, Draft[]>();

  layouts.forEach((layout, number) => {
    const { columns, whole } = layout;
    const answer = prices.get(number);
    const doubt = (candidates: Candidates) => isOutweighed(candidates, layout, layouts);
    const known = isExport(whole.headings) ? exportColumns(whole.headings) : {};
    const chosen = { ...known, ...(number === 0 && options.chosen), unitPrice: answer ?? known.unitPrice };
    const { mapping, candidates } = mapColumns(columns, chosen, { ...options, doubt });
    if (known.unitPrice === undefined && !candidates.isCertain && candidates.columns.length > 0) {
      const about = { columns, candidates: candidates.columns, name: mapping.name };
      const question = priceQuestion(whole, about, {
        locale: options.locale,
        mayLeaveOut: layouts.length > 1,
      });
      reading.questions.push({ ...question, table: number, answer: answer ?? null });
    }
    if (number === 0) {
      reading.table = { columns: describeColumns(layout), mapping };
      reading.picture = pictureOf(whole, columns, [mapping.name, mapping.unitPrice]);
      reading.readsCosts = columns.find(({ index }) => index === mapping.unitPrice)?.kind === 'cost';
    }
    for (const table of layout.tables) {
      const isLeftOut = answer === NO_COLUMN && layouts.length > 1;
      const read = isLeftOut
        ? { drafts: [], headings: table.rows }
        : readTable(table, layout, mapping, { ...options, isAlone: tables.length === 1 });
      for (const draft of read.drafts) draft.table = number;
      for (const row of read.headings) reading.skipped.push(asTextLine(row));
      draftsOf.set(table, read.drafts);
    }
  });

  reading.drafts = tables.flatMap((table) => draftsOf.get(table) ?? []);
  checkLineCount(reading.drafts.length);
  return reading;
}

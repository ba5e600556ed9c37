import type { PriceListColumn, PriceListQuery } from '@sales-proposal/core';
import type { Draft, PriceReading, Reading, Remark } from '../rows/draft';
import { readPrice } from '../rows/price';
import { takeUnit } from '../rows/wording';
import { asTextLine, cellText, checkLineCount, rowText, type SheetRow, usedColumns } from '../sheet';
import { doubtFinder, findCutPrice } from './doubts';
import { settingsReader } from './export-settings';
import { type Section, splitSections } from './header';
import { mapColumns, type Mapping, sideBlocks } from './mapping';

export interface TableOptions {
  currency: string;
  chosen: PriceListQuery;
  separator?: string;
}

function missingColumn({ name, unitPrice }: Mapping): Remark | undefined {
  if (unitPrice === null) return { code: 'row_no_price_column', value: '' };
  return name === null ? { code: 'row_no_name_column', value: '' } : undefined;
}

/** "Precio por persona" gives its column a unit. */
const unitInHeading = (heading = '') =>
  takeUnit(/\b(por|per) .*/i.exec(heading)?.[0].toLowerCase() ?? '').unit;

function rowReader({ header, rows }: Section, mapping: Mapping, { currency, separator }: TableOptions) {
  const headings = header?.cells.map(cellText) ?? [];
  const width =
    header?.cells.length ?? Math.min(...rows.map(({ cells }) => cells.length).filter((length) => length > 1));
  const priceColumn = mapping.unitPrice ?? -1;
  const columnUnit = unitInHeading(headings[priceColumn]);
  const findDoubt = doubtFinder(headings, priceColumn, currency);
  const readSettings = settingsReader(headings);

  return ({ line, cells }: SheetRow): Draft => {
    const text = (column: number | null) => cellText(cells[column ?? -1]).trim();
    // A name wrapped inside its cell belongs on one line, but an export comes back exactly as it left.
    const oneLine = (column: number | null) =>
      readSettings ? text(column) : text(column).replace(/\s+/g, ' ');
    const cut = separator === ',' && !readSettings ? findCutPrice(cells, mapping, width) : undefined;
    const price: PriceReading =
      cut && (cut.isLikely || !header)
        ? { amount: null, problem: { code: 'row_price_cut', value: cut.value } }
        : readPrice(cells[priceColumn] ?? '', currency);
    return {
      line,
      source: rowText(cells),
      name: oneLine(mapping.name),
      price,
      unitLabel: oneLine(mapping.unitLabel) || price.unit || columnUnit,
      description: text(mapping.description),
      problem: missingColumn(mapping),
      note: findDoubt(cells) ?? (cut && { code: 'row_price_unsure', value: cut.value }),
      ...readSettings?.(cells),
    };
  };
}

function readSection(section: Section, mapping: Mapping, options: TableOptions): Draft[] {
  const blocks = [mapping, ...sideBlocks(section, mapping)].map((block) => ({
    read: rowReader(section, block, options),
    holds: ({ cells }: SheetRow) =>
      [block.name, block.unitPrice].some((column) => cellText(cells[column ?? -1])),
  }));
  const drafts: Draft[] = [];
  for (const row of section.rows) {
    const filled = blocks.filter(({ holds }) => holds(row));
    for (const { read } of filled.length > 0 ? filled : blocks.slice(0, 1))
      checkLineCount(drafts.push(read(row)));
  }
  return drafts;
}

function describeColumns({ header, rows }: Section): PriceListColumn[] {
  return usedColumns(header ? [header, ...rows] : rows).map((index) => ({
    index,
    heading: cellText(header?.cells[index]) || null,
    sample: cellText(rows.find(({ cells }) => cellText(cells[index]))?.cells[index]),
  }));
}

/** Reads rows of cells. The columns and mapping that it reports are those of the first table. */
export function readTable(rows: SheetRow[], options: TableOptions): Reading {
  const { titles, sections } = splitSections(rows);
  const tables = sections
    .filter((section) => section.rows.length > 0)
    .map((section) => ({ section, mapping: mapColumns(section, options.chosen, options.currency) }));
  const headers = sections.flatMap(({ header }) => header ?? []);
  const [first] = tables;
  return {
    drafts: tables.flatMap(({ section, mapping }) => readSection(section, mapping, options)),
    skipped: [...titles.map(asTextLine), ...headers.map((row) => ({ ...asTextLine(row), isHeader: true }))],
    ...(first && { table: { columns: describeColumns(first.section), mapping: first.mapping } }),
  };
}

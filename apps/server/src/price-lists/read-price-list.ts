import { LIMITS, type Locale, type PriceList, type PriceListQuery } from '@sales-proposal/core';
import { best } from './best';
import { readChat } from './chat/read-chat';
import { splitLines, splitRows } from './files/delimited';
import { decodeText, isZip } from './files/file-kind';
import { findSeparator } from './files/separator';
import type { Sheet } from './files/workbook';
import { checkRows } from './rows/check-rows';
import type { Reading } from './rows/draft';
import { asTextLine, checkLineCount, filledCells, SAMPLE_ROWS, type SheetRow } from './sheet';
import { readTable, type TableOptions } from './table/read-table';
import { Unreadable } from './unreadable';

type FileReading = Reading & Pick<PriceList, 'sheets' | 'sheet'>;

const NO_TABLE = {
  columns: [],
  mapping: { name: null, unitPrice: null, unitLabel: null, description: null },
};

function readText(text: string, options: TableOptions): FileReading {
  const { separator, body } = findSeparator(text);
  const reading = separator
    ? readTable(splitRows(body, separator), { ...options, separator })
    : readChat(splitLines(body), options.currency);
  return { ...reading, sheets: [], sheet: 0 };
}

function readSheet(rows: SheetRow[], options: TableOptions): Reading {
  checkLineCount(rows.length);
  if (rows.some(({ cells }) => filledCells(cells).length > 1)) return readTable(rows, options);
  // A message pasted down one column.
  return readChat(rows.map(asTextLine), options.currency);
}

/** The first sheet with prices under a header wins. Failing that, the one with the most prices near its top. */
function sheetScore({ rows }: Sheet, currency: string): number {
  const corner = rows.slice(0, SAMPLE_ROWS).map(({ line, cells }) => ({ line, cells: cells.slice(0, 100) }));
  const { drafts, table } = readSheet(corner, { currency, chosen: {} });
  const priced = drafts.filter(({ name, price }) => name && price.amount !== null).length;
  if (priced === 0) return rows.length > 0 ? 0.5 : 0;
  return table?.columns.some(({ heading }) => heading) ? Infinity : priced;
}

async function readXlsx(file: Buffer, options: TableOptions): Promise<FileReading> {
  // Loaded on first use, so that the server starts without the workbook libraries.
  const { readWorkbook } = await import('./files/workbook');
  const sheets = await readWorkbook(file);
  const likeliest = () =>
    best([...sheets.entries()], ([, sheet]) => sheetScore(sheet, options.currency))?.[0];
  const index = options.chosen.sheet ?? likeliest() ?? 0;
  const sheet = sheets[index];
  if (!sheet) throw new Unreadable('price_list_sheet_missing');
  return { ...readSheet(sheet.rows, options), sheets: sheets.map(({ name }) => name), sheet: index };
}

/** Whether there is a price, good or bad, or a table in which the provider could point one out. */
function isWorthShowing({ drafts, table }: Reading): boolean {
  if (!table) return drafts.some(({ price, problem }) => price.amount ?? price.problem ?? problem);
  return table.mapping.unitPrice !== null || drafts.some(({ source }) => /\d/.test(source));
}

/** Reads a CSV or XLSX file, pasted cells or chat lines. Every row that holds anything is in `rows` or `skipped`. */
export async function readPriceList(
  file: Buffer,
  { currency, locale, chosen = {} }: { currency: string; locale: Locale; chosen?: PriceListQuery },
): Promise<PriceList> {
  const options = { currency, chosen };
  const reading = isZip(file) ? await readXlsx(file, options) : readText(decodeText(file), options);
  const { drafts, skipped, table = NO_TABLE, sheets, sheet } = reading;
  if (drafts.length > LIMITS.priceListRows) throw new Unreadable('price_list_too_many_rows');

  // A provider who picks the wrong sheet or column still gets a preview, from which to pick another.
  const isFirstLook = Object.values(chosen).every((choice) => choice === undefined);
  if (isFirstLook && !isWorthShowing(reading))
    throw new Unreadable(drafts.length + skipped.length === 0 ? 'price_list_empty' : 'price_list_no_prices');
  return {
    rows: checkRows(reading, currency, locale),
    ...table,
    sheets,
    sheet,
    skipped: skipped.map(({ line, text }) => ({ line, text })),
  };
}

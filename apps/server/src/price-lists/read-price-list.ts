import { describeProblem, LIMITS, type PriceList } from '@sales-proposal/core';
import { readChat } from './chat/read-chat';
import { closeTabRuns, splitLines, splitRows } from './files/delimited';
import { decodeText, isZip } from './files/file-kind';
import { findSeparator } from './files/separator';
import { readSheets } from './read-sheets';
import { checkRows } from './rows/check-rows';
import type { Reading, ReadOptions } from './rows/draft';
import { settleTax } from './rows/settle-tax';
import { tidy } from './rows/tidy';
import { readTables } from './table/read-tables';
import { Unreadable } from './unreadable';

type FileReading = Reading & Pick<PriceList, 'sheets' | 'sheet' | 'notes'>;

const NO_TABLE = {
  columns: [],
  mapping: {
    name: null,
    unitPrice: null,
    unitLabel: null,
    description: null,
    category: null,
    unitCost: null,
  },
};

function readText(text: string, options: ReadOptions): FileReading {
  const { separator, body } = findSeparator(text);
  if (!separator) return { ...readChat(splitLines(body), options.currency), sheets: [], sheet: 0 };
  const rows = splitRows(body, separator);
  const reading = readTables(separator === '\t' ? closeTabRuns(rows) : rows, { ...options, separator });
  return { ...reading, sheets: [], sheet: 0 };
}

async function readWorkbookFile(file: Buffer, options: ReadOptions): Promise<FileReading> {
  // Loaded on first use, so that text is read without the workbook libraries.
  const { readWorkbook } = await import('./files/workbook');
  const workbook = await readWorkbook(file);
  const { reading, sheet, leftOut } = readSheets(workbook, options);
  const counts = { hidden_sheets: workbook.hiddenSheets, ...leftOut };
  const notes = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => describeProblem(`price_list_${kind}`, options.locale, counts[kind]));
  return { ...reading, sheets: workbook.sheets.map(({ name }) => name), sheet, notes };
}

/** Whether there is a price, good or bad, or a table in which the provider could point one out. */
function isWorthShowing({ drafts, table }: Reading): boolean {
  if (!table) return drafts.some(({ price, problem }) => price.amount ?? price.problem ?? problem);
  return (
    drafts.length > 0 && (table.mapping.unitPrice !== null || drafts.some(({ source }) => /\d/.test(source)))
  );
}

const unlessEmpty = <Item>(items: Item[] = []) => (items.length > 0 ? items : undefined);

/**
 * Reads a workbook, a CSV file, pasted cells or chat lines. A row goes without a problem or a note only when it has
 * one reasonable reading. Every visible row that holds anything is in `rows` or `skipped`.
 */
export async function readPriceList(file: Buffer, options: ReadOptions): Promise<PriceList> {
  const found = isZip(file) ? await readWorkbookFile(file, options) : readText(decodeText(file), options);
  const { drafts, skipped, table = NO_TABLE, sheets, sheet, notes } = found;
  if (drafts.length > LIMITS.priceListRows) throw new Unreadable('price_list_too_many_rows');

  // A provider who picks the wrong sheet or column still gets a preview, from which to pick another.
  const isFirstLook = Object.values(options.chosen).every((choice) => choice === undefined);
  if (isFirstLook && !isWorthShowing(found))
    throw new Unreadable(drafts.length + skipped.length === 0 ? 'price_list_empty' : 'price_list_no_prices');

  drafts.forEach(tidy);
  const reading = settleTax(found, options);
  return {
    rows: checkRows(reading, options),
    questions: unlessEmpty(reading.questions),
    notes: unlessEmpty(notes),
    ...table,
    sheets,
    sheet,
    skipped: skipped.map(({ line, text }) => ({ line, text })).sort((a, b) => a.line - b.line),
  };
}

import { zipSync } from 'fflate';
import type { CellValue, Sheet, Cell as XlsxCell } from 'hucre';
import { readXlsx as parseXlsx } from 'hucre/xlsx';
import { dateToSerial, format } from 'numfmt';
import type { Cell } from '../sheet';
import { shownNumber, type StoredCell, type StoredSheet } from './stored';
import type { Parts } from './unpack';
import { filledRange } from './workbook-extent';

const RELATIONS = 'xl/_rels/workbook.xml.rels';

/** Both dollars and pesos show "$". Only the format's locale tells them apart. */
const nameDollars = (pattern: string) =>
  pattern.replace(/\[\$\$-(0?409|540A|e[ns]-US)\]/gi, '"US$$"').replace(/\[\$\$-(0?80A|es-MX)\]/gi, '"MX$$"');

function shownValue(value: CellValue, pattern = 'General'): Cell {
  const display = (number: number) => format(nameDollars(pattern), number, { throws: false, nbsp: false });
  if (value instanceof Date) {
    const day = [value.getUTCFullYear(), value.getUTCMonth() + 1, value.getUTCDate()];
    const serial = dateToSerial([...day, value.getUTCHours(), value.getUTCMinutes(), value.getUTCSeconds()]);
    const text = display(serial ?? NaN);
    // "3.8" and "2027" may be dates too, and must not pass for prices.
    return /^[\d.,]*$/.test(text) ? day.join('-') : text;
  }
  if (typeof value !== 'number' || !Number.isFinite(value)) return String(value ?? '');
  return /^(general|@)$/i.test(pattern) ? value : shownNumber(value, display(value));
}

function storedCell(value: CellValue, { style, richText }: Partial<XlsxCell> = {}): StoredCell {
  // Of "~150~ 190" in one cell, only the old price is struck out.
  const kept = richText?.filter(({ font = style?.font }) => !font?.strikethrough);
  const keptText = kept
    ?.map(({ text }) => text)
    .join('')
    .trim();
  return {
    shown: keptText || shownValue(value, style?.numFmt),
    isStruck: kept ? !keptText : !!style?.font?.strikethrough,
    isStressed: !!style?.font?.bold,
    rowSpan: 1,
  };
}

function storedSheet(sheet: Sheet, isActive: boolean): StoredSheet {
  const rows = sheet.rows.map((values, row) => ({
    line: row + 1,
    isHidden: !!sheet.rowDefs?.get(row)?.hidden,
    cells: values
      .slice(0, values.findLastIndex((value) => value !== null) + 1)
      .map((value, column) =>
        value === null ? undefined : storedCell(value, sheet.cells?.get(`${row},${column}`)),
      ),
  }));
  for (const { startRow, startCol, endRow, endCol } of sheet.merges ?? []) {
    const cells = rows[startRow]?.cells ?? [];
    const cell = cells[startCol];
    if (!cell) continue;
    cell.rowSpan = endRow - startRow + 1;
    cell.isStressed ||= endCol > startCol;
    // A merge may keep the values that it covers.
    for (const covered of rows.slice(startRow, endRow + 1))
      covered.cells.fill(undefined, startCol, endCol + 1);
    cells[startCol] = cell;
  }
  return {
    name: sheet.name,
    isHidden: !!(sheet.hidden ?? sheet.veryHidden),
    isActive,
    hiddenColumns: new Set(sheet.columns?.flatMap(({ hidden }, column) => (hidden ? column : []))),
    rows,
  };
}

export async function readXlsx(parts: Parts): Promise<StoredSheet[]> {
  const range = filledRange(parts);
  // The library knows only worksheets. Taken for one, a chart sheet is a sheet with no cells.
  const relations = String(parts.get(RELATIONS)).replace(/\/(chart|dialog)sheet(?=["'])/g, '/worksheet');
  // It gets only what was measured, in a new zip whose headers are true.
  const zip = zipSync({ ...Object.fromEntries(parts), [RELATIONS]: Buffer.from(relations) }, { level: 0 });
  const { sheets, activeSheet = 0 } = await parseXlsx(zip, { readStyles: true, range });
  return sheets.map((sheet, index) => storedSheet(sheet, index === activeSheet));
}

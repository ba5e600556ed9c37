import { zipSync } from 'fflate';
import readExcelFile, { type Row } from 'read-excel-file/universal';
import { type Cell, cleanCell, saysSomething, type SheetRow } from '../sheet';
import { Unreadable } from '../unreadable';
import { unpack } from './unpack';
import { checkExtent } from './workbook-extent';

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

function toCell(value: Row[number]): Cell {
  if (value === null) return '';
  if (typeof value === 'number' && Number.isFinite(value)) return value;
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? '#####' : value.toISOString().slice(0, 10);
  return cleanCell(String(value));
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpack(file);
    checkExtent(parts);
    // The library gets only what was measured, in a new zip whose headers are true.
    const sheets = await readExcelFile(zipSync(Object.fromEntries(parts), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(toCell) }))
        .filter(({ cells }) => cells.some(saysSomething)),
    }));
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('price_list_not_workbook');
  }
}

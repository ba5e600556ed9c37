import { looksLikePrice } from '../rows/price';
import { type Cell, cleanCell, saysSomething, type SheetRow } from '../sheet';
import { Unreadable } from '../unreadable';
import { readOds } from './ods';
import type { StoredCell, StoredRow, StoredSheet } from './stored';
import { unpack } from './unpack';
import { readXlsx } from './xlsx';

export interface Sheet {
  name: string;
  rows: SheetRow[];
  leftOut: Record<'hidden_columns' | 'hidden_rows' | 'struck_rows' | 'struck_cells', number>;
}

/** A workbook's visible sheets, and the index among them of the one that it opens on. */
export interface Workbook {
  sheets: Sheet[];
  active: number;
  hiddenSheets: number;
}

const speaks = (cell: StoredCell | undefined): cell is StoredCell => !!cell && saysSomething(cell.shown);

/** A row is struck out when its name is, or all of its figures are. */
function isStruckOut(cells: StoredCell[]): boolean {
  if (!cells.some(({ isStruck }) => isStruck)) return false;
  const figures = cells.filter(({ shown }) => looksLikePrice(shown));
  const name = cells.find((cell) => !figures.includes(cell));
  return figures.length > 0
    ? !!name?.isStruck || figures.every(({ isStruck }) => isStruck)
    : cells.every(({ isStruck }) => isStruck);
}

/** A cell merged down belongs to each row that it covers and that says something of its own. */
function fillMerges(rows: StoredRow[]): void {
  const merged = new Map<number, { cell: StoredCell; lastLine: number }>();
  for (const { line, cells } of rows) {
    for (const [column, { cell, lastLine }] of merged) {
      if (line > lastLine) merged.delete(column);
      else if (cells.some(speaks)) cells[column] = { ...cell, rowSpan: 1 };
    }
    cells.forEach((cell, column) => {
      if (cell && cell.rowSpan > 1) merged.set(column, { cell, lastLine: line + cell.rowSpan - 1 });
    });
  }
}

function asSeen({ name, rows: stored, hiddenColumns }: StoredSheet): Sheet {
  const leftOut = { hidden_columns: 0, hidden_rows: 0, struck_rows: 0, struck_cells: 0 };
  const filledHidden = new Set<number>();
  const rows: SheetRow[] = [];
  const filled = stored.filter(({ cells }) => cells.some(speaks));
  fillMerges(filled);
  for (const { line, isHidden, cells: all } of filled) {
    const visible = Array.from(all, (cell, column) => {
      if (!speaks(cell)) return undefined;
      if (!hiddenColumns.has(column)) return cell;
      filledHidden.add(column);
      return undefined;
    });
    if (isHidden) leftOut.hidden_rows++;
    else if (isStruckOut(visible.filter(speaks))) leftOut.struck_rows++;
    else {
      leftOut.struck_cells += visible.filter((cell) => cell?.isStruck).length;
      const cells = visible.map((cell): Cell => {
        if (!cell || cell.isStruck) return '';
        return typeof cell.shown === 'number' ? cell.shown : cleanCell(cell.shown);
      });
      const stressed = visible.flatMap((cell, column) => (cell?.isStressed ? column : []));
      if (cells.some(saysSomething)) rows.push({ line, cells, stressed });
    }
  }
  return { name, rows, leftOut: { ...leftOut, hidden_columns: filledHidden.size } };
}

/** Reads an XLSX or ODS file as its owner sees it. */
export async function readWorkbook(file: Buffer): Promise<Workbook> {
  try {
    const parts = unpack(file);
    const stored = parts.has('content.xml') ? readOds(parts) : await readXlsx(parts);
    const visible = stored.filter(({ isHidden }) => !isHidden);
    if (visible.length === 0) throw new Unreadable('price_list_not_workbook');
    return {
      sheets: visible.map(asSeen),
      active: Math.max(
        0,
        visible.findIndex(({ isActive }) => isActive),
      ),
      hiddenSheets: stored.length - visible.length,
    };
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('price_list_not_workbook');
  }
}

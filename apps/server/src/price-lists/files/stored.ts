// What both workbook formats store, before anything is left out.
import type { Cell } from '../sheet';

export interface StoredCell {
  shown: Cell;
  isStruck: boolean;
  /** Bold, or merged across columns. */
  isStressed: boolean;
  rowSpan: number;
}

export interface StoredRow {
  line: number;
  isHidden: boolean;
  cells: (StoredCell | undefined)[];
}

export interface StoredSheet {
  name: string;
  isHidden: boolean;
  isActive: boolean;
  hiddenColumns: Set<number>;
  rows: StoredRow[];
}

/** A number as it is displayed, unless three decimals would then pass for grouped thousands. */
export function shownNumber(value: number, displayed: string): Cell {
  const text = displayed.replace(/\s+/g, ' ').trim();
  const hasFineFraction =
    /[.,]\d{3,}\D*$/.test(text) && Number(text.replace(/\D/g, '')) > 10 * Math.abs(value);
  if (!hasFineFraction) return text;
  return /^[$\d., -]+$/.test(text) ? value : text.replace(/[.,]\d{3}(?=\D*$)/, '$&0');
}

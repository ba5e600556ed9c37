import Papa from 'papaparse';

// A spreadsheet runs a cell that starts like this. Leading apostrophes count, so that the guard can be undone.
const FORMULA = /^'*[=+\-@\t\r]/;

/** CSV as Excel wants it: a byte-order mark, CRLF, and no cell that could run as a formula. */
export function toCsv(rows: string[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** Gives back the text of a cell that `toCsv` guarded. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

import { best } from '../best';
import { parseChatLine } from '../chat/parse-line';
import { looksLikePrice } from '../rows/price';
import { type Cell, cellText, filledCells, SAMPLE_ROWS } from '../sheet';
import { findHeader, headerStrength, NAME_AND_PRICE } from '../table/header';
import { type SampleRow, sampleRows } from './delimited';

const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_HINT = /^"?sep=([^\w\r\n"\ufeff])"?[,;\t ]*(?=[\r\n])/i;
// The comma of "$4,500" or "Barra libre: 4,500".
const COMMA_IN_WRITTEN_PRICE = /[\s\p{Sc}:][\d.]{1,12},\d{2,3}(?!\d)|\p{Sc}\d{1,3}, \d{3}/u;
// People put a space between a comma and a word. Spreadsheets do not.
const TIGHT_COMMA = /,[\p{L},]/u;
// "Paquete 1,500" is one package at 1,500, or "Paquete 1" at 500.
const BARE_ENDING = /^(.*\p{L}) \d+,[\d.]+$/u;

const isListNumber = (cell: Cell) => /^\d+\.-?$/.test(cellText(cell));

const hasPriceCell = (cells: Cell[]) =>
  filledCells(cells).length > 1 && cells.some((cell) => looksLikePrice(cell) && !isListNumber(cell));

/** Counts the rows that read as cells, less those that read better as chat lines. */
function tableVotes(rows: SampleRow[], separator: string): number {
  const lines = rows.map(({ text }) => text);
  const stems = lines.map((line) => BARE_ENDING.exec(line)?.[1]);
  const widths = rows.filter(({ cells }) => hasPriceCell(cells)).map(({ cells }) => cells.length);
  const usualWidth = best(widths, (width) => widths.filter((other) => other === width).length);
  const isGrid = widths.length > 1 && widths.every((width) => width > 2 && width === usualWidth);

  const commasAreProse = (line: string, index: number) => {
    if (rows[index]?.cells.length !== usualWidth) return true;
    const stem = stems[index];
    // Names that differ only by their number are numbered names.
    if (stem && stems.indexOf(stem) !== stems.lastIndexOf(stem)) return false;
    if (isGrid && TIGHT_COMMA.test(line)) return false;
    return COMMA_IN_WRITTEN_PRICE.test(line);
  };

  return rows.reduce((votes, { cells }, index) => {
    const line = lines[index] ?? '';
    if (hasPriceCell(cells) && !(separator === ',' && commasAreProse(line, index))) return votes + 1;
    return parseChatLine(line).price ? votes - 1 : votes;
  }, 0);
}

function separatorScore(text: string, separator: string): number {
  const rows = sampleRows(text, separator);
  const header = findHeader(rows);
  const votes = tableVotes(rows, separator);
  if (!header) return votes;
  // "Servicios, precios y paquetes" is a title, unless the rows below bear it out.
  const mayBeProse = separator === ',' && header.text.includes(', ') && !TIGHT_COMMA.test(header.text);
  const headsNoCells = rows.every((row) => row === header || row.cells.length === 1);
  const strength = headerStrength(header);
  if (votes < 0 && (mayBeProse || headsNoCells || strength < NAME_AND_PRICE)) return votes;
  // A header outweighs any number of votes.
  return SAMPLE_ROWS * strength + filledCells(header.cells).length;
}

/** Finds what separates the cells, or null for chat lines. Excel's "sep=" line is obeyed and blanked. */
export function findSeparator(text: string): { separator: string | null; body: string } {
  const hint = SEPARATOR_HINT.exec(text);
  if (hint?.[1]) return { separator: hint[1], body: text.slice(hint[0].length) };
  const present = SEPARATORS.filter((separator) => text.includes(separator));
  return { separator: best(present, (separator) => separatorScore(text, separator)), body: text };
}

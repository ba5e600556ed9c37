import Papa from 'papaparse';
import {
  checkLineCount,
  cleanCell,
  clip,
  filledCells,
  SAMPLE_ROWS,
  saysSomething,
  type SheetRow,
  type TextLine,
} from '../sheet';
import { Unreadable } from '../unreadable';

const SAMPLE_LENGTH = 100_000;

/** Visits each row that holds something, until the visitor returns false. */
function eachRow(
  text: string,
  format: Pick<Papa.ParseConfig, 'delimiter' | 'fastMode'>,
  visit: (row: SheetRow, parsed: Papa.ParseStepResult<string[]>) => boolean,
) {
  // Splitting at LF and trimming the cells reads CRLF too, even mixed with LF in one file.
  const newline = /\r(?![\r\n])|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  let line = 1;
  Papa.parse<string[]>(text, {
    ...format,
    newline,
    step: (parsed, parser) => {
      const { data } = parsed;
      if (data.some(saysSomething) && !visit({ line, cells: data.map(cleanCell) }, parsed)) parser.abort();
      line += data.join('').split(newline).length;
    },
  });
}

export interface SampleRow extends SheetRow {
  /** The line without its quotes and the commas inside them, which say nothing about the separator. */
  text: string;
}

export function sampleRows(text: string, delimiter: string): SampleRow[] {
  const rows: SampleRow[] = [];
  eachRow(text.trimStart().slice(0, SAMPLE_LENGTH), { delimiter }, (row, { data }) => {
    const unquoted = data.map((cell) => (delimiter === ',' ? cell.replaceAll(',', '') : cell));
    return rows.push({ ...row, text: clip(unquoted.join(delimiter)) }) < SAMPLE_ROWS;
  });
  return rows;
}

export function splitRows(text: string, delimiter: string, quotesAreText = false): SheetRow[] {
  const rows: SheetRow[] = [];
  let strayQuoteLine = 0;
  eachRow(text, { delimiter, fastMode: quotesAreText }, (row, { errors }) => {
    checkLineCount(rows.push(row));
    if (errors.length > 0) strayQuoteLine = row.line;
    return strayQuoteLine === 0;
  });
  if (strayQuoteLine === 0) return rows;
  // Copied cells keep their quotes unescaped. In a file, a stray quote has swallowed the rows after it.
  if (delimiter === '\t' && !quotesAreText) return splitRows(text, delimiter, true);
  throw new Unreadable('price_list_stray_quote', strayQuoteLine);
}

/** In a text document, tabs align the prices, so each row has as many as its name leaves room for. */
export function closeTabRuns(rows: SheetRow[]): SheetRow[] {
  const wide = rows.filter(({ cells }) => filledCells(cells).length > 1);
  const counts = new Set(wide.map(({ cells }) => filledCells(cells).length));
  const ends = new Set(wide.map(({ cells }) => cells.findLastIndex((cell) => cell !== '')));
  const hasRuns = counts.size === 1 && ends.size > 1;
  return hasRuns ? rows.map(({ line, cells }) => ({ line, cells: filledCells(cells) })) : rows;
}

export function splitLines(text: string): TextLine[] {
  const lines: TextLine[] = [];
  text.split(/\r\n|[\n\r\u2028\u2029]/).forEach((content, index) => {
    if (saysSomething(content)) checkLineCount(lines.push({ line: index + 1, text: clip(content.trim()) }));
  });
  return lines;
}

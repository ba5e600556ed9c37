import {
  columnLetters,
  describeProblem,
  type Locale,
  NO_COLUMN,
  type PriceListQuestion,
  type SheetPicture,
} from '@sales-proposal/core';
import { describeRemark, excerpt } from '../rows/draft';
import { cellText, filledCells, PICTURE_ROWS } from '../sheet';
import { type Column, hasFigures, type Table } from './columns';

const MAX_OPTIONS = 12;
const CELL_LENGTH = 40;

/** The top of a table as it stands in the sheet. Of a wide one, only the columns that matter. */
export function pictureOf({ rows }: Table, columns: Column[], wanted: (number | null)[]): SheetPicture {
  const shown = columns.filter(({ index }) => columns.length <= wanted.length + 1 || wanted.includes(index));
  return {
    columns: shown.map(({ index, heading }) => ({ index, heading: excerpt(heading) || null })),
    rows: rows
      .filter(hasFigures)
      .slice(0, PICTURE_ROWS)
      .map(({ line, cells }) => ({
        line,
        cells: shown.map(({ index }) => excerpt(cellText(cells[index]), CELL_LENGTH)),
      })),
  };
}

export function priceQuestion(
  table: Table,
  { columns, candidates, name }: { columns: Column[]; candidates: Column[]; name: number | null },
  { locale, mayLeaveOut }: { locale: Locale; mayLeaveOut: boolean },
): Omit<PriceListQuestion, 'table' | 'answer'> {
  const offered = candidates.slice(0, MAX_OPTIONS);
  const options = offered.map(({ index, heading, cells }) => {
    const place = describeRemark({ code: 'answer_column', value: columnLetters(index) }, locale);
    const isShared = offered.filter((other) => other.heading === heading).length > 1;
    return {
      value: index,
      label: heading && isShared ? `${excerpt(heading)} · ${place}` : excerpt(heading) || place,
      samples: filledCells(cells)
        .slice(0, 3)
        .map((cell) => excerpt(cellText(cell), CELL_LENGTH)),
    };
  });
  const none = { value: NO_COLUMN, label: describeProblem('answer_no_column', locale), samples: [] };
  return {
    kind: 'price',
    text: describeProblem('ask_price', locale),
    picture: pictureOf(table, columns, [name, ...offered.map(({ index }) => index)]),
    options: mayLeaveOut || options.length === 1 ? [...options, none] : options,
  };
}

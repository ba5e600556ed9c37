import { CATALOGUE_HEADINGS, field, fold, idsIn, LIMITS, PRICE_LIST_FIELDS } from '@sales-proposal/core';
import type { Draft } from '../rows/draft';
import { type Cell, cellText } from '../sheet';
import type { Choices } from './mapping';

const SWITCHES = ['defaultSelected', 'required', 'quantityFixed', 'archived'] as const;
const COUNTS = ['minQuantity', 'perHeads'] as const;

export const isYes = (text: string) => /^(yes|si|true|verdadero|1|x)$/.test(fold(text));
const isNo = (text: string) => /^(no|false|falso|0|)$/.test(fold(text));

const columnOf = (headings: string[], name: keyof typeof CATALOGUE_HEADINGS) =>
  headings.findIndex((heading) => CATALOGUE_HEADINGS[name].some((known) => fold(known) === fold(heading)));

/** Whether a header is that of the catalogue's own export. The first exports had no category, cost or guests. */
export const isExport = (headings: string[]) =>
  [...SWITCHES, 'minQuantity' as const].every((name) => columnOf(headings, name) >= 0);

/** An export's columns are known, so nothing about them is guessed or asked. */
export const exportColumns = (headings: string[]): Choices =>
  Object.fromEntries(
    PRICE_LIST_FIELDS.map((name) => [name, columnOf(headings, name)] as const).filter(
      ([, column]) => column >= 0,
    ),
  );

const readCount = (text: string) =>
  text ? field.quantity.safeParse(/^\d+$/.test(text) && Number(text)).data : null;

/** Gives a reader of an export's extra columns. */
export function settingsReader(headings: string[]): (cells: Cell[]) => Pick<Draft, 'settings' | 'problem'> {
  const columns = new Map([...SWITCHES, ...COUNTS].map((name) => [name, columnOf(headings, name)]));
  const photosColumn = columnOf(headings, 'photoIds');
  return (cells) => {
    const text = (name: (typeof SWITCHES | typeof COUNTS)[number]) =>
      cellText(cells[columns.get(name) ?? -1]);
    const unclear = SWITCHES.map(text).find((answer) => !isYes(answer) && !isNo(answer));
    if (unclear) return { problem: { code: 'row_not_yes_or_no', value: unclear } };
    const uncounted = COUNTS.map(text).find((count) => readCount(count) === undefined);
    if (uncounted) return { problem: { code: 'quantity_outside_range', value: uncounted } };
    // An empty cell says nothing, so last month's export removes no photo that was added since.
    const photoIds = idsIn(cellText(cells[photosColumn])).slice(0, LIMITS.photos);
    return {
      settings: {
        defaultSelected: isYes(text('defaultSelected')),
        required: isYes(text('required')),
        quantityFixed: isYes(text('quantityFixed')),
        minQuantity: readCount(text('minQuantity')) ?? null,
        ...(columns.get('perHeads') !== -1 && { perHeads: readCount(text('perHeads')) }),
        archived: isYes(text('archived')),
        ...(photoIds.length > 0 && { photoIds }),
      },
    };
  };
}

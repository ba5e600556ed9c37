import { CATALOGUE_HEADINGS, field, fold, type PriceListSettings } from '@sales-proposal/core';
import type { Draft } from '../rows/draft';
import { type Cell, cellText } from '../sheet';

const SWITCHES = ['defaultSelected', 'required', 'quantityFixed', 'archived'] as const;
const SETTINGS = [...SWITCHES, 'minQuantity'] as const;

export const isYes = (text: string) => /^(yes|si|true|verdadero|1|x)$/.test(fold(text));
const isNo = (text: string) => /^(no|false|falso|0|)$/.test(fold(text));

type SettingsReader = (cells: Cell[]) => Pick<Draft, 'settings' | 'problem'>;

/** Gives a reader of the export's extra columns, if the header has them all. */
export function settingsReader(headings: string[]): SettingsReader | null {
  const folded = headings.map(fold);
  const columns = SETTINGS.map((setting) => {
    const known = Object.values(CATALOGUE_HEADINGS[setting]).map(fold);
    return folded.findIndex((heading) => known.includes(heading));
  });
  if (columns.includes(-1)) return null;

  return (cells) => {
    const text = (setting: keyof PriceListSettings) =>
      cellText(cells[columns[SETTINGS.indexOf(setting)] ?? -1]);
    const unclear = SWITCHES.map(text).find((answer) => !isYes(answer) && !isNo(answer));
    if (unclear) return { problem: { code: 'row_not_yes_or_no', value: unclear } };

    const minimum = text('minQuantity');
    const minQuantity = minimum
      ? field.quantity.safeParse(/^\d+$/.test(minimum) && Number(minimum)).data
      : null;
    if (minQuantity === undefined) return { problem: { code: 'quantity_outside_range', value: minimum } };
    return {
      settings: {
        defaultSelected: isYes(text('defaultSelected')),
        required: isYes(text('required')),
        quantityFixed: isYes(text('quantityFixed')),
        minQuantity,
        archived: isYes(text('archived')),
      },
    };
  };
}

import { type PublicLine, quantityRange } from '@sales-proposal/core';
import { unpackPageData } from '../packing';
import { DATA_ID, type PageData } from '../page-data';
import type { Choice } from '../view/controls';
import { nearestInRange } from '../view/stepper';

const allRows = () => [...document.querySelectorAll<HTMLElement>('[data-line]')];

export function readPageData(): PageData {
  const rows = new Map<number | undefined, Element>(allRows().map((row) => [Number(row.dataset.line), row]));
  return unpackPageData(
    document.getElementById(DATA_ID)?.textContent ?? '',
    (mark, lineIndex) =>
      (rows.get(lineIndex) ?? document).querySelector(`[data-text=${mark}]`)?.textContent ?? null,
  );
}

/** Pairs each row on the page with its line. */
export const rowsOf = (lines: PublicLine[]) =>
  allRows().flatMap((row) => {
    const line = lines[Number(row.dataset.line)];
    return line ? [{ row, line }] : [];
  });

/** On a slow connection the lines can be ticked and typed in before the script has arrived. */
export const readEarlyChoices = (lines: PublicLine[]): Choice[] =>
  rowsOf(lines).flatMap(({ row, line }) => {
    const [tick, field] = row.querySelectorAll('input');
    const selected = tick?.checked ?? line.clientSelected;
    const quantity = field?.value
      ? nearestInRange(field.valueAsNumber, quantityRange(line))
      : line.clientQuantity;
    const untouched = selected === line.clientSelected && field?.value === field?.defaultValue;
    if (field && !untouched) field.value = String(quantity);
    return untouched ? [] : [{ lineId: line.id, selected, quantity }];
  });

import { type PublicLine, quantityRange } from '@sales-proposal/core';
import { DATA_ID, mapLongTexts, type PageData } from '../page-data';
import type { Choice } from '../view/controls';
import { nearestInRange } from '../view/stepper';

const all = (selector: string) => [...document.querySelectorAll<HTMLElement>(selector)];

export function readPageData(): PageData {
  const data = JSON.parse(document.getElementById(DATA_ID)?.textContent ?? '') as PageData;
  const texts = new Map(all('[data-text]').map((element) => [element.dataset.text, element.textContent]));
  return mapLongTexts(data, (key) => texts.get(key) ?? null);
}

/** Pairs each row on the page with its line. */
export const rowsOf = (lines: PublicLine[]) =>
  all('[data-line]').flatMap((row) => {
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

import type { PublicLine } from '@sales-proposal/core';
import { unpackPageData } from '../packing';
import { DATA_ID, type PageData } from '../page-data';
import type { Choice } from '../view/controls';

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

const controlsOf = (lines: PublicLine[]) =>
  rowsOf(lines).map(({ row, line }) => {
    const [tick, field] = row.querySelectorAll('input');
    return { line, tick, field };
  });

/** On a slow connection the lines can be ticked and typed in before the script has arrived. */
export function readEarlyInput(lines: PublicLine[]) {
  const controls = controlsOf(lines);
  return {
    ticks: controls.flatMap(({ line, tick }): Choice[] =>
      tick && tick.checked !== line.clientSelected ? [{ lineId: line.id, selected: tick.checked }] : [],
    ),
    typedIn: controls.flatMap(({ field }) => (field && field.value !== field.defaultValue ? [field] : [])),
  };
}

export type EarlyInput = ReturnType<typeof readEarlyInput>;

/** Undoes whatever the browser restored on Back: WebKit does so without an event, behind the total's back. */
export function showChoices(lines: PublicLine[]) {
  for (const { line, tick, field } of controlsOf(lines)) {
    if (tick) tick.checked = line.clientSelected;
    if (field && !field.hasAttribute('aria-invalid')) field.value = String(line.clientQuantity);
  }
}

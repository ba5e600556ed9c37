import type { LineChange, PricedLine } from '@sales-proposal/core';

/** Pairs each row on the page with its line. */
export const rowsOf = <Line>(lines: Line[]) =>
  [...document.querySelectorAll<HTMLElement>('[data-line]')].flatMap((row) => {
    const line = lines[Number(row.dataset.line)];
    return line ? [{ row, line }] : [];
  });

const controlsOf = (lines: PricedLine[]) =>
  rowsOf(lines).map(({ row, line }) => {
    const [tick, field] = row.querySelectorAll('input');
    return { ...line, tick, field };
  });

/** On a slow connection the lines can be ticked and typed in before the script has arrived. */
export function readEarlyInput(lines: PricedLine[]) {
  const controls = controlsOf(lines);
  return {
    ticks: controls.flatMap(({ line, selected, tick }): LineChange[] =>
      tick && tick.checked !== selected ? [{ lineId: line.id, selected: tick.checked }] : [],
    ),
    typedIn: controls.flatMap(({ field }) => (field && field.value !== field.defaultValue ? [field] : [])),
  };
}

export type EarlyInput = ReturnType<typeof readEarlyInput>;

/** Undoes whatever the browser restored on Back: WebKit does so without an event, behind the total's back. */
export function showChoices(lines: PricedLine[]) {
  for (const { selected, quantity, tick, field } of controlsOf(lines)) {
    if (tick) tick.checked = selected;
    if (field && !field.hasAttribute('aria-invalid')) field.value = String(quantity);
  }
}

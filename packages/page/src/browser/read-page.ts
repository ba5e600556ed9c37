import type { LineChange, PricedLine } from '@sales-proposal/core';

export const isOn = ({ target }: Event, selector: string) =>
  target instanceof Element && target.closest(selector) !== null;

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

const inputs = (selector: string) => [...document.querySelectorAll<HTMLInputElement>(selector)];

/** On a slow connection the page can be ticked and typed in before the script has arrived. */
export const readEarlyInput = (lines: PricedLine[]) => ({
  ticks: controlsOf(lines).flatMap(({ line, selected, tick }): LineChange[] =>
    tick && tick.checked !== selected ? [{ lineId: line.id, selected: tick.checked }] : [],
  ),
  typedIn: inputs('.stepper input').filter((field) => field.value !== field.defaultValue),
});

export type EarlyInput = ReturnType<typeof readEarlyInput>;

/** Undoes whatever the browser restored on Back: WebKit does so without an event, behind the total's back. */
export function showChoices(lines: PricedLine[], headcount: number | null) {
  const showNumber = (field: HTMLInputElement | undefined, number: number | null) => {
    if (field && !field.hasAttribute('aria-invalid')) field.value = String(number);
  };
  showNumber(inputs('[data-headcount] input')[0], headcount);
  // A group's chosen line then takes the tick from "none".
  for (const none of inputs('.none input')) none.checked = true;
  for (const { selected, quantity, tick, field } of controlsOf(lines)) {
    if (tick) tick.checked = selected;
    showNumber(field, quantity);
  }
}

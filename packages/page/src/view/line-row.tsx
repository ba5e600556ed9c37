import {
  formatMoney,
  groupOf,
  LIMITS,
  lineTotal,
  type PublicLine,
  quantityRange,
} from '@sales-proposal/core';
import type { Words } from '../words';
import { fill, isolate, joinParts } from '../words/fill';
import type { LineControls } from './controls';
import { LiveText, UNTRANSLATED } from './live-text';
import { Stepper, StepperSpace } from './stepper';

export interface LineRowProps {
  line: PublicLine;
  index: number;
  currency: string;
  words: Words;
  updated: boolean;
  overLimit: boolean;
  controls: LineControls | undefined;
}

export const unitPriceText = (line: Pick<PublicLine, 'unitPrice' | 'unitLabel'>, currency: string) =>
  `${formatMoney(line.unitPrice, currency)} ${isolate(line.unitLabel ?? '')}`.trim();

/** Rows that start out of view even on a tall screen. */
export const isFar = (index: number) => index >= 10;

export const rowAttributes = ({ line, index }: LineRowProps) => ({
  class: `line${isFar(index) ? ' far' : ''}${line.clientSelected ? '' : ' unchosen'}`,
  'data-line': index,
});

/** A row as the server draws it. */
export const LineRow = (props: LineRowProps) => (
  <div {...rowAttributes(props)}>
    <LineContent {...props} asServed />
  </div>
);

export function LineContent({
  line,
  index,
  currency,
  words,
  updated,
  overLimit,
  controls,
  asServed,
}: LineRowProps & { asServed?: boolean }) {
  const { id: lineId, clientSelected: selected, clientQuantity: quantity } = line;
  const group = groupOf(line);
  const range = quantityRange(line);
  const adjustable = range.min < range.max;
  const amount = formatMoney(lineTotal({ unitPrice: line.unitPrice, quantity }, currency), currency);
  const amountSaysItAll = !(adjustable && selected) && quantity === 1 && !line.unitLabel;
  const bounds =
    adjustable &&
    joinParts([
      range.min > 1 && fill(words.minimum, { n: range.min }),
      range.max < LIMITS.quantity && fill(words.maximum, { n: range.max }),
    ]);
  const choose = (selected: boolean, quantity: number) =>
    controls?.onChoose({ lineId, selected, quantity }) ?? false;
  // Chromium's autofill lays out the row of each field that it finds, however far, all in one task.
  const Quantity = asServed && isFar(index) ? StepperSpace : Stepper;

  return (
    <>
      <div class="line-head">
        <label>
          <input
            {...(group === null ? { type: 'checkbox' } : { type: 'radio', name: group })}
            class="tick"
            // Stops the browser from restoring a tick behind the total's back.
            autocomplete="off"
            checked={selected}
            // WebKit puts it back to its default on Back all the same.
            defaultChecked={controls && selected}
            disabled={line.required}
            aria-describedby={`price${index}`}
            onClick={(event) => {
              const { checked } = event.currentTarget;
              if (checked !== selected && !choose(checked, quantity)) event.preventDefault();
            }}
          />
          <span key={line.nameSnapshot} class="line-name" data-text="name">
            {line.nameSnapshot}
          </span>
        </label>
        <span class="amount" id={`price${index}`} {...UNTRANSLATED}>
          <LiveText text={selected || group !== null ? amount : `+ ${amount}`} />
        </span>
      </div>
      <div class="line-body">
        {selected && adjustable && (
          <Quantity
            id={`quantity${index}`}
            name={line.nameSnapshot}
            quantity={quantity}
            range={range}
            words={words}
            onChange={(next) => choose(true, next)}
          />
        )}
        {quantity > 1 && <span key={quantity} class="amount muted">{`× ${quantity}`}</span>}
        <p class="muted">
          <LiveText
            text={joinParts([
              !amountSaysItAll && unitPriceText(line, currency),
              line.required && words.required,
            ])}
          />
          {bounds && (
            <span key={bounds} class="bounds">
              {bounds}
            </span>
          )}
          {updated && <span class="badge">{words.updated}</span>}
        </p>
      </div>
      {line.descriptionSnapshot && (
        <details onToggle={({ currentTarget }) => currentTarget.open && controls?.onExpand(lineId)}>
          <summary aria-label={`${words.details}: ${line.nameSnapshot}`}>{words.details}</summary>
          <p key={line.descriptionSnapshot} class="prose" data-text="description">
            {line.descriptionSnapshot}
          </p>
        </details>
      )}
      {overLimit && (
        <p class="problem" role="alert">
          {words.totalTooLarge}
        </p>
      )}
    </>
  );
}

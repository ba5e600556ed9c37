import {
  formatMoney,
  formatUnitPrice,
  groupOf,
  LIMITS,
  type PricedLine,
  quantityRange,
} from '@sales-proposal/core';
import { useMemo } from 'preact/hooks';
import type { Words } from '../words';
import { fill, joinParts } from '../words/fill';
import type { LineControls } from './controls';
import { LiveText, UNTRANSLATED } from './live-text';
import { Stepper } from './stepper';

interface Props extends PricedLine {
  index: number;
  currency: string;
  words: Words;
  updated: boolean;
  overLimit: boolean;
  controls: LineControls | undefined;
}

/** From here on, rows start out of view even on a tall screen. */
const FIRST_FAR_ROW = 10;

/** A tap redraws only the rows that it changed, however many there are. */
export function LineRow(props: Props) {
  const { index, selected } = props;
  return useMemo(
    () => (
      <div
        class={`line${index >= FIRST_FAR_ROW ? ' far' : ''}${selected ? '' : ' unchosen'}`}
        data-line={index}
      >
        <LineContent {...props} />
      </div>
    ),
    Object.values(props),
  );
}

function LineContent({
  line,
  selected,
  quantity,
  index,
  currency,
  words,
  updated,
  overLimit,
  controls,
  ...priced
}: Props) {
  const lineId = line.id;
  const group = groupOf(line);
  const range = quantityRange(line);
  const adjustable = range.min < range.max;
  const amount = formatMoney(priced.amount, currency);
  const amountSaysItAll = !(adjustable && selected) && quantity === 1 && !line.unitLabel;
  const bounds =
    adjustable &&
    joinParts([
      range.min > 1 && fill(words.minimum, { n: range.min }),
      range.max < LIMITS.quantity && fill(words.maximum, { n: range.max }),
    ]);
  const choose = (selected: boolean, quantity: number) =>
    controls?.onChoose({ lineId, selected, quantity }) ?? false;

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
          <span key={line.nameSnapshot} class="line-name">
            {line.nameSnapshot}
          </span>
        </label>
        <span class="amount" id={`price${index}`} {...UNTRANSLATED}>
          <LiveText text={selected || group !== null ? amount : `+ ${amount}`} />
        </span>
      </div>
      <div class="line-body">
        {selected && adjustable && (
          <Stepper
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
              !amountSaysItAll && formatUnitPrice(line.unitPrice, line.unitLabel, currency),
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
          <p key={line.descriptionSnapshot} class="prose">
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

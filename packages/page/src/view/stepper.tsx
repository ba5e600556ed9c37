import { fill } from '@sales-proposal/core';
import type { Words } from '../words';
import { LiveText } from './live-text';
import { type Range, useTypedNumber } from './use-typed-number';

interface Props {
  /** Unique on the page. */
  id: string;
  name: string;
  label: string;
  quantity: number;
  range: Range;
  words: Words;
  /** Gives false when the quantity is refused. */
  onChange: (quantity: number) => boolean;
}

const KEY_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

export function Stepper({ id, name, label, quantity, range, words, onChange }: Props) {
  const { field, showsProblem, set } = useTypedNumber(quantity, range, onChange);
  const after = (step: number) => Math.min(range.max, Math.max(range.min, quantity + step));

  const stepButton = (step: number, action: string, sign: string) => (
    <button
      type="button"
      aria-label={fill(action, { name })}
      // A button that became `disabled` under the keyboard would drop the focus.
      aria-disabled={after(step) === quantity || undefined}
      onClick={() => set(after(step))}
    >
      {sign}
    </button>
  );

  function onKeyDown(event: KeyboardEvent) {
    const step = KEY_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    set(after(step));
  }

  return (
    <>
      <div class={showsProblem ? 'stepper invalid' : 'stepper'}>
        {stepButton(-1, words.decrease, '−')}
        {/* A number field would drop the comma from 2,5 and hide other slips from the script. */}
        <input
          type="text"
          role="spinbutton"
          inputMode="numeric"
          autocomplete="off"
          aria-label={label}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={quantity}
          aria-describedby={showsProblem ? `${id}-problem` : undefined}
          onKeyDown={onKeyDown}
          {...field}
        />
        {stepButton(1, words.increase, '+')}
      </div>
      {showsProblem && (
        <p class="problem" id={`${id}-problem`} role="alert">
          <LiveText text={fill(words.quantityInvalid, { ...range })} />
        </p>
      )}
    </>
  );
}

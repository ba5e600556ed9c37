import type { Words } from '../words';
import { fill } from '../words/fill';

interface Props {
  name: string;
  quantity: number;
  range: { min: number; max: number };
  words: Words;
  /** Gives false when the quantity is refused. */
  onChange: (quantity: number) => boolean;
}

export const nearestInRange = (quantity: number, { min, max }: Props['range']) =>
  Math.min(max, Math.max(min, Math.trunc(quantity)));

/** Shows the quantity and holds the stepper's place until the script draws it. */
export const StepperSpace = ({ quantity }: Props) => <div class="stepper space">{quantity}</div>;

export function Stepper({ name, quantity, range, words, onChange }: Props) {
  function commit(input: HTMLInputElement) {
    const wanted = input.value === '' ? quantity : nearestInRange(input.valueAsNumber, range);
    const shown = String(wanted === quantity || onChange(wanted) ? wanted : quantity);
    if (input.value !== shown) input.value = shown;
  }

  const stepButton = (step: number, label: string, sign: string) => {
    const next = nearestInRange(quantity + step, range);
    return (
      <button
        type="button"
        aria-label={fill(label, { name })}
        // A button that became `disabled` under the keyboard would drop the focus.
        aria-disabled={next === quantity || undefined}
        onClick={() => next !== quantity && onChange(next)}
      >
        {sign}
      </button>
    );
  };

  return (
    <div class="stepper">
      {stepButton(-1, words.decrease, '−')}
      <input
        type="number"
        inputMode="numeric"
        autocomplete="off"
        aria-label={fill(words.quantityOf, { name })}
        min={range.min}
        max={range.max}
        value={quantity}
        onFocus={({ currentTarget }) => currentTarget.select()}
        // A number below the minimum may be the start of a longer one, so it waits until the field is left.
        onInput={({ currentTarget }) => currentTarget.valueAsNumber >= range.min && commit(currentTarget)}
        onChange={({ currentTarget }) => commit(currentTarget)}
        onBlur={({ currentTarget }) => commit(currentTarget)}
      />
      {stepButton(1, words.increase, '+')}
    </div>
  );
}

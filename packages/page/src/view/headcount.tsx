import { fill, HEADCOUNT, type Headcount } from '@sales-proposal/core';
import type { Words } from '../words';
import type { Controls } from './controls';
import { LiveText } from './live-text';
import { Updated } from './prose';
import { Stepper } from './stepper';

interface Props {
  headcount: Headcount;
  value: number;
  words: Words;
  controls: Controls | undefined;
}

/** The one control that every tied line follows. */
export function HeadcountControl({ headcount: { label, min, max }, value, words, controls }: Props) {
  return (
    <div class="headcount" data-headcount>
      <p>
        <strong key={label}>{label}</strong>
        <Updated when={controls?.changes?.marked.includes(HEADCOUNT)} words={words} />
        {min < max && (
          <span class="muted">
            <LiveText text={fill(words.headcountRange, { min, max })} />
          </span>
        )}
      </p>
      {min < max ? (
        <Stepper
          id={HEADCOUNT}
          name={label}
          label={label}
          quantity={value}
          range={{ min, max }}
          words={words}
          onChange={(headcount) => controls?.lines.onChoose({ headcount }) ?? false}
        />
      ) : (
        <strong key={value}>{value}</strong>
      )}
      {controls?.overLimit === HEADCOUNT && (
        <p class="problem" role="alert">
          {words.totalTooLarge}
        </p>
      )}
    </div>
  );
}

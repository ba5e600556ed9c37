import { type Amount, formatMoney, joinParts } from '@sales-proposal/core';
import type { Words } from '../words';
import { LiveText, UNTRANSLATED } from './live-text';

/** From "$1,000,000.00" on, the figure needs smaller type to share a small phone's bar with the button. */
const LONG_FIGURE = 13;

interface Props {
  total: Amount;
  currency: string;
  /** "150 guests" */
  heads?: string | null;
  words: Words;
}

export function Total({ total, currency, heads, words }: Props) {
  const figure = formatMoney(total, currency);
  return (
    <p class="total" role="status" aria-live="polite" aria-atomic="true">
      <span class="muted">
        <LiveText text={`${joinParts([words.total, currency, heads])} `} />
      </span>
      <strong data-total={total} {...UNTRANSLATED} class={figure.length >= LONG_FIGURE ? 'long' : undefined}>
        <LiveText text={figure} />
      </strong>
    </p>
  );
}

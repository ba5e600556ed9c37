import { type Amount, formatMoney } from '@sales-proposal/core';
import type { Words } from '../words';
import { LiveText, UNTRANSLATED } from './live-text';

/** From "$1,000,000.00" on, the figure needs smaller type to share a small phone's bar with the button. */
const LONG_FIGURE = 13;

export function Total({ total, currency, words }: { total: Amount; currency: string; words: Words }) {
  const figure = formatMoney(total, currency);
  return (
    <p class="total" role="status" aria-live="polite" aria-atomic="true">
      <span class="muted">{`${words.total} · ${currency} `}</span>
      <strong data-total={total} {...UNTRANSLATED} class={figure.length >= LONG_FIGURE ? 'long' : undefined}>
        <LiveText text={figure} />
      </strong>
    </p>
  );
}

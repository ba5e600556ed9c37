import { type Amount, fill, formatMoney } from '@sales-proposal/core';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Words } from '../words';
import type { EditSummary } from './controls';
import { LiveText } from './live-text';

interface Props {
  changes: EditSummary;
  /** As it stands now, after any further choice. */
  total: Amount;
  currency: string;
  words: Words;
}

export function ChangesNotice({ changes, total, currency, words }: Props) {
  const notice = useRef<HTMLDivElement>(null);
  // Taking the focus off the button also keeps a second Enter from confirming unread changes.
  useLayoutEffect(() => {
    notice.current?.focus({ preventScroll: true });
    notice.current?.scrollIntoView();
  }, [changes]);

  // Many currencies share a sign.
  const write = (amount: Amount, code: string) =>
    formatMoney(amount, code) + (currency === changes.currencyBefore ? '' : ` ${code}`);
  const before = write(changes.totalBefore, changes.currencyBefore);
  const after = write(total, currency);
  return (
    <div ref={notice} class="callout" role="alert" tabIndex={-1}>
      <h3>{words.proposalChanged}</h3>
      <ul>
        {changes.sentences.map((sentence) => (
          <li>
            <LiveText text={sentence} />
          </li>
        ))}
      </ul>
      <strong>
        <LiveText
          text={fill(before === after ? words.totalUnchanged : words.totalChanged, { before, after })}
        />
      </strong>
    </div>
  );
}

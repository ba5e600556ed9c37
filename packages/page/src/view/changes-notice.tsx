import { type Amount, fill, formatMoney } from '@sales-proposal/core';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Words } from '../words';
import type { EditSummary } from './controls';
import { LiveText } from './live-text';
import { Prose } from './prose';

interface Props {
  changes: EditSummary;
  /** As it stands now, after any further choice. */
  total: Amount;
  currency: string;
  words: Words;
}

export function compareTotals({ changes, total, currency, words }: Props) {
  // Many currencies share a sign.
  const write = (amount: Amount, code: string) =>
    formatMoney(amount, code) + (currency === changes.currencyBefore ? '' : ` ${code}`);
  const before = write(changes.totalBefore, changes.currencyBefore);
  const after = write(total, currency);
  return fill(before === after ? words.totalUnchanged : words.totalChanged, { before, after });
}

export function ChangeList({
  note,
  sentences,
  total,
}: {
  note: string | null;
  sentences: string[];
  total: string;
}) {
  return (
    <>
      {note && <Prose key={note} text={note} />}
      <ul>
        {sentences.map((sentence) => (
          <li>
            <LiveText text={sentence} />
          </li>
        ))}
      </ul>
      <strong key={total}>
        {/* A browser would break the line between a sign and its amount. */}
        {total.split(/([−+]\S+)/).map((part, at) => (at % 2 ? <span class="unbroken">{part}</span> : part))}
      </strong>
    </>
  );
}

export function ChangesNotice(props: Props) {
  const { changes, words } = props;
  const notice = useRef<HTMLDivElement>(null);
  // Taking the focus off the button also keeps a second Enter from confirming unread changes.
  useLayoutEffect(() => {
    notice.current?.focus({ preventScroll: true });
    notice.current?.scrollIntoView();
  }, [changes]);

  return (
    <div ref={notice} class="callout" role="alert" tabIndex={-1}>
      <h3>{words.proposalChanged}</h3>
      <ChangeList note={changes.note} sentences={changes.sentences} total={compareTotals(props)} />
    </div>
  );
}

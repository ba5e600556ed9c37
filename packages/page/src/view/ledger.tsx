import { ledgerRows, paymentRows, type PublicOffer, type Totals } from '@sales-proposal/core';
import type { WrittenDates } from '../page-data';
import type { Words } from '../words';
import { LiveText, UNTRANSLATED } from './live-text';
import { Updated } from './prose';

interface RowProps {
  kind?: string;
  label: string;
  note?: string | null;
  value: string;
}

const Row = ({ kind, label, note, value }: RowProps) => (
  <div class={kind}>
    <dt>
      <LiveText text={label} />
      {note && (
        <span key={note} class="muted">
          {` ${note}`}
        </span>
      )}
    </dt>
    <dd class="amount" {...UNTRANSLATED}>
      <LiveText text={value} />
    </dd>
  </div>
);

interface Props {
  offer: PublicOffer;
  totals: Totals;
}

export function Ledger({ offer, totals }: Props) {
  return (
    <dl class="ledger">
      {ledgerRows(offer, totals, offer.locale).map(({ kind, label, ...row }) => (
        <Row
          {...row}
          kind={`ledger-${kind}`}
          label={kind === 'total' ? `${label} · ${offer.currency}` : label}
        />
      ))}
    </dl>
  );
}

export const paymentsOf = (offer: PublicOffer, totals: Totals, dates: WrittenDates) =>
  paymentRows(offer, totals, offer.locale, (date) => dates[date] ?? date);

interface PaymentsProps extends Props {
  dates: WrittenDates;
  isUpdated?: boolean;
  words: Words;
}

export function Payments({ offer, totals, dates, isUpdated, words }: PaymentsProps) {
  const rows = paymentsOf(offer, totals, dates);
  if (rows.length === 0) return null;
  return (
    <section>
      <h2>
        {words.payments}
        <Updated when={isUpdated} words={words} />
      </h2>
      {offer.amendedTotal !== null && <p class="callout">{words.lessPaid}</p>}
      <dl class="ledger payments">
        {rows.map(({ label, when, value }) => (
          <Row label={label} note={when} value={value} />
        ))}
      </dl>
    </section>
  );
}

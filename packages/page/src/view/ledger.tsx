import { ledgerRows, type PublicOffer, type Totals } from '@sales-proposal/core';
import { LiveText, UNTRANSLATED } from './live-text';

export function Ledger({ offer, totals }: { offer: PublicOffer; totals: Totals }) {
  return (
    <dl class="ledger">
      {ledgerRows(offer, totals, offer.locale).map(({ kind, label, value }) => (
        <div key={kind + label} class={`ledger-${kind}`}>
          <dt>{kind === 'total' ? `${label} · ${offer.currency}` : label}</dt>
          <dd class="amount" {...UNTRANSLATED}>
            <LiveText text={value} />
          </dd>
        </div>
      ))}
    </dl>
  );
}

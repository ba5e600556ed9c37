import { ledgerRows, type Locale } from '@sales-proposal/core';
import { UNTRANSLATED } from './untranslated';

type Figures = Parameters<typeof ledgerRows>[0] & { locale: Locale };

export function Ledger({ figures }: { figures: Figures }) {
  return (
    <dl class="ledger">
      {ledgerRows(figures, figures.locale).map(({ kind, label, value }) => (
        <div key={kind} class={`ledger-${kind}`}>
          <dt>{kind === 'total' ? `${label} · ${figures.currency}` : label}</dt>
          <dd class="amount" {...UNTRANSLATED}>
            {value}
          </dd>
        </div>
      ))}
    </dl>
  );
}

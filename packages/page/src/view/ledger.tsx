import { ledgerRows, type Locale } from '@sales-proposal/core';
import { isolate } from '../words/fill';
import { LiveText, UNTRANSLATED } from './live-text';

type Figures = Parameters<typeof ledgerRows>[0] & { locale: Locale };

export function Ledger({ figures }: { figures: Figures }) {
  return (
    <dl class="ledger">
      {ledgerRows({ ...figures, taxLabel: isolate(figures.taxLabel) }, figures.locale).map(
        ({ kind, label, value }) => (
          <div key={kind + label} class={`ledger-${kind}`}>
            <dt>{kind === 'total' ? `${label} · ${figures.currency}` : label}</dt>
            <dd class="amount" {...UNTRANSLATED}>
              <LiveText text={value} />
            </dd>
          </div>
        ),
      )}
    </dl>
  );
}

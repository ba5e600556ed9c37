import { formatInstant, formatMoney, formatUnitPrice, type PublicAgreement } from '@sales-proposal/core';
import { RECORD_ID } from '../page-data';
import { Facts } from '../view/facts';
import { Ledger } from '../view/ledger';
import { NotesAndTerms } from '../view/notes-and-terms';
import type { Words } from '../words';

export function SignedRecord({ agreement, words }: { agreement: PublicAgreement; words: Words }) {
  const { offer, breakdown } = agreement;
  const { currency, locale, timeZone } = offer;
  return (
    <div id={RECORD_ID} class="record">
      {/* First, so that no page break can part the signer from what was signed. */}
      <Facts
        facts={[
          [words.issuedBy, agreement.businessName],
          [words.signedBy, agreement.signerName],
          [words.signedOn, formatInstant(agreement.signedAt, timeZone, locale, 'record')],
        ]}
      />
      <section>
        <h2>{words.signedServices}</h2>
        <ul>
          {breakdown.lines.map(({ line, quantity, amount }) => (
            <li class="line">
              {line.groupName && <p class="muted group-name">{line.groupName}</p>}
              <div class="line-head">
                <span class="line-name">{line.nameSnapshot}</span>
                <span class="amount">{formatMoney(amount, currency)}</span>
              </div>
              <p class="muted">{`${quantity} × ${formatUnitPrice(line.unitPrice, line.unitLabel, currency)}`}</p>
              {line.descriptionSnapshot && <p class="prose">{line.descriptionSnapshot}</p>}
            </li>
          ))}
        </ul>
        <Ledger offer={offer} totals={breakdown} />
      </section>
      <NotesAndTerms project={offer} words={words} />
      <button type="button" class="button quiet" data-print>
        {words.print}
      </button>
    </div>
  );
}

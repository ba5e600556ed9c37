import { formatInstant, formatMoney } from '@sales-proposal/core';
import type { SignedProposal } from '../../types';
import { RECORD_ID } from '../page-data';
import { Facts } from '../view/facts';
import { Ledger } from '../view/ledger';
import { unitPriceText } from '../view/line-row';
import { NotesAndTerms } from '../view/notes-and-terms';
import type { Words } from '../words';

export function SignedRecord({ signed, words }: { signed: SignedProposal; words: Words }) {
  const { agreement, selectedLinesJson: lines } = signed;
  const { currency, locale, timeZone } = agreement;
  return (
    <div id={RECORD_ID} class="record">
      {/* First, so that no page break can part the signer from what was signed. */}
      <Facts
        facts={[
          [words.issuedBy, agreement.businessName],
          [words.signedBy, signed.signerName],
          [words.signedOn, formatInstant(signed.signedAt, timeZone, locale, 'record')],
        ]}
      />
      <section>
        <h2>{words.signedServices}</h2>
        <ul>
          {lines.map((line) => (
            <li class="line">
              {line.groupName && <p class="muted group-name">{line.groupName}</p>}
              <div class="line-head">
                <span class="line-name">{line.nameSnapshot}</span>
                <span class="amount">{formatMoney(line.lineTotal, currency)}</span>
              </div>
              <p class="muted">{`${line.quantity} × ${unitPriceText(line, currency)}`}</p>
              {line.descriptionSnapshot && <p class="prose">{line.descriptionSnapshot}</p>}
            </li>
          ))}
        </ul>
        <Ledger figures={agreement} />
      </section>
      <NotesAndTerms project={agreement} words={words} />
      <button type="button" class="button quiet" data-print>
        {words.print}
      </button>
    </div>
  );
}

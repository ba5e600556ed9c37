import {
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  lineInWords,
  type PricedLine,
  type PublicOffer,
  sectionsOf,
} from '@sales-proposal/core';
import type { SignedPage } from '../../types';
import { RECORD_ID, writeDates } from '../page-data';
import { Ledger, Payments, paymentsOf } from '../view/ledger';
import { Prose, PROSE_FIELDS, ProseSection } from '../view/prose';
import type { Words } from '../words';
import { Facts } from './facts';
import { HowToPay } from './how-to-pay';

function SignedLine({ priced, offer }: { priced: PricedLine; offer: PublicOffer }) {
  const { groupName, section, nameSnapshot, descriptionSnapshot } = priced.line;
  const arithmetic = lineInWords(priced, offer, offer.locale);
  return (
    <li class="signed-line">
      {groupName && groupName !== section && <p class="muted group-name">{groupName}</p>}
      <div>
        <span class="line-name">{nameSnapshot}</span>
        <span class="amount">{formatMoney(priced.amount, offer.currency)}</span>
      </div>
      {arithmetic && <p class="muted">{arithmetic}</p>}
      {descriptionSnapshot && <Prose text={descriptionSnapshot} ticked />}
    </li>
  );
}

interface Props extends Omit<SignedPage, 'brand'> {
  words: Words;
}

export function SignedRecord({ agreement, paymentDetails, number, words }: Props) {
  const { offer, breakdown, selection } = agreement;
  const { currency, locale, timeZone, eventDate, headcount } = offer;
  const dates = writeDates(offer, breakdown, formatDate);
  const reference = number ? formatNumber(number) : null;
  const sections = sectionsOf(breakdown.lines, currency);
  const [due = { value: formatMoney(breakdown.total, currency) }] = paymentsOf(offer, breakdown, dates);
  return (
    <div id={RECORD_ID} class="column layout record">
      <div class="side next-steps">
        {paymentDetails && (
          <HowToPay details={paymentDetails} due={due} reference={reference} words={words} />
        )}
        <button type="button" class="button quiet" data-print>
          {words.print}
        </button>
      </div>
      {/* Before the lines, so that no page break can part the signer from what was signed. */}
      <Facts
        facts={[
          [words.proposal, reference],
          [words.issuedBy, agreement.businessName],
          [words.signedBy, agreement.signerName],
          [words.signedOn, formatInstant(agreement.signedAt, timeZone, locale, 'record')],
          [words.eventDate, eventDate && formatDate(eventDate, locale)],
          [words.location, offer.location],
          [headcount?.label ?? '', headcount && String(selection.headcount)],
        ]}
      />
      <section>
        <h2>{words.signedServices}</h2>
        {sections.map(({ name, subtotal, lines }, position) => (
          <>
            {(name !== null || sections.length > 1) && (
              <div class="section-head">
                <h3>{name ?? (position > 0 ? words.otherServices : words.services)}</h3>
                {sections.length > 1 && <p class="muted amount">{formatMoney(subtotal, currency)}</p>}
              </div>
            )}
            <ul>
              {lines.map((priced) => (
                <SignedLine priced={priced} offer={offer} />
              ))}
            </ul>
          </>
        ))}
        <Ledger offer={offer} totals={breakdown} />
      </section>
      <Payments offer={offer} totals={breakdown} dates={dates} words={words} />
      {PROSE_FIELDS.map((field) => (
        <ProseSection heading={words[field]} text={offer[field]} words={words} />
      ))}
    </div>
  );
}

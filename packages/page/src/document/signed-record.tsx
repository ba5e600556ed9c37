import {
  fill,
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  joinParts,
  lineInWords,
  type PricedLine,
  type PublicOffer,
  sectionsOf,
} from '@sales-proposal/core';
import type { SignedPage } from '../../types';
import { pdfPathOf, RECORD_ID, writeDates } from '../page-data';
import { versionOf } from '../view/cover';
import { Ledger, Payments, paymentsOf } from '../view/ledger';
import { PdfLink } from '../view/pdf-link';
import { Prose, PROSE_FIELDS, ProseSection } from '../view/prose';
import type { DocumentWords } from '../words';
import { ChatButton } from './contact';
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

interface Props extends SignedPage {
  url: string;
  words: DocumentWords;
}

export function SignedRecord(props: Props) {
  const { brand, agreement, paymentDetails, number, version = 1, isAmended, url, words } = props;
  const { offer, breakdown, selection } = agreement;
  const { currency, locale, timeZone, eventDate, headcount } = offer;
  const dates = writeDates(offer, breakdown, formatDate);
  const reference = number ? formatNumber(number) : null;
  const sections = sectionsOf(breakdown.lines, currency);
  const total = formatMoney(breakdown.total, currency);
  const [due = { value: total }] = paymentsOf(offer, breakdown, dates);
  const news = fill(words.signedChat, {
    reference: joinParts([reference, offer.title]),
    total,
    name: agreement.signerName,
    url,
  });
  return (
    <div id={RECORD_ID} class="column layout record">
      <div class="side next-steps">
        {isAmended && <p class="callout">{words.amendedLater}</p>}
        {!isAmended && paymentDetails && (
          <HowToPay
            details={paymentDetails}
            due={due}
            reference={reference}
            isAmendment={offer.amendedTotal !== null}
            words={words}
          />
        )}
        {!isAmended && <ChatButton brand={brand} message={news} words={words} />}
        <PdfLink path={pdfPathOf(url)} label={words.downloadPdf} />
      </div>
      {/* Before the lines, so that no page break can part the signer from what was signed. */}
      <Facts
        facts={[
          [words.proposal, joinParts([reference, versionOf(version, words)])],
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

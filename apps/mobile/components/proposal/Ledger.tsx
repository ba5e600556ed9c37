import {
  formatDate,
  formatMoney,
  ledgerRows,
  lineInWords,
  paymentRows,
  price,
  type PricedLine,
  type Proposal,
  type PublicOffer,
  sectionsOf,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { Fragment } from 'react';
import { describeMargin } from '@/components/pricing/describe-margin';
import { Card, Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { currentLocale } from '@/lib/i18n';

function PricedLines({ lines, offer, tone }: { lines: PricedLine[]; offer: PublicOffer; tone?: Tone }) {
  return lines.map((priced) => (
    <LedgerLine
      key={priced.line.id}
      tone={tone}
      label={priced.line.nameSnapshot}
      detail={lineInWords(priced, offer, currentLocale()) ?? undefined}
      value={formatMoney(priced.amount, offer.currency)}
    />
  ));
}

/** The chosen lines by section, and the figures that they add up to. */
function ChosenLines({
  offer,
  proposal: { breakdown, selection },
}: {
  offer: PublicOffer;
  proposal: Proposal;
}) {
  const chosen = breakdown.lines.filter(({ selected }) => selected);
  const sections = sectionsOf(chosen, offer.currency);
  return (
    <Card>
      {offer.headcount && (
        <>
          <LedgerLine
            label={offer.headcount.label}
            value={String(selection.headcount ?? offer.headcount.value)}
          />
          <Hairline />
        </>
      )}
      {sections.map(({ name, subtotal, lines }) => (
        <Fragment key={name}>
          {(name !== null || sections.length > 1) && (
            <Text variant="label">{`${name ?? t('sections.unnamed')} · ${formatMoney(subtotal, offer.currency)}`}</Text>
          )}
          <PricedLines lines={lines} offer={offer} />
          <Hairline />
        </Fragment>
      ))}
      {ledgerRows(offer, breakdown, currentLocale())
        .filter(({ kind }) => kind !== 'deposit')
        .map(({ kind, label, note, value }, index) => (
          <LedgerLine
            key={index}
            label={label}
            detail={note}
            value={value}
            strong={kind === 'total'}
            tone={kind === 'total' ? 'text' : 'secondary'}
          />
        ))}
    </Card>
  );
}

/** A proposal's services, figures and payments, as the client has chosen or signed them, and what only the provider sees. */
export function Ledger({ proposal }: { proposal: Proposal }) {
  const { agreement, breakdown } = proposal;
  const offer = agreement?.offer ?? proposal.offer;
  // An agreement holds neither the lines that were passed over nor any cost.
  const whole = price(proposal.offer, proposal.selection);
  const passedOver = whole.lines.filter(({ selected }) => !selected);
  const margin = describeMargin(proposal.offer, whole);
  const payments = paymentRows(offer, breakdown, currentLocale(), formatDate);
  const { privateNotes } = proposal.offer;
  return (
    <>
      <Section title={t(agreement ? 'proposal.finalSelection' : 'wizard.services')}>
        <ChosenLines offer={offer} proposal={proposal} />
      </Section>
      {payments.length > 0 && (
        <Section title={t('pricing.payments')}>
          <Card>
            {payments.map(({ label, when, value }, index) => (
              <LedgerLine key={index} label={label} detail={when ?? undefined} value={value} />
            ))}
          </Card>
        </Section>
      )}
      {passedOver.length > 0 && (
        <Section title={t('proposal.notChosen')}>
          <Card>
            <PricedLines lines={passedOver} offer={offer} tone="secondary" />
          </Card>
        </Section>
      )}
      {(margin ?? privateNotes) && (
        <Section title={t('pricing.private')}>
          <Card>
            {margin && (
              <>
                <Text variant="figure" tone={margin.tone}>
                  {margin.headline}
                </Text>
                <Text variant="small">{margin.detail}</Text>
              </>
            )}
            {margin && privateNotes && <Hairline />}
            {privateNotes && <Text selectable>{privateNotes}</Text>}
          </Card>
        </Section>
      )}
    </>
  );
}

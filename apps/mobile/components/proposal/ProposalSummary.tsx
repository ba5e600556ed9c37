import { formatDate, type Proposal } from '@sales-proposal/core';
import { useTranslation } from 'react-i18next';
import { BigAmount } from '@/components/ui/BigAmount';
import { Card, Hairline, HeroCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { currentLocale } from '@/lib/i18n';

export function ProposalSummary({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { status, offer } = proposal;
  const { currency } = offer;
  const figure = status === 'authorised' ? 'signedTotal' : status === 'viewed' ? 'chosenTotal' : 'total';
  return (
    <>
      <Column gap={6}>
        <Row>
          <StatusChip status={status} />
        </Row>
        <Text variant="title" role="heading" aria-level={2}>
          {offer.title || t('proposal.untitled')}
        </Text>
        <Text tone="secondary">{[offer.clientName, offer.clientCompany].filter(Boolean).join(' · ')}</Text>
      </Column>
      <HeroCard>
        <Column>
          <Text variant="label">{`${t(`proposal.${figure}`)} · ${currency}`}</Text>
          <BigAmount amount={proposal.breakdown.total} currency={currency} />
        </Column>
        {!proposal.authorisedAt && !proposal.cancelledAt && (
          <>
            <Hairline />
            <Text variant="small">
              {t('proposal.validUntil', { date: formatDate(offer.validUntil, currentLocale()) })}
            </Text>
          </>
        )}
      </HeroCard>
    </>
  );
}

export function ProposalFacts({ proposal: { offer, url } }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const facts: [IconName, string | null][] = [
    ['calendar', offer.eventDate && formatDate(offer.eventDate, currentLocale(), 'full')],
    ['map-pin', offer.location],
    ['mail', offer.clientEmail],
    ['phone', offer.clientPhone],
    ['message-square', offer.notes],
    ['file-text', offer.terms],
    ['link', url],
  ];
  const known = facts.filter(([, text]) => text);
  if (known.length === 0) return null;
  return (
    <Section title={t('proposal.details')}>
      <Card>
        {known.map(([icon, text]) => (
          <Row key={icon} gap={10}>
            <Icon name={icon} size={16} tone="secondary" />
            <Text selectable>{text}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

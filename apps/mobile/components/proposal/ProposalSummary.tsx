import { formatDate, formatMoney, joinParts, type Proposal, sameAmount } from '@sales-proposal/core';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { BigAmount } from '@/components/ui/BigAmount';
import { Card, HeroCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/use-stack';
import { currentLocale } from '@/lib/i18n';
import type { Deal } from '@/lib/proposals/deal';
import { versionName, VersionStatus } from './Versions';

export function ProposalSummary({ proposal, deal }: { proposal: Proposal; deal: Deal }) {
  const navigation = useStack();
  const { id, status, offer, selection } = proposal;
  const { currency, headcount } = offer;
  const figure = status === 'authorised' ? 'signedTotal' : status === 'viewed' ? 'chosenTotal' : 'total';
  const before = deal.versions.find((version) => version.id === (offer.amends ?? offer.replaces));
  const about = joinParts([
    offer.clientName,
    offer.clientCompany,
    offer.eventDate && formatDate(offer.eventDate, currentLocale(), 'short'),
    headcount && `${selection.headcount ?? headcount.value}\u00a0${headcount.label}`,
  ]);
  const notes = compact([
    before &&
      !sameAmount(before.breakdown.total, proposal.breakdown.total) &&
      t(before.authorisedAt ? 'deal.wasSigned' : 'deal.was', {
        version: before.version,
        amount: formatMoney(before.breakdown.total, currency),
      }),
    !proposal.authorisedAt &&
      !proposal.cancelledAt &&
      t('proposal.validUntil', { date: formatDate(offer.validUntil, currentLocale()) }),
  ]);
  return (
    <>
      <Row gap={10}>
        <Column grow gap={6}>
          <Row wrap>
            <VersionStatus proposal={proposal} />
            {deal.versions.some((version) => version.id !== id) && (
              <Text variant="label">{versionName(proposal)}</Text>
            )}
          </Row>
          <Text variant="title" role="heading" aria-level={2}>
            {offer.title || t('proposal.untitled')}
          </Text>
          <Text tone="secondary">{about}</Text>
        </Column>
        {offer.clientName !== '' && (
          <IconButton
            icon="user"
            label={t('deal.client')}
            onPress={() => navigation.navigate('Client', { id })}
          />
        )}
      </Row>
      <HeroCard>
        <Column>
          <Text variant="label">{`${t(`proposal.${figure}`)} · ${currency}`}</Text>
          <BigAmount amount={proposal.breakdown.total} currency={currency} />
          {notes.map((note) => (
            <Text key={note} variant="small">
              {note}
            </Text>
          ))}
        </Column>
      </HeroCard>
    </>
  );
}

export function ProposalFacts({ proposal: { offer, url } }: { proposal: Proposal }) {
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

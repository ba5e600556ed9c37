import { blankOffer, formatMoney, joinParts } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { ProposalRow } from '@/components/dashboard/ProposalRow';
import { BigAmount } from '@/components/ui/BigAmount';
import { CardSlice, HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopBar } from '@/components/ui/Headers';
import { Pending } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/hooks/dashboard';
import { usePaging } from '@/hooks/use-paging';
import type { ClientTotals } from '@/lib/database/clients';
import type { Client } from '@/lib/proposals/clients';
import { useProvider, workspace } from '@/stores/account';
import { addDraft } from '@/stores/proposals';

function Heading({ client, totals: { deals, won, totals } }: { client: Client; totals: ClientTotals }) {
  const { currency } = useProvider();
  const lead = totals.find((each) => each.currency === currency) ?? totals[0] ?? { currency, total: '0' };
  const contacts = joinParts([client.clientCompany, client.clientPhone, client.clientEmail]);
  return (
    <Column gap={14} style={styles.heading}>
      <Column gap={2}>
        <Text variant="title" role="heading" aria-level={2}>
          {client.clientName}
        </Text>
        {contacts !== '' && (
          <Text variant="small" selectable>
            {contacts}
          </Text>
        )}
      </Column>
      <HeroCard>
        <Text variant="label">{`${t('clients.won')} · ${lead.currency}`}</Text>
        <BigAmount amount={lead.total} currency={lead.currency} />
        {totals
          .filter((other) => other !== lead)
          .map((other) => (
            <Text key={other.currency} variant="mono">
              {`${formatMoney(other.total, other.currency)} ${other.currency}`}
            </Text>
          ))}
        <Text variant="small">{t('clients.signedOf', { won, count: deals })}</Text>
      </HeroCard>
      <Section title={t('clients.proposals')} />
    </Column>
  );
}

export function ClientScreen({ route, navigation }: ScreenProps<'Client'>) {
  const provider = useProvider();
  const { limit, moreAfter } = usePaging(route.params.id);
  const query = useClient(route.params.id, limit);
  const found = query.data;

  const startProposal = async (client: Client) =>
    navigation.push('Wizard', {
      id: await addDraft({ ...blankOffer(provider, workspace().now()), ...client }),
    });

  return (
    <Screen
      footer={
        found && (
          <PillButton
            icon="plus"
            label={t('clients.newProposal')}
            onPress={() => startProposal(found.client)}
          />
        )
      }
    >
      <TopBar title={t('clients.one')} />
      <ScreenList
        data={found?.rows}
        ListHeaderComponent={found ? <Heading client={found.client} totals={found.totals} /> : null}
        ListEmptyComponent={
          found === undefined ? (
            <Pending query={query} heights={[50, 140, 220]} />
          ) : (
            <EmptyState icon="user" title={t('dashboard.noMatch')} text={t('clients.gone')} />
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index + 1 === found?.rows.length}>
            <ProposalRow row={item} now={found?.now} />
            {moreAfter(index, query)}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 8 } });

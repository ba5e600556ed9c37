import type { Status } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RecoveryCodeOffer } from '@/components/account/RecoveryCodeOffer';
import { ComingUp, FoundClients, NeedsYou } from '@/components/dashboard/Glimpses';
import { ListHeading } from '@/components/dashboard/ListHeading';
import { MoneyHero } from '@/components/dashboard/MoneyHero';
import { NotificationsBanner } from '@/components/dashboard/NotificationsBanner';
import { PeriodChip } from '@/components/dashboard/PeriodChip';
import { ProposalRow } from '@/components/dashboard/ProposalRow';
import { SetupChecklist } from '@/components/dashboard/SetupChecklist';
import { StatusCards } from '@/components/dashboard/StatusCards';
import { NewsCard } from '@/components/feedback/NewsCard';
import { RecoveryNotice } from '@/components/sync/RecoveryNotice';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LargeTitle } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenHead, ScreenList } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { useOverview, useProposalList } from '@/hooks/dashboard';
import { usePaging } from '@/hooks/use-paging';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useStack } from '@/hooks/use-stack';
import { useProvider } from '@/stores/account';
import { usePeriod } from '@/stores/dashboard';
import { syncNow } from '@/stores/sync';

const Notices = memo(function Notices({ hasSent, isSearching }: { hasSent: boolean; isSearching: boolean }) {
  return (
    <>
      <SyncNotice />
      <RecoveryNotice />
      <NotificationsBanner mayAsk={hasSent} />
      <NewsCard />
      {hasSent && !isSearching && <RecoveryCodeOffer />}
    </>
  );
});

export function DashboardScreen() {
  const navigation = useStack();
  const { businessName } = useProvider();
  const period = usePeriod((state) => state.period);
  const refresh = useSingleFlight(syncNow);
  const [status, setStatus] = useState<Status | null>(null);
  // Null while its field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const filter = { period, status, search: search ?? '' };
  const { limit, moreAfter } = usePaging(JSON.stringify(filter));

  const overviewQuery = useOverview(period);
  const listQuery = useProposalList(filter, limit);
  const overview = overviewQuery.data;
  const list = overview?.hasProposals ? listQuery.data : undefined;
  const startProposal = () => navigation.navigate('Wizard', { id: randomUUID() });

  const header = (
    <Column gap={12} style={styles.header}>
      <Notices hasSent={Boolean(overview?.figures.sentCount)} isSearching={search !== null} />
      {!overview && <Pending query={overviewQuery} heights={[180, 140, 220]} />}
      {overview?.hasProposals === false && <SetupChecklist onNewProposal={startProposal} />}
      {overview?.hasProposals && (
        <>
          {search === null && (
            <>
              <MoneyHero figures={overview.figures} />
              <StatusCards tally={overview.figures} selected={status} onSelect={setStatus} />
              {!status && <NeedsYou needs={overview.needs} today={overview.today} />}
              {!status && <ComingUp rows={overview.comingUp} />}
            </>
          )}
          {search !== null && list && <FoundClients rows={list.clients} />}
          <ListHeading
            tally={overview.figures}
            filter={filter}
            withAgenda={search === null && overview.hasAgenda && overview.comingUp.length === 0}
            onSelect={setStatus}
          />
          {!list && <Pending query={listQuery} heights={[220]} />}
        </>
      )}
    </Column>
  );

  return (
    <Screen floating={<PillButton icon="plus" label={t('dashboard.newProposal')} onPress={startProposal} />}>
      <LargeTitle overline={businessName} title={t('dashboard.title')}>
        {overview?.hasProposals && (
          <>
            <PeriodChip />
            <IconButton
              icon={search === null ? 'search' : 'x'}
              label={t(search === null ? 'common.search' : 'dashboard.closeSearch')}
              onPress={() => setSearch(search === null ? '' : null)}
            />
          </>
        )}
      </LargeTitle>
      {search !== null && (
        <ScreenHead>
          <SearchField autoFocus label={t('dashboard.search')} value={search} onChangeText={setSearch} />
        </ScreenHead>
      )}
      <ScreenList
        data={list?.rows}
        resultsFor={JSON.stringify([period, search])}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        ListHeaderComponent={header}
        ListEmptyComponent={
          list && <EmptyState icon="inbox" title={t('dashboard.noMatch')} text={t('dashboard.noMatchText')} />
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index + 1 === list?.rows.length}>
            <ProposalRow row={item} now={list?.now} />
            {moreAfter(index, listQuery)}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 4 } });

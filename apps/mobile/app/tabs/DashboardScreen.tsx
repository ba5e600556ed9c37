import { useIsFocused } from '@react-navigation/native';
import type { Status } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FollowUps } from '@/components/dashboard/FollowUps';
import { ListHeading } from '@/components/dashboard/ListHeading';
import { MoneyHero } from '@/components/dashboard/MoneyHero';
import { NotificationsBanner } from '@/components/dashboard/NotificationsBanner';
import { PeriodChip } from '@/components/dashboard/PeriodChip';
import { ProposalRow } from '@/components/dashboard/ProposalRow';
import { SetupChecklist } from '@/components/dashboard/SetupChecklist';
import { StatusCards } from '@/components/dashboard/StatusCards';
import { NewsCard } from '@/components/feedback/NewsCard';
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
import { WhenDrawn } from '@/components/ui/WhenDrawn';
import { useFigures, useProposalList } from '@/hooks/queries';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useStack } from '@/hooks/use-stack';
import { formatAgo } from '@/lib/relative-time';
import { useProvider } from '@/stores/account';
import { usePeriod } from '@/stores/dashboard';
import { syncNow } from '@/stores/sync';

/** What is in sight is drawn first, and the rest follows a page at a time. */
const FIRST_SCREENFUL = 9;
const PAGE = 30;

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useStack();
  const { businessName, timeZone } = useProvider();
  const period = usePeriod((state) => state.period);
  const refresh = useSingleFlight(syncNow);
  // `search` is null while its field is closed.
  const [{ status, search, limit }, setView] = useState({
    status: null as Status | null,
    search: null as string | null,
    limit: FIRST_SCREENFUL,
  });
  const setStatus = (next: Status | null) => setView({ status: next, search, limit: FIRST_SCREENFUL });
  const setSearch = (next: string | null) => setView({ status, search: next, limit: FIRST_SCREENFUL });

  const filter = { period, status, search: search ?? '' };
  const figuresQuery = useFigures(period);
  const listQuery = useProposalList(filter, limit, useIsFocused());
  const figures = figuresQuery.data;
  const list = figures?.hasProposals ? listQuery.data : undefined;
  const startProposal = () => navigation.navigate('Wizard', { id: randomUUID() });

  const header = (
    <Column gap={12} style={styles.header}>
      <SyncNotice />
      <NotificationsBanner mayAsk={Boolean(figures?.sentCount)} />
      <NewsCard />
      {!figures && <Pending query={figuresQuery} heights={[180, 140, 220]} />}
      {figures?.hasProposals === false && <SetupChecklist onNewProposal={startProposal} />}
      {figures?.hasProposals && search === null && (
        <>
          <MoneyHero figures={figures} />
          <StatusCards tally={figures} selected={status} onSelect={setStatus} />
          {!status && <FollowUps entries={figures.followUps} today={figures.today} />}
        </>
      )}
      {figures?.hasProposals && <ListHeading tally={figures} filter={filter} onSelect={setStatus} />}
      {figures?.hasProposals && !list && <Pending query={listQuery} heights={[220]} />}
    </Column>
  );

  return (
    <Screen floating={<PillButton icon="plus" label={t('dashboard.newProposal')} onPress={startProposal} />}>
      <LargeTitle overline={businessName} title={t('dashboard.title')}>
        {figures?.hasProposals && (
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
            <ProposalRow
              row={item}
              ago={formatAgo(item.activityAt, list?.now ?? item.activityAt, timeZone)}
            />
            {index + 1 === limit && !listQuery.isPlaceholderData && (
              <WhenDrawn onDrawn={() => setView({ status, search, limit: limit + PAGE })} />
            )}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 4 } });

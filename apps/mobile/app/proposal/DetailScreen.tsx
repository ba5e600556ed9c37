import {
  allowedActions,
  formatNumber,
  type Proposal,
  type ProposalAction,
  whyNotNext,
} from '@sales-proposal/core';
import { t } from 'i18next';
import type { ScreenProps } from '@/app/routes';
import { waysOn } from '@/components/proposal/deal-actions';
import { DealNotice } from '@/components/proposal/DealNotice';
import { Ledger } from '@/components/proposal/Ledger';
import { actionItem, openProposalMenu } from '@/components/proposal/proposal-actions';
import { ProposalNotices } from '@/components/proposal/ProposalNotices';
import { ProposalFacts, ProposalSummary } from '@/components/proposal/ProposalSummary';
import { WaitingReply } from '@/components/proposal/Reply';
import { SignatureCard } from '@/components/proposal/SignatureCard';
import { Timeline } from '@/components/proposal/Timeline';
import { Versions } from '@/components/proposal/Versions';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopBar } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Column, Row } from '@/components/ui/Stack';
import { useDeal } from '@/hooks/deal';
import { useProposal } from '@/hooks/queries';
import { useStack } from '@/hooks/use-stack';
import type { Deal } from '@/lib/proposals/deal';
import { sharePdf } from '@/stores/proposals';

const TABS = ['activity', 'services', 'versions'] as const;

/** The first of these that a proposal allows is the way to change it. The menu has the rest. */
const WAYS_TO_CHANGE: ProposalAction[] = ['edit', 'revise', 'amend'];

function QuickActions({ proposal }: { proposal: Proposal }) {
  const navigation = useStack();
  const [, ...others] = allowedActions(proposal);
  const chip = (name?: ProposalAction) =>
    name &&
    others.includes(name) && <Chip slow={name === 'extend'} {...actionItem(name, proposal, navigation)} />;
  return (
    <Row wrap>
      {chip(WAYS_TO_CHANGE.find((name) => others.includes(name)))}
      {chip('extend')}
      <Chip slow icon="file-text" label={t('deal.pdf')} onPress={() => sharePdf(proposal)} />
      {others.includes('openPage') ? (
        <Chip
          {...actionItem('openPage', proposal, navigation)}
          label={t('deal.page')}
          aria-label={t('actions.openPage')}
        />
      ) : (
        chip('duplicate')
      )}
    </Row>
  );
}

function MainActions({ proposal, deal }: { proposal: Proposal; deal: Deal }) {
  const navigation = useStack();
  if (!proposal.sentAt && !proposal.cancelledAt && whyNotNext(proposal.offer, deal.versions))
    return (
      <Column gap={10}>
        {waysOn(proposal, deal, navigation).map(({ label, onPress }, index) => (
          <PillButton key={label} kind={index === 0 ? 'main' : 'quiet'} label={label} onPress={onPress} />
        ))}
      </Column>
    );
  const [main = 'duplicate', ...others] = allowedActions(proposal);
  const item = (name: ProposalAction) => ({ ...actionItem(name, proposal, navigation), icon: undefined });
  return (
    <ButtonPair>
      {others.includes('copyLink') && <PillButton kind="quiet" {...item('copyLink')} />}
      <PillButton {...item(main)} />
    </ButtonPair>
  );
}

export function DetailScreen({ route: { params }, navigation }: ScreenProps<'Detail'>) {
  const { id } = params;
  const query = useProposal(id);
  const proposal = query.isPlaceholderData ? undefined : query.data;
  const deal = useDeal(id);

  if (!proposal || !deal) {
    return (
      <Screen>
        <TopBar title={t('proposal.title')} />
        <ScreenScroll>
          {proposal === null ? (
            <EmptyState icon="file" title={t('proposal.gone')} text={t('proposal.goneText')} />
          ) : (
            <Pending query={query} heights={[80, 150, 220]} />
          )}
        </ScreenScroll>
      </Screen>
    );
  }

  const tabs = TABS.filter((name) => name !== 'versions' || deal.versions.length > 0);
  // A draft has no activity to speak of.
  const tab = tabs.find((name) => name === params.tab) ?? (proposal.sentAt ? 'activity' : 'services');
  const number = deal.versions[0]?.number;

  return (
    <Screen footer={<MainActions proposal={proposal} deal={deal} />}>
      <TopBar title={number ? t('deal.title', { number: formatNumber(number) }) : t('proposal.title')}>
        <IconButton
          icon="more-horizontal"
          label={t('common.moreActions')}
          onPress={() => openProposalMenu(id, navigation)}
        />
      </TopBar>
      <ScreenScroll key={id}>
        <ProposalNotices proposal={proposal} />
        <DealNotice proposal={proposal} deal={deal} />
        <ProposalSummary proposal={proposal} deal={deal} />
        <QuickActions proposal={proposal} />
        <WaitingReply proposal={proposal} />
        <SegmentedTabs
          options={tabs.map((value) => ({ value, label: t(`deal.${value}`) }))}
          value={tab}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
        {tab === 'activity' && (
          <>
            {proposal.agreement && <SignatureCard agreement={proposal.agreement} />}
            <Timeline proposal={proposal} deal={deal} />
          </>
        )}
        {tab === 'services' && <Ledger proposal={proposal} />}
        {tab === 'versions' ? (
          <Versions deal={deal} shownId={id} />
        ) : (
          <AfterFirstFrame>
            <ProposalFacts proposal={proposal} />
          </AfterFirstFrame>
        )}
      </ScreenScroll>
    </Screen>
  );
}

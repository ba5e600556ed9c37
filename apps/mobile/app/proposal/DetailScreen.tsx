import { allowedActions, type ProposalAction } from '@sales-proposal/core';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Ledger } from '@/components/proposal/Ledger';
import { actionItem, openProposalMenu } from '@/components/proposal/proposal-actions';
import { ProposalNotices } from '@/components/proposal/ProposalNotices';
import { ProposalFacts, ProposalSummary } from '@/components/proposal/ProposalSummary';
import { SignatureCard } from '@/components/proposal/SignatureCard';
import { Timeline } from '@/components/proposal/Timeline';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopBar } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useProposal } from '@/hooks/queries';

/** Cancel and Delete are in the menu only. */
const IN_SIGHT: ProposalAction[] = ['edit', 'openPage', 'duplicate'];

export function DetailScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Detail'>) {
  const { t } = useTranslation();
  const query = useProposal(id);
  const proposal = query.isPlaceholderData ? undefined : query.data;

  if (!proposal) {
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

  const [main = 'duplicate', ...others] = allowedActions(proposal);
  const item = (name: ProposalAction) => actionItem(name, proposal, navigation);
  const { agreement } = proposal;

  return (
    <Screen
      footer={
        <ButtonPair>
          {others.includes('copyLink') && <PillButton kind="quiet" {...item('copyLink')} icon={undefined} />}
          <PillButton {...item(main)} icon={undefined} />
        </ButtonPair>
      }
    >
      <TopBar title={t('proposal.title')}>
        <IconButton
          icon="more-horizontal"
          label={t('common.moreActions')}
          onPress={() => openProposalMenu(id, navigation)}
        />
      </TopBar>
      <ScreenScroll key={id}>
        <ProposalNotices proposal={proposal} />
        <ProposalSummary proposal={proposal} />
        <Row wrap>
          {IN_SIGHT.filter((name) => others.includes(name)).map((name) => (
            <Chip key={name} {...item(name)} />
          ))}
        </Row>
        {agreement && <SignatureCard agreement={agreement} />}
        <Ledger proposal={proposal} />
        <Section title={t('timeline.title')}>
          <Timeline proposal={proposal} />
        </Section>
        <ProposalFacts proposal={proposal} />
      </ScreenScroll>
    </Screen>
  );
}

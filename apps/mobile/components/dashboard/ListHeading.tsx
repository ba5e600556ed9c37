import { type Dashboard, type Status, STATUSES } from '@sales-proposal/core';
import { t } from 'i18next';
import { showMenu } from '@/components/sheets/menu';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useStack } from '@/hooks/use-stack';
import { exportProposals, type ProposalFilter } from '@/stores/dashboard';

interface Props {
  tally: Dashboard;
  filter: ProposalFilter;
  /** Leads to the agenda, where no section above does. */
  withAgenda: boolean;
  onSelect: (status: Status | null) => void;
}

export function ListHeading({ tally, filter, withAgenda, onSelect }: Props) {
  const navigation = useStack();
  const nameOf = (status: Status | null) => (status ? t(`status.${status}`) : t('dashboard.allStatuses'));

  const chooseStatus = () =>
    showMenu(
      { title: t('columns.status') },
      [null, ...STATUSES].map((status) => ({
        // The counts know nothing of a search.
        label:
          status && !filter.search ? `${nameOf(status)} · ${tally.statuses[status].count}` : nameOf(status),
        selected: status === filter.status,
        onPress: () => onSelect(status),
      })),
    );

  const tools = (
    <Row gap={2}>
      <Chip
        opensSheet
        label={nameOf(filter.status)}
        aria-label={`${t('columns.status')}: ${nameOf(filter.status)}`}
        onPress={chooseStatus}
      />
      {withAgenda && (
        <IconButton icon="calendar" label={t('agenda.title')} onPress={() => navigation.navigate('Agenda')} />
      )}
      <IconButton icon="upload" label={t('common.exportCsv')} onPress={() => exportProposals(filter)} />
    </Row>
  );
  return <Section title={t(filter.search ? 'dashboard.results' : 'dashboard.recent')} aside={tools} />;
}

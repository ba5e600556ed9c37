import {
  type Amount,
  formatDate,
  formatMoney,
  formatNumber,
  type Instant,
  joinParts,
} from '@sales-proposal/core';
import { memo } from 'react';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { openProposalMenu } from '@/components/proposal/proposal-actions';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useStack } from '@/hooks/use-stack';
import type { ListedProposal } from '@/lib/database/proposal-list';
import { currentLocale } from '@/lib/i18n';
import { formatAgo } from '@/lib/relative-time';
import { useProvider } from '@/stores/account';

/** Any currency but the main one is named, since many share a sign. */
export const amountIn = (amount: Amount, currency: string, main: string) =>
  formatMoney(amount, currency) + (currency === main ? '' : ` ${currency}`);

function referenceOf({ number, version, follows }: ListedProposal) {
  if (number === null) return follows && t(`dashboard.${follows}`);
  return formatNumber(number) + (version > 1 ? ` v${version}` : '');
}

interface Props {
  row: ListedProposal;
  /** When the list was read. */
  now: Instant | undefined;
}

export const ProposalRow = memo(function ProposalRow({ row, now = row.activityAt }: Props) {
  const navigation = useStack();
  const { id, currency, status } = row;
  const title = row.title || t('proposal.untitled');
  const provider = useProvider();
  const amount = amountIn(row.total, currency, provider.currency);
  const ago = formatAgo(row.activityAt, now, provider.timeZone);
  const day = row.eventDate && formatDate(row.eventDate, currentLocale(), 'short').replace(/ /g, '\u00a0');
  const lines = [
    joinParts([row.clientName, day]),
    joinParts([referenceOf(row), t(`activity.${row.activity}`), ago]),
  ];
  const state = row.rivalId ? 'twoVersions' : row.syncMark;
  const mark = state ?? (row.hasUnfinishedEdit ? 'unfinished' : row.isDateTaken ? 'dateTaken' : null);
  const openMenu = () => openProposalMenu(id, navigation);

  return (
    <Row gap={0}>
      <ListRow
        title={title}
        detail={lines.join('\n').trim()}
        style={styles.row}
        onPress={() => navigation.navigate(status === 'draft' && !row.rivalId ? 'Wizard' : 'Detail', { id })}
        onLongPress={openMenu}
        value={
          <>
            <Text variant="mono">{amount}</Text>
            <StatusChip status={status} />
            {mark && (
              <Text variant="small" tone={mark === 'refused' ? 'error' : 'expired'}>
                {t(`dashboard.${mark}`)}
              </Text>
            )}
          </>
        }
      />
      <IconButton
        kind="bare"
        icon="more-vertical"
        label={t('common.actionsFor', { name: title })}
        style={styles.menu}
        onPress={openMenu}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, paddingLeft: GUTTER },
  menu: { marginLeft: -2, marginRight: -4 },
});

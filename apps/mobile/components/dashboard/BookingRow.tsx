import { formatDate, joinParts } from '@sales-proposal/core';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER } from '@/constants/theme';
import { useStack } from '@/hooks/use-stack';
import type { Booking } from '@/lib/database/agenda';
import { currentLocale } from '@/lib/i18n';
import { findProposal } from '@/stores/proposals';
import { addToCalendar } from './calendar';

function clashOf({ booking, othersSigned, othersOpen }: Booking) {
  if (booking === 'open') return othersSigned > 0 && t('agenda.taken');
  if (othersSigned > 0) return t('agenda.alsoSigned', { count: othersSigned });
  return othersOpen > 0 && t('agenda.alsoOpen', { count: othersOpen });
}

export const BookingRow = memo(function BookingRow({ row }: { row: Booking }) {
  const navigation = useStack();
  const { id, title, eventDate, booking } = row;
  const isSigned = booking === 'signed';
  const clash = clashOf(row);

  async function add() {
    const signed = await findProposal(id);
    if (signed) await addToCalendar(signed);
  }

  return (
    <Row gap={0}>
      <Touchable style={styles.row} onPress={() => navigation.navigate('Detail', { id })}>
        <Column style={styles.day}>
          <Text variant="figure" tone={isSigned ? 'text' : 'secondary'}>
            {Number(eventDate.slice(8))}
          </Text>
          <Text variant="label">{formatDate(eventDate, currentLocale(), 'month')}</Text>
        </Column>
        <Column grow gap={1}>
          <Text variant="strong">{title}</Text>
          <Text variant="small">
            <Text variant="small" tone={isSigned ? 'authorised' : 'viewed'}>
              {t(`agenda.${booking}`)}
            </Text>
            {` · ${joinParts([row.clientName, row.headcount])}`}
          </Text>
          {clash && (
            <Text variant="small" tone="expired">
              {clash}
            </Text>
          )}
        </Column>
      </Touchable>
      {isSigned && (
        <IconButton kind="bare" icon="calendar" label={`${t('agenda.add')}: ${title}`} onPress={add} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingLeft: GUTTER - 4 },
  day: { minWidth: 32, alignItems: 'center' },
});

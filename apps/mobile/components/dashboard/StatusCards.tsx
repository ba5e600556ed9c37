import { type Dashboard, formatMoney, type Status } from '@sales-proposal/core';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardColors } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const SHOWN = ['draft', 'sent', 'viewed', 'authorised'] as const;

interface Props {
  tally: Dashboard;
  selected: Status | null;
  onSelect: (status: Status | null) => void;
}

/** Each status with its count and money. A tap filters the list, and a second tap lifts the filter. */
export const StatusCards = memo(function StatusCards({ tally, selected, onSelect }: Props) {
  const palette = usePalette();
  const colors = useCardColors();

  return (
    <Row wrap gap={0} style={styles.grid}>
      {SHOWN.map((status) => {
        const { count, total } = tally.statuses[status];
        const others = tally.otherCurrencies.filter(({ statuses }) => statuses[status].count > 0);
        const amounts = [
          formatMoney(total, tally.currency),
          ...others.map(
            ({ currency, statuses }) => `${formatMoney(statuses[status].total, currency)} ${currency}`,
          ),
        ];
        const isSelected = status === selected;
        return (
          <View key={status} style={styles.cell}>
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${t(`status.${status}`)}: ${count}, ${amounts.join(', ')}`}
              haptic="select"
              onPress={() => onSelect(isSelected ? null : status)}
              style={[styles.card, colors, isSelected && { borderColor: palette.text }]}
            >
              <Row spread gap={4}>
                <StatusChip bare status={status} />
                <Text variant="figure" style={styles.count}>
                  {count}
                </Text>
              </Row>
              {amounts.map((amount, index) => (
                <Text key={amount} variant="mono" tone={index === 0 ? 'text' : 'secondary'}>
                  {amount}
                </Text>
              ))}
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  grid: { margin: -4, alignItems: 'stretch' },
  // Two to a row, unless a long amount or large text needs the whole row.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: 4 },
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    paddingHorizontal: 12,
    paddingTop: 7,
    paddingBottom: 10,
  },
  count: { fontSize: 26, flexShrink: 0 },
});

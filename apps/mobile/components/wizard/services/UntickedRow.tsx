import { formatShortMoney, isolate } from '@sales-proposal/core';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import type { Slot } from '@/lib/proposals/line-layout';
import { useProvider } from '@/stores/account';

interface Props {
  slot: Slot;
  onTick: (slots: Slot[]) => void;
}

export const UntickedRow = memo(function UntickedRow({ slot, onTick }: Props) {
  const { currency } = useProvider();
  if (!slot.service) return null;
  const { name, unitPrice, unitLabel, perHeads } = slot.service;
  const price = `${formatShortMoney(unitPrice, currency)} ${isolate(unitLabel ?? '')}`.trim();
  const saysRatio = perHeads !== null && (perHeads > 1 || !unitLabel);
  return (
    <ListRow
      checked={false}
      title={name}
      detail={saysRatio ? `${price} · ${t('basis.ratio', { count: perHeads })}` : price}
      haptic="select"
      style={styles.row}
      onPress={() => onTick([slot])}
    />
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: 12, paddingVertical: 9, minHeight: 58 } });

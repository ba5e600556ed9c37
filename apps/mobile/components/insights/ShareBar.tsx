import { formatShare, type Status } from '@sales-proposal/core';
import { StyleSheet, View } from 'react-native';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Column } from '@/components/ui/Stack';
import { STATUS_FILLS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** A count and its share of the whole, in words and as a bar. */
export function ShareBar({
  label,
  count,
  whole,
  status,
}: {
  label: string;
  count: number;
  whole: number;
  status: Status;
}) {
  const palette = usePalette();
  const share = formatShare(count / whole);
  return (
    <Column gap={6}>
      <LedgerLine label={label} value={`${count} · ${share}`} />
      <View style={[styles.bar, { backgroundColor: palette.control }]}>
        <View
          style={[styles.bar, { width: `${(count / whole) * 100}%`, backgroundColor: STATUS_FILLS[status] }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: 5 } });

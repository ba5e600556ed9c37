import { formatDate, formatMoney } from '@sales-proposal/core';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import type { MonthTotal } from '@/lib/database/figures';
import { currentLocale } from '@/lib/i18n';

const EMPTY_BAR = 3;

interface Props {
  months: MonthTotal[];
  currency: string;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** Money authorised by month, the current month in green. Its label reads out every figure. */
export function MonthBars({ months, currency, height, style }: Props) {
  const palette = usePalette();
  const largest = Math.max(1, ...months.map(({ total }) => Number(total)));
  const spoken = months.map(
    ({ firstDay, total }) =>
      `${formatDate(firstDay, currentLocale(), 'monthAndYear')}: ${formatMoney(total, currency)}`,
  );

  return (
    <View accessible role="img" aria-label={spoken.join('; ')} style={[styles.bars, { height }, style]}>
      {months.map(({ firstDay, total }, index) => (
        <View
          key={firstDay}
          style={[
            styles.bar,
            {
              width: `${70 / months.length}%`,
              height: Math.max(EMPTY_BAR, (Number(total) / largest) * height),
            },
            index === months.length - 1
              ? { backgroundColor: palette.authorised }
              : { backgroundColor: palette.secondary, opacity: 0.6 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
  bar: { borderRadius: 3 },
});

import { formatDate, formatMoney } from '@sales-proposal/core';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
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
  const slot = 100 / months.length;
  const spoken = months.map(
    ({ firstDay, total }) =>
      `${formatDate(firstDay, currentLocale(), 'monthAndYear')}: ${formatMoney(total, currency)}`,
  );

  return (
    <View accessible role="img" aria-label={spoken.join('; ')} style={style}>
      <Svg width="100%" height={height}>
        {months.map(({ firstDay, total }, index) => {
          const bar = Math.max(EMPTY_BAR, (Number(total) / largest) * height);
          const isCurrent = index === months.length - 1;
          return (
            <Rect
              key={firstDay}
              x={`${(index + 0.15) * slot}%`}
              width={`${slot * 0.7}%`}
              y={height - bar}
              height={bar}
              rx={3}
              fill={isCurrent ? palette.authorised : palette.secondary}
              opacity={isCurrent ? 1 : 0.6}
            />
          );
        })}
      </Svg>
    </View>
  );
}

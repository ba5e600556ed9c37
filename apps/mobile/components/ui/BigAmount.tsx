import { type Amount, formatMoney } from '@sales-proposal/core';
import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/theme';
import { Text } from './Text';

const LARGEST = 54;
/** A Bebas Neue digit's width as a share of its size. */
const DIGIT_WIDTH = 0.4;
const HERO_MARGINS = 72;

/** The hero card's amount, with smaller cents. It shrinks so that twelve digits still fit on one line. */
export function BigAmount({
  amount,
  currency,
  beside = 0,
}: {
  amount: Amount;
  currency: string;
  beside?: number;
}) {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - HERO_MARGINS - beside;
  const text = formatMoney(amount, currency);
  const [whole, cents] = text.split(/(?=\.\d\d$)/);
  const fontSize = Math.min(LARGEST, room / (text.length * DIGIT_WIDTH));
  return (
    <Text variant="display" allowFontScaling={false} style={{ fontSize }}>
      {whole}
      <Text variant="display" allowFontScaling={false} style={{ fontSize: fontSize * 0.55 }}>
        {cents}
      </Text>
    </Text>
  );
}

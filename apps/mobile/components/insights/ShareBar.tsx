import { formatShare, type Status } from '@sales-proposal/core';
import { Rect, Svg } from 'react-native-svg';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Column } from '@/components/ui/Stack';
import { STATUS_FILLS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const HEIGHT = 10;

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
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.control} />
        <Rect width={share} height={HEIGHT} rx={HEIGHT / 2} fill={STATUS_FILLS[status]} />
      </Svg>
    </Column>
  );
}

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Filling } from './motion';
import { Column } from './Stack';
import { Text } from './Text';

export function FillingLine({ fraction, style }: { fraction: number; style?: StyleProp<ViewStyle> }) {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: palette.border }, style]}>
      <Filling fraction={fraction} style={[styles.fill, { backgroundColor: palette.action }]} />
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Column
      gap={6}
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuemin={0}
      aria-valuemax={100}
    >
      <Text variant="small">{label}</Text>
      <FillingLine fraction={fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, borderRadius: 2, overflow: 'hidden' },
  fill: { height: '100%' },
});

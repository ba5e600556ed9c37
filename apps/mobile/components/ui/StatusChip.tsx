import type { Status } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { statusTint } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Row } from './Stack';
import { Text } from './Text';

export function StatusChip({ status, bare, label }: { status: Status; bare?: boolean; label?: string }) {
  const palette = usePalette();
  return (
    <Row
      gap={6}
      style={[styles.word, !bare && [styles.chip, { backgroundColor: statusTint(status, palette) }]]}
    >
      <View style={[styles.dot, { backgroundColor: palette[status] }]} />
      <Text variant="label" tone={status} style={styles.text}>
        {label ?? t(`status.${status}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  word: { flexShrink: 1 },
  chip: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  text: { fontSize: 10.5, letterSpacing: 0.7 },
});

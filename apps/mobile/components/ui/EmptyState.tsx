import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

/** Says why there is nothing to show. Its children are the ways on. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; text?: string }>) {
  return (
    <Column gap={10} style={styles.state}>
      <View style={[styles.tile, { backgroundColor: usePalette().control }]}>
        <Icon name={icon} size={24} />
      </View>
      <Text variant="title" role="heading" aria-level={2} centred>
        {title}
      </Text>
      {text && (
        <Text tone="secondary" centred style={styles.text}>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 28, paddingHorizontal: 12 },
  tile: { alignSelf: 'center', padding: 16, borderRadius: RADIUS.card, marginBottom: 4 },
  text: { marginBottom: 10 },
});

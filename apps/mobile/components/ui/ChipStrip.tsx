import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '@/constants/theme';

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipStrip({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, marginVertical: -4 },
  chips: { paddingHorizontal: GUTTER, gap: 8 },
});

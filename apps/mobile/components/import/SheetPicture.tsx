import { columnLetters, type SheetPicture as Picture } from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/use-palette';

/** How much of the column before the chosen one stays in sight. */
const PEEK = 24;

/**
 * The top of the provider's own sheet, with its letters and row numbers, and the chosen column filled in.
 * The first column stays put while the others scroll.
 */
export function SheetPicture({ picture: { columns, rows }, chosen }: { picture: Picture; chosen?: number }) {
  const palette = usePalette();
  const scroll = useRef<ScrollView>(null);
  const starts = useRef(new Map<number, number>());
  useEffect(() => {
    if (chosen !== undefined) scroll.current?.scrollTo({ x: (starts.current.get(chosen) ?? 0) - PEEK });
  }, [chosen]);

  const hasHeadings = columns.some(({ heading }) => heading);
  const rule = { borderColor: palette.border };
  const margin = (text: string, key: number) => (
    <View key={key} style={[styles.cell, styles.margin, rule, { backgroundColor: palette.control }]}>
      <Text variant="label">{text}</Text>
    </View>
  );

  const [first, ...others] = columns.map(({ index, heading }, position) => {
    const isChosen = index === chosen;
    const texts = [
      ...(hasHeadings ? [heading ?? ''] : []),
      ...rows.map(({ cells }) => cells[position] ?? ''),
    ];
    const width = position > 0 ? styles.scrolling : columns.length > 1 ? styles.pinned : styles.alone;
    return (
      <View
        key={index}
        onLayout={({ nativeEvent }) => starts.current.set(index, nativeEvent.layout.x)}
        style={[width, isChosen && { backgroundColor: palette.action }]}
      >
        {margin(columnLetters(index), -1)}
        {texts.map((text, row) => (
          <View key={row} style={[styles.cell, rule]}>
            <Text
              variant={hasHeadings && row === 0 ? 'control' : 'small'}
              tone={isChosen ? 'onAction' : 'text'}
              numberOfLines={1}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
    );
  });

  return (
    <Card role="group" aria-label={t('import.yourList')} style={styles.card}>
      <View aria-hidden>
        {['', ...(hasHeadings ? [''] : []), ...rows.map(({ line }) => String(line))].map(margin)}
      </View>
      {first}
      {others.length > 0 && (
        <ScrollView ref={scroll} horizontal focusable contentContainerStyle={styles.scrolling}>
          {others}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0, overflow: 'hidden' },
  alone: { flex: 1 },
  pinned: { maxWidth: '34%' },
  scrolling: { flexGrow: 1 },
  // One height for all, since the columns are laid out apart.
  cell: {
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  margin: { alignItems: 'center' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GUTTER, HERO_GRADIENT, ON_HERO, RADIUS } from '@/constants/theme';
import { PaletteContext, usePalette } from '@/hooks/use-palette';

export function useCardColors() {
  const { card, hairline } = usePalette();
  return { backgroundColor: card, borderColor: hairline };
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, useCardColors(), style]} {...props} />;
}

/** A card of rows with a hairline between each two. */
export function RowsCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.rows}>
      {rows.flatMap((row, index) => (index === 0 ? row : [<Hairline key={index} />, row]))}
    </Card>
  );
}

/** One row's share of a card, so that a virtualised list looks like a single card. */
export function CardSlice({ first, last, children }: PropsWithChildren<{ first: boolean; last: boolean }>) {
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last, useCardColors()]}>
      {children}
    </View>
  );
}

export function HeroCard({ children }: PropsWithChildren) {
  return (
    <LinearGradient colors={HERO_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.hero}>
      <PaletteContext value={ON_HERO}>{children}</PaletteContext>
    </LinearGradient>
  );
}

export function Hairline() {
  return <View style={[styles.hairline, { backgroundColor: usePalette().hairline }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: GUTTER, gap: 12 },
  rows: { paddingVertical: 2, gap: 0 },
  slice: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  hero: { borderRadius: RADIUS.hero, padding: 20, gap: 10, backgroundColor: HERO_GRADIENT[0] },
  hairline: { height: 1 },
});

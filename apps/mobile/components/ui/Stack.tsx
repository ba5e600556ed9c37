import { StyleSheet, View, type ViewProps } from 'react-native';

const GAPS = [0, 1, 2, 4, 6, 8, 10, 12, 14, 18, 20] as const;

interface Props extends ViewProps {
  gap?: (typeof GAPS)[number];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: Props) {
  return <View style={[grow && styles.grow, gap ? gapsInColumn[gap] : null, style]} {...props} />;
}

export function Row({
  gap = 8,
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        gapsInRow[gap],
        style,
      ]}
      {...props}
    />
  );
}

const declaredFor = (property: 'gap' | 'columnGap') =>
  StyleSheet.create(Object.fromEntries(GAPS.map((gap) => [gap, { [property]: gap }])));
const [gapsInColumn, gapsInRow] = [declaredFor('gap'), declaredFor('columnGap')];

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

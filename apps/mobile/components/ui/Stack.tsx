import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: Props) {
  return <View style={[grow && styles.grow, { gap }, style]} {...props} />;
}

export function Row({
  gap = 8,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, { columnGap: gap }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

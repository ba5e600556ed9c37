import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the parts of one screen. */
export function SegmentedTabs<Value>({ options, value, onChange }: Props<Value>) {
  const palette = usePalette();
  const raised = { backgroundColor: palette.dark ? palette.page : palette.card };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.control }]}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          haptic="select"
          style={styles.target}
          onPress={() => onChange(option.value)}
        >
          <View style={[styles.tab, option.value === value && raised]}>
            <Text variant="control" centred maxFontSizeMultiplier={1.3}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.field },
  target: { flex: 1, minHeight: TOUCH, padding: 3 },
  tab: { flexGrow: 1, borderRadius: RADIUS.field - 3, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';

/** The look of a checkbox. The row around it is the control. */
export function Tick({ checked }: { checked: boolean }) {
  const { action, secondary } = usePalette();
  return (
    <View
      style={[
        styles.box,
        checked ? { backgroundColor: action, borderColor: action } : { borderColor: secondary },
      ]}
    >
      {checked && <Icon name="check" size={15} tone="onAction" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 1.25,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

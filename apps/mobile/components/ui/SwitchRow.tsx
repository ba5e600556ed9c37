import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const { action, onAction, secondary } = usePalette();
  const track = value
    ? ({ backgroundColor: action, borderColor: action, alignItems: 'flex-end' } as const)
    : { borderColor: secondary };
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      haptic="select"
      title={label}
      detail={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? onAction : secondary }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, borderRadius: RADIUS.pill, borderWidth: 1.25, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});

import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  kind?: 'tile' | 'main' | 'bare';
}

export function IconButton({ icon, label, kind = 'tile', style, ...props }: Props) {
  const palette = usePalette();
  const backgroundColor = { tile: palette.control, main: palette.action, bare: undefined }[kind];
  return (
    <Touchable aria-label={label} haptic="select" style={[styles.centre, styles.target, style]} {...props}>
      <View style={[styles.centre, styles.tile, { backgroundColor }]}>
        <Icon name={icon} tone={kind === 'main' ? 'onAction' : 'text'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH, height: TOUCH },
  tile: { width: 36, height: 36, borderRadius: RADIUS.control },
});

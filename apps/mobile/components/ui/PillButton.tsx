import { type ReactNode, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, RAISED_SHADOW, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { Icon, type IconName } from './Icon';
import { Yielding } from './motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'action', tone: 'onAction' },
  quiet: { fill: 'control', tone: 'text' },
  danger: { fill: 'error', tone: 'onAction' },
} satisfies Record<string, { fill: Tone; tone: Tone }>;

interface Props {
  label: string;
  /** A spinner shows while a returned promise is pending. */
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  trailing?: ReactNode;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  kind = 'main',
  icon,
  trailing,
  disabled,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  const flight = useSingleFlight(onPress);
  const busy = props.busy ?? flight.busy;
  const [pressed, setPressed] = useState(false);

  return (
    <Yielding pressed={pressed} style={style}>
      <Touchable
        aria-busy={busy}
        haptic="tap"
        disabled={disabled}
        onPress={flight.run}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={[
          styles.pill,
          kind !== 'quiet' && styles.raised,
          Boolean(trailing) && styles.wrapping,
          { backgroundColor: palette[fill] },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          icon && <Icon name={icon} tone={tone} />
        )}
        <Text variant="strong" tone={tone} centred style={trailing ? styles.beforeTrailing : undefined}>
          {label}
        </Text>
        {trailing}
      </Touchable>
    </Yielding>
  );
}

export const forwardArrow = <Icon name="arrow-right" size={20} tone="onAction" />;

const styles = StyleSheet.create({
  pill: {
    minHeight: 56,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 20,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  raised: { boxShadow: `inset 0 1.5px 0 rgba(255, 255, 255, 0.28), ${RAISED_SHADOW}` },
  // A very long total drops under the label instead of squeezing it.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  beforeTrailing: { flexGrow: 1, flexShrink: 0, flexBasis: 100 },
});

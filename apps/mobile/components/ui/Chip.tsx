import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Makes the chip one of a set of choices. Leave it out for a plain small button. */
  selected?: boolean;
  /** A plain button that is filled as the main one is. */
  main?: boolean;
  icon?: IconName;
  opensSheet?: boolean;
  /** Shows a spinner while the action runs. */
  slow?: boolean;
}

export function Chip({
  label,
  selected,
  main = selected,
  icon,
  opensSheet,
  slow,
  onPress,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const { run, busy } = useSingleFlight(onPress);
  const tone = main ? 'onAction' : 'text';
  const choice = selected === undefined ? {} : ({ role: 'radio', 'aria-checked': selected } as const);
  return (
    <Touchable haptic="select" onPress={run} style={[styles.target, style]} {...choice} {...props}>
      <Row gap={6} style={[styles.chip, { backgroundColor: main ? palette.action : palette.control }]}>
        {slow && busy ? (
          <ActivityIndicator aria-hidden size={15} color={palette[tone]} />
        ) : (
          icon && <Icon name={icon} size={15} tone={tone} />
        )}
        <Text variant="control" tone={tone}>
          {label}
        </Text>
        {opensSheet && <Icon name="chevron-down" size={15} tone={tone} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    minHeight: 35,
    borderRadius: RADIUS.card,
    paddingHorizontal: 13,
    paddingVertical: 6,
    justifyContent: 'center',
  },
});

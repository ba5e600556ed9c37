import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  isPlaceholder?: boolean;
  onPress: () => unknown;
  leading?: ReactNode;
  /** A control of its own beside the value, in place of the chevron. */
  trailing?: ReactNode;
}

/** Looks like a field, and opens a picker. */
export function PickerField({ label, value, isPlaceholder, onPress, leading, trailing }: Props) {
  return (
    <Column gap={6}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <FieldFrame>
        <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.target}>
          {leading}
          <Text grow tone={isPlaceholder ? 'secondary' : 'text'}>
            {value}
          </Text>
          {!trailing && <Icon name="chevron-down" />}
        </Touchable>
        {trailing}
      </FieldFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 46,
    paddingRight: 14,
    paddingVertical: 6,
  },
});

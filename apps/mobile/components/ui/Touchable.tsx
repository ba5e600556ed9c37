import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Buzz, buzz } from '@/lib/feedback/haptics';
import { attempt } from '@/lib/feedback/toasts';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be asynchronous. If it fails, the provider is told. */
  onPress: () => unknown;
  haptic?: Buzz;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ onPress, haptic, style, ...props }: TouchableProps) {
  function press() {
    if (haptic) buzz(haptic);
    void attempt(onPress);
  }

  /** In a browser, Space presses only buttons by itself. */
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={press}
      {...(props['aria-checked'] !== undefined && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });

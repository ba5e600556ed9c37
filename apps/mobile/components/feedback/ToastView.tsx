import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, HERO_GRADIENT, MOTION_MS, ON_HERO, RADIUS, RAISED_SHADOW } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import { useSpoken } from '@/hooks/use-spoken';
import { dismissToast, type ToastContent } from '@/lib/feedback/toasts';
import { KeyboardStickyView } from '@/lib/platform/keyboard';
import { Confetti } from './Confetti';

const LOOKS = {
  success: { name: 'check-circle', tone: 'authorised' },
  celebration: { name: 'award', tone: 'authorised', size: 26 },
  error: { name: 'alert-circle', tone: 'error' },
  waiting: { name: 'clock', tone: 'expired' },
  info: { name: 'info', tone: 'viewed' },
} as const;

const PALETTE = { ...ON_HERO, control: '#4A4946' };
/** Clears a tab bar with its floating button, and any pinned button. */
const ABOVE_BUTTONS = 144;

export function ToastView({ message, kind = 'success', action }: ToastContent) {
  const { bottom } = useSafeAreaInsets();
  const duration = kind === 'success' && !action ? 3000 : 7000;
  useSpoken(message);
  useEffect(() => {
    if (kind === 'waiting') return;
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [kind, duration]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom + 56 }}
      style={[styles.place, { bottom: bottom + ABOVE_BUTTONS }]}
    >
      <PaletteContext value={PALETTE}>
        {kind === 'celebration' && <Confetti />}
        <Animated.View entering={FadeInDown.duration(MOTION_MS)} style={styles.toast}>
          <Row grow gap={10} role="alert" style={styles.message}>
            <Icon {...LOOKS[kind]} />
            <Text variant="control">{message}</Text>
          </Row>
          {action && (
            <Chip
              label={action.label}
              onPress={() => {
                dismissToast();
                return action.onPress();
              }}
            />
          )}
        </Animated.View>
      </PaletteContext>
    </KeyboardStickyView>
  );
}

// Taps pass through all but the action, so a toast never stands in the provider's way.
const styles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: HERO_GRADIENT[0],
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: 15, pointerEvents: 'none' },
});

import { type ReactNode, useEffect, useEffectEvent, useReducer, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { attempt } from '@/lib/feedback/toasts';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const ACTION_WIDTH = 88;

interface Props {
  icon: IconName;
  label: string;
  onSwipe: () => unknown;
  /** `isSwiping` lets the row ignore the click that ends a swipe made with a mouse. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A row that acts when it is dragged to the left past its label. The action must also have a button somewhere. */
export function SwipeAction({ icon, label, onSwipe, children }: Props) {
  const palette = usePalette();
  const shift = useSharedValue(0);
  const [swiping, setSwiping] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const [swipes, countSwipe] = useReducer((count: number) => count + 1, 0);
  const act = useEffectEvent(() => void attempt(onSwipe));
  useEffect(() => {
    if (swipes > 0) act();
  }, [swipes]);

  // Built once, since a list hands the same row another item at every search keystroke.
  const [swipe] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(-12)
      .failOffsetY([-12, 12])
      .onStart(() => setSwiping(true))
      .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
      .onEnd(({ translationX }, completed) => {
        shift.set(withTiming(0, { duration: MOTION_MS }));
        setTimeout(() => setSwiping(false), MOTION_MS);
        if (completed && translationX < -ACTION_WIDTH) countSwipe();
      }),
  );

  return (
    <>
      {swiping && (
        <Column
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: palette.action }]}
        >
          <Column gap={2} style={styles.action}>
            <Icon name={icon} tone="onAction" />
            <Text variant="small" tone="onAction">
              {label}
            </Text>
          </Column>
        </Column>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: palette.card }, slide]}>{children(swiping)}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  behind: { justifyContent: 'center', alignItems: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
});

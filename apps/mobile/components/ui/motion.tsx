// The small motions of everyday controls. Each holds still under "reduce motion".
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { MOTION_MS, PRESSED_SCALE } from '@/constants/theme';

/** Gives way a little under the finger. */
export function Yielding({ pressed, style, ...props }: ViewProps & { pressed: boolean }) {
  const spring = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(pressed ? PRESSED_SCALE : 1, { duration: MOTION_MS }) }],
  }));
  return <Animated.View style={[style, spring]} {...props} />;
}

/** Grows or shrinks to a share of its parent's width. */
export function Filling({ fraction, style }: ViewProps & { fraction: number }) {
  const filled = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: MOTION_MS }),
  }));
  return <Animated.View style={[style, filled]} />;
}

export function FadingIn({ delay = 0, ...props }: ViewProps & { delay?: number }) {
  return <Animated.View entering={FadeIn.duration(MOTION_MS).delay(delay)} {...props} />;
}

/** Follows a finger sideways, and glides back once `offset` is 0 again. */
export function Sliding({ offset, style, ...props }: ViewProps & { offset: number }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset === 0 ? withTiming(0, { duration: MOTION_MS }) : offset }],
  }));
  return <Animated.View style={[style, slide]} {...props} />;
}

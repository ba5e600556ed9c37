// A browser does these in CSS, off the main thread, and starts without Reanimated.
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MOTION_MS, PRESSED_SCALE } from '@/constants/theme';
import type * as Native from './motion';

export const Yielding: typeof Native.Yielding = ({ pressed, style, ...props }) => (
  <View style={[style, styles.gliding, pressed && styles.pressed]} {...props} />
);

export const Filling: typeof Native.Filling = ({ fraction, style }) => (
  <View style={[style, styles.gliding, { width: `${fraction * 100}%` }]} />
);

export const FadingIn: typeof Native.FadingIn = ({ delay = 0, style, ...props }) => (
  <View style={[style, styles.fadingIn, css({ animationDelay: `${delay}ms` })]} {...props} />
);

export const Sliding: typeof Native.Sliding = ({ offset, style, ...props }) => (
  <View
    style={[style, styles.sliding, offset === 0 ? styles.gliding : { transform: [{ translateX: offset }] }]}
    {...props}
  />
);

/** React Native Web takes these properties, which React Native's types leave out. */
const css = (style: object) => style as ViewStyle;

const styles = StyleSheet.create({
  gliding: css({ transitionProperty: 'transform, width', transitionDuration: `${MOTION_MS}ms` }),
  sliding: css({ touchAction: 'pan-y', userSelect: 'none' }),
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
  fadingIn: css({
    animationKeyframes: { from: { opacity: 0 } },
    animationDuration: `${MOTION_MS}ms`,
    animationFillMode: 'backwards',
  }),
});

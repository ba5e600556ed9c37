import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useAndroidBack } from '@/hooks/use-android-back';

export type SheetLayerProps = PropsWithChildren<{ label: string; onDismiss: () => void }>;

/** Makes a sheet modal: screen readers stay inside it, and Android's back button closes it. */
export function SheetLayer({ onDismiss, children }: SheetLayerProps) {
  useAndroidBack(onDismiss);
  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onDismiss}
      exiting={FadeOut.duration(150)}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}

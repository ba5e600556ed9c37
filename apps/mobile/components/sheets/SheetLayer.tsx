import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

export type SheetLayerProps = PropsWithChildren<{ label: string; onDismiss: () => void }>;

/** Makes a sheet modal: screen readers stay inside it, and Android's back button closes it. */
export function SheetLayer({ onDismiss, children }: SheetLayerProps) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      exiting={FadeOut.duration(150)}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}

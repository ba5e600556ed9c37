import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as a handler is given. */
export function useAndroidBack(handler: (() => void) | null) {
  useEffect(() => {
    if (!handler || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => listener.remove();
  }, [handler]);
}

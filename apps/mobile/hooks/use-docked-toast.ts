import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useSheets } from '@/lib/feedback/sheets';
import { useToast } from '@/lib/feedback/toasts';

/** Unlike `useIsFocused`, this also serves a screen that stands outside the navigator. */
function useIsInView() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** The toast that this screen makes room for. While a sheet is open, the toast stands above that instead. */
export function useDockedToast() {
  const isInView = useIsInView();
  const isCovered = useSheets(({ stack }) => stack.length > 0);
  return useToast(({ current, standing }) => (isInView && !isCovered ? (current ?? standing) : null));
}

import { useEffect, useRef } from 'react';
import { confirmDiscard } from '@/components/sheets/confirm';
import { useStack } from './use-stack';
import { useUnloadGuard } from './use-unload-guard';

/** Asks before a screen with unsaved changes is left. Gives a function that leaves without asking, for after a save. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useStack();
  const released = useRef(false);
  useUnloadGuard(hasChanges);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasChanges || released.current || event.defaultPrevented) return;
        event.preventDefault();
        void confirmDiscard().then((discard) => discard && navigation.dispatch(event.data.action));
      }),
    [navigation, hasChanges],
  );

  return () => {
    released.current = true;
    navigation.goBack();
  };
}

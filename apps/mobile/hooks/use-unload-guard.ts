import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before a reload or a closed tab loses unsaved changes. */
export function useUnloadGuard(hasChanges: boolean) {
  useEffect(() => {
    if (!hasChanges || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}

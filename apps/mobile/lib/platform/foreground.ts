import { AppState } from 'react-native';

/** Calls the listener whenever the app comes back into view, until the function that it gives is called. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

import { type PropsWithChildren, useEffect } from 'react';

// The whole app fits the space above the keyboard, so no part of it needs to move by itself.
export {
  ScrollView as KeyboardAwareScrollView,
  TextInput as SheetTextInput,
  View as KeyboardStickyView,
} from 'react-native';

/** Other browsers shrink the page for their keyboard. iOS Safari lays it over the page, and pans what is left. */
function fitAboveKeyboard({ type }: Event) {
  const root = document.getElementById('root');
  if (!root || !visualViewport) return;
  const { height, offsetTop, scale } = visualViewport;
  // Pinching also makes the visible part smaller.
  const isCovered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
  root.style.height = isCovered ? `${height}px` : '';
  root.style.top = isCovered ? `${offsetTop}px` : '';
  if (isCovered && type === 'resize') document.activeElement?.scrollIntoView({ block: 'nearest' });
}

export function KeyboardProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    const mounted = new AbortController();
    for (const event of ['resize', 'scroll'])
      visualViewport?.addEventListener(event, fitAboveKeyboard, { signal: mounted.signal });
    return () => mounted.abort();
  }, []);
  return children;
}

import { useEffect, useEffectEvent } from 'react';

/**
 * Put in a list's last row, which is drawn only near the screen, it asks for the next page.
 * FlatList's onEndReached fires once per content height, so one that came during a load would stall the list.
 */
export function WhenDrawn({ onDrawn }: { onDrawn: () => void }) {
  const report = useEffectEvent(onDrawn);
  useEffect(() => {
    const afterPaint = setTimeout(() => report(), 50);
    return () => clearTimeout(afterPaint);
  }, []);
  return null;
}

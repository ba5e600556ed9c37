import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** Wraps what a screen need not wait for, such as its part below the fold. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    // A deferred value would begin drawing at once, and one slow child would still hold the frame up.
    const frame = requestAnimationFrame(() => startTransition(() => setIsDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}

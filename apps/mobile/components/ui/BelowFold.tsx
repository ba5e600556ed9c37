import { type PropsWithChildren, useDeferredValue } from 'react';

/** Wraps the end of a long screen, which then appears without waiting for it. */
export function BelowFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}

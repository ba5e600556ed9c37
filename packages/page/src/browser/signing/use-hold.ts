import { useRef, useState } from 'preact/hooks';

/** Longer than the gaps in a run of impatient taps, and about what it takes to notice that the page changed. */
const HOLD_MS = 1500;

/** Keeps taps aimed at the old total from signing the new one. Each `hold` starts the wait afresh. */
export function useHold() {
  const [isHeld, setHeld] = useState(false);
  const timer = useRef<number>(undefined);

  function hold() {
    setHeld(true);
    clearTimeout(timer.current);
    timer.current = window.setTimeout(() => setHeld(false), HOLD_MS);
  }

  return { isHeld, hold };
}

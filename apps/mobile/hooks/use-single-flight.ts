import { useRef, useState } from 'react';

/** Keeps a second tap from starting an action again while it runs, and tells when it is running. */
export function useSingleFlight<Given extends unknown[]>(action: (...given: Given) => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...given: Given) {
    if (running.current) return;
    const result = action(...given);
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    await result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return { run, busy };
}

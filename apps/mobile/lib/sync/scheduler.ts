import { logged } from '@/lib/log';

const POLL_MS = 2500;
/** Long enough for a burst of keystrokes to merge into one write. */
const AFTER_CHANGE_MS = 800;
/** A signature must be announced within 10 s, also when the server has only just recovered. */
const LONGEST_WAIT_MS = 6000;

/** Doubles from a second. The jitter keeps phones from all returning at once after an outage. */
const backoff = (failures: number) =>
  Math.min(500 * 2 ** failures, LONGEST_WAIT_MS) * (0.75 + Math.random() / 4);

/** Runs `sync` over and over, never twice at once: at a steady pace while it succeeds, and backing off while it fails. */
export function startScheduler(sync: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let running: Promise<void> | undefined;
  let failures = 0;
  let stopped = false;

  function runWithin(delay: number) {
    // Not Date.now(), which jumps when the phone's clock is set.
    if (stopped || performance.now() + delay >= dueAt) return;
    clearTimeout(timer);
    dueAt = performance.now() + delay;
    timer = setTimeout(() => void runNow(), delay);
  }

  function runNow() {
    clearTimeout(timer);
    dueAt = Infinity;
    if (stopped) return undefined;
    running ??= sync()
      .catch(logged('Syncing', false))
      .then((succeeded) => {
        running = undefined;
        failures = succeeded ? 0 : failures + 1;
        runWithin(succeeded ? POLL_MS : backoff(failures));
      });
    return running;
  }

  runWithin(0);
  return {
    /** For a moment when success is likely again, such as a regained connection, or when the provider asks. */
    retryNow() {
      failures = 0;
      return runNow();
    },
    changeWasMade() {
      if (failures === 0) runWithin(AFTER_CHANGE_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

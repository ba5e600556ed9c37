import { LIMITS, subjectOf, type VisitEvent } from '@sales-proposal/core';

/** Taps closer together than this are one run, reported once. */
export const QUIET_MS = 800;
const LONGEST_WAIT_MS = 30_000;

interface Options {
  unsent: VisitEvent[];
  /** Gives the reply's status, or 0 when none came. */
  send: (events: VisitEvent[]) => Promise<number>;
  save: (events: VisitEvent[]) => void;
}

/** Adds an event at the end, in place of any earlier one that said the same kind of thing about the same line. */
export const withLatest = <Event extends VisitEvent>(events: Event[], event: Event) => [
  ...events.filter((other) => other.type !== event.type || subjectOf(other) !== subjectOf(event)),
  event,
];

/** Holds events until the server has answered for them, and sends them in order. */
export function createOutbox({ unsent, send, save }: Options) {
  let waiting = unsent;
  let failures = 0;
  let underWay = 0;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function keep(events: VisitEvent[]) {
    waiting = events;
    save(events);
  }

  function sendIn(delay: number) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      if (underWay === 0) void flush();
    }, delay);
  }

  function close() {
    closed = true;
    keep([]);
  }

  /** Sends now, even past a request that is still under way: the tab may be closing. */
  async function flush() {
    const batch = waiting.slice(0, LIMITS.eventsPerRequest);
    if (batch.length === 0) return;
    underWay += 1;
    const status = await send(batch);
    underWay -= 1;

    if (status === 410) return close();
    if (status === 0 || status === 429 || status >= 500) {
      failures += 1;
      return sendIn(Math.min(QUIET_MS * 2 ** failures, LONGEST_WAIT_MS));
    }
    failures = 0;
    // A refused report would only be refused again.
    keep(waiting.filter((event) => !batch.includes(event)));
    if (timer === undefined && waiting.length > 0) sendIn(0);
  }

  function add(event: VisitEvent) {
    if (closed) return;
    keep(withLatest(waiting, event));
    if (event.type === 'opened') void flush();
    else if (event.type === 'selection_changed' || timer === undefined) sendIn(QUIET_MS);
  }

  return { add, flush, close };
}

import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../http/refusal';

/**
 * A job that waits holds its upload in memory, and takes one place for each `placeBytes` of it. Once the queue is
 * `crowded`, the remaining places are kept for providers who have nothing in it.
 */
export const QUEUE = { atOnce: 2, perProvider: 8, crowded: 24, full: 48, placeBytes: 5 * 1024 * 1024 };

/** Runs work that takes much time or memory, when its turn comes. Work that would wait too long is refused. */
export type InTurn = <Result>(
  providerId: string,
  work: () => Promise<Result>,
  heldBytes?: number,
) => Promise<Result>;

/** Only one of a provider's jobs is in the shared line, so however much they send, others wait for just that one. */
export function fairQueue(): InTurn {
  const shared = pLimit(QUEUE.atOnce);
  const lanes = new Map<string, { oneAtATime: LimitFunction; taken: number }>();
  let taken = 0;

  return async (providerId, work, heldBytes = 0) => {
    const lane = lanes.get(providerId) ?? { oneAtATime: pLimit(1), taken: 0 };
    if (lane.taken >= QUEUE.perProvider || taken >= (lane.taken > 0 ? QUEUE.crowded : QUEUE.full))
      throw new Refusal(429, 'busy', { headers: { 'retry-after': 5 } });

    lanes.set(providerId, lane);
    const places = Math.max(1, Math.ceil(heldBytes / QUEUE.placeBytes));
    lane.taken += places;
    taken += places;
    try {
      return await lane.oneAtATime(() => shared(work));
    } finally {
      taken -= places;
      lane.taken -= places;
      if (lane.taken === 0) lanes.delete(providerId);
    }
  };
}

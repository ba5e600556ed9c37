import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../http/refusal';

/**
 * Each job that waits holds its upload in memory. Once the queue is `crowded`, the rest of it is kept for providers
 * who have nothing in it.
 */
export const QUEUE = { atOnce: 2, perProvider: 8, crowded: 24, full: 48 };

/** Runs work that takes much time or memory, when its turn comes. Work that would wait too long is refused. */
export type InTurn = <Result>(providerId: string, work: () => Promise<Result>) => Promise<Result>;

/** A provider has one place in the shared line at a time, so however much they send, others wait for one job of it. */
export function fairQueue(): InTurn {
  const shared = pLimit(QUEUE.atOnce);
  const lanes = new Map<string, { oneAtATime: LimitFunction; jobs: number }>();
  let jobs = 0;

  return async (providerId, work) => {
    const lane = lanes.get(providerId) ?? { oneAtATime: pLimit(1), jobs: 0 };
    if (lane.jobs >= QUEUE.perProvider || jobs >= (lane.jobs > 0 ? QUEUE.crowded : QUEUE.full))
      throw new Refusal(429, 'busy', { headers: { 'retry-after': 5 } });

    lanes.set(providerId, lane);
    lane.jobs++;
    jobs++;
    try {
      return await lane.oneAtATime(() => shared(work));
    } finally {
      jobs--;
      if (--lane.jobs === 0) lanes.delete(providerId);
    }
  };
}

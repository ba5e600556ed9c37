import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Reads } from '@/lib/query-client';

/** A read of the phone's database that reruns when what it reads changes. The last result stays on screen meanwhile. */
export function useLive<Result>(
  queryKey: unknown[],
  reads: Reads,
  queryFn: () => Promise<Result>,
  subscribed = true,
) {
  return useQuery({ queryKey, queryFn, subscribed, meta: { reads }, placeholderData: keepPreviousData });
}

import { QueryCache, QueryClient } from '@tanstack/react-query';
import { logFailure } from '@/lib/log';
import type { Touched } from './workspace';

/** What a live query reads: every record of a kind, or those with the given ids. */
export type Reads = Partial<Record<keyof Touched, 'all' | string[]>>;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads: Reads };
  }
}

/** Caches reads of the phone's own database. They go stale when a write commits or time passes, never by the network. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error) => logFailure('A query', error) }),
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: 60_000, refetchInterval: 60_000, retry: false },
  },
});

/** Any status may turn on the time, so a corrected clock affects every query. */
const isAffected = (reads: Reads, touched: Touched) =>
  touched.clock.length > 0 ||
  (Object.keys(reads) as (keyof Touched)[]).some((kind) =>
    touched[kind].some((id) => reads[kind] === 'all' || reads[kind]?.includes(id)),
  );

export const rerunQueries = (touched: Touched) =>
  void queryClient.invalidateQueries({ predicate: ({ meta }) => isAffected(meta?.reads ?? {}, touched) });

import { QueryClient } from '@tanstack/react-query';

/** Caches reads of the phone's own database. They go stale when a write commits or time passes, never by the network. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: 60_000, refetchInterval: 60_000, retry: false },
  },
});

import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import type { Reads } from '@/lib/query-client';

/**
 * A read of the phone's database that reruns when what it reads changes. The last result stays on screen meanwhile.
 * A covered screen only catches up when it shows again, so typing in the wizard recounts nothing.
 */
export function useLive<Result>(queryKey: unknown[], reads: Reads, queryFn: () => Promise<Result>) {
  const navigation = use(NavigationContext);
  const query = useQuery({
    queryKey,
    queryFn,
    // Asked at each change. Following the focus as state would redraw the screen just as it is being left.
    enabled: () => navigation?.isFocused() ?? true,
    meta: { reads },
    placeholderData: keepPreviousData,
  });
  const { refetch } = query;
  useEffect(
    () => navigation?.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  return query;
}

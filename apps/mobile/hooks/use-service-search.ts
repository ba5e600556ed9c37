import { foldAll, searchMatcher, type Service } from '@sales-proposal/core';
import { useMemo } from 'react';

/** Searches names and descriptions. They are folded once per catalogue, not once per keystroke. */
export function useServiceSearch(services: Service[], search: string) {
  const texts = useMemo(
    () => services.map(({ name, description }) => foldAll(name, description)),
    [services],
  );
  return useMemo(() => {
    const matches = searchMatcher(search);
    return services.filter((_, index) => matches(texts[index] ?? ''));
  }, [services, texts, search]);
}

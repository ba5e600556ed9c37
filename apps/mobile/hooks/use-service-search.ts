import { foldAll, searchMatcher, type Service } from '@sales-proposal/core';
import { useDeferredValue, useMemo } from 'react';

/** Searches names and descriptions, which are folded once per catalogue. The field never waits for the list. */
export function useServiceSearch(services: Service[], search: string) {
  const texts = useMemo(
    () => services.map(({ name, description }) => foldAll(name, description)),
    [services],
  );
  const query = useDeferredValue(search);
  return useMemo(() => {
    if (!query) return services;
    const matches = searchMatcher(query);
    return services.filter((_, index) => matches(texts[index] ?? ''));
  }, [services, texts, query]);
}

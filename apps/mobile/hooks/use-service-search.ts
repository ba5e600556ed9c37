import { foldAll, searchMatcher, type Service } from '@sales-proposal/core';
import { memoize } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';

const searchTextOf = memoize(({ name, description }: Service) => foldAll(name, description), {
  cache: new WeakMap() as Map<Service, string>,
});

/** Searches names and descriptions, which are folded once per service. The field never waits for the list. */
export function useServiceSearch(services: Service[], search: string) {
  const query = useDeferredValue(search);
  return useMemo(() => {
    if (!query) return services;
    const matches = searchMatcher(query);
    return services.filter((service) => matches(searchTextOf(service)));
  }, [services, query]);
}

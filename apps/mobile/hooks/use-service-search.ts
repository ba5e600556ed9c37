import { foldAll, searchMatcher, type Service } from '@sales-proposal/core';
import { useEffect, useMemo, useState } from 'react';

const SCREENFUL = 10;
const PAUSE_MS = 120;

/**
 * Searches names and descriptions, which are folded once per catalogue. A keystroke changes only the first screenful
 * at once, and the rows below it when typing pauses, so that a long catalogue answers as quickly as a short one.
 */
export function useServiceSearch(services: Service[], search: string) {
  const find = useMemo(() => {
    const texts = services.map(({ name, description }) => foldAll(name, description));
    return (query: string) => {
      const matches = searchMatcher(query);
      return services.filter((_, index) => matches(texts[index] ?? ''));
    };
  }, [services]);

  const [settledSearch, settle] = useState(search);
  useEffect(() => {
    const pause = setTimeout(() => settle(search), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [search]);

  const settled = useMemo(() => find(settledSearch), [find, settledSearch]);
  if (search === settledSearch) return settled;
  const found = find(search);
  return found.length <= SCREENFUL ? found : [...found.slice(0, SCREENFUL), ...settled.slice(SCREENFUL)];
}

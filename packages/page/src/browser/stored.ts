import { pagePath } from './request';

/** One value kept for this link. In-app browsers may throw at the mere mention of storage: then nothing is kept. */
export function stored<Value>(area: 'localStorage' | 'sessionStorage', name = '') {
  const key = () => pagePath() + name;
  return {
    read(): Value | null {
      try {
        return JSON.parse(window[area].getItem(key()) ?? 'null') as Value | null;
      } catch {
        return null;
      }
    },
    write(value: Value | null) {
      try {
        if (value === null) window[area].removeItem(key());
        else window[area].setItem(key(), JSON.stringify(value));
      } catch {
        // The visit carries on from memory.
      }
    },
  };
}

import { pagePath } from '../request';

/** One value kept for this link. In-app browsers may throw at the mere mention of storage: then nothing is kept. */
export function stored<Value>(area: 'localStorage' | 'sessionStorage') {
  return {
    read(): Value | null {
      try {
        return JSON.parse(window[area].getItem(pagePath()) ?? 'null') as Value | null;
      } catch {
        return null;
      }
    },
    write(value: Value | null) {
      try {
        if (value === null) window[area].removeItem(pagePath());
        else window[area].setItem(pagePath(), JSON.stringify(value));
      } catch {
        // The visit carries on from memory.
      }
    },
  };
}

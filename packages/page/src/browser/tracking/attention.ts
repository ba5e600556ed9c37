import type { PublicLine } from '@sales-proposal/core';
import { rowsOf } from '../read-page';
import { ABOVE_THE_BAR } from '../viewport';

const DWELL_MS = 2000;
const SIGNS_OF_A_PERSON = ['pointerdown', 'touchstart', 'scroll', 'wheel', 'keydown'];

/** Calls back for each key that stays in view for 2 s on end. A hidden tab shows nothing. */
function createDwellClock(onDwell: (key: string) => void) {
  const timers = new Map<string, number | undefined>();

  function enter(key: string) {
    clearTimeout(timers.get(key));
    const visible = document.visibilityState === 'visible';
    timers.set(key, visible ? window.setTimeout(() => onDwell(key), DWELL_MS) : undefined);
  }
  function leave(key: string) {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }
  const restart = () => [...timers.keys()].forEach(enter);
  function stop() {
    [...timers.keys()].forEach(leave);
    document.removeEventListener('visibilitychange', restart);
  }

  document.addEventListener('visibilitychange', restart);
  return { enter, leave, stop };
}

/** Tells a person from a link scanner, which leaves at once and touches nothing. */
export function watchForPerson(onPerson: () => void) {
  createDwellClock(onPerson).enter('page');
  for (const type of SIGNS_OF_A_PERSON)
    addEventListener(type, onPerson, { once: true, passive: true, capture: true });
}

/** Reports the lines that the client dwells on, until the returned function is called. */
export function watchLines(lines: PublicLine[], onViewed: (lineId: string) => void) {
  const clock = createDwellClock(onViewed);
  const lineIds = new Map<Element, string>(rowsOf(lines).map(({ row, line }) => [row, line.id]));
  const threshold = 0.5;
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, intersectionRatio } of entries) {
        const lineId = lineIds.get(target);
        if (lineId) (intersectionRatio >= threshold ? clock.enter : clock.leave)(lineId);
      }
    },
    { threshold, rootMargin: ABOVE_THE_BAR },
  );
  for (const row of lineIds.keys()) observer.observe(row);

  return () => {
    observer.disconnect();
    clock.stop();
  };
}

// What keeps a list of a hundred lines as quick as a short one.
import type { PricedLine, PublicProposal } from '@sales-proposal/core';
import { useEffect, useState } from 'preact/hooks';

/** From here on, rows are out of view while the headcount's control is in it. */
export const FIRST_FAR_ROW = 8;

/** Longer than a slow phone takes to paint, and shorter than a thumb takes to scroll. */
const CATCH_UP_MS = 150;

/** After a change of headcount the total is painted first, and the far rows follow. */
export function useFarLines(lines: PricedLine[], headcount: number | null) {
  const [painted, setPainted] = useState(headcount);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(headcount), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [headcount]);
  const isBehind = painted !== headcount;
  const [kept] = useState({ lines });
  if (!isBehind) kept.lines = lines;
  return kept.lines;
}

/** As a page opens, Chromium's autofill lays out every text field, one row at a time. */
export const FIRST_LATE_STEPPER = 20;

/** The indexes of the lines whose rows have come within a screen of the view, or taken the focus. */
export function useReachedLines(proposal: PublicProposal) {
  const [reached, setReached] = useState<ReadonlySet<number>>(new Set());
  useEffect(() => {
    const reach = (row: HTMLElement) => {
      observer.unobserve(row);
      setReached((before) => new Set(before).add(Number(row.dataset.line)));
    };
    const observer = new IntersectionObserver(
      (entries) => entries.forEach((entry) => entry.isIntersecting && reach(entry.target as HTMLElement)),
      { rootMargin: '100% 0px' },
    );
    for (const row of [...document.querySelectorAll<HTMLElement>('[data-line]')].slice(FIRST_LATE_STEPPER)) {
      observer.observe(row);
      row.addEventListener('focusin', () => reach(row), { once: true });
    }
    return () => observer.disconnect();
  }, [proposal]);
  return reached;
}

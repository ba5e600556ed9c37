import { choose, exceedsTotalLimit, type PublicProposal, totalsOf } from '@sales-proposal/core';
import { useMemo, useRef, useState } from 'preact/hooks';
import type { LineControls } from '../view/controls';
import type { Visit } from './tracking/visit';

/** The proposal with the client's choices, and the controls that change them. */
export function useChoices(initial: PublicProposal, visit: Visit | null) {
  const [shown, setShown] = useState(() => ({ proposal: initial, totals: totalsOf(initial) }));
  const [overLimitLineId, setOverLimitLineId] = useState<string | null>(null);
  // The controls read from here and so never change, which lets untouched rows skip drawing.
  const latest = useRef(initial);

  function replace(next: PublicProposal, totals = totalsOf(next)) {
    latest.current = next;
    setShown({ proposal: next, totals });
    setOverLimitLineId(null);
  }

  const controls = useMemo<LineControls>(
    () => ({
      onChoose(choice) {
        const lines = choose(latest.current.lines, choice);
        if (!lines) return false;
        const next = { ...latest.current, lines };
        const totals = totalsOf(next);
        if (exceedsTotalLimit(totals)) {
          setOverLimitLineId(choice.lineId);
          return false;
        }
        replace(next, totals);
        visit?.chose(choice);
        return true;
      },
      onExpand: (lineId) => visit?.viewed(lineId),
    }),
    [visit],
  );

  return { ...shown, overLimitLineId, controls, replace };
}

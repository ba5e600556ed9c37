import { choose, exceedsTotalLimit, type SelectionChange, subjectOf } from '@sales-proposal/core';
import { useLayoutEffect, useMemo, useRef, useState } from 'preact/hooks';
import { type Chosen, priced } from '../page-data';
import type { LineControls } from '../view/controls';
import type { Album } from '../view/photo';
import { type EarlyInput, showChoices } from './read-page';
import type { Visit } from './tracking/visit';

/** The page after one choice, or why it is refused. */
function applyChoice({ proposal, selection }: Chosen, change: SelectionChange) {
  const changed = choose(proposal, selection, change);
  if (!changed) return 'not-allowed';
  const next = priced(proposal, changed);
  return exceedsTotalLimit(next.breakdown) ? 'over-limit' : next;
}

/** The one holder of the client's choices: the controls, the total and the signing request all follow it. */
export function useChoices(
  served: Chosen,
  visit: Visit | null,
  early: EarlyInput | null,
  onView: (album: Album) => void,
) {
  const [shown, setShown] = useState(served);
  const [overLimit, setOverLimit] = useState<string | null>(null);
  // The controls read from here and so never change, which lets untouched rows skip drawing.
  const latest = useRef(shown);

  function show(next: Chosen) {
    latest.current = next;
    setShown(next);
    setOverLimit(null);
  }

  /** Shows a version from the server, with the choices that had not reached it, and gives the result. */
  function adopt(version: Chosen) {
    let next = version;
    for (const choice of visit?.missedChoices(version.proposal) ?? []) {
      const result = applyChoice(next, choice);
      if (typeof result !== 'string') next = result;
    }
    show(next);
    return next;
  }

  const controls = useMemo<LineControls>(
    () => ({
      onChoose(choice) {
        const result = applyChoice(latest.current, choice);
        if (result === 'over-limit') setOverLimit(subjectOf(choice));
        if (typeof result === 'string') return false;
        show(result);
        visit?.chose(choice, result.proposal.revision);
        return true;
      },
      onExpand: (lineId) => visit?.viewed(lineId),
      onView,
    }),
    [visit],
  );

  // Hydration has to match the server's HTML, so earlier choices are applied just after it.
  useLayoutEffect(() => {
    // The rows start listening only after this effect.
    queueMicrotask(() => {
      adopt(served);
      early?.typedIn.forEach((field) => field.dispatchEvent(new Event('input')));
      early?.ticks.forEach(controls.onChoose);
    });
    addEventListener('pageshow', ({ persisted }) => {
      if (persisted || !early)
        setTimeout(() => showChoices(latest.current.breakdown.lines, latest.current.selection.headcount));
    });
  }, []);

  return { chosen: shown, overLimit, controls, adopt };
}

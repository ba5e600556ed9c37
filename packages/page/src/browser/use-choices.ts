import { choose, exceedsTotalLimit, type PublicProposal, totalsOf } from '@sales-proposal/core';
import { useLayoutEffect, useMemo, useRef, useState } from 'preact/hooks';
import type { Choice, LineControls } from '../view/controls';
import { type EarlyInput, showChoices } from './read-page';
import type { Visit } from './tracking/visit';

/** The proposal after one choice, or why it is refused. */
function applyChoice(proposal: PublicProposal, choice: Choice) {
  const lines = choose(proposal.lines, choice);
  if (!lines) return 'not-allowed';
  const next = { ...proposal, lines };
  const totals = totalsOf(next);
  return exceedsTotalLimit(totals) ? 'over-limit' : { proposal: next, totals };
}

/** The one holder of the client's choices: the controls, the total and the signing request all follow it. */
export function useChoices(served: PublicProposal, visit: Visit | null, early: EarlyInput | null) {
  const [shown, setShown] = useState(() => ({ proposal: served, totals: totalsOf(served) }));
  const [overLimitLineId, setOverLimitLineId] = useState<string | null>(null);
  // The controls read from here and so never change, which lets untouched rows skip drawing.
  const latest = useRef(served);

  function show(next: typeof shown) {
    latest.current = next.proposal;
    setShown(next);
    setOverLimitLineId(null);
  }

  /** Shows a version from the server, with the choices that had not reached it, and gives the result. */
  function adopt(proposal: PublicProposal) {
    let next = { proposal, totals: totalsOf(proposal) };
    for (const choice of visit?.missedChoices(proposal) ?? []) {
      const result = applyChoice(next.proposal, choice);
      if (typeof result !== 'string') next = result;
    }
    if (next.proposal !== latest.current) show(next);
    return next.proposal;
  }

  const controls = useMemo<LineControls>(
    () => ({
      onChoose(choice) {
        const result = applyChoice(latest.current, choice);
        if (result === 'over-limit') setOverLimitLineId(choice.lineId);
        if (typeof result === 'string') return false;
        show(result);
        visit?.chose(choice, result.proposal.revision);
        return true;
      },
      onExpand: (lineId) => visit?.viewed(lineId),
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
      if (persisted || !early) setTimeout(() => showChoices(latest.current.lines));
    });
  }, []);

  return { ...shown, overLimitLineId, controls, adopt };
}

import type { VisitEvent } from '@sales-proposal/core';
import { withLatest } from './outbox';
import { stored } from './stored';

type ChoiceEvent = Extract<VisitEvent, { type: 'selection_changed' }>;

function cameFromHistory(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'back_forward';
}

/** A session is one tab's stay with the link, reloads included. */
export function resumeSession(revision: number) {
  const store = stored<{ id: string; revision: number; choices: ChoiceEvent[] }>('sessionStorage');
  const earlier = store.read();
  // crypto.randomUUID is missing on plain http.
  const id = earlier?.id ?? crypto.getRandomValues(new Uint32Array(4)).join('-');
  // Back, or a restored tab, shows the HTML as it was first fetched, without the choices made since.
  let choices = earlier?.revision === revision && cameFromHistory() ? earlier.choices : [];
  const save = () => store.write({ id, revision, choices });
  save();

  return {
    id,
    missedChoices: choices,
    remember(choice: ChoiceEvent) {
      choices = withLatest(choices, choice);
      save();
    },
  };
}

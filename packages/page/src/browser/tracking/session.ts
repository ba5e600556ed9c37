import type { VisitEvent } from '@sales-proposal/core';
import { cameFromHistory } from '../history';
import { withLatest } from './outbox';
import { stored } from '../stored';

type ChoiceEvent = Extract<VisitEvent, { type: 'selection_changed' }>;

interface Session {
  id: string;
  choices: ChoiceEvent[];
  /** When the server last answered for a choice. */
  reportedAt: number;
}

/** A session is one tab's stay with the link, reloads included. */
export function resumeSession() {
  const store = stored<Session>('sessionStorage');
  // crypto.randomUUID is missing on plain http.
  const id = crypto.getRandomValues(new Uint32Array(4)).join('-');
  const session = store.read() ?? { id, choices: [], reportedAt: 0 };
  const update = (fields: Partial<Session>) => store.write(Object.assign(session, fields));

  // Back shows the HTML as it was first fetched, and a reload can overtake a report. Any other HTML has the
  // tab's choices already, and perhaps later ones from another device.
  const mayLackChoices = cameFromHistory() || session.reportedAt >= performance.timeOrigin;
  update({ choices: mayLackChoices ? session.choices : [] });

  return {
    id: session.id,
    choices: () => session.choices,
    remember: (choice: ChoiceEvent) => update({ choices: withLatest(session.choices, choice) }),
    markReported: () => update({ reportedAt: Date.now() }),
  };
}

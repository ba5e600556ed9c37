import type { VisitEvent, VisitReport } from '@sales-proposal/core';
import type { Choice } from '../../view/controls';
import { post } from '../request';
import { watchForPerson } from './attention';
import { createOutbox } from './outbox';
import { resumeSession } from './session';
import { stored } from './stored';

/** Starts telling the server what this visitor does. */
export function startVisit(revision: number) {
  const session = resumeSession(revision);
  const backlog = stored<{ revision: number; events: VisitEvent[] }>('localStorage');
  const earlier = backlog.read();
  // An edit by the provider may have reset a choice, which an old report must not bring back.
  const unsent =
    earlier?.events.filter(({ type }) => type !== 'selection_changed' || earlier.revision === revision) ?? [];

  const outbox = createOutbox({
    unsent,
    save: (events) => backlog.write(events.length > 0 ? { revision, events } : null),
    async send(events) {
      const report: VisitReport = { sessionId: session.id, events };
      return (await post('/events', report, { keepalive: true })).status;
    },
  });

  let isOpened = false;
  function opened() {
    if (!isOpened) outbox.add({ type: 'opened' });
    isOpened = true;
  }
  watchForPerson(opened);

  const flush = () => void outbox.flush();
  addEventListener('online', flush);
  document.addEventListener('visibilitychange', flush);

  const viewedLines = new Set<string>();
  return {
    sessionId: session.id,
    /** Choices from an earlier load that the server may not have had when it drew this one. */
    missedChoices: [
      ...session.missedChoices,
      ...unsent.filter((event) => event.type === 'selection_changed'),
    ],
    flush: outbox.flush,
    end: outbox.close,
    viewed: (lineId: string) => {
      opened();
      if (!viewedLines.has(lineId)) outbox.add({ type: 'line_viewed', lineId });
      viewedLines.add(lineId);
    },
    chose: (choice: Choice) => {
      opened();
      const event = { ...choice, type: 'selection_changed' } as const;
      session.remember(event);
      outbox.add(event);
    },
  };
}

export type Visit = ReturnType<typeof startVisit>;

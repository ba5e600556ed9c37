import {
  type PublicProposal,
  type SelectionChange,
  type VisitEvent,
  type VisitReport,
  wasResetSince,
} from '@sales-proposal/core';
import { post } from '../request';
import { watchForPerson } from './attention';
import { createOutbox } from './outbox';
import { resumeSession } from './session';
import { stored } from '../stored';

const isChoice = (event: VisitEvent) => event.type === 'selection_changed';

/** Starts telling the server what this visitor does. */
export function startVisit() {
  const session = resumeSession();
  const backlog = stored<{ events: VisitEvent[] }>('localStorage');
  const unsent = backlog.read()?.events ?? [];
  unsent.filter(isChoice).forEach(session.remember);

  let onGone: (() => void) | undefined;
  const outbox = createOutbox({
    unsent,
    save: (events) => backlog.write(events.length > 0 ? { events } : null),
    async send(events) {
      const report: VisitReport = { sessionId: session.id, events };
      const { status } = await post('/events', report, { keepalive: true });
      if (status === 410) onGone?.();
      if (events.some(isChoice)) session.markReported();
      return status;
    },
  });

  let isOpened = false;
  function opened() {
    if (!isOpened) outbox.add({ type: 'opened' });
    isOpened = true;
  }
  watchForPerson(opened);
  if (unsent.length > 0) opened();

  const flush = () => void outbox.flush();
  addEventListener('online', flush);
  document.addEventListener('visibilitychange', flush);

  const viewedLines = new Set<string>();
  return {
    sessionId: session.id,
    /** This tab's choices that the server may not have had when it gave `proposal`, less those that an edit reset. */
    missedChoices: (proposal: PublicProposal): SelectionChange[] =>
      session.choices().filter((choice) => {
        const resetAt =
          'headcount' in choice
            ? proposal.headcountResetAtRevision
            : proposal.lines.find(({ id }) => id === choice.lineId)?.resetAtRevision;
        return !wasResetSince(resetAt, choice.revision ?? 0);
      }),
    flush: outbox.flush,
    end: outbox.close,
    /** Calls back when the server says that the link no longer works. */
    whenGone: (listener: () => void) => void (onGone = listener),
    viewed: (lineId: string) => {
      opened();
      if (!viewedLines.has(lineId)) outbox.add({ type: 'line_viewed', lineId });
      viewedLines.add(lineId);
    },
    chose: (choice: SelectionChange, revision: number) => {
      opened();
      const event = { ...choice, type: 'selection_changed', revision } as const;
      session.remember(event);
      outbox.add(event);
    },
  };
}

export type Visit = ReturnType<typeof startVisit>;

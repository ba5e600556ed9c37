import {
  choose,
  exceedsTotalLimit,
  LIMITS,
  type Line,
  type Proposal,
  totalsOf,
  type VisitEvent,
  type VisitReport,
  wasResetSince,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { selectEvents, toEvent } from '../proposals/list-events';
import { type NewEvent, saveWithEvents } from './event-log';

function choiceOn(lines: Line[], { lineId }: NewEvent) {
  const line = lines.find(({ id }) => id === lineId);
  return `${line?.clientSelected} ${line?.clientQuantity}`;
}

/**
 * The lines after a report, and the events that had an effect. One that the proposal's rules do not allow is passed
 * over, not refused: the provider may have edited the lines while the page stood open.
 */
function applyEvents(proposal: Proposal, events: VisitEvent[]) {
  let { lines } = proposal;
  const applied = events.flatMap((event): NewEvent[] => {
    if (event.type === 'opened') return [event];
    const line = lines.find(({ id }) => id === event.lineId);
    if (!line) return [];
    const lineName = line.nameSnapshot;
    if (event.type === 'line_viewed') {
      if (!line.clientReviewed)
        lines = lines.map((other) => (other === line ? { ...line, clientReviewed: true } : other));
      return [{ ...event, lineName }];
    }

    const { revision = proposal.revision, ...choice } = event;
    const chosen = wasResetSince(line, revision) ? null : choose(lines, choice);
    if (!chosen || choiceOn(chosen, event) === choiceOn(lines, event)) return [];
    if (exceedsTotalLimit(totalsOf({ ...proposal, lines: chosen }))) return [];
    lines = chosen;
    const { selected, quantity = line.clientQuantity } = event;
    const change = selected === line.clientSelected ? 'quantity' : selected ? 'added' : 'removed';
    return [{ ...choice, quantity, change, lineName }];
  });
  return { lines, applied };
}

/** Stores a visitor's choices and logs what is new in this session. */
export async function recordVisit(write: Write, proposal: Proposal, { sessionId, events }: VisitReport) {
  if (proposal.authorisedAt) return;
  const { lines, applied } = applyEvents(proposal, events);
  const logged = await selectEvents(write, proposal.id).where('sessionId', '=', sessionId).execute();
  const session: NewEvent[] = logged.map(toEvent);

  for (const event of applied) {
    const previous = session.findLast(
      ({ type, lineId }) => type === event.type && (type === 'opened' || lineId === event.lineId),
    );
    // The page sends a report again when it hears no answer. That leaves every choice as it found it.
    const isNewChoice =
      event.type === 'selection_changed' &&
      (previous?.selected !== event.selected ||
        previous?.quantity !== event.quantity ||
        choiceOn(lines, event) !== choiceOn(proposal.lines, event));
    if (!previous || isNewChoice) session.push(event);
  }

  const isOpened = applied.some(({ type }) => type === 'opened');
  const firstViewedAt = proposal.firstViewedAt ?? (isOpened ? write.now() : null);
  // A full log takes no more events, but the client's choices are still kept.
  const room = Math.max(0, LIMITS.eventsPerProposal - proposal.eventCount);
  const fresh = session.slice(logged.length, logged.length + room);
  if (fresh.length === 0 && lines === proposal.lines && firstViewedAt === proposal.firstViewedAt) return;
  await saveWithEvents(write, { ...proposal, lines, firstViewedAt }, sessionId, fresh);
}

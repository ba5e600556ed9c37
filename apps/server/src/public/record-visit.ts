import {
  choose,
  exceedsTotalLimit,
  LIMITS,
  type Proposal,
  totalsOf,
  type VisitReport,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { selectEvents, toEvent } from '../proposals/list-events';
import { type NewEvent, saveWithEvents } from './event-log';

/**
 * Stores a visitor's choices and logs what is new in this session. An event that the proposal's rules do not allow
 * is passed over, not refused: the provider may have edited the lines while the page stood open.
 */
export async function recordVisit(write: Write, proposal: Proposal, { sessionId, events }: VisitReport) {
  if (proposal.authorisedAt) return;
  const session: NewEvent[] = (
    await selectEvents(write, proposal.id).where('sessionId', '=', sessionId).execute()
  ).map(toEvent);
  const alreadyLogged = session.length;
  let { lines, firstViewedAt } = proposal;

  for (const event of events) {
    if (event.type === 'opened') {
      firstViewedAt ??= write.now();
      if (!session.some(({ type }) => type === 'opened')) session.push(event);
      continue;
    }

    const line = lines.find(({ id }) => id === event.lineId);
    if (!line) continue;
    const previous = session.findLast(({ type, lineId }) => type === event.type && lineId === line.id);
    if (event.type === 'line_viewed') {
      if (!previous) session.push({ ...event, lineName: line.nameSnapshot });
      if (!line.clientReviewed)
        lines = lines.map((other) => (other === line ? { ...line, clientReviewed: true } : other));
      continue;
    }

    const chosen = choose(lines, event);
    if (!chosen || exceedsTotalLimit(totalsOf({ ...proposal, lines: chosen }))) continue;
    lines = chosen;
    const { selected, quantity = line.clientQuantity } = event;
    // The page sends a report again when it hears no answer.
    if (previous?.selected === selected && previous.quantity === quantity) continue;
    const onlyQuantity = selected === line.clientSelected && quantity !== line.clientQuantity;
    const change = onlyQuantity ? 'quantity' : selected ? 'added' : 'removed';
    session.push({ ...event, quantity, change, lineName: line.nameSnapshot });
  }

  // A full log takes no more events, but the client's choices are still kept.
  const room = Math.max(0, LIMITS.eventsPerProposal - proposal.eventCount);
  const fresh = session.slice(alreadyLogged, alreadyLogged + room);
  if (fresh.length === 0 && lines === proposal.lines && firstViewedAt === proposal.firstViewedAt) return;
  await saveWithEvents(write, { ...proposal, lines, firstViewedAt }, sessionId, fresh);
}

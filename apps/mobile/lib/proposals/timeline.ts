import { dayOf, type Instant, type LossReason, type ReplyKind, type ViewEvent } from '@sales-proposal/core';

export interface ClientAct {
  kind:
    'opened' | 'reviewed' | 'added' | 'removed' | 'quantity' | 'headcount' | 'signed' | 'late' | ReplyKind;
  at: Instant;
  names: string[];
  quantity: number | null;
  reply?: { message: string; reason: LossReason | null };
}

export interface Visit {
  lastAt: Instant;
  happenings: ClientAct[];
}

function actOf(event: ViewEvent): ClientAct {
  const plain = { at: event.occurredAt, names: [], quantity: null };
  switch (event.type) {
    case 'opened':
      return { ...plain, kind: 'opened' };
    case 'line_viewed':
      return { ...plain, kind: 'reviewed', names: [event.lineName] };
    case 'selection_changed':
      return event.change === 'headcount'
        ? { ...plain, kind: 'headcount', names: [event.label], quantity: event.headcount }
        : { ...plain, kind: event.change, names: [event.lineName], quantity: event.quantity };
    case 'replied':
      return { ...plain, kind: event.kind, reply: { message: event.message, reason: event.reason } };
    case 'opened_late':
      return { ...plain, kind: 'late' };
    case 'authorised':
      return { ...plain, kind: 'signed' };
  }
}

/** A tab can stay open for days, so a pause this long begins another visit. */
const PAUSE_MS = 30 * 60_000;

/**
 * Groups events, given newest first, into visits, newest first. A visit lies within one day, and all the services
 * reviewed in it make one entry.
 */
export function groupIntoVisits(events: ViewEvent[], timeZone: string): Visit[] {
  const visits: Visit[] = [];
  const latestBySession = new Map<string, Visit>();
  const continues = ({ lastAt }: Visit, at: Instant) =>
    Date.parse(at) - Date.parse(lastAt) < PAUSE_MS && dayOf(at, timeZone) === dayOf(lastAt, timeZone);

  for (const event of [...events].reverse()) {
    const { sessionId, occurredAt: at } = event;
    let visit = latestBySession.get(sessionId);
    if (!visit || !continues(visit, at)) {
      visit = { lastAt: at, happenings: [] };
      latestBySession.set(sessionId, visit);
      visits.push(visit);
    }
    visit.lastAt = at;
    const entry = actOf(event);
    const reviewed = entry.kind === 'reviewed' && visit.happenings.find(({ kind }) => kind === 'reviewed');
    if (reviewed) reviewed.names.push(...entry.names);
    else visit.happenings.push(entry);
  }
  return visits.reverse();
}

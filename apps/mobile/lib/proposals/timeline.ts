import { dayOf, type Instant, type ViewEvent } from '@sales-proposal/core';

interface Happening {
  kind: 'opened' | 'reviewed' | 'added' | 'removed' | 'quantity' | 'signed';
  at: Instant;
  names: string[];
  quantity: number | null;
}

export interface Visit {
  startedAt: Instant;
  lastAt: Instant;
  happenings: Happening[];
}

const KINDS = {
  opened: 'opened',
  line_viewed: 'reviewed',
  authorised: 'signed',
  selection_changed: 'quantity',
} as const;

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

  for (const { sessionId, occurredAt: at, type, change, lineName, quantity } of [...events].reverse()) {
    let visit = latestBySession.get(sessionId);
    if (!visit || !continues(visit, at)) {
      visit = { startedAt: at, lastAt: at, happenings: [] };
      latestBySession.set(sessionId, visit);
      visits.push(visit);
    }
    visit.lastAt = at;
    const kind = change ?? KINDS[type];
    const names = lineName ? [lineName] : [];
    const reviewed = kind === 'reviewed' && visit.happenings.find((happening) => happening.kind === kind);
    if (reviewed) reviewed.names.push(...names);
    else visit.happenings.push({ kind, at, names, quantity });
  }
  return visits.reverse();
}

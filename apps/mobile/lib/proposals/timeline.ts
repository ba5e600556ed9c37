import type { ViewEvent } from '@sales-proposal/core';

interface Happening {
  kind: 'opened' | 'reviewed' | 'added' | 'removed' | 'quantity' | 'signed';
  names: string[];
  quantity: number | null;
}

export interface Visit {
  sessionId: string;
  startedAt: string;
  happenings: Happening[];
}

const KINDS = {
  opened: 'opened',
  line_viewed: 'reviewed',
  authorised: 'signed',
  selection_changed: 'quantity',
} as const;

/** Groups events, given newest first, into visits, newest first. Within a visit all reviewed services make one entry. */
export function groupIntoVisits(events: ViewEvent[]): Visit[] {
  const visits = new Map<string, Visit>();
  for (const { sessionId, occurredAt, type, change, lineName, quantity } of [...events].reverse()) {
    const visit = visits.get(sessionId) ?? { sessionId, startedAt: occurredAt, happenings: [] };
    visits.set(sessionId, visit);
    const kind = change ?? KINDS[type];
    const names = lineName ? [lineName] : [];
    const reviewed = kind === 'reviewed' && visit.happenings.find((happening) => happening.kind === kind);
    if (reviewed) reviewed.names.push(...names);
    else visit.happenings.push({ kind, names, quantity });
  }
  return [...visits.values()].reverse();
}

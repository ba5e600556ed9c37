import { randomUUID } from 'node:crypto';
import { type Proposal, totalsOf, type ViewEvent } from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { toRow } from '../database/tables';
import { saveProposal } from '../proposals/store';

export type NewEvent = Pick<ViewEvent, 'type'> &
  Partial<Pick<ViewEvent, 'lineId' | 'lineName' | 'change' | 'selected' | 'quantity'>>;

/** Saves a proposal that a visitor changed, together with the events that tell of it. */
export async function saveWithEvents(
  write: Write,
  proposal: Proposal,
  sessionId: string,
  events: NewEvent[],
) {
  const { db, providerId, now } = write;
  const last = events.at(-1);
  if (last) {
    const shared = { providerId, proposalId: proposal.id, sessionId, occurredAt: now() };
    const rows = events.map((event, index) => ({
      ...toRow(event),
      ...shared,
      id: randomUUID(),
      position: proposal.eventCount + index + 1,
    }));
    await db.insertInto('events').values(rows).execute();
  }
  await saveProposal(write, {
    ...proposal,
    ...totalsOf(proposal),
    ...(last && { lastEventType: last.type, lastEventAt: now() }),
    eventCount: proposal.eventCount + events.length,
    openCount: proposal.openCount + events.filter((event) => event.type === 'opened').length,
    updatedAt: now(),
  });
}

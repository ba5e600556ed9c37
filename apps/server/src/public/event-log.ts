import { randomUUID } from 'node:crypto';
import { type Happening, type Proposal, readEvent, type ViewEvent, withFormat } from '@sales-proposal/core';
import type { Write } from '../changes/write';
import type { ProviderContext } from '../context';
import { saveProposal } from '../proposals/store';

const selectEvents = ({ db, providerId }: ProviderContext, proposalId: string) =>
  db
    .selectFrom('events')
    .select('record')
    .where('providerId', '=', providerId)
    .where('proposalId', '=', proposalId)
    .orderBy('position');
type EventQuery = ReturnType<typeof selectEvents>;

export async function loadEvents(
  context: ProviderContext,
  proposalId: string,
  narrow: (query: EventQuery) => EventQuery,
) {
  const rows = await narrow(selectEvents(context, proposalId)).execute();
  return rows.flatMap(({ record }) => readEvent(JSON.parse(record)) ?? []);
}

/** Saves a proposal that a visitor changed, together with the events that tell of it. */
export async function saveWithEvents(
  write: Write,
  { proposal, sessionId, happenings }: { proposal: Proposal; sessionId: string; happenings: Happening[] },
) {
  const { db, providerId, now } = write;
  const last = happenings.at(-1);
  if (last) {
    const rows = happenings.map((happening, index) => {
      const place = { proposalId: proposal.id, sessionId, position: proposal.eventCount + index + 1 };
      const event: ViewEvent = withFormat({ ...happening, ...place, id: randomUUID(), occurredAt: now() });
      return { ...place, providerId, record: JSON.stringify(event) };
    });
    await db.insertInto('events').values(rows).execute();
  }
  await saveProposal(write, {
    ...proposal,
    ...(last && { lastEventType: last.type, lastEventAt: now() }),
    eventCount: proposal.eventCount + happenings.length,
    openCount: proposal.openCount + happenings.filter(({ type }) => type === 'opened').length,
    updatedAt: now(),
  });
}

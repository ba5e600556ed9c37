import {
  type Happening,
  isOpen,
  LIMITS,
  type Proposal,
  type Reply,
  type VisitReport,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { Refusal, refuseProblems } from '../http/refusal';
import { loadEvents, saveWithEvents } from './event-log';
import { unavailable } from './links';

const loggedIn = (write: Write, { id }: Proposal, sessionId: string) =>
  loadEvents(write, id, (query) => query.where('sessionId', '=', sessionId));

/** A reply changes no status, and only the provider reads it. An expired link takes only a request to renew. */
export async function recordReply(
  write: Write,
  { proposal, sessionId, lineId, ...content }: Reply & { proposal: Proposal },
) {
  const { kind, message } = content;
  if (!isOpen(proposal.status) && !(proposal.status === 'expired' && kind === 'renew')) throw unavailable();
  if (isOpen(proposal.status) && kind === 'renew') refuseProblems({ kind: 'proposal_not_expired' });
  if (!message && (kind === 'question' || kind === 'change')) refuseProblems({ message: 'required' });

  // The page sends a reply again when it hears no answer.
  const previous = (await loggedIn(write, proposal, sessionId)).findLast((event) => event.type === 'replied');
  if (previous?.kind === kind && previous.message === message && previous.reason === content.reason) return;
  if (proposal.replyCount >= LIMITS.repliesPerProposal) throw new Refusal(429, 'too_many_replies');

  const line = proposal.offer.lines.find(({ id }) => id === lineId);
  const happening: Happening = {
    type: 'replied',
    ...content,
    lineId: line?.id ?? null,
    lineName: line?.nameSnapshot ?? null,
  };
  await saveWithEvents(write, {
    proposal: {
      ...proposal,
      replyCount: proposal.replyCount + 1,
      lastReply: { ...content, at: write.now() },
    },
    sessionId,
    happenings: [happening],
  });
}

/** Tells the provider, once a session, that someone has come to a link that has expired. */
export async function recordLateVisit(
  write: Write,
  { proposal, sessionId, events }: VisitReport & { proposal: Proposal },
) {
  if (!events.some(({ type }) => type === 'opened') || proposal.eventCount >= LIMITS.eventsPerProposal)
    return;
  if ((await loggedIn(write, proposal, sessionId)).some(({ type }) => type === 'opened_late')) return;
  await saveWithEvents(write, {
    proposal: { ...proposal, lastLateVisitAt: write.now() },
    sessionId,
    happenings: [{ type: 'opened_late' }],
  });
}

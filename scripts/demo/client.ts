import { type FlatProposal, type ReplyKind, selectionIn, stateSelection } from '@sales-proposal/core';
import { randomUUID } from 'node:crypto';

/** Calls a route as the provider, or as a visitor on a public path. */
export type Call = <Reply>(method: 'POST' | 'PUT', url: string, payload?: object) => Promise<Reply>;

const FLOURISH = Array.from({ length: 160 }, (_, step) => [
  160 + step * 4.2 + 55 * Math.cos(step / 5),
  210 + (120 - step * 0.6) * Math.sin(step / 5),
]);

/** Opens a shared proposal as its client and reads some of it. Gives what they can do next. */
export async function visit(call: Call, proposal: FlatProposal) {
  const sessionId = randomUUID();
  const post = (route: string, body: object) =>
    call('POST', `/p/${proposal.publicToken}/${route}`, { sessionId, ...body });
  const read = proposal.lines.slice(0, 2 + (proposal.title.length % 4));
  await post('events', {
    events: [{ type: 'opened' }, ...read.map(({ id }) => ({ type: 'line_viewed', lineId: id }))],
  });
  return {
    reply: (kind: ReplyKind, message: string) => post('replies', { kind, message }),
    sign: () =>
      post('authorise', {
        signerName: proposal.clientName,
        signerEmail: 'eventos@example.com',
        strokes: [FLOURISH],
        ...stateSelection(proposal, selectionIn(proposal)),
        expectedTotal: proposal.total,
        revision: proposal.revision,
      }),
  };
}

import { isOpen, type Proposal, statusAt } from '@sales-proposal/core';
import { write, type Write } from '../changes/write';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { findProposal } from '../proposals/store';
import { isToken } from '../tokens';

/** Unknown, unshared, expired, cancelled and deleted links all get this one answer. */
const unavailable = () => new Refusal(410, 'unavailable');

const isReadable = (status: Proposal['status']) => isOpen(status) || status === 'authorised';

/** Whose proposal a working link names, and just enough to tell whether it or the brand has changed. */
export async function findLink({ db, now }: Context, token: string) {
  if (!isToken(token)) return undefined;
  const link = await db
    .selectFrom('proposals')
    .innerJoin('providers', 'providers.id', 'proposals.providerId')
    .select(['proposals.id', 'providerId', 'proposals.seq', 'providers.seq as brandSeq'])
    .select(['expiresAt', 'sentAt', 'firstViewedAt', 'authorisedAt', 'cancelledAt'])
    .select((query) => query.selectFrom('installation').select('feedEpoch').as('feedEpoch'))
    .where('publicToken', '=', token)
    .executeTakeFirst();
  return link && isReadable(statusAt(link, now())) ? link : undefined;
}

export async function requireLink(context: Context, token: string) {
  const link = await findLink(context, token);
  if (!link) throw unavailable();
  return link;
}

/** A visitor's write. The proposal is read under the provider's lock, so an edit or cancellation cannot slip between. */
export const writeAsVisitor = <Result>(
  context: Context,
  link: { id: string; providerId: string },
  work: (write: Write, proposal: Proposal) => Promise<Result>,
) =>
  write({ ...context, providerId: link.providerId }, unavailable, async (current) => {
    const proposal = await findProposal(current, link.id);
    if (!proposal || !isReadable(proposal.status)) throw unavailable();
    return work(current, proposal);
  });

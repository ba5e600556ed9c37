import { isOpen, type Proposal, statusOf } from '@sales-proposal/core';
import { CompiledQuery, type InferResult } from 'kysely';
import { write, type Write } from '../changes/write';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { findProposal } from '../proposals/store';
import { isToken } from '../tokens';

/** Unknown, unshared, expired, cancelled and deleted links all get this one answer. */
export const unavailable = () => new Refusal(410, 'unavailable');

const isReadable = (status: Proposal['status']) => isOpen(status) || status === 'authorised';

/** Finds whose proposal a working link names, and just enough to tell whether it or the brand has changed. */
export function linkFinder({ db, now }: Context) {
  // Compiled once, since every page asks this and building the query takes longer than running it.
  const query = db
    .selectFrom('proposals')
    .innerJoin('providers', 'providers.id', 'proposals.providerId')
    .crossJoin('installation')
    .select(['proposals.id', 'providerId', 'proposals.seq', 'providers.seq as brandSeq', 'feedEpoch'])
    .select(['stage', 'expiresAt'])
    .where('publicToken', '=', '')
    .compile();

  return async (token: string) => {
    if (!isToken(token)) return undefined;
    const [link] = (
      await db.executeQuery<InferResult<typeof query>[0]>(CompiledQuery.raw(query.sql, [token]))
    ).rows;
    return link && isReadable(statusOf(link.stage, link.expiresAt <= now())) ? link : undefined;
  };
}

export type Link = NonNullable<Awaited<ReturnType<ReturnType<typeof linkFinder>>>>;

/** A visitor's write. The proposal is read under the provider's lock, so an edit or cancellation cannot slip between. */
export const writeAsVisitor = <Result>(
  context: Context,
  link: Link,
  work: (write: Write, proposal: Proposal) => Promise<Result>,
) =>
  write({ ...context, providerId: link.providerId }, unavailable, async (current) => {
    const proposal = await findProposal(current, link.id);
    if (!proposal || !isReadable(proposal.status)) throw unavailable();
    return work(current, proposal);
  });

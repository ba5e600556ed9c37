import { type Proposal, stageOf, type Status, statusOf } from '@sales-proposal/core';
import { CompiledQuery, type InferResult } from 'kysely';
import { write, type Write } from '../changes/write';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { findProposal } from '../proposals/store';
import { isToken } from '../tokens';

/** Unknown, unshared, cancelled and deleted links all get this one answer, and so does signing an expired one. */
export const unavailable = () => new Refusal(410, 'unavailable');

const hasLink = (stage: Status) => stage !== 'draft' && stage !== 'cancelled';

/** Finds whose proposal a link names, expired or not, and just enough to tell whether it or the brand has changed. */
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
    if (!link || !hasLink(link.stage)) return undefined;
    return { ...link, isExpired: statusOf(link.stage, link.expiresAt <= now()) === 'expired' };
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
    let proposal = await findProposal(current, link.id);
    // A revision may have taken the link over since it was looked up.
    while (proposal?.replacedBy) proposal = await findProposal(current, proposal.replacedBy);
    if (!proposal || !hasLink(stageOf(proposal))) throw unavailable();
    return work(current, proposal);
  });

import { randomUUID } from 'node:crypto';
import {
  createDraft,
  deletionCovers,
  descendsFrom,
  exceedsTotalLimit,
  field,
  flatEventSchema,
  flatProposalSchema,
  fromFlat,
  joinLineages,
  LIMITS,
  type LostVersion,
  offerProblems,
  type Proposal,
  readEvent,
  type RecoveryOutcome,
  toFlat,
  withFormat,
} from '@sales-proposal/core';
import { attempt, differenceBy, isEqual, uniqBy } from 'es-toolkit';
import { refuseIfFull } from '../changes/account-limit';
import { findDeletion, removeDeletion } from '../changes/deletions';
import type { Write } from '../changes/write';
import { inSlices } from '../heavy-work/slices';
import { findProposal, loadProposals, saveProposal } from '../proposals/store';
import { loadEvents } from '../public/event-log';
import { randomToken } from '../tokens';
import { mergeProposals } from './merge-proposals';
import { sealHolds } from './seal';

const returningEventSchema = flatEventSchema.extend({ sessionId: field.text(200) });

/** The proposal that a phone sent, if it is one that this installation could have given it. */
function readReturning({ secret, providerId }: Write, { id, record }: LostVersion) {
  const [, proposal] = attempt(() => fromFlat(record));
  const isSound =
    proposal?.id === id &&
    proposal.providerId === providerId &&
    sealHolds(secret, proposal) &&
    flatProposalSchema.safeParse(toFlat(proposal)).success &&
    Object.keys(offerProblems(proposal.offer)).length === 0 &&
    !exceedsTotalLimit(proposal.breakdown);
  return isSound ? proposal : undefined;
}

/** A deal's link belongs to its latest version, unless an earlier one has been signed there. */
async function withOwnLink(write: Write, proposal: Proposal): Promise<Proposal> {
  const [holder] = await loadProposals(write, (query) =>
    query.where('publicToken', '=', proposal.publicToken).where('id', '<>', proposal.id),
  );
  if (!holder) return proposal;
  if (holder.agreement || holder.version >= proposal.version)
    return {
      ...proposal,
      publicToken: (await findProposal(write, proposal.id))?.publicToken ?? randomToken(),
    };
  await saveProposal(write, {
    ...holder,
    publicToken: randomToken(),
    replacedBy: proposal.id,
    cancelledAt: holder.cancelledAt ?? proposal.sentAt,
  });
  return proposal;
}

/** Saves a proposal with its agreement, and adds to its timeline those of a phone's events that the server lacks. */
async function restore(write: Write, proposal: Proposal, events: unknown[] = []) {
  const { db, providerId } = write;
  const proposalId = proposal.id;
  const held = await loadEvents(write, proposalId, (query) => query);
  const count = held.at(-1)?.position ?? 0;
  const sent = events.flatMap(
    (event) => attempt(() => readEvent(returningEventSchema.parse(event)))[1] ?? [],
  );
  // A phone holds a timeline only once it has shown it.
  if (proposal.agreement && ![...held, ...sent].some(({ type }) => type === 'authorised')) {
    const { id, signedAt: occurredAt } = proposal.agreement.frozen;
    sent.push(withFormat({ type: 'authorised', id, proposalId, sessionId: id, position: 0, occurredAt }));
  }
  const rows = differenceBy(
    uniqBy(sent, ({ id }) => id),
    held,
    ({ id }) => id,
  )
    .slice(0, Math.max(LIMITS.eventsPerProposal - count, 0))
    .map((event, index) => {
      const place = { proposalId, sessionId: event.sessionId, position: count + index + 1 };
      return { ...place, providerId, record: JSON.stringify({ ...event, ...place }) };
    });

  await saveProposal(write, { ...(await withOwnLink(write, proposal)), eventCount: count + rows.length });
  await inSlices(rows, (some) => db.insertInto('events').values(some).execute());
  if (proposal.agreement)
    await db
      .insertInto('authorisations')
      .values({ providerId, proposalId, record: JSON.stringify(proposal.agreement.frozen) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

export async function recoverProposal(write: Write, item: LostVersion): Promise<RecoveryOutcome> {
  const stored = await findProposal(write, item.id);
  const returning = readReturning(write, item);
  if (!returning) return 'refused';

  if (!stored) {
    const deletion = await findDeletion(write, 'proposal', item.id);
    if (deletion && deletionCovers(deletion, returning)) return 'known';
    await refuseIfFull(write, 'proposal');
    await removeDeletion(write, 'proposal', item.id);
    await restore(write, { ...returning, lineage: joinLineages(returning.lineage, deletion) }, item.events);
    return 'recovered';
  }
  if (descendsFrom(stored.lineage, returning.lineage) && (stored.agreement || !returning.agreement))
    return 'known';

  const { merged, displaced } = mergeProposals(stored, returning);
  const signed = returning.agreement?.frozen;
  if (signed && !isEqual(signed, merged.agreement?.frozen)) {
    // The link was open again, and was signed again. Neither agreement may be dropped.
    const offer = { ...returning.offer, duplicateOf: stored.id };
    if (!(await findProposal(write, signed.id)))
      await restore(write, { ...returning, id: signed.id, publicToken: randomToken(), offer }, item.events);
    await restore(write, merged);
    return 'signed_twice';
  }
  if (displaced) {
    const identity = { id: randomUUID(), providerId: write.providerId, publicToken: randomToken() };
    const offer = { ...displaced, duplicateOf: stored.id, conflictsWith: stored.id };
    await saveProposal(write, createDraft(identity, offer, write.now()));
  }
  await restore(write, merged, item.events);
  return 'recovered';
}

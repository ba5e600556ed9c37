import {
  asOf,
  type Cancellation,
  followedIdOf,
  fromFlat,
  type Offer,
  photosOnPage,
  type Proposal,
} from '@sales-proposal/core';
import { compact, isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/lib/api/api-error';
import { lastWritesTo } from '@/lib/database/held';
import { readRivalId } from '@/lib/database/proposal-list';
import { readEntries } from '@/lib/database/queue';
import { readProposals, readProvider } from '@/lib/database/records';
import type { Sql } from '@/lib/database/sql';
import { uploadNow } from '@/lib/images/uploads';
import { logFailure, logged } from '@/lib/log';
import {
  localRefusal,
  proposalCreation,
  proposalDeletion,
  proposalLabel,
  type Refusal,
} from '@/lib/sync/change';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { asArrivals, receive } from '@/lib/sync/receive';
import { despiteRestore } from '@/lib/sync/send-back';
import type { Workspace } from '@/lib/workspace';

/** The proposals that exist, in the order of `ids`, each with its status as of now. */
export async function findProposals(
  { read, providerId, now }: Workspace,
  ids: string[],
): Promise<Proposal[]> {
  const found = new Map(
    (await read((sql) => readProposals(sql, providerId, ids))).map((proposal) => [proposal.id, proposal]),
  );
  return ids.flatMap((id) => found.get(id) ?? []).map((proposal) => asOf(proposal, now()));
}

/** Leaves out the drafts that have no lines. Whatever was sent has some. */
export async function withoutEmptyDrafts<Row extends Pick<Proposal, 'id' | 'sentAt'>>(
  workspace: Workspace,
  rows: Row[],
) {
  const drafts = await findProposals(
    workspace,
    rows.flatMap(({ id, sentAt }) => (sentAt ? [] : id)),
  );
  const empty = new Set(drafts.flatMap(({ id, offer }) => (offer.lines.length === 0 ? id : [])));
  return rows.filter(({ id }) => !empty.has(id));
}

/** The phone's own save may have raised the revision since `draft` was read. That is no work that the provider missed. */
async function deletionOf(sql: Sql, providerId: string, draft: Proposal) {
  const [shown] = await readProposals(sql, providerId, [draft.id]);
  return proposalDeletion(shown && isEqual(shown.offer, draft.offer) ? shown : draft);
}

/** Adds a draft, in place of another if one is given, and gives its id. */
export async function addDraft({ write, providerId }: Workspace, offer: Offer, replaced?: Proposal) {
  const change = proposalCreation(randomUUID(), offer);
  await write(async (transaction) =>
    transaction.queue(replaced ? [change, await deletionOf(transaction, providerId, replaced)] : [change]),
  );
  return change.id;
}

export const deleteDraft = ({ write, providerId }: Workspace, draft: Proposal) =>
  write(async (transaction) => transaction.queue([await deletionOf(transaction, providerId, draft)]));

/** `builtOn` are the proposals that the server must hold as this phone does. */
function moveOnServer(
  workspace: Workspace,
  id: string,
  builtOn: string[],
  move: 'share' | 'cancel',
  loss?: Cancellation,
) {
  return workspace.exchange.runExclusive(async () => {
    const lastWrites = await workspace.read((sql) => lastWritesTo(sql, 'proposal', builtOn));
    const proposal = await workspace.api.move(id, move, lastWrites, loss);
    await workspace.write((transaction) => receive(transaction, 'proposal', asArrivals([proposal]), 'reply'));
    return fromFlat(proposal);
  });
}

async function imagesShownWith(workspace: Workspace, proposal: Proposal | undefined) {
  const brand = await workspace.read(readProvider);
  return proposal && brand ? compact([brand.logoId, ...photosOnPage(brand, proposal.offer)]) : [];
}

const hasOtherOffer = (shared: Proposal, shown: Proposal | undefined) =>
  shared.lineage?.edit !== shown?.lineage?.edit && !isEqual(shared.offer, shown?.offer);

/** Whether another version, which the provider may be taking this one for, still waits for their choice. */
async function hasUnsettledCopy(workspace: Workspace, id: string) {
  const rivalId = await workspace.read((sql) => readRivalId(sql, id));
  const [proposal] = rivalId ? await findProposals(workspace, [id]) : [];
  return proposal !== undefined && !proposal.agreement && proposal.offer.conflictsWith !== rivalId;
}

/** Needs a connection. The client must see what the provider sees, so changes and photos go first, and a refusal stops it. */
export async function shareProposal(workspace: Workspace, id: string) {
  const known = workspace.lastRefusals.get(id);
  const [proposal] = await findProposals(workspace, [id]);
  const followedId = proposal && !proposal.sentAt ? followedIdOf(proposal.offer) : null;
  const builtOn = compact([id, followedId]);
  try {
    return await despiteRestore(workspace, 'proposal', builtOn, async () => {
      if (followedId) await push(workspace, [followedId]);
      const sent = await sendWaiting(workspace, id, known);
      if (await hasUnsettledCopy(workspace, id)) throw new ApiError(409, localRefusal(409, 'two_versions'));
      const shared = await moveOnServer(workspace, id, builtOn, 'share');
      // Another phone's edit or recovery came first. Its offer now shows, and the next tap gives the link.
      // It is held against what showed at the tap, unless that had unsent edits, which the server may have tidied.
      if (hasOtherOffer(shared, proposal?.lineage || shared.agreement ? proposal : sent))
        throw new ApiError(409, localRefusal(409, 'revision_conflict'));
      return shared;
    });
  } finally {
    // Only the feed tells what became of the version that it follows, which may also be why it was refused.
    if (followedId) await pull(workspace).catch(logged('Reading changes'));
  }
}

/** The PDF of the proposal as the provider sees it. */
export async function fetchPdf(workspace: Workspace, id: string) {
  await sendWaiting(workspace, id, workspace.lastRefusals.get(id));
  return workspace.api.pdf(id);
}

/** Gives the proposal as this phone then shows it. */
async function sendWaiting(workspace: Workspace, id: string, known: Refusal | undefined) {
  const { providerId, lastRefusals } = workspace;
  await push(workspace, [providerId, id]);
  const left = await workspace.read(async (sql) => [
    ...(await readEntries(sql, 'provider')),
    ...(await readEntries(sql, 'proposal', [id])),
  ]);
  const latest = lastRefusals.get(id);
  const conflict = latest !== known && latest?.status === 409 ? latest : undefined;
  const refusal = left.find((entry) => entry.refusal)?.refusal ?? conflict;
  if (refusal) throw new ApiError(refusal.status, refusal);
  const [proposal] = await findProposals(workspace, [id]);
  await uploadNow(workspace, await imagesShownWith(workspace, proposal));
  return proposal;
}

/**
 * Sends a draft's queued deletion or cancellation now, and says whether the server has it. Fails if it is refused,
 * as when another phone has shared the draft.
 */
export async function reachesServer(workspace: Workspace, id: string, action: 'delete' | 'cancel') {
  await push(workspace, [id]).catch((error: unknown) => {
    // The change stays in the queue for the next sync.
    if (!(error instanceof ApiError)) throw error;
    logFailure('Sending a change', error);
  });
  const entries = await workspace.read((sql) => readEntries(sql, 'proposal', [id]));
  const left = entries.filter(({ change }) => change.action === action).at(-1);
  if (left?.refusal) throw new ApiError(left.refusal.status, left.refusal);
  return !left;
}

/** A link must be dead by the time the provider is told so, which needs a connection. A draft has none, and can wait. */
export async function cancelProposal(workspace: Workspace, id: string, loss?: Cancellation) {
  const [proposal] = await findProposals(workspace, [id]);
  if (proposal && !proposal.sentAt) {
    await workspace.queue([{ kind: 'proposal', action: 'cancel', id, label: proposalLabel(proposal.offer) }]);
    await reachesServer(workspace, id, 'cancel');
  } else {
    await despiteRestore(workspace, 'proposal', [id], async () => {
      await push(workspace, [id]);
      await moveOnServer(workspace, id, [id], 'cancel', loss);
    });
  }
}

import { asOf, fromFlat, type Offer, photosOnPage, type Proposal } from '@sales-proposal/core';
import { compact } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/lib/api/api-error';
import { readEntries } from '@/lib/database/queue';
import { readProposals, readProvider, saveConfirmed } from '@/lib/database/records';
import { uploadNow } from '@/lib/images/uploads';
import { logFailure } from '@/lib/log';
import { type Change, proposalCreation, proposalLabel } from '@/lib/sync/change';
import { push } from '@/lib/sync/push';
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

const deletion = (draft: Proposal): Change => ({
  kind: 'proposal',
  action: 'delete',
  id: draft.id,
  label: proposalLabel(draft.offer),
});

/** Adds a draft, in place of another if one is given, and gives its id. */
export async function addDraft(workspace: Workspace, offer: Offer, replaced?: Proposal) {
  const change = proposalCreation(randomUUID(), offer);
  await workspace.queue(replaced ? [change, deletion(replaced)] : [change]);
  return change.id;
}

export const deleteDraft = (workspace: Workspace, draft: Proposal) => workspace.queue([deletion(draft)]);

function moveOnServer(workspace: Workspace, id: string, move: 'share' | 'cancel') {
  return workspace.exchange.runExclusive(async () => {
    const proposal = await workspace.api.move(id, move);
    await workspace.write(async (transaction) => {
      await saveConfirmed(transaction, 'proposal', [proposal]);
      transaction.touch('proposal', [id]);
    });
    return fromFlat(proposal);
  });
}

async function imagesShownWith(workspace: Workspace, id: string) {
  const [[proposal], brand] = [await findProposals(workspace, [id]), await workspace.read(readProvider)];
  return proposal && brand ? compact([brand.logoId, ...photosOnPage(brand, proposal.offer)]) : [];
}

/** Needs a connection. The client must see what the provider sees, so changes and photos go first, and a refusal stops it. */
export async function shareProposal(workspace: Workspace, id: string) {
  const { providerId, lastRefusals } = workspace;
  const known = lastRefusals.get(id);
  await push(workspace, [providerId, id]);
  const left = await workspace.read(async (sql) => [
    ...(await readEntries(sql, 'provider')),
    ...(await readEntries(sql, 'proposal', [id])),
  ]);
  const latest = lastRefusals.get(id);
  const conflict = latest !== known && latest?.status === 409 ? latest : undefined;
  const refusal = left.find((entry) => entry.refusal)?.refusal ?? conflict;
  if (refusal) throw new ApiError(refusal.status, refusal);
  await uploadNow(workspace, await imagesShownWith(workspace, id));
  return moveOnServer(workspace, id, 'share');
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
export async function cancelProposal(workspace: Workspace, id: string) {
  const [proposal] = await findProposals(workspace, [id]);
  if (proposal && !proposal.sentAt) {
    await workspace.queue([{ kind: 'proposal', action: 'cancel', id, label: proposalLabel(proposal.offer) }]);
    await reachesServer(workspace, id, 'cancel');
  } else {
    await push(workspace, [id]);
    await moveOnServer(workspace, id, 'cancel');
  }
}

// The drafts that carry a deal on: revisions, extensions and amendments.
import {
  amendmentOf,
  asSuccessor,
  closedReason,
  extensionOf,
  followedIdOf,
  onlyExtends,
  type Proposal,
  revisionOf,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/lib/api/api-error';
import { saveWizard } from '@/lib/database/wizards';
import { type Entry, localRefusal, proposalCreation } from '@/lib/sync/change';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { keepAsNewDraft } from '@/lib/sync/refused';
import type { Workspace } from '@/lib/workspace';
import { findDeal, freshValidity, keptEdit, readDeal } from './deal';
import { addDraft, deleteDraft, findProposals, shareProposal } from './moves';

/** Gives the id of the draft that revises a version, or amends it if it is signed. One already begun is resumed. */
export const beginNextVersion = (workspace: Workspace, shown: Proposal, step = 0) =>
  workspace.write(async (transaction) => {
    const { versions, drafts } = await readDeal(transaction, workspace, shown.id);
    const proposal = versions.find(({ id }) => id === shown.id) ?? shown;
    const begun = drafts.filter(({ offer }) => followedIdOf(offer) === proposal.id).at(-1);
    if (begun) return begun.id;

    const { offer, authorisedAt } = proposal;
    const fresh = await freshValidity(transaction, workspace, offer);
    const next = (authorisedAt ? amendmentOf : revisionOf)(
      proposal,
      fresh > offer.validUntil ? fresh : offer.validUntil,
    );
    const id = randomUUID();
    await transaction.queue([proposalCreation(id, { ...next, conflictsWith: null })]);
    const session = randomUUID();
    await saveWizard(transaction, {
      session,
      proposalId: id,
      step,
      revision: 1,
      status: 'draft',
      content: null,
    });
    return id;
  });

/** What a draft follows is fixed when it is made, so another draft takes its place. Gives that one's id. */
export const followInstead = (workspace: Workspace, draft: Proposal, target: Proposal | undefined) =>
  addDraft(workspace, asSuccessor(draft.offer, target), draft);

/** Turns a refused save into a draft, as the deal's next version where it can have one. Gives the draft's id. */
export const keepRefusedEdit = (workspace: Workspace, entry: Entry) =>
  workspace.write(async (transaction) => {
    const { change } = entry;
    if (change.kind !== 'proposal' || !('body' in change)) return undefined;
    const body = await keptEdit(transaction, workspace, change.id, change.body);
    return keepAsNewDraft(transaction, { ...entry, change: { ...change, body } });
  });

/** Shares a version that differs only in its validity. It syncs first, so that it undoes no edit and offline leaves no draft. */
export async function extendProposal(workspace: Workspace, id: string) {
  await push(workspace, [id]);
  await pull(workspace);
  const { versions, drafts } = await findDeal(workspace, id);
  const old = versions.find((version) => version.id === id);
  const closed = old?.replacedBy ? 'proposal_replaced' : old && closedReason(old);
  if (!old || (closed && closed !== 'proposal_expired'))
    throw new ApiError(409, localRefusal(409, closed ?? 'not_found'));

  const validUntil = await workspace.read((sql) =>
    freshValidity(sql, workspace, old.offer, old.offer.validUntil),
  );
  const cutOff = drafts.find(
    ({ offer }) =>
      offer.replaces === id &&
      !offer.holdsClientChoices &&
      offer.validUntil === validUntil &&
      onlyExtends(offer, old.offer),
  );
  const draftId =
    cutOff?.id ?? (await addDraft(workspace, { ...extensionOf(old, validUntil), conflictsWith: null }));
  return shareProposal(workspace, draftId).catch(async (error: unknown) => {
    // A refused one is not worth keeping, unless something was typed into it meanwhile.
    const [draft] = await findProposals(workspace, [draftId]);
    const isUntouched =
      draft && !draft.sentAt && !draft.offer.versionNote && onlyExtends(draft.offer, old.offer);
    if (isUntouched && error instanceof ApiError && error.refusal) await deleteDraft(workspace, draft);
    throw error;
  });
}

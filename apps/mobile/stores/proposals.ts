import {
  duplicateOffer,
  fold,
  isOpen,
  type Proposal,
  type Offer,
  sharingProblems,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { needingConnection } from '@/lib/describe-error';
import { toast, whileWaiting } from '@/lib/feedback/toasts';
import { openInBrowser } from '@/lib/platform/host';
import { discardUnfinishedEdit, keepUnfinishedEditAsDraft } from '@/lib/proposals/editing';
import * as moves from '@/lib/proposals/moves';
import { currentProvider, workspace } from './account';

export const findProposal = async (id: string) => (await moves.findProposals(workspace(), [id]))[0];

/** The first thing that a draft lacks for sharing, if any. */
export const firstSharingProblem = (proposal: Proposal) =>
  proposal.sentAt ? undefined : Object.values(sharingProblems(proposal.offer, workspace().now()))[0];

export const share = ({ id }: Proposal) =>
  needingConnection(t('proposal.connectToShare'), moves.shareProposal(workspace(), id));

export async function cancel({ id }: Proposal) {
  const cancelling = needingConnection(t('proposal.connectToCancel'), moves.cancelProposal(workspace(), id));
  await whileWaiting(t('proposal.cancelling'), cancelling);
  toast(t('proposal.didCancel'));
}

export const openPage = ({ id }: Proposal) =>
  needingConnection(
    t('proposal.connectToOpen'),
    openInBrowser(
      workspace()
        .api.ownerLink(id)
        .then(({ url }) => url),
    ),
  );

export const copyOf = (proposal: Proposal) =>
  duplicateOffer(proposal, { brand: currentProvider(), now: workspace().now(), newId: randomUUID });

export const addDraft = (offer: Offer) => moves.addDraft(workspace(), offer);

/** Replaces an expired draft with a fresh one, and gives its id. */
export const renew = (draft: Proposal) =>
  moves.addDraft(workspace(), { ...copyOf(draft), duplicateOf: draft.offer.duplicateOf }, draft);

/** The draft leaves the screen at once, but another phone may have shared it, so only the server can say that it is gone. */
export async function deleteDraft(draft: Proposal, onHidden: () => void) {
  await moves.deleteDraft(workspace(), draft);
  onHidden();
  const isGone = await whileWaiting(
    t('proposal.deleting'),
    moves.reachesServer(workspace(), draft.id, 'delete'),
  );
  if (isGone) toast(t('proposal.didDelete'));
  else toast(t('proposal.willDelete'), { kind: 'info' });
}

export const discardEdit = ({ id }: Proposal) => discardUnfinishedEdit(workspace(), id);

export const keepEditAsDraft = ({ id }: Proposal) => keepUnfinishedEditAsDraft(workspace(), id);

/** The proposal that this one duplicates, if the same client could still sign it. */
export async function stillOpenOriginal({ offer: { duplicateOf, clientName } }: Proposal) {
  const original = duplicateOf ? await findProposal(duplicateOf) : undefined;
  return original && isOpen(original.status) && fold(original.offer.clientName) === fold(clientName)
    ? original
    : undefined;
}

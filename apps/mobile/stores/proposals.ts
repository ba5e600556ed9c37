import {
  type Cancellation,
  duplicateOffer,
  followedIdOf,
  pdfName,
  type Proposal,
  type Offer,
  sharingProblems,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { needingConnection } from '@/lib/describe-error';
import { toast, whileWaiting } from '@/lib/feedback/toasts';
import { exportFile } from '@/lib/platform/files';
import { openInBrowser } from '@/lib/platform/host';
import { discardUnfinishedEdit, keepUnfinishedEditAsDraft } from '@/lib/proposals/editing';
import * as moves from '@/lib/proposals/moves';
import { currentProvider, workspace } from './account';

export const findProposal = async (id: string) => (await moves.findProposals(workspace(), [id]))[0];

/** The first thing that a draft lacks for sharing, if any. */
export const firstSharingProblem = (proposal: Proposal) =>
  proposal.sentAt ? undefined : Object.values(sharingProblems(proposal.offer, workspace().now()))[0];

export const share = ({ id }: Proposal, whenOffline = t('proposal.connectToShare')) =>
  needingConnection(whenOffline, moves.shareProposal(workspace(), id));

export async function cancel({ id }: Proposal, loss?: Cancellation) {
  const cancelling = needingConnection(
    t('proposal.connectToCancel'),
    moves.cancelProposal(workspace(), id, loss),
  );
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

export async function sharePdf(proposal: Proposal) {
  const fetching = needingConnection(t('deal.connectForPdf'), moves.fetchPdf(workspace(), proposal.id));
  const bytes = await whileWaiting(t('deal.makingPdf'), fetching);
  await exportFile(pdfName(proposal), 'pdf', bytes);
}

export const copyOf = (proposal: Proposal) =>
  duplicateOffer(proposal, { brand: currentProvider(), now: workspace().now(), newId: randomUUID });

export const addDraft = (offer: Offer) => moves.addDraft(workspace(), offer);

/** Replaces an expired draft with a fresh one, and gives its id. A revision or an amendment stays one. */
export function renew(draft: Proposal) {
  const { offer } = draft;
  const copy = copyOf(draft);
  const fresh = followedIdOf(offer) ? { ...offer, validUntil: copy.validUntil, conflictsWith: null } : copy;
  return moves.addDraft(workspace(), { ...fresh, duplicateOf: offer.duplicateOf }, draft);
}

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

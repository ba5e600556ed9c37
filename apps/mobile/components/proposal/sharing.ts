import { formatDate, isLocalAddress, type Proposal, whyNotNext } from '@sales-proposal/core';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Stack } from '@/hooks/use-stack';
import type { ReminderReason } from '@/lib/database/needs-you';
import { UserFacingError } from '@/lib/describe-error';
import { toast, whileWaiting } from '@/lib/feedback/toasts';
import { problemText } from '@/lib/i18n';
import { copyText } from '@/lib/platform/clipboard';
import { shareMessage } from '@/lib/platform/share';
import { findDeal } from '@/lib/proposals/deal';
import { currentProvider, workspace } from '@/stores/account';
import { askToNotify } from '@/stores/notifications';
import { firstSharingProblem, share } from '@/stores/proposals';
import { useSync } from '@/stores/sync';

type Message = 'first' | 'record' | 'revised' | 'extended' | 'amended' | ReminderReason;

/** What goes with a proposal's link when nothing else prompted the sharing. */
export function usualMessage({ authorisedAt, offer }: Proposal): Message {
  if (authorisedAt) return 'record';
  if (offer.amends) return 'amended';
  return offer.replaces ? 'revised' : 'first';
}

/** In the proposal's language, which is the client's. */
function messageFor({ offer, url }: Proposal, kind: Message) {
  const { clientName: client, title, validUntil, locale } = offer;
  const values = {
    client,
    title,
    business: currentProvider().businessName,
    date: formatDate(validUntil, locale),
  };
  return `${t(`messages.${kind}`, { ...values, lng: locale })}\n${url}`;
}

/** Saves the link on the server, then opens the share sheet with a message, or copies the bare link. True once it has. */
export async function handOverLink(proposal: Proposal, navigation: Stack, message: Message | null) {
  const problem = firstSharingProblem(proposal);
  if (problem && useSync.getState().trouble !== 'offline') {
    return toast(problemText(problem), {
      kind: 'error',
      action: { label: t('actions.edit'), onPress: () => navigation.navigate('Wizard', { id: proposal.id }) },
    });
  }

  const sharing = share(proposal).catch(async (error: unknown) => {
    // A draft whose deal has moved on without it finds its ways forward on its Detail.
    if (!proposal.sentAt && whyNotNext(proposal.offer, (await findDeal(workspace(), proposal.id)).versions))
      navigation.navigate('Detail', { id: proposal.id });
    throw error;
  });
  const linkCopied = message ? null : copyText(sharing.then(({ url }) => url ?? ''));
  const shared = await whileWaiting(t('proposal.preparing'), sharing);
  // The server's reply is newer than the list that offered the reminder.
  if (shared.authorisedAt && message && message !== 'record') {
    if (message !== usualMessage(proposal))
      return toast(t('proposal.alreadySigned', { client: shared.offer.clientName }), { kind: 'info' });
    message = 'record';
  }
  // On a phone the question would land on top of the share sheet. In a browser it would use up the tap that allows sharing.
  if (Platform.OS !== 'web') await askToNotify();
  const url = shared.url ?? '';
  const text = message ? messageFor(shared, message) : url;
  const usedSheet = message !== null && (await shareMessage(text));
  if (!usedSheet && !(await (linkCopied ?? copyText(Promise.resolve(text)))))
    throw new UserFacingError(t('proposal.notCopied'));

  const notes = [
    !usedSheet && t(message ? 'proposal.messageCopied' : 'proposal.linkCopied'),
    isLocalAddress(url) && t('proposal.localLink'),
  ].filter(Boolean);
  if (notes.length > 0) toast(notes.join('. '), { kind: isLocalAddress(url) ? 'info' : 'success' });
  if (Platform.OS === 'web') void askToNotify();
  return true;
}

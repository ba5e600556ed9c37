import {
  currentVersion,
  followedIdOf,
  formatDate,
  isOpen,
  type Proposal,
  whyNotNext,
} from '@sales-proposal/core';
import { t } from 'i18next';
import type { MenuItem } from '@/components/sheets/menu';
import type { Stack } from '@/hooks/use-stack';
import { needingConnection } from '@/lib/describe-error';
import { raiseShield } from '@/lib/feedback/shield';
import { toast, whileWaiting } from '@/lib/feedback/toasts';
import { currentLocale, problemText } from '@/lib/i18n';
import { type Deal, findDeal } from '@/lib/proposals/deal';
import { beginNextVersion, extendProposal, followInstead } from '@/lib/proposals/next-version';
import { STEPS } from '@/lib/proposals/wizard-steps';
import { workspace } from '@/stores/account';
import { findProposal, share } from '@/stores/proposals';
import { handOverLink } from './sharing';

/** Opens the wizard on the next version: a revision, or an amendment once the client has signed. */
export async function revise(proposal: Proposal, navigation: Stack) {
  // Most new versions change a price or a line.
  const id = await beginNextVersion(workspace(), proposal, STEPS.indexOf('services'));
  navigation.navigate('Wizard', { id });
}

/** A deal has one open amendment at most, so that one is shown instead. */
export async function amend(signed: Proposal, navigation: Stack) {
  const open = (await findDeal(workspace(), signed.id)).versions.find(({ status }) => isOpen(status));
  if (!open) return revise(signed, navigation);
  navigation.navigate('Detail', { id: open.id });
  toast(problemText('amendment_open'), { kind: 'info' });
}

const offerToTell = (message: string, shared: Proposal, navigation: Stack, kind: 'revised' | 'extended') =>
  toast(message, {
    action: { label: t('deal.tell'), onPress: () => handOverLink(shared, navigation, kind) },
  });

export async function extend({ id }: Proposal, navigation: Stack) {
  const extending = needingConnection(t('deal.connectToExtend'), extendProposal(workspace(), id));
  const extended = await whileWaiting(t('deal.extending'), extending);
  raiseShield();
  if (navigation.getState().routes.at(-1)?.name === 'Detail')
    navigation.navigate('Detail', { id: extended.id });
  const date = formatDate(extended.offer.validUntil, currentLocale(), 'medium');
  offerToTell(t('deal.didExtend', { date }), extended, navigation, 'extended');
}

/** Puts a finished revision at the client's link. Where the deal has moved on, its Detail says so instead. */
export async function publish(id: string, navigation: Stack) {
  const draft = await findProposal(id);
  if (!draft || whyNotNext(draft.offer, (await findDeal(workspace(), id)).versions)) return;
  const shared = await whileWaiting(t('deal.publishing'), share(draft, t('deal.connectToPublish')));
  offerToTell(t('deal.didPublish', { version: shared.version }), shared, navigation, 'revised');
}

/** What can become of a draft whose deal has moved on without it, the most fitting first. */
export function waysOn(draft: Proposal, { versions }: Deal, navigation: Stack): MenuItem[] {
  const follow = (target?: Proposal) => async () => {
    const id = await followInstead(workspace(), draft, target);
    navigation.navigate('Detail', { id });
  };
  const target = currentVersion(versions);
  const alone = { label: t('deal.standAlone'), onPress: follow() };
  if (!target || (target.id === followedIdOf(draft.offer) && !target.authorisedAt)) return [alone];
  const label = target.authorisedAt
    ? t('deal.makeAmendment')
    : t('deal.reviseNewer', { version: target.version });
  return [{ label, onPress: follow(target) }, alone];
}

import {
  allowedActions,
  forAnotherClient,
  type Offer,
  type Proposal,
  type ProposalAction,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { addToCalendar } from '@/components/dashboard/calendar';
import { confirm } from '@/components/sheets/confirm';
import { type MenuItem, showMenu } from '@/components/sheets/menu';
import { saveAsTemplate } from '@/components/templates/template-sheets';
import type { IconName } from '@/components/ui/Icon';
import type { Stack } from '@/hooks/use-stack';
import { currentProvider } from '@/stores/account';
import { addDraft, cancel, copyOf, deleteDraft, findProposal, openPage, renew } from '@/stores/proposals';
import { askToGiveUp } from './CancelSheet';
import { amend, extend, revise } from './deal-actions';
import { handOverLink, usualMessage } from './sharing';
import { offerTodaysPrices } from './todays-prices';

interface Action {
  icon: IconName;
  destructive?: boolean;
  run: (proposal: Proposal, navigation: Stack) => unknown;
}

const askBefore = (action: 'cancel' | 'delete') =>
  confirm({
    title: t(`proposal.${action}Title`),
    text: t(`proposal.${action}Text`),
    yes: t(`actions.${action}`),
    no: t('proposal.keep'),
    destructive: true,
  });

async function duplicate(proposal: Proposal, navigation: Stack) {
  async function start(copy: Offer) {
    const priced = await offerTodaysPrices(copy);
    if (priced) navigation.navigate('Wizard', { id: await addDraft(priced) });
  }

  const copy = copyOf(proposal);
  await showMenu({ title: t('review.duplicateFor') }, [
    { icon: 'user', label: t('review.sameClient'), detail: copy.clientName, onPress: () => start(copy) },
    {
      icon: 'user-plus',
      label: t('review.anotherClient'),
      detail: t('review.anotherClientHint'),
      onPress: () => start({ ...forAnotherClient(copy), notes: currentProvider().defaultGreeting }),
    },
  ]);
}

const ACTIONS: Record<ProposalAction, Action> = {
  share: {
    icon: 'send',
    run: (proposal, navigation) => handOverLink(proposal, navigation, usualMessage(proposal)),
  },
  copyLink: { icon: 'link', run: (proposal, navigation) => handOverLink(proposal, navigation, null) },
  openPage: { icon: 'external-link', run: openPage },
  edit: { icon: 'edit-2', run: ({ id }, navigation) => navigation.navigate('Wizard', { id }) },
  revise: { icon: 'edit-3', run: revise },
  extend: { icon: 'calendar', run: extend },
  amend: { icon: 'file-plus', run: amend },
  renew: {
    icon: 'refresh-cw',
    run: async (draft, navigation) => editInstead(navigation, await renew(draft)),
  },
  duplicate: { icon: 'copy', run: duplicate },
  cancel: {
    icon: 'x-circle',
    destructive: true,
    run: async (proposal) => {
      // Neither a draft nor an amendment is a deal that could be lost.
      if (proposal.sentAt && !proposal.offer.amends) await askToGiveUp(proposal);
      else if (await askBefore('cancel')) await cancel(proposal);
    },
  },
  delete: {
    icon: 'trash-2',
    destructive: true,
    run: async (draft, navigation) => {
      if (await askBefore('delete')) await deleteDraft(draft, () => navigation.popTo('Tabs'));
    },
  },
};

/** Opens the wizard with no way back to the detail of the draft that was replaced. */
function editInstead(navigation: Stack, id: string) {
  navigation.popTo('Tabs');
  navigation.navigate('Wizard', { id });
}

export function actionItem(name: ProposalAction, proposal: Proposal, navigation: Stack): MenuItem {
  const { run, ...look } = ACTIONS[name];
  return { ...look, label: t(`actions.${name}`), onPress: () => run(proposal, navigation) };
}

/** Offers the actions that the proposal's status allows. */
export async function openProposalMenu(id: string, navigation: Stack) {
  const proposal = await findProposal(id);
  if (!proposal) return;
  const { offer } = proposal;
  const items = allowedActions(proposal).map((name) => actionItem(name, proposal, navigation));
  await showMenu({ title: offer.title || t('proposal.untitled'), titleIsTyped: true }, [
    ...items.filter((item) => !item.destructive),
    proposal.authorisedAt !== null &&
      offer.eventDate !== null && {
        icon: 'calendar',
        label: t('agenda.add'),
        onPress: () => addToCalendar(proposal),
      },
    offer.lines.length > 0 && {
      icon: 'bookmark',
      label: t('templates.save'),
      onPress: () => saveAsTemplate(offer),
    },
    ...items.filter((item) => item.destructive),
  ]);
}

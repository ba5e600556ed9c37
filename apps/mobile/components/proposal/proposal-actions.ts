import { allowedActions, type Proposal, type ProposalAction } from '@sales-proposal/core';
import { t } from 'i18next';
import { confirm } from '@/components/sheets/confirm';
import { type MenuItem, showMenu } from '@/components/sheets/menu';
import type { IconName } from '@/components/ui/Icon';
import type { Stack } from '@/hooks/use-stack';
import { addDraft, cancel, copyOf, deleteDraft, findProposal, openPage, renew } from '@/stores/proposals';
import { handOverLink } from './sharing';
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

const ACTIONS: Record<ProposalAction, Action> = {
  share: {
    icon: 'send',
    run: (proposal, navigation) =>
      handOverLink(proposal, navigation, proposal.authorisedAt ? 'record' : 'first'),
  },
  copyLink: { icon: 'link', run: (proposal, navigation) => handOverLink(proposal, navigation, null) },
  openPage: { icon: 'external-link', run: openPage },
  edit: { icon: 'edit-2', run: ({ id }, navigation) => navigation.navigate('Wizard', { id }) },
  renew: {
    icon: 'refresh-cw',
    run: async (draft, navigation) => editInstead(navigation, await renew(draft)),
  },
  duplicate: {
    icon: 'copy',
    run: async (proposal, navigation) => {
      const copy = await offerTodaysPrices(copyOf(proposal));
      if (copy) navigation.navigate('Wizard', { id: await addDraft(copy) });
    },
  },
  cancel: {
    icon: 'x-circle',
    destructive: true,
    run: async (proposal) => {
      if (await askBefore('cancel')) await cancel(proposal);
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
  await showMenu(
    { title: proposal.offer.title || t('proposal.untitled'), titleIsTyped: true },
    allowedActions(proposal).map((name) => actionItem(name, proposal, navigation)),
  );
}

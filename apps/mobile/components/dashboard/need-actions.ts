import { formatInstant, type Proposal } from '@sales-proposal/core';
import { t } from 'i18next';
import { extend, revise } from '@/components/proposal/deal-actions';
import { answer } from '@/components/proposal/Reply';
import { handOverLink } from '@/components/proposal/sharing';
import { showMenu } from '@/components/sheets/menu';
import type { Stack } from '@/hooks/use-stack';
import type { Need } from '@/lib/database/needs-you';
import { toast, undo, useToast } from '@/lib/feedback/toasts';
import { currentLocale } from '@/lib/i18n';
import { currentProvider } from '@/stores/account';
import { addMark } from '@/stores/marks';
import { findProposal } from '@/stores/proposals';

const SNOOZE_DAYS = [1, 3, 7];

export const backOn = (until: string) =>
  t('needs.backOn', { date: formatInstant(until, currentProvider().timeZone, currentLocale(), 'short') });

export function actionOf({ reason, replyKind }: Need) {
  if (reason === 'returned') return 'extend';
  if (reason !== 'reply') return 'remind';
  if (replyKind === 'change') return 'revise';
  return replyKind === 'renew' ? 'extend' : 'answer';
}

async function remind(proposal: Proposal, navigation: Stack, { reason }: Need) {
  if (reason === 'reply' || reason === 'returned') return;
  const before = useToast.getState().current;
  if (!(await handOverLink(proposal, navigation, reason))) return;
  const { remove } = await addMark(proposal, 'reminded');
  // Sharing may have had something to say, such as that the message was copied.
  const said = useToast.getState().current;
  toast(said && said !== before ? said.message : t('needs.didRemind'), undo(remove));
}

const ACTIONS = { remind, revise, extend, answer };

export async function actOn(need: Need, navigation: Stack) {
  const proposal = await findProposal(need.id);
  if (proposal) await ACTIONS[actionOf(need)](proposal, navigation, need);
}

export async function offerSnooze(need: Need) {
  const proposal = await findProposal(need.id);
  if (!proposal) return;
  await showMenu({ title: t('needs.snoozeFor') }, [
    ...SNOOZE_DAYS.map((count) => ({
      label: t('time.days', { count }),
      onPress: async () => {
        const { until, remove } = await addMark(proposal, 'snoozed', count);
        toast(backOn(until), undo(remove));
      },
    })),
    actionOf(need) !== 'remind' && {
      label: t('needs.settle'),
      detail: t('needs.settleHint'),
      onPress: async () => toast(t('needs.didSettle'), undo((await addMark(proposal, 'answered')).remove)),
    },
  ]);
}

import { formatInstant, type Proposal } from '@sales-proposal/core';
import { t } from 'i18next';
import { extend, revise } from '@/components/proposal/deal-actions';
import { answer } from '@/components/proposal/Reply';
import { handOverLink } from '@/components/proposal/sharing';
import { showMenu } from '@/components/sheets/menu';
import type { Stack } from '@/hooks/use-stack';
import type { Need } from '@/lib/database/needs-you';
import { toast, useToast } from '@/lib/feedback/toasts';
import { currentLocale } from '@/lib/i18n';
import { currentProvider } from '@/stores/account';
import { addMark } from '@/stores/marks';
import { findProposal } from '@/stores/proposals';

const SNOOZE_DAYS = [1, 3, 7];

export const backOn = (until: string) =>
  t('needs.backOn', { date: formatInstant(until, currentProvider().timeZone, currentLocale(), 'short') });

const offerUndo = (message: string, undo: () => unknown) =>
  toast(message, { action: { label: t('common.undo'), onPress: undo } });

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
  const { undo } = await addMark(proposal, 'reminded');
  // Sharing may have had something to say, such as that the message was copied.
  const said = useToast.getState().current;
  offerUndo(said && said !== before ? said.message : t('needs.didRemind'), undo);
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
        const { until, undo } = await addMark(proposal, 'snoozed', count);
        offerUndo(backOn(until), undo);
      },
    })),
    actionOf(need) !== 'remind' && {
      label: t('needs.settle'),
      detail: t('needs.settleHint'),
      onPress: async () => offerUndo(t('needs.didSettle'), (await addMark(proposal, 'answered')).undo),
    },
  ]);
}

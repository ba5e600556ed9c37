import '@/lib/i18n';
import { useToast } from '@/lib/feedback/toasts';
import { createScriptedNotifier } from '@/testing/jest/scripted-notifier';
import { useAccount } from './account';
import { connectNotifier, useNotifications } from './notifications';

it('tells of what any Notifier emits while the switch is on, and celebrates a signature', () => {
  const proposal = {
    id: 'one',
    offer: { clientName: 'Hacienda Norte', title: 'Garden wedding', currency: 'MXN' },
    breakdown: { total: '1740.00' },
    replacedBy: null,
    amendedBy: null,
  };
  const notifier = createScriptedNotifier(
    ['opened', 'authorised'].map((type) => ({ event: { type }, proposal })),
  );
  const disconnect = connectNotifier(notifier);

  useAccount.setState({ provider: { notifyOnEvents: false } });
  notifier.next();
  expect(useToast.getState().current).toBeNull();

  useAccount.setState({ provider: { notifyOnEvents: true } });
  notifier.next();
  const { kind, message, action } = useToast.getState().current;
  expect([kind, message]).toEqual([
    'celebration',
    'Hacienda Norte authorised your proposal\nGarden wedding · $1,740.00',
  ]);
  action.onPress();
  expect(useNotifications.getState().tapped).toBe('one');
  disconnect();
});

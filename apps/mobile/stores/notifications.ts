import { t } from 'i18next';
import { create } from 'zustand';
import { toast } from '@/lib/feedback/toasts';
import { logged } from '@/lib/log';
import type { Announcement, Notifier } from '@/lib/notifier/notifier';
import { describeAnnouncement } from '@/lib/notifier/wording';
import { onForeground } from '@/lib/platform/foreground';
import { listenForTaps, type Permission, readPermission } from '@/lib/platform/notifications';
import { currentProvider, useAccount } from './account';

interface NotificationState {
  permission: Permission;
  /** The proposal whose notification was tapped, until the navigator has opened it. */
  tapped: string | null;
}

export const useNotifications = create<NotificationState>(() => ({
  permission: 'undetermined',
  tapped: null,
}));

let connected: Notifier | undefined;

const open = (tapped: string) => useNotifications.setState({ tapped });

/** On a device where notifications do not work at all, the app runs as if they had been refused. */
const notePermission = async (answer: Promise<Permission>) =>
  useNotifications.setState({
    permission: await answer.catch(logged<Permission>('Notification permission', 'denied')),
  });

export const listenForNotificationTaps = () => listenForTaps(open).catch(logged('Listening for taps'));

function tellInApp(announcement: Announcement) {
  const { title, body } = describeAnnouncement(announcement);
  toast(`${title}\n${body}`, {
    kind: announcement.event.type === 'authorised' ? 'celebration' : 'info',
    action: { label: t('common.view'), onPress: () => open(announcement.proposal.id) },
  });
}

/** Lets a Notifier speak to the provider, as far as their switch allows, until the function that it gives is called. */
export function connectNotifier(notifier: Notifier) {
  connected = notifier;
  const followSwitch = () => notifier.setEnabled(useAccount.getState().provider?.notifyOnEvents ?? true);
  followSwitch();
  void notePermission(readPermission());

  const stops = [
    notifier.onEvent(tellInApp),
    useAccount.subscribe(followSwitch),
    onForeground(() => void notePermission(readPermission())),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Asked at the first share, when the reason for it is plain. */
export async function askToNotify() {
  if (connected && currentProvider().notifyOnEvents && useNotifications.getState().permission !== 'denied') {
    await notePermission(connected.register().then((token) => (token ? 'granted' : 'denied')));
  }
}

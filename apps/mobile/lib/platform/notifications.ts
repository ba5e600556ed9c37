import type { NotificationPermissionsStatus } from 'expo-notifications';

export type Permission = 'granted' | 'denied' | 'undetermined';

interface DeviceNotification {
  title: string;
  body: string;
  proposalId: string;
}

const CHANNEL = 'activity';

// Loaded on use, so that the app still starts where this module cannot.
const load = () => import('expo-notifications');

/** Android reports "denied" before it has ever asked, and then still lets us ask. */
const permissionOf = ({ granted, canAskAgain }: NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

export const readPermission = async () => permissionOf(await (await load()).getPermissionsAsync());

export async function requestPermission(channelName: string): Promise<Permission> {
  const notifications = await load();
  // Android asks only once a channel exists.
  await notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: notifications.AndroidImportance.HIGH,
  });
  return (await notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

export async function showNotification({ title, body, proposalId }: DeviceNotification) {
  const notifications = await load();
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  await notifications.scheduleNotificationAsync({
    content: { title, body, data: { proposalId } },
    trigger: { channelId: CHANNEL },
  });
}

export const clearNotifications = async () => (await load()).dismissAllNotificationsAsync();

/** Also reports the tap that started the app. */
export async function listenForTaps(onTap: (proposalId: string) => void) {
  const notifications = await load();
  const report = (response = notifications.getLastNotificationResponse()) => {
    const proposalId = response?.notification.request.content.data?.proposalId;
    notifications.clearLastNotificationResponse();
    if (typeof proposalId === 'string') onTap(proposalId);
  };
  notifications.addNotificationResponseReceivedListener(report);
  report();
}

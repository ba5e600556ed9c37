import type * as Native from './notifications';

let onTap: ((proposalId: string) => void) | undefined;
const raised: Notification[] = [];

export const readPermission: typeof Native.readPermission = async () => {
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'prompt' ? 'undetermined' : state;
};

export const requestPermission: typeof Native.requestPermission = async () => {
  await Notification.requestPermission();
  return readPermission();
};

export const showNotification: typeof Native.showNotification = async ({ title, body, proposalId }) => {
  if ((await readPermission()) !== 'granted') return;
  const notification = new Notification(title, { body });
  raised.push(notification);
  notification.onclick = () => {
    focus();
    onTap?.(proposalId);
  };
};

export const clearNotifications: typeof Native.clearNotifications = () =>
  Promise.resolve(raised.splice(0).forEach((notification) => notification.close()));

export const listenForTaps: typeof Native.listenForTaps = (listener) => {
  onTap = listener;
  return Promise.resolve();
};

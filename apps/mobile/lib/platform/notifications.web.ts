import type * as Native from './notifications';

let onTap: ((proposalId: string) => void) | undefined;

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
  new Notification(title, { body }).onclick = () => {
    focus();
    onTap?.(proposalId);
  };
};

export const listenForTaps: typeof Native.listenForTaps = (listener) => {
  onTap = listener;
  return Promise.resolve();
};

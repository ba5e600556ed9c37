import * as Notifications from 'expo-notifications';
import { useToast } from '@/lib/feedback/toasts';
import { device, signIn, until } from '@/testing/jest/device';
import { open, sign } from '@/testing/jest/elsewhere';
import { WAYS } from '@/testing/sync/network';
import {
  askToNotify,
  listenForNotificationTaps,
  noteInView,
  seeNews,
  useNotifications,
} from './notifications';
import { useSession } from './session';
import { syncNow } from './sync';

const raised = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const unseenClients = () =>
  useNotifications.getState().unseen.map(({ proposal }) => proposal.offer.clientName);

/** Empties the memory and opens the same database again. */
async function comeBackAfterA401(account) {
  device.network.way = WAYS.sessionEnded;
  await syncNow();
  await until(() => useSession.getState().email === null);
  device.network.way = WAYS.online;
  await signIn(account);
}

it('on returning from the background, sums up the news, signatures first, and keeps it until seen', async () => {
  const account = await signIn();
  device.moveTo('background');
  const proposals = [];
  for (const client of ['Ana', 'Beto', 'Carla', 'Dora']) proposals.push(await account.shared(client));
  for (const proposal of proposals.slice(0, 3)) await sign(proposal);
  await open(proposals[3]);
  expect(raised()).toEqual([]);

  device.moveTo('active');
  await until(() => raised().length === 4);
  expect(useToast.getState().current).toMatchObject({
    kind: 'celebration',
    message: '3 signatures · 1 opened\nCarla, Beto, Ana…',
  });
  expect(raised().at(-1).content).toEqual({
    title: 'Carla authorised your proposal',
    body: 'Garden wedding · $1,000.00',
    data: { proposalId: proposals[2].id },
  });

  noteInView({ listsNews: true });
  expect(useToast.getState().current).toBeNull();

  await syncNow();
  noteInView({ proposalId: proposals[1].id });
  noteInView({});
  await comeBackAfterA401(account);
  expect(unseenClients()).toEqual(['Carla', 'Ana', 'Dora']);
  await seeNews();
  await comeBackAfterA401(account);
  expect([unseenClients(), raised().length]).toEqual([[], 4]);
});

it('prompts after making the channel that Android needs, and follows a change made in the system settings', async () => {
  await signIn();
  expect(useNotifications.getState().permission).toBe('undetermined');
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await askToNotify();
  await askToNotify();
  const [channel, prompt] = [
    Notifications.setNotificationChannelAsync,
    Notifications.requestPermissionsAsync,
  ];
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(channel.mock.invocationCallOrder[0]).toBeLessThan(prompt.mock.invocationCallOrder[0]);
  expect(useNotifications.getState().permission).toBe('denied');

  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  device.moveTo('active');
  await syncNow();
  expect(useNotifications.getState().permission).toBe('granted');
});

it('opens the proposal of the notification that started the app, and of one tapped later', async () => {
  const responseFor = (proposalId) => ({ notification: { request: { content: { data: { proposalId } } } } });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(responseFor('first'));
  await listenForNotificationTaps();
  expect(useNotifications.getState().tapped).toBe('first');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](responseFor('second'));
  expect(useNotifications.getState().tapped).toBe('second');
});

import { registeredTasks } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { keychain, setItemAsync } from 'expo-secure-store';
import { definedTasks } from 'expo-task-manager';
import { upgradeStored } from '@/lib/platform/secure-storage';
import { device, signIn, until } from '@/testing/jest/device';
import { open, sign } from '@/testing/jest/elsewhere';
import { WAYS } from '@/testing/sync/network';
import { workspace } from './account';
import './background';
import { saveBrand } from './brand';
import { useNotifications } from './notifications';
import { restoreSession, signOut, useSession } from './session';
import { syncNow } from './sync';

/** What the system's scheduler does when it grants the app some time. */
const runTask = () => [...definedTasks.values()][0]();
const raised = () => scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);

/** Leaves what a closed app has: its database and its keychain, with nothing open or in memory. */
async function closeApp() {
  const stored = [...keychain];
  device.network.way = WAYS.sessionEnded;
  await syncNow();
  await until(() => useSession.getState().email === null);
  device.network.way = WAYS.online;
  keychain.clear();
  stored.forEach(([key, value]) => keychain.set(key, value));
}

it('announces what happened while the app was closed, in its language, and no later run repeats it', async () => {
  const account = await signIn();
  const [signed, opened] = [await account.shared('Ana'), await account.shared('Beto')];
  keychain.set('language', 'es-MX');
  await closeApp();
  await sign(signed);
  await open(opened);

  expect(await runTask()).toBe('success');
  expect(raised()).toEqual(['Beto abrió tu propuesta', 'Ana autorizó tu propuesta']);
  expect(scheduleNotificationAsync.mock.lastCall[0].content.data).toEqual({ proposalId: signed.id });

  await closeApp();
  await runTask();
  await closeApp();
  await restoreSession();
  await syncNow();
  expect([raised().length, useNotifications.getState().unseen.length]).toEqual([2, 2]);
});

it('shares one database and one announcement with an app that opens during the run', async () => {
  const account = await signIn();
  await closeApp();
  await sign(await account.shared('Ana'));

  const running = runTask();
  await restoreSession();
  const opened = workspace();
  await Promise.all([running, syncNow()]);
  await runTask();
  expect(workspace()).toBe(opened);
  expect(raised()).toEqual(['Ana authorised your proposal']);
});

it('keeps news for the next run when there is no signal, and obeys the switch', async () => {
  const account = await signIn();
  device.moveTo('background');
  await sign(await account.shared('Ana'));
  device.network.way = WAYS.offline;
  expect([await runTask(), raised()]).toEqual(['failed', []]);
  device.network.way = WAYS.online;
  expect([await runTask(), raised()]).toEqual(['success', ['Ana authorised your proposal']]);

  await saveBrand({ notifyOnEvents: false });
  await closeApp();
  await sign(await account.shared('Beto'));
  expect([await runTask(), raised().length]).toEqual(['success', 1]);
});

it('asks for runs only while signed in', async () => {
  const account = await signIn();
  expect([...registeredTasks]).toEqual([[[...definedTasks.keys()][0], { minimumInterval: 15 }]]);
  await signOut();
  await sign(await account.shared());
  expect([registeredTasks.size, await runTask(), raised()]).toEqual([0, 'success', []]);
});

it("makes an earlier release's session readable on a locked phone, once", async () => {
  keychain.set('session', 'kept');
  await upgradeStored(['session', 'language']);
  await upgradeStored(['session', 'language']);
  expect(setItemAsync.mock.calls.filter(([key]) => ['session', 'language'].includes(key))).toEqual([
    ['session', 'kept', { keychainAccessible: 'afterFirstUnlock' }],
  ]);
});

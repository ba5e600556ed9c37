import { getItemAsync } from 'expo-secure-store';
import { toast, useToast } from '@/lib/feedback/toasts';
import { device, signIn, until } from '@/testing/jest/device';
import { accountOnAnotherPhone, httpAs, PASSWORD, sign } from '@/testing/jest/elsewhere';
import { WAYS } from '@/testing/sync/network';
import { currentProvider } from './account';
import { saveBrand } from './brand';
import {
  eraseKept,
  keepAskingAboutKept,
  keepSettlingDepartures,
  settleDepartures,
  useDepartures,
} from './departures';
import { useNotifications } from './notifications';
import { deleteAccount, signOut, useSession } from './session';
import { syncNow, useSync } from './sync';

const storedToken = async () => JSON.parse(await getItemAsync('session')).token;
const isAccepted = async (token) =>
  (await httpAs(token).get('/provider', { validateStatus: null })).status === 200;
const shownToast = () => useToast.getState().current?.message;
const forDeletions =
  (way) =>
  (deliver, { method }) =>
    method === 'DELETE' ? way(deliver) : deliver();

async function meetA401() {
  await syncNow();
  await until(() => useSession.getState().email === null);
  await settleDepartures();
  return useDepartures.getState();
}

describe("the phone's last copy", () => {
  it("stays signed in behind a proxy's 401, and Try now says what is wrong", async () => {
    const account = await signIn();
    device.network.way = async () => ({ status: 401, headers: {}, body: '<h1>Authorization Required</h1>' });
    await syncNow();
    expect(useSession.getState().email).toBe(account.credentials.email);
    expect(shownToast()).toMatch(/^The server is still having trouble/);
    device.network.way = WAYS.offline;
    await syncNow();
    expect(shownToast()).toMatch(/^Still no connection/);
  });

  it("outlives the server's own 401, which takes only the token, until the person removes it", async () => {
    const account = await signIn();
    const token = await storedToken();
    await httpAs(token).post('/auth/signout', {});
    const { kept, standings } = await meetA401();
    expect([standings[account.providerId], device.holdsDatabaseOf(account)]).toEqual(['exists', true]);
    expect(device.keychainText()).not.toContain(token);

    await eraseKept(kept[0]);
    expect([device.holdsDatabaseOf(account), device.keychainText()]).toEqual([false, '[]']);
  });

  it('outlives another installation, which is recognised, and opens again once the right one is back', async () => {
    const account = await signIn();
    device.network.serverUrl = process.env.EMPTY_API_URL;
    expect((await meetA401()).standings[account.providerId]).toBe('unknown');

    device.network.serverUrl = process.env.API_URL;
    device.network.way = (deliver, { path }) => (path.startsWith('/auth') ? deliver() : WAYS.offline());
    await signIn(account);
    expect(currentProvider().businessName).toBe('Banquetes del Sol');
    expect(useDepartures.getState().kept).toEqual([]);
  });
});

describe('an account deleted on another phone', () => {
  it('is erased here, and the provider is told', async () => {
    const account = await signIn();
    await account.http.delete('/account');
    expect(await meetA401()).toMatchObject({ kept: [], erased: [account.credentials.email] });
    expect([device.holdsDatabaseOf(account), device.keychainText()]).toEqual([false, '[]']);
  });

  it('is erased from a phone that was already on Welcome', async () => {
    const account = await signIn();
    await httpAs(await storedToken()).post('/auth/signout', {});
    await meetA401();
    const stopAsking = keepAskingAboutKept();
    await account.http.delete('/account');
    jest.advanceTimersByTime(60_000);
    await until(() => useDepartures.getState().erased.length > 0);
    stopAsking();
    expect(device.holdsDatabaseOf(account)).toBe(false);
  });

  it("waits for the provider's word if changes here were never sent", async () => {
    const account = await signIn();
    await saveBrand({ businessName: 'Sol' });
    await account.http.delete('/account');
    expect(await meetA401()).toMatchObject({
      kept: [{ hasUnsentWork: true }],
      standings: { [account.providerId]: 'deleted' },
    });
    expect(device.holdsDatabaseOf(account)).toBe(true);
  });
});

describe('deleting the account', () => {
  it.each(['replyLost', 'replyReplaced'])('shows progress and confirms it after %s', async (way) => {
    const account = await signIn();
    device.network.way = forDeletions(WAYS[way]);
    const deleting = deleteAccount(PASSWORD);
    jest.advanceTimersByTime(400);
    expect(shownToast()).toBe('Deleting your account…');
    await deleting;
    expect([shownToast(), device.holdsDatabaseOf(account)]).toEqual(['Your account was deleted', false]);
  });

  it('says what is so when it fails, and owns up when it cannot know', async () => {
    const account = await signIn();
    await expect(deleteAccount('not my password')).rejects.toMatchObject({ status: 403 });
    device.network.way = WAYS.offline;
    await expect(deleteAccount(PASSWORD)).rejects.toThrow('Connect to delete your account');
    device.network.way = forDeletions(WAYS.offline);
    await expect(deleteAccount(PASSWORD)).rejects.toThrow('Your account was not deleted');
    device.network.way = forDeletions(
      (deliver) => ((device.network.way = WAYS.offline), WAYS.replyLost(deliver)),
    );
    await expect(deleteAccount(PASSWORD)).rejects.toThrow('may or may not be deleted');

    device.network.way = WAYS.online;
    expect((await meetA401()).erased).toEqual([account.credentials.email]);
  });
});

describe('signing out', () => {
  it('leaves no toast, news or notification for the next account', async () => {
    const account = await signIn();
    await sign(await account.shared());
    await syncNow();
    expect(useNotifications.getState().unseen).toHaveLength(1);
    toast('Service archived', { action: { label: 'Undo', onPress: jest.fn() } });
    await signOut();
    expect([shownToast(), useNotifications.getState().unseen]).toEqual([undefined, []]);
    expect(require('expo-notifications').dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(device.keychainText()).not.toContain(account.credentials.email);
  });

  it('announces at the next sign-in what happened in between, and nothing older', async () => {
    const account = await accountOnAnotherPhone();
    await sign(await account.shared('Before'));
    await signIn(account);
    await signOut();
    expect(device.holdsDatabaseOf(account)).toBe(false);
    await sign(await account.shared('Meanwhile'));
    await signIn(account);
    expect(useNotifications.getState().unseen).toMatchObject([
      { proposal: { offer: { clientName: 'Meanwhile' } } },
    ]);
  });

  it('offline ends the token on the server when the connection returns', async () => {
    keepSettlingDepartures();
    await signIn();
    const token = await storedToken();
    device.network.way = WAYS.offline;
    await signOut();
    expect([await getItemAsync('session'), await isAccepted(token)]).toEqual([null, true]);
    device.reconnect();
    await until(() => !device.keychainText().includes(token));
    expect(await isAccepted(token)).toBe(false);
  });
});

it('sends a waiting change as soon as the connection returns', async () => {
  const account = await signIn();
  device.network.way = WAYS.offline;
  await saveBrand({ businessName: 'Sol' });
  await syncNow();
  expect(useSync.getState().trouble).toBe('offline');
  device.reconnect();
  await until(() => useSync.getState().trouble === null);
  expect((await account.http.get('/provider')).data.businessName).toBe('Sol');
});

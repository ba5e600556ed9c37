// The app's stores on a phone whose timers stand still, so that only a native event or a tap starts a sync.
import '@/lib/i18n';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { keychain } from 'expo-secure-store';
import { AppState } from 'react-native';
import { useDepartures } from '@/stores/departures';
import { authenticate, signOut, useSession } from '@/stores/session';
import { syncNow } from '@/stores/sync';
import { defaultDatabaseDirectory } from '@/testing/expo-sqlite';
import { startNetwork, WAYS } from '@/testing/sync/network';
import { accountOnAnotherPhone } from './elsewhere';

const [appStateListeners, networkListeners] = [new Set(), new Set()];
const listening = (listeners, listener) => (listeners.add(listener), () => listeners.delete(listener));
AppState.addEventListener.mockImplementation((_, listener) => ({
  remove: listening(appStateListeners, listener),
}));
NetInfo.addEventListener.mockImplementation((listener) => listening(networkListeners, listener));

// These tests make things fail on purpose.
jest.spyOn(console, 'warn').mockReturnValue();

export const device = {
  network: null,
  moveTo: (state) => appStateListeners.forEach((listener) => listener(state)),
  reconnect() {
    device.network.way = WAYS.online;
    networkListeners.forEach((listener) => listener({ isConnected: true }));
  },
  holdsDatabaseOf: ({ providerId }) => existsSync(join(defaultDatabaseDirectory, `${providerId}.db`)),
  keychainText: () => JSON.stringify([...keychain]),
};

export async function until(condition) {
  while (!(await condition())) await sleep(10);
}

export async function signIn(account?) {
  account ??= await accountOnAnotherPhone();
  await authenticate('signIn', account.credentials);
  await syncNow();
  return account;
}

beforeEach(async () => {
  device.network = await startNetwork(process.env.API_URL);
  Constants.expoConfig.extra.apiUrl = device.network.url;
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'] });
});

afterEach(async () => {
  device.network.way = WAYS.online;
  if (useSession.getState().email) await signOut();
  jest.useRealTimers();
  jest.clearAllMocks();
  device.network.stop();
  keychain.clear();
  useDepartures.setState(useDepartures.getInitialState());
});

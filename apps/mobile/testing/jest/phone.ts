// Stands in for the native modules, and takes away what Hermes lacks, so that the app cannot lean on it.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });
// SQLite and the server answer in their own time, so updates cannot all be wrapped in act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

for (const missing of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Segmenter',
  'supportedValuesOf',
])
  delete Intl[missing];
delete Intl.NumberFormat.prototype.formatToParts;
// Hermes has also thrown on valid time-zone names.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locale, options) {
    if (options?.timeZone === 'America/Ciudad_Juarez')
      throw new RangeError('Incorrect timeZone information provided');
    super(locale, options);
  }
};

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: process.env.API_URL } } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-MX', regionCode: 'MX' }],
  getCalendars: () => [{ timeZone: 'America/Ciudad_Juarez' }],
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-task-manager', () => {
  const definedTasks = new Map();
  return { definedTasks, defineTask: (name, task) => definedTasks.set(name, task) };
});
jest.mock('expo-background-task', () => {
  const registeredTasks = new Map();
  return {
    registeredTasks,
    BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
    registerTaskAsync: async (name, options) => void registeredTasks.set(name, options),
    unregisterTaskAsync: async (name) => void registeredTasks.delete(name),
  };
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

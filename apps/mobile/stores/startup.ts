import Feather from '@expo/vector-icons/Feather';
import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { t } from 'i18next';
import { create } from 'zustand';
import { FONT_FILES } from '@/constants/fonts';
import { NewerDatabaseError } from '@/lib/database/newer-database';
import { toast } from '@/lib/feedback/toasts';
import { logFailure } from '@/lib/log';
import { claimStorage, type StorageObstacle, watchForNewBuild } from '@/lib/platform/host';
import { upgradeStored } from '@/lib/platform/secure-storage';
import { keepSettlingDepartures } from './departures';
import { restoreLanguage } from './language';
import { listenForNotificationTaps } from './notifications';
import { restoreSession } from './session';

export type Obstacle = StorageObstacle | 'newerData' | 'failed';

export const useStartup = create<{ phase: 'starting' | 'ready' | Obstacle }>(() => ({ phase: 'starting' }));

async function openStorage() {
  await upgradeStored(['session', 'language']);
  await restoreLanguage();
  await claimStorage((phase) => useStartup.setState({ phase }));
  await restoreSession();
}

/** Needs no connection: the first screen is drawn from the phone's database. */
export async function startApp() {
  try {
    await Promise.all([loadAsync({ ...FONT_FILES, ...Feather.font }), openStorage()]);
    useStartup.setState({ phase: 'ready' });
    keepSettlingDepartures();
  } catch (error) {
    logFailure('Starting', error);
    useStartup.setState({ phase: error instanceof NewerDatabaseError ? 'newerData' : 'failed' });
  }
  void listenForNotificationTaps();
  watchForNewBuild(() =>
    toast(t('startup.newBuild'), {
      kind: 'standing',
      action: { label: t('startup.reload'), onPress: reloadAppAsync },
    }),
  );
}

import { InteractionManager } from 'react-native';
import { logged } from '@/lib/log';
import { onForeground } from './foreground';
import type * as Native from './host';

// Without a deadline, lists draw further rows only when the browser is idle, and stay blank on a busy device.
InteractionManager.setDeadline(50);

export const apiUrl = () => location.origin;

/** The browser's SQLite needs a secure address and a private file system, and serves one tab at a time. A later tab waits for its turn. */
export const claimStorage: typeof Native.claimStorage = (onObstacle) =>
  new Promise((claimed) => {
    if (!isSecureContext) return onObstacle('insecure');
    if (!navigator.storage?.getDirectory) return onObstacle('noStorage');
    const waiting = setTimeout(() => onObstacle('otherTab'), 1000);
    void navigator.locks.request('database', () => {
      clearTimeout(waiting);
      claimed();
      return new Promise(() => {});
    });
  });

/** Unless asked, a browser may clear the database, with changes that were never sent, to make room. */
export const keepStorage: typeof Native.keepStorage = () => void navigator.storage.persist();

const LOOK_FOR_BUILD_MS = 60_000;

/** Installs the service worker through which the app reopens offline, and tells when it has fetched a newer build. */
export const watchForNewBuild: typeof Native.watchForNewBuild = (onReady) => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  // On a first visit, the first worker to take over holds the build that is already running.
  let hasWorker = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasWorker) onReady();
    hasWorker = true;
  });

  // By itself a browser looks for a newer worker only on a navigation. Offline this fails, and the one from before carries on.
  const look = () =>
    void serviceWorker
      .register('/app/sw.js', { scope: '/app' })
      .then((registration) => registration.update())
      .catch(logged('Looking for a new build'));
  look();
  setInterval(look, LOOK_FOR_BUILD_MS);
  onForeground(look);
};

export const deviceLanguages: typeof Native.deviceLanguages = () => navigator.languages;

export const declareLanguage: typeof Native.declareLanguage = (locale) => {
  document.documentElement.lang = locale;
};

export const openAppSettings: typeof Native.openAppSettings = null;

/** The tab is opened at once, since a browser blocks one that is opened long after the tap. */
export const openInBrowser: typeof Native.openInBrowser = async (url) => {
  const tab = open('about:blank');
  try {
    (tab ?? window).location.assign(await url);
  } catch (error) {
    tab?.close();
    throw error;
  }
};

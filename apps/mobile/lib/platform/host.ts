import type { Locale } from '@sales-proposal/core';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

export type StorageObstacle = 'otherTab' | 'insecure' | 'noStorage';

export function apiUrl() {
  const url: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof url !== 'string') throw new Error('Set API_URL when building the app.');
  return url;
}

/** Resolves once this copy of the app may open its database. On a phone it always may. */
export const claimStorage = (_onObstacle: (obstacle: StorageObstacle) => void) => Promise.resolve();

/** A phone never clears an app's files to make room. */
export function keepStorage() {}

/** Phones get new builds from their store. */
export function watchForNewBuild(_onReady: () => void) {}

export const deviceLanguages = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);

export function declareLanguage(_locale: Locale) {}

/** Null where no link to the app's permissions exists. */
export const openAppSettings: (() => Promise<void>) | null = openSettings;

export async function openInBrowser(url: Promise<string>) {
  await openURL(await url);
}

import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { onPath } from './files';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

/** Keeps the browser from calling its maker's services while it runs our pages. */
const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

/** Chromium or Chrome from CHROMIUM_PATH, from PATH, or as Playwright installed it. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return onPath(...NAMES) ?? [chromium.executablePath()].find(existsSync);
}

export const launchOptions = () => ({ executablePath: findChromium(), args: QUIET_FLAGS });

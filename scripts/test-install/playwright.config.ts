import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';
import type { InstallOptions } from './installation';

export default defineConfig<object, InstallOptions>({
  ...browserTests,
  testDir: '.',
  // One worker, and so one installation, for each way of installing.
  fullyParallel: false,
  workers: 2,
  reportSlowTests: null,
  projects: [
    { name: 'tarball', use: { source: 'tarball' } },
    { name: 'git URL', use: { source: 'git URL' } },
  ],
});

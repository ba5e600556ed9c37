import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const SERVER = 'apps/server/src';
const MOBILE = fileURLToPath(new URL('apps/mobile', import.meta.url));
/** Generous, since they only end a test that hangs, and must hold on a busy machine. */
const timeouts = { testTimeout: 600_000, hookTimeout: 60_000 };
const serverTests = {
  ...timeouts,
  include: [`${SERVER}/**/*.test.ts`],
  setupFiles: `${SERVER}/testing/setup-file.ts`,
  // Each file has a server and database of its own, and loading the modules anew would add a third to the run.
  isolate: false,
};

export default defineConfig({
  test: {
    // The tests mostly wait for other processes, so no core is kept spare.
    maxWorkers: '100%',
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.{ts,tsx}'], testTimeout: 120_000 } },
      { test: { ...serverTests, name: 'server', globalSetup: `${SERVER}/testing/setup-command.ts` } },
      {
        test: {
          ...serverTests,
          name: 'server-postgres',
          globalSetup: [`${SERVER}/testing/setup-command.ts`, `${SERVER}/testing/setup-postgres.ts`],
          // Reading a price list uses no database.
          exclude: ['**/*.sqlite.test.ts', `${SERVER}/price-lists/*/**/*.test.ts`],
        },
      },
      {
        resolve: {
          alias: {
            '@': MOBILE,
            'expo-sqlite': `${MOBILE}/testing/expo-sqlite.ts`,
            'expo-crypto': 'node:crypto',
          },
        },
        test: { ...timeouts, name: 'sync', include: ['apps/mobile/lib/**/*.node.test.ts'] },
      },
    ],
  },
});

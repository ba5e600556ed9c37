import { availableParallelism } from 'node:os';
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

const asOnPhone = {
  alias: { '@': MOBILE, 'expo-sqlite': `${MOBILE}/testing/expo-sqlite.ts`, 'expo-crypto': 'node:crypto' },
};

/** SEEDS lists seeds and ranges, such as `7,201-300`. */
const seeds = (process.env.SEEDS ?? '1-200').split(',').flatMap((range) => {
  const [first = 1, last = first] = range.split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
});
const workers = Math.min(Number(process.env.WORKERS ?? availableParallelism()), seeds.length);

/** A test file runs on one core, so the simulation's file is a project for each worker. */
const simulations = Array.from({ length: workers }, (_, worker) => ({
  resolve: asOnPhone,
  test: {
    ...timeouts,
    name: `simulation-${worker + 1}`,
    include: ['apps/mobile/testing/simulation/*.node.test.ts'],
    provide: { seeds: seeds.filter((_seed, index) => index % workers === worker) },
    // A history makes much short-lived garbage, which a larger young generation collects less often.
    execArgv: ['--min-semi-space-size=64', '--max-semi-space-size=64'],
  },
}));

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
        resolve: asOnPhone,
        test: { ...timeouts, name: 'sync', include: ['apps/mobile/lib/**/*.node.test.ts'] },
      },
      ...simulations,
    ],
  },
});

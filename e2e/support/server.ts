import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { test as base } from '@playwright/test';
import { startTestServer } from '@sales-proposal/server/testing';

const webAppDir = fileURLToPath(new URL('../../dist/app', import.meta.url));

/** Gives each test the real server with a clock and database of its own, and a provider who has a brand. */
export const test = base.extend({
  server: async ({}, use) => {
    const server = await startTestServer({ webAppDir: existsSync(webAppDir) ? webAppDir : undefined });
    await use(server);
    await server.stop();
  },
  provider: async ({ server }, use) => use(await server.signUp()),
});

export { expect } from '@playwright/test';
export { line } from '@sales-proposal/server/testing';

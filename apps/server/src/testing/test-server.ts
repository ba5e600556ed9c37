import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../build-server';
import { openDatabase } from '../database/open';
import { readSettings } from '../settings';
import { apiClient, signUpProvider, visitorOf } from './client';

/** Runs with real time until a test moves it or stops it. */
function adjustableClock() {
  let read = () => Date.now();
  const jumpTo = (time) => {
    const offset = new Date(time).getTime() - Date.now();
    read = () => Date.now() + offset;
  };
  return {
    now: () => read(),
    jumpTo,
    advanceDays: (days) => jumpTo(read() + days * 86_400_000),
    stopAt: (time) => void (read = () => new Date(time).getTime()),
    tickFrom: (time) => void (read = () => time++),
    reset: () => jumpTo(Date.now()),
  };
}

/** Everyone who calls the server at `url`: a stranger, a new provider, one with a session, and a client. */
export const clientsOf = (url) => ({
  ...apiClient(url),
  url,
  signUp: (brand?) => signUpProvider(url, brand),
  as: ({ token }) => apiClient(url, token),
  visit: (proposal, sessionId?) => visitorOf(url, proposal, sessionId),
});

/** The real server on a free loopback port, with a database of its own. */
export async function startTestServer({ environment = {}, webAppDir = undefined } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'proposals-test-'));
  const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMIT: 'off', ...environment });
  const clock = adjustableClock();
  const { server, context } = await buildServer({
    db: await openDatabase(settings),
    settings,
    webAppDir,
    clock: clock.now,
  });
  const url = await server.listen({ port: 0, host: '127.0.0.1' });

  return {
    ...clientsOf(url),
    clock,
    context,
    async stop() {
      const closing = server.close();
      server.server.closeAllConnections();
      await closing;
      rmSync(dataDir, { recursive: true });
    },
  };
}

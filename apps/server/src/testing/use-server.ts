import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './test-server';

/** One server for a test file. Tests keep apart by each signing up a provider of their own. */
export async function serverForFile(options?) {
  const server = await startTestServer(options);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}

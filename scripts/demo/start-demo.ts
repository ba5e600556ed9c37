import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { endSession, startSession } from '../../apps/server/src/accounts/sessions';
import { signUp } from '../../apps/server/src/accounts/sign-up';
import { buildServer } from '../../apps/server/src/build-server';
import { openSqlite } from '../../apps/server/src/database/open';
import { readSettings } from '../../apps/server/src/settings';
import { randomToken } from '../../apps/server/src/tokens';
import { ROOT } from '../lib/run';
import type { Call } from './client';
import { seed } from './seed';

/** It works only because the demo's own database holds a session for it. No other database does. */
export const DEMO_SESSION = { token: 'demo-token', providerId: '00000000-0000-4000-8000-000000000001' };

/** The server's own routes on a temporary database with a sample business. Any sign-in gets the fixed session. */
export async function startDemo(port: string | undefined) {
  const { token, providerId } = DEMO_SESSION;
  const settings = readSettings({ PORT: port });
  const folder = mkdtempSync(join(tmpdir(), 'sales-proposal-demo-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/demo/draw-pictures.ts', folder], {
    cwd: ROOT,
  });
  let seedingTime: number | undefined;
  const { server, context } = await buildServer({
    db: await openSqlite(join(folder, 'demo.sqlite')),
    settings,
    webAppDir: join(ROOT, 'dist/app'),
    clock: () => seedingTime ?? Date.now(),
  });

  async function openFixedSession() {
    await endSession(context, token);
    return startSession(context, providerId, token);
  }
  server.addHook('preHandler', async (request, reply) => {
    if (request.url === '/auth/signin') await reply.send(await openFixedSession());
  });

  const url = await server.listen({ port: settings.port, host: settings.host });
  await signUp(context, { email: 'demo@example.com', password: randomToken() }, providerId);
  await openFixedSession();

  const call: Call = async (method, path, payload = {}) => {
    const headers = {
      'content-type': Buffer.isBuffer(payload) ? 'application/octet-stream' : 'application/json',
      ...(!path.startsWith('/p/') && { authorization: `Bearer ${token}` }),
    };
    const reply = await server.inject({ method, url: path, payload, headers });
    if (reply.statusCode >= 300) throw new Error(`${method} ${path}: ${reply.body}`);
    return JSON.parse(reply.body || 'null') as never;
  };
  await seed(call, folder, (time) => (seedingTime = time));
  seedingTime = undefined;
  return { url, stop: () => server.close() };
}

import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { existsSync, openSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, inject, it, onTestFinished } from 'vitest';
import { openDatabase } from '../database/open';
import { readSettings } from '../settings';
import { apiClient, PASSWORD } from '../testing';
import { exampleRequest, furnishedProvider, sendRequest } from '../testing/examples';
import { newInstallation, onPostgres } from '../testing/installation';
import { startProcess } from '../testing/processes';
import { serverForFile } from '../testing/use-server';

const { routes, installation, context } = await serverForFile();

/** Makes saving a signature fail with an error that quotes it, as a driver's errors may. */
const QUOTE_THE_SIGNATURE = onPostgres
  ? 'alter table authorisations add check (record::integer > 0)'
  : 'create trigger refuse before insert on authorisations begin select raise(abort, new.record); end';

it('logs each failure, but no password, session token, link token or signature', async () => {
  const server = await startProcess(installation);
  const provider = await furnishedProvider(server);
  const { sent, ownerLink } = provider.records;

  await sql.raw(QUOTE_THE_SIGNATURE).execute(context.db);
  expect(await server.visit(sent).sign()).toMatchObject({
    status: 500,
    body: { code: 'server_error', message: expect.not.stringContaining('svg') },
  });
  await server.send('GET', `/p/${sent.publicToken}/%zz`);
  await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}}`,
  });
  for (const table of ['providers', 'proposals', 'records', 'ownerTickets', 'accounts'])
    await context.db.schema.alterTable(table).renameTo(`lost_${table}`).execute();
  for (const route of routes.filter(({ url }) => url !== '/auth/signout'))
    await sendRequest(provider, exampleRequest(route, provider));

  const { stdout, stderr } = await server.kill('SIGTERM');
  for (const route of ['/p/:token/authorise', '/p/:token', '/o/:token', '/auth/signin', '/proposals/:id'])
    expect(stdout).toContain(`"url":"${route}"`);
  const secrets = [
    PASSWORD,
    provider.email,
    provider.token,
    sent.publicToken,
    ownerLink.url.slice(-32),
    context.secret,
  ];
  for (const secret of [...secrets, 'M100 200', 'firma@example.com'])
    expect(stdout + stderr).not.toContain(secret);
});

it.runIf(existsSync('/dev/full'))('goes on serving when its log is on a full disk', async () => {
  const installation = await newInstallation();
  // It cannot print its address, so it gets a port from below those that the system hands out.
  const PORT = String(randomInt(10_000, 15_000));
  const child = spawn(process.execPath, [inject('command')], {
    env: { ...installation, PORT },
    stdio: ['ignore', openSync('/dev/full', 'w'), 'ignore'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const server = apiClient(`http://127.0.0.1:${PORT}`);
  await expect.poll(() => server.get('/health'), { timeout: 60_000 }).toEqual({ status: 'ok' });

  const db = await openDatabase(readSettings(installation));
  await db.schema.alterTable('accounts').renameTo('lost').execute();
  await db.destroy();
  for (let count = 0; count < 3; count++)
    expect(
      (await server.send('POST', '/auth/signin', { email: 'a@example.com', password: PASSWORD })).status,
    ).toBe(500);
  expect(await server.get('/health')).toEqual({ status: 'ok' });
});

import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { PASSWORD } from '../testing';
import { exampleRequest, furnishedProvider, sendRequest } from '../testing/examples';
import { onPostgres } from '../testing/installation';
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

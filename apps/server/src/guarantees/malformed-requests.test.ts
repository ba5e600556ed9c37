import { randomUUID } from 'node:crypto';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { exampleRequest, furnishedProvider, routeName, sendRequest } from '../testing/examples';
import { spoilers } from '../testing/spoil';
import { serverForFile } from '../testing/use-server';
import { smallWebApp } from '../testing/web-app';

/** FUZZ_DEPTH=20 sends twenty times as many requests. */
const DEPTH = Number(process.env.FUZZ_DEPTH ?? 1);

const server = await serverForFile({ webAppDir: smallWebApp(), environment: { TRUST_PROXY: '1' } });

const withRecords = (provider, records) => ({ ...provider, records: { ...provider.records, ...records } });
const newSession = async (provider) => ({ ...provider, ...(await server.signUp()) });
const newLink = async (provider) => withRecords(provider, { sent: await provider.shared() });
const newId = (kind) => (provider) =>
  withRecords(provider, { [kind]: { ...provider.records[kind], id: randomUUID() } });

/** After a success these routes would stop short of their real work, so they are given something fresh. */
const RENEWALS = {
  'POST /auth/signout': newSession,
  'POST /auth/recover': () => furnishedProvider(server),
  'DELETE /account': newSession,
  'POST /services': newId('service'),
  'POST /proposals': newId('draft'),
  'PUT /proposals/:id': newLink,
  'POST /p/:token/events': newLink,
  'POST /p/:token/authorise': newLink,
};

it.each(server.routes.map((route) => [routeName(route), route]))(
  '%s never fails on a malformed value',
  async (name, route) => {
    let provider = await furnishedProvider(server);
    const send = async (spoil) => {
      const api = route.schema?.security ? provider : server;
      const { status } = await sendRequest(api, spoil(exampleRequest(route, provider)));
      if (status < 300 && RENEWALS[name]) provider = await RENEWALS[name](provider);
      return status;
    };
    const example = exampleRequest(route, provider);
    const hasFields = example.body && !Buffer.isBuffer(example.body) && !name.includes('/auth/');

    // The site's root has nothing to show.
    if (name !== 'GET /') expect(await send((request) => request)).toBeLessThan(400);
    await fc.assert(
      fc.asyncProperty(spoilers(route, example), async ({ apply }) => {
        expect(await send(apply)).toBeLessThan(500);
      }),
      { seed: SEEDED.seed + name.length, numRuns: DEPTH * (hasFields ? 150 : 20), endOnFailure: true },
    );
    // Whatever was accepted can also be read back.
    await provider.post('/services', { name: 'Last', unitPrice: '1' });
    for (const path of ['/changes', '/dashboard?period=thisYear']) await provider.get(path);
    expect((await server.visit(await provider.shared()).page()).status).toBe(200);
  },
);

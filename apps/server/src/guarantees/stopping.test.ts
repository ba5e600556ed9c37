import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { line } from '../testing';
import { allRecords, feedReader } from '../testing/feed';
import { newInstallation } from '../testing/installation';
import { startProcess } from '../testing/processes';

const STAGES = ['draft', 'sent', 'authorised'];

/** Takes proposals from draft to signed until the server goes, telling of each step that it acknowledged. */
async function sellUntilKilled(server, provider, acknowledge) {
  const api = server.as(provider);
  try {
    for (;;) {
      const id = randomUUID();
      await api.post('/proposals', {
        id,
        clientName: 'Client',
        title: 'Event',
        lines: [line('Menu', '1000')],
      });
      acknowledge(id, 'draft');
      const sent = await api.post(`/proposals/${id}/share`);
      acknowledge(id, 'sent');
      expect((await server.visit(sent).sign()).status).toBe(200);
      acknowledge(id, 'authorised');
    }
  } catch (error) {
    // This is how fetch reports a lost connection.
    if (!(error instanceof TypeError)) throw error;
  }
}

it('loses no acknowledged write and leaves none half done when killed under load 20 times', async () => {
  const installation = await newInstallation();
  let server = await startProcess(installation);
  const provider = await server.signUp();
  const phone = feedReader();
  const acknowledged = new Map();

  for (let kill = 0; kill < 20; kill++) {
    let writesLeft = 10 + kill;
    const acknowledge = (id, stage) => {
      acknowledged.set(id, stage);
      if (--writesLeft === 0) server.kill('SIGKILL');
    };
    await Promise.all(Array.from({ length: 4 }, () => sellUntilKilled(server, provider, acknowledge)));
    expect(writesLeft).toBeLessThanOrEqual(0);
    server = await startProcess(installation);
    await phone.catchUp(server.as(provider));
  }

  const records = await allRecords(server.as(provider));
  for (const [id, stage] of acknowledged) {
    const { status, authorisation, eventCount } = records.get(id);
    expect(STAGES.indexOf(status)).toBeGreaterThanOrEqual(STAGES.indexOf(stage));
    expect([authorisation?.totalAtSigning, eventCount]).toEqual(
      status === 'authorised' ? ['1160.00', 1] : [undefined, 0],
    );
  }
  expect(await phone.catchUp(server.as(provider))).toEqual(records);
});

it('finishes a request under way at SIGTERM, takes no new connection, and exits cleanly', async () => {
  const installation = await newInstallation();
  const server = await startProcess(installation);
  const provider = await server.signUp();
  const sent = await provider.shared();

  // "100 Continue" tells that the server has begun on the request. Its body is held back until the server is stopping.
  const edit = request(`${server.url}/proposals/${sent.id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${provider.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(edit, 'continue');
  const ended = server.kill('SIGTERM');
  await expect
    .poll(() => server.send('GET', '/health').catch(() => 'refused'), { timeout: 20_000 })
    .toBe('refused');
  const [response] = await once(edit.end(JSON.stringify({ ...sent, title: 'Last edit' })), 'response');

  expect(await json(response)).toMatchObject({ title: 'Last edit', url: sent.url });
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
  const restarted = await startProcess(installation);
  expect((await restarted.as(provider).get(`/proposals/${sent.id}`)).title).toBe('Last edit');
});

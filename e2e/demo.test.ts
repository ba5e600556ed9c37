import { apiClient } from '@sales-proposal/server/testing';
import { DEMO_SESSION, startDemo } from '../scripts/demo/start-demo';
import { expect, test } from './support/server';

test('the demo gives the fixed session and has every status, photos and a whole deal, and a normal server refuses its token', async ({
  server,
}) => {
  test.slow();
  const demo = await startDemo('0');
  const session = await apiClient(demo.url).post('/auth/signin', {
    email: 'anyone@example.com',
    password: 'anything',
  });
  const provider = apiClient(demo.url, session.token);
  const { statuses } = await provider.get('/dashboard');
  const [proposals, templates] = [await provider.get('/proposals'), await provider.get('/templates')];
  const page = await (await fetch(proposals.items[0].url)).text();
  await demo.stop();

  expect(session).toEqual(DEMO_SESSION);
  expect(Object.values(statuses).map(({ count }) => count > 0)).toEqual(Array(6).fill(true));
  expect(templates.items).toMatchObject([{ name: 'Wedding', headcount: { label: 'Guests' } }]);
  for (const part of ['cover pictured', 'Recommended', 'A family kitchen']) expect(page).toContain(part);
  const [amendment, revision, first] = proposals.items.filter(({ title }) => title === 'Harvest festival');
  expect(first).toMatchObject({ replacedBy: revision.id, lastReply: { kind: 'change' } });
  expect(revision).toMatchObject({ amendedBy: amendment.id });
  // 150 guests' tacos at 95, and 16% tax.
  expect(amendment.total - revision.total).toBe(16530);
  expect((await apiClient(server.url, session.token).send('GET', '/provider')).status).toBe(401);
});

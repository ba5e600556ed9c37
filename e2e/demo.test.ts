import { apiClient } from '@sales-proposal/server/testing';
import { DEMO_SESSION, startDemo } from '../scripts/demo/start-demo';
import { expect, test } from './support/server';

test('the demo gives the fixed session and has every status, and a normal server refuses its token', async ({
  server,
}) => {
  const demo = await startDemo('0');
  const session = await apiClient(demo.url).post('/auth/signin', {
    email: 'anyone@example.com',
    password: 'anything',
  });
  const { statuses } = await apiClient(demo.url, session.token).get('/dashboard');
  await demo.stop();

  expect(session).toEqual(DEMO_SESSION);
  expect(Object.values(statuses).map(({ count }) => count > 0)).toEqual(Array(6).fill(true));
  expect((await apiClient(server.url, session.token).send('GET', '/provider')).status).toBe(401);
});

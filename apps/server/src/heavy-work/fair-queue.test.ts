import { setImmediate as settle } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { LOGO } from '../testing/examples';
import { serverForFile } from '../testing/use-server';
import { fairQueue, QUEUE } from './fair-queue';

const server = await serverForFile();

/** Jobs that run until the test ends them. */
function heldJobs(inTurn = fairQueue()) {
  const running = [];
  const started = [];
  const refused = [];
  const add = (provider, count = 1) => {
    for (let index = 0; index < count; index++)
      inTurn(provider, () => new Promise((end) => (started.push(provider), running.push(end)))).catch(() =>
        refused.push(provider),
      );
    return settle();
  };
  async function endAll() {
    for (; running.length > 0; await settle()) {
      expect(running.length).toBeLessThanOrEqual(QUEUE.atOnce);
      running.shift()();
    }
  }
  return { add, endAll, started, refused };
}

it('runs two jobs at once, and lets providers take turns', async () => {
  const { add, endAll, started } = heldJobs();
  await add('a', 3);
  expect(started).toEqual(['a']);
  await add('b', 3);
  await add('c');
  await endAll();
  expect(started.join('')).toBe('abcabab');
});

it('keeps room in a crowded queue for newcomers, up to its limit, and takes all again once it is empty', async () => {
  const { add, endAll, started, refused } = heldJobs();
  for (let provider = 0; provider < QUEUE.crowded / 4; provider++) await add(`busy ${provider}`, 4);
  await add('busy 0');
  for (let provider = QUEUE.crowded; provider < QUEUE.full; provider++) await add(`new ${provider}`);
  await add('last');
  expect(refused).toEqual(['busy 0', 'last']);

  await endAll();
  await add('last', QUEUE.perProvider);
  await endAll();
  expect(started).toHaveLength(QUEUE.full + QUEUE.perProvider);
});

it('counts a large upload as several', async () => {
  const inTurn = fairQueue();
  const upload = () => inTurn('a', settle, 6 * QUEUE.placeBytes);
  const outcomes = await Promise.allSettled([upload(), upload(), upload()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
});

it('goes on after a job has failed', async () => {
  const inTurn = fairQueue();
  for (let count = 0; count <= QUEUE.full; count++)
    await expect(inTurn('a', () => Promise.reject(new Error('Damaged')))).rejects.toThrow('Damaged');
});

it.each([
  ['PUT', '/provider/logo', LOGO],
  ['POST', '/price-lists/read', Buffer.from('name,price\nMenu,485')],
])('puts off %s %s from a provider who has too much waiting, and from no other', async (...request) => {
  const [busy, other] = [await server.signUp(), await server.signUp()];
  const { add, endAll } = heldJobs(server.context.inTurn);
  await add(busy.providerId, QUEUE.perProvider);

  const { status, body, headers } = await busy.send(...request);
  expect([status, body.code, headers.has('retry-after')]).toEqual([429, 'busy', true]);
  expect((await other.send(...request)).status).toBe(200);
  await endAll();
  expect((await busy.send(...request)).status).toBe(200);
});

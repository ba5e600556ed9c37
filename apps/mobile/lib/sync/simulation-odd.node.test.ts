import { expect, test } from 'vitest';
import { simulateFrom } from '@/testing/simulation';
import { playHistory } from '@/testing/simulation/history';

const server = await simulateFrom(1);

test.each([1, 2, 3])('history %i is the same when played again, but for its ids', async (seed) => {
  const play = async () =>
    (await playHistory(server, seed, [])).story.join('\n').replace(/[\w-]{32,}/g, 'id');
  expect(await play()).toBe(await play());
});

import { startTestServer } from '@sales-proposal/server/testing';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { serverWithPhones } from '../sync/setup';
import { playHistory } from './history';

// vitest.config.ts runs this file once for each worker, with that worker's share of the seeds.
const seeds = inject('seeds');

/** How much of what is hard a history met, so that a run which proves little is seen to. */
function reachOf({ phones, model, story }) {
  const lines = (pattern) => story.filter((line) => pattern.test(line)).length;
  const delivered = phones.flatMap((phone) => phone.network.delivered);
  const recoveries = delivered.flatMap(({ path, reply }) => (path === '/recovery' && reply.items) || []);
  return {
    requests: lines(/: \w+ \d*$/),
    spoiled: lines(/: (?!online)\w+ \d*$/),
    refusals: delivered.filter(({ status }) => [400, 404, 409].includes(status)).length,
    deaths: lines(/ dies /),
    copies: phones.flatMap((phone) => phone.copies).length,
    deletions: model.deleted.size,
    signatures: model.signed.size,
    laterVersions: delivered.filter(({ path, reply }) => path.endsWith('/share') && reply?.version > 1)
      .length,
    fieldConflicts: delivered.filter(({ reply }) => reply?.code === 'field_conflict').length,
    refusedDeletions: model.spared.size,
    timesGoneBack: model.timesGoneBack,
    recoveries: recoveries.filter(({ outcome }) => outcome !== 'known').length,
    recoveredSignatures: recoveries.filter(
      ({ outcome, record }) => outcome !== 'known' && record?.authorisation,
    ).length,
  };
}

const empty = await startTestServer();
afterAll(empty.stop);
const server = { ...(await serverWithPhones()), emptyUrl: empty.url };
// Failures are part of every history, and the app logs each.
vi.spyOn(console, 'warn').mockReturnValue();
const reach = {};
if (process.env.SEEDS) afterAll(() => console.log(reach));

test.each(seeds)('seed %i loses, doubles and revives nothing', async (seed) => {
  const story = [];
  const world = await playHistory(server, seed, story).catch((error) => {
    console.log(`${story.join('\n')}\n${error.message}\nReplay with: SEEDS=${seed} npm run simulate`);
    throw error;
  });
  for (const [name, count] of Object.entries(reachOf(world))) reach[name] = (reach[name] ?? 0) + count;
});

test('a history is the same when played again, but for its ids', async () => {
  const play = async () =>
    (await playHistory(server, seeds[0], [])).story.join('\n').replace(/[\w-]{32,}/g, 'id');
  expect(await play()).toBe(await play());
});

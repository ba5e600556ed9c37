import { startTestServer } from '@sales-proposal/server/testing';
import { afterAll, test } from 'vitest';
import { serverWithPhones } from '../sync/setup';
import { playHistory } from './history';

const HISTORIES = Number(process.env.HISTORIES ?? 200);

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

/** Declares a test for every second seed. Two files share the seeds, since a file runs on one core. */
export async function simulateFrom(firstSeed) {
  const empty = await startTestServer();
  afterAll(empty.stop);
  const server = { ...(await serverWithPhones()), emptyUrl: empty.url };
  const reach = {};
  if (process.env.HISTORIES) afterAll(() => console.log(reach));

  for (let seed = firstSeed; seed <= HISTORIES; seed += 2) {
    test(`seed ${seed} loses, doubles and revives nothing`, async () => {
      const story = [];
      const world = await playHistory(server, seed, story).catch((error) => {
        console.log(`${story.join('\n')}\nReplay with: npm run simulate -- -t "seed ${seed} "`);
        throw error;
      });
      for (const [name, count] of Object.entries(reachOf(world))) reach[name] = (reach[name] ?? 0) + count;
    });
  }
  return server;
}

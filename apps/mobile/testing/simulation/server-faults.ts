// What an operator's slip or a proxy does to the server that the phones see.
import { randomUUID } from 'node:crypto';

/** Parents first. Histories share a database, so one account's rows stand for the whole of it. */
const TABLES = ['records', 'proposals', 'authorisations', 'events', 'deletions', 'replies', 'eras'];

const BLOCKED_WRITES = [
  /^PUT /,
  /^POST \/proposals$/,
  /^DELETE /,
  /\/(services|changes|provider)/,
  /\/recovery/,
];

export async function backUp({ server, account: { providerId }, model, backups }) {
  const { db } = server.context;
  const rows = {};
  for (const table of TABLES)
    rows[table] = await db.selectFrom(table).selectAll().where('providerId', '=', providerId).execute();
  const provider = await db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', providerId)
    .executeTakeFirst();
  backups.push({ rows, provider, onServer: structuredClone(model.onServer) });
}

/** Any earlier state can come back, also one that was itself set aside by a restore. */
async function goBack(world) {
  const { server, account, model, random, backups } = world;
  const { rows, provider, onServer } = random.pick(backups);
  await backUp(world);
  await server.context.db.transaction().execute(async (db) => {
    for (const table of TABLES.toReversed())
      await db.deleteFrom(table).where('providerId', '=', account.providerId).execute();
    await db.updateTable('providers').set(provider).where('id', '=', account.providerId).execute();
    for (const table of TABLES.filter((name) => rows[name].length > 0))
      await db.insertInto(table).values(rows[table]).execute();
  });
  model.onServer = structuredClone(onServer);
  model.timesGoneBack++;
  world.page = undefined;
}

export const SERVER_FAULTS = {
  backUp,
  /** Nothing tells the server that this has happened. */
  olderFolder: goBack,

  async restore(world) {
    await goBack(world);
    await world.server.context.db.updateTable('installation').set({ feedEpoch: randomUUID() }).execute();
  },

  /** For some steps a server on an empty folder answers, and then the operator notices. */
  async emptyFolder(world) {
    world.emptyUntil = world.steps + 1 + world.random.below(5);
  },

  async proxyBlocks(world) {
    const { random, steps } = world;
    const way = random.pick(['proxyFails', 'portalForbids', 'proxyLimits']);
    world.block = { writes: random.pick(BLOCKED_WRITES), way, until: steps + 10 + random.below(20) };
  },
};

/** What becomes of a request while a lasting fault is in force. */
export function forcedWay({ steps, emptyUntil, block }, { method, path }) {
  if (steps < emptyUntil) return 'emptyServer';
  return steps < block?.until && method !== 'GET' && block.writes.test(`${method} ${path}`)
    ? block.way
    : undefined;
}

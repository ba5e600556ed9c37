import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startPostgres } from '../../../../scripts/lib/postgres';
import { isDatabaseAway } from '../database/outage';
import { connectPostgres } from '../database/postgres';
import { newInstallation, onPostgres } from '../testing/installation';
import { startProcess } from '../testing/processes';
import { serverForFile } from '../testing/use-server';

const inProcess = await serverForFile();
const AWAY = { status: 503, body: { code: 'database_away' } };

it.runIf(onPostgres)(
  'answers 503 while PostgreSQL is down, also in mid-write, and recovers by itself',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const server = await startProcess({ DATABASE_URL: postgres.url });
    const provider = await server.signUp();
    const sent = await provider.shared();
    const visitor = server.visit(sent);
    await visitor.page();

    // A lock holds the signing inside its transaction until the database goes.
    const holder = new pg.Client(postgres.url).on('error', () => {});
    await holder.connect();
    await holder.query('begin; select from providers for update');
    const signing = visitor.sign();
    const waiting = async () => (await holder.query('select from pg_locks where not granted')).rowCount;
    await expect.poll(waiting, { timeout: 20_000 }).toBe(1);
    await postgres.crash();

    for (const reply of [
      await signing,
      await server.send('GET', '/health'),
      await provider.send('GET', '/changes'),
    ])
      expect(reply).toMatchObject(AWAY);
    // The client is asked to try again, and not told that the proposal is gone.
    expect(await visitor.page({ accept: 'text/html' })).toMatchObject({
      status: 503,
      body: expect.not.stringContaining('no longer available'),
    });

    await postgres.restart();
    expect(await provider.reload(sent)).toEqual(sent);
    expect((await visitor.sign()).status).toBe(200);
    expect((await server.kill('SIGTERM')).code).toBe(0);
  },
);

it.skipIf(onPostgres)(
  'answers a write with 503 while another program locks SQLite, and recovers by itself',
  async () => {
    const installation = await newInstallation();
    const server = await startProcess(installation);
    const visitor = server.visit(await (await server.signUp()).shared());

    const holder = new Sqlite(join(installation.DATA_DIR, 'proposals.sqlite')).exec('begin immediate');
    expect(await visitor.sign()).toMatchObject(AWAY);
    expect((await visitor.page()).status).toBe(200);
    holder.close();
    expect((await visitor.sign()).status).toBe(200);
  },
);

it.runIf(onPostgres)('drops a connection on which PostgreSQL has stopped answering', async () => {
  const db = await connectPostgres((await newInstallation()).DATABASE_URL, 50);
  onTestFinished(() => db.destroy());
  await expect(sql`select pg_sleep(600)`.execute(db)).rejects.toSatisfy(isDatabaseAway);
});

it('still reads, and fails its health check, while the database takes no writes', async () => {
  const provider = await inProcess.signUp();
  const visitor = inProcess.visit(await provider.shared());
  const allowWrites = async (isAllowed) => {
    const { db } = inProcess.context;
    const setting = onPostgres ? 'set default_transaction_read_only' : 'pragma query_only';
    // These requests come one at a time, so PostgreSQL's pool gives them all the connection that was last used.
    await sql.raw(`${setting} = ${!isAllowed}`).execute(db);
  };

  await allowWrites(false);
  // The session is now due for renewal.
  inProcess.clock.advanceDays(2);
  expect((await provider.get('/changes')).proposals).toHaveLength(1);
  expect(await visitor.sign()).toMatchObject(AWAY);
  expect(await inProcess.send('GET', '/health')).toMatchObject(AWAY);

  await allowWrites(true);
  expect(await inProcess.get('/health')).toEqual({ status: 'ok' });
  expect((await visitor.sign()).status).toBe(200);
});

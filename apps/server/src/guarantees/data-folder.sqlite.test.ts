import { copyFileSync, cpSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { sweepExpiredRows } from '../database/sweep';
import { line } from '../testing';
import { temporaryFolder } from '../testing/installation';
import { runCommand, startProcess } from '../testing/processes';
import { serverForFile } from '../testing/use-server';

const AWAY = { status: 503, body: { code: 'database_away' } };
const fileIn = (folder) => join(folder, 'proposals.sqlite');

/** A server in its second run, with a link that is open. `older` is a copy of its folder from between the two. */
async function runningServer() {
  const [data, older, away] = ['data', 'older', 'away'].map((name) => join(temporaryFolder(), name));
  const first = await startProcess({ DATA_DIR: data });
  const provider = await first.signUp();
  const sent = await provider.shared();
  await first.kill('SIGTERM');
  cpSync(data, older, { recursive: true });
  const server = await startProcess({ DATA_DIR: data });
  await server.as(provider).post('/proposals', { title: 'Made in the second run' });
  return { server, provider, sent, data, older, away };
}

it.each([
  ['its folder is deleted', ({ data }) => rmSync(data, { recursive: true })],
  ['its log is deleted', ({ data }) => rmSync(`${fileIn(data)}-wal`)],
  ['an older file is copied over its own', ({ data, older }) => copyFileSync(fileIn(older), fileIn(data))],
  [
    'a backup is copied over its file',
    async ({ data, away }) => {
      await runCommand(['backup', away], { DATA_DIR: data });
      copyFileSync(away, fileIn(data));
    },
  ],
])('takes no signature, and says why once, after %s', async (_, slip) => {
  const { server, sent, ...folders } = await runningServer();
  await slip(folders);
  expect(await server.visit(sent).sign()).toMatchObject(AWAY);
  expect(await server.send('GET', '/health')).toMatchObject(AWAY);
  expect((await server.kill('SIGTERM')).stderr).toMatch(/^.*proposals.sqlite was .* while in use.*\n$/);
});

it('takes no signature while another folder stands in, and carries on when its own is back', async () => {
  const { server, provider, sent, data, older, away } = await runningServer();
  renameSync(data, away);
  renameSync(older, data);
  expect(await server.visit(sent).sign()).toMatchObject(AWAY);

  renameSync(data, older);
  renameSync(away, data);
  expect((await server.visit(sent).sign()).status).toBe(200);
  await server.kill();
  const { items } = await (await startProcess({ DATA_DIR: data })).as(provider).get('/proposals');
  expect(items.map(({ status }) => status)).toEqual(['draft', 'authorised']);
});

it('leaves both files whole when only the database file is swapped', async () => {
  const { server, data, older, away } = await runningServer();
  renameSync(fileIn(data), away);
  renameSync(fileIn(older), fileIn(data));
  await server.kill('SIGTERM');
  const proposalsIn = (file) => {
    const database = new Sqlite(file);
    const { length } = database.prepare('select id from proposals').all();
    database.close();
    return length;
  };
  expect([away, fileIn(data)].map(proposalsIn)).toEqual([2, 1]);
});

const server = await serverForFile();
const { DATA_DIR } = server.installation;

it('says that the disk is full, to a signer and to the health check, until there is room', async () => {
  const provider = await server.signUp();
  const lines = Array.from({ length: 100 }, (_, index) => line(`Course ${index}`, '1'));
  const visitor = server.visit(await provider.shared({ lines }));
  const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(server.context.db);

  await sql`vacuum`.execute(server.context.db);
  await limitPages(1);
  for (const reply of [await visitor.sign(), await server.send('GET', '/health')])
    expect(reply).toMatchObject({ status: 503, body: { code: 'disk_full' } });
  await limitPages(1e9);
  expect((await server.send('GET', '/health')).status).toBe(200);
  expect((await visitor.sign()).status).toBe(200);
});

async function accountWriting(text) {
  const provider = await server.signUp({ businessName: text });
  for (let count = 1; count <= 12; count++) {
    const sent = await provider.shared({ clientName: text, notes: `${text} `.repeat(count * 9) });
    await server.visit(sent).sign({ signerName: text });
  }
  return provider;
}
const filesHolding = (text) =>
  readdirSync(DATA_DIR).filter((name) => readFileSync(join(DATA_DIR, name)).includes(text));

it("leaves none of a deleted account's text in any file", async () => {
  const provider = await accountWriting('Quinta Escondida');
  expect(filesHolding('Quinta Escondida')).not.toEqual([]);
  await provider.delete('/account');
  expect(filesHolding('Quinta Escondida')).toEqual([]);
});

it('clears that text at the next sweep if a backup was being read', async () => {
  const provider = await accountWriting('Rancho Oculto');
  const reader = new Sqlite(fileIn(DATA_DIR)).exec('begin; select * from proposals');
  await provider.delete('/account');
  reader.close();
  await sweepExpiredRows(server.context);
  expect(filesHolding('Rancho Oculto')).toEqual([]);
});

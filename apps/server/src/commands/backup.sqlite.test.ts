import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { furnishedProvider } from '../testing/examples';
import { allRecords, feedReader } from '../testing/feed';
import { temporaryFolder } from '../testing/installation';
import { refusalSaying, runCommand, startProcess } from '../testing/processes';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const run = (...args) => runCommand(args, server.installation);
const newFile = () => join(temporaryFolder(), 'backup.sqlite');

async function backUp() {
  const file = newFile();
  expect(await run('backup', file)).toMatchObject({ code: 0, stderr: '' });
  return file;
}

it('backs up under load to a private file, from which a new machine gets everything', async () => {
  const provider = await furnishedProvider(server);
  await server.visit(provider.records.sent).sign();
  const busy = await server.signUp();
  let file;
  const backingUp = backUp().then((made) => (file = made));
  await Promise.race([
    backingUp,
    (async () => {
      while (!file) await busy.shared();
    })(),
  ]);
  expect(statSync(file).mode & 0o077).toBe(0);

  const newMachine = { DATA_DIR: join(temporaryFolder(), 'data') };
  expect((await runCommand(['restore', file], newMachine)).code).toBe(0);
  const restored = await startProcess(newMachine);
  expect(await allRecords(restored.as(provider))).toEqual(await allRecords(provider));
  expect((await restored.send('GET', new URL(provider.records.brand.logoUrl).pathname)).status).toBe(200);
});

it('restores under a running server: the feed starts afresh, no page is stale, and it can be undone', async () => {
  const provider = await server.signUp();
  const sent = await provider.shared();
  const retitle = (title) => provider.put(`/proposals/${sent.id}`, { ...sent, title });
  const file = await backUp();

  await retitle('Before the restore');
  await provider.draft();
  await server.visit(sent).page();
  const phone = feedReader();
  const before = structuredClone(await phone.catchUp(provider));
  const { stdout } = await run('restore', file);
  expect(await provider.reload(sent)).toEqual(sent);

  // These take the very places in the feed that the phone and the page have already seen.
  await retitle('After the restore');
  await provider.draft();
  expect((await server.visit(sent).page()).body).toContain('After the restore');
  expect(await phone.catchUp(provider)).toEqual(await allRecords(provider));

  await run('restore', /is in (.*)/.exec(stdout)[1]);
  expect(await phone.catchUp(provider)).toEqual(before);
});

it('changes nothing when the file to restore is missing, foreign, cut short or from a newer version', async () => {
  const provider = await furnishedProvider(server);
  const good = await backUp();
  const [missing, empty, text, foreign, cut, newer] = Array.from({ length: 6 }, newFile);
  writeFileSync(empty, '');
  writeFileSync(text, 'name,price\n');
  new Sqlite(foreign).exec('create table notes (text)').close();
  writeFileSync(cut, readFileSync(good).subarray(0, -8192));
  copyFileSync(good, newer);
  new Sqlite(newer).exec("insert into kysely_migration values ('999-later', '2999-01-01')").close();
  const { cursor } = await provider.get('/changes');
  const files = readdirSync(server.installation.DATA_DIR);

  for (const file of [missing, empty, text, foreign, cut])
    expect(await run('restore', file)).toEqual(refusalSaying('is not a whole backup'));
  expect(await run('restore', newer)).toEqual(refusalSaying('newer version'));
  expect(await provider.get(`/changes?since=${cursor}`)).toMatchObject({ reset: false, cursor });
  expect(readdirSync(server.installation.DATA_DIR)).toEqual(files);
});

it('overwrites no file, and makes no empty backup from the wrong folder or database', async () => {
  const taken = newFile();
  writeFileSync(taken, 'An earlier backup');
  expect(await run('backup', taken)).toEqual(refusalSaying('already exists'));
  expect(readFileSync(taken, 'utf8')).toBe('An earlier backup');

  const folder = temporaryFolder();
  const file = join(folder, 'backup.sqlite');
  expect(await run('backup', join(folder, 'missing', 'backup.sqlite'))).toEqual(
    refusalSaying('No backup was made'),
  );
  expect(await runCommand(['backup', file], { DATA_DIR: folder })).toEqual(refusalSaying('Set DATA_DIR'));
  expect(await runCommand(['backup', file], { DATABASE_URL: 'postgres:///app' })).toEqual(
    refusalSaying('pg_dump'),
  );
  expect(readdirSync(folder)).toEqual([]);
});

it('blames the database, and not the destination, when the database is damaged', async () => {
  await furnishedProvider(server);
  const DATA_DIR = temporaryFolder();
  writeFileSync(join(DATA_DIR, 'proposals.sqlite'), readFileSync(await backUp()).fill(0xff, 32_768));
  expect(await runCommand(['backup', newFile()], { DATA_DIR })).toEqual(
    refusalSaying('proposals.sqlite cannot be read.*restore a backup'),
  );
});

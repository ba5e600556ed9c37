import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { version } from '../../../../package.json';
import { PASSWORD } from '../testing';
import { newInstallation, onPostgres, temporaryFolder } from '../testing/installation';
import { refusalSaying, runCommand, startProcess } from '../testing/processes';

it('prints its address, and says that clients elsewhere cannot open a local one', async () => {
  const server = await startProcess(await newInstallation());
  expect(await server.get('/health')).toEqual({ status: 'ok' });
  expect((await server.kill('SIGINT')).stdout).toMatch(/Clients elsewhere cannot open .* Set PUBLIC_URL/);
});

it('says so when its database is empty, and only then', async () => {
  const installation = await newInstallation();
  const first = await startProcess(installation);
  await first.signUp();
  expect((await first.kill('SIGTERM')).stdout).toContain(
    `new, empty database in ${installation.DATA_DIR ?? 'PostgreSQL'}.`,
  );
  expect((await (await startProcess(installation)).kill('SIGTERM')).stdout).not.toContain('empty');
});

it('makes links from PUBLIC_URL, whatever host a request names', async () => {
  const server = await startProcess({
    ...(await newInstallation()),
    PUBLIC_URL: 'https://quotes.example.com/',
    TRUST_PROXY: '1',
  });
  const provider = await server.signUp();
  const draft = await provider.draft();
  const { url } = await provider.post(
    `/proposals/${draft.id}/share`,
    {},
    { 'x-forwarded-host': 'other.example.com' },
  );
  expect(url).toBe(`https://quotes.example.com/p/${draft.publicToken}`);
  expect((await server.kill('SIGTERM')).stdout).not.toContain('cannot open');
});

it('starts several processes at once on an empty database, of which one may close sign-ups', async () => {
  const installation = await newInstallation();
  const [open, closed] = await Promise.all([
    startProcess(installation),
    startProcess({ ...installation, SIGNUPS: 'off' }),
  ]);
  const { email } = await open.signUp();
  expect((await closed.send('POST', '/auth/signin', { email, password: PASSWORD })).status).toBe(200);
  expect(
    await closed.send('POST', '/auth/signup', { email: `new.${email}`, password: PASSWORD }),
  ).toMatchObject({
    status: 403,
    body: { code: 'signups_closed' },
  });
});

it('says in one line that the port is busy', async () => {
  const installation = await newInstallation();
  const { port } = new URL((await startProcess(installation)).url);
  expect(await runCommand([], { ...installation, PORT: port })).toEqual(
    refusalSaying(`Port ${port} is in use`),
  );
});

describe.skipIf(onPostgres)('before it has a database, the command', () => {
  it('gives its version, and help that names the commands and settings', async () => {
    expect(await runCommand(['--version'])).toMatchObject({ code: 0, stdout: `${version}\n` });
    expect((await runCommand(['--help'])).stdout).toMatch(/reset-password.*backup.*restore.*PUBLIC_URL/s);
  });

  it('does not take a mistyped command for a wish to serve', async () => {
    expect(await runCommand(['bakcup', 'file'])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--help'),
    });
  });

  it('says in one line what to do about a wrong setting or folder', async () => {
    const file = join(temporaryFolder(), 'file');
    writeFileSync(file, '');
    expect(await runCommand([], { PORT: 'http' })).toEqual(refusalSaying('Set PORT to'));
    expect(await runCommand([], { DATA_DIR: file })).toEqual(refusalSaying('Set DATA_DIR to'));
  });

  it('says in one line, without the password, that the database does not answer', async () => {
    const hangsUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void hangsUp.close());
    await once(hangsUp, 'listening');
    const result = await runCommand([], {
      DATABASE_URL: `postgres://app:s3cret@127.0.0.1:${hangsUp.address().port}/app`,
    });
    expect(result).toEqual(refusalSaying('DATABASE_URL'));
    expect(result.stderr).not.toContain('s3cret');
  });
});

import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, chownSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { findPostgres, startPostgres } from '../../../../scripts/lib/postgres';
import { allRecords } from '../testing/feed';
import { newInstallation, onPostgres, temporaryFolder } from '../testing/installation';
import { startProcess } from '../testing/processes';

const MANUAL = readFileSync(new URL('../../../../docs/deploying.md', import.meta.url), 'utf8');
const exampleWith = (text) =>
  [...MANUAL.matchAll(/^```\w*\n(.*?)^```/gms)].map(([, code]) => code).find((code) => code.includes(text));

it.runIf(onPostgres)(
  "serves, backs up and restores over TLS with the manual's PostgreSQL examples",
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const cwd = temporaryFolder();
    const PATH = [findPostgres(), process.env.PATH].join(delimiter);
    const shell = async (script, env = {}) =>
      (
        await promisify(execFile)('sh', ['-ec', script], { cwd, env: { PATH, HOME: cwd, ...env } })
      ).stdout.trim();
    const asAdmin = (SQL) => shell(`printf %s "$SQL" | psql -At -v ON_ERROR_STOP=1 ${postgres.url}`, { SQL });

    const data = await asAdmin('show data_directory');
    const [key, certificate] = ['server.key', 'server.crt'].map((name) => join(data, name));
    await shell(
      `openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout ${key} -out ${certificate}`,
    );
    chownSync(key, statSync(data).uid, statSync(data).gid);
    chmodSync(key, 0o600);
    chmodSync(certificate, 0o644);
    await asAdmin(`alter system set ssl = on; select pg_reload_conf(); ${exampleWith('create role')}`);
    await expect.poll(() => asAdmin('show ssl'), { timeout: 60_000 }).toBe('on');

    const DATABASE_URL = (await shell(`${exampleWith('DATABASE_URL=')} echo "$DATABASE_URL"`))
      .replace('password@db.example.com', `choose%20one@localhost:${new URL(postgres.url).port}`)
      .replace(/(?<=sslrootcert=)[^&]+/, certificate);
    const provider = await (await startProcess({ DATABASE_URL })).signUp();
    await provider.shared();
    await shell(exampleWith('pg_dump'), { DATABASE_URL });

    await asAdmin('create database restored owner proposals');
    const restored = { DATABASE_URL: DATABASE_URL.replace('/proposals?', '/restored?') };
    await shell(exampleWith('pg_restore'), restored);
    const phone = (await startProcess(restored)).as(provider);
    expect(await allRecords(phone)).toEqual(await allRecords(provider));
    // A phone that has seen work from after the backup must read everything again.
    await provider.draft();
    expect((await phone.get(`/changes?since=${(await provider.get('/changes')).cursor}`)).reset).toBe(true);
  },
);

const hasNginx = !spawnSync('nginx', ['-v']).error;

it.runIf(hasNginx && !onPostgres)("keeps links out of nginx's logs with the manual's example", async () => {
  const server = await startProcess(await newInstallation());
  const { publicToken } = await (await server.signUp()).shared();
  const folder = temporaryFolder();
  const socketPath = join(folder, 'socket');
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid pid; error_log log; events {}
     http { access_log log; ${temporaryPaths.join(' ')}
       server { listen unix:${socketPath}; ${exampleWith('proxy_pass').replaceAll('http://127.0.0.1:3000', server.url)} }
     }`,
  );
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'log']);
  onTestFinished(() => void nginx.kill());
  const statusOf = async (path) => (await once(get({ socketPath, path }), 'response'))[0].resume().statusCode;

  await expect.poll(() => statusOf(`/p/${publicToken}`), { timeout: 60_000 }).toBe(200);
  await server.kill();
  for (const path of [`/p/${publicToken}`, `/o/${publicToken}`, '/health'])
    expect(await statusOf(path)).toBe(502);
  const log = readFileSync(join(folder, 'log'), 'utf8');
  expect(log).toContain('/health');
  expect(log).not.toContain(publicToken);
});

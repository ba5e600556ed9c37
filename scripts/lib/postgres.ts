import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

/** Debian keeps the server's programs off PATH, in one folder per version. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, from POSTGRES_BIN, from PATH, or where Debian puts them. */
export function findPostgres(): string | undefined {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  return [
    ...(process.env.PATH?.split(delimiter) ?? []),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => ['initdb', 'postgres'].every((program) => existsSync(join(folder, program))));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

const untilReady = (server: ChildProcess) =>
  new Promise<ChildProcess>((resolve, reject) => {
    let log = '';
    server.once('close', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
    server.stderr?.on('data', (text: Buffer) => {
      log = log.slice(-2000) + text.toString();
      if (log.includes('ready to accept connections')) resolve(server);
    });
  });

/** Adds an empty database to the server at `serverUrl`, and gives its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `d${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name} template template0`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}

/** A throwaway server on loopback. Unless `durable`, it does not wait for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN to its bin folder.');
  const folder = mkdtempSync(join(tmpdir(), 'proposals-postgres-'));
  const user = unprivilegedUser();
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  if (user) for (const path of [folder, join(folder, 'password')]) chownSync(path, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  const setup = '-D data -U postgres -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync';
  await promisify(execFile)(join(bin, 'initdb'), setup.split(' '), options);

  // Below the range of outgoing connections, one of which could take the port while the server is down.
  const anyPort = () => randomInt(15_000, 30_000);
  let port = anyPort();
  const launch = () => {
    const flags = `-D data -h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=${durable}`;
    return untilReady(spawn(join(bin, 'postgres'), flags.split(' '), options));
  };
  let server = await launch().catch(() => {
    port = anyPort();
    return launch();
  });

  const quit = () => server.kill('SIGQUIT');
  process.once('exit', quit);
  /** Ends the server at once, as a crash would. */
  const crash = async () => void (quit() && (await once(server, 'close')));

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    crash,
    restart: async () => void (server = await launch()),
    stop: async () => {
      process.off('exit', quit);
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}

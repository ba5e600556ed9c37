import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { test as base } from '@playwright/test';
import { announce, ROOT } from '../lib/run';

const INSTALL_TIMEOUT_MS = 30 * 60_000;

/** Leaves out the checkout's own tools, which `npm run` puts on PATH and a user would not have. */
const USER_PATH = process.env.PATH?.split(delimiter)
  .filter((folder) => !folder.includes('node_modules'))
  .join(delimiter);

/** Gives what a command printed, and throws if it fails. */
export async function outputOf(command: string, cwd: string) {
  const { stdout } = await promisify(exec)(command, { cwd, env: { ...process.env, PATH: USER_PATH } });
  return stdout.trim();
}

/** What `npm install` is given. Both come from the last commit. */
const SOURCES = {
  async tarball(scratch: string) {
    await outputOf(`git clone "${ROOT}" clone`, scratch);
    const clone = join(scratch, 'clone');
    const tarball = await outputOf('npm pack --silent --pack-destination ..', clone);
    await rm(clone, { recursive: true });
    return join(scratch, tarball);
  },
  'git URL': () => `git+${pathToFileURL(ROOT).href}`,
};

export interface InstallOptions {
  source: keyof typeof SOURCES;
}

/** `folder` holds an installation outside the checkout, and `baseURL` is where its command is serving. */
export const test = base.extend<object, InstallOptions & { folder: string }>({
  source: ['tarball', { scope: 'worker', option: true }],
  folder: [
    async ({ source }, use) => {
      announce(`Installing from the ${source}. This takes a few minutes.`);
      const scratch = await mkdtemp(join(tmpdir(), 'proposals-install-'));
      try {
        const folder = join(scratch, 'empty folder');
        await mkdir(folder);
        // Without this, npm would install into any project that it finds further up.
        await writeFile(join(folder, 'package.json'), '{}');
        await outputOf(`npm install "${await SOURCES[source](scratch)}"`, folder);
        await use(folder);
      } finally {
        await rm(scratch, { recursive: true });
      }
    },
    { scope: 'worker', timeout: INSTALL_TIMEOUT_MS },
  ],
  baseURL: async ({ folder }, use) => {
    const server = spawn(join(folder, 'node_modules/.bin/sales-proposal'), {
      cwd: folder,
      env: { PATH: USER_PATH, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const closed = once(server, 'close');
    const greeting = String(await Promise.race([once(server.stdout, 'data'), closed]));
    try {
      const url = /The app is at (\S+)\/app/.exec(greeting)?.[1];
      if (!url) throw new Error(`The command does not serve the app: ${greeting}`);
      await use(url);
    } finally {
      server.kill();
      await closed;
    }
  },
});

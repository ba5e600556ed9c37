import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildServerBundle } from '../../../../scripts/build/server';

/** Builds the command as it ships, for the tests that need real processes. */
export default async function setup(project) {
  // Inside the checkout, where the bundle finds its native packages.
  const folder = join(project.config.root, '.cache', `command-${randomUUID()}`);
  await buildServerBundle(join(folder, 'server'));
  project.provide('command', join(folder, 'server/cli.js'));
  return () => rmSync(folder, { recursive: true });
}

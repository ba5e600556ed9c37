import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesUnder } from '../lib/files';
import { announce, ROOT, run } from '../lib/run';
import { buildServerBundle } from './server';
import { buildWebApp } from './web-app';

const STAMPS = join(ROOT, '.cache');
const SHARED = ['package.json', 'package-lock.json', 'packages', 'scripts/build'];
const NOT_SOURCE = /^(node_modules|dist|testing|\..*)$|\.test\.|\.tsbuildinfo$/;

const PARTS = [
  {
    name: 'public page',
    sources: [],
    output: 'packages/page/dist/index.js',
    build: () => run('npm run --silent build -w @sales-proposal/page'),
  },
  {
    name: 'server',
    sources: ['apps/server'],
    output: 'dist/server/cli.js',
    build: () => buildServerBundle(),
  },
  { name: 'browser app', sources: ['apps/mobile'], output: 'dist/app/sw.js', build: buildWebApp },
];

function fingerprint(sources: string[]) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesUnder(join(ROOT, source), NOT_SOURCE)))
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

const stale = PARTS.map((part) => ({
  ...part,
  stamp: join(STAMPS, part.name),
  current: fingerprint([...SHARED, ...part.sources]),
})).filter(
  ({ output, stamp, current }) =>
    !existsSync(join(ROOT, output)) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== current,
);

mkdirSync(STAMPS, { recursive: true });
for (const [index, { name, build, stamp, current }] of stale.entries()) {
  announce(`Building the ${name} (${index + 1} of ${stale.length})`);
  const start = performance.now();
  await build();
  writeFileSync(stamp, current);
  console.log(`Done in ${Math.ceil((performance.now() - start) / 1000)} s`);
}

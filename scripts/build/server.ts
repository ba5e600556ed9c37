import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };

const root = join(import.meta.dirname, '../..');

/** These hold compiled code, or read or start files of their own, so they are installed beside the bundle. */
const INSTALLED_BESIDE = Object.keys(manifest.dependencies);

/** Bundled CommonJS packages still ask for Node's own modules with `require`, which an ES module lacks. */
const DEFINE_REQUIRE =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";

/** Writes `cli.js` and its chunks. The page package must be built first. */
export async function buildServerBundle(outdir = join(root, 'dist/server')): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/cli.ts', 'apps/server/src/heavy-work/tasks.ts'],
    outdir,
    bundle: true,
    // Whatever the source loads with import() becomes a chunk that is read only when it is needed.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Names stay, so that stack traces can be read.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    legalComments: 'linked',
    external: INSTALLED_BESIDE,
    banner: { js: DEFINE_REQUIRE },
  });
}

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const root = import.meta.dirname;
const OLDEST_BROWSERS = ['chrome88', 'safari15', 'firefox90'];

async function minified(entry: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    charset: 'utf8',
    // Banners would name the libraries to the client. docs/public-page.md lists their licences.
    legalComments: 'none',
    target: OLDEST_BROWSERS,
  });
  return outputFiles.map((file) => file.text.trim()).join('');
}

const assets = await Promise.all(
  Object.entries({
    proposalScript: 'src/browser/start-proposal.tsx',
    recordScript: 'src/browser/print-button.ts',
    pageStyles: 'src/styles/page.css',
    noticeStyles: 'src/styles/notice.css',
  }).map(async ([name, entry]) => `export const ${name} = ${JSON.stringify(await minified(entry))};\n`),
);
await mkdir(join(root, 'dist'), { recursive: true });
await writeFile(join(root, 'dist/assets.js'), assets.join(''));

await build({
  absWorkingDir: root,
  entryPoints: ['src/index.tsx', 'src/policy.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'neutral',
  target: 'es2022',
  external: ['@sales-proposal/core', 'node:crypto'],
});

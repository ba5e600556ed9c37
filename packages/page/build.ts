import { hash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import { minify } from 'terser';

const root = import.meta.dirname;
const OLDEST_BROWSERS = ['chrome88', 'safari15.4', 'firefox98'];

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
  const code = outputFiles.map((file) => file.text.trim()).join('');
  if (entry.endsWith('.css')) return code;
  // terser's output compresses 1 kB smaller than esbuild's own.
  return (await minify(code, { ecma: 2020 })).code ?? code;
}

const assets = await Promise.all(
  Object.entries({
    proposalScript: 'src/browser/start-proposal.tsx',
    recordScript: 'src/browser/start-record.ts',
    expiredScript: 'src/browser/start-expired.ts',
    pageStyles: 'src/styles/page.css',
    noticeStyles: 'src/styles/notice.css',
  }).map(async ([name, entry]) => `export const ${name} = ${JSON.stringify(await minified(entry))};\n`),
);

async function font(path: string) {
  const bytes = await readFile(createRequire(import.meta.url).resolve(`@fontsource/${path}-normal.woff2`));
  return { file: `${hash('sha1', bytes).slice(0, 12)}.woff2`, base64: bytes.toString('base64') };
}
const headingFonts = {
  classic: await font('fraunces/files/fraunces-latin-400'),
  modern: await font('outfit/files/outfit-latin-600'),
  friendly: await font('nunito/files/nunito-latin-700'),
};
assets.push(`export const headingFonts = ${JSON.stringify(headingFonts)};\n`);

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

import { readFile, writeFile } from 'node:fs/promises';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import sharp from 'sharp';
import { filesUnder } from '../lib/files';
import { EXPO_ENVIRONMENT, MOBILE, ROOT, run } from '../lib/run';

const OUTPUT = join(ROOT, 'dist/app');

/** The sides that `public/index.html` and the web manifest ask for. */
const ICON_SIDES = [180, 192, 512];

const drawIcon = (side: number) =>
  sharp(join(MOBILE, 'assets/icon.png'))
    .resize(side)
    .png({ palette: true })
    .toFile(join(OUTPUT, `icon-${side}.png`));

async function precompress(file: string) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Builds the app for the browser, with the service worker through which it reopens offline. */
export async function buildWebApp() {
  run('npx expo export --platform web --output-dir dist/web', {
    cwd: MOBILE,
    env: { ...EXPO_ENVIRONMENT, WEB_BASE_URL: '/app' },
  });
  rmSync(OUTPUT, { recursive: true, force: true });
  cpSync(join(MOBILE, 'dist/web'), OUTPUT, { recursive: true });
  await Promise.all(ICON_SIDES.map(drawIcon));

  console.log('Compressing it, and making its service worker');
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,webmanifest}'],
    // Fonts and SQLite are exported under a folder named node_modules, which is passed over by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    swDest: join(OUTPUT, 'sw.js'),
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    sourcemap: false,
    mode: 'production',
  });
  await Promise.all(
    filesUnder(OUTPUT)
      .filter((file) => /\.(html|js|css|wasm|ttf)$/.test(file))
      .map(precompress),
  );
}

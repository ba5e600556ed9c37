// Makes the README's pictures from the demo.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { startDemo } from './demo/start-demo';
import { launchOptions } from './lib/chromium';
import { ROOT } from './lib/run';

const viewport = { width: 390, height: 844 };
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [viewport.width * SCALE, viewport.height * SCALE, 30];
const BACKGROUND = '#D1D0CA';
const ROUND_CORNERS = `@media (height: ${viewport.height}px) { html::after { content: ''; position: fixed; inset: 0; z-index: 99; border-radius: 24px; box-shadow: 0 0 0 24px ${BACKGROUND} } }`;
const IMAGES_SETTLE_MS = 5000;
let lastImageAt = 0;

async function shoot(page: Page) {
  // Photos load a few at a time, and a preview is drawn after the last.
  do await page.waitForTimeout(1000);
  while (Date.now() - lastImageAt < IMAGES_SETTLE_MS);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  return page.screenshot({ style: ROUND_CORNERS });
}

async function saveStrip(name: string, shots: Buffer[]) {
  const size = { width: shots.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND } })
    .composite(shots.map((input, index) => ({ input, top: GAP, left: GAP + index * (WIDTH + GAP) })))
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/images', name));
}

const demo = await startDemo('0');
const browser = await chromium.launch(launchOptions());
const context = await browser.newContext({
  viewport,
  deviceScaleFactor: SCALE,
  locale: 'en-US',
  bypassCSP: true,
  permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
});
const page = await context.newPage();
page.on('requestfinished', (request) => {
  if (request.url().includes('/i/')) lastImageAt = Date.now();
});
const tap = (name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

await page.goto(`${demo.url}/app/sign-in`);
await page.getByLabel('E-mail').fill('demo@example.com');
await page.getByLabel('Password', { exact: true }).fill('demo');
await tap('Sign in');
await page.getByText('Needs you').waitFor();
const dashboard = await shoot(page);

await tap('Catalogue', 'tab');
const catalogue = await shoot(page);
await tap('Settings', 'tab');
await tap(/^Your brand/);
await page.getByRole('heading', { name: 'Your page' }).evaluate((heading) => heading.scrollIntoView());
await page.getByRole('figure').frameLocator('iframe').locator('.cover picture').waitFor();
const brand = await shoot(page);
await tap('Back');

await tap('Dashboard', 'tab');
await page.emulateMedia({ colorScheme: 'dark' });
await tap(/^Harvest festival/);
const signed = await shoot(page);
await tap('Back');
await tap(/Insights/);
const insights = await shoot(page);
await tap('Back');
await page.emulateMedia({ colorScheme: 'light' });

await tap('New proposal');
await tap('Wedding', 'radio');
await tap('Hacienda Norte');
await tap('Describe the project');
await page.getByLabel('Title').fill('Garden wedding');
await tap('Choose services');
const services = await shoot(page);
await tap(/^Review /);
const review = await shoot(page);
await tap(/^Finish/);
await tap('Copy link');
await page.getByText(/^Link copied/).waitFor();
await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
const cover = await shoot(page);
await page
  .getByRole('heading', { name: 'Drinks' })
  .evaluate((heading) => scrollBy(0, heading.getBoundingClientRect().top - 24));

await saveStrip('loop.png', [dashboard, services, cover, await shoot(page), signed]);
await saveStrip('setup.png', [brand, catalogue, review, insights]);
await browser.close();
await demo.stop();

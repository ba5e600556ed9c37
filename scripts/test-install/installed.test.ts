import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import manifest from '../../package.json' with { type: 'json' };
import { drawPicture } from '../demo/pictures';
import { outputOf, test } from './installation';

// After a failure the remaining tests would each install afresh.
test.describe.configure({ mode: 'serial' });

const newAccount = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });
const fontsOf = (page: Page) => page.evaluate(() => Array.from(document.fonts, ({ status }) => status));

test('the command tells its version and its commands', async ({ folder }) => {
  const command = 'npx --no -- sales-proposal';
  expect(await outputOf(`${command} --version`, folder)).toBe(manifest.version);
  expect(await outputOf(`${command} --help`, folder)).toMatch(/reset-password.*backup.*restore.*PUBLIC_URL/s);
});

test('neither Expo nor React Native comes with it', async ({ folder }) => {
  const names = JSON.parse(await outputOf('npm query "*"', folder)).map(({ name }: { name: string }) => name);
  expect(names).toContain('better-sqlite3');
  // The PDFs' fonts are packaged by Expo, but are only font files.
  expect(names.join(' ')).not.toMatch(/\b(expo|react)\b(?!-google-fonts)/);
});

test('the app boots with its fonts and database, and reopens offline', async ({ page, context }) => {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  context.on('response', (response) => response.status() >= 400 && faults.push(response.url()));
  const { email, password } = newAccount();

  await page.goto('/app');
  await page.getByRole('button', { name: 'Sign up' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.keyboard.press('Enter');
  const businessName = page.getByRole('textbox', { name: 'Business name' });
  await expect(businessName).toBeVisible();
  const fonts = await fontsOf(page);
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');
  expect(faults).toEqual([]);

  // The service worker takes over only once it has fetched every file of the build.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await expect(businessName).toBeVisible();
});

test('a client sees a photo and signs, and the provider gets a PDF and an export', async ({
  page,
  request,
}) => {
  const { token } = await (await request.post('/auth/signup', { data: newAccount() })).json();
  const headers = { authorization: `Bearer ${token}` };
  const send = (method: string, path: string, data?: object) =>
    request.fetch(path, { method, headers, data, failOnStatusCode: true });
  const call = async (...what: Parameters<typeof send>) => (await send(...what)).json();
  const download = async (path: string) => (await (await send('GET', path)).body()).toString('latin1');

  const coverId = randomUUID();
  await call('PUT', `/images/${coverId}`, await drawPicture('garden', 0));
  await call('PUT', '/provider', {
    businessName: 'Banquetes del Sol',
    taxRate: '0.16',
    locale: 'en-US',
    typeStyle: 'classic',
    coverId,
  });
  const { id } = await call('POST', '/proposals', {
    clientName: 'Hacienda Norte',
    title: 'Garden wedding',
    lines: [
      { nameSnapshot: 'Menu', unitPrice: '1000', required: true },
      { nameSnapshot: 'Bar', unitPrice: '500', preselected: false },
    ],
  });

  await page.goto((await call('POST', `/proposals/${id}/share`)).url);
  const cover = page.locator('picture img');
  await expect.poll(() => cover.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await expect.poll(() => fontsOf(page)).toContain('loaded');
  await page.getByRole('checkbox', { name: 'Bar' }).check();
  await page.getByLabel('Full name').fill('Hacienda Norte');
  await page.getByLabel('E-mail', { exact: true }).fill('firma@example.com');
  await page.getByRole('button', { name: 'Use my typed name' }).click();
  await page.getByRole('button', { name: 'Authorise' }).click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  expect(await call('GET', `/proposals/${id}`)).toMatchObject({ status: 'authorised', total: '1740.00' });

  // A thread draws it, from a script and with fonts that are files of their own.
  expect(await download(`/proposals/${id}/pdf`)).toMatch(/^%PDF-.*NotoSans.*%%EOF\s*$/s);
  expect(await download('/account/export')).toMatch(/^PK.*signed\/.*\.pdf/s);
});

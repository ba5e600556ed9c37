import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import manifest from '../../package.json' with { type: 'json' };
import { outputOf, test } from './installation';

// After a failure the remaining tests would each install afresh.
test.describe.configure({ mode: 'serial' });

const newAccount = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

test('the command tells its version and its commands', async ({ folder }) => {
  const command = 'npx --no -- sales-proposal';
  expect(await outputOf(`${command} --version`, folder)).toBe(manifest.version);
  expect(await outputOf(`${command} --help`, folder)).toMatch(/reset-password.*backup.*restore.*PUBLIC_URL/s);
});

test('neither Expo nor React Native comes with it', async ({ folder }) => {
  const names = JSON.parse(await outputOf('npm query "*"', folder)).map(({ name }: { name: string }) => name);
  expect(names).toContain('better-sqlite3');
  expect(names.join(' ')).not.toMatch(/\b(expo|react)\b/);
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
  const fonts = await page.evaluate(() => Array.from(document.fonts, ({ status }) => status));
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');
  expect(faults).toEqual([]);

  // The service worker takes over only once it has fetched every file of the build.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await expect(businessName).toBeVisible();
});

test('a client opens a shared proposal, chooses and signs', async ({ page, request }) => {
  const { token } = await (await request.post('/auth/signup', { data: newAccount() })).json();
  const call = async (method: string, path: string, data?: object) => {
    const headers = { authorization: `Bearer ${token}` };
    return (await request.fetch(path, { method, headers, data, failOnStatusCode: true })).json();
  };
  await call('PUT', '/provider', { businessName: 'Banquetes del Sol', taxRate: '0.16', locale: 'en-US' });
  const { id } = await call('POST', '/proposals', {
    clientName: 'Hacienda Norte',
    title: 'Garden wedding',
    lines: [
      { nameSnapshot: 'Menu', unitPrice: '1000', required: true },
      { nameSnapshot: 'Bar', unitPrice: '500', preselected: false },
    ],
  });

  await page.goto((await call('POST', `/proposals/${id}/share`)).url);
  await page.getByRole('checkbox', { name: 'Bar' }).check();
  await page.getByLabel('Full name').fill('Hacienda Norte');
  await page.getByLabel('E-mail').fill('firma@example.com');
  await page.getByRole('button', { name: 'Use my typed name' }).click();
  await page.getByRole('button', { name: 'Authorise' }).click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  expect(await call('GET', `/proposals/${id}`)).toMatchObject({ status: 'authorised', total: '1740.00' });
});

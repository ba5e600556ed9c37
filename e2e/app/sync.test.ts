import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { startTestServer } from '@sales-proposal/server/testing';
import { appOn, expect, onServer, test } from '../support/app';

test('a refused draft is kept with its reason, holds up nothing, and can be fixed', async ({
  app,
  provider,
}) => {
  await app.openAs(provider);
  await app.goOffline();
  for (const name of ['A'.repeat(81), 'Estudio Cinco']) {
    await app.tap('New proposal');
    await app.fill({ 'Client name': name });
    await app.tap('Back');
  }
  await app.sees(/^Offline · 2 changes waiting/);
  await app.goOnline();
  await onServer(provider, '/proposals').toMatchObject([{ clientName: 'Estudio Cinco' }]);
  await expect(app.button(/AAA.*Not accepted/)).toBeVisible();

  await app.tap('Review');
  await app.sees('Use at most 80 characters');
  await app.tap('Fix it');
  await app.fill({ 'Client name': 'Hacienda Norte' });
  await onServer(provider, '/proposals').toMatchObject([{ clientName: 'Hacienda Norte' }, {}]);
});

test('a create whose reply is lost, and then meets a 503, still makes one record', async ({
  app,
  provider,
  context,
}) => {
  const mishaps = [
    (route) => route.fetch().then(() => route.abort()),
    (route) => route.fulfill({ status: 503 }),
  ];
  await context.route('**/proposals', (route) => mishaps.shift()?.(route) ?? route.continue());
  await app.openAs(provider);
  await app.tap('New proposal');
  await app.fill({ 'Client name': 'Hacienda Norte' });
  await app.tap('Back');

  await expect(app.button(/Hacienda Norte.*Draft$/)).toBeVisible({ timeout: 40_000 });
  expect([mishaps.length, (await provider.get('/proposals')).items.length]).toEqual([0, 1]);
});

test('when two phones change one draft, the later keeps its version as a copy', async ({ app, provider }) => {
  const draft = await provider.draft();
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await expect(app.field('Company')).toBeVisible();
  await provider.put(`/proposals/${draft.id}`, { ...draft, clientCompany: 'From the other phone' });
  await app.fill({ Company: 'From this' });
  await app.sees(/Your version was kept as a new draft/);
  await app.fill({ Company: 'From this phone' });
  await onServer(provider, '/proposals').toMatchObject([
    { clientCompany: 'From this phone' },
    { clientCompany: 'From the other phone' },
  ]);
});

test('a second tab says so, and takes over when the first closes', async ({
  app,
  provider,
  context,
  server,
}) => {
  await app.openAs(provider);
  const second = appOn(await context.newPage(), server.url);
  await second.reopen();
  await second.sees('Already open in another tab');
  await app.page.close();
  await expect(second.heading('Dashboard')).toBeVisible();
});

test('plain http away from localhost gets a clear screen', async ({ app, context, server }) => {
  await context.route('http://studio.test/**', async (route) =>
    route.fulfill({
      response: await route.fetch({ url: route.request().url().replace('http://studio.test', server.url) }),
    }),
  );
  await app.page.goto('http://studio.test/app');
  await app.sees('This address is not secure');
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an open tab picks up a new build with its work kept, and its service worker leaves public pages alone', async ({
  page,
}, { outputDir }) => {
  cpSync('dist/app', outputDir, { recursive: true, filter: (file) => !/sw\.js\.\w+$/.test(file) });
  const server = await startTestServer({ webAppDir: outputDir });
  const [app, provider] = [appOn(page, server.url), await server.signUp()];
  await app.openAs(provider);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  appendFileSync(`${outputDir}/sw.js`, '\n// A newer build.');
  await app.tap('New proposal');
  await app.fill({ 'Client name': 'Hacienda Norte' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.sees('A new version is ready');
  await Promise.all([page.waitForEvent('load'), app.tap('Reload')]);
  await expect(app.field('Client name')).toHaveValue('Hacienda Norte');

  await page.goto((await provider.shared()).url);
  expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();
  await server.stop();
  rmSync(outputDir, { recursive: true });
});

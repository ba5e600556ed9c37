import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { startTestServer } from '@sales-proposal/server/testing';
import { backup } from '../../apps/server/src/commands/backup';
import { restore } from '../../apps/server/src/commands/restore';
import { fingerprintOf } from '../../apps/server/src/public/fingerprint';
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

test('the app is installable, an open tab picks up a new build with its work kept, and public pages are left alone', async ({
  page,
}, { outputDir }) => {
  cpSync('dist/app', outputDir, { recursive: true, filter: (file) => !/sw\.js\.\w+$/.test(file) });
  const server = await startTestServer({ webAppDir: outputDir });
  const [app, provider] = [appOn(page, server.url), await server.signUp()];
  await app.openAs(provider);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { scope: `${server.url}/app`, startUrl: `${server.url}/app` },
  });
  // Every test's window is a private one, which is the only obstacle left.
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);

  appendFileSync(`${outputDir}/sw.js`, '\n// A newer build.');
  await app.tap('New proposal');
  await app.fill({ 'Client name': 'Hacienda Norte' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.sees('A new version is ready');
  await Promise.all([page.waitForEvent('load'), app.tap('Reload')]);
  await expect(app.field('Client name')).toHaveValue('Hacienda Norte');

  await page.goto((await provider.shared()).url);
  expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();
  expect((await devTools.send('Page.getAppManifest')).url).toBe('');
  await server.stop();
  rmSync(outputDir, { recursive: true });
});

test('after a restore the phone puts back a signature and a cancellation, and a forged agreement is refused', async ({
  app,
  provider,
  server,
  client,
}) => {
  const [signed, cancelled] = [await provider.shared(), await provider.shared({ title: 'Gala dinner' })];
  const { settings } = server.context;
  const file = join(settings.dataDir, 'nightly.backup');
  backup(settings, file);

  await app.openAs(provider);
  await server.visit(signed).sign();
  await provider.post(`/proposals/${cancelled.id}/cancel`);
  await expect(app.button(/^Garden wedding.*Authorised$/s)).toBeVisible();
  await expect(app.button(/^Gala dinner.*Cancelled$/s)).toBeVisible();
  const before = await provider.reload(signed);
  await app.goOffline();
  await restore(settings, file);

  const { fingerprint, ...altered } = { ...before.authorisation, signerName: 'Somebody else' };
  const record = { ...before, authorisation: { ...altered, fingerprint: fingerprintOf(altered) } };
  expect(
    await provider.post('/recovery', { items: [{ kind: 'proposal', id: signed.id, record }] }),
  ).toMatchObject({
    items: [{ outcome: 'refused', record: { status: 'sent' } }],
  });
  expect((await client.goto(cancelled.url)).status()).toBe(200);
  await client.goto('about:blank');

  await app.goOnline();
  await app.sees('The server had lost 2 changes. This phone sent them back.');
  expect(await provider.reload(signed)).toMatchObject({
    status: 'authorised',
    authorisation: before.authorisation,
  });
  expect((await client.goto(cancelled.url)).status()).toBe(410);
  await client.goto(signed.url);
  await expect(client.getByText(/is authorised|already authorised/i).first()).toBeVisible();

  await app.tap('See');
  await app.sees('Signature recovered');
  await app.sees('Cancelled again');
  await app.tap('Got it');
  await expect(app.button('See')).toBeHidden();
});

test('both values of a price are shown, and text typed into a deleted service is kept', async ({
  app,
  provider,
}) => {
  const menu = await provider.post('/services', { name: 'Menu', unitPrice: '485' });
  const bar = await provider.post('/services', { name: 'Bar', unitPrice: '260' });
  const tent = await provider.post('/services', { name: 'Tent', unitPrice: '900' });
  await app.openAs(provider);
  await app.openTab('Catalogue');
  await app.goOffline();
  for (const [name, typed] of [
    [/^Menu/, { Price: '500' }],
    [/^Bar/, { Description: 'Four hours' }],
  ]) {
    await app.tap(name);
    await app.fill(typed);
    await app.tap('Save');
  }
  await provider.put(`/services/${menu.id}`, { unitPrice: '550' });
  await provider.delete(`/services/${bar.id}`);
  await app.goOnline();

  await app.sees('2 changes were not accepted');
  await app.tap('Review');
  await expect(app.radio(/^Other device.*550\.00/s)).toBeChecked();
  await app.sees('Four hours');
  await app.tap(app.radio(/^This phone.*500\.00/s));
  await app.tap('Keep what is chosen');
  await app.tap('Keep as new');
  await onServer(provider, '/services').toMatchObject([
    { unitPrice: '500.00' },
    { name: 'Bar', description: 'Four hours' },
    {},
  ]);

  await app.page.keyboard.press('Escape');
  await app.tap(/^Tent/);
  await app.fill({ Description: 'White' });
  await provider.delete(`/services/${tent.id}`);
  await app.sees('This service was deleted on another device. Saving adds it again.');
  await app.tap('Save');
  await app.sees('Saved as a new service');
  await onServer(provider, '/services').toMatchObject([{}, {}, { name: 'Tent', description: 'White' }]);
});

test("after a conflict the screen stays with this phone's version, and the two are linked until one is chosen", async ({
  app,
  provider,
}) => {
  const draft = await provider.draft();
  await app.openAs(provider);
  await app.goOffline();
  await app.tap(/^Garden wedding/);
  await app.fill({ Company: 'From this phone' });
  await app.tap('Describe the project');
  await app.tap('Choose services');
  await app.finishProposal();
  await provider.put(`/proposals/${draft.id}`, { ...draft, discountRate: '0.15' });
  await app.goOnline();

  await app.sees('This proposal was changed in two places, so it has two versions.');
  await app.tap('Compare');
  await expect(app.sheet()).toContainText(/This version\$1,740\.00The other version\$1,479\.00/);
  await app.tap('Keep this version');
  await app.tap('Keep only that one');
  await expect(app.button('Compare')).toBeHidden();
  await app.copyLink();
  await onServer(provider, '/proposals').toMatchObject([
    { id: draft.id, status: 'sent', clientCompany: 'From this phone', total: '1740.00' },
  ]);
});

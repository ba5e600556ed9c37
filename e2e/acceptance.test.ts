import { fillIn, sign, submit, thanks, tick, total } from './page/client';
import { expect, line, onServer, test } from './support/app';

test('the whole loop: from sign-up to a signed proposal', async ({ app, client }) => {
  await app.reopen();
  await app.authenticate('Sign up', 'ventas@example.com');
  await app.fill({ 'Business name': 'Estudio Cinco' });
  await app.choose('Tax', '16%');
  await app.tap('Save and add services');
  await app.tap('Add service');
  await app.fill({ Name: 'Photo session', Price: '2500' });
  await app.tap('Save');
  await app.openTab('Dashboard');
  await app.startProposal();
  await app.tickServices('Photo session');
  await app.finishProposal();

  await client.goto(await app.copyLink());
  await expect(total(client)).toContainText('2,900.00');
  await sign(client);
  await expect(thanks(client)).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'Signature of Hacienda Norte' })).toBeVisible();
});

test('1. First catalogue service', async ({ app, provider }) => {
  await app.openAs(provider);
  await app.openTab('Catalogue');
  await app.sees('Add your first service');
  await app.tap('Add service');
  await app.fill({ Name: 'Photo session', Price: '2500', Unit: 'per hour' });
  await app.tap('Save');

  await expect(app.button(/^Photo session per hour.*\$2,500\.00$/)).toBeVisible();
  await app.sees('1 service');
  await expect(app.text('Add your first service')).toBeHidden();
});

test('2. Draft saved while offline', async ({ app, provider }) => {
  await app.openAs(provider);
  await app.goOffline();
  await app.tap('New proposal');
  await app.fill({ 'Client name': 'Hacienda Norte' });
  await app.tap('Describe the project');
  await app.sees('Saved');

  await app.reopen();
  await expect(app.button(/Hacienda Norte.*Draft Not synced/)).toBeVisible();
  expect((await provider.get('/proposals')).items).toEqual([]);
});

test('3. Link sharing needs a connection', async ({ app, provider }) => {
  const draft = await provider.draft();
  await app.openAs(provider);
  await app.goOffline();
  await app.fromMenu('Actions for Garden wedding', 'Share link');

  await app.sees('Connect to share');
  await app.goOnline();
  await expect(app.text(/^Offline/)).toBeHidden();
  await expect(app.button(/^Garden wedding.*Draft/)).toBeVisible();
  expect(await provider.reload(draft)).toMatchObject({ status: 'draft', sentAt: null });
});

test('4. First share marks the proposal sent', async ({ app, provider }) => {
  const draft = await provider.draft();
  await app.openAs(provider);
  await app.tap('Actions for Garden wedding');
  const url = await app.copyLink();

  await expect(app.button(/^Garden wedding.*Sent/)).toBeVisible();
  expect(await provider.reload(draft)).toMatchObject({ status: 'sent', sentAt: expect.any(String), url });
});

test('5. Client view without an account', async ({ app, provider, client }) => {
  const { url } = await provider.shared();
  await app.openAs(provider);
  await client.goto(url);

  await expect(client.getByRole('banner')).toContainText('Banquetes del Sol');
  await expect(client.getByRole('banner')).toHaveCSS('background-color', 'rgb(122, 46, 59)');
  expect(await client.content()).not.toMatch(/sales.proposal/i);
  await expect(client.locator('[type=password]')).toHaveCount(0);
  await expect(app.button(/^Garden wedding.*Viewed/)).toBeVisible();
});

test('6. Live total', async ({ provider, client }) => {
  const lines = [line('Menu', '1000', { preselected: false }), line('Bar', '500', { preselected: false })];
  await client.goto((await provider.shared({ lines })).url);
  await client.context().setOffline(true);

  await tick(client, 'Menu').check();
  await tick(client, 'Bar').check();
  await expect(total(client)).toHaveText('$1,740.00');
  await tick(client, 'Bar').uncheck();
  await expect(total(client)).toHaveText('$1,160.00');
});

test('7. Required lines are locked', async ({ provider, client }) => {
  await client.goto((await provider.shared({ lines: [line('Menu', '1000', { required: true })] })).url);
  await tick(client, 'Menu').click({ force: true });
  await expect(tick(client, 'Menu')).toBeChecked();
  await expect(total(client)).toHaveText('$1,160.00');
});

test('8. Signature validation', async ({ provider, client }) => {
  const sent = await provider.shared();
  await client.goto(sent.url);
  await fillIn(client);
  await submit(client);

  await expect(client.getByText('Please sign', { exact: true })).toBeVisible();
  expect((await provider.reload(sent)).authorisation).toBeNull();
});

test('9. Authorisation and notification', async ({ app, provider, client, server }) => {
  const sent = await provider.shared();
  await server.visit(sent).open();
  await app.openAs(provider);
  await client.goto(sent.url);
  await sign(client);

  await expect
    .poll(app.notifications, { timeout: 10_000 })
    .toEqual(['Hacienda Norte authorised your proposal']);
  await app.tap(/^Garden wedding.*Authorised/);
  await expect(
    app.page.getByRole('img', { name: 'Signature of Hacienda Norte' }).locator('path'),
  ).toHaveAttribute('d', /^M[\d. ]+L/);
  await app.sees('firma@example.com');
});

test('10. Expiry', async ({ app, provider, client, server }) => {
  const { url } = await provider.shared();
  await app.openAs(provider);
  server.clock.advanceDays(17);

  expect((await client.goto(url)).status()).toBe(410);
  await expect(client.getByText('This proposal is no longer available')).toBeVisible();
  await expect(app.button(/^Garden wedding.*Expired/)).toBeVisible();
});

test('11. Dashboard counts', async ({ app, provider, server }) => {
  await Promise.all([provider.draft(), provider.shared(), provider.shared()]);
  await server.visit(await provider.shared()).sign();
  await app.openAs(provider);

  for (const card of [/^Draft: 1,/, /^Sent: 2,/, /^Viewed: 0,/, /^Authorised: 1,/])
    await expect(app.checkbox(card)).toBeVisible();
  await expect(app.button('Acceptance 33%')).toBeVisible();
});

test('12. Catalogue edits spare old proposals', async ({ app, provider, server }) => {
  const service = await provider.post('/services', { name: 'Menu', unitPrice: '1000' });
  const signed = await provider.shared({ lines: [line('Menu', '1000', { serviceId: service.id })] });
  await server.visit(signed).sign();
  await app.openAs(provider);
  await app.openTab('Catalogue');
  await app.tap(/^Menu/);
  await app.fill({ Price: '1200' });
  await app.tap('Save');
  await onServer(provider, '/services').toMatchObject([{ unitPrice: '1200.00' }]);

  await app.openTab('Dashboard');
  await app.tap(/^Garden wedding/);
  await app.openTab('Services');
  await app.sees('$1,000.00');
  await expect(app.text('$1,200.00')).toBeHidden();
  expect((await provider.reload(signed)).lines).toMatchObject([{ unitPrice: '1000.00' }]);
});

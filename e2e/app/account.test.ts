import { PASSWORD } from '@sales-proposal/server/testing';
import { expect, onServer, test } from '../support/app';

const storedBytes = (page) =>
  page.evaluate(async () => {
    const sizeOf = async (entry) =>
      entry.kind === 'file'
        ? (await entry.getFile()).size
        : (await Promise.all((await Array.fromAsync(entry.values())).map(sizeOf))).reduce(
            (a, b) => Math.max(a, b),
            0,
          );
    return sizeOf(await navigator.storage.getDirectory());
  });

async function draftOffline(app, provider) {
  await app.openAs(provider);
  await app.goOffline();
  await app.startProposal();
  await app.sees('Saved');
  await app.reopen();
  await app.sees(/^Offline · 1 change waiting/);
}

test('sign-in tells of bad fields, wrong credentials and a taken address, and ignores case and spaces', async ({
  app,
  provider,
}) => {
  await app.reopen();
  await app.authenticate('Sign up', provider.email);
  await app.expectError('E-mail', /already has an account/);
  await app.tap('Back');
  await app.authenticate('Sign in', 'ventas');
  await app.expectError('E-mail', /^Enter an e-mail address/);
  await app.fill({ 'E-mail': 'nobody@example.com' });
  await app.tap('Sign in');
  await app.sees('The e-mail or password is not right');
  await app.fill({ 'E-mail': ` ${provider.email.toUpperCase()} ` });
  await app.tap('Sign in');
  await expect(app.heading('Dashboard')).toBeVisible();
});

test('an unreachable server gets a message, and a silent one a spinner and then a retry', async ({
  app,
  provider,
  context,
}) => {
  await app.reopen();
  await app.goOffline();
  await app.authenticate('Sign in', provider.email);
  await app.sees(/^We can't reach the server/);

  await app.goOnline();
  await context.route('**/auth/signin', () => {});
  await app.tap('Try again');
  await expect(app.button('Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect(app.text(/^The server took too long/)).toBeVisible({ timeout: 40_000 });
  await context.unrouteAll();
  await app.tap('Try again');
  await expect(app.heading('Dashboard')).toBeVisible();
});

test("a 401 returns to Welcome, and the waiting draft goes only with its own account's next sign-in", async ({
  app,
  provider,
  server,
}) => {
  await draftOffline(app, provider);
  await server.context.db.deleteFrom('sessions').execute();
  await app.goOnline();
  await app.sees(/^This phone holds changes of/);

  const other = await server.signUp();
  await app.authenticate('Sign in', other.email);
  await app.sees('Make your first proposal');
  await app.openTab('Settings');
  await app.tap(/^Sign out/);
  await app.authenticate('Sign in', provider.email);
  await expect(app.button(/^Garden wedding.*Draft$/)).toBeVisible();
  const stored = () => server.context.db.selectFrom('proposals').select(['providerId', 'record']).execute();
  await expect
    .poll(stored)
    .toEqual([{ providerId: provider.providerId, record: expect.stringContaining('Garden wedding') }]);
});

test('a server that never held the account is named, and the kept data can be removed from Welcome', async ({
  app,
  provider,
  server,
  page,
}) => {
  await app.openAs(provider);
  await server.context.db.deleteFrom('providers').execute();
  await app.sees(/does not know the account .* another installation/);
  await app.reopen();
  await app.sees(/does not know the account/);
  expect(await storedBytes(page)).toBeGreaterThan(50_000);

  await app.tap('Remove from this phone');
  await app.sees(/This may be the last copy/);
  await app.tap('Erase it');
  await app.sees('Removed from this phone');
  expect(await storedBytes(page)).toBeLessThanOrEqual(4096);
});

test('signing out with waiting changes asks first', async ({ app, provider }) => {
  await draftOffline(app, provider);
  await app.openTab('Settings');
  await app.tap(/^Sign out/);
  await app.sees('Sign out with changes waiting?');
  await app.tap('Not now');
  await app.goOnline();
  await onServer(provider, '/proposals').toHaveLength(1);
  await expect(app.text(/^Offline/)).toBeHidden();
  await app.tap(/^Sign out/);
  await expect.poll(async () => (await provider.send('GET', '/provider')).status).toBe(401);
});

test('deleting the account empties the server and the phone, and closes its links', async ({
  app,
  provider,
  client,
  page,
}) => {
  const { url } = await provider.shared();
  await app.openAs(provider);
  await app.openTab('Settings');
  expect(await storedBytes(page)).toBeGreaterThan(50_000);
  await app.tap('Delete account');
  await expect(app.sheet().getByRole('button', { name: 'Export everything' })).toBeVisible();
  await app.fill({ Password: 'not my password' });
  await app.tap('Delete everything');
  await app.expectError('Password', 'The password is not right');
  await app.fill({ Password: PASSWORD });
  await app.tap('Delete everything');

  await expect(app.button('Sign up')).toBeVisible();
  await app.sees('Your account was deleted');
  // SQLite's pool of files keeps an empty 4 kB header in each.
  expect(await storedBytes(page)).toBeLessThanOrEqual(4096);
  expect((await client.goto(url)).status()).toBe(410);
});

test('a provider takes a recovery code, changes the password, exports, and gets back in with the code', async ({
  app,
  provider,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openAs(provider);
  await app.sees('Make your first proposal');
  await expect(app.button('Get a code')).toBeHidden();
  await provider.shared();
  await app.tap('Get a code');
  await app.fill({ Password: PASSWORD });
  await app.tap('Make a code');
  await app.tap('Copy code');
  await app.sees('Code copied');
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await app.sees(code);
  await app.tap('I have saved it');
  await expect(app.button('Get a code')).toBeHidden();

  await app.openTab('Settings');
  await app.tap('Change password');
  await app.fill({ 'Current password': 'not my password', 'New password': 'a second password' });
  await app.tap('Change password');
  await app.expectError('Current password', 'The password is not right');
  await app.fill({ 'Current password': PASSWORD });
  await app.tap('Change password');
  await app.sees(/^Password changed/);

  await app.tap(/^Export everything/);
  await context.route('**/account/export', (route) => route.abort(), { times: 1 });
  await app.tap('Export everything');
  await app.sees(/^The export did not finish/);
  expect(await app.download(() => app.tap('Export everything'))).toMatch(/^PK.*proposals\.csv/s);
  await app.tap('Close');

  await app.tap(/^Sign out/);
  await app.authenticate('Sign in', provider.email);
  await app.sees('The e-mail or password is not right');
  await app.tap('Forgot your password?');
  await app.fill({ 'Recovery code': 'AAAA-BBBB', 'New password': 'a third password' });
  await app.tap('Save and sign in');
  await app.sees(/^The e-mail or recovery code is not right/);
  await app.fill({ 'Recovery code': code.toLowerCase() });
  await app.tap('Save and sign in');
  await app.sees(/That code is used up/);

  await app.tap('Hide this offer');
  await expect(app.button('Get a code')).toBeHidden();
  const asked = page.waitForResponse('**/account');
  await app.reopen();
  await asked;
  await expect(app.heading('Dashboard')).toBeVisible();
  await expect(app.button('Get a code')).toBeHidden();
});

test('the chosen language shows at once, and holds across a restart', async ({ app, provider }) => {
  await app.openAs(provider);
  await app.openTab('Settings');
  await app.tap(app.radio('Español'));
  await expect(app.heading('Ajustes')).toBeVisible();
  await app.openTab('Panel');
  await expect(app.button('Nueva propuesta')).toBeVisible();
  await app.reopen();
  await app.tap('Nueva propuesta');
  await app.tap('Describir el proyecto');
  await app.expectError('Nombre del cliente', 'Escribe el nombre del cliente');
});

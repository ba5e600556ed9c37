import { sign, thanks, tick, total } from '../page/client';
import { expect, line, onServer, test } from '../support/app';

const LINES = [line('Menu', '1000', { required: true }), line('Bar', '500'), line('Cake', '200')];

async function reprice(app, name, price) {
  await app.openLine(name);
  await app.tap(app.field(`Price of ${name}`));
  await app.fill({ [`Price of ${name}`]: price });
}

const latest = async (provider) => (await provider.get('/proposals')).items[0];

async function signOn(client, amount) {
  await expect(total(client)).toContainText(amount);
  await sign(client);
  await expect(thanks(client)).toBeVisible();
}

test('a deal runs from first offer to signed amendment as one, and a new price takes six taps', async ({
  app,
  provider,
  server,
  client,
}) => {
  const first = await provider.shared({ lines: LINES });
  await client.goto(first.url);
  await tick(client, 'Cake').uncheck();
  await onServer(provider, '/proposals').toMatchObject([{ status: 'viewed', total: '1740.00' }]);
  await app.openAs(provider);
  await app.sees('Garden wedding');
  await server.visit(first).reply('change', 'Can the bar cost less?');
  await expect.poll(app.notifications).toContain('Hacienda Norte asks for a change');

  app.taps = 0;
  await app.tap(/^Garden wedding.*Viewed/);
  await app.sees('Asked for a change');
  await app.tap('Revise');
  await reprice(app, 'Bar', '400');
  await app.tap(/^Review /);
  await app.sees('$500.00 → $400.00');
  await app.fill({ 'Note to your client (optional)': 'The bar now costs less.' });
  await app.tap(/^Publish version 2/);
  await app.sees('Version 2 is live at the same link');
  expect(app.taps).toBeLessThanOrEqual(6);
  await app.sees('Version 1 was $1,740.00');
  await app.sees('You sent version 2');
  const second = await latest(provider);
  expect(second).toMatchObject({ url: first.url, total: '1624.00', versionNote: 'The bar now costs less.' });

  await client.reload();
  await expect(tick(client, 'Cake')).not.toBeChecked();
  await signOn(client, '$1,624.00');
  await app.tap('Amend');
  await reprice(app, 'Menu', '1500');
  await app.finishProposal();
  await client.goto(await app.copyLink());
  await signOn(client, '$2,204.00');
  await app.sees('Signed total · MXN');

  await app.openTab('Versions');
  await app.tap(/^Version 1/);
  await app.sees('This is an earlier version, as it was.');
  await app.sees('$500.00');
  await app.tap('Open version 3');
  expect(await app.download(() => app.tap('PDF'))).toMatch(/^%PDF/);

  await app.tap('Back');
  await expect(app.button(/^Garden wedding.*0001/)).toHaveText([/v3.*\$2,204\.00/s]);
  await app.sees('100%');
  expect(await provider.get('/dashboard')).toMatchObject({ sentCount: 1, signedCount: 1 });
});

test('a revision made offline becomes an amendment if the client signs first', async ({
  app,
  provider,
  server,
}) => {
  const first = await provider.shared({ lines: LINES });
  await app.openAs(provider);
  await app.goOffline();
  await app.fromMenu('Actions for Garden wedding', 'Revise');
  await reprice(app, 'Bar', '900');
  await app.tap(/^Review /);
  await app.tap(/^Publish version 2/);
  await app.sees('Saved as a draft. Connect, then share it');
  await server.visit(first).sign();
  await app.goOnline();
  await app.tap('Make it an amendment');
  await app.copyLink();
  await onServer(provider, '/proposals').toMatchObject([
    { status: 'sent', amends: first.id, version: 2, total: '2436.00' },
    { status: 'authorised' },
  ]);
});

test('an expired deal is extended in one tap, answered, and given up with a reason', async ({
  app,
  provider,
  server,
  context,
}) => {
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  const first = await provider.shared({ clientPhone: '+52 442 123 4567' });
  server.clock.advanceDays(20);
  await server.visit(first).reply('renew', 'Still on?');
  await app.openAs(provider);
  await app.tap('Extend: Hacienda Norte');
  await app.sees(/^Valid until .*, at the same link/);
  expect((await server.visit(first).page()).status).toBe(200);

  await server.visit(first).reply('question', 'Parking & valet?');
  await app.tap(/^Garden wedding.*0001 v2/);
  const [chat] = await Promise.all([context.waitForEvent('page'), app.tap('WhatsApp')]);
  await chat.waitForURL(/wa\.me\/524421234567\?text=.*Parking%20%26%20valet/);
  await chat.close();
  await app.sees('You answered');
  await expect(app.button('WhatsApp')).toBeHidden();

  await app.fromMenu('More actions', 'Cancel proposal');
  await app.tap(app.radio('The price'));
  await app.fill({ 'Note, only for you (optional)': 'Over budget' });
  await app.tap('Cancel proposal');
  await app.sees(/The price.*Over budget/);
  expect(await latest(provider)).toMatchObject({ lostReason: 'price', lostNote: 'Over budget' });
});

test('the next number can be raised, but not to one in use', async ({ app, provider }) => {
  await provider.shared();
  await app.openAs(provider);
  await app.sees('Garden wedding');
  await app.openTab('Settings');
  await app.tap(/^Proposal numbers/);
  await app.fill({ 'Next number': '1' });
  await app.tap('Save');
  await app.expectError('Next number', '0001 is already in use. Enter 2 or more');
  await app.fill({ 'Next number': '42' });
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({ nextNumber: 42 });
});

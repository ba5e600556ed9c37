import { expect, line, onServer, test } from '../support/app';

async function repriceMenu(app, price) {
  await app.tap('Step 3: Services');
  await app.editLine('Menu');
  await app.fill({ Price: price });
  await app.tap('Save line');
}

test("each status's menu has only the actions that it allows", async ({ app, provider, server }) => {
  await provider.draft({ title: 'Draft' });
  await provider.shared({ title: 'Sent' });
  await server.visit(await provider.shared({ title: 'Viewed' })).open();
  await server.visit(await provider.shared({ title: 'Signed' })).sign();
  await provider.post(`/proposals/${(await provider.shared({ title: 'Cancelled' })).id}/cancel`);
  await app.openAs(provider);

  for (const [title, actions] of Object.entries({
    Draft: [
      'Share link',
      'Copy link',
      'Edit',
      'Duplicate',
      'Save as a template',
      'Cancel proposal',
      'Delete draft',
    ],
    Sent: [
      'Share link',
      'Copy link',
      'Open page',
      'Edit',
      'Revise',
      'Extend',
      'Duplicate',
      'Save as a template',
      'Cancel proposal',
    ],
    Viewed: [
      'Share link',
      'Copy link',
      'Open page',
      'Revise',
      'Extend',
      'Duplicate',
      'Save as a template',
      'Cancel proposal',
    ],
    Signed: ['Share link', 'Copy link', 'Open page', 'Amend', 'Duplicate', 'Save as a template'],
    Cancelled: ['Duplicate', 'Save as a template'],
  })) {
    await app.tap(`Actions for ${title}`);
    await expect(app.sheet().getByRole('button', { name: /^(?!Close)/ })).toHaveText(
      actions.map((action) => new RegExp(action)),
    );
    await app.tap('Close');
  }
});

test('Cancel and Delete ask first, and Cancel needs a connection', async ({ app, provider }) => {
  await provider.draft({ title: 'Old idea' });
  await provider.shared();
  await app.openAs(provider);
  await app.goOffline();
  await app.fromMenu('Actions for Old idea', 'Delete draft');
  await app.tap('Keep it');
  await app.fromMenu('Actions for Old idea', 'Delete draft');
  await app.tap('Delete draft');
  await app.sees('The draft will be deleted at the next sync');
  await app.fromMenu('Actions for Garden wedding', 'Cancel proposal');
  await app.tap('Cancel proposal');
  await app.sees('Connect to cancel');
  await app.tap('Keep it');

  await app.goOnline();
  await onServer(provider, '/proposals').toMatchObject([{ status: 'sent' }]);
  await app.fromMenu('Actions for Garden wedding', 'Cancel proposal');
  await app.tap('Cancel proposal');
  await expect(app.button(/^Garden wedding.*Cancelled/)).toBeVisible();
});

test("Share sends a message in the proposal's language, warns of a local link, and names what a draft lacks", async ({
  app,
  provider,
  page,
}) => {
  await page.addInitScript(() => (navigator.share = async ({ text }) => void (window.sharedText = text)));
  await provider.draft({ title: 'Bare', lines: [] });
  const { url } = await provider.shared({ locale: 'es-MX' });
  await app.openAs(provider);
  await app.fromMenu('Actions for Garden wedding', 'Share link');
  await app.sees(/clients elsewhere cannot open it/);
  expect(await page.evaluate(() => window.sharedText)).toMatch(
    new RegExp(`^Hola, Hacienda Norte.*Banquetes del Sol.*\\n${url}$`),
  );

  await app.fromMenu('Actions for Bare', 'Share link');
  await app.sees('Choose at least one service');
});

test('"Open page" is not a view, nor is a later visit from that browser', async ({
  app,
  provider,
  context,
}) => {
  const sent = await provider.shared();
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  const [tab] = await Promise.all([context.waitForEvent('page'), app.tap('Open page')]);
  await tab.waitForURL(sent.url);
  const later = await context.newPage();
  await Promise.all([later.waitForResponse('**/events'), later.goto(sent.url)]);
  expect(await provider.reload(sent)).toEqual(sent);
});

test('the timeline names services, is grouped by visit and paged, and stays offline', async ({
  app,
  provider,
  server,
}) => {
  const sent = await provider.shared();
  const [menu, bar] = sent.lines;
  await server
    .visit(sent)
    .report([{ type: 'opened' }, ...sent.lines.map(({ id }) => ({ type: 'line_viewed', lineId: id }))]);
  const steps = Array.from({ length: 150 }, (_, step) => ({
    type: 'selection_changed',
    lineId: menu.id,
    selected: true,
    quantity: step + 2,
  }));
  await server
    .visit(sent)
    .report([{ type: 'opened' }, ...steps, { type: 'selection_changed', lineId: bar.id, selected: false }]);
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.sees('Removed Bar');
  await expect(app.text('Reviewed Menu · Bar')).toBeHidden();

  await app.goOffline();
  await app.page.reload();
  await app.tap('Show earlier activity');
  await app.sees('Reviewed Menu · Bar');
  await expect(app.text('The client opened the page')).toHaveCount(2);
});

test('an edit to a sent proposal waits on the phone until it is finished, and lands after the client opens it', async ({
  app,
  provider,
  server,
}) => {
  const sent = await provider.shared();
  await app.openAs(provider);
  await app.fromMenu('Actions for Garden wedding', 'Edit');
  await repriceMenu(app, '2000');
  await app.sees('Saved');
  await server.visit(sent).open();
  await app.reopen();
  await app.tap(/^Garden wedding.*\$1,740\.00 Viewed Unfinished edit/);
  expect(await provider.reload(sent)).toMatchObject({ total: '1740.00', revision: 1 });

  await app.tap('Resume');
  await app.finishProposal();
  await onServer(provider, '/proposals').toMatchObject([{ status: 'viewed', total: '2900.00', revision: 2 }]);
  await expect(app.button('Resume')).toBeHidden();
});

test('an unfinished edit can be discarded', async ({ app, provider }) => {
  await provider.shared();
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Edit');
  await app.fill({ 'Client name': 'Somebody else' });
  await app.tap('Back');
  await app.fromMenu('Discard', 'Discard');
  await expect(app.button('Resume')).toBeHidden();
  await app.tap('Edit');
  await expect(app.field('Client name')).toHaveValue('Hacienda Norte');
});

test('an edit that arrives after signing changes nothing, and can be kept as an amendment', async ({
  app,
  provider,
  server,
}) => {
  const sent = await provider.shared({ lines: [line('Menu', '5000')] });
  await app.openAs(provider);
  await app.goOffline();
  await app.fromMenu('Actions for Garden wedding', 'Edit');
  await repriceMenu(app, '6000');
  await app.finishProposal();
  await server.visit(sent).sign();
  await app.goOnline();

  await app.sees('$5,800.00');
  await app.tap('Review');
  await app.sees('The client has already signed this proposal');
  await app.tap('Keep as an amendment');
  await onServer(provider, '/proposals').toMatchObject([
    { status: 'draft', total: '6960.00', amends: sent.id },
    { status: 'authorised', total: '5800.00' },
  ]);
});

test("Duplicate offers today's prices, and makes a deal of its own", async ({ app, provider }) => {
  const service = await provider.post('/services', { name: 'Menu', unitPrice: '1200' });
  await provider.shared({ taxRate: '0.08', lines: [line('Menu', '1000', { serviceId: service.id })] });
  await app.openAs(provider);
  await app.fromMenu('Actions for Garden wedding', 'Duplicate');
  await app.tap(/^The same client/);
  await app.sees('$1,000.00 → $1,200.00');
  await app.tap("Use today's prices");
  await app.tap('Step 3: Services');
  await app.finishProposal();
  const url = await app.copyLink();
  await onServer(provider, '/proposals').toMatchObject([
    { status: 'sent', total: '1296.00', url, number: 2 },
    { status: 'sent', number: 1 },
  ]);
});

test('a new proposal can start from an earlier one in its currency', async ({ app, provider }) => {
  await provider.shared({ title: 'Last spring' });
  await provider.shared({ title: 'In dollars', currency: 'USD' });
  await app.openAs(provider);
  await app.startProposal();
  await app.tap('Start from an earlier proposal');
  await expect(app.sheet().getByRole('button', { name: /Hacienda Norte/ })).toHaveText([/^Last spring/]);
  await app.tap(/^Last spring/);
  await expect(app.button('Review $1,740.00')).toBeVisible();
});

test('a catalogue price is not carried into a proposal in another currency', async ({ app, provider }) => {
  await provider.post('/services', { name: 'Tacos', unitPrice: '95' });
  await provider.draft({ currency: 'USD' });
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Step 3: Services');
  await app.tickServices('Tacos');
  await expect(app.field('Price')).toHaveValue('');
});

test('an expired draft offers Renew, which replaces it', async ({ app, provider, server }) => {
  const draft = await provider.draft();
  server.clock.advanceDays(20);
  await app.openAs(provider);
  await app.tap(/^Garden wedding.*Expired/);
  await app.tap('Renew');
  await expect(app.field('Client name')).toHaveValue('Hacienda Norte');
  await onServer(provider, '/proposals').toMatchObject([
    { status: 'draft', total: draft.total, id: expect.not.stringMatching(draft.id) },
  ]);
});

test('activity that fails to load says so, and a late signature has its own date', async ({
  app,
  provider,
  server,
  context,
}) => {
  server.clock.jumpTo('2026-01-07T12:00:00-06:00');
  const visitor = server.visit(await provider.shared());
  await visitor.open();
  server.clock.advanceDays(4);
  await visitor.sign();
  await context.route('**/events?*', (route) => route.fulfill({ status: 500 }));
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.sees("The client's activity could not be loaded.");
  await context.unrouteAll();
  await expect(app.text('Signed and authorised').locator('../../..')).toContainText(/^Jan 11, 2026.*12:0\d/);
});

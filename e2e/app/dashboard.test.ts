import { expect, line, onServer, stock, test } from '../support/app';

const rows = (app) => app.button(/^Actions for /);
const expectRows = (app, ...titles) =>
  expect
    .poll(() => rows(app).evaluateAll((all) => all.map((row) => row.ariaLabel.replace('Actions for ', ''))))
    .toEqual(titles);

test('the first run shows a checklist in place of zeros', async ({ app, provider }) => {
  await app.openAs(provider);
  await app.sees('2 steps to go');
  await expect(app.text('$0.00')).toBeHidden();
  await stock(provider);
  await app.sees('One step to go');
  await app.tap(/^Make your first proposal/);
  await expect(app.field('Client name')).toBeVisible();
});

test('the hero shows signed money, acceptance, open money as the client has it now, and the median time', async ({
  app,
  provider,
  server,
}) => {
  const [quick, slow, adjusted] = [await provider.shared(), await provider.shared(), await provider.shared()];
  await server
    .visit(adjusted)
    .report([
      { type: 'opened' },
      { type: 'selection_changed', lineId: adjusted.lines[1].id, selected: false },
    ]);
  for (const [proposal, days] of [
    [quick, 1],
    [slow, 4],
  ]) {
    server.clock.advanceDays(days);
    await server.visit(proposal).sign();
  }
  await app.openAs(provider);

  await expect(app.button(/^Authorised · MXN Insights \$3,480\.00/)).toBeVisible();
  await expect(app.text('Open').locator('..')).toHaveText('Open$1,160.00');
  await expect(app.text('To sign').locator('..')).toHaveText('To sign3 days');
  await app.tap('Acceptance 67%');
  await app.sees('2 of 3 sent');
});

test('cards, statuses, periods and search filter the list, which exports as it is filtered', async ({
  app,
  provider,
  server,
}) => {
  server.clock.jumpTo('2026-01-31T23:30:00-06:00');
  await provider.shared({ title: 'Lapsed', validUntil: '2026-01-31' });
  const signedLater = await provider.shared({ title: 'Signed in February' });
  server.clock.jumpTo('2026-02-01T00:30:00-06:00');
  await server.visit(signedLater).sign();
  await provider.draft({
    title: '=SUM(A1)',
    clientCompany: 'Galería Poniente',
    clientPhone: '+524421234567',
  });
  await app.openAs(provider);
  await expectRows(app, '=SUM(A1)', 'Signed in February', 'Lapsed');

  await app.tap(app.checkbox(/^Authorised: 1/));
  await expectRows(app, 'Signed in February');
  await app.fromMenu('Status: Authorised', 'Expired · 1');
  await expectRows(app, 'Lapsed');
  await app.fromMenu('Period: All time', 'This month');
  await app.sees('No proposals here');
  await app.fromMenu('Status: Expired', 'All');
  await expectRows(app, '=SUM(A1)', 'Signed in February');
  await app.tap('Search');
  await app.fill({ 'Client, title or number': 'GALERIA' });
  await expectRows(app, '=SUM(A1)');

  const [heading, ...exported] = (await app.download(() => app.tap('Export as CSV'))).trim().split('\r\n');
  expect(heading).toMatch(/^Title,Client,Company,/);
  expect(exported).toEqual([
    expect.stringMatching(
      /^"'=SUM\(A1\)",Hacienda Norte,Galería Poniente,,"'\+524421234567",Draft,MXN,1500.00,0.00,0.00,1500.00,240.00,0.00,1740.00,0.00,,2026-02-16,2026-02-01/,
    ),
  ]);
});

test('Needs you gives every reason, most urgent first, and a reminder or a snooze rests it until undone', async ({
  app,
  provider,
  server,
}) => {
  server.clock.jumpTo('2026-03-02T12:00:00-06:00');
  await provider.shared({ clientName: 'Expiring', validUntil: '2026-03-06' });
  const { url } = await provider.shared({ clientName: 'Unopened', locale: 'es-MX' });
  const lapsed = await provider.shared({ clientName: 'Lapsed', validUntil: '2026-03-02' });
  const asking = await provider.shared({ clientName: 'Asking' });
  const [unsigned, fresh] = [
    await provider.shared({ clientName: 'Unsigned' }),
    await provider.shared({ clientName: 'Fresh' }),
  ];
  for (const proposal of [unsigned, fresh]) {
    server.clock.advanceDays(1);
    await server.visit(proposal).open();
  }
  server.clock.advanceDays(1.1);
  await server.visit(asking).reply('change', 'Can the bar cost less?');
  await server.visit(lapsed).open();
  await app.openAs(provider);

  const actions = app.button(/^(Revise|Extend|Remind|Bring back): /);
  const expectActions = (...labels) =>
    expect.poll(() => actions.evaluateAll((all) => all.map((each) => each.ariaLabel))).toEqual(labels);
  const urgent = ['Revise: Asking', 'Extend: Lapsed', 'Remind: Expiring'];
  await expectActions(...urgent);
  await app.tap('See all 5');
  await expectActions(...urgent, 'Remind: Unsigned', 'Remind: Unopened');
  for (const reason of [
    '“Can the bar cost less?”',
    'Garden wedding · expired 3 days ago',
    'Garden wedding · expires tomorrow',
    'Garden wedding · opened, quiet for 2 days',
    'Garden wedding · sent 3 days ago, not opened',
  ])
    await app.sees(reason);

  await app.tap('Remind: Unopened');
  await expect.poll(app.clipboard).toMatch(new RegExp(`^Hola, Unopened.*\\n${url}$`));
  await app.fromMenu('Snooze Unsigned', '1 day');
  await expectActions(...urgent, 'Bring back: Unsigned', 'Bring back: Unopened');
  await onServer(provider, '/marks').toHaveLength(2);
  await app.fromMenu('Snooze Asking', 'Already dealt with');
  await expect(app.button('Revise: Asking')).toBeHidden();
  await app.tap('Undo');
  await app.tap('Bring back: Unsigned');
  await expectActions(...urgent, 'Remind: Unsigned', 'Bring back: Unopened');
  await onServer(provider, '/marks').toMatchObject([{ type: 'reminded' }]);
});

test('a signed day shows in the agenda, flags other offers, warns in the wizard and leads to its client', async ({
  app,
  provider,
  server,
}) => {
  server.clock.jumpTo('2026-03-02T12:00:00-06:00');
  const eventDate = '2026-06-12';
  await server.visit(await provider.shared({ title: 'Picnic', eventDate })).sign();
  await provider.shared({ title: 'Gala', clientName: 'Colegio Sur', eventDate });
  await provider.draft({ title: 'Posada', clientPhone: '+524421234567' });
  await app.openAs(provider);
  await app.sees(/^Colegio Sur · Jun\s12\s0002 · Shared/);
  await app.sees('Date taken');
  await expect(app.text('Coming up'), 'three proposals need no second list').toBeHidden();
  await provider.draft({ title: 'Bautizo', clientName: 'Lulú' });
  await app.sees('1 open offer for this day');

  await app.tap('Agenda');
  await app.sees('This day is already taken');
  expect(await app.download(() => app.tap('Add to calendar: Picnic'))).toContain(
    'DTSTART;VALUE=DATE:20260612',
  );
  await app.tap('Back');

  await app.tap('Search');
  await app.fill({ 'Client, title or number': '0002' });
  await expectRows(app, 'Gala');
  await app.fill({ 'Client, title or number': 'hacienda' });
  await app.tap(/^Hacienda Norte.*2 deals · won \$1,740\.00/);
  await app.sees('1 of 2 deals signed');
  await expectRows(app, 'Posada', 'Picnic');
  await app.tap('New proposal for them');
  await expect(app.field('Client name')).toHaveValue('Hacienda Norte');
  await app.tap('Describe the project');
  await app.page.getByLabel('Event or start date').fill(eventDate);
  await app.sees('This day is taken: Hacienda Norte signed “Picnic”.');
});

test('insights show the funnel, the months and what became of each service', async ({
  app,
  provider,
  server,
}) => {
  const lines = [line('Menu', '1000'), line('Tacos', '100', { preselected: false })];
  const [signed] = [await provider.shared({ lines }), await provider.shared({ lines })];
  const tacos = signed.lines[1].id;
  await server.visit(signed).report([{ type: 'opened' }, { type: 'line_viewed', lineId: tacos }]);
  await server.visit(signed).sign({ lines: [{ id: tacos, quantity: 1 }], expectedTotal: '116' });
  await app.openAs(provider);
  await app.tap(/Insights/);

  await app.sees(/^Too little data/);
  await expect(app.text(/^\d+ · \d+%$/)).toHaveText(['2 · 100%', '1 · 50%', '1 · 50%']);
  await expect(app.page.getByRole('img', { name: /\$0\.00; \w+ \d{4}: \$116\.00$/ })).toBeVisible();
  await expect(app.page.getByRole('group')).toHaveText([
    'Menu2offered0reviewed0added1dropped0signed',
    'Tacos2offered1reviewed1added0dropped1signed',
  ]);
});

test('an open and a signature show by themselves, and offline it all still draws', async ({
  app,
  provider,
  server,
}) => {
  const visitor = server.visit(await provider.shared());
  await app.openAs(provider);
  await visitor.open();
  await expect(app.checkbox(/^Viewed: 1/)).toBeVisible();
  await visitor.sign();
  await expect(app.page.getByRole('alert')).toContainText('Hacienda Norte authorised your proposal');

  await app.goOffline();
  await app.reopen();
  await expect(app.checkbox('Authorised: 1, $1,740.00')).toBeVisible();
  await app.sees(/^Offline\s+Last synced \w+ \d+, \d+:\d+/);
});

test('a first sync of many proposals shows progress, and the floating button never hides the last row', async ({
  app,
  provider,
  context,
  page,
}) => {
  await provider.draft({ title: 'The oldest' });
  await Promise.all(Array.from({ length: 199 }, () => provider.draft()));
  await stock(
    provider,
    Array.from({ length: 100 }, (_, index) => ({ name: `Item ${index}`, unitPrice: '1' })),
  );
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await context.route(/changes\?since=[^&]/, (route) => held.then(() => route.continue()));
  await app.openAs(provider);
  await expect(page.getByRole('progressbar', { name: 'Syncing 250 of 300' })).toBeVisible();
  letThrough();
  await expect(app.checkbox(/^Draft: 200/)).toBeVisible();
  await expect(app.button('Acceptance —')).toBeVisible();

  await page.mouse.move(100, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText('The oldest').count()).toBe(1);
    const last = await app.button(/^The oldest/).boundingBox();
    expect(last.y + last.height).toBeLessThan((await app.button('New proposal').boundingBox()).y);
  }).toPass({ intervals: [50] });
});

test('no reminder is written for a proposal that was signed a moment ago', async ({
  app,
  provider,
  server,
  context,
}) => {
  const sent = await provider.shared();
  server.clock.advanceDays(4);
  await app.openAs(provider);
  await expect(app.button('Remind: Hacienda Norte')).toBeVisible();
  await context.route('**/changes?*', (route) => route.abort());
  await app.sees(/^Offline/);
  await server.visit(sent).sign();
  await app.tap('Remind: Hacienda Norte');
  await app.sees('Hacienda Norte has already signed, so no reminder is needed');
  expect(await app.clipboard()).not.toContain(sent.url);
});

test('new search results start at the top', async ({ app, provider, page }) => {
  await Promise.all(Array.from({ length: 40 }, () => provider.draft()));
  await app.openAs(provider);
  await app.tap('Search');
  await page.mouse.move(100, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.button('Export as CSV')).not.toBeInViewport({ timeout: 200 });
  }).toPass();
  await app.fill({ 'Client, title or number': 'garden' });
  await expect(app.button('Export as CSV')).toBeInViewport();
});

import { tick, total } from '../page/client';
import { CATERING, expect, line, onServer, stock, test } from '../support/app';

test.beforeEach(({ provider }) =>
  stock(provider, [
    ...CATERING,
    { name: 'Waiters', unitPrice: '900', minQuantity: 4, defaultSelected: true },
  ]),
);

const linesOnServer = (provider, lines) => onServer(provider, '/proposals').toMatchObject([{ lines }]);

test('an untouched wizard leaves no draft', async ({ app, provider }) => {
  await app.openAs(provider);
  await app.tap('New proposal');
  await app.tap('Describe the project');
  await app.tap('Back');
  await app.reopen();
  await app.sees('Make your first proposal');
});

test('killed at any step, the app reopens the draft there with what was typed', async ({ app, provider }) => {
  async function killAndResume() {
    await app.sees('Saved');
    await app.reopen();
    await app.tap(/Hacienda Norte.*Draft/);
  }
  await app.openAs(provider);
  await app.tap('New proposal');
  await app.fill({ 'Client name': 'Hacienda Norte', 'E-mail': 'eventos@exa' });
  await killAndResume();
  await expect(app.field('E-mail')).toHaveValue('eventos@exa');

  await app.fill({ 'E-mail': '' });
  await app.tap('Describe the project');
  await app.field('Notes · your client sees these').pressSequentially('Set-up from 14:');
  await killAndResume();
  await expect(app.field('Notes · your client sees these')).toHaveValue('Set-up from 14:');
});

test('killed in a sheet, the app reopens that sheet with what was typed', async ({ app, provider, page }) => {
  const { id } = await provider.draft();
  async function killAndResume() {
    await expect(page.getByText('Saved', { exact: true })).toBeAttached();
    await app.reopen();
    await app.tap(/^Garden wedding/);
  }
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Step 3: Services');
  await app.tap('Add a one-off line');
  await app.fill({ Name: 'Ice sculpture', Price: '32..0', Description: 'A swan, two me' });
  await app.expectError('Price', /^The points and commas are unclear/);
  await killAndResume();
  await expect(app.field('Description')).toHaveValue('A swan, two me');
  await expect(app.field('Price')).toHaveValue('32..0');
  await app.fill({ Price: '3200' });
  await app.tap('Save line');

  await app.lineMenu('Ice sculpture', 'Choose-one group');
  await app.tap(/^New choose-one group/);
  await app.fill({ 'Group name': 'Centrepiece' });
  await killAndResume();
  await expect(app.field('Group name')).toHaveValue('Centrepiece');
  await app.tap('Create group');
  await onServer(provider, `/proposals/${id}`).toMatchObject({
    lines: [{}, {}, { nameSnapshot: 'Ice sculpture', unitPrice: '3200.00', groupName: 'Centrepiece' }],
  });
});

test('Review warns of a past event, and a draft deleted elsewhere says so and can be kept', async ({
  app,
  provider,
}) => {
  const { id } = await provider.draft({ eventDate: '2020-03-20' });
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Step 4: Review');
  await app.sees('The event date has already passed.');
  await app.sees('Saved');

  await provider.delete(`/proposals/${id}`);
  await app.sees('This was deleted on another device');
  await app.sees('Not saved');
  await app.tap('Keep as a new draft');
  await app.sees('Saved');
  await onServer(provider, '/proposals').toMatchObject([{ title: 'Garden wedding', total: '1740.00' }]);
});

test('an unfinished edit to a signed proposal offers an amendment, not Resume', async ({
  app,
  provider,
  server,
}) => {
  const sent = await provider.shared();
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Edit');
  await app.fill({ 'Client name': 'Hacienda Sur' });
  await app.tap('Back');
  await server.visit(sent).sign();
  await app.sees(/^This proposal can no longer be changed/);
  await expect(app.button('Resume')).toBeHidden();
  await app.tap('Keep as an amendment');
  await expect(app.field('Client name')).toHaveValue('Hacienda Sur');
});

test("closing the question about today's prices copies nothing, and an override is not asked about", async ({
  app,
  provider,
}) => {
  const service = await provider.post('/services', { name: 'Band', unitPrice: '1200' });
  const band = (price, fields) => line('Band', price, { serviceId: service.id, ...fields });
  await provider.shared({
    discountRate: '0.1',
    lines: [band('1000'), band('900', { priceOverridden: true })],
  });
  await app.openAs(provider);
  await app.fromMenu('Actions for Garden wedding', 'Duplicate');
  await app.tap(/^The same client/);
  await expect(app.text(/→ \$1,200\.00$/)).toHaveText(['$1,000.00 → $1,200.00']);
  await app.tap('Close');

  await app.tap('New proposal');
  await app.tap(app.button('Hacienda Norte'));
  await expect(app.field('Client name')).toHaveValue('Hacienda Norte');
  await app.tap('Describe the project');
  await app.fill({ Title: 'Anniversary' });
  await app.tap('Choose services');
  await app.tap('Start from an earlier proposal');
  await app.tap(/^Garden wedding/);
  await app.tap("Use today's prices");
  await onServer(provider, '/proposals').toMatchObject([
    { title: 'Anniversary', discountRate: '0.1', lines: [{ unitPrice: '1200.00' }, { unitPrice: '900.00' }] },
    { status: 'sent' },
  ]);
});

test('errors stand beside their fields and take the focus, and going back keeps values', async ({
  app,
  provider,
}) => {
  await app.openAs(provider);
  await app.tap('New proposal');
  await app.fill({ 'E-mail': 'eventos@' });
  await app.tap('Step 4: Review');
  await app.expectError('Client name', "Enter the client's name");
  await app.expectError('E-mail', /^Enter an e-mail address/);
  for (const [name, text] of [
    ['Client name', 'Hacienda Norte'],
    ['E-mail', 'eventos@example.com'],
    ['Phone', '4421234567'],
  ]) {
    await expect(app.field(name)).toBeFocused();
    await app.field(name).fill(text);
    await app.page.keyboard.press('Enter');
  }
  await expect(app.field('Phone')).toHaveAttribute('inputmode', 'tel');

  await app.tap('Step 4: Review');
  await app.expectError('Title', 'Enter a title');
  await app.fill({ Title: 'Garden wedding' });
  await app.tap('Step 4: Review');
  await app.sees('Choose at least one service');
  await app.tap('Back');
  await expect(app.field('Title')).toHaveValue('Garden wedding');
  await app.tap('Step 1: Client');
  await expect(app.field('Phone')).toHaveValue('4421234567');
});

test('recent clients narrow as the name is typed', async ({ app, provider }) => {
  for (const clientName of ['Galería Poniente', 'Hacienda Norte', 'Galería Poniente'])
    await provider.draft({ clientName });
  await app.openAs(provider);
  await app.tap('New proposal');
  await expect(app.button(/^(Galería Poniente|Hacienda Norte)$/)).toHaveCount(2);
  await app.fill({ 'Client name': 'galeria' });
  await expect(app.button(/^(Galería Poniente|Hacienda Norte)$/)).toHaveText([/Galería Poniente/]);
});

test('dates are calendar days by the server clock, a past validity is refused, and terms come from the brand', async ({
  app,
  provider,
  server,
}) => {
  await provider.put('/provider', { defaultTerms: 'Half in advance.' });
  server.clock.jumpTo('2026-03-05T19:30:00-06:00');
  await app.openAs(provider);
  await app.startProposal();
  await app.tap('Back');
  await expect(app.field('Terms · shown above the signature')).toHaveValue('Half in advance.');
  await expect(app.radio('15 days')).toBeChecked();
  await app.sees('Valid until · Mar 20, 2026');

  await app.page.getByLabel('Event or start date').fill('2026-03-20');
  await app.tap(app.radio('Pick a date'));
  await app.page.getByLabel('Last day to sign').fill('2026-03-04');
  await app.tap('Choose services');
  await app.sees('This date has passed. Choose today or later');
  await app.tap(app.radio('7 days'));
  await onServer(provider, '/proposals').toMatchObject([
    { status: 'draft', eventDate: '2026-03-20', validUntil: '2026-03-12' },
  ]);
});

test("a line inherits its service's rules, and takes its own price, description and range", async ({
  app,
  provider,
}) => {
  await app.openAs(provider);
  await app.startProposal();
  await app.tickServices('Waiters', 'Three-course menu');
  await app.openLine('Waiters');
  await expect(app.button('One fewer: Waiters')).toBeDisabled();
  await app.fill({ 'Quantity of Waiters': '3' });
  await app.tap(/^Review /);
  await app.sees(/^Waiters: This line allows 4 to 9999/);
  await expect(app.field('Quantity of Waiters')).toHaveValue('3');
  await app.fill({ 'Quantity of Waiters': '4' });

  await app.editLine('Three-course menu');
  await app.flip('The client may change the quantity');
  await app.fill({ Price: '450', Quantity: '90', Minimum: '100', Maximum: '150', Description: 'Vegetarian' });
  await app.sees('Catalogue price: $485.00');
  await app.tap('Save line');
  await app.expectError('Quantity', 'The quantity is outside the allowed range');
  await app.fill({ Quantity: '120', Maximum: '15' });
  await app.expectError('Minimum', 'The minimum is above the maximum');
  await app.fill({ Maximum: '150' });
  await expect(app.field('Minimum')).toHaveAttribute('aria-invalid', 'false');
  await app.tap('Save line');
  await linesOnServer(provider, [
    {
      required: true,
      unitPrice: '450.00',
      quantity: 120,
      minQuantity: 100,
      maxQuantity: 150,
      descriptionSnapshot: 'Vegetarian',
    },
    { required: false, preselected: true, quantity: 4, minQuantity: 4 },
  ]);

  await app.editLine('Three-course menu');
  await app.tap('Use the catalogue price');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save line');
  await app.openLine('Waiters');
  await app.choose('How Waiters is offered', 'Optional');
  await linesOnServer(provider, [{ unitPrice: '485.00' }, { preselected: false }]);
});

test('a one-off line can go to the catalogue too, and lines can be moved, removed and brought back', async ({
  app,
  provider,
}) => {
  await app.openAs(provider);
  await app.startProposal();
  await app.tickServices('Dessert table', 'Open bar');
  await app.fill({ 'Quantity of Open bar': '80', 'Search services': 'Ice sculpture' });
  await app.tap('New line');
  await app.fill({ Price: '3.200' });
  await app.flip('Also save to my catalogue');
  await app.tap('Save line');
  await app.lineMenu('Ice sculpture', 'Move to top');
  await app.tap(app.checkbox('Open bar'));
  await app.tap('Undo');

  await linesOnServer(provider, [
    { nameSnapshot: 'Ice sculpture', serviceId: expect.any(String) },
    { nameSnapshot: 'Open bar', quantity: 80 },
    {},
  ]);
  await onServer(provider, '/services').toContainEqual(
    expect.objectContaining({ name: 'Ice sculpture', unitPrice: '3200.00' }),
  );
});

test('lines and sections move by dragging and by buttons, and a renamed section keeps its services', async ({
  app,
  provider,
  page,
}) => {
  await stock(provider, [
    ...['Soup', 'Salad', 'Fish'].map((name) => ({ name, unitPrice: '100', category: 'Food' })),
    { name: 'Wine', unitPrice: '300', category: 'Drinks' },
  ]);
  const outlineIs = (...rows) =>
    linesOnServer(
      provider,
      rows.map(([section, nameSnapshot]) => ({ section, nameSnapshot })),
    );
  await app.openAs(provider);
  await app.startProposal();
  await app.tickServices('Wine', 'Salad', 'Soup');
  await app.fromMenu('Edit all: Food', 'Rename the section');
  await app.fill({ 'Section name': 'Dinner' });
  await app.tap('Save');
  await app.tap(app.radio('Dinner'));
  await expect(app.checkbox('Wine')).toBeHidden();
  await app.tickServices('Fish');
  await outlineIs(['Dinner', 'Soup'], ['Dinner', 'Salad'], ['Dinner', 'Fish'], ['Drinks', 'Wine']);

  await app.fromMenu('Edit all: Dinner', 'Reorder lines and sections');
  await app.tap('Move up: Drinks');
  await app.tap('Move up: Soup');
  await outlineIs(['Drinks', 'Wine'], ['Drinks', 'Soup'], ['Dinner', 'Salad'], ['Dinner', 'Fish']);
  await page.getByTestId('handle Fish').hover();
  const { x, y } = await page.getByTestId('handle Wine').boundingBox();
  await page.mouse.down();
  await expect(async () => {
    for (const below of [30, 10]) await page.mouse.move(x + 20, y + below, { steps: 10 });
    expect((await page.getByTestId('handle Wine').boundingBox()).y).toBeGreaterThan(y + 20);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
  await outlineIs(['Drinks', 'Fish'], ['Drinks', 'Wine'], ['Drinks', 'Soup'], ['Dinner', 'Salad']);
});

test('a tied line waits for a headcount, which keeps to its range and can be removed', async ({
  app,
  provider,
  page,
}) => {
  await app.openAs(provider);
  await app.startProposal();
  await app.tickServices('Open bar', 'Waiters');
  await app.fill({ 'Quantity of Waiters': '4.5' });
  await app.tap('Use 4.5 as a measure');
  await app.sees('4.5 × $900 · pre-selected');
  await app.lineMenu('Open bar', 'Tie it to the guests');
  await app.tap('Save line');
  await app.tap(/^Review /);
  await app.expectError('Quantity of Guests', 'Set the headcount that this line follows');
  await app.fill({ 'Quantity of Guests': '120' });
  await app.tap(/^Guests/);
  await app.fill({ Minimum: '130', Maximum: '200' });
  await app.tap('Save');
  await app.expectError('How many', 'The quantity is outside the allowed range');
  await app.fill({ Minimum: '80' });
  await app.tap('Save');

  await app.field('Quantity of Guests').clear();
  await app.expectError('Quantity of Guests', /^A quantity is a whole number/);
  await page.keyboard.type('1000', { delay: 30 });
  await app.expectError('Quantity of Guests', 'Keep it from 80 to 200, or change the range.');
  await app.tap(/^Review /);
  await expect(app.field('Quantity of Guests')).toBeFocused();
  await app.fromMenu(/^Guests/, 'Remove the headcount');
  await onServer(provider, '/proposals').toMatchObject([
    { headcount: null, lines: [{ quantity: 120, perHeads: null }, { unitPrice: '4050.00' }] },
  ]);
});

test('offline, the review shows the real page, where nothing is saved, tracked or signable', async ({
  app,
  provider,
}) => {
  await app.openAs(provider);
  await app.goOffline();
  await app.startProposal('<b>Hacienda</b>', '</script><h1>Wedding');
  await app.tickServices('Dessert table', 'Late-night tacos');
  await app.tap(/^Review /);
  const preview = app.page.frameLocator('iframe');
  await expect(preview.getByRole('heading', { level: 1 })).toHaveText('</script><h1>Wedding');
  await tick(preview, 'Late-night tacos').check();
  await expect(total(preview)).toHaveText('$7,650.20');
  await expect(app.button('Finish $7,540.00')).toBeVisible();
  await expect(preview.getByRole('button', { name: 'Authorise proposal' })).toBeDisabled();

  await app.tap(/^IVA 16%/);
  await app.choose('IVA', '8%');
  await app.tap('Done');
  await app.fromMenu(/^Language of the client/, 'Español');
  await expect(total(preview)).toHaveText('$7,020.00');
  await expect(preview.locator('html')).toHaveAttribute('lang', 'es-MX');
  await app.tap('Client <b>Hacienda</b>');
  await expect(app.field('Client name')).toHaveValue('<b>Hacienda</b>');
  await app.goOnline();
  await onServer(provider, '/proposals').toMatchObject([
    { total: '7020.00', locale: 'es-MX', eventCount: 0 },
  ]);
});

import { quantity, sign, thanks, tick, total } from '../page/client';
import { expect, stock, test } from '../support/app';

// Each expected total is worked out in its comment, not by the product's code.

async function signFor(client, app, amount) {
  await expect(total(client)).toHaveText(amount);
  await sign(client);
  await expect(thanks(client)).toBeVisible();
  await app.sees('Signed total · MXN');
  await app.sees(amount);
}

test('a wedding for 120 with extras', async ({ app, provider, client }) => {
  await stock(provider);
  await app.openAs(provider);
  await app.startProposal();
  await app.tickServices('Three-course menu', 'Open bar', 'Dessert table', 'Late-night tacos');
  await app.openLine('Three-course menu');
  await app.fill({ 'Quantity of Three-course menu': '120' });
  await app.tap('Use 120 for the other 2 “per guest” lines');
  // 120 × (485 + 260) + 6,500 = 95,900, and 16% makes 111,244.
  await app.tap('Review $111,244.00');
  await app.tap('Deposit or instalments');
  await app.choose('Usual splits', '50/50');
  await app.tap('Done');
  await app.tap(/^Finish/);

  await client.goto(await app.copyLink());
  await tick(client, 'Late-night tacos').check();
  await tick(client, 'Dessert table').uncheck();
  await quantity(client, 'Open bar').fill('100');
  // 58,200 + 26,000 + 11,400 = 95,600, and 16% makes 110,896. Half is 55,448.
  await expect(client.getByText('$55,448.00').first()).toBeVisible();
  await app.sees('Set Open bar to 100');
  await signFor(client, app, '$110,896.00');
  for (const entry of ['Added Late-night tacos', 'Removed Dessert table', 'Signed and authorised'])
    await app.sees(entry);
});

test('a wedding with a headcount takes at most 30 taps from the catalogue alone', async ({
  app,
  provider,
  client,
}) => {
  const section = (category, services) => services.map((service) => ({ category, ...service }));
  await stock(provider, [
    ...section('Food', [
      { name: 'Three-course menu', unitPrice: '485', perHeads: 1, required: true },
      { name: 'Dessert table', unitPrice: '6500', quantityFixed: true, defaultSelected: true },
      { name: 'Late-night tacos', unitPrice: '95', perHeads: 1 },
      { name: 'Canapés', unitPrice: '140', perHeads: 1 },
    ]),
    ...section('Drinks', [
      { name: 'Soft drinks', unitPrice: '120', perHeads: 1 },
      { name: 'Open bar', unitPrice: '260', perHeads: 1 },
      { name: 'Premium bar', unitPrice: '420', perHeads: 1 },
    ]),
    ...section('Furniture and staff', [
      { name: 'Round table', unitPrice: '350', perHeads: 10, required: true },
      { name: 'Waiter', unitPrice: '900', perHeads: 15, required: true },
    ]),
  ]);
  await app.openAs(provider);
  await app.startProposal();
  await app.tap(/^Guests/);
  await app.fill({ 'How many': '150', Minimum: '80', Maximum: '200' });
  await app.tap('Save');
  await app.tickServices('Three-course menu', 'Dessert table', 'Late-night tacos');
  await app.tap('Add all: Drinks');
  await app.tap('Edit all: Drinks');
  await app.tap(app.radio('Client picks one'));
  await app.choose('Recommended', 'Open bar');
  await app.tap('Done');
  await app.tap('Add all: Furniture and staff');
  await app.sees('1 per 10 guests = 15 × $350 · required');
  await app.tap(/^Review /);
  await app.tap('Discount');
  await app.tap(app.radio('Amount'));
  await app.fill({ 'Amount off': '5000' });
  await app.tap('Done');
  await app.tap('Service charge');
  await app.choose('Service charge', '10%');
  await app.tap('Done');
  await app.tap('Deposit or instalments');
  await app.choose('Usual splits', '30/40/30');
  await app.tap('Done');
  // 150 × 745 + 6,500 + 5,250 + 9,000 = 132,500. Less 5,000, with 10% and then 16%, that is 162,690.
  await app.tap('Finish $162,690.00');
  await client.goto(await app.copyLink());
  expect(app.taps).toBeLessThanOrEqual(30);

  await quantity(client, 'Guests').fill('121');
  // With 13 tables and 9 waiters it is 109,295. The discount shrinks to 4,124.34, service is 10,517.07, tax 18,510.04.
  await signFor(client, app, '$134,197.77');
});

test("a photographer's choose-one packages with a discount", async ({ app, provider, client }) => {
  await stock(provider, [
    { name: 'Basic', unitPrice: '12500' },
    { name: 'Premium', unitPrice: '21999.99' },
    { name: 'Album', unitPrice: '3450.50' },
  ]);
  await app.openAs(provider);
  await app.startProposal('Colegio Los Arcos', 'Graduation');
  await app.tickServices('Basic', 'Premium', 'Album');
  await app.lineMenu('Basic', 'Choose-one group');
  await app.tap(/^New choose-one group/);
  await app.tap('Create group');
  await app.lineMenu('Premium', 'Choose-one group');
  await app.tap(app.radio(/^One of: Package/));
  await app.tap(/^Review /);
  await app.tap('Discount');
  await app.choose('Discount', 'Other');
  await app.fill({ 'Discount as a percentage': '12,5' });
  await app.tap('Done');
  // 12,500 − 1,562.50 = 10,937.50, and 16% adds 1,750.
  await app.tap('Finish $12,687.50');

  await client.goto(await app.copyLink());
  await client.getByRole('radio', { name: 'Premium' }).check();
  await expect(client.getByRole('radio', { name: 'Basic' })).not.toBeChecked();
  await tick(client, 'Album').check();
  // 25,450.49 − 3,181.31 = 22,269.18, and 16% adds 3,563.07.
  await signFor(client, app, '$25,832.25');
});

test("a photographer's packages at prices that include the tax", async ({ app, provider, client }) => {
  await provider.put('/provider', { pricesIncludeTax: true });
  await stock(provider, [
    { name: 'Essential', unitPrice: '14500', category: 'Coverage' },
    { name: 'Signature', unitPrice: '23200', unitCost: '12000', category: 'Coverage' },
    { name: 'Heirloom', unitPrice: '34999.99', category: 'Coverage' },
    { name: 'Linen album', unitPrice: '4200', category: 'Albums' },
    { name: 'Leather album', unitPrice: '6850.50', category: 'Albums' },
  ]);
  await app.openAs(provider);
  await app.startProposal();
  await app.tickServices('Essential', 'Signature');
  await app.tap('Edit all: Coverage');
  await app.tap(app.radio('Client picks one'));
  await app.choose('Recommended', 'Signature');
  await app.tap('Done');
  await app.tickServices('Heirloom');
  await app.tap('Add all: Albums');
  await app.tap('Edit all: Albums');
  await app.tap(app.radio('Client picks one'));
  await app.flip('The client may choose none');
  await app.choose('Recommended', 'None');
  await app.tap('Done');
  // 23,200 ÷ 1.16 = 20,000, of which 8,000 is left after the cost.
  await expect(app.line('Signature')).toContainText(/recommended.*40% margin/i);
  await expect(app.button('Review $23,200.00')).toBeVisible();
  await app.finishProposal();

  await client.goto(await app.copyLink());
  await expect(client.getByRole('radio', { name: 'Signature' })).toBeChecked();
  await client.getByRole('radio', { name: 'Heirloom' }).check();
  await client.getByRole('radio', { name: 'Leather album' }).check();
  // 34,999.99 + 6,850.50 = 41,850.49. Over 1.16 that is 36,078.01, so 5,772.48 of it is tax.
  await expect(client.getByText('$5,772.48').first()).toBeVisible();
  await signFor(client, app, '$41,850.49');
});

test('a 60-line building quote in sections, with measures and costs, made offline', async ({
  app,
  provider,
  client,
}) => {
  test.slow();
  const trades = ['Groundwork', 'Masonry', 'Roofing', 'Plumbing', 'Electrics', 'Finishes'];
  await stock(
    provider,
    Array.from({ length: 60 }, (_, index) => ({
      name: `${trades[Math.floor(index / 10)]} ${index % 10}`,
      category: trades[Math.floor(index / 10)],
      unitLabel: index % 10 === 0 ? 'per m²' : null,
      unitPrice: index % 10 === 0 ? '380.45' : `${(index % 10) * 1000}`,
      unitCost: index % 10 === 0 ? '266.31' : `${(index % 10) * 700}`,
      required: true,
    })),
  );
  await app.openAs(provider);
  await app.goOffline();
  await app.startProposal('Talleres Unidos', 'Warehouse');
  await app.tap('Back');
  await app.tap('Add private notes');
  await app.fill({ 'Private notes · only you see these': 'They haggle: hold at 5% off' });
  await app.tap('Choose services');
  const measures = ['12.5', '3.2 x 4.5', '19,875', '100', '2,5 × 2,5', '0.75'];
  for (const [index, trade] of trades.entries()) {
    await app.tap(app.radio(trade));
    await app.tap(`Add all: ${trade}`);
    await app.openLine(`${trade} 0`);
    await app.fill({ [`Measure of ${trade} 0`]: measures[index] });
  }
  await expect(app.line('Finishes 0')).toContainText(/0\.75 m² × \$380\.45.*30% margin/);
  await app.openLine('Finishes 1');
  await app.fill({ 'Price of Finishes 1': '650' });
  await expect(app.line('Finishes 1')).toContainText('Below cost');
  // Each section has 45,000 in counted lines, here less 350, and 0.75 × 380.45 = 285.34.
  await expect(app.heading('Finishes · $44,935.34')).toBeVisible();
  await app.finishProposal();

  await app.goOnline();
  const url = await app.copyLink();
  expect(await (await fetch(url)).text()).not.toMatch(/haggle|266\.31|unitCost/);
  await client.goto(url);
  // The measures make 4,755.63 + 5,478.48 + 7,561.44 + 38,045.00 + 2,377.81 + 285.34 = 58,503.70.
  // With 269,650 that is 328,153.70, and 16% adds 52,504.59.
  await signFor(client, app, '$380,658.29');
  const [signed] = (await provider.get('/proposals')).items;
  expect(signed.privateNotes).toBe('They haggle: hold at 5% off');
  expect(signed.lines.map(({ section }) => section)).toEqual(
    trades.flatMap((trade) => Array(10).fill(trade)),
  );
});

test('a quote of the most lines, made offline', async ({ app, provider, client }) => {
  test.slow();
  const items = Array.from({ length: 101 }, (_, index) => ({
    name: `Item ${1001 + index}`,
    unitPrice: `${(index + 1) * 100}.03`,
    defaultSelected: true,
  }));
  await stock(provider, items);
  await app.openAs(provider);
  await app.goOffline();
  await app.startProposal('Talleres Unidos', 'Warehouse');
  await app.tap('Search');
  for (const [index, { name }] of items.entries()) {
    if (index === 0 || name.endsWith('0')) await app.fill({ 'Search services': name.slice(0, -1) });
    await app.tickServices(name);
  }
  await app.sees('A proposal holds at most 100 lines');
  await app.finishProposal();
  await app.tap('Share link');
  await app.sees('Connect to share');

  await app.goOnline();
  await client.goto(await app.copyLink());
  await expect(client.getByRole('checkbox')).toHaveCount(100);
  // 100 × 5,050 + 100 × 0.03 = 505,003, and 16% adds 80,800.48.
  await signFor(client, app, '$585,803.48');
  // The saves made offline merged, all but one that had already been tried.
  expect((await provider.get('/proposals')).items[0].revision).toBeLessThanOrEqual(2);
});

test('a returning client and three services take at most 10 taps and the title', async ({
  app,
  provider,
}) => {
  const contact = {
    clientEmail: 'eventos@example.com',
    clientPhone: '442 123 4567',
    clientCompany: 'Grupo Norte',
  };
  await Promise.all([stock(provider), provider.shared(contact)]);
  await app.openAs(provider);

  await app.tap('New proposal');
  await app.tap('Hacienda Norte · Grupo Norte');
  await app.tap('Describe the project');
  await expect(app.field('Title')).toBeFocused();
  await app.page.keyboard.type('Spring brunch');
  await app.tap('Choose services');
  await app.tickServices('Three-course menu', 'Open bar', 'Dessert table');
  await app.finishProposal();
  const url = await app.copyLink();

  expect(app.taps).toBeLessThanOrEqual(10);
  expect((await provider.get('/proposals')).items[0]).toMatchObject({
    ...contact,
    url,
    title: 'Spring brunch',
    lines: [{}, {}, {}],
  });
});

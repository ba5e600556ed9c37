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

test("a photographer's choose-one packages with a discount", async ({ app, provider, client }) => {
  await stock(provider, [
    { name: 'Basic', unitPrice: '12500' },
    { name: 'Premium', unitPrice: '21999.99' },
    { name: 'Album', unitPrice: '3450.50' },
  ]);
  await app.openAs(provider);
  await app.startProposal('Colegio Los Arcos', 'Graduation');
  await app.tickServices('Basic', 'Premium', 'Album');
  await app.fromMenu(/^How Basic is offered/, 'New choose-one group');
  await app.tap('Create group');
  await app.fromMenu(/^How Premium is offered/, 'One of: Package');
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

test('a 100-line building quote made offline', async ({ app, provider, client }) => {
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

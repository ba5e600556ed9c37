import { quantity, sign, thanks, total } from '../page/client';
import { expect, line, onServer, stock, test } from '../support/app';

// Each expected total is worked out in its comment, not by the product's code.

async function signFor(client, app, amount) {
  await expect(total(client)).toHaveText(amount);
  await sign(client);
  await expect(thanks(client)).toBeVisible();
  await app.sees(/^Signed total/);
  await app.sees(amount);
  await app.openTab('Services');
}

async function reviewDraft(app, provider, fields?) {
  await provider.draft(fields);
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Step 4: Review');
}

test('a wedding from a template takes at most 12 taps, at the prices of today', async ({
  app,
  provider,
  client,
}) => {
  async function listed(name, today, then, fields) {
    const { id } = await provider.post('/services', { name, unitPrice: today });
    return line(name, then, { serviceId: id, ...fields });
  }
  const lines = [
    await listed('Three-course menu', '485', '450', {
      section: 'Food',
      perHeads: 1,
      required: true,
      unitCost: '300',
    }),
    await listed('Dessert table', '7000', '6500', { section: 'Food', priceOverridden: true }),
    await listed('Open bar', '260', '260', { section: 'Drinks', perHeads: 1 }),
    await listed('Round table', '350', '350', { section: 'Staff', perHeads: 10 }),
    await listed('Waiter', '900', '900', { section: 'Staff', perHeads: 15 }),
    await listed('Fireworks', '9000', '9000', {}),
  ];
  await provider.shared({
    ...{
      clientName: 'Familia Ruiz',
      clientEmail: 'ruiz@example.com',
      title: 'Last June',
      eventDate: '2026-06-12',
    },
    ...{
      lines,
      discountAmount: '5000',
      serviceRate: '0.1',
      depositRate: '0.3',
      terms: 'No glass on the lawn.',
    },
    headcount: { label: 'Guests', value: 150, min: 80, max: 200 },
    instalments: [
      { rate: '0.4', dueDate: '2026-04-12' },
      { label: 'Balance', rate: '0.3', daysFromEvent: -7 },
    ],
  });
  await provider.delete(`/services/${lines[5].serviceId}`);
  await app.openAs(provider);
  await app.fromMenu('Actions for Last June', 'Save as a template');
  await app.fill({ 'Name of the template': 'Wedding' });
  await app.tap('Save');
  await app.sees(/^Template saved/);

  app.taps = 0;
  await app.tap('New proposal');
  await app.tap(app.radio('Wedding'));
  await app.sees('No longer in your catalogue, so left out: Fireworks');
  await app.tap(app.field('Client name'));
  await app.page.keyboard.type('Hacienda Norte');
  await app.tap('Describe the project');
  await app.fill({ Title: 'Garden wedding' });
  const date = app.page.getByLabel('Event or start date');
  await app.tap(date);
  await date.fill('2031-06-12');
  await app.tap('Choose services');
  // 150 × (485 + 260) + 6,500 + 15 × 350 + 10 × 900 = 132,500. Less 5,000, plus 10%, plus 16%.
  await app.tap('Review $162,690.00');
  await expect(app.button('Payment 2 · 40% April 12, 2031 $65,076.00')).toBeVisible();
  await app.tap(/^Finish/);
  const url = await app.copyLink();
  expect(app.taps).toBeLessThanOrEqual(12);

  await client.goto(url);
  await expect(total(client)).toHaveText('$162,690.00');
  await quantity(client, 'Guests').fill('121');
  // 121 × 745 + 6,500 + 13 × 350 + 9 × 900 = 109,295. The discount shrinks to 4,124.34.
  // 105,170.66 + 10,517.07 + 18,510.04 = 134,197.77, of which 40% is 53,679.11.
  await signFor(client, app, '$134,197.77');
  for (const shown of ['−$4,124.34', '$53,679.11', 'June 5, 2031', 'Staff · $12,650.00'])
    await app.sees(shown);
  expect((await provider.get('/proposals')).items[0]).toMatchObject({
    clientEmail: null,
    terms: 'No glass on the lawn.',
  });
});

test("a consultant's fee in USD, with withholdings and three payments", async ({ app, provider, client }) => {
  const fees = { Assessment: '87500', 'Action plan': '52500', Advice: '1800' };
  await stock(
    provider,
    Object.entries(fees).map(([name, unitPrice]) => ({ name, unitPrice, defaultSelected: true })),
  );
  await app.openAs(provider);
  await app.startProposal('Grupo Altiplano', 'Operations review');
  await app.tickServices('Assessment', 'Action plan');
  await app.tap(/^Review /);
  await app.tap(/^Currency/);
  await app.tap(/^USD/);
  await app.tap('Convert the prices');
  await app.expectError('MXN for one USD', /^Enter a rate such as/);
  await app.fill({ 'MXN for one USD': '17,5' });
  await expect(app.sheet()).toContainText(/Assessment\$87,500.00 MXN\S*\$5,000.00/);
  await app.tap('Convert the prices');
  await app.tap('Step 3: Services');
  await app.tickServices('Advice');
  await app.tap(/^Review /);

  await app.tap('Withholdings');
  await app.tap('ISR 10%');
  await app.tap('IVA 2/3');
  await app.tap('Done');
  await app.tap('Deposit or instalments');
  await app.choose('Usual splits', '30/40/30');
  await app.fromMenu('Due: No date', 'After the event');
  await app.fill({ 'Name of Payment 2': 'First draft', 'Days between the event and Payment 2': '45' });
  await app.tap('Done');
  // 5,000 + 3,000 + 102.86 = 8,102.86, and 16% adds 1,296.46. Withheld: 810.29 and 864.31.
  await app.tap(/^Finish \S*\$7,724\.72$/);

  await client.goto(await app.copyLink());
  for (const payment of ['$2,317.42', '$3,089.89', '$2,317.41', '45 days after the event'])
    await expect(client.getByText(payment).filter({ visible: true }).first()).toBeVisible();
  await signFor(client, app, /\$7,724\.72$/);
  await app.sees('Signed total · USD');
  await app.sees('First draft · 40%');
});

test('a typed total sets the discount, which waits with its message when the subtotal falls below it', async ({
  app,
  provider,
}) => {
  await reviewDraft(app, provider);
  await app.tap('Discount');
  await app.choose('Set it by', 'Final total');
  await app.fill({ 'Total to arrive at': '2,000' });
  await app.expectError('Total to arrive at', 'With no discount the total is $1,740.00');
  await app.fill({ 'Total to arrive at': '928' });
  await app.tap('Done');
  // 928 ÷ 1.16 = 800, which is 700 under 1,500.
  await expect(app.button('Discount −$700.00')).toBeVisible();

  await app.tap('Step 3: Services');
  await app.tap(app.page.getByRole('checkbox', { name: /^Menu/ }));
  await app.tap('Review $580.00');
  await app.sees('700.00: The discount is more than the subtotal');
  await onServer(provider, '/proposals').toMatchObject([{ discountAmount: null, subtotal: '500.00' }]);
  await app.tap(/^Finish/);
  await expect(app.field('Amount off')).toHaveValue('700.00');
  await app.fill({ 'Amount off': '100' });
  await app.tap('Done');

  await app.tap(/^See it as the client will/);
  await expect(total(app.page.frameLocator('iframe'))).toHaveText('$464.00');
  await app.page.goBack();
  await app.tap('Finish $464.00');
  await onServer(provider, '/proposals').toMatchObject([{ discountAmount: '100.00' }]);
});

test('mistyped text in a schedule stays with its row and keeps the sheet open', async ({ app, provider }) => {
  await reviewDraft(app, provider, { depositRate: '0.3', instalments: [{ rate: '0.2' }, { rate: '0.1' }] });
  await app.tap(/^Deposit · 30%/);
  await app.fill({ 'Payment 3 as a percentage': '75' });
  await app.tap('Remove Payment 2');
  await app.tap('Done');
  await expect(app.field('Payment 2 as a percentage')).toHaveValue('75');
  await app.expectError('Payment 2 as a percentage', 'The payments add up to more than 100%');
  await app.fill({ 'Payment 2 as a percentage': '70' });
  await app.tap('Done');
  await onServer(provider, '/proposals').toMatchObject([
    { schedule: [{ amount: '522.00' }, { amount: '1218.00' }] },
  ]);
});

test("the brand's defaults are set in the same sheets, and new proposals start with them", async ({
  app,
  provider,
}) => {
  await stock(provider);
  await app.openAs(provider);
  await app.openTab('Settings');
  await app.tap(/^Your brand/);
  await app.tap('Service charge');
  await app.choose('Service charge', '10%');
  await app.tap('Done');
  await app.tap('Payments');
  await app.choose('Usual splits', '50/50');
  await app.tap('Done');
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({ serviceRate: '0.1', depositRate: '0.5' });

  await app.openTab('Dashboard');
  await app.startProposal();
  await app.tickServices('Dessert table');
  // 6,500 + 650, and 16% makes 8,294.
  await app.tap('Review $8,294.00');
  await expect(app.button('Deposit · 50% On signing $4,147.00')).toBeVisible();
});

test('a copy for another client has nothing of the first, and templates are renamed and deleted offline', async ({
  app,
  provider,
}) => {
  const details = {
    clientEmail: 'norte@example.com',
    location: 'Tequila',
    notes: 'Dear Ana',
    eventDate: '2031-06-12',
  };
  const { lines } = await provider.shared(details);
  await provider.post('/templates', { name: 'Old', lines });
  await provider.post('/templates', { name: 'Unused', lines });
  await app.openAs(provider);
  await app.fromMenu('Actions for Garden wedding', 'Duplicate');
  await app.tap(/^Another client/);
  await expect(app.field('Client name')).toHaveValue('');
  await onServer(provider, '/proposals').toMatchObject([
    { clientEmail: null, location: null, notes: null, eventDate: null, total: '1740.00' },
    details,
  ]);
  await app.tap('Back');

  await app.goOffline();
  await app.tap('New proposal');
  await app.tap('Rename or delete templates');
  await app.tap('Rename Old');
  await app.fill({ 'Name of the template': 'Brunch' });
  await app.tap('Save');
  await app.fromMenu('Delete Unused', 'Delete');
  await expect(app.button('Delete Unused')).toBeHidden();
  await app.tap('Close');
  await expect(app.page.getByRole('radio')).toHaveText([/Brunch/]);
  await app.goOnline();
  await onServer(provider, '/templates').toMatchObject([{ name: 'Brunch' }]);
});

test('Review ties a price per person that counts one, and the headcount follows the language', async ({
  app,
  provider,
}) => {
  await reviewDraft(app, provider, { lines: [line('Tacos', '165', { unitLabel: 'x persona' })] });
  await app.sees('Priced per person, but counted for one: Tacos');
  await app.tap('Tie to the guests');
  await app.fill({ 'Quantity of Guests': '100' });
  // 100 × 165, and 16% of tax.
  await app.tap('Review $19,140.00');
  await expect(app.text(/^Priced per person/)).toBeHidden();

  await app.fromMenu(/^Language of the client's page/, 'Español');
  await onServer(provider, '/proposals').toMatchObject([{ headcount: { label: 'Invitados', value: 100 } }]);
});

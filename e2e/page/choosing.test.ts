import { expect, line, test } from '../support/server';
import { button, draw, fillIn, quantity, submit, thanks, tick, total, watchFaults } from './client';

const savedTotal = (provider, proposal) => expect.poll(async () => (await provider.reload(proposal)).total);

test('the total follows each tick, with no connection needed', async ({ page, context, provider }) => {
  const unticked = { preselected: false };
  const proposal = await provider.shared({
    lines: [line('Menu', '1000', unticked), line('Bar', '500', unticked)],
  });
  await page.goto(proposal.url);
  await context.setOffline(true);
  await tick(page, 'Menu').check();
  await page.getByText('Bar', { exact: true }).tap();
  await expect(total(page)).toHaveText('$1,740.00');
  await tick(page, 'Bar').uncheck();
  await expect(page.getByRole('status')).toHaveText('Total · MXN $1,160.00');
});

test('a required line stays ticked, at its quantity', async ({ page, provider }) => {
  await page.goto(
    (await provider.shared({ lines: [line('Menu', '100', { required: true, quantity: 10 })] })).url,
  );
  await tick(page, 'Menu').click({ force: true });
  await expect(tick(page, 'Menu')).toBeChecked();
  await expect(page.getByRole('spinbutton')).toHaveCount(0);
  await expect(total(page)).toHaveText('$1,160.00');
});

test('a quantity is stepped or typed, and other text stays with a message', async ({ page, provider }) => {
  const lines = [line('Bar', '10', { quantity: 50, minQuantity: 50, maxQuantity: 200 })];
  await page.goto((await provider.shared({ lines, taxRate: null })).url);
  const field = quantity(page, 'Bar');
  await expect(button(page, 'Decrease Bar')).toBeDisabled();
  await button(page, 'Increase Bar').tap();
  await expect(total(page)).toHaveText('$510.00');

  await field.focus();
  await page.keyboard.type('150');
  await expect(total(page)).toHaveText('$1,500.00');

  await page.keyboard.press('ArrowDown');
  await fillIn(page);
  await draw(page);

  for (const typed of ['40', '999', '-3', '60.75', '60,5', ' ']) {
    await field.click();
    await page.keyboard.type(typed);
    await submit(page);
    await expect(field).toBeFocused();
    await expect(field).toHaveValue(typed);
    await expect(field).toHaveAccessibleDescription('Enter a whole number from 50 to 200');
    await expect(total(page)).toHaveText('$1,490.00');
    await field.blur();
  }

  await field.click();
  await page.keyboard.type('105');
  await submit(page);
  await expect(thanks(page)).toBeVisible();
  await expect(total(page)).toHaveText('$1,050.00');
});

test('on a small phone the stepper neither breaks nor indents the price and the description', async ({
  page,
  provider,
}) => {
  const lines = [line('Bar', '99999999.99', { quantity: 2, descriptionSnapshot: 'Five hours' })];
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto((await provider.shared({ lines, locale: 'es-MX' })).url);
  const name = await page.getByText('Bar').boundingBox();
  for (const text of ['$199,999,999.98', 'Five hours']) {
    const lineStarts = await page
      .getByText(text)
      .first()
      .evaluate((element) => {
        const range = new Range();
        range.selectNodeContents(element);
        return [...range.getClientRects()].map(({ x }) => x);
      });
    expect(lineStarts).toEqual([name.x]);
  }
});

test('a group always has exactly one choice, and discount and deposit follow it', async ({
  page,
  provider,
}) => {
  const proposal = await provider.shared({
    discountRate: '0.1',
    depositRate: '0.5',
    lines: [
      line('Basic', '1000', { groupName: 'Package' }),
      line('Album', '500', { preselected: false }),
      line('Premium', '3000', { groupName: 'Package', preselected: false }),
    ],
  });
  await page.goto(proposal.url);
  const option = (name) =>
    page.getByRole('group', { name: 'Package' }).getByRole('radio', { name, exact: true });
  await option('Basic').click();
  await expect(option('Basic')).toBeChecked();
  await page.keyboard.press('ArrowDown');
  await expect(option('Premium')).toBeChecked();
  await expect(page.getByRole('region', { name: 'Summary' }).getByRole('definition')).toHaveText([
    '$3,000.00',
    '−$300.00',
    '$432.00',
    '$3,132.00',
    '$1,566.00',
  ]);
  await savedTotal(provider, proposal).toBe('3132.00');
  const { items } = await provider.get(`/proposals/${proposal.id}/events`);
  expect(items.filter((event) => event.change).map((event) => event.lineName)).toEqual(['Premium']);
});

for (const [currency, taxRate, prices, expected] of [
  ['MXN', '0.16', ['100.03', '100.03', '100.03'], '348.10'],
  ['MXN', '0.075', ['1003'], '1,078.23'],
  ['CLP', '0.19', ['45990'], '54,728'],
]) {
  test(`the page rounds ${currency} at ${taxRate} as the server does`, async ({ page, server }) => {
    const provider = await server.signUp({ currency, taxRate });
    const proposal = await provider.shared({
      lines: prices.map((price) => line('Item', price, { preselected: false })),
    });
    await page.goto(proposal.url);
    for (const box of await tick(page, 'Item').all()) await box.check();
    await expect(total(page)).toHaveText(`$${expected}`);
    await savedTotal(provider, proposal).toBe(expected.replace(',', ''));
  });
}

test('a choice that would pass the largest total is refused with a message', async ({ page, provider }) => {
  const lines = [
    line('Tower', '999999999'),
    line('Bridge', '999999999', { quantity: 1000, preselected: false }),
  ];
  await page.goto((await provider.shared({ lines, taxRate: null })).url);
  await tick(page, 'Bridge').click();
  await expect(page.getByRole('alert')).toHaveText('A total can be at most 999,999,999,999.99');
  await expect(tick(page, 'Bridge')).not.toBeChecked();
  await quantity(page, 'Tower').fill('9999');
  await expect(quantity(page, 'Tower')).toHaveValue('9999');
  await expect(total(page)).toHaveText('$999,999,999.00');
});

test('choices made before the script arrives count', async ({ page, provider }) => {
  const proposal = await provider.shared({ headcount: { label: 'Guests', value: 10, min: 1, max: 99 } });
  const faults = watchFaults(page);
  let script;
  await page.route(proposal.url, async (route) => {
    const response = await route.fetch();
    const [firstPart, rest] = (await response.text()).split('<script type="module">');
    script = rest.split('</script>')[0];
    await route.fulfill({ response, body: firstPart });
  });
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  await quantity(page, 'Menu').fill('3');
  await quantity(page, 'Guests').fill('25');
  await page.addScriptTag({ content: script });

  await expect(total(page)).toHaveText('$3,480.00');
  await expect(tick(page, 'Bar')).not.toBeChecked();
  await expect.poll(() => provider.reload(proposal)).toMatchObject({ total: '3480.00', clientHeadcount: 25 });
  expect(faults).toEqual([]);
});

test('choices are still there after a quick reload, after Back and in another browser', async ({
  page,
  browser,
  server,
  provider,
}) => {
  const proposal = await provider.shared();
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  await page.reload();
  await expect(total(page)).toHaveText('$1,160.00');

  await button(page, 'Increase Menu').click();
  await savedTotal(provider, proposal).toBe('2320.00');
  await page.goto(`${server.url}/health`);
  await page.goBack();
  const elsewhere = await browser.newPage();
  await elsewhere.goto(proposal.url);
  for (const each of [page, elsewhere]) {
    await expect(tick(each, 'Bar')).not.toBeChecked();
    await expect(quantity(each, 'Menu')).toHaveValue('2');
    await expect(total(each)).toHaveText('$2,320.00');
  }
  await elsewhere.close();
});

test('a reload that overtakes the report of a tap keeps the choice', async ({ page, provider }) => {
  const proposal = await provider.shared();
  const before = await page.request.get(proposal.url);
  await page.goto(proposal.url);
  await page.route(proposal.url, async (route) => {
    await savedTotal(provider, proposal).toBe('1160.00');
    await route.fulfill({ response: before });
  });
  await tick(page, 'Bar').uncheck();
  await page.reload();
  await expect(total(page)).toHaveText('$1,160.00');
});

test("an open page does not undo the provider's new quantity", async ({ page, provider }) => {
  const proposal = await provider.shared({ taxRate: null });
  const [menu, bar] = proposal.lines;
  await page.goto(proposal.url);
  await provider.put(`/proposals/${proposal.id}`, { ...proposal, lines: [{ ...menu, quantity: 7 }, bar] });
  await button(page, 'Increase Menu').click();
  await tick(page, 'Bar').uncheck();
  await savedTotal(provider, proposal).toBe('7000.00');
  await page.reload();
  await expect(total(page)).toHaveText('$7,000.00');
});

test('controls that the browser restored on Back are put right', async ({ page, provider }) => {
  await page.goto((await provider.shared()).url);
  await tick(page, 'Bar').uncheck();
  await button(page, 'Increase Menu').click();
  await page.evaluate(() => {
    for (const input of document.querySelectorAll('.line input'))
      Object.assign(input, { checked: true, value: '1' });
    dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }));
  });
  await expect(tick(page, 'Bar')).not.toBeChecked();
  await expect(quantity(page, 'Menu')).toHaveValue('2');
});

test('every amount follows a choice on a translated page', async ({ page, provider }) => {
  await page.goto((await provider.shared({ depositRate: '0.5' })).url);
  await button(page, 'Increase Menu').click();
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('main *'))
      for (const text of [...element.childNodes].filter((node) => node instanceof Text))
        text.replaceWith(Object.assign(document.createElement('font'), { textContent: text.data }));
  });
  await button(page, 'Increase Menu').click();
  await tick(page, 'Bar').uncheck();
  await expect(total(page)).toHaveText('$3,480.00');
  expect((await page.getByRole('main').textContent()).match(/(\+ )?\$[\d,]+|\d ×/g).join(' ')).toBe(
    '$3,000 3 × $1,000 + $500 $3,000 $480 $3,480 $1,740 $3,480 $1,740 $1,740 $3,480',
  );
});

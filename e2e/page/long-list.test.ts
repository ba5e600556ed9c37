import { expect, line, test } from '../support/server';
import { button, quantity, sign, submit, thanks, tick, total, watchFaults } from './client';

const LINES = Array.from({ length: 100 }, (_, at) =>
  line(`Item ${at}`, '10', {
    quantity: 2,
    descriptionSnapshot: `Fitted for ${at}${'\n- Included'.repeat(6)}`,
  }),
);
const LONG = { lines: LINES, taxRate: null };
const row = (page, index) => page.locator(`[data-line="${index}"]`);

test('a far line is found by searching, stays marked, and gets its stepper', async ({ page, provider }) => {
  const faults = watchFaults(page);
  await page.goto((await provider.shared(LONG)).url);
  await expect(quantity(page, 'Item 80')).toHaveCount(0);
  expect(await page.evaluate(() => window.find('Item 80'))).toBe(true);
  await row(page, 80).scrollIntoViewIfNeeded();
  await expect(quantity(page, 'Item 80')).toHaveValue('2');
  expect(await page.evaluate(() => String(getSelection()))).toBe('Item 80');

  await button(page, 'Increase Item 80').tap();
  await expect(total(page)).toHaveText('$2,010.00');
  expect(faults).toEqual([]);
});

test('the keyboard meets every control of every line', async ({ page, provider }) => {
  const lines = LINES.slice(0, 30);
  await page.goto((await provider.shared({ lines })).url);
  for (const { nameSnapshot } of lines) {
    await page.keyboard.press('Tab');
    await expect(tick(page, nameSnapshot)).toBeFocused();
    // Details, Decrease, the quantity and Increase.
    for (let control = 0; control < 4; control++) await page.keyboard.press('Tab');
  }
});

test('a line that was never scrolled to can be ticked and opened', async ({ page, provider }) => {
  const proposal = await provider.shared(LONG);
  await page.goto(proposal.url);
  await row(page, 90).locator('.tick').dispatchEvent('click');
  await row(page, 70).locator('summary').dispatchEvent('click');

  await expect(total(page)).toHaveText('$1,980.00');
  await expect(row(page, 90).locator('.tick')).not.toBeChecked();
  await expect
    .poll(async () => (await provider.get(`/proposals/${proposal.id}/events`)).items)
    .toContainEqual(expect.objectContaining({ type: 'line_viewed', lineName: 'Item 70' }));
});

test("the provider's edit shows on a line that was never scrolled to", async ({ page, provider }) => {
  const proposal = await provider.shared(LONG);
  await page.goto(proposal.url);
  const lines = proposal.lines.with(50, { ...proposal.lines[50], unitPrice: '75' }).slice(1);
  await provider.put(`/proposals/${proposal.id}`, { ...proposal, lines });
  await sign(page);
  await expect(button(page, 'Confirm and authorise')).toBeInViewport();

  await row(page, 49).scrollIntoViewIfNeeded();
  await button(page, 'Decrease Item 50').click();
  await expect(row(page, 49)).toHaveText(/Item 50.*\$75Updated/);
  await submit(page);
  await expect(thanks(page)).toBeVisible();
  expect((await provider.reload(proposal)).total).toBe('2035.00');
});

test('on paper every line has its quantity and details', async ({ page, provider }) => {
  await page.goto((await provider.shared(LONG)).url);
  await page.emulateMedia({ media: 'print' });
  const text = await page.getByRole('main').innerText();
  expect(text.match(/Item (\d+)\s+Fitted for \1(\s+Included){6}\s+\$20\s+2 × \$10\b/g)).toHaveLength(100);
});

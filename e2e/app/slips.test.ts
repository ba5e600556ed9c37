import { expect, onServer, test } from '../support/app';

// The slips that people make with a phone in one hand.

test.beforeEach(async ({ app, provider }) => {
  await provider.draft();
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Step 3: Services');
});

test('a refused quantity or percentage leaves nothing of itself behind', async ({ app, provider, page }) => {
  await app.openLine('Menu');
  for (const typed of ['2.5', '12000']) {
    await app.field('Quantity of Menu').clear();
    await page.keyboard.type(typed, { delay: 30 });
    await app.sees('A quantity is a whole number from 1 to 9999');
    await expect(app.button('Review $1,740.00')).toBeVisible();
  }
  await app.tap(/^Review /);
  await expect(app.field('Quantity of Menu')).toHaveValue('12000');
  await expect(app.field('Quantity of Menu')).toBeFocused();
  await app.fill({ 'Quantity of Menu': '1' });
  await app.tap(/^Review /);
  await app.tap('Deposit or instalments');
  await app.choose('Usual splits', '50/50');
  await app.tap('Done');
  await app.tap('Discount');
  await app.choose('Discount', 'Other');
  await app.field('Discount as a percentage').pressSequentially('1000', { delay: 30 });
  await app.expectError('Discount as a percentage', 'Enter a percentage from 0 to 100');
  await app.tap('Close');
  await app.sees('1000: Enter a percentage from 0 to 100');
  await app.tap('Close');
  await expect(app.button(/^Garden wedding.*\$1,740\.00 Draft$/)).toBeVisible();
  await onServer(provider, '/proposals').toMatchObject([{ depositRate: '0.5', discountRate: null }]);
});

test('a mistyped rate keeps the chosen one, outlasts a restart and blocks finishing', async ({
  app,
  provider,
  page,
}) => {
  const discount = app.field('Discount as a percentage');
  await app.tap(/^Review /);
  await app.tap('Discount');
  await app.choose('Discount', '15%');
  await app.choose('Discount', 'Other');
  await discount.clear();
  await page.keyboard.type('10..5', { delay: 30 });
  await app.tap('Close');
  await app.sees('Not saved');
  await onServer(provider, '/proposals').toMatchObject([{ discountRate: '0.15' }]);

  await app.reopen();
  await app.tap(/^Garden wedding/);
  await app.tap('Finish $1,479.00');
  await expect(discount).toBeFocused();
  await expect(discount).toHaveValue('10..5');
  await app.expectError('Discount as a percentage', 'Enter a percentage from 0 to 100');
  await discount.fill('10,50');
  await expect(discount).toHaveValue('10,50');
  await discount.blur();
  await expect(discount).toHaveValue('10.5');
  await app.tap('Done');
  await app.tap(/^Finish/);
  await onServer(provider, '/proposals').toMatchObject([{ discountRate: '0.105' }]);
});

test('a double tap on Finish does not also share', async ({ app, page }) => {
  await app.tap(/^Review /);
  // Timed inside the page, so that a slow machine cannot stretch the gap between the taps.
  const underSecondTap = page.evaluate(async () => {
    const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
    while (!document.body.textContent.includes('Share link')) await pause(0);
    return document.elementFromPoint(innerWidth * 0.75, innerHeight - 40).textContent;
  });
  await app.tap(/^Finish/);
  expect(await underSecondTap).not.toContain('Share');
});

test("the browser's Back closes a sheet, then steps back, and Reload asks before losing a sheet's text", async ({
  app,
  page,
}) => {
  await app.tap('Add a one-off line');
  await app.fill({ Name: 'Ice sculpture' });
  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.evaluate(() => void setTimeout(() => location.reload())),
  ]);
  await question.dismiss();

  await page.goBack();
  await app.tap('Discard');
  await expect(app.heading('Services')).toBeVisible();
  for (const title of ['Project', 'Client', 'Dashboard']) {
    await expect(page).toHaveURL(/\/edit\//);
    await page.goBack();
    await expect(app.heading(title)).toBeVisible();
  }
});

test("a tap on a line's amount opens it, where a mistyped price replaces nothing, and Space unticks it", async ({
  app,
}) => {
  await app.tap(/^Menu \$1,000 /);
  await app.field('Price of Menu').clear();
  await app.expectError('Price of Menu', 'Enter a price');
  await app.page.keyboard.type('12..5', { delay: 30 });
  await app.expectError('Price of Menu', /^The points and commas are unclear/);
  await expect(app.button('Review $1,740.00')).toBeVisible();
  await app.checkbox('Menu').press('Space');
  await expect(app.button('Review $580.00')).toBeVisible();
});

test('a slow share says that the link is not ready yet', async ({ app, context }) => {
  await app.finishProposal();
  await context.route('**/share', (route) =>
    app.sees('Getting the link ready…').then(() => route.continue()),
  );
  expect(await app.copyLink()).toContain('/p/');
});

import { expect, line, test } from '../support/server';
import {
  button,
  draw,
  emailField,
  fillIn,
  nameField,
  sign,
  signedPdf,
  submit,
  thanks,
  tick,
  total,
} from './client';

test('a client signs, and the record stays for later visits and prints', async ({ page, server }) => {
  const provider = await server.signUp({ businessName: 'Fiestas Lulú 🎉' });
  const proposal = await provider.shared({ terms: 'Half in advance.' });
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  await sign(page, { name: '林美 Núñez', email: 'hola@cañada.example' });

  for (const isLaterVisit of [false, true]) {
    if (isLaterVisit) await page.reload();
    await expect(thanks(page)).toHaveText('Thank you, 林美 Núñez');
    await expect(page.getByRole('main')).toContainText(
      /Issued byFiestas Lulú 🎉.*Menu.*\$1,160\.00.*Half in advance\./,
    );
    await expect(page.getByText('Bar')).toHaveCount(0);
    await expect(page.locator('input, canvas')).toHaveCount(0);
    await expect(signedPdf(page)).toHaveAttribute('href', /\/pdf\?copy=\w{32,64}$/);
  }
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('button').or(signedPdf(page))).toHaveCount(0);
  expect((await provider.reload(proposal)).authorisation).toMatchObject({
    signerName: '林美 Núñez',
    signerEmail: 'hola@cañada.example',
    totalAtSigning: '1160.00',
  });
});

test('each slip is shown beside its field, and nothing is saved', async ({ page, provider }) => {
  const proposal = await provider.shared({ lines: [line('Menu', '1000', { preselected: false })] });
  await page.goto(proposal.url);
  await fillIn(page, { name: ' H ', email: 'firma@example' });
  await submit(page);
  await expect(page.getByRole('alert')).toHaveText([
    /at least 2/,
    /e-mail/,
    'Please sign',
    'Choose at least one service',
  ]);
  await expect(nameField(page)).toBeFocused();
  await expect(emailField(page)).toHaveAccessibleDescription(/name@example\.com/);

  await fillIn(page);
  await tick(page, 'Menu').check();
  await expect(page.getByRole('alert')).toHaveText(['Please sign']);
  await submit(page);
  await expect(page.getByText('Please sign')).toBeInViewport();
  expect((await provider.reload(proposal)).authorisation).toBeNull();
});

test("after the provider's edit the client sees what changed and confirms again", async ({
  page,
  provider,
}) => {
  const proposal = await provider.shared({
    lines: [line('Cake', '200'), line('Menu', '1000'), line('Bar', '500')],
  });
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  const [, menu, bar] = proposal.lines;
  await provider.put(`/proposals/${proposal.id}`, {
    ...proposal,
    terms: 'No refunds.',
    eventDate: '2027-03-20',
    lines: [{ ...menu, unitPrice: '1500' }, bar, line('Flowers', '300')],
  });
  await sign(page);

  const notice = page.getByRole('alert');
  await expect(notice).toBeFocused();
  await expect(notice.getByRole('listitem')).toHaveText([
    'Menu: the price was $1,000.00 and is now $1,500.00',
    'New service: Flowers, for $300.00',
    'No longer offered: Cake',
    'Event or start date: was none, now March 20, 2027',
    'The terms changed',
  ]);
  await expect(notice).toContainText('The total was $1,392.00 and is now $2,088.00');
  await expect(button(page, 'Confirm and authorise')).toBeInViewport();
  await expect(page.getByText('No refunds.')).toBeVisible();
  await expect(tick(page, 'Bar')).not.toBeChecked();
  expect((await provider.reload(proposal)).authorisation).toBeNull();

  await tick(page, 'Flowers').uncheck();
  await expect(notice).toContainText('The total was $1,392.00 and is now $1,740.00');
  await submit(page);
  await expect(thanks(page)).toBeFocused();
  expect((await provider.reload(proposal)).authorisation.totalAtSigning).toBe('1740.00');
});

test('the second of two signers is shown what the first one signed', async ({ page, server, provider }) => {
  const proposal = await provider.shared();
  await page.goto(proposal.url);
  await server.visit(proposal).sign({ signerName: 'Estudio Cinco' });
  await tick(page, 'Bar').uncheck();
  await sign(page);
  await expect(page.getByRole('heading', { name: 'This proposal was already authorised' })).toBeFocused();
  await expect(
    page.getByText(/^Estudio Cinco authorised it on \w+ \d+, \d{4}.*were not saved/),
  ).toBeVisible();
  await expect(thanks(page)).toHaveCount(0);
  await expect(total(page)).toHaveText('$1,740.00');
  await expect(page.getByText('Bar')).toBeVisible();
});

test('a proposal cancelled while open says so at signing', async ({ page, provider }) => {
  const proposal = await provider.shared();
  await page.goto(proposal.url);
  await page.route('**/events', (route) => route.fulfill({ status: 204 }));
  await provider.post(`/proposals/${proposal.id}/cancel`);
  await sign(page);
  await expect(page.getByText('This proposal is no longer available')).toBeFocused();
  await expect(total(page)).toHaveCount(0);
});

test("the server's refusals come in the proposal's language", async ({ page, provider }) => {
  await page.goto((await provider.shared({ locale: 'es-MX' })).url);
  await fillIn(page);
  await nameField(page).evaluate((input) => (input.value = 'Hacienda '.repeat(10)));
  await draw(page);
  await submit(page);
  await expect(nameField(page)).toHaveAccessibleDescription('Usa máximo 80 caracteres');
});

test('the pinned button leads past 100 lines to the form', async ({ page, provider }) => {
  const lines = Array.from({ length: 100 }, (_, at) =>
    line(`Item ${at}`, '10', { descriptionSnapshot: 'Fitted' }),
  );
  await page.goto((await provider.shared({ lines })).url);
  await page.getByRole('link', { name: 'Authorise' }).tap();
  await expect(page.getByRole('link', { name: 'Authorise' })).toBeHidden();
  await expect(nameField(page)).toBeInViewport();
  await page.keyboard.press('Tab');
  await expect(nameField(page)).toBeFocused();
  await sign(page);
  await expect(page.getByRole('listitem')).toHaveCount(100);
});

test('no run of taps signs a total that changed under it', async ({ page, provider }) => {
  const proposal = await provider.shared();
  const [menu, bar] = proposal.lines;
  await page.clock.install({ time: 0 });
  await page.goto(proposal.url);
  await page.clock.pauseAt(3_600_000);
  await provider.put(`/proposals/${proposal.id}`, {
    ...proposal,
    lines: [{ ...menu, unitPrice: '2000' }, bar],
  });
  await sign(page);
  const confirm = button(page, 'Confirm and authorise');
  for (let tap = 0; tap < 5; tap++) {
    await confirm.tap({ force: true });
    await page.clock.runFor(1000);
    await expect(confirm).toBeDisabled();
  }
  expect((await provider.reload(proposal)).authorisation).toBeNull();

  await page.clock.resume();
  await submit(page);
  await expect(thanks(page)).toBeVisible();
  await expect(total(page)).toHaveText('$2,900.00');
});

test('choices made before and after the change notice outlast a reload', async ({ page, provider }) => {
  const proposal = await provider.shared({ taxRate: null });
  await page.route('**/events', (route) => route.abort());
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  await provider.put(`/proposals/${proposal.id}`, { ...proposal, clientPhone: '+52 55 5555 0101' });
  await sign(page);
  await expect(page.getByRole('alert')).toContainText('The services, prices and terms are the same');
  await button(page, 'Increase Menu').click();
  await page.reload();
  await expect(total(page)).toHaveText('$2,000.00');
});

test('a retry after a lost reply is thanked only if it is the same signing', async ({ page, provider }) => {
  for (const [changesMind, heading] of [
    [false, 'Thank you, Hacienda Norte'],
    [true, 'This proposal was already authorised'],
  ]) {
    await page.goto((await provider.shared()).url);
    await page.route('**/authorise', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await sign(page);
    await expect(page.getByRole('alert')).toContainText('try again');
    if (changesMind) await tick(page, 'Bar').uncheck();
    await submit(page);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expect(total(page)).toHaveText('$1,740.00');
  }
});

test('a cancelled proposal closes at the next report, and Back brings no form', async ({
  page,
  server,
  provider,
}) => {
  const [open, left] = [await provider.shared(), await provider.shared()];
  await page.goto(open.url);
  await provider.post(`/proposals/${open.id}/cancel`);
  await page.keyboard.press('Tab');
  await expect(page.getByText('This proposal is no longer available')).toBeVisible();

  await page.goto(left.url);
  await page.goto(`${server.url}/health`);
  await provider.post(`/proposals/${left.id}/cancel`);
  await page.goBack();
  await expect(page.getByText('This proposal is no longer available')).toBeVisible();
});

for (const [width, height] of [
  [320, 568],
  [375, 553],
]) {
  test(`at ${width}×${height} the pinned button neither hides the form's own nor is dead`, async ({
    page,
    provider,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto((await provider.shared()).url);
    await fillIn(page);
    await draw(page);
    const own = button(page, 'Authorise proposal');
    const takesTaps = () =>
      own.evaluate((element) => {
        const { right, top, height } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(right - 30, top + height / 2));
      });
    await own.evaluate((element) => scrollBy(0, element.getBoundingClientRect().bottom - innerHeight));
    await expect.poll(takesTaps).toBe(true);

    await page.evaluate(() => scrollBy(0, -60));
    await page.getByRole('link', { name: 'Authorise' }).tap();
    await expect.poll(takesTaps).toBe(true);
    await expect(page.getByText('a total of $1,740.00')).toBeInViewport();
  });
}

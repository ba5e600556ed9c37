import { expect, line, test } from '../support/server';
import {
  button,
  draw,
  emailField,
  fillIn,
  nameField,
  sign,
  SIGNER,
  submit,
  thanks,
  tick,
  total,
} from './client';

test('a client signs, and the record stays for later visits and prints', async ({ page, server }) => {
  const provider = await server.signUp({ businessName: 'Fiestas Lulú 🎉' });
  const proposal = await provider.shared({ terms: 'Half in advance.' });
  await page.addInitScript(() => (window.print = () => (document.title = 'printed')));
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  await sign(page, { name: '林美 Núñez' });

  for (const isLaterVisit of [false, true]) {
    if (isLaterVisit) await page.reload();
    await expect(thanks(page)).toHaveText('Thank you, 林美 Núñez');
    await expect(page.getByRole('main')).toContainText(
      /Menu.*\$1,160\.00.*Half in advance\..*Fiestas Lulú 🎉/,
    );
    await expect(page.getByText('Bar')).toHaveCount(0);
    await expect(page.locator('input, canvas')).toHaveCount(0);
    await button(page, 'Print').click();
    await expect(page).toHaveTitle('printed');
  }
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('button')).toHaveCount(0);
  expect((await provider.reload(proposal)).authorisation).toMatchObject({
    signerName: '林美 Núñez',
    signerEmail: SIGNER.email,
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
    'New service: Flowers',
    'No longer offered: Cake',
    'Date: was none, now March 20, 2027',
    'The terms changed',
  ]);
  await expect(notice).toContainText('The total was $1,392.00 and is now $2,088.00');
  await expect(button(page, 'Confirm and authorise')).toBeInViewport();
  await expect(page.getByText('No refunds.')).toBeVisible();
  await expect(tick(page, 'Bar')).not.toBeChecked();
  expect((await provider.reload(proposal)).authorisation).toBeNull();

  await tick(page, 'Flowers').uncheck();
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
  await expect(thanks(page)).toHaveText('Thank you, Estudio Cinco');
  await expect(total(page)).toHaveText('$1,740.00');
  await expect(page.getByText('Bar')).toBeVisible();
});

test('a proposal cancelled while open says so at signing', async ({ page, provider }) => {
  const proposal = await provider.shared();
  await page.goto(proposal.url);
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

import { expect, test } from '../support/server';
import { button, expectAccessibleAndContained, sign, thanks, tick, watchFaults } from './client';

const PHONE = { contactPhone: '+52 442 123 4567' };

test.use({ viewport: { width: 320, height: 568 } });

const eventsOf = async (provider, { id }, wanted) =>
  (await provider.get(`/proposals/${id}/events`)).items.filter(({ type }) => type === wanted);

async function chatMessage(page) {
  const href = await page.getByRole('link', { name: /^(Tell|Avisar)/ }).getAttribute('href');
  expect(href).toMatch(/^https:\/\/wa\.me\/524421234567\?/);
  return new URL(href).searchParams.get('text');
}

test('a client asks for a change with no signal and a double tap, declines, and can still sign', async ({
  page,
  context,
  server,
}) => {
  const provider = await server.signUp({ ...PHONE, nextNumber: 42 });
  const proposal = await provider.shared();
  const faults = watchFaults(page);
  const message = page.getByLabel('Message');
  const text = '<b>Bar</b> & 2 + 2 waiters? 🎉\n#less';
  await page.goto(proposal.url);
  await button(page, 'Questions or changes').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).not.toBeEmpty();
  await expect(message).toBeFocused();

  await message.fill('x'.repeat(1001));
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText(/1,?000/);
  await expect(message).toHaveValue('x'.repeat(1001));

  await page.getByRole('radio', { name: 'I would like a change' }).check();
  await message.fill(text);
  await context.setOffline(true);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('Not sent yet');
  await expectAccessibleAndContained(page);
  await context.setOffline(false);

  await page.reload();
  await button(page, 'Questions or changes').click();
  await expect(message).toHaveValue(text);
  await button(page, 'Send').dblclick();
  await expect(page.getByText(/^Sent\./)).toBeVisible();
  expect(await chatMessage(page)).toBe(`Hello. About proposal 0042: I would like a change. ${text}`);
  await expectAccessibleAndContained(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Questions or changes')).toBeFocused();

  await button(page, 'Questions or changes').click();
  await expect(message).toHaveValue('');
  await expect(page.getByLabel('Reason')).toBeHidden();
  await page.getByRole('radio', { name: 'I will not go ahead' }).check();
  await page.getByLabel('Reason').selectOption('The price');
  await button(page, 'Send').click();
  await expect(page.getByText(/^Sent\./)).toBeVisible();
  await button(page, 'Close').click();
  expect(await eventsOf(provider, proposal, 'replied')).toMatchObject([
    { kind: 'change', message: text, reason: null },
    { kind: 'decline', message: '', reason: 'price' },
  ]);

  await sign(page);
  await expect(thanks(page)).toBeVisible();
  expect(await chatMessage(page)).toMatch(/0042.*authorised for \$1,740\.00/);
  expect(faults).toEqual([]);
});

test('an expired link tells of the visit, and takes a request for a new proposal', async ({
  page,
  server,
}) => {
  const provider = await server.signUp(PHONE);
  const proposal = await provider.shared({ locale: 'es-MX' });
  const faults = watchFaults(page);
  await page.goto(proposal.url);
  await page.keyboard.press('Tab');
  await expect.poll(() => eventsOf(provider, proposal, 'opened')).toHaveLength(1);
  server.clock.advanceDays(20);
  // The open page finds out at its next report.
  await tick(page, 'Bar').uncheck();

  await page.getByLabel('Mensaje (opcional)').fill('Ahora en julio');
  await page.keyboard.press('End');
  await expect.poll(() => eventsOf(provider, proposal, 'opened_late')).toHaveLength(1);
  await expect(page.locator('body')).not.toContainText(/\$\d/, { useInnerText: true });
  await expectAccessibleAndContained(page);
  await button(page, 'Pedir una propuesta nueva').dblclick();
  await expect(page.getByText(/^Listo\./)).toBeVisible();
  expect(await chatMessage(page)).toMatch(/Quiero una propuesta nueva\. Ahora en julio$/);
  expect(await eventsOf(provider, proposal, 'replied')).toMatchObject([
    { kind: 'renew', message: 'Ahora en julio' },
  ]);
  expect(faults).toEqual([]);
});

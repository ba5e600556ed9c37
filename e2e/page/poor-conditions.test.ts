import { expect, test } from '../support/server';
import { button, sign, submit, thanks, tick, total, watchFaults } from './client';

test('a failed or stalled submit keeps everything and can be tried again', async ({
  page,
  context,
  provider,
}) => {
  const proposal = await provider.shared();
  await page.clock.install();
  await page.goto(proposal.url);
  await context.setOffline(true);
  await sign(page);
  await expect(page.getByRole('alert')).toContainText('try again');

  await context.setOffline(false);
  await page.route('**/authorise', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/authorise'), submit(page)]);
  await expect(button(page, 'Sending')).toBeDisabled();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('try again');

  await submit(page);
  await expect(thanks(page)).toBeVisible();
  expect((await provider.reload(proposal)).status).toBe('authorised');
});

test('the thanks need no further request, and the record follows when it can', async ({
  page,
  context,
  provider,
}) => {
  await page.goto((await provider.shared()).url);
  await page.route('**/authorise', async (route) => {
    const response = await route.fetch();
    await context.setOffline(true);
    await route.fulfill({ response });
  });
  await sign(page);
  await expect(thanks(page)).toBeInViewport();
  await expect(total(page)).toHaveText('$1,740.00');
  await expect(page.getByRole('link', { name: 'See what you signed' })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('What was agreed')).toBeVisible();
});

test('all works in a browser whose storage throws and that has no randomUUID', async ({ page, provider }) => {
  const proposal = await provider.shared();
  const faults = watchFaults(page);
  await page.addInitScript(() => {
    delete Crypto.prototype.randomUUID;
    for (const area of ['sessionStorage', 'localStorage'])
      Object.defineProperty(window, area, {
        get() {
          throw new DOMException('Denied', 'SecurityError');
        },
      });
  });
  await page.goto(proposal.url);
  await tick(page, 'Bar').uncheck();
  await expect(total(page)).toHaveText('$1,160.00');
  await sign(page);
  await expect(thanks(page)).toBeVisible();
  expect(await provider.reload(proposal)).toMatchObject({ status: 'authorised', openCount: 1 });
  expect(faults).toEqual([]);
});

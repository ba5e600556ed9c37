import { expect, line, test } from '../support/server';
import { button, sign, thanks, tick, total } from './client';

async function timeline(provider, proposal, type) {
  const { items } = await provider.get(`/proposals/${proposal.id}/events`);
  return items.filter((event) => event.type === type);
}

/** Opens the page with its clock stopped. The function that it gives lists the events sent so far. */
async function openStopped(page, proposal) {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(3_600_000);
  await page.addInitScript(() => {
    const send = window.fetch;
    window.sentEvents = [];
    window.fetch = (url, init) => {
      if (url.endsWith('/events')) window.sentEvents.push(...JSON.parse(init.body).events);
      return send(url, init);
    };
  });
  await page.goto(proposal.url);
  return () => page.evaluate(() => window.sentEvents);
}

test('a scanner that leaves within a second records nothing', async ({ page, provider }) => {
  const proposal = await provider.shared();
  const sent = await openStopped(page, proposal);
  await page.clock.runFor(1000);
  expect(await sent()).toEqual([]);
  await page.goto('about:blank');
  expect(await provider.reload(proposal)).toMatchObject({ status: 'sent', eventCount: 0 });
});

test('two seconds in view count as opened, and time in a hidden tab does not', async ({ page, provider }) => {
  const proposal = await provider.shared();
  const sent = await openStopped(page, proposal);
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await page.clock.runFor(10_000);
  await setVisibility('visible');
  await page.clock.runFor(1999);
  expect(await sent()).toEqual([]);
  await page.clock.runFor(1);
  await expect.poll(() => provider.reload(proposal)).toMatchObject({ status: 'viewed' });
});

test('the first touch or key counts at once, and a reload is the same session', async ({
  page,
  provider,
}) => {
  const proposal = await provider.shared();
  await openStopped(page, proposal);
  await Promise.all([page.waitForResponse('**/events'), page.touchscreen.tap(200, 100)]);
  await page.reload();
  await Promise.all([page.waitForResponse('**/events'), page.keyboard.press('Tab')]);
  expect(await timeline(provider, proposal, 'opened')).toHaveLength(1);
});

test('only the lines that stay in view are reported', async ({ page, provider }) => {
  const proposal = await provider.shared({
    lines: Array.from({ length: 40 }, (_, at) => line(`Item ${at}`, '10')),
  });
  const viewed = async () =>
    (await timeline(provider, proposal, 'line_viewed')).map((event) => event.lineName);
  await page.goto(proposal.url);
  await expect.poll(viewed).toContain('Item 0');
  await tick(page, 'Item 39').scrollIntoViewIfNeeded();
  await expect.poll(viewed).toContain('Item 39');
  expect(await viewed()).not.toContain('Item 20');
});

test('details opened twice and a run of taps are one event each', async ({ page, provider }) => {
  const proposal = await provider.shared({
    lines: [line('Menu', '10', { descriptionSnapshot: 'Three courses. '.repeat(20) })],
  });
  const sent = await openStopped(page, proposal);
  for (let tap = 0; tap < 3; tap++) await page.getByText('Details').click();
  await expect(page.getByText('Three courses')).toBeVisible();
  for (let tap = 0; tap < 5; tap++) await button(page, 'Increase Menu').click();
  await page.clock.runFor(1000);
  await expect
    .poll(async () => {
      await page.clock.runFor(1);
      return sent();
    })
    .toMatchObject([{ type: 'opened' }, { type: 'line_viewed' }, { type: 'selection_changed', quantity: 6 }]);
});

test('a choice made just before leaving still arrives', async ({ page, provider }) => {
  const proposal = await provider.shared();
  await openStopped(page, proposal);
  await tick(page, 'Bar').uncheck();
  await page.close({ runBeforeUnload: true });
  await expect
    .poll(() => timeline(provider, proposal, 'selection_changed'))
    .toMatchObject([{ change: 'removed' }]);
});

test('choices made offline arrive on reconnecting, or at the next visit', async ({
  page,
  context,
  provider,
}) => {
  const proposal = await provider.shared();
  await page.goto(proposal.url);
  await context.setOffline(true);
  await tick(page, 'Bar').uncheck();
  await context.setOffline(false);
  await expect.poll(() => provider.reload(proposal)).toMatchObject({ status: 'viewed', total: '1160.00' });

  // The browser's offline switch no longer holds for a closing tab.
  await page.evaluate(() => void (window.fetch = () => Promise.reject(new TypeError('Offline'))));
  await button(page, 'Increase Menu').click();
  await page.close();
  const nextVisit = await context.newPage();
  await nextVisit.goto(proposal.url);
  await expect(total(nextVisit)).toHaveText('$2,320.00');
  await expect.poll(() => provider.reload(proposal)).toMatchObject({ total: '2320.00' });
});

test("the provider's own look records nothing", async ({ page, provider }) => {
  const proposal = await provider.shared();
  await page.goto((await provider.post(`/proposals/${proposal.id}/owner-link`)).url);
  await Promise.all([page.waitForResponse('**/events'), tick(page, 'Bar').uncheck()]);
  expect(await provider.reload(proposal)).toMatchObject({ status: 'sent', eventCount: 0 });
});

test('a refused report does not disturb the client', async ({ page, provider }) => {
  await page.route('**/events', (route) => route.continue({ postData: '{}' }));
  await page.goto((await provider.shared()).url);
  const [reply] = await Promise.all([page.waitForResponse('**/events'), tick(page, 'Bar').uncheck()]);
  expect(reply.status()).toBe(400);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await sign(page);
  await expect(thanks(page)).toBeVisible();
});

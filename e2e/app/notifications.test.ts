import { expect, test } from '../support/app';

/** By the second poll from now, the app has acted on all that the server knows. */
async function twoPolls(app) {
  for (let poll = 0; poll < 2; poll++) await app.page.waitForRequest(/\/changes/);
}

test('only the first open is announced, and a tap on it opens the proposal', async ({
  app,
  provider,
  server,
}) => {
  const sent = await provider.shared();
  await app.openAs(provider);
  await server.visit(sent).open();
  await twoPolls(app);
  await server.visit(sent).open();
  await twoPolls(app);
  expect(await app.notifications()).toEqual(['Hacienda Norte opened your proposal']);

  await app.page.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(app.heading('Garden wedding')).toBeVisible();
});

test('a signature made while the app is closed is announced exactly once', async ({
  app,
  provider,
  server,
}) => {
  const visitor = server.visit(await provider.shared());
  await app.openAs(provider);
  await app.page.goto('about:blank');
  await visitor.open();
  await Promise.all([visitor.sign(), visitor.sign()]);

  for (const expected of [['Hacienda Norte authorised your proposal'], []]) {
    await app.reopen();
    await twoPolls(app);
    expect(await app.notifications()).toEqual(expected);
  }
});

test('news waits on the Dashboard until seen, across a restart, and its toast covers nothing', async ({
  app,
  provider,
  server,
  page,
}) => {
  const [signed, opened] = [
    await provider.shared(),
    await provider.shared({ clientName: 'Ana', title: 'Gala' }),
  ];
  await app.openAs(provider);
  await app.page.goto('about:blank');
  await server.visit(signed).sign();
  await server.visit(opened).open();
  for (let start = 0; start < 2; start++) {
    await app.reopen();
    await app.sees('1 signature · 1 opened');
  }

  await app.tap(/Ana opened your proposal/);
  await server.visit(opened).sign();
  const toast = page.getByRole('alert').filter({ hasText: '2 signatures' });
  const { y, height } = await toast.boundingBox();
  const contentEnd = await app.heading('Gala').evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element.getBoundingClientRect().bottom;
  });
  expect(contentEnd).toBeLessThanOrEqual(y);
  expect((await page.getByRole('button').last().boundingBox()).y).toBeGreaterThan(y + height);

  await app.tap('Back');
  await app.sees('1 signature');
  await app.tap('Seen');
  await expect(app.text('1 signature')).toBeHidden();
});

test('the switch in Settings silences them', async ({ app, provider, server }) => {
  const sent = await provider.shared();
  await app.openAs(provider);
  await app.openTab('Settings');
  await app.flip('Notifications');
  await expect(app.page.getByRole('switch')).not.toBeChecked();
  await server.visit(sent).sign();
  await twoPolls(app);
  expect(await app.notifications()).toEqual([]);
});

test.describe('when they are denied', () => {
  test.use({ permissions: ['clipboard-write'] });

  test('the Dashboard shows a banner, and the timeline still fills', async ({ app, provider, server }) => {
    const sent = await provider.shared();
    await app.openAs(provider);
    await app.sees(/^Notifications are off/);
    await app.tap(/^Garden wedding/);
    await server.visit(sent).open();
    await app.sees('The client opened the page');
  });
});

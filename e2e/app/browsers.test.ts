import { expect, test } from '../support/app';

test('a copy that the browser refuses is not called done', async ({ app, provider, context }) => {
  await provider.shared();
  await context.clearPermissions();
  await context.grantPermissions(['notifications']);
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Copy link');
  await app.sees(/^The link could not be copied/);
});

test('the copy starts within the tap, before the server has answered', async ({ app, provider, page }) => {
  await provider.shared();
  await page.addInitScript(() => {
    const write = navigator.clipboard.write.bind(navigator.clipboard);
    navigator.clipboard.write = (items) => (window.writing = write(items));
  });
  await page.route('**/share', async (route) => {
    await page.waitForFunction(() => 'writing' in window);
    await route.continue();
  });
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  expect(await app.copyLink()).toMatch(/\/p\/\w{32}$/);
});

test('the app asks to keep its storage, and says so where there is none', async ({ app, provider, page }) => {
  await page.addInitScript(() => {
    if (navigator.storage) navigator.storage.persist = async () => (window.askedToKeep = true);
  });
  await app.openAs(provider);
  expect(await page.evaluate(() => window.askedToKeep)).toBe(true);

  await page.addInitScript(() => delete Navigator.prototype.storage);
  await app.reopen();
  await app.sees('This browser cannot store your work');
});

test('a keyboard laid over the page, as in iOS Safari, covers no pinned button', async ({
  app,
  page,
  server,
}) => {
  const showOnly = (height, offsetTop) =>
    page.evaluate(
      (visible) => {
        for (const [name, value] of Object.entries(visible))
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        visualViewport.dispatchEvent(new Event('resize'));
      },
      { height, offsetTop },
    );
  const bottomOf = async (control) => {
    const { y, height } = await control.boundingBox();
    return y + height;
  };
  await page.goto(`${server.url}/app`);
  await app.authenticate('Sign up', 'ventas@example.com\u200b');
  await app.fill({ 'Business name': 'Estudio Cinco' });
  const save = app.button('Save and add services');

  await showOnly(400, 60);
  await expect.poll(() => bottomOf(save)).toBeLessThan(460);
  expect(await bottomOf(app.field('Business name'))).toBeLessThan((await save.boundingBox()).y);
  await showOnly(844, 0);
  await expect.poll(() => bottomOf(save)).toBeGreaterThan(800);
});

test('a first visit shows Welcome before the app has arrived, and keeps an early tap', async ({
  app,
  page,
  server,
}) => {
  let isReachable = false;
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route('**/App-*.js', (route) => (isReachable ? route.continue() : route.abort()));
  await page.goto(`${server.url}/app`);
  await expect(app.button('Sign in')).toBeInViewport({ ratio: 1 });
  await app.button('Sign up').click();
  await page.goBack();
  await app.button('Sign in').click();
  await app.button('Sign up').dblclick();
  await expect(app.button('Sign up')).toHaveAttribute('aria-busy', 'true');

  isReachable = true;
  await expect(app.heading('Sign up')).toBeVisible();
  await page.goBack();
  await expect(app.button('Sign in')).toBeInViewport({ ratio: 1 });
});

test("after a reload, Back still goes through the wizard's steps at its address", async ({
  app,
  provider,
  page,
}) => {
  await provider.draft();
  await app.openAs(provider);
  await app.tap(/^Garden wedding/);
  await app.tap('Step 3: Services');
  await app.sees('Saved');
  const address = page.url();
  await page.reload();
  await expect(app.heading('Services').first()).toBeVisible();
  for (const step of ['Project', 'Client']) {
    await page.evaluate(() => history.back());
    await expect(app.heading(step)).toBeVisible();
    await expect(page).toHaveURL(address);
  }
  await page.evaluate(() => history.back());
  await expect(app.heading('Dashboard')).toBeVisible();
});

test('a covered screen is out of reach, and shows what changed when it is back', async ({
  app,
  provider,
  page,
}) => {
  await app.openAs(provider);
  await app.openTab('Settings');
  await app.tap(/^Your brand/);
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]'))).toBeNull();
  }
  await app.tap('Back');

  await provider.shared();
  await page.waitForResponse(
    async (reply) => reply.url().includes('/changes') && (await reply.text()).includes('Garden wedding'),
  );
  await app.openTab('Dashboard');
  await expect(app.button(/^Garden wedding/)).toBeVisible();
});

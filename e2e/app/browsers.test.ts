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

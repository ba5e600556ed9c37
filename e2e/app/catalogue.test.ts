import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { CATERING, expect, onServer, stock, test } from '../support/app';

async function openCatalogue(app, provider, services = CATERING) {
  if (services.length > 0) await stock(provider, services);
  await app.openAs(provider);
  await app.openTab('Catalogue');
}
const named = (...names) => names.map((name) => ({ name }));
const rows = (app) => app.button(/\$[\d,.]+$/);

test('search covers names and descriptions, whatever the case and accents', async ({ app, provider }) => {
  await openCatalogue(app, provider);
  await app.fill({ 'Search services': 'CAFE' });
  await expect(rows(app)).toHaveText([/Three-course menu/]);
  await app.fill({ 'Search services': 'mariachi' });
  await app.sees('No service matches');
  await app.tap('Clear search');
  await expect(rows(app)).toHaveCount(4);
});

test('a swipe archives without opening the editor, and Undo or Restore brings the service back', async ({
  app,
  provider,
}) => {
  await openCatalogue(app, provider);
  async function swipeAway() {
    const { y, height } = await app.button(/^Open bar/).boundingBox();
    await app.page.mouse.move(300, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(120, y + height / 2, { steps: 6 });
    await app.page.mouse.up();
    await expect(rows(app)).toHaveCount(3);
  }
  await swipeAway();
  await app.tap('Undo');
  await expect(rows(app)).toHaveCount(4);

  await swipeAway();
  await onServer(provider, '/services').toMatchObject([{}, { archived: true }, {}, {}]);
  await app.tap(app.radio('Archived 1'));
  await app.tap('Restore Open bar');
  await app.sees('Nothing archived');
});

test('offline, services can be duplicated, reordered and deleted, and it all syncs', async ({
  app,
  provider,
}) => {
  await openCatalogue(app, provider);
  await app.goOffline();
  await app.tap(/^Open bar/);
  await app.fromMenu('More actions', 'Duplicate');
  await expect(app.field('Name')).toHaveValue('Open bar (copy)');
  await app.fill({ Name: 'Premium bar' });
  await app.tap('Save');
  await app.tap(/^Dessert table/);
  await app.fromMenu('More actions', 'Delete');
  await expect(app.sheet()).toContainText('Proposals that include it stay as they are');
  await app.tap('Delete');
  await app.sees('Service deleted');
  await app.fromMenu('More actions', 'Reorder');
  await app.tap('Move to top: Late-night tacos');
  await expect(app.button('Move up: Late-night tacos')).toBeDisabled();
  await app.tap('Move down: Three-course menu');

  await app.goOnline();
  await onServer(provider, '/services').toMatchObject(
    named('Late-night tacos', 'Open bar', 'Three-course menu', 'Premium bar'),
  );
});

test('several services can be repriced with a preview, or archived', async ({ app, provider }) => {
  await openCatalogue(app, provider);
  await app.fromMenu('More actions', 'Select several');
  await app.tickServices('Three-course menu', 'Open bar');
  await app.tap('Change prices');
  await app.fill({ Percentage: '7,5' });
  await app.sees('$485.00 → $521.38');
  await app.tap('Change 2 prices');
  await onServer(provider, '/services').toMatchObject(
    ['521.38', '279.50', '6500.00', '95.00'].map((unitPrice) => ({ unitPrice })),
  );

  await app.fromMenu('More actions', 'Select several');
  await app.tap('Select all');
  await app.tap('Archive');
  await expect(app.radio('Archived 4')).toBeVisible();
});

test('the editor reads typed prices, counts near a limit, keeps bad input and adds another', async ({
  app,
  provider,
}) => {
  await openCatalogue(app, provider, []);
  await app.tap('Add service');
  await app.fill({ Name: 'x'.repeat(81), Price: '1.400.00' });
  await app.sees('81/80');
  await app.tap('Save');
  await app.expectError('Name', 'Use at most 80 characters');
  await app.expectError('Price', /unclear/);

  for (const [typed, understood] of [
    ['349,50', '349.50'],
    ['1.250', '1,250.00'],
    ['$1,250.00', '1,250.00'],
  ]) {
    await app.fill({ Price: typed, Name: 'Taquiza' });
    await expect(app.field('Price')).toHaveValue(understood);
  }
  await app.tap(app.radio('per guest'));
  await app.tap(app.radio('With a minimum'));
  await app.fill({ 'Minimum quantity': '50' });
  await app.tap('Save and add another');
  await expect(app.field('Name')).toHaveValue('');
  await expect(app.field('Name')).toBeFocused();
  await onServer(provider, '/services').toMatchObject([
    { name: 'Taquiza', unitPrice: '1250.00', unitLabel: 'per guest', minQuantity: 50 },
  ]);
});

test("leaving the editor with unsaved changes asks first, also by the browser's Back", async ({
  app,
  provider,
}) => {
  await openCatalogue(app, provider);
  await app.tap(/^Open bar/);
  await app.fill({ Price: '999' });
  await app.page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Price')).toHaveValue('999.00');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.button(/^Open bar.*\$260\.00/)).toBeVisible();
});

test('starter services come without prices, and are added with those that the provider types', async ({
  app,
  provider,
}) => {
  await openCatalogue(app, provider, []);
  await app.tap('Start from your trade');
  await expect(app.page.getByRole('radio')).toHaveCount(9);
  await app.tap(app.radio('Music and DJs'));
  await app.tickServices('DJ, 5 hours', 'Extra hour');
  await app.fill({ 'Price of DJ, 5 hours': '4,500' });
  await app.tap('Add 2 services');
  await app.expectError('Price of Extra hour', 'Enter a price');
  await app.fill({ 'Price of Extra hour': '800' });
  await app.tap('Add 2 services');
  await onServer(provider, '/services').toMatchObject([
    { name: 'DJ, 5 hours', unitPrice: '4500.00' },
    { unitPrice: '800.00', unitLabel: 'per hour', category: 'Extras' },
  ]);
  await onServer(provider, '/templates').toMatchObject([
    { name: 'Party music', depositRate: '0.5', lines: [{ required: true }, { preselected: false }] },
  ]);
});

test('a double tap restores one service, and a second of the same name is warned of', async ({
  app,
  provider,
}) => {
  for (const name of ['Arch', 'Bar', 'Cake'])
    await provider.post('/services', { name, unitPrice: '1', archived: true });
  await openCatalogue(app, provider, []);
  await app.tap(app.radio('Archived 3'));
  await app.button('Restore Arch').click({ trial: true });
  // Time stands still, so the second tap is within the double tap however slow the machine is.
  await app.page.clock.install();
  const { x, y } = await app.button('Restore Arch').boundingBox();
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.page.mouse.click(x + 20, y + 20);
  await expect(app.radio('Archived 2')).toBeVisible();
  await app.page.mouse.click(x + 20, y + 20);
  await app.page.clock.resume();

  await app.tap('Add service');
  await app.fill({ Name: 'árch ' });
  await app.sees('You already have a service called “Arch”.');
  await app.fill({ Name: 'bar' });
  await app.sees(/^You have an archived service called “Bar”/);
  await onServer(provider, '/services').toMatchObject([false, true, true].map((archived) => ({ archived })));
});

test('after a switch to a currency without cents, editing a description leaves the price', async ({
  app,
  provider,
}) => {
  await stock(provider, [{ name: 'Taquiza', unitPrice: '349.50' }]);
  await provider.put('/provider', { currency: 'CLP' });
  await openCatalogue(app, provider, []);
  await app.tap(/^Taquiza/);
  await app.fill({ Description: 'Cinco guisos' });
  await app.tap('Save');
  await onServer(provider, '/services').toMatchObject([{ description: 'Cinco guisos', unitPrice: '349.50' }]);
});

test('categories are sections that can be renamed, joined and reordered, and services move between them', async ({
  app,
  provider,
}) => {
  const categories = ['Food', 'Drinks', 'Food', null];
  await openCatalogue(
    app,
    provider,
    CATERING.map((service, index) => ({ ...service, category: categories[index] })),
  );
  const headings = app.page.getByRole('heading', { level: 2 });
  await expect(headings).toHaveText(['Food', 'Drinks', 'No category']);
  await expect(rows(app)).toHaveText([/^Three/, /^Dessert/, /^Open bar/, /^Late/]);

  await app.fromMenu('More actions', 'Reorder');
  await app.tap('Move down: Three-course menu');
  await expect(app.button('Move down: Three-course menu')).toBeDisabled();
  await app.tap('Done');
  await expect(headings).toHaveText(['Food', 'Drinks', 'No category']);

  await app.fromMenu('Actions for No category', 'Select its services');
  await app.tickServices('Dessert table');
  await app.fromMenu('Move to category', 'New category');
  await app.tap('Save');
  await app.expectError('Category name', 'Fill in this field');
  await app.fill({ 'Category name': 'Extras' });
  await app.tap('Save');
  await expect(headings).toHaveText(['Food', 'Drinks', 'Extras']);

  await app.fromMenu('Actions for Extras', 'Reorder categories');
  await app.tap('Move to top: Extras');
  await expect(app.button('Move up: Extras')).toBeDisabled();
  await app.page.keyboard.press('Escape');
  await app.fromMenu('Actions for Food', 'Rename');
  await app.fill({ 'Category name': 'drinks' });
  await app.sees('Its services will join “Drinks”.');
  await app.tap('Save');
  await expect(headings).toHaveText(['Extras', 'Drinks']);
  await app.tap('Undo');
  await expect(headings).toHaveText(['Extras', 'Food', 'Drinks']);

  await app.fromMenu('Actions for Food', 'Rename');
  await app.fill({ 'Category name': 'Dinner' });
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({ categoryOrder: ['Extras', 'Dinner', 'Drinks'] });
  await onServer(provider, '/services').toMatchObject(
    ['Drinks', 'Extras', 'Dinner', 'Extras'].map((category) => ({ category })),
  );
});

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function givePhotos(app, control, pictures) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(control)]);
  const buffers = await Promise.all(pictures.map((each) => each.jpeg?.().toBuffer() ?? each));
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** The sizes of a service's photos, once the server has them all. */
const sizesOf = (provider, name) =>
  expect.poll(
    async () => {
      const { services, images } = await provider.get('/changes');
      const photos = services.find((service) => service.name === name).photoIds;
      return photos
        .map((id) => images.find((image) => image.id === id))
        .map((image) => image && [image.width, image.height]);
    },
    { timeout: 40_000 },
  );

const drawnPhotos = (app) => app.page.locator('img[src^="data:"]').filter({ visible: true });

test('photos added offline survive a restart, and reach the server upright and smaller', async ({
  app,
  provider,
}) => {
  await openCatalogue(app, provider);
  await app.goOffline();
  await app.tap(/^Open bar/);
  await givePhotos(app, 'Add photos', [
    picture(60, 40),
    Buffer.from('not a picture'),
    picture(2400, 1200).withMetadata({ orientation: 6 }),
    picture(30, 40),
    picture(10, 10),
  ]);
  await app.sees(/^One photo could not be read/);
  await app.sees('There was no room for one photo.');
  await app.fromMenu('Photo 2', 'Make it the first');
  await app.fromMenu('Photo 3', 'Remove');
  await app.tap('Save');
  await app.sees('Service saved');

  await app.reopen('/catalogue');
  await app.sees(/photos are saved here/);
  await expect(drawnPhotos(app)).toHaveCount(1);
  await app.goOnline();
  await sizesOf(provider, 'Open bar').toEqual([
    [1024, 2048],
    [60, 40],
  ]);

  await app.tap(/^Dessert table/);
  await givePhotos(app, 'Add photos', [picture(2400, 1200), picture(1200, 2400)]);
  await app.tap('Save');
  await sizesOf(provider, 'Dessert table').toEqual([
    [2048, 1024],
    [1024, 2048],
  ]);
});

test("many photos are dealt out with a tap each, and another phone's stay in sight offline", async ({
  app,
  provider,
}) => {
  const { id } = await provider.put(`/images/${randomUUID()}`, await picture(90, 90).png().toBuffer());
  await openCatalogue(app, provider, [{ ...CATERING[0], photoIds: [id] }, ...CATERING.slice(1)]);
  await expect(drawnPhotos(app)).toHaveCount(1);
  await app.fromMenu('More actions', 'Add photos');
  await givePhotos(app, 'Choose photos', [picture(10, 10), picture(20, 20), picture(30, 30)]);
  await app.sees('3 to go');
  await app.tap(/^Dessert table/);
  await app.tap('Undo');
  await app.sees('3 to go');
  await app.tap(/^Open bar/);
  await app.sees('2 to go');
  await app.tap('Skip');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap(/^Open bar/);
  await sizesOf(provider, 'Open bar').toEqual([
    [10, 10],
    [30, 30],
  ]);
  await sizesOf(provider, 'Dessert table').toEqual([]);

  await app.goOffline();
  await app.reopen('/catalogue');
  await expect(drawnPhotos(app)).toHaveCount(2);
});

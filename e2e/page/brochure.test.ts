import { paintOf } from '@sales-proposal/core';
import sharp from 'sharp';
import { expect, line, test } from '../support/server';
import { button, expectAccessibleAndContained, quantity, sign, tick, total, watchFaults } from './client';
import { shareTrade, uploadPhoto } from './images';
import { TRADES } from './trades';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const row = (page, name) => page.locator('[data-line]', { hasText: name });

test('one headcount moves every tied line, the ledger and the payments, through to how to pay', async ({
  page,
  context,
  server,
}) => {
  const { provider, proposal } = await shareTrade(server, TRADES.caterer);
  const faults = watchFaults(page);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  expect(await (await page.goto(proposal.url)).text()).not.toMatch(/Transfer to|99918/);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    ...['Food', 'Drinks', 'Furniture and staff', 'About Banquetes del Sol', 'Payments', 'Terms'],
    ...['Ready to go ahead?', 'Questions? Contact Banquetes del Sol'],
  ]);
  await expect(page.getByRole('link', { name: 'www.example.com/bodas' })).toHaveAttribute(
    'href',
    'https://www.example.com/bodas',
  );
  await expect(page.getByRole('spinbutton')).toHaveCount(1);
  await expect(total(page)).toHaveText('$162,690.00');

  await context.setOffline(true);
  await quantity(page, 'Guests').fill('120');
  await button(page, 'Increase Guests').tap();
  await expect(page.getByRole('status')).toHaveText('Total · MXN · 121 guests $134,197.77');
  await expect(row(page, 'Round table')).toHaveText(/1 per 10 guests\$4,550 13 × \$350$/);
  await expect(row(page, 'Late-night tacos')).toContainText('+ $11,495');
  await expect(page.getByText(/^ ?The full \$5,000\.00 is for the proposal as offered/)).toBeVisible();
  await expect(page.getByRole('definition')).toHaveText([
    ...['$109,295.00', '−$4,124.34', '$10,517.07', '$18,510.04', '$134,197.77', '$40,259.33'],
    ...['$40,259.33', '$53,679.11', '$40,259.33'],
  ]);

  await context.setOffline(false);
  await sign(page);
  await expect(page.getByRole('main')).toHaveText(
    /How to payDeposit · 30% · On signing \$40,259\.33.*Reference 0001.*Guests121.*Food.*1 per 10 guests = 13 × \$350.*April 12, 2027/s,
  );
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('999180000000012346');
  expect(await provider.reload(proposal)).toMatchObject({ clientHeadcount: 121, total: '134197.77' });
  await expectAccessibleAndContained(page);
  expect(faults).toEqual([]);
});

test('far lines follow the headcount too, and can be ticked after it', async ({ page, provider }) => {
  const lines = Array.from({ length: 30 }, (_, at) => line(`Item ${at}`, '10', { perHeads: 1 }));
  const headcount = { label: 'Guests', value: 10, min: 1, max: 99 };
  await page.goto((await provider.shared({ lines, headcount, taxRate: null })).url);
  await button(page, 'Decrease Guests').tap();
  await expect(row(page, 'Item 29')).toContainText('$90 9 × $10');
  await tick(page, 'Item 29').uncheck();
  await expect(total(page)).toHaveText('$2,610.00');
});

test('packages are cards, side by side on a desktop, and a group may be left empty', async ({
  page,
  server,
}) => {
  const { provider, proposal } = await shareTrade(server, TRADES.photographer);
  await page.setViewportSize({ width: 1280, height: 1400 });
  await page.goto(proposal.url);
  const [first, last] = [
    await row(page, 'Íntimo').boundingBox(),
    await row(page, 'Fin de semana').boundingBox(),
  ];
  expect(last.y).toBe(first.y);
  await expect(row(page, 'Recomendado').getByRole('listitem')).toHaveText([
    '10 horas',
    '600 fotos editadas',
    'Segunda fotógrafa',
  ]);

  await row(page, 'Íntimo').click();
  await expect(radio(page, 'Ninguna de estas')).toBeChecked();
  await radio(page, 'Álbum de piel').check();
  await expect(total(page)).toHaveText('$32,500.00');
  await radio(page, 'Ninguna de estas').check();
  await expect(total(page)).toHaveText('$23,300.00');
  await expect.poll(() => provider.reload(proposal)).toMatchObject({ total: '23300.00' });
});

test('photos load as they come near, and open in a viewer for touch and keyboard', async ({
  page,
  provider,
}) => {
  const photoIds = [];
  for (const color of ['red', 'green', 'blue', 'gold']) photoIds.push(await uploadPhoto(provider, color));
  await provider.put('/provider', { galleryIds: [photoIds.pop()] });
  const filler = Array.from({ length: 12 }, (_, at) => line(`Item ${at}`, '10'));
  const proposal = await provider.shared({ lines: [line('Menu', '10', { photoIds }), ...filler] });
  const isLoaded = (name) => button(page, name).evaluate(({ firstChild }) => firstChild.naturalWidth > 0);
  await page.goto(proposal.url);
  await expect.poll(() => isLoaded('Photos of Menu')).toBe(true);
  expect(await isLoaded('Photo 1 of 1')).toBe(false);

  await button(page, 'Photos of Menu').press('Enter');
  const viewer = page.getByRole('dialog', { name: 'Menu' });
  async function expectPhoto(n) {
    await expect(viewer.getByRole('img', { name: `Photo ${n} of 3` })).toBeInViewport({ ratio: 0.9 });
    await expect(viewer).toContainText(`Photo ${n} of 3`);
  }
  await expectPhoto(1);
  await expectAccessibleAndContained(page);
  await page.keyboard.press('ArrowLeft');
  await expectPhoto(3);
  await button(page, 'Next photo').tap();
  await expectPhoto(1);
  await page.keyboard.press('ArrowRight');
  await expectPhoto(2);
  const devTools = await page.context().newCDPSession(page);
  for (const x of [360, 300, 220, 120, 30])
    await devTools.send('Input.dispatchTouchEvent', {
      type: x === 360 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: 400 }],
    });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectPhoto(3);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Photos of Menu')).toBeFocused();

  await button(page, 'Photo 1 of 1').scrollIntoViewIfNeeded();
  await expect.poll(() => isLoaded('Photo 1 of 1')).toBe(true);
});

/** axe cannot judge text on a picture, so this reads the pixels behind it, and gives the lightest one. */
async function lightestBehindCoverText(page) {
  const texts = page.getByRole('banner').locator('p, h1');
  await texts.evaluateAll((all) => all.forEach(({ style }) => (style.color = 'transparent')));
  let lightest = 0;
  for (const text of await texts.all()) {
    const { channels } = await sharp(await text.screenshot()).stats();
    lightest = Math.max(lightest, ...channels.slice(0, 3).map(({ max }) => max));
  }
  return `#${lightest.toString(16).padStart(2, '0').repeat(3)}`;
}

for (const [trade, width, color, primaryColor, accentColor] of [
  ['caterer', 320, 'white', '#FFFFFF', '#FFF6C2'],
  ['photographer', 390, 'black', '#F3D9D2', '#FFFFFF'],
  ['builder', 1280, 'white', '#000000', '#101820'],
  ['caterer', 1280, 'black', '#17343A', '#000000'],
]) {
  test(`the ${trade}'s page is accessible at ${width} px, in ${primaryColor} over a ${color} cover`, async ({
    page,
    server,
  }) => {
    const { proposal } = await shareTrade(server, TRADES[trade], { color, primaryColor, accentColor });
    const faults = watchFaults(page);
    await page.setViewportSize({ width, height: 800 });
    await page.goto(proposal.url);
    await page.locator('picture img').evaluate((cover) => cover.decode());
    expect(await page.evaluate(async () => (await document.fonts.load('1em Heading')).length)).toBe(1);
    await expectAccessibleAndContained(page);
    await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(255, 255, 255)');
    expect(paintOf(await lightestBehindCoverText(page)).text).toBe('#FFFFFF');
    expect(faults).toEqual([]);
  });
}

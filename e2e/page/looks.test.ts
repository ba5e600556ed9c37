import { expect, line, test } from '../support/server';
import { button, expectAccessibleAndContained, sign, signedPdf, submit, tick, total } from './client';
import { aLogo, uploadPhoto } from './images';

const CONTACT = { contactPhone: '+52 442 123 4567', contactEmail: 'hola@example.com' };
const EVERYTHING = {
  eventDate: '2027-03-20',
  location: 'Querétaro',
  notes: 'Set-up from 14:00.',
  terms: 'Half in advance.',
  discountRate: '0.05',
  depositRate: '0.5',
  lines: [
    line('Menu', '485', { required: true, quantity: 120, unitLabel: 'per guest' }),
    line('Bar', '260', { quantity: 120, minQuantity: 50, descriptionSnapshot: 'Five hours' }),
    line('Tacos', '95', { preselected: false }),
    line('DJ', '9000', { groupName: 'Music', quantityFixed: true, descriptionSnapshot: 'With lights' }),
    line('Band', '24000', { groupName: 'Music', preselected: false }),
  ],
};

for (const [width, locale, primaryColor, accentColor] of [
  [320, 'es-MX', '#FFFFFF', '#FFFFFF'],
  [390, 'en-US', '#777777', '#FFFF00'],
  [1280, 'en-US', '#000000', '#000000'],
]) {
  test(`every state is accessible at ${width} px in ${locale}, ${accentColor} on ${primaryColor}`, async ({
    page,
    server,
  }) => {
    const provider = await server.signUp({ ...CONTACT, locale, primaryColor, accentColor });
    await provider.put('/provider/logo', await aLogo(200, 200, '#7A2E3B'));
    const proposal = await provider.shared(EVERYTHING);
    await page.setViewportSize({ width, height: 2400 });
    await page.goto(proposal.url);
    await expectAccessibleAndContained(page);

    await submit(page);
    await expect(page.getByRole('alert')).toHaveCount(3);
    await expectAccessibleAndContained(page);

    await provider.put(`/proposals/${proposal.id}`, { ...proposal, terms: 'All in advance.' });
    await sign(page);
    await expect(button(page, /^Confirm/)).toBeVisible();
    await expectAccessibleAndContained(page);

    await submit(page);
    await expect(signedPdf(page)).toBeVisible();
    await expectAccessibleAndContained(page);

    await page.goto(`${server.url}/p/unknown`);
    await expectAccessibleAndContained(page);
  });
}

test('long texts and a twelve-digit total fit 320 px, in large type too', async ({ page, server }) => {
  const unbroken = 'W'.repeat(80);
  const description = `${'m'.repeat(496)} end`;
  const provider = await server.signUp({
    businessName: unbroken,
    paymentDetails: `${unbroken} 999180000000012346`,
    contactEmail: `${'w'.repeat(60)}@example.com`,
  });
  const proposal = await provider.shared({
    title: unbroken,
    clientName: unbroken,
    location: unbroken,
    terms: unbroken,
    notes: unbroken,
    headcount: { label: 'W'.repeat(40), value: 9999, min: 1, max: 9999 },
    lines: [
      line(unbroken, '999999999.99', {
        quantity: 800,
        descriptionSnapshot: description,
        unitLabel: 'W'.repeat(40),
        groupName: unbroken,
      }),
    ],
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(proposal.url);

  for (const size of ['100%', '130%']) {
    await page.evaluate((fontSize) => Object.assign(document.documentElement.style, { fontSize }), size);
    await expect(page.getByText(description)).toBeVisible();
    const price = page.getByText('$799,999,999,992').first();
    await price.scrollIntoViewIfNeeded();
    await expect(price).toBeInViewport({ ratio: 0.99 });
    await expect(total(page)).toBeInViewport({ ratio: 0.99 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }
  await sign(page, { name: unbroken });
  await expect(signedPdf(page)).toBeVisible();
  await expectAccessibleAndContained(page);
});

test('at 320 px a stepper stands beside its price under a photo, and a double tap stays out of the page', async ({
  page,
  provider,
}) => {
  const pictured = { quantity: 120, unitLabel: 'per guest', photoIds: [await uploadPhoto(provider, '#69c')] };
  const lines = [line('Chairs', '45.50', pictured), line('Bar', '260', { ...pictured, groupName: 'Drinks' })];
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto((await provider.shared({ lines, taxRate: null })).url);
  for (const row of await page.locator('[data-line]').all()) {
    const [price, stepper] = await Promise.all(
      ['strong', '.stepper'].map((part) => row.locator(part).boundingBox()),
    );
    expect(stepper.x).toBeGreaterThan(price.x + price.width);
    expect(stepper.y).toBeLessThan(price.y + price.height);
  }

  // The tick comes to lie where the viewer's Close button will be.
  await tick(page, 'Chairs').evaluate((box) => scrollBy(0, box.getBoundingClientRect().top - 23));
  await button(page, 'Photos of Chairs').click();
  await button(page, 'Close').dblclick({ delay: 50 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(total(page)).toHaveText('$36,660.00');
});

test('the total stays in view: under the lines on a phone, beside them on a desktop', async ({
  page,
  provider,
}) => {
  await page.goto(
    (await provider.shared({ lines: Array.from({ length: 100 }, (_, at) => line(`Item ${at}`, '10')) })).url,
  );
  await tick(page, 'Item 50').uncheck();
  await expect(total(page)).toBeInViewport();
  expect((await total(page).boundingBox()).y).toBeGreaterThan(760);

  await page.setViewportSize({ width: 1280, height: 800 });
  await tick(page, 'Item 90').uncheck();
  await expect(total(page)).toBeInViewport();
  expect((await total(page).boundingBox()).x).toBeGreaterThan(780);
});

for (const [kind, width, height, color, backing] of [
  ['wide, dark', 1500, 130, '#111111', 'rgb(255, 255, 255)'],
  ['tall, white', 130, 400, '#FFFFFF', 'rgb(26, 26, 26)'],
]) {
  test(`a ${kind} logo keeps its shape, on a tile that shows it`, async ({ page, provider }) => {
    await provider.put('/provider/logo', await aLogo(width, height, color));
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto((await provider.shared()).url);
    const logo = page.getByRole('img', { name: 'Banquetes del Sol' });
    await expect(logo).toHaveCSS('background-color', backing);
    await expect(logo).toBeInViewport({ ratio: 1 });
    const stretch = await logo.evaluate(
      (image) => (image.width * image.naturalHeight) / (image.height * image.naturalWidth),
    );
    expect(stretch).toBeCloseTo(1, 1);
  });
}

test('with no logo the name stands alone, and on paper the details are open and the controls gone', async ({
  page,
  provider,
}) => {
  await page.goto((await provider.shared(EVERYTHING)).url);
  await expect(page.getByRole('banner')).toHaveText(/^Banquetes del SolProposal/);
  await expect(page.getByRole('banner').getByRole('img')).toHaveCount(0);
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(122, 46, 59)');

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(page.getByRole('heading', { level: 1 })).not.toHaveCSS('color', 'rgb(255, 255, 255)');
  expect(await page.getByRole('main').innerText()).toMatch(/Bar.*Five hours.*120 × \$260.*Total · MXN/s);
});

test('in large type the total stays on one line', async ({ page, provider }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const price of ['3550', '140250', '999999999']) {
    await page.goto((await provider.shared({ lines: [line('Menu', price)], locale: 'es-MX' })).url);
    await page.evaluate(() => (document.documentElement.style.fontSize = '130%'));
    expect(await total(page).evaluate((figure) => figure.firstElementChild.getClientRects().length)).toBe(1);
    expect(await total(page).evaluate((figure) => figure.scrollWidth - figure.clientWidth)).toBe(0);
  }
});

import { apiClient, PASSWORD } from '@sales-proposal/server/testing';
import sharp from 'sharp';
import { expect, onServer, stock, test } from '../support/app';

const patch = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
const twoColourLogo = async () =>
  patch(900, 300, '#0000')
    .composite([
      { input: await patch(450, 300, '#1F6F4A').png().toBuffer(), gravity: 'west' },
      { input: await patch(120, 200, '#D8452B').png().toBuffer(), gravity: 'east' },
    ])
    .png()
    .toBuffer();
const preview = (app) => app.page.getByRole('figure', { name: 'What your clients see' }).first();
const livePage = (app) => preview(app).frameLocator('iframe');

async function openBrand(app, provider) {
  await app.openAs(provider);
  await app.openTab('Settings');
  await app.tap(/^Your brand/);
}

async function storedLogo(provider) {
  await onServer(provider, '/provider').toMatchObject({ logoUrl: expect.any(String) });
  return sharp(await (await fetch((await provider.get('/provider')).logoUrl)).arrayBuffer());
}

test.describe('on first run', () => {
  test.use({ timezoneId: 'America/Tijuana' });

  test("only the name is needed, and the zone and language are the phone's", async ({ app, server }) => {
    await app.reopen();
    await app.authenticate('Sign up', 'ventas@example.com');
    await app.tap('Save and add services');
    await app.expectError('Business name', 'Fill in this field');
    await expect(app.field('Business name')).toBeFocused();
    await expect(app.field('Default terms')).toBeHidden();
    await expect(app.heading('Your page')).toBeHidden();

    await app.fill({ 'Business name': 'Fiestas Lulú 🎉' });
    await app.giveFile('Add logo', 'logo.png', 'image/png', await twoColourLogo());
    await app.tap("Your logo's two main colours");
    await app.reopen();
    await expect(app.button('Remove logo')).toBeVisible();
    await expect(preview(app)).toContainText('Fiestas Lulú 🎉');
    await app.tap('Save and add services');
    await app.sees('Add your first service');
    const { token } = await server.post('/auth/signin', { email: 'ventas@example.com', password: PASSWORD });
    await onServer(apiClient(server.url, token), '/provider').toMatchObject({
      businessName: 'Fiestas Lulú 🎉',
      currency: 'MXN',
      timeZone: 'America/Tijuana',
      locale: 'en-US',
    });
  });
});

test('colours come from hex, a pair, the picker or the logo, and the preview follows', async ({
  app,
  provider,
}) => {
  await openBrand(app, provider);
  const name = livePage(app).getByRole('banner').getByText('Banquetes del Sol');
  await app.fill({ Primary: 'fff', Accent: '#F80' });
  await expect(app.field('Primary')).toHaveValue('#FFFFFF');
  await expect(name).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(livePage(app).locator('.bar .button')).toHaveCSS('background-color', 'rgb(255, 136, 0)');

  await app.tap('Pink and indigo');
  await expect(name).toHaveCSS('color', 'rgb(255, 255, 255)');
  await app.tap('Pick the primary colour');
  await app.sheet().getByLabel('Hue').click();
  await app.tap('Close');
  await expect(app.field('Primary')).toHaveValue('#C2186B');
  await app.tap('Pick the primary colour');
  await app.sheet().getByLabel('Hue').click();
  await app.tap('Done');
  await expect(app.field('Primary')).toHaveValue(/^#(?!C2186B)[\dA-F]{6}$/);

  await app.giveFile('Add logo', 'logo.png', 'image/png', await twoColourLogo());
  await app.tap("Your logo's two main colours");
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({ primaryColor: '#1F6F4A', accentColor: '#D8452B' });
});

test('a logo chosen offline shows at once, uploads later with its transparency, and can be removed', async ({
  app,
  provider,
}) => {
  await openBrand(app, provider);
  await app.goOffline();
  await app.giveFile('Add logo', 'logo.png', 'image/png', await twoColourLogo());
  await expect(app.button('Remove logo')).toBeVisible();
  await app.tap('Save');
  await app.sees('Brand saved');
  await app.reopen('/brand');
  await expect(livePage(app).getByRole('img', { name: 'Logo' })).toBeVisible();

  await app.goOnline();
  const logo = await storedLogo(provider);
  expect(await logo.metadata()).toMatchObject({ width: 512, height: 171 });
  expect((await logo.stats()).isOpaque).toBe(false);
  await app.tap('Remove logo');
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({ logoUrl: null });
});

test('a sideways photo is turned upright, and a bad file leaves it in place', async ({ app, provider }) => {
  await openBrand(app, provider);
  await app.giveFile(
    'Add logo',
    'photo.jpg',
    'image/jpeg',
    await patch(1200, 800, 'navy').jpeg().withMetadata({ orientation: 6 }).toBuffer(),
  );
  for (const [name, type, bytes, message] of [
    ['notes.png', 'image/png', 'not a picture', 'Use a PNG, JPEG, WebP or GIF image'],
    ['huge.png', 'image/png', Buffer.alloc(5 * 1024 * 1024 + 1), 'The logo must be 5 MB or smaller'],
    [
      'logo.svg',
      'image/svg+xml',
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      'Use a PNG, JPEG, WebP or GIF image',
    ],
  ]) {
    await app.giveFile('Change logo', name, type, bytes);
    await app.sees(message);
  }
  await app.tap('Save');
  expect(await (await storedLogo(provider)).metadata()).toMatchObject({ width: 341, height: 512 });
});

test('changing currency asks first, converts nothing and spares old proposals', async ({ app, provider }) => {
  await Promise.all([stock(provider), provider.shared()]);
  await openBrand(app, provider);
  await app.tap(/^Currency: MXN/);
  await app.fill({ Search: 'chile' });
  await app.tap(/^CLP/);
  await expect(app.sheet()).toContainText('Catalogue prices are not converted');
  await app.tap('Switch currency');
  await app.tap('Save');

  await app.openTab('Catalogue');
  await expect(app.button(/^Dessert table.*\$6,500$/)).toBeVisible();
  await app.openTab('Dashboard');
  await expect(app.checkbox('Sent: 1, $0, $1,740.00 MXN')).toBeVisible();
});

test('bad input is told beside its field and stays, and the optional settings reach the page', async ({
  app,
  provider,
  client,
}) => {
  await openBrand(app, provider);
  await app.choose('Tax', 'Other');
  const bad = {
    Primary: 'wine',
    'Tax as a percentage': '160',
    'Phone or WhatsApp': '442 12',
    'Contact e-mail': 'hola@',
    'Default validity in days': '0',
  };
  await app.fill(bad);
  await app.tap('Save');
  for (const [name, value] of Object.entries(bad)) {
    await app.expectError(name, /^(Enter|Must)/);
    await expect(app.field(name)).toHaveValue(value);
  }

  await app.fill({
    Primary: '7a2e3b',
    'Phone or WhatsApp': '044 442 123 4567',
    'Contact e-mail': 'hola@example.com',
    'Default validity in days': '30',
    'Default terms': 'Mitad al firmar.',
  });
  await app.choose('Tax', 'None');
  await app.flip('My prices include tax');
  await app.tap(app.radio('Español'));
  await app.tap(/^Time zone/);
  await app.fill({ Search: 'cancún' });
  await app.tap('America/Cancun');
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({
    contactPhone: '+52 442 123 4567',
    defaultValidityDays: 30,
    timeZone: 'America/Cancun',
  });

  await client.goto((await provider.shared()).url);
  for (const text of ['IVA incluido', 'Mitad al firmar.', 'hola@example.com'])
    await expect(client.getByText(text).first()).toBeVisible();
});

test('the cards fill the real page as they are typed, check links and the CLABE, and are saved', async ({
  app,
  provider,
}) => {
  test.slow();
  await stock(provider);
  await openBrand(app, provider);
  const page = livePage(app);
  await expect(page.getByText('Three-course menu').first()).toBeAttached();

  await app.tap(/^Cover /);
  await app.giveFile(
    app.page.getByRole('group', { name: 'Cover photo' }).getByRole('button'),
    'cover.jpg',
    'image/jpeg',
    await patch(900, 600, 'teal').jpeg().toBuffer(),
  );
  const photo = app.page.getByRole('img', { name: /^The focal point/ });
  const { width, height } = await photo.boundingBox();
  await photo.click({ position: { x: width * 0.2, y: height * 0.7 } });
  await app.tap('Move the focal point right');
  await expect(page.locator('.cover picture img')).toHaveCSS('object-position', '30% 70%');

  await app.tap(/^Type style/);
  await app.choose('Headings', 'Classic');
  await app.tap(/^Gallery /);
  await app.giveFile(
    app.page.getByRole('group', { name: 'Gallery photos' }).getByRole('button'),
    'cake.jpg',
    'image/jpeg',
    await patch(600, 900, 'pink').jpeg().toBuffer(),
  );
  for (const card of [/^Greeting /, /^About us /, /^Links /, /^Business details /, /^How to pay /])
    await app.tap(card);
  await app.fill({
    Greeting: 'Thank you for calling.',
    'About us': 'A family kitchen.',
    'Link 1': 'example.com/bodas',
    'Legal name': 'Banquetes del Sol, S.A.',
    'Tax ID (RFC)': 'XAXX010101000',
    Address: 'Calle del Lago 12',
    'Payment instructions': 'CLABE 99918000000001234',
  });
  for (const text of ['Thank you for calling.', 'A family kitchen.', 'XAXX010101000'])
    await expect(page.getByText(text)).toBeAttached();
  await app.sees(/^A CLABE has 18 digits/);
  await app.fill({ 'Payment instructions': 'CLABE 999180000000012345' });
  await app.sees(/is not a valid CLABE/);
  await app.fill({ 'Payment instructions': 'CLABE 999180000000012346' });
  await app.sees(/checks out/);

  await app.tap(/^Country for phone numbers: Mexico/);
  await app.fill({ Search: 'spain' });
  await app.tap(/^Spain/);
  await app.tap('Add another link');
  await app.fill({ 'Link 2': '@banquetes', 'Phone or WhatsApp': '612 34 56 78' });
  await app.tap(/^Links /);
  await app.tap('Save');
  await app.expectError('Link 2', /^Enter a web address/);
  await expect(app.field('Link 2')).toBeFocused();
  await app.tap('Remove link 2');

  await provider.put('/provider', { defaultTerms: 'From the other phone' });
  await app.tap('Save');
  await onServer(provider, '/provider').toMatchObject({
    coverId: expect.any(String),
    coverFocus: { x: 0.3, y: 0.7 },
    galleryIds: [expect.any(String)],
    typeStyle: 'classic',
    defaultGreeting: 'Thank you for calling.',
    about: 'A family kitchen.',
    links: ['https://example.com/bodas'],
    legalName: 'Banquetes del Sol, S.A.',
    address: 'Calle del Lago 12',
    country: 'ES',
    contactPhone: '+34 612 34 56 78',
    paymentDetails: 'CLABE 999180000000012346',
    defaultTerms: 'From the other phone',
  });
});

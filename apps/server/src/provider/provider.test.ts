import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();

it('merges the brand by field', async () => {
  await provider.put('/provider', { accentColor: 'f80' });
  const brand = await provider.put('/provider', {
    ...(await provider.get('/provider')),
    currency: 'usd',
    id: 'ignored',
    logoUrl: 'ignored',
  });
  expect(brand).toMatchObject({
    id: provider.providerId,
    businessName: 'Banquetes del Sol',
    accentColor: '#FF8800',
    currency: 'USD',
    logoUrl: null,
  });
});

it.each([
  { businessName: ' ' },
  { businessName: 'x'.repeat(81) },
  { primaryColor: 'red;}' },
  { currency: 'ABC' },
  { taxRate: '16' },
  { taxRate: 0.16 },
  { timeZone: 'Mars/Olympus' },
  { locale: 'fr-FR' },
  { contactEmail: 'ventas@' },
  { defaultTerms: 'a\0b' },
])('refuses %j', async (change) => {
  const { status, body } = await provider.send('PUT', '/provider', change);
  expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(change)]);
});

describe('a logo', () => {
  const canvas = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
  const download = async (url) => sharp(Buffer.from(await (await fetch(url)).arrayBuffer()));
  async function upload(image) {
    const brand = await provider.put('/provider/logo', await image.toBuffer());
    return { ...brand, stored: await download(brand.logoUrl) };
  }

  it('is turned upright, resized and stripped of metadata', async () => {
    const { stored } = await upload(
      canvas(1200, 800, 'navy')
        .jpeg()
        .withMetadata({ orientation: 6, exif: { IFD0: { Make: 'A phone' } } }),
    );
    const { width, height, exif } = await stored.metadata();
    expect({ width, height, exif }).toEqual({ width: 341, height: 512, exif: undefined });
  });

  it('stays transparent, and a white one gets a dark tile', async () => {
    const { stored, logoShape } = await upload(
      canvas(800, 100, 'white').extend({ top: 100, background: '#0000' }).png(),
    );
    expect((await stored.stats()).isOpaque).toBe(false);
    expect(logoShape).toEqual({ width: 512, height: 128, backing: 'dark' });
  });

  it('keeps the colours of a CMYK JPEG', async () => {
    const { stored } = await upload(canvas(64, 64, '#B4283C').removeAlpha().toColourspace('cmyk').jpeg());
    const means = (await stored.stats()).channels.map((channel) => channel.mean);
    [0xb4, 0x28, 0x3c].forEach((expected, index) =>
      expect(Math.abs(means[index] - expected)).toBeLessThan(25),
    );
  });

  it.each([
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'Use a PNG, JPEG, WebP or GIF image',
    ],
    ['an empty file', () => Buffer.alloc(0), 415, 'Use a PNG, JPEG, WebP or GIF image'],
    ['a file over 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1), 413, 'The logo must be 5 MB or smaller'],
    [
      'too many pixels',
      () => canvas(7100, 7100, 'white').png().toBuffer(),
      413,
      'The logo must have 50 megapixels or fewer',
    ],
  ])('stays when %s is sent in its place', async (_, bytes, status, message) => {
    const { logoUrl } = await upload(canvas(16, 16, 'red').webp());
    expect(await provider.send('PUT', '/provider/logo', await bytes())).toMatchObject({
      status,
      body: { message },
    });
    expect(await provider.get('/provider')).toMatchObject({ logoUrl });
  });

  it('is gone from the server once removed', async () => {
    const { logoUrl } = await upload(canvas(16, 16, 'red').gif());
    expect(await provider.delete('/provider/logo')).toMatchObject({ logoUrl: null, logoShape: null });
    expect((await fetch(logoUrl)).status).toBe(404);
  });
});

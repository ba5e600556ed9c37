import { randomBytes, randomUUID } from 'node:crypto';
import { catalogueCsv, LIMITS } from '@sales-proposal/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { line } from '../testing';
import { LOGO } from '../testing/examples';
import { serverForFile } from '../testing/use-server';
import { linkPreviewOf, pathOf } from './store';
import { imageSweeper } from './sweep';

const server = await serverForFile();

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (provider, bytes = LOGO, id = randomUUID()) => provider.put(`/images/${id}`, bytes);
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const isServed = async ({ url }) => (await fetch(url)).ok;

it('serves a photo upright, in each size, with no trace of where it was taken', async () => {
  const taken = await canvas(3000, 2000)
    .withExif({
      IFD0: { Make: 'Pocket camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 25/1 57/1' },
    })
    .withMetadata({ orientation: 6 })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 19,25N</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(taken.toString('latin1')).toMatch(/Pocket camera[^]*GPSLatitude/);

  const image = await upload(await server.signUp(), taken);
  expect(image).toMatchObject({ width: 1365, height: 2048, url: image.sources.at(-1).url });
  const heights = [];
  for (const url of [...image.sources.map((source) => source.url), linkPreviewOf(image.url)]) {
    const file = await download(url);
    const { height, exif, xmp, iptc, orientation } = await sharp(file).metadata();
    expect([exif, xmp, iptc, orientation]).toEqual(Array(4).fill(undefined));
    expect(file.toString('latin1')).not.toMatch(/Pocket camera|GPS/);
    heights.push(height);
  }
  expect(heights).toEqual([400, 800, 1280, 2048, 1000]);
});

it('enlarges no photo, and keeps a busy one light enough for a first screen', async () => {
  const speckles = await sharp(randomBytes(200 * 133 * 3), { raw: { width: 200, height: 133, channels: 3 } })
    .resize(1280)
    .jpeg()
    .toBuffer();
  const { sources, url } = await upload(await server.signUp(), speckles);
  expect(sources.map(({ width }) => width)).toEqual([400, 800, 1280]);
  const unlimited = await sharp(speckles).webp({ quality: 76 }).toBuffer();
  expect((await download(url)).length).toBeLessThan(unlimited.length * 0.8);
});

it('answers a repeat with the first image, also when both arrive at once', async () => {
  const [provider, id] = [await server.signUp(), randomUUID()];
  const [first, second] = await Promise.all([upload(provider, LOGO, id), upload(provider, LOGO, id)]);
  const third = await upload(provider, await canvas(20, 10).png().toBuffer(), id);
  expect([second, third, await provider.get(`/images/${id}`)]).toEqual([first, first, first]);
  expect((await provider.get('/changes')).images).toEqual([first]);
});

it.each([
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'image_format',
  ],
  [
    'half a JPEG',
    async () => (await canvas(900, 900).jpeg().toBuffer()).subarray(0, 900),
    415,
    'image_format',
  ],
  [
    '71 megapixels',
    () => canvas(10_000, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    'image_too_many_pixels',
  ],
])('refuses %s, whatever type it claims', async (_, bytes, status, code) => {
  const provider = await server.signUp();
  expect(
    await provider.send('PUT', `/images/${randomUUID()}`, await bytes(), { 'content-type': 'image/jpeg' }),
  ).toMatchObject({ status, body: { code } });
});

it('refuses more once an account is full, until what it no longer uses makes room', async () => {
  const provider = await server.signUp();
  const { id } = await upload(provider);
  await provider.put('/provider', { coverId: id });
  await server.context.db
    .updateTable('images')
    .set({ byteCount: LIMITS.accountImageBytes })
    .where('id', '=', id)
    .execute();
  expect(await provider.send('PUT', `/images/${randomUUID()}`, LOGO)).toMatchObject({
    status: 413,
    body: { code: 'images_full' },
  });

  await provider.put('/provider', { coverId: null });
  server.clock.advanceDays(2);
  expect(await isServed(await upload(provider))).toBe(true);
});

describe('a logo', () => {
  it('deletes no photo when it is set or removed, not even one that served as the logo', async () => {
    const provider = await server.signUp();
    const [loose, both] = [await upload(provider), await upload(provider)];
    await provider.put('/provider', { logoId: both.id, galleryIds: [both.id] });
    await provider.put('/provider/logo', LOGO);
    await provider.delete('/provider/logo');
    expect([await isServed(loose), await isServed(both)]).toEqual([true, true]);
  });

  it('may be named before it is uploaded, and the old one shows until then', async () => {
    const [provider, logoId] = [await server.signUp(), randomUUID()];
    const { logoUrl } = await provider.put('/provider/logo', LOGO);
    expect(await provider.put('/provider', { logoId })).toMatchObject({ logoId, logoUrl });

    const { cursor } = await provider.get('/changes');
    const { url } = await provider.put(
      `/images/${logoId}?purpose=logo`,
      await canvas(40, 10).png().toBuffer(),
    );
    expect((await provider.get(`/changes?since=${cursor}`)).provider).toMatchObject({
      logoUrl: url,
      logoShape: { width: 512, height: 128, backing: 'none' },
    });
  });
});

it("gives a link's preview the cover, as soon as it arrives", async () => {
  const coverId = randomUUID();
  const provider = await server.signUp({ coverId });
  const visitor = server.visit(await provider.shared());
  expect((await visitor.page()).body).not.toContain('/i/');
  const cover = await upload(provider, LOGO, coverId);
  expect((await visitor.page()).body).toContain(linkPreviewOf(cover.url));
});

it("shows no other provider's image, even by its id", async () => {
  const theirs = await upload(await server.signUp());
  const provider = await server.signUp({ coverId: theirs.id, logoId: theirs.id });
  expect((await server.visit(await provider.shared()).page()).body).not.toContain(
    pathOf(theirs.url).slice(0, 20),
  );
});

it("reads an export's photos back in their own account, and in no other", async () => {
  const provider = await server.signUp();
  const photoIds = [(await upload(provider)).id, (await upload(provider)).id];
  const service = await provider.post('/services', { name: 'Menu', unitPrice: '10', photoIds });
  const file = Buffer.from(catalogueCsv([service], 'es-MX', 'MXN'));
  const readBy = async (reader) => (await reader.post('/price-lists/read', file)).rows[0].settings.photoIds;
  expect([await readBy(provider), await readBy(await server.signUp())]).toEqual([photoIds, undefined]);
});

it('sweeps only what nothing has used for 30 days, and takes it back if a phone sends it again', async () => {
  const provider = await server.signUp();
  const images = {};
  for (const use of ['gallery', 'service', 'shared', 'signed', 'draft', 'removedLate', 'namedLate', 'never'])
    images[use] = await upload(provider);
  const photosOf = (...uses) => ({ photoIds: uses.map((use) => images[use].id) });
  const offering = (use) => ({ lines: [line('Menu', '10', photosOf(use))] });
  await provider.put('/provider', { galleryIds: [images.gallery.id] });
  const service = await provider.post('/services', {
    ...{ name: 'Menu', unitPrice: '10' },
    ...photosOf('service', 'shared', 'signed', 'removedLate'),
  });
  await provider.shared(offering('shared'));
  await server.visit(await provider.shared(offering('signed'))).sign();
  await provider.draft(offering('draft'));

  const sweep = imageSweeper(server.context);
  async function goneAfter(days) {
    server.clock.advanceDays(days);
    await sweep();
    const served = await Promise.all(Object.values(images).map(isServed));
    return Object.keys(images).filter((_, index) => !served[index]);
  }
  expect(await goneAfter(29)).toEqual([]);
  await provider.put(`/services/${service.id}`, photosOf('service', 'namedLate'));
  expect(await goneAfter(2)).toEqual(['never']);
  expect(await goneAfter(29)).toEqual(['removedLate', 'never']);

  await upload(provider, LOGO, images.never.id);
  expect((await provider.get('/changes')).deleted).toMatchObject([
    { kind: 'image', id: images.removedLate.id },
  ]);
});

it('finds an image in use beyond the first stretch of a long catalogue', async () => {
  const provider = await server.signUp();
  const image = await upload(provider);
  const services = Array.from({ length: 450 }, (_, index) => ({ name: `Dish ${index}`, unitPrice: '1' }));
  await provider.post('/services/import', { services });
  await provider.post('/services', { name: 'Last', unitPrice: '1', photoIds: [image.id] });
  server.clock.advanceDays(31);
  await imageSweeper(server.context)();
  expect(await isServed(image)).toBe(true);
});

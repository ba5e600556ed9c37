import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { line } from '@sales-proposal/server/testing';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { hasUnsentWork } from '@/lib/proposals/editing';
import { shareProposal } from '@/lib/proposals/moves';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { defaultDatabaseDirectory } from '@/testing/expo-sqlite';
import { WAYS } from '@/testing/sync/network';
import { anImage, aService, serverWithPhones } from '@/testing/sync/setup';
import { imageSweeper } from '../../../server/src/images/sweep';
import { dropOldLargeCopies, readUploads } from './copies';
import { loadImage } from './show';
import { addImage, uploadWaiting } from './uploads';

const server = await serverWithPhones();

const idsOnServer = async (account) => (await account.get('/changes')).images.map(({ id }) => id).sort();
const BROKEN = { type: 'image/png', bytes: new Uint8Array(3) };
const brokenImage = (purpose?) => ({ ...anImage(8, purpose), files: { small: BROKEN, large: BROKEN } });
const setBrand = (phone, fields) => phone.change('provider', 'update', phone.providerId, fields);

test('a photo added offline shows at once, survives a restart, and stays out of the queue', async () => {
  const { account, phone } = await server.provider();
  const id = await addImage(phone, anImage(8));
  await phone.change('service', 'create', randomUUID(), aService({ photoIds: [id] }));
  expect(await phone.over(WAYS.offline, uploadWaiting)).toBeInstanceOf(Error);
  await phone.restart();
  expect((await loadImage(phone, id, 'small')).uri).toMatch(/^data:image\/png;base64,iVBOR/);
  expect(JSON.stringify(await phone.rows('queue'))).not.toContain('iVBOR');

  await push(phone);
  expect((await account.get('/services')).items).toMatchObject([{ photoIds: [id] }]);
  expect(await phone.read(hasUnsentWork), 'signing out must keep it').toBe(true);
  await uploadWaiting(phone);
  expect(await idsOnServer(account)).toEqual([id]);
  expect(await phone.read(hasUnsentWork)).toBe(false);
});

test('an upload that hangs delays no change', async () => {
  const { account, phone } = await server.provider();
  await addImage(phone, anImage(8));
  const [began, mayEnd] = [deferred(), deferred()];
  const uploadImage = (...request) => (
    began.resolve(),
    mayEnd.promise.then(() => phone.api.uploadImage(...request))
  );
  const uploading = uploadWaiting({ ...phone, api: { ...phone.api, uploadImage } });
  await began.promise;

  await setBrand(phone, { businessName: 'Luna' });
  await push(phone);
  await pull(phone);
  expect(await account.get('/provider')).toMatchObject({ businessName: 'Luna' });
  mayEnd.resolve();
  await uploading;
});

function deferred() {
  let resolve;
  const promise = new Promise((done) => (resolve = done));
  return { promise, resolve };
}

test("a logo reaches the other phone and stays there offline, and a portal's page is not taken for it", async () => {
  const { account, phone } = await server.provider();
  await setBrand(phone, { logoId: await addImage(phone, anImage(8, 'logo')) });
  await phone.sync();
  const second = await server.syncedPhone(account);
  const { logoId } = await second.provider();
  const show = (size) => () => loadImage(second, logoId, size);

  expect(await second.over(WAYS.portalPage, show('large'))).toBeNull();
  const shown = await show('large')();
  expect(shown.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  await second.restart();
  expect(await second.over(WAYS.offline, show('large'))).toEqual(shown);
  expect(await second.over(WAYS.offline, show('small')), 'the other size stands in').toEqual(shown);
});

test('a refused logo leaves the old one in place, and holds up no other image', async () => {
  const { account, phone } = await server.provider();
  await setBrand(phone, { logoId: await addImage(phone, anImage(8, 'logo')) });
  await phone.sync();
  const { logoUrl } = await account.get('/provider');
  const logoId = await addImage(phone, brokenImage('logo'));
  const photo = await addImage(phone, anImage(9));
  await setBrand(phone, { logoId });
  await phone.sync();

  expect(await phone.read(readUploads)).toMatchObject([{ id: logoId, refusal: { status: 415 } }]);
  expect(await account.get('/provider')).toMatchObject({ logoUrl: expect.stringContaining(logoUrl) });
  expect(await idsOnServer(account)).toContain(photo);
});

describe('sharing', () => {
  async function draftWith(photo) {
    const { account, phone } = await server.provider();
    const photoIds = [await addImage(phone, photo)];
    const { id } = await account.draft({ lines: [line('Menu', '10', { photoIds })] });
    await pull(phone);
    return { account, phone, id, photoIds };
  }

  test("first sends the proposal's photos and the brand's, and no others", async () => {
    const { account, phone, id, photoIds } = await draftWith(anImage(8));
    const [logoId, coverId, inGallery] = [
      await addImage(phone, anImage(9, 'logo')),
      await addImage(phone, anImage(10)),
      await addImage(phone, anImage(11)),
      await addImage(phone, anImage(12)),
    ];
    await setBrand(phone, { logoId, coverId, galleryIds: [inGallery] });
    await shareProposal(phone, id);
    expect(await idsOnServer(account)).toEqual([...photoIds, logoId, coverId, inGallery].sort());
  });

  test('stops if one is refused', async () => {
    const { account, phone, id } = await draftWith(brokenImage());
    await expect(shareProposal(phone, id)).rejects.toMatchObject({ body: { code: 'image_format' } });
    expect(await account.get(`/proposals/${id}`)).toMatchObject({ status: 'draft' });
  });
});

test('a restored server gets back the photo that it lost', async () => {
  const { account, phone } = await server.provider();
  const restore = server.backUp();
  const id = await addImage(phone, anImage(8));
  await phone.sync();
  await restore();
  expect(await idsOnServer(account)).toEqual([]);
  await phone.sync();
  expect(await idsOnServer(account)).toEqual([id]);
});

test('a swept photo is sent again if a waiting change uses it, and forgotten if nothing does', async () => {
  const { account, phone } = await server.provider();
  const [used, unused] = [await addImage(phone, anImage(8)), await addImage(phone, anImage(9))];
  await phone.sync();
  await setBrand(phone, { coverId: used });
  server.clock.advanceDays(31);
  await imageSweeper(server.context)();
  expect(await idsOnServer(account)).toEqual([]);

  await phone.sync();
  expect(await idsOnServer(account)).toEqual([used]);
  expect(await loadImage(phone, unused, 'small')).toBeNull();
});

test('making room drops no photo that waits, and leaves each visible offline', async () => {
  const { phone } = await server.provider();
  const sent = await addImage(phone, anImage(8));
  await phone.sync();
  const waiting = await addImage(phone, anImage(9));
  await phone.write((transaction) => dropOldLargeCopies(transaction, 0));
  const sizeOf = async (id) => (await phone.over(WAYS.offline, () => loadImage(phone, id, 'large'))).size;
  expect([await sizeOf(sent), await sizeOf(waiting)]).toEqual(['small', 'large']);
});

describe("a logo that waits in the first format's queue", () => {
  const png = Buffer.from(anImage(20).files.large.bytes).toString('base64');
  const logo = { uri: `data:image/png;base64,${png}`, shape: { width: 512, height: 20, backing: 'none' } };

  async function phoneWith(account, body, sent) {
    const databaseName = `${randomUUID()}.sqlite`;
    const file = join(defaultDatabaseDirectory, databaseName);
    copyFileSync(join(import.meta.dirname, '../database/fixtures/format-001.sqlite'), file);
    const change = { kind: 'logo', action: 'update', id: account.providerId, label: '', body };
    const database = new Sqlite(file);
    database
      .prepare("INSERT INTO queue (kind, id, key, madeAt, sent, change) VALUES ('logo', ?, 'key', ?, ?, ?)")
      .run(change.id, '2027-03-10T18:00:00.000Z', sent, JSON.stringify(change));
    database.close();
    return server.newPhone(account, { databaseName });
  }

  test.each([0, 1])('shows, and reaches the server (sent before: %d)', async (sent) => {
    const account = await server.signUp();
    if (sent) await account.put('/provider/logo', Buffer.from(png, 'base64'), { 'idempotency-key': 'key' });
    const phone = await phoneWith(account, logo, sent);
    const { logoId } = await phone.provider();
    expect(await loadImage(phone, logoId, 'large')).toMatchObject(logo);
    await phone.sync();
    expect(await account.get('/provider')).toMatchObject({ logoId, logoShape: logo.shape });
  });

  test('is still removed if that was the change', async () => {
    const account = await server.signUp();
    await account.put('/provider/logo', Buffer.from(png, 'base64'));
    const phone = await phoneWith(account, null, 0);
    expect(await phone.provider()).toMatchObject({ logoId: null });
    await phone.sync();
    expect(await account.get('/provider')).toMatchObject({ logoUrl: null });
  });
});

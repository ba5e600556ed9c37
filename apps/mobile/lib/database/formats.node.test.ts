import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { periodSpan, withFormat } from '@sales-proposal/core';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { loadImage } from '@/lib/images/show';
import { defaultDatabaseDirectory } from '@/testing/expo-sqlite';
import { serverWithPhones } from '@/testing/sync/setup';
import { openDatabase } from './database';
import { readLatestEvents } from './events';
import { readNeeds } from './needs-you';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError } from './newer-database';
import { readUnannounced } from './news';
import { listProposals } from './proposal-list';
import { saveHeld } from './held';
import { readFeedState, writeSetting } from './settings';
import { insertRows } from './sql';

const server = await serverWithPhones();
const MADE_AT = '2027-03-10T18:00:00.000Z';

/** The file is never made again: each later migration must open it as it is. */
async function openFirstFormat() {
  const databaseName = 'format-001.sqlite';
  copyFileSync(
    join(import.meta.dirname, 'fixtures', databaseName),
    join(defaultDatabaseDirectory, databaseName),
  );
  server.setTime(MADE_AT);
  const account = await server.signUp();
  return { account, phone: await server.newPhone(account, { databaseName }) };
}

test('a database of the first format opens whole', async () => {
  const { phone } = await openFirstFormat();
  expect(await phone.provider()).toMatchObject({
    businessName: 'Banquetes del Sol',
    taxLabel: 'VAT',
  });
  expect(await loadImage(phone, (await phone.provider()).logoId, 'large')).toMatchObject({
    uri: expect.stringContaining('data:image/png;base64,iVBOR'),
    shape: { width: 512, height: 8 },
  });
  expect(await phone.services()).toMatchObject([{ name: 'Photo session', unitPrice: '2800.00' }]);

  const filter = { span: periodSpan('all', MADE_AT, 'UTC'), status: null, search: '' };
  const rows = await phone.read((sql) => listProposals(sql, filter, MADE_AT, -1));
  const [sent, signed, draft] = rows.sort((a, b) => a.title.localeCompare(b.title));
  expect(rows).toMatchObject([
    { title: 'Company dinner', clientName: 'Fiestas Lulú 🎉', status: 'sent', hasUnfinishedEdit: 1 },
    { title: 'Garden wedding', status: 'authorised', total: '5800.00', syncMark: 'refused' },
    { title: 'Graduation', status: 'draft', syncMark: 'waiting' },
  ]);
  expect(await phone.entries()).toMatchObject([
    { refusal: { code: 'proposal_authorised' }, change: { body: { lines: [{ unitPrice: '6000.00' }] } } },
    { sent: true, change: { kind: 'proposal', action: 'create' } },
    { sent: false, change: { kind: 'proposal', action: 'update' } },
    { sent: false, change: { kind: 'service' } },
    { sent: false, change: { kind: 'provider' } },
    { sent: false, change: { kind: 'mark', body: { proposalId: sent.id, type: 'snoozed' } } },
  ]);
  expect(await phone.openWizard(sent.id)).toMatchObject({
    step: 1,
    offer: { title: 'Company dinner for 80' },
  });
  expect(await phone.openWizard(draft.id)).toMatchObject({ step: 2 });

  expect(await phone.proposal(signed.id)).toMatchObject({
    total: '5800.00',
    authorisation: { signerName: '林美 Núñez', totalAtSigning: '5800.00' },
  });
  expect(await phone.read((sql) => readLatestEvents(sql, signed.id, 9))).toMatchObject([
    { type: 'authorised' },
    { type: 'opened' },
  ]);
  expect(await phone.read(readUnannounced)).toMatchObject([{ proposalId: signed.id, type: 'authorised' }]);
  const followUpsOn = async (day) =>
    (await phone.read((sql) => readNeeds(sql, `${day}T18:00:00.000Z`, 9))).rows.filter(
      (row) => !row.restsUntil,
    );
  expect(await followUpsOn('2027-03-14'), 'snoozed').toEqual([]);
  expect(await followUpsOn('2027-03-15')).toMatchObject([{ id: sent.id }]);
});

test("its waiting changes are still understood by today's server", async () => {
  const { account, phone } = await openFirstFormat();
  await phone.sync();
  expect((await account.get('/proposals')).items).toMatchObject([{ title: 'Graduation' }]);
  expect(await account.get('/provider')).toMatchObject({ taxLabel: 'VAT' });
  expect((await account.get('/marks')).items).toMatchObject([{ type: 'snoozed' }]);
});

test('once opened it has the tables and indexes of a new database', async () => {
  const { account, phone } = await openFirstFormat();
  const schemaOf = async ({ rows }) => (await rows('sqlite_schema')).map(({ sql }) => sql).sort();
  expect(await schemaOf(phone)).toEqual(await schemaOf(await server.newPhone(account)));
});

function copyOfFirstFormat(name) {
  const file = join(defaultDatabaseDirectory, name);
  copyFileSync(join(import.meta.dirname, 'fixtures/format-001.sqlite'), file);
  return file;
}

test('a database newer than the app is refused, and not a byte of it changes', async () => {
  const file = copyOfFirstFormat('newer.sqlite');
  new Sqlite(file).exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`).close();
  const before = readFileSync(file);
  await expect(openDatabase('newer.sqlite', async () => {})).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('an upgrade that fails leaves the first format as it was', async () => {
  const file = copyOfFirstFormat('failing.sqlite');
  const contents = () => new Sqlite(file).prepare('SELECT sql FROM sqlite_schema').all();
  const before = contents();
  await expect(openDatabase('failing.sqlite', () => Promise.reject(new Error('Disk full')))).rejects.toThrow(
    'Disk full',
  );
  expect([contents(), new Sqlite(file).pragma('user_version', { simple: true })]).toEqual([before, 1]);
});

test('a save that an earlier release queued resets none of the fields that it did not know', async () => {
  const { account, phone } = await server.provider();
  const { id, lines } = await account.draft({
    serviceRate: '0.1',
    lines: [{ nameSnapshot: 'Menu', unitPrice: '100', section: 'Food', unitCost: '60' }],
  });
  await phone.sync();
  const body = {
    title: 'Boda',
    taxIncluded: false,
    lines: [{ id: lines[0].id, nameSnapshot: 'Menú', unitPrice: '120.00' }],
  };
  const change = {
    kind: 'proposal',
    action: 'update',
    id,
    label: '',
    body,
    base: { revision: 1, status: 'draft' },
  };
  await phone.write((transaction) =>
    insertRows(transaction, 'queue', [
      { kind: 'proposal', id, key: 'key', madeAt: phone.now(), sent: 0, change },
    ]),
  );

  const expected = {
    title: 'Boda',
    serviceRate: '0.1',
    lines: [{ unitPrice: '120.00', section: 'Food', unitCost: '60.00' }],
  };
  expect(await phone.proposal(id)).toMatchObject(expected);
  await phone.sync();
  expect(await account.get(`/proposals/${id}`)).toMatchObject(expected);
});

test('a field that the app does not know is kept for the release that will', async () => {
  const { account, phone } = await server.provider();
  const service = await account.post('/services', { name: 'Menu', unitPrice: '100' });
  await phone.write((transaction) =>
    saveHeld(transaction, 'service', [
      { id: service.id, record: withFormat({ ...service, later: 7 }), doubt: null },
    ]),
  );
  expect(await phone.services()).toEqual([service]);
  expect((await phone.rows('confirmed')).map(({ record }) => JSON.parse(record).later)).toContain(7);
});

test('an update fetches the kinds of record that the release before it passed over', async () => {
  const { account, phone } = await server.provider();
  const service = await account.post('/services', { name: 'Menu', unitPrice: '100' });
  const { cursor } = await account.get('/changes');
  await phone.write(async (transaction) =>
    writeSetting(transaction, 'feed', { ...(await readFeedState(transaction)), cursor, known: '2,proposal' }),
  );
  await phone.sync();
  expect(await phone.services()).toEqual([service]);
});

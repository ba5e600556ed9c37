import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { periodSpan } from '@sales-proposal/core';
import { expect, test } from 'vitest';
import { defaultDatabaseDirectory } from '@/testing/expo-sqlite';
import { serverWithPhones } from '@/testing/sync/setup';
import { readLatestEvents } from './events';
import { readFollowUps } from './follow-ups';
import { readUnannounced } from './news';
import { listProposals } from './proposal-list';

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
    logoUrl: expect.stringContaining('data:image/png'),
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
  ]);
  expect(await phone.openWizard(sent.id)).toMatchObject({
    step: 1,
    content: { title: 'Company dinner for 80' },
  });
  expect(await phone.openWizard(draft.id)).toMatchObject({ step: 2 });

  expect(await phone.proposal(signed.id)).toMatchObject({ authorisation: { signerName: '林美 Núñez' } });
  expect(await phone.read((sql) => readLatestEvents(sql, signed.id, 9))).toMatchObject([
    { type: 'authorised' },
    { type: 'opened' },
  ]);
  expect(await phone.read(readUnannounced)).toEqual([{ proposalId: signed.id, type: 'authorised' }]);
  const followUpsOn = (day) => phone.read((sql) => readFollowUps(sql, `${day}T18:00:00.000Z`));
  expect(await followUpsOn('2027-03-14'), 'snoozed').toEqual([]);
  expect(await followUpsOn('2027-03-15')).toMatchObject([{ id: sent.id }]);
});

test("its waiting changes are still understood by today's server", async () => {
  const { account, phone } = await openFirstFormat();
  await phone.sync();
  expect((await account.get('/proposals')).items).toMatchObject([{ title: 'Graduation' }]);
  expect(await account.get('/provider')).toMatchObject({ taxLabel: 'VAT' });
});

test('once opened it has the tables and indexes of a new database', async () => {
  const { account, phone } = await openFirstFormat();
  const schemaOf = async ({ rows }) => (await rows('sqlite_schema')).map(({ sql }) => sql).sort();
  expect(await schemaOf(phone)).toEqual(await schemaOf(await server.newPhone(account)));
});

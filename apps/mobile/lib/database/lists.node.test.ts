import { fromFlat, periodSpan } from '@sales-proposal/core';
import { aLine } from '@sales-proposal/core/testing';
import { expect, test } from 'vitest';
import { deleteDraft } from '@/lib/proposals/moves';
import { serverWithPhones } from '@/testing/sync/setup';
import { readHolder } from './agenda';
import { readFunnel, readServiceOutcomes, readTally } from './figures';
import { latestPerClient, listProposals } from './proposal-list';

const server = await serverWithPhones();
const NOW = '2027-03-20T18:00:00.000Z';
const span = periodSpan('all', NOW, 'UTC');
const titles = (rows) => rows.map(({ title }) => title);

test('changes that are still waiting count as the server will count them', async () => {
  const { account, phone } = await server.provider();
  const [deleted, repriced] = [await account.draft(), await account.shared()];
  await phone.sync();
  await deleteDraft(phone, fromFlat(deleted));
  await phone.edit(repriced.id, { discountRate: '0.1' });
  await phone.draft({ currency: 'CLP', taxRate: '0.19', lines: [aLine({ unitPrice: '45990' })] });

  const offline = await phone.read((sql) => readTally(sql, span, phone.now(), 'MXN'));
  expect(offline.statuses.sent.total).toBe('1566.00');
  expect(offline.otherCurrencies).toMatchObject([{ statuses: { draft: { total: '54728' } } }]);
  await phone.sync();
  expect(await account.get('/dashboard')).toEqual(offline);
});

test('lists put the latest activity first, and search ignores accents', async () => {
  server.clock.tickFrom(Date.parse(NOW));
  const { account, phone } = await server.provider();
  const opened = await account.shared({ title: 'Boda', clientName: 'Núñez' });
  await account.draft({ title: 'Bautizo', clientName: 'Nunez' });
  const other = await account.draft({ title: '100% café', clientName: 'Lulú', clientCompany: 'Peña' });
  await server.visit(opened).open();
  await phone.sync();

  const found = async (search) =>
    titles(await phone.read((sql) => listProposals(sql, { span, status: null, search }, NOW, -1)));
  expect(await found('')).toEqual(['Boda', '100% café', 'Bautizo']);
  expect(await found('NUÑEZ')).toEqual(['Boda', 'Bautizo']);
  expect(await found('pena cafe')).toEqual(['100% café']);
  expect(await phone.read((sql) => latestPerClient(sql, '', '', 4))).toEqual([opened.id, other.id]);
});

test('a search finds the people who have that name, and no others', async () => {
  const { account, phone } = await server.provider();
  for (const clientName of [
    'Andrés Ruiz',
    'Luis-Andres',
    'Alejandra',
    'Andrea',
    'André',
    "O'Brien",
    'D’Angelo',
  ])
    await account.draft({ clientName });
  await phone.sync();

  const found = async (search) =>
    (await phone.read((sql) => listProposals(sql, { span, status: null, search }, NOW, -1)))
      .map((row) => row.clientName)
      .sort();
  expect(await found('Andrés')).toEqual(['Andrés Ruiz', 'Luis-Andres']);
  expect(await found('andr')).toEqual(['Andrea', 'André', 'Andrés Ruiz', 'Luis-Andres']);
  expect(await found('O’Brien')).toEqual(["O'Brien"]);
  expect(await found("d'angelo")).toEqual(['D’Angelo']);
});

test('a number finds its deal once, at its latest version, with or without zeros', async () => {
  const { account, phone } = await server.provider();
  await account.put('/provider', { nextNumber: 42 });
  const [first] = [await account.shared(), await account.shared()];
  const revision = await account.post('/proposals', { replaces: first.id });
  await account.post(`/proposals/${revision.id}/share`);
  await phone.sync();

  for (const search of ['42', '0042', '#42', '0042 v2'])
    expect(
      await phone.read((sql) => listProposals(sql, { span, status: null, search }, NOW, -1)),
    ).toMatchObject([{ id: revision.id, number: 42, version: 2 }]);
});

test('a day is held by a signed deal before an open one, and never by the deal itself', async () => {
  const { account, phone } = await server.provider();
  const eventDate = '2099-06-12';
  const [open, signed] = [await account.shared({ eventDate }), await account.shared({ eventDate })];
  const draft = await account.draft({ eventDate });
  await server.visit(signed).sign();
  await phone.sync();

  await phone.read(async (sql) => {
    const holder = (day, own) => readHolder(sql, day, own.id, phone.now());
    expect(await holder(eventDate, draft)).toMatchObject({ id: signed.id, booking: 'signed' });
    expect(await holder(eventDate, signed)).toMatchObject({ id: open.id, booking: 'open' });
    expect(await holder('2099-06-13', draft)).toBeNull();
    const rows = await listProposals(sql, { span, status: null, search: '' }, phone.now(), -1);
    expect(rows.filter((row) => row.isDateTaken)).toMatchObject([{ id: open.id }]);
  });
});

test('a proposal stays sent in its month when it is signed in the next', async () => {
  server.setTime('2027-02-25T18:00:00.000Z');
  const { account, phone } = await server.provider();
  const [signed] = [await account.shared(), await account.shared()];
  server.setTime('2027-03-02T18:00:00.000Z');
  await server.visit(signed).sign();
  await phone.sync();

  const february = periodSpan('lastMonth', phone.now(), 'UTC');
  const sent = { sentCount: 2, signedCount: 1, acceptanceRate: 0.5 };
  expect(await account.get('/dashboard?period=lastMonth')).toMatchObject(sent);
  expect(await account.get('/dashboard?period=thisMonth')).toMatchObject({
    sentCount: 0,
    acceptanceRate: null,
    statuses: { authorised: { count: 1 } },
  });
  await phone.read(async (sql) => {
    expect(await readTally(sql, february, phone.now(), 'MXN')).toMatchObject(sent);
    expect(await readFunnel(sql, february)).toEqual({ sent: 2, viewed: 1, authorised: 1 });
    expect(await readServiceOutcomes(sql, february)).toMatchObject([{ offered: 2 }, { offered: 2 }]);
  });
});

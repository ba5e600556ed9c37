import { DAY_MS } from '@sales-proposal/core';
import { describe, expect, test, vi } from 'vitest';
import { WAYS } from '@/testing/sync/network';
import { serverWithPhones } from '@/testing/sync/setup';
import { pull } from './pull';

const server = await serverWithPhones();

const importServices = (account, count) =>
  account.post('/services/import', {
    services: Array.from({ length: count }, (_, index) => ({ name: `Service ${index}`, unitPrice: '10' })),
  });

/** Reads one page of the feed, and then loses the connection. */
const pullOnePage = (phone) =>
  phone.over((deliver) => {
    phone.network.way = WAYS.offline;
    return deliver();
  }, pull);

test('a first sync is paged, reports its progress, and carries on after a restart', async () => {
  const account = await server.signUp();
  await importServices(account, 600);
  const phone = await server.newPhone(account);
  await pullOnePage(phone);
  expect(await phone.services()).toHaveLength(250);

  await phone.restart();
  const onProgress = vi.fn();
  await pull(phone, onProgress);
  expect(onProgress.mock.calls).toEqual([[{ done: 250, total: 350 }]]);
  expect(await phone.services()).toHaveLength(600);
});

test('a first sync brings the newest proposals with its first page, and announces none of them', async () => {
  const account = await server.signUp();
  await importServices(account, 300);
  const newest = await account.shared();
  await server.visit(newest).sign();
  const phone = await server.newPhone(account);
  await pullOnePage(phone);
  expect(await phone.rows('summaries')).toMatchObject([{ id: newest.id, stage: 'authorised' }]);

  await phone.sync();
  expect(await phone.proposals()).toEqual([await account.reload(newest)]);
  expect(await phone.rows('news')).toMatchObject([{ announced: 1 }]);
  expect(phone.network.delivered.map(({ method }) => method)).not.toContain('POST');
});

test('an idle poll is one request and no write', async () => {
  server.setTime('2027-03-20T12:00:00Z');
  const { phone } = await server.provider();
  phone.network.delivered.length = 0;
  const write = vi.spyOn(phone, 'write');
  await phone.sync();
  expect(phone.network.delivered).toHaveLength(1);
  expect(write).not.toHaveBeenCalled();
});

test.each(['portalPage', 'portalBlank', 'portalJson'])('%s is not taken for the feed', async (way) => {
  server.setTime('2027-03-20T12:00:00Z');
  const { phone } = await server.provider();
  expect(await phone.over(WAYS[way], pull)).toMatchObject({ status: null });
  expect(phone.now()).toBe('2027-03-20T12:00:00.000Z');
});

test("a phone whose clock is a year ahead expires proposals by the server's, also offline", async () => {
  const lastSecond = Date.parse('2027-03-21T05:59:59Z');
  server.clock.stopAt(lastSecond);
  vi.setSystemTime(lastSecond + 365 * DAY_MS);
  const account = await server.signUp();
  const { id } = await account.shared({ validUntil: '2027-03-20' });
  const phone = await server.syncedPhone(account);
  await phone.restart();
  expect(await phone.proposal(id)).toMatchObject({ status: 'sent' });
  vi.setSystemTime(Date.now() + 1000);
  expect(await phone.proposal(id)).toMatchObject({ status: 'expired' });
});

describe('after a backup is restored', () => {
  test('phones sync afresh, even if the counter has caught up, and still send what waits', async () => {
    const { account, phone } = await server.provider();
    const old = await account.draft({ title: 'In the backup' });
    const restore = server.backUp();
    await account.put(`/proposals/${old.id}`, { ...old, title: 'Edited after it' });
    await account.draft({ title: 'Made after it' });
    await phone.sync();
    await phone.draft({ title: 'Waiting' });

    await restore();
    for (const title of ['New 1', 'New 2']) await account.draft({ title });
    await phone.sync();
    const titles = (await phone.rows('summaries')).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Edited after it', 'Made after it', 'New 1', 'New 2', 'Waiting']);
  });

  test('records stay in sight, and can be edited, while the fresh sync is cut off', async () => {
    const { account, phone } = await server.provider();
    await importServices(account, 300);
    const draft = await account.draft();
    await phone.sync();
    const wizard = await phone.openWizard(draft.id);
    const restore = server.backUp();
    await account.draft();
    await phone.sync();
    await restore();
    await pullOnePage(phone);
    expect(await phone.services()).toHaveLength(300);

    await wizard.type({ title: 'Beach wedding' });
    await phone.sync();
    expect(await account.reload(draft)).toMatchObject({ title: 'Beach wedding' });
  });
});

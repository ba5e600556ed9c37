import { randomUUID } from 'node:crypto';
import { fromFlat } from '@sales-proposal/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { deleteDraft } from '@/lib/proposals/moves';
import { WAYS } from '@/testing/sync/network';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { pull } from './pull';
import { push, retryStuck } from './push';
import { discardRefused } from './refused';

const server = await serverWithPhones();

const blocking =
  (way) =>
  (deliver, { sent }) =>
    sent.includes('DROP TABLE') ? WAYS[way](deliver) : deliver();

async function keepTrying(phone, way) {
  for (let tries = 0; tries < 8; tries++) await phone.over(blocking(way));
}

/** Gives a function that moves on the clock by which the sync waits. */
function controlTime() {
  let now = performance.now();
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  return (ms) => void (now += ms);
}

describe('a write that keeps failing while others get through', () => {
  async function stuckDraft(way = 'proxyFails') {
    const { account, phone } = await server.provider();
    const id = await phone.draft({ title: 'DROP TABLE party' });
    await phone.draft({ title: 'Fine' });
    await keepTrying(phone, way);
    const titles = async () => (await account.get('/proposals')).items.map(({ title }) => title).sort();
    return { phone, id, titles };
  }

  test.each(['proxyFails', 'portalForbids', 'proxyLimits', 'offline'])(
    'with %s holds up nothing, stays in sight, and can be discarded',
    async (way) => {
      const { phone, id, titles } = await stuckDraft(way);
      expect(await titles()).toEqual(['Fine']);
      expect(await phone.proposal(id)).toMatchObject({ title: 'DROP TABLE party' });
      const [entry] = await phone.entries();
      expect(entry.refusal.code).toBe('keeps_failing');
      await phone.write((transaction) => discardRefused(transaction, entry));
      expect([await phone.proposal(id), await phone.entries()]).toEqual([undefined, []]);
    },
  );

  test('can be mended by an edit', async () => {
    const { phone, id, titles } = await stuckDraft();
    await phone.edit(id, { title: 'Party' });
    await phone.over(blocking('proxyFails'));
    expect(await titles()).toEqual(['Fine', 'Party']);
  });

  test('is tried again by itself', async () => {
    const wait = controlTime();
    const { phone, titles } = await stuckDraft();
    wait(60_000);
    await phone.sync();
    expect(await titles()).toEqual(['DROP TABLE party', 'Fine']);
  });

  test('is no failure if only its replies were spoilt', async () => {
    const { phone, titles } = await stuckDraft('replyReplaced');
    expect([await titles(), await phone.entries()]).toEqual([['DROP TABLE party', 'Fine'], []]);
  });

  test('is found among edits that go together', async () => {
    const { account, phone } = await server.provider();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of ids) await account.post('/services', aService({ id }));
    await phone.sync();
    for (const [index, name] of ['A', 'DROP TABLE', 'C'].entries())
      await phone.change('service', 'update', ids[index], { name });
    await keepTrying(phone, 'portalForbids');
    expect((await account.get('/services')).items.map(({ name }) => name).sort()).toEqual([
      'A',
      'C',
      'Photo session',
    ]);
  });
});

test.each(['before', 'after'])(
  'a deletion outlasts text typed %s it gets stuck, which is kept too',
  async (when) => {
    const { account, phone } = await server.provider();
    const draft = await account.draft();
    await phone.sync();
    const wizard = await phone.openWizard(draft.id);
    await deleteDraft(phone, fromFlat(draft));
    if (when === 'before') await wizard.type({ title: 'Party' });
    for (let tries = 0; tries < 3; tries++)
      await phone.over((deliver, { method }) => (method === 'DELETE' ? WAYS.proxyFails() : deliver()));
    if (when === 'after') await wizard.type({ title: 'Party' });
    await phone.sync();
    await retryStuck(phone);
    await phone.sync();
    expect((await account.get('/proposals')).items).toMatchObject([
      { title: 'Party', duplicateOf: draft.id },
    ]);
  },
);

describe('a creation that arrived, was lost by a restore, got stuck, and was sent back by another phone', () => {
  async function stuckCreation(create) {
    const { account, phone } = await server.provider();
    const restore = server.backUp();
    const id = await create(phone);
    await phone.over(WAYS.replyLost);
    const other = await server.syncedPhone(account);
    await restore();
    await keepTrying(phone, 'proxyFails');
    await other.sync();
    return { account, phone, id };
  }
  const draft = (phone) => phone.draft({ title: 'DROP TABLE party' });
  async function service(phone) {
    const id = randomUUID();
    await phone.change('service', 'create', id, aService({ name: 'DROP TABLE' }));
    return id;
  }

  test('keeps what was typed into a draft since', async () => {
    const { account, phone, id } = await stuckCreation(draft);
    await phone.edit(id, { title: 'Party' });
    await phone.sync();
    expect(await account.reload({ id })).toMatchObject({ title: 'Party' });
  });

  test('keeps what was typed into a service since', async () => {
    const { account, phone, id } = await stuckCreation(service);
    await phone.change('service', 'update', id, { name: 'Table' });
    await phone.sync();
    expect(await account.get(`/services/${id}`)).toMatchObject({ name: 'Table' });
  });

  test('is deleted if the provider deleted it since', async () => {
    const { account, phone, id } = await stuckCreation(service);
    await phone.change('service', 'delete', id);
    await phone.sync();
    expect([(await account.get('/services')).items, await phone.services()]).toEqual([[], []]);
  });
});

test('a price change on 2,000 services takes few requests, and a signature does not wait behind it', async () => {
  const { account, phone } = await server.provider();
  const proposal = await account.shared();
  const services = Array.from({ length: 2000 }, (_, index) => ({
    name: `Service ${index}`,
    unitPrice: '10',
  }));
  await account.post('/services/import', { services });
  await phone.sync();
  const ids = (await phone.services()).map(({ id }) => id);
  await phone.queue(
    ids.map((id) => ({ kind: 'service', action: 'update', id, label: '', body: { unitPrice: '11.00' } })),
  );
  await account.put(`/services/${ids[7]}`, { unitPrice: '12' });
  await server.visit(proposal).sign();

  const wait = controlTime();
  const waitingWhenSigned = [];
  phone.network.delivered.length = 0;
  phone.network.way = (deliver) => deliver().finally(() => wait(1000));
  await push(phone, undefined, async () => {
    await pull(phone);
    if ((await phone.proposal(proposal.id)).authorisedAt)
      waitingWhenSigned.push((await phone.rows('queue')).length);
  });

  expect(waitingWhenSigned[0]).toBeGreaterThan(1500);
  expect(phone.network.delivered.filter(({ method }) => method !== 'GET').length).toBeLessThan(25);
  expect((await phone.services()).filter(({ unitPrice }) => unitPrice === '11.00')).toHaveLength(1999);
  expect(await phone.entries()).toMatchObject([
    { refusal: { code: 'field_conflict' }, change: { id: ids[7] } },
  ]);
});

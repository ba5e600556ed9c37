import { fromFlat } from '@sales-proposal/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ApiError } from '@/lib/api/api-error';
import { deleteDraft } from '@/lib/proposals/moves';
import { WAYS } from '@/testing/sync/network';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { pull } from './pull';
import { push } from './push';

const server = await serverWithPhones();
const writesOf = (phone) => phone.network.delivered.filter(({ method }) => method !== 'GET');

describe('merging', () => {
  test('unsent saves merge into one write', async () => {
    const { phone } = await server.provider();
    const wizard = await phone.openWizard();
    for (const title of ['G', 'Gar', 'Garden']) await wizard.type({ title });
    await phone.sync();
    expect(writesOf(phone)).toMatchObject([
      { method: 'POST', reply: { id: wizard.id, title: 'Garden', revision: 1 } },
    ]);
  });

  test('a draft deleted before it was sent never reaches the server', async () => {
    const { phone } = await server.provider();
    await deleteDraft(phone, await phone.proposal(await phone.draft({ title: 'Slip' })));
    await phone.sync();
    expect(writesOf(phone)).toEqual([]);
  });

  test('a sent entry is never merged into, and the next takes the acknowledged revision', async () => {
    const { account, phone } = await server.provider();
    const draft = await account.draft();
    await phone.sync();
    const wizard = await phone.openWizard(draft.id);
    await wizard.type({ title: 'First' });
    await phone.over(WAYS.replyLost);
    const [sent] = await phone.entries();

    await wizard.type({ title: 'Second' });
    expect(await phone.entries()).toMatchObject([sent, { change: { body: { title: 'Second' } } }]);
    await phone.sync();
    expect(await phone.proposals()).toMatchObject([{ title: 'Second', revision: 3 }]);
  });

  test('what is typed while a request is in flight stays in sight and follows it', async () => {
    const { phone } = await server.provider();
    const wizard = await phone.openWizard();
    await wizard.type({ title: 'Garden' });
    await phone.over(async (deliver) => {
      await wizard.type({ title: 'Garden wedding' });
      phone.network.way = WAYS.offline;
      return deliver();
    });
    expect(await phone.proposals()).toMatchObject([{ title: 'Garden wedding' }]);
    await phone.sync();
    expect(await phone.proposals()).toMatchObject([{ title: 'Garden wedding', revision: 2 }]);
  });
});

describe('replaying', () => {
  test('the queue replays in order', async () => {
    const { phone } = await server.provider();
    await phone.change('service', 'create', randomUUID(), aService());
    await phone.draft({ title: 'Garden wedding' });
    await phone.change('provider', 'update', phone.providerId, { businessName: 'Fiestas Lulú 🎉' });
    await phone.sync();
    expect(writesOf(phone).map(({ path }) => path)).toEqual(['/services', '/proposals', '/provider']);
    expect(await phone.provider()).toMatchObject({ businessName: 'Fiestas Lulú 🎉' });
  });

  const failures = Object.keys(WAYS).filter((way) => way !== 'online');

  test.each(failures)('a create stays through %s, however often, and makes one record', async (way) => {
    const { account, phone } = await server.provider();
    const id = await phone.draft({ title: 'Garden wedding' });
    const [{ key }] = await phone.entries();
    for (let tries = 0; tries < 5; tries++) expect(await phone.over(WAYS[way])).toBeInstanceOf(ApiError);
    expect(await phone.entries()).toMatchObject([{ key, refusal: null }]);

    await phone.sync();
    expect((await account.get('/proposals')).items).toMatchObject([{ id, revision: 1 }]);
    expect(await phone.entries()).toEqual([]);
  });

  test.each(failures)('a deletion stays through %s', async (way) => {
    const { account, phone } = await server.provider();
    await deleteDraft(phone, fromFlat(await account.draft()));
    await phone.over(WAYS[way]);
    expect(await phone.entries()).toMatchObject([{ refusal: null }]);
  });

  test('the first reply, repeated, does not bring back what was deleted since', async () => {
    const { account, phone } = await server.provider();
    const id = await phone.draft({ title: 'Garden wedding' });
    await phone.over(WAYS.replyLost);
    await account.delete(`/proposals/${id}`);
    await pull(phone);
    expect(await phone.proposals()).toEqual([]);

    const { id: serviceId } = await account.post('/services', aService());
    await phone.change('service', 'update', serviceId, { archived: true });
    await phone.over(WAYS.replyLost);
    await account.delete(`/services/${serviceId}`);
    await pull(phone);
    await push(phone);
    expect([await phone.proposals(), await phone.services(), await phone.entries()]).toEqual([[], [], []]);
  });

  test('the first reply, repeated, does not hide a signature', async () => {
    const { account, phone } = await server.provider();
    const proposal = await account.shared();
    await phone.sync();
    await phone.edit(proposal.id, { title: 'Beach wedding' });
    await phone.over(WAYS.replyLost);
    await server.visit(await account.reload(proposal)).sign();
    await pull(phone);
    await push(phone);
    expect(await phone.proposal(proposal.id)).toMatchObject({ status: 'authorised', title: 'Beach wedding' });
  });
});

import { fromFlat } from '@sales-proposal/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { cancelProposal, deleteDraft } from '@/lib/proposals/moves';
import { aService, serverWithPhones } from '@/testing/sync/setup';

const server = await serverWithPhones();

describe('a deletion wins', () => {
  test('over a wizard that is open on another phone, whose work shows as refused', async () => {
    const { account, phone } = await server.provider();
    const wizard = await phone.openWizard();
    await wizard.type({ title: 'Garden' });
    await phone.sync();
    await account.delete(`/proposals/${wizard.id}`);
    await phone.sync();

    for (const title of ['Garden wed', 'Garden wedding']) {
      await wizard.type({ title });
      expect(await phone.proposals()).toEqual([]);
      await phone.sync();
      expect(await phone.entries()).toMatchObject([
        { refusal: { code: 'deleted' }, change: { body: { title } } },
      ]);
    }
  });

  test('over a later write on the same phone', async () => {
    const { account, phone } = await server.provider();
    const { id } = await account.post('/services', aService());
    await phone.change('service', 'delete', id);
    await phone.change('service', 'update', id, { archived: false });
    await phone.sync();
    expect((await account.get('/services')).items).toEqual([]);
    expect(await phone.entries()).toMatchObject([{ refusal: { code: 'deleted' } }]);
  });

  test('and deleting what is already gone is no refusal', async () => {
    const { phone } = await server.provider();
    await phone.change('service', 'delete', randomUUID());
    await phone.sync();
    expect(await phone.entries()).toEqual([]);
  });

  test('but leaves a refused edit that the cancelled draft no longer showed', async () => {
    const { account, phone } = await server.provider();
    const { id } = await account.draft();
    await phone.sync();
    await phone.edit(id, { title: 'x'.repeat(121), notes: 'An afternoon of notes' });
    await cancelProposal(phone, id);
    await deleteDraft(phone, await phone.proposal(id));
    await phone.sync();
    expect(await phone.proposals()).toEqual([]);

    await phone.edit(id, { title: 'Short' });
    await phone.sync();
    expect(await phone.entries()).toMatchObject([
      { refusal: { code: 'deleted' }, change: { body: { title: 'Short', notes: 'An afternoon of notes' } } },
    ]);
  });

  test('except over a share: the proposal returns, and the deletion shows as refused', async () => {
    const { account, phone } = await server.provider();
    await deleteDraft(phone, fromFlat(await account.shared()));
    await phone.sync();
    expect(await phone.proposals()).toMatchObject([{ status: 'sent' }]);
    expect(await phone.entries()).toMatchObject([{ refusal: { code: 'proposal_shared' } }]);
  });
});

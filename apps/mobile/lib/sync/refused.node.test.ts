import { fromFlat } from '@sales-proposal/core';
import { line } from '@sales-proposal/server/testing';
import { describe, expect, test } from 'vitest';
import { readListed } from '@/lib/database/proposal-list';
import { deleteDraft } from '@/lib/proposals/moves';
import { extendProposal } from '@/lib/proposals/next-version';
import { findRivals, settleRivals } from '@/lib/proposals/rivals';
import { WAYS } from '@/testing/sync/network';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { pull } from './pull';
import { push } from './push';
import { discardRefused, keepAsNewDraft } from './refused';

const server = await serverWithPhones();
const TOO_LONG = 'x'.repeat(121);

describe('a write that an edit can mend', () => {
  test('does not block the next, and is kept and flagged with its reason', async () => {
    const { account, phone } = await server.provider();
    const [bad, good] = [await phone.draft({ title: TOO_LONG }), await phone.draft({ title: 'Fine' })];
    await phone.sync();
    expect((await account.get('/proposals')).items).toMatchObject([{ id: good }]);
    expect(await phone.entries()).toMatchObject([
      { refusal: { status: 400, fields: { title: expect.any(String) } } },
    ]);
    expect(await phone.read((sql) => readListed(sql, bad, phone.now()))).toMatchObject({
      title: TOO_LONG,
      syncMark: 'refused',
    });
  });

  test('syncs once it is fixed, and a late discard leaves the fix alone', async () => {
    const { account, phone } = await server.provider();
    const id = await phone.draft({ title: TOO_LONG, notes: 'An afternoon of notes' });
    await phone.sync();
    const [refused] = await phone.entries();
    await phone.edit(id, { title: 'Short' });
    await phone.write((transaction) => discardRefused(transaction, refused));
    await phone.sync();
    expect(await account.reload({ id })).toMatchObject({ title: 'Short', notes: 'An afternoon of notes' });
  });

  test("gives way to the server's record when it is discarded", async () => {
    const { account, phone } = await server.provider();
    const service = await account.post('/services', aService());
    await phone.change('service', 'update', service.id, { name: TOO_LONG });
    await phone.sync();
    const [refused] = await phone.entries();
    await phone.write((transaction) => discardRefused(transaction, refused));
    expect(await phone.services()).toEqual([service]);
  });
});

describe('a write that came too late', () => {
  test('repriced after signing: the signed total stays, and the edit can be kept as a draft', async () => {
    const { account, phone } = await server.provider();
    const proposal = await account.shared({ lines: [line('Menu', '5000')] });
    await phone.sync();
    const wizard = await phone.openWizard(proposal.id);
    await wizard.finish({ lines: [{ ...wizard.offer.lines[0], unitPrice: '6000.00' }] });
    await server.visit(proposal).sign();

    await pull(phone);
    expect(await phone.proposal(proposal.id)).toMatchObject({ status: 'authorised', total: '5800.00' });
    await push(phone);
    const [refused] = await phone.entries();
    expect(refused.refusal.code).toBe('proposal_authorised');

    const keep = () => phone.write((transaction) => keepAsNewDraft(transaction, refused));
    const [id, second] = await Promise.all([keep(), keep()]);
    await phone.sync();
    expect(second).toBeUndefined();
    expect(await account.reload({ id })).toMatchObject({ status: 'draft', total: '6960.00' });
    expect(await account.reload(proposal)).toMatchObject({ status: 'authorised', total: '5800.00' });
  });

  async function refusedBeforeThePhoneKnowsWhy() {
    const { account, phone } = await server.provider();
    const draft = await account.draft();
    await phone.sync();
    await phone.edit(draft.id, { notes: 'An afternoon of notes' });
    await account.post(`/proposals/${draft.id}/cancel`);
    await push(phone);
    return { phone, draft };
  }

  test('is not overwritten by a further edit', async () => {
    const { phone, draft } = await refusedBeforeThePhoneKnowsWhy();
    await phone.edit(draft.id, { title: 'Beach wedding' });
    await phone.sync();
    expect(await phone.entries()).toMatchObject([
      { change: { body: { title: 'Beach wedding', notes: 'An afternoon of notes' } } },
    ]);
  });

  test('is not taken along when its draft is deleted', async () => {
    const { phone, draft } = await refusedBeforeThePhoneKnowsWhy();
    await deleteDraft(phone, fromFlat(draft));
    await phone.sync();
    expect(await phone.proposals()).toEqual([]);
    expect(await phone.entries()).toMatchObject([{ change: { body: { notes: 'An afternoon of notes' } } }]);
  });
});

test('keeping both versions does not replace a refused edit to the second', async () => {
  const { account, phone } = await server.provider();
  const original = await account.draft();
  const copy = await account.draft({ conflictsWith: original.id });
  await phone.sync();
  await phone.edit(copy.id, { notes: 'At sunset' });
  await account.post(`/proposals/${copy.id}/cancel`);
  await phone.over(WAYS.online);
  await settleRivals(phone, await findRivals(phone, copy.id), 'both');
  await phone.sync();
  expect((await phone.entries()).map(({ change }) => change.body.notes)).toContain('At sunset');
});

test('an extension that is refused keeps what was typed into it meanwhile', async () => {
  const { account, phone } = await server.provider();
  const sent = await account.shared();
  await phone.sync();
  async function typingDuringShare(deliver, { path }) {
    if (path.endsWith('/share')) {
      await phone.edit(path.split('/')[2], { notes: 'At sunset' });
      await account.post(`/proposals/${sent.id}/cancel`);
    }
    return deliver();
  }
  expect(await phone.over(typingDuringShare, () => extendProposal(phone, sent.id))).toMatchObject({
    status: 409,
  });
  await phone.sync();
  expect((await account.get('/proposals')).items.map(({ notes }) => notes)).toContain('At sunset');
});

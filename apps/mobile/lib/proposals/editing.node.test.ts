import { fromFlat } from '@sales-proposal/core';
import { describe, expect, test } from 'vitest';
import { readListed } from '@/lib/database/proposal-list';
import { serverWithPhones } from '@/testing/sync/setup';
import { knownClient } from './clients';
import { discardUnfinishedEdit, hasUnsentWork, keepUnfinishedEditAsDraft } from './editing';
import { withoutEmptyDrafts } from './moves';
import { NO_TYPING } from './typing';

const server = await serverWithPhones();

const typing = {
  mistyped: { discountRate: { text: '10..5', message: 'Not a rate' } },
  sheet: { kind: 'group', lineId: 'a', name: 'Pack' },
};

test("a recent client's contacts come from all their proposals, and an empty draft is nothing to start from", async () => {
  const { account, phone } = await server.provider();
  const first = await account.draft({ clientEmail: 'old@example.com', clientPhone: '4421234567' });
  server.clock.advanceDays(1);
  const latest = await account.draft({ clientEmail: 'new@example.com', clientPhone: null, lines: [] });
  const other = await account.draft({ clientName: 'Somebody else', clientPhone: '5550001111' });
  await phone.sync();
  expect(await knownClient(phone, fromFlat(latest), '')).toMatchObject({
    clientEmail: 'new@example.com',
    clientPhone: '4421234567',
  });
  expect(await withoutEmptyDrafts(phone, [first, latest, other])).toEqual([first, other]);
});

describe('a draft', () => {
  test('is not made, and leaves nothing, until something is typed', async () => {
    const { phone } = await server.provider();
    const wizard = await phone.openWizard();
    await wizard.type(null, { step: 1 });
    expect([await phone.entries(), await phone.rows('wizards')]).toEqual([[], []]);
    await wizard.type({ title: 'Garden wedding' });
    await phone.sync();
    expect(await phone.proposals()).toMatchObject([{ title: 'Garden wedding', revision: 1 }]);
  });

  test('resumes at its step, with what was typed, after a restart', async () => {
    const { phone } = await server.provider();
    const id = await (await phone.openWizard()).type({ clientName: 'Hacienda Norte' }, { step: 1 });
    await phone.restart();
    expect(await phone.openWizard(id)).toMatchObject({
      step: 1,
      isSent: false,
      offer: { clientName: 'Hacienda Norte' },
    });
  });

  test('keeps loose text through restarts, and sends none of it', async () => {
    const { account, phone } = await server.provider();
    const { id } = await account.draft();
    await phone.sync();
    const wizard = await phone.openWizard(id);
    await wizard.save({ ...wizard, typing });
    expect(await phone.entries()).toEqual([]);
    await phone.openWizard(id);
    await phone.restart();
    expect((await phone.openWizard(id)).typing).toEqual(typing);
  });

  test('that another phone deletes says so, and carries on as a new one', async () => {
    const { account, phone } = await server.provider();
    const wizard = await phone.openWizard();
    expect(await wizard.obstacle()).toBeNull();
    const deletedId = await wizard.type({ title: 'Garden' });
    await phone.sync();
    await account.delete(`/proposals/${deletedId}`);
    await wizard.type({ title: 'Garden wed' });
    await phone.sync();
    expect(await wizard.obstacle()).toBe('deleted');

    await wizard.moveToNewDraft(wizard);
    const id = await wizard.type({ title: 'Garden wedding' });
    await phone.sync();
    expect([await wizard.obstacle(), await phone.entries()]).toEqual([null, []]);
    expect((await account.get('/proposals')).items).toMatchObject([{ id, title: 'Garden wedding' }]);
  });

  test('gets a new revision for each edit, and none for a look', async () => {
    const { account, phone } = await server.provider();
    const wizard = await phone.openWizard();
    for (const fields of [{ title: 'Garden' }, { title: 'Garden wedding' }, { notes: 'Vegan menu' }, null]) {
      await wizard.type(fields);
      await phone.sync();
    }
    expect((await account.get('/proposals')).items).toMatchObject([{ revision: 3 }]);
  });

  test('that has expired still takes its queued saves', async () => {
    const { account, phone } = await server.provider();
    const draft = await account.draft();
    await phone.sync();
    await phone.edit(draft.id, { title: 'Beach wedding' });
    server.clock.advanceDays(20);
    await phone.sync();
    expect(await account.reload(draft)).toMatchObject({ status: 'expired', title: 'Beach wedding' });
  });
});

describe('an edit to a sent proposal', () => {
  async function begun() {
    const { account, phone } = await server.provider();
    const proposal = await account.shared();
    await phone.sync();
    const wizard = await phone.openWizard(proposal.id);
    await wizard.type({ title: 'Beach wedding' }, { step: 2 });
    const listed = () => phone.read((sql) => readListed(sql, proposal.id, phone.now()));
    return { account, phone, proposal, wizard, listed };
  }

  test('stays on the phone, through a restart, until it is finished', async () => {
    const { account, phone, proposal, listed } = await begun();
    await phone.restart();
    await phone.sync();
    expect(await account.reload(proposal)).toEqual(proposal);
    expect(await listed()).toMatchObject({ title: proposal.title, hasUnfinishedEdit: 1, syncMark: null });
    expect(await phone.read(hasUnsentWork)).toBe(true);

    const resumed = await phone.openWizard(proposal.id);
    expect(resumed).toMatchObject({ step: 2, isSent: true });
    await resumed.finish();
    await phone.sync();
    expect(await account.reload(proposal)).toMatchObject({ title: 'Beach wedding', revision: 2 });
    expect(await listed()).toMatchObject({ hasUnfinishedEdit: 0 });
  });

  test("is unfinished with only a sheet's text, which Discard takes too", async () => {
    const { account, phone } = await server.provider();
    const { id } = await account.shared();
    await phone.sync();
    const wizard = await phone.openWizard(id);
    await wizard.save({ ...wizard, typing });
    expect(await phone.read(hasUnsentWork)).toBe(true);
    expect((await phone.openWizard(id)).typing).toEqual(typing);
    await discardUnfinishedEdit(phone, id);
    expect((await phone.openWizard(id)).typing).toEqual(NO_TYPING);
  });

  test('becomes a draft if it is still unfinished when the client signs', async () => {
    const { account, phone, proposal, wizard, listed } = await begun();
    await server.visit(proposal).sign();
    await phone.sync();
    expect(await wizard.obstacle()).toBe('proposal_authorised');
    const id = await keepUnfinishedEditAsDraft(phone, proposal.id);
    await phone.sync();
    expect(await account.reload({ id })).toMatchObject({ status: 'draft', title: 'Beach wedding' });
    expect(await listed()).toMatchObject({ title: proposal.title, hasUnfinishedEdit: 0 });
  });

  test('can be discarded', async () => {
    const { phone, proposal } = await begun();
    await discardUnfinishedEdit(phone, proposal.id);
    expect(await phone.read(hasUnsentWork)).toBe(false);
    expect(await phone.openWizard(proposal.id)).toMatchObject({
      step: 0,
      offer: { title: proposal.title },
    });
  });

  test('lands if the client has opened the page meanwhile, who must then confirm again', async () => {
    const { account, phone, proposal } = await begun();
    await server.visit(proposal).open();
    await phone.sync();
    await (await phone.openWizard(proposal.id)).finish();
    await phone.sync();
    expect(await account.reload(proposal)).toMatchObject({ status: 'viewed', title: 'Beach wedding' });
    expect(await server.visit(proposal).sign()).toMatchObject({ status: 409 });
  });

  test('is refused if it began after the page was opened', async () => {
    const { account, phone } = await server.provider();
    const proposal = await account.shared();
    await server.visit(proposal).open();
    await phone.sync();
    await phone.edit(proposal.id, { title: 'Beach wedding' });
    await phone.sync();
    expect(await phone.entries()).toMatchObject([{ refusal: { code: 'proposal_viewed' } }]);
  });

  test.each([
    ['authorised', ({ proposal }) => server.visit(proposal).sign()],
    ['cancelled', ({ account, proposal }) => account.post(`/proposals/${proposal.id}/cancel`)],
    ['expired', () => server.clock.advanceDays(20)],
  ])('is refused, and kept, if it arrives once the proposal is %s', async (status, close) => {
    const { account, phone, proposal, wizard, listed } = await begun();
    await wizard.finish();
    await close({ account, proposal });
    await phone.sync();
    expect(await listed()).toMatchObject({ status, title: proposal.title, syncMark: 'refused' });
    expect(await phone.entries()).toMatchObject([
      { refusal: { code: `proposal_${status}` }, change: { body: { title: 'Beach wedding' } } },
    ]);
  });
});

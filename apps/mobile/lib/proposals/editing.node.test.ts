import { describe, expect, test } from 'vitest';
import { readListed } from '@/lib/database/proposal-list';
import { serverWithPhones } from '@/testing/sync/setup';
import { discardUnfinishedEdit, hasUnsentWork } from './editing';

const server = await serverWithPhones();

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
      content: { clientName: 'Hacienda Norte' },
    });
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

  test('can be discarded', async () => {
    const { phone, proposal } = await begun();
    await discardUnfinishedEdit(phone, proposal.id);
    expect(await phone.read(hasUnsentWork)).toBe(false);
    expect(await phone.openWizard(proposal.id)).toMatchObject({
      step: 0,
      content: { title: proposal.title },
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

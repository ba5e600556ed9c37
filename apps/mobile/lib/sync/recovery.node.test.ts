import { randomUUID } from 'node:crypto';
import { fromFlat } from '@sales-proposal/core';
import { describe, expect, test } from 'vitest';
import { readSetting } from '@/lib/database/settings';
import { hasUnsentWork } from '@/lib/proposals/editing';
import { deleteDraft, findProposals, shareProposal } from '@/lib/proposals/moves';
import { beginNextVersion } from '@/lib/proposals/next-version';
import { WAYS } from '@/testing/sync/network';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { pull } from './pull';
import { pullEvents } from './pull-events';
import { discardUnrecovered } from './send-back';

const server = await serverWithPhones();
const { db } = server.context;

const notesOn = (phone) => phone.read((sql) => readSetting(sql, 'recovered'));
const withoutLineage = ({ lineage, ...record }) => record;

/** Unlike the restore command, a folder that is put back leaves the installation as it was. */
async function olderFolder() {
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirst();
  const restore = server.backUp();
  return () => restore().then(() => db.updateTable('installation').set(installation).execute());
}

describe.each([
  ['a restore', async () => server.backUp()],
  ['an older folder', olderFolder],
])('after %s', (_, backUp) => {
  test('all that was lost is as it was, even if the counter has caught up, and the provider is told', async () => {
    const { account, phone } = await server.provider();
    const [signed, cancelled, deleted] = [
      await account.shared(),
      await account.shared(),
      await account.draft(),
    ];
    const service = await account.post('/services', aService());
    const goBack = await backUp();
    await server.visit(signed).open();
    await server.visit(signed).sign();
    await account.post(`/proposals/${cancelled.id}/cancel`);
    await account.delete(`/proposals/${deleted.id}`);
    await account.put(`/services/${service.id}`, { unitPrice: '3000' });
    await account.put('/provider', { defaultTerms: 'Half on signing' });
    const later = await account.shared({ title: 'Made after it' });
    await phone.sync();
    await pullEvents(phone, await phone.proposal(signed.id));
    const paths = [signed, cancelled, later].map(({ id }) => `/proposals/${id}`);
    paths.push('/provider', `/services/${service.id}`, `/proposals/${signed.id}/events`);
    const everything = () => Promise.all(paths.map((path) => account.get(path).then(withoutLineage)));
    const before = await everything();

    await goBack();
    for (let count = 0; count < 12; count++) await account.post('/services', aService());
    await pull(phone);
    expect(await phone.proposal(signed.id)).toMatchObject({ status: 'authorised' });
    expect(await phone.proposal(deleted.id)).toBeUndefined();
    await phone.sync();

    expect(await everything()).toEqual(before);
    expect((await server.visit(cancelled).page()).status).toBe(410);
    expect((await server.visit(later).page()).status).toBe(200);
    expect((await account.send('GET', `/proposals/${deleted.id}`)).status).toBe(404);
    expect(await phone.services()).toHaveLength(13);
    expect(
      (await notesOn(phone))
        .map(({ what }) => what)
        .sort()
        .join(),
    ).toBe('cancellation,content,content,content,deletion,signature');
  });

  test('a write that was acknowledged after the last reading of the feed is not lost', async () => {
    const { account, phone } = await server.provider();
    const goBack = await backUp();
    const id = await phone.draft({ title: 'Beach wedding' });
    await phone.over(WAYS.online);
    await goBack();
    await phone.sync();
    expect(await account.reload({ id })).toMatchObject({ title: 'Beach wedding' });
  });
});

async function draftWithLostEdit() {
  const { account, phone } = await server.provider();
  const draft = await account.draft();
  const restore = server.backUp();
  await phone.sync();
  await phone.edit(draft.id, { title: 'Beach wedding' });
  await phone.sync();
  await restore();
  return { account, phone, draft };
}

test('a waiting edit lands on the copy that it began from, with no conflict', async () => {
  const { account, phone, draft } = await draftWithLostEdit();
  await phone.edit(draft.id, { notes: 'At sunset' });
  await phone.sync();
  expect((await account.get('/proposals')).items).toMatchObject([
    { title: 'Beach wedding', notes: 'At sunset' },
  ]);
});

test('sharing before the phone has noticed shares what it shows', async () => {
  const { phone, draft } = await draftWithLostEdit();
  expect(await shareProposal(phone, draft.id)).toMatchObject({ offer: { title: 'Beach wedding' } });
});

test('a proposal that was edited on both sides of a restore gets two versions, and sharing stops', async () => {
  const { account, phone, draft } = await draftWithLostEdit();
  await account.put(`/proposals/${draft.id}`, { ...draft, title: 'Forest wedding' });
  await expect(shareProposal(phone, draft.id)).rejects.toMatchObject({ body: { code: 'revision_conflict' } });
  expect((await account.get('/proposals')).items).toMatchObject([
    { title: 'Beach wedding', conflictsWith: draft.id },
    { title: 'Forest wedding', status: 'draft' },
  ]);
});

test('a deletion made after a restore does not take the work that was lost', async () => {
  const { account, phone, draft } = await draftWithLostEdit();
  await account.delete(`/proposals/${draft.id}`);
  await phone.sync();
  expect(await account.reload(draft)).toMatchObject({ title: 'Beach wedding' });
});

test('a service that was edited on both sides of a restore waits for a choice', async () => {
  const { account, phone } = await server.provider();
  const { id } = await account.post('/services', aService());
  const restore = server.backUp();
  await account.put(`/services/${id}`, { unitPrice: '500' });
  await phone.sync();
  await restore();
  await account.put(`/services/${id}`, { unitPrice: '550' });
  await phone.sync();
  expect(await phone.services()).toMatchObject([{ unitPrice: '550.00' }]);
  expect(await phone.entries()).toMatchObject([
    { refusal: { code: 'field_conflict' }, change: { body: { unitPrice: '500.00' } } },
  ]);
});

test('phones that hold different stages of what was lost end with the latest, in either order', async () => {
  for (const order of [
    [0, 1, 0],
    [1, 0, 1],
  ]) {
    const { account, phone: early } = await server.provider();
    const restore = server.backUp();
    const [{ id }, draft] = [await account.post('/services', aService()), await account.draft()];
    await early.sync();
    await account.put(`/services/${id}`, { name: 'Portraits' });
    await account.delete(`/proposals/${draft.id}`);
    const phones = [early, await server.syncedPhone(account)];
    await restore();
    for (const index of order) await phones[index].sync();
    for (const phone of phones)
      expect([await phone.services(), await phone.proposals(), await phone.entries()]).toMatchObject([
        [{ name: 'Portraits' }],
        [],
        [],
      ]);
  }
});

test('an unfinished edit to a proposal that the backup lacks can still be finished', async () => {
  const { account, phone } = await server.provider();
  const restore = server.backUp();
  const { id } = await account.shared();
  await phone.sync();
  await (await phone.openWizard(id)).type({ title: 'Beach wedding' });
  await restore();
  await phone.sync();
  await phone.edit(id);
  await phone.sync();
  expect(await account.reload({ id })).toMatchObject({ status: 'sent', title: 'Beach wedding' });
});

test.each([
  ['proposal', { title: 'Beach wedding' }],
  ['service', { name: 'Open bar' }],
])(
  'the repeated answer to deleting a %s does not take an edit that was recovered since',
  async (kind, edit) => {
    const { account, phone } = await server.provider();
    const isDraft = kind === 'proposal';
    const record = await (isDraft ? account.draft() : account.post('/services', aService()));
    const path = `/${kind}s/${record.id}`;
    await phone.sync();
    const beforeEdit = server.backUp();
    await account.put(path, { ...record, ...edit });
    const other = await server.syncedPhone(account);
    await beforeEdit();
    await (isDraft ? deleteDraft(phone, fromFlat(record)) : phone.change(kind, 'delete', record.id));
    await phone.over(WAYS.replyLost);
    await other.sync();

    await pull(phone);
    await phone.sync();
    expect(await account.get(path)).toMatchObject(edit);
    expect(await (isDraft ? phone.proposals() : phone.services())).toMatchObject([edit]);
  },
);

describe('a deleted draft that is back with other text under the same revision', () => {
  async function editedOnce() {
    const { account, phone } = await server.provider();
    const draft = await account.draft();
    const restore = server.backUp();
    const edited = await account.put(`/proposals/${draft.id}`, { ...draft, title: 'Beach wedding' });
    await phone.sync();
    async function bringBack() {
      await pull(phone);
      await restore();
      await account.put(`/proposals/${draft.id}`, { ...draft, title: 'Barn wedding' });
    }
    const deleteElsewhere = () => account.delete(`/proposals/${draft.id}`);
    return { account, phone, edited, bringBack, deleteElsewhere };
  }

  test.each([
    ['a waiting edit', (phone, { id }) => phone.edit(id, { notes: 'At sunset' })],
    ['a waiting deletion', (phone, edited) => deleteDraft(phone, fromFlat(edited))],
  ])('is not taken by %s', async (_, change) => {
    const { account, phone, edited, bringBack, deleteElsewhere } = await editedOnce();
    await change(phone, edited);
    await deleteElsewhere();
    await bringBack();
    await phone.sync();
    expect(await account.reload(edited)).toMatchObject({ title: 'Barn wedding' });
  });

  test('is not overwritten from a wizard that stayed open', async () => {
    const { account, phone, edited, bringBack, deleteElsewhere } = await editedOnce();
    const wizard = await phone.openWizard(edited.id);
    await deleteElsewhere();
    await bringBack();
    await phone.sync();
    await wizard.type({ notes: 'At sunset' });
    await phone.sync();
    expect(await account.reload(edited)).toMatchObject({ title: 'Barn wedding' });
    expect(await phone.proposals()).toContainEqual(expect.objectContaining({ notes: 'At sunset' }));
  });
});

test('a later copy that came as the answer to a recovery survives a second restore', async () => {
  const { account, phone } = await server.provider();
  const service = await account.post('/services', aService());
  const path = `/services/${service.id}`;
  const restore = server.backUp();
  await account.put(path, { name: 'Bar' });
  const other = await server.syncedPhone(account);
  await phone.sync();
  await restore();
  await pull(phone);
  await other.sync();
  await account.put(path, { name: 'Open bar' });
  await phone.over(WAYS.online);
  const answered = await phone.services();

  await restore();
  await phone.sync();
  expect(answered).toMatchObject([{ name: 'Open bar' }]);
  expect(await account.get(path)).toMatchObject({ name: 'Open bar' });
});

test('a second version that a recovery made survives a second restore', async () => {
  const { account, phone } = await server.provider();
  const draft = await account.draft();
  const restore = server.backUp();
  await account.post(`/proposals/${draft.id}/share`);
  await phone.sync();
  await restore();
  await account.put(`/proposals/${draft.id}`, { ...draft, title: 'Beach wedding' });
  await pull(phone);
  await phone.over(WAYS.online);

  await restore();
  await phone.sync();
  expect((await account.get('/proposals')).items).toContainEqual(
    expect.objectContaining({ title: 'Beach wedding', conflictsWith: draft.id }),
  );
});

async function displacedByRecovery() {
  const { account, phone } = await server.provider();
  const { id } = await account.draft();
  const other = await server.syncedPhone(account);
  await phone.sync();
  const restore = server.backUp();
  await shareProposal(other, id);
  await restore();
  await phone.edit(id, { title: 'Beach wedding' });
  await phone.sync();
  await other.sync();

  return { phone, other, id };
}

test('no link is given for an offer that a recovery has put in place of the one on screen', async () => {
  const { phone, id } = await displacedByRecovery();
  await expect(shareProposal(phone, id)).rejects.toMatchObject({ body: { code: 'revision_conflict' } });
  await phone.sync();
  expect((await phone.proposals()).map(({ title }) => title).sort()).toEqual([
    'Beach wedding',
    'Garden wedding',
  ]);
});

test('nor when the feed brings that offer just after the tap, with its second version shared already', async () => {
  const { phone, other, id } = await displacedByRecovery();
  await shareProposal(other, (await other.proposals()).find(({ conflictsWith }) => conflictsWith).id);

  const reading = pull(phone);
  await expect(shareProposal(phone, id)).rejects.toMatchObject({ body: { code: 'revision_conflict' } });
  await reading;
  expect((await shareProposal(phone, id)).offer.title).toBe('Garden wedding');
});

describe('a new version of a proposal whose sharing the server has lost', () => {
  async function sharedAfterBackup() {
    const { account, phone } = await server.provider();
    const draft = await account.draft();
    const restore = server.backUp();
    const first = await account.post(`/proposals/${draft.id}/share`);
    await phone.sync();
    const [shown] = await findProposals(phone, [first.id]);
    return { account, phone, first, restore, id: await beginNextVersion(phone, shown) };
  }

  test.each([
    ['that has yet to be sent', async () => {}],
    ['that was sent before the restore', (phone) => phone.sync()],
  ])('%s is shared at the same link', async (_, beforeRestore) => {
    const { phone, first, restore, id } = await sharedAfterBackup();
    await beforeRestore(phone);
    await restore();
    expect(await shareProposal(phone, id)).toMatchObject({ version: 2, url: first.url });
  });

  test('is refused to a device that does not send the sharing back', async () => {
    const { account, phone, restore, id } = await sharedAfterBackup();
    await phone.sync();
    const record = await account.reload({ id });
    await restore();
    await account.post('/recovery', { items: [{ kind: 'proposal', id, record }] });
    expect((await account.send('POST', `/proposals/${id}/share`)).body.code).toBe('proposal_unshared');
  });
});

describe('an agreement that a phone got before there were seals', () => {
  async function signedOnOldPhone() {
    const { account, phone } = await server.provider();
    const proposal = await account.shared();
    const restore = server.backUp();
    await server.visit(proposal).sign();
    await phone.sync();
    await phone.write(async (sql) => {
      await sql.run`UPDATE confirmed SET record = json_remove(record, '$.seal', '$.lineage')`;
      await sql.run`UPDATE settings SET value = json_remove(value, '$.known') WHERE name = 'feed'`;
    });
    return { account, phone, proposal, restore };
  }

  test('gets its seal at the next sync, and so survives a later restore', async () => {
    const { account, phone, proposal, restore } = await signedOnOldPhone();
    await phone.sync();
    await restore();
    await phone.sync();
    expect(await account.reload(proposal)).toMatchObject({ status: 'authorised' });
  });

  test('stays on the phone if the restore came first, until the provider discards it', async () => {
    const { account, phone, proposal, restore } = await signedOnOldPhone();
    await restore();
    await phone.sync();
    expect(await account.reload(proposal)).toMatchObject({ status: 'sent' });
    expect(await phone.proposal(proposal.id)).toMatchObject({ status: 'authorised' });
    expect(await phone.read(hasUnsentWork)).toBe(true);

    const [note] = await notesOn(phone);
    expect(note).toMatchObject({ outcome: 'refused', what: 'signature' });
    await phone.write((transaction) => discardUnrecovered(transaction, note));
    await phone.sync();
    expect(await phone.proposal(proposal.id)).toMatchObject({ status: 'sent' });
  });
});

test('a proxy that refuses what is sent back holds up no other write, and nothing is dropped', async () => {
  const { account, phone, draft } = await draftWithLostEdit();
  await pull(phone);
  await phone.change('service', 'create', randomUUID(), aService());
  await phone.over((deliver, { path }) => (path === '/recovery' ? WAYS.proxyLimits() : deliver()));
  expect((await account.get('/services')).items).toHaveLength(1);
  await phone.sync();
  expect(await account.reload(draft)).toMatchObject({ title: 'Beach wedding' });
});

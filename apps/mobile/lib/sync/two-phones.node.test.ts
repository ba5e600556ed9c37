import { describe, expect, test } from 'vitest';
import { deleteDraft, shareProposal } from '@/lib/proposals/moves';
import { findRivals, settleRivals } from '@/lib/proposals/rivals';
import { WAYS } from '@/testing/sync/network';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { deleteAnyway, keepAsNewRecord, settleFields } from './refused';

const server = await serverWithPhones();

async function twoPhones() {
  const account = await server.signUp();
  const [draft, service] = [await account.draft(), await account.post('/services', aService())];
  const [first, second] = [await server.syncedPhone(account), await server.syncedPhone(account)];
  async function syncInTurn() {
    for (const phone of [first, second, first]) await phone.sync();
  }
  return { draft, service, first, second, syncInTurn };
}

const titlesOn = async (phone) =>
  Object.fromEntries((await phone.proposals()).map(({ id, title }) => [id, title]));

test('of two edits to one proposal the later becomes a copy, and its wizard carries on there', async () => {
  const { draft, first, second, syncInTurn } = await twoPhones();
  await first.edit(draft.id, { title: 'Beach wedding' });
  const wizard = await second.openWizard(draft.id);
  await wizard.type({ title: 'Forest' });
  await syncInTurn();

  const copyId = await wizard.finish({ title: 'Forest wedding' });
  await syncInTurn();
  expect(second.copies).toEqual([copyId]);
  for (const phone of [first, second])
    expect(await titlesOn(phone)).toEqual({ [draft.id]: 'Beach wedding', [copyId]: 'Forest wedding' });
  expect(await first.proposal(copyId)).toMatchObject({ duplicateOf: draft.id });
});

test('an edit that the feed brings under an open wizard is not overwritten', async () => {
  const { draft, first, second, syncInTurn } = await twoPhones();
  const wizard = await second.openWizard(draft.id);
  await first.edit(draft.id, { title: 'Beach wedding' });
  await syncInTurn();
  await wizard.type({ title: 'Forest wedding' });
  await syncInTurn();
  expect(await titlesOn(first)).toEqual({
    [draft.id]: 'Beach wedding',
    [second.copies[0]]: 'Forest wedding',
  });
});

test("a draft's half-typed save does not reach a page that the other phone has shared", async () => {
  const { draft, first, second, syncInTurn } = await twoPhones();
  await (await second.openWizard(draft.id)).type({ title: 'Fore' });
  await shareProposal(first, draft.id);
  await syncInTurn();
  expect(await titlesOn(first)).toEqual({ [draft.id]: draft.title, [second.copies[0]]: 'Fore' });
});

describe.each([
  ['service', { unitPrice: '500.00', name: 'Portraits' }, { unitPrice: '550.00', name: 'Headshots' }],
  [
    'provider',
    { defaultTerms: 'Stale', businessName: 'Luna' },
    { defaultTerms: 'Fresh', businessName: 'Sol' },
  ],
])('where both phones change the same fields of a %s', (kind, older, newer) => {
  const [first, second] = Object.keys(older);
  const [ownOlder, ownNewer] = kind === 'service' ? ['unitLabel', 'description'] : ['taxLabel', 'about'];

  async function disputed() {
    const phones = await twoPhones();
    const id = kind === 'service' ? phones.service.id : phones.first.providerId;
    await phones.second.change(kind, 'update', id, { ...older, [ownOlder]: 'From the older' });
    await phones.first.change(kind, 'update', id, { ...newer, [ownNewer]: 'From the newer' });
    await phones.syncInTurn();
    const shownOn = async (phone) => (kind === 'service' ? (await phone.services())[0] : phone.provider());
    return { ...phones, id, shownOn };
  }

  test('the first to arrive stands, the other waits for a choice, and all other fields merge', async () => {
    const phones = await disputed();
    for (const phone of [phones.first, phones.second])
      expect(await phones.shownOn(phone)).toMatchObject({
        ...newer,
        [ownOlder]: 'From the older',
        [ownNewer]: 'From the newer',
      });
    const entries = await phones.second.entries();
    expect(entries.map(({ refusal, change }) => [refusal.code, change.body])).toEqual([
      ['field_conflict', older],
    ]);
  });

  test('each field is chosen by itself, and a further edit does not stand in for the choice', async () => {
    const { second: phone, id, shownOn, ...phones } = await disputed();
    await phone.change(kind, 'update', id, { [second]: 'Third' });
    const [[entry], shown] = [await phone.entries(), await shownOn(phone)];
    expect(entry.change.body).toEqual(older);
    await phone.write((transaction) => settleFields(transaction, entry, [first], shown));
    await phones.syncInTurn();
    expect(await shownOn(phones.first)).toMatchObject({ [first]: older[first], [second]: 'Third' });
    expect(await phone.entries()).toEqual([]);
  });
});

test('a form does not overwrite what the feed brought while it was open', async () => {
  const { service, first, second, syncInTurn } = await twoPhones();
  await first.change('service', 'update', service.id, { unitPrice: '550.00' });
  await syncInTurn();
  const body = { unitPrice: '500.00' };
  await second.queue([{ kind: 'service', action: 'update', id: service.id, label: '', body, seen: service }]);
  await second.sync();
  expect(await second.entries()).toMatchObject([{ refusal: { code: 'field_conflict' } }]);
});

test('nobody is asked about the same value, the order, an undone edit, or text that the server cleaned', async () => {
  const { service, first, second, syncInTurn } = await twoPhones();
  const edit = (phone, fields) => phone.change('service', 'update', service.id, fields);
  await edit(first, { name: 'Portraits', sortOrder: 1, unitPrice: '550.00' });
  await edit(second, { name: 'Portraits', sortOrder: 2, unitPrice: '1.00', description: ' Padded ' });
  await edit(second, { unitPrice: service.unitPrice });
  await first.sync();
  await second.over(WAYS.replyLost);
  await edit(second, { description: 'Two hours' });
  await syncInTurn();
  expect(await second.entries()).toEqual([]);
  expect(await first.services()).toMatchObject([
    { sortOrder: 2, unitPrice: '550.00', description: 'Two hours' },
  ]);
});

describe('two versions of a proposal', () => {
  async function twoVersions() {
    const phones = await twoPhones();
    const { draft, first, second } = phones;
    await first.edit(draft.id, { clientPhone: '5512345678' });
    await second.edit(draft.id, { discountRate: '0.15' });
    await phones.syncInTurn();
    return { ...phones, rivals: await findRivals(second, draft.id) };
  }

  test('are marked and linked on both phones, and the first is not shared by mistake', async () => {
    const { draft, first, second, rivals } = await twoVersions();
    expect(rivals).toMatchObject({ original: { id: draft.id }, copy: { offer: { discountRate: '0.15' } } });
    expect(await findRivals(first, rivals.copy.id)).toMatchObject({ original: { id: draft.id } });
    await expect(shareProposal(second, draft.id)).rejects.toMatchObject({ body: { code: 'two_versions' } });

    await shareProposal(second, rivals.copy.id);
    expect(await findRivals(second, draft.id)).toBeNull();
  });

  test('do not let the copy replace an edit to the first that is still refused', async () => {
    const { draft, second, rivals } = await twoVersions();
    await second.edit(draft.id, { title: 'x'.repeat(121) });
    await second.sync();
    expect([rivals.canTakeCopy, (await findRivals(second, draft.id)).canTakeCopy]).toEqual([true, false]);
  });

  test.each([
    ['copy', ['0.15']],
    ['original', [null]],
    ['both', ['0.15', null]],
  ])('are settled by keeping the %s', async (keep, discounts) => {
    const { draft, first, second, rivals, syncInTurn } = await twoVersions();
    await settleRivals(second, rivals, keep);
    await syncInTurn();
    expect((await first.proposals()).map(({ discountRate }) => discountRate).sort()).toEqual(discounts);
    expect(await findRivals(first, draft.id)).toBeNull();
    expect(await shareProposal(first, draft.id)).toMatchObject({ status: 'sent' });
  });
});

describe.each([
  ['proposal', (phone, { draft }) => phone.edit(draft.id, { title: 'Finished' })],
  ['service', (phone, { service }) => phone.change('service', 'update', service.id, { name: 'Finished' })],
])('an offline deletion of a %s', (kind, finish) => {
  test('takes no later work, until the provider insists', async () => {
    const phones = await twoPhones();
    const { first, second, syncInTurn } = phones;
    const namesOn = async (phone) =>
      (await (kind === 'service' ? phone.services() : phone.proposals())).map(
        (each) => each.name ?? each.title,
      );
    if (kind === 'service') await second.change('service', 'delete', phones.service.id);
    else await deleteDraft(second, await second.proposal(phones.draft.id));
    await finish(first, phones);
    await syncInTurn();
    expect([await namesOn(first), await namesOn(second)]).toEqual([['Finished'], ['Finished']]);

    const [entry] = await second.entries();
    expect(entry.refusal.code).toBe('changed_since');
    await second.write((transaction) => deleteAnyway(transaction, entry, second.providerId));
    await syncInTurn();
    expect(await namesOn(first)).toEqual([]);
  });
});

test("a phone's own save, landing while it asks whether to delete, is no later work", async () => {
  const { draft, first } = await twoPhones();
  await first.edit(draft.id, { title: 'Slip' });
  const shown = await first.proposal(draft.id);
  await first.sync();
  await deleteDraft(first, shown);
  await first.sync();
  expect([await first.proposals(), await first.entries()]).toEqual([[], []]);
});

test('an edit to a service that was deleted elsewhere can be kept as a whole new one', async () => {
  const { service, first, second, syncInTurn } = await twoPhones();
  await second.change('service', 'update', service.id, { description: 'An afternoon of notes' });
  await first.change('service', 'delete', service.id);
  await syncInTurn();
  const [entry] = await second.entries();
  await second.write((transaction) => keepAsNewRecord(transaction, entry));
  await syncInTurn();
  expect(await first.services()).toMatchObject([
    { name: service.name, unitPrice: service.unitPrice, description: 'An afternoon of notes' },
  ]);
});

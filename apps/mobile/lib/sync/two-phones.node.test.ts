import { expect, test } from 'vitest';
import { shareProposal } from '@/lib/proposals/moves';
import { WAYS } from '@/testing/sync/network';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { pull } from './pull';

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

test('services merge by field, and the later arrival wins', async () => {
  const { service, first, second, syncInTurn } = await twoPhones();
  await second.change('service', 'update', service.id, { name: 'Portraits', unitLabel: 'per hour' });
  await first.change('service', 'update', service.id, { name: 'Headshots', unitPrice: '2800.00' });
  await syncInTurn();
  for (const phone of [first, second])
    expect(await phone.services()).toMatchObject([
      { name: 'Portraits', unitLabel: 'per hour', unitPrice: '2800.00' },
    ]);
});

test('the brand merges by field, and the later arrival wins', async () => {
  const { first, second, syncInTurn } = await twoPhones();
  await second.change('provider', 'update', second.providerId, { businessName: 'Luna', taxRate: '0.08' });
  await first.change('provider', 'update', first.providerId, { businessName: 'Sol', taxLabel: 'VAT' });
  await syncInTurn();
  for (const phone of [first, second])
    expect(await phone.provider()).toMatchObject({ businessName: 'Luna', taxRate: '0.08', taxLabel: 'VAT' });
});

import { fromFlat } from '@sales-proposal/core';
import { expect, test } from 'vitest';
import { isUnreachable } from '@/lib/api/api-error';
import { WAYS } from '@/testing/sync/network';
import { serverWithPhones } from '@/testing/sync/setup';
import { addDraft, cancelProposal, deleteDraft, reachesServer, shareProposal } from './moves';
import { findRivals, settleRivals } from './rivals';

const server = await serverWithPhones();

async function readyDraft() {
  const { account, phone } = await server.provider();
  const draft = await account.draft();
  await phone.sync();
  return { account, phone, draft, share: () => shareProposal(phone, draft.id) };
}

test.each(['offline', 'portalPage', 'portalBlank'])(
  'sharing fails when %s, and is not queued',
  async (way) => {
    const { phone, draft, share } = await readyDraft();
    expect(await phone.over(WAYS[way], share)).toSatisfy(isUnreachable);
    await phone.sync();
    expect(await phone.proposal(draft.id)).toMatchObject({ status: 'draft' });
  },
);

test("sharing first sends that proposal's changes and the brand's, and no others", async () => {
  const { phone, draft, share } = await readyDraft();
  const otherId = await phone.draft({ title: 'Another' });
  await phone.edit(draft.id, { title: 'Beach wedding' });
  await phone.change('provider', 'update', phone.providerId, { businessName: 'Fiestas Luna' });

  const page = await server.visit(await share()).page();
  expect(page.body).toContain('Beach wedding');
  expect(page.body).toContain('Fiestas Luna');
  expect(await phone.proposal(draft.id)).toMatchObject({ status: 'sent', url: expect.any(String) });
  expect(await phone.entries()).toMatchObject([{ change: { id: otherId } }]);
});

test.each([
  ['proposal', (phone, id) => phone.edit(id, { title: 'x'.repeat(121) })],
  ['brand', (phone) => phone.change('provider', 'update', phone.providerId, { primaryColor: 'plaid' })],
])('sharing stops for as long as a change to the %s is refused', async (_, spoil) => {
  const { account, phone, draft, share } = await readyDraft();
  await spoil(phone, draft.id);
  await expect(share()).rejects.toMatchObject({ status: 400 });
  await expect(share()).rejects.toMatchObject({ status: 400 });
  expect(await account.reload(draft)).toMatchObject({ status: 'draft' });
});

test('sharing stops, once, when the edit in flight turns out to conflict', async () => {
  const { account, phone, draft, share } = await readyDraft();
  await phone.edit(draft.id, { title: 'Beach wedding' });
  await account.put(`/proposals/${draft.id}`, { ...draft, title: 'Forest wedding' });
  let sharing;
  await phone.over((deliver) => {
    sharing ??= share().catch((error) => error);
    return deliver();
  });
  expect(await sharing).toMatchObject({ body: { code: 'revision_conflict' } });
  expect(await account.reload(draft)).toMatchObject({ status: 'draft' });
  await settleRivals(phone, await findRivals(phone, draft.id), 'both');
  await phone.sync();
  expect(await share()).toMatchObject({ status: 'sent', offer: { title: 'Forest wedding' } });
});

test('cancelling a shared proposal needs a connection', async () => {
  const { phone, draft, share } = await readyDraft();
  const shared = await share();
  expect(await phone.over(WAYS.offline, () => cancelProposal(phone, draft.id))).toSatisfy(isUnreachable);
  expect(await phone.proposal(draft.id)).toMatchObject({ status: 'sent' });
  await cancelProposal(phone, draft.id);
  expect(await phone.proposal(draft.id)).toMatchObject({ status: 'cancelled' });
  expect(await server.visit(shared).page()).toMatchObject({ status: 410 });
});

test('an unshared draft is cancelled offline, and reaches the server with all that was typed', async () => {
  const { account, phone } = await server.provider();
  const id = await phone.draft({ title: 'Beach wedding' });
  expect(await phone.over(WAYS.offline, () => cancelProposal(phone, id))).toBeUndefined();
  await phone.restart();
  expect(await phone.proposal(id)).toMatchObject({ status: 'cancelled' });
  await phone.sync();
  expect(await account.reload({ id })).toMatchObject({ status: 'cancelled', title: 'Beach wedding' });
  expect(await phone.entries()).toEqual([]);
});

test('a waiting cancellation gives way to a signature', async () => {
  const { account, phone, draft } = await readyDraft();
  await phone.over(WAYS.offline, () => cancelProposal(phone, draft.id));
  await server.visit(await account.post(`/proposals/${draft.id}/share`)).sign();
  await phone.sync();
  expect(await phone.proposal(draft.id)).toMatchObject({ status: 'authorised' });
  expect(await phone.entries()).toMatchObject([{ refusal: { code: 'proposal_authorised' } }]);
});

test('a deletion is told as done, waiting or refused', async () => {
  const { account, phone, draft } = await readyDraft();
  const outcome = ({ id }) => reachesServer(phone, id, 'delete');
  await deleteDraft(phone, fromFlat(draft));
  expect(await phone.over(WAYS.offline, () => outcome(draft))).toBe(false);
  expect(await outcome(draft)).toBe(true);

  const sharedElsewhere = await account.draft();
  await phone.sync();
  await account.post(`/proposals/${sharedElsewhere.id}/share`);
  await deleteDraft(phone, fromFlat(sharedElsewhere));
  await expect(outcome(sharedElsewhere)).rejects.toMatchObject({ body: { code: 'proposal_shared' } });
});

test('renewing replaces a draft with a fresh one', async () => {
  const { account, phone, draft } = await readyDraft();
  const id = await addDraft(phone, fromFlat(draft).offer, fromFlat(draft));
  expect(await phone.proposals()).toMatchObject([{ id }]);
  await phone.sync();
  expect((await account.get('/proposals')).items).toMatchObject([{ id, title: draft.title }]);
});

test('a share or a cancellation whose reply is lost is found to have been made', async () => {
  const { account, phone } = await server.provider();
  const { id } = await account.draft();
  await phone.sync();
  const forPosts =
    (way) =>
    (deliver, { method }) =>
      method === 'POST' ? way(deliver) : deliver();
  const share = () => shareProposal(phone, id);

  expect(await phone.over(forPosts(WAYS.offline), share)).toMatchObject({ status: null });
  expect(await phone.over(forPosts(WAYS.replyLost), share)).toMatchObject({
    status: 'sent',
    url: expect.any(String),
  });
  expect(await phone.over(forPosts(WAYS.replyReplaced), () => cancelProposal(phone, id))).toBeUndefined();
  expect(await phone.proposal(id)).toMatchObject({ status: 'cancelled' });
});

import { currentVersion, whyNotNext } from '@sales-proposal/core';
import { line } from '@sales-proposal/server/testing';
import { expect, test } from 'vitest';
import { isUnreachable } from '@/lib/api/api-error';
import { readUnannounced } from '@/lib/database/news';
import { WAYS } from '@/testing/sync/network';
import { serverWithPhones } from '@/testing/sync/setup';
import { mailLink, whatsAppLink } from './answers';
import { findDeal } from './deal';
import { fetchPdf, findProposals, shareProposal } from './moves';
import { beginNextVersion, extendProposal, followInstead, keepRefusedEdit } from './next-version';

const server = await serverWithPhones();
const find = async (phone, id) => (await findProposals(phone, [id]))[0];

/** A shared proposal whose client has dropped the bar, which leaves 1,000. */
async function adjusted() {
  const { account, phone } = await server.provider();
  const sent = await account.shared({ taxRate: null, lines: [line('Menu', '1000'), line('Bar', '500')] });
  await phone.sync();
  const early = await phone.openWizard(sent.id);
  await server.visit(sent).report([{ type: 'selection_changed', lineId: sent.lines[1].id, selected: false }]);
  await phone.sync();
  const sign = async () => server.visit(await account.reload(sent)).sign();
  return { account, phone, sent, early, sign, first: await find(phone, sent.id) };
}

const withMenuAt = ({ lines: [menu, bar] }, unitPrice) => ({ lines: [{ ...menu, unitPrice }, bar] });

test("a revision starts from the client's choices, is resumed, and replaces the old version at once", async () => {
  const { phone, first } = await adjusted();
  const id = await beginNextVersion(phone, first);
  expect(await beginNextVersion(phone, first)).toBe(id);
  const wizard = await phone.openWizard(id);
  await wizard.finish(withMenuAt(wizard.offer, '900.00'));
  await shareProposal(phone, id);

  expect(await findDeal(phone, first.id)).toMatchObject({
    versions: [{ replacedBy: id }, { id, version: 2, url: first.url, breakdown: { total: '900.00' } }],
    drafts: [],
  });
});

test('a revision that a signature overtook is refused, kept, and can become an amendment', async () => {
  const { phone, first, sign } = await adjusted();
  const id = await phone.edit(await beginNextVersion(phone, first), { title: 'Larger' });
  await sign();
  await expect(shareProposal(phone, id)).rejects.toMatchObject({ body: { code: 'proposal_authorised' } });

  const { versions, drafts } = await findDeal(phone, id);
  expect(whyNotNext(drafts[0].offer, versions)).toBe('proposal_authorised');
  const amendment = await shareProposal(
    phone,
    await followInstead(phone, drafts[0], currentVersion(versions)),
  );
  expect(amendment.offer).toMatchObject({ title: 'Larger', amends: first.id, amendedTotal: '1000.00' });
  await phone.sync();
  expect(await phone.proposals()).toHaveLength(2);
});

test('a revision of a cancelled deal can stand alone, under a number of its own', async () => {
  const { account, phone, first } = await adjusted();
  const draft = await find(phone, await beginNextVersion(phone, first));
  await account.post(`/proposals/${first.id}/cancel`);
  await phone.sync();
  const target = currentVersion((await findDeal(phone, draft.id)).versions);
  expect(await shareProposal(phone, await followInstead(phone, draft, target))).toMatchObject({
    number: 2,
    version: 1,
  });
});

test('an edit refused after signing is kept as an amendment of what the client chose', async () => {
  const { phone, first, early, sign } = await adjusted();
  await early.finish(withMenuAt(early.offer, '1200.00'));
  await sign();
  await phone.sync();
  const id = await keepRefusedEdit(phone, (await phone.entries())[0]);
  expect(await shareProposal(phone, id)).toMatchObject({
    offer: { amends: first.id, replaces: null },
    breakdown: { total: '1200.00' },
  });
});

test('extending keeps the link and the choices, and leaves no draft offline or after a signature', async () => {
  const { account, phone, first } = await adjusted();
  expect(await phone.over(WAYS.offline, () => extendProposal(phone, first.id))).toSatisfy(isUnreachable);
  const extended = await extendProposal(phone, first.id);
  expect(extended).toMatchObject({ url: first.url, breakdown: { total: '1000.00' } });
  expect(extended.offer.validUntil > first.offer.validUntil).toBe(true);

  await server.visit(await account.reload(extended)).sign();
  await expect(extendProposal(phone, extended.id)).rejects.toMatchObject({
    body: { code: 'proposal_authorised' },
  });
  expect(await phone.proposals()).toHaveLength(2);
});

test('a reply is news, and an answer carries its text as text', async () => {
  const { phone, sent, first } = await adjusted();
  await server.visit(sent).reply('question', 'Parking?');
  await phone.sync();
  expect(await phone.read(readUnannounced)).toContainEqual(expect.objectContaining({ type: 'replied' }));

  const offer = {
    ...first.offer,
    title: 'A&B',
    clientPhone: '442 123 4567',
    clientEmail: 'a?cc=b@example.com',
  };
  expect(whatsAppLink(offer, { timeZone: 'America/Mexico_City' }, 'a&b #1')).toBe(
    'https://wa.me/524421234567?text=a%26b%20%231',
  );
  expect(mailLink(offer, 'a\nb')).toBe('mailto:a%3Fcc%3Db@example.com?subject=A%26B&body=a%0D%0Ab');
});

test('the PDF is fetched after the waiting changes are sent', async () => {
  const { phone } = await server.provider();
  const bytes = await fetchPdf(phone, await phone.draft({ title: 'Only on the phone' }));
  expect(new TextDecoder().decode(bytes.slice(0, 4))).toBe('%PDF');
});

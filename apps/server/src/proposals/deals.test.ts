import { describe, expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

async function sharedDeal(fields?) {
  const provider = await server.signUp({ taxRate: null });
  const follow = (relation, { id }, changes = {}) =>
    provider.post('/proposals', { [relation]: id, ...changes });
  const share = ({ id }) => provider.send('POST', `/proposals/${id}/share`);
  const publish = async (...draft) => (await share(await follow(...draft))).body;
  const figures = () => provider.get('/dashboard');
  return { provider, first: await provider.shared(fields), follow, share, publish, figures };
}

const withExtra = ({ lines }, price) => ({ lines: [...lines, line('Extra', price)] });

describe('a number', () => {
  it('is given at the first share, from the start that the provider sets, and a copy gets its own', async () => {
    const provider = await server.signUp({ nextNumber: 42 });
    const [draft, first] = [await provider.draft(), await provider.shared()];
    const copy = await provider.shared({ ...first, id: undefined, duplicateOf: first.id });
    expect([draft, first, copy]).toMatchObject([
      { number: null },
      { number: 42, version: 1 },
      { number: 43 },
    ]);
    expect((await provider.post(`/proposals/${first.id}/share`)).number).toBe(42);
    expect((await provider.get('/provider')).nextNumber).toBe(44);
  });

  it('is never used twice', async () => {
    const { provider } = await sharedDeal();
    expect((await provider.put('/provider', { nextNumber: 1 })).nextNumber).toBe(2);
  });
});

describe('a revision', () => {
  it("starts from the client's choices, at the total that they saw, and takes over the link and number", async () => {
    const { provider, first, follow, share } = await sharedDeal({
      headcount: { label: 'Guests', value: 100, min: 50, max: 200 },
      discountAmount: '1000',
      lines: [line('Menu', '100', { perHeads: 1 }), line('Bar', '500')],
    });
    const [menu, bar] = first.lines;
    await server.visit(first).report([
      { type: 'selection_changed', headcount: 80 },
      { type: 'selection_changed', lineId: bar.id, selected: false },
    ]);
    const draft = await follow('replaces', first);
    expect(draft).toMatchObject({
      number: null,
      total: (await provider.reload(first)).total,
      lines: [
        { id: menu.id, quantity: 80 },
        { id: bar.id, preselected: false },
      ],
    });
    expect((await server.visit(first).page()).status).toBe(200);

    const { body: second } = await share(draft);
    expect(second).toMatchObject({
      status: 'sent',
      url: first.url,
      number: 1,
      version: 2,
      total: draft.total,
    });
    expect(second.revision).toBeGreaterThan(first.revision);
    expect(await provider.reload(first)).toMatchObject({
      status: 'cancelled',
      replacedBy: second.id,
      url: null,
    });
  });

  it('asks a page that is open on the old version to confirm, and never signs the old price', async () => {
    const { provider, first, publish } = await sharedDeal();
    const second = await publish('replaces', first, {
      lines: first.lines.map((each) => ({ ...each, unitPrice: '2000' })),
    });
    expect(await server.visit(first).sign()).toMatchObject({ status: 409, body: { total: '4000.00' } });
    expect((await server.visit(second).sign()).status).toBe(200);
    expect((await provider.reload(second)).authorisation.agreement).toMatchObject({ number: 1, version: 2 });
  });

  it("revives an expired link, and keeps the client's choices when only the validity changes", async () => {
    const { first, publish } = await sharedDeal();
    await server
      .visit(first)
      .report([{ type: 'selection_changed', lineId: first.lines[1].id, selected: false }]);
    server.clock.advanceDays(20);
    expect(await publish('replaces', first, { lines: first.lines })).toMatchObject({
      status: 'sent',
      total: '1000.00',
      lines: [{}, { preselected: true, clientSelected: false }],
    });
    expect((await server.visit(first).page()).status).toBe(200);
  });

  it.each([
    ['proposal_authorised', ({ first }) => server.visit(first).sign()],
    ['proposal_cancelled', ({ provider, first }) => provider.post(`/proposals/${first.id}/cancel`)],
    ['proposal_replaced', ({ first, publish }) => publish('replaces', first)],
  ])('is refused with %s, and its draft is kept', async (code, meanwhile) => {
    const deal = await sharedDeal();
    await meanwhile(deal);
    const draft = await deal.follow('replaces', deal.first);
    expect(await deal.share(draft)).toMatchObject({ status: 409, body: { code } });
    expect((await deal.provider.reload(draft)).status).toBe('draft');
  });

  it("cannot follow another provider's proposal or a draft, change its currency, or be pointed elsewhere", async () => {
    const { provider, first, follow } = await sharedDeal();
    const foreign = (await sharedDeal()).first;
    for (const fields of [
      { replaces: foreign.id },
      { replaces: (await provider.draft()).id },
      { amends: first.id },
      { replaces: first.id, currency: 'USD' },
    ])
      expect((await provider.send('POST', '/proposals', fields)).status).toBe(400);

    const draft = await follow('replaces', first);
    expect((await provider.put(`/proposals/${draft.id}`, { ...draft, replaces: null })).replaces).toBe(
      first.id,
    );
  });
});

it('counts a deal that was negotiated twice and won once, from its first sending', async () => {
  server.clock.stopAt('2027-03-30T18:00:00Z');
  const { provider, first, publish, figures } = await sharedDeal();
  server.clock.stopAt('2027-04-02T18:00:00Z');
  const third = await publish('replaces', await publish('replaces', first), withExtra(first, '250'));
  await server.visit(third).sign();

  expect(third).toMatchObject({ version: 3, deal: { id: first.id, firstTotal: '1500.00' } });
  expect(await figures()).toMatchObject({
    statuses: { authorised: { count: 1, total: '1750.00' }, cancelled: { count: 0 } },
    sentCount: 1,
    acceptanceRate: 1,
  });
  expect((await provider.get('/dashboard?period=lastMonth')).sentCount).toBe(1);
});

describe('an amendment', () => {
  async function signedDeal() {
    const deal = await sharedDeal();
    await server.visit(deal.first).sign();
    return deal;
  }

  it('has its own link, counts for what it adds, and once signed stands in for the original', async () => {
    const { provider, first, publish, figures } = await signedDeal();
    const amendment = await publish('amends', first, withExtra(first, '300'));
    expect(amendment).toMatchObject({ number: 1, version: 2, total: '1800.00', amendedTotal: '1500.00' });
    expect(amendment.url).not.toBe(first.url);
    expect(await figures()).toMatchObject({
      statuses: { authorised: { count: 1, total: '1500.00' }, sent: { total: '300.00' } },
      acceptanceRate: 1,
    });

    await server.visit(amendment).sign();
    expect(await figures()).toMatchObject({
      statuses: { authorised: { count: 1, total: '1800.00' }, sent: { count: 0 } },
      sentCount: 1,
    });
    expect(await provider.reload(first)).toMatchObject({
      status: 'authorised',
      total: '1500.00',
      amendedBy: amendment.id,
    });
    expect((await server.visit(first).page()).body).toContain('1,500.00');
  });

  it('is the only open one, can be revised, and cannot amend what another has amended', async () => {
    const { first, publish } = await signedDeal();
    const amendment = await publish('amends', first);
    expect((await publish('amends', first)).code).toBe('amendment_open');

    const revised = await publish('replaces', amendment);
    expect(revised).toMatchObject({ amends: first.id, url: amendment.url, version: 3 });
    await server.visit(revised).sign();
    expect((await publish('amends', first)).code).toBe('proposal_amended');
    expect((await publish('amends', revised)).version).toBe(4);
  });

  it('that has expired cannot be extended past another', async () => {
    const { first, publish } = await signedDeal();
    const lapsed = await publish('amends', first);
    server.clock.advanceDays(20);
    await publish('amends', first);
    expect((await publish('replaces', lapsed)).code).toBe('amendment_open');
  });
});

it('notes why a deal was lost', async () => {
  const { provider, first } = await sharedDeal();
  const loss = { lostReason: 'price', lostNote: 'Went with a taquería' };
  expect(await provider.post(`/proposals/${first.id}/cancel`, loss)).toMatchObject(loss);
});

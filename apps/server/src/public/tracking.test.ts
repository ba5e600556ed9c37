import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();
const eventsOf = async (proposal) => (await provider.get(`/proposals/${proposal.id}/events`)).items;

it('records an open and a reviewed line once per session', async () => {
  const sent = await provider.shared();
  const visitor = server.visit(sent);
  const events = [{ type: 'opened' }, { type: 'line_viewed', lineId: sent.lines[1].id }];
  await visitor.report(events);
  await visitor.report(events);
  await server.visit(sent).open();

  expect(await eventsOf(sent)).toMatchObject([
    { type: 'opened' },
    { type: 'line_viewed', lineName: 'Bar' },
    { type: 'opened' },
  ]);
  expect(await provider.reload(sent)).toMatchObject({
    status: 'viewed',
    openCount: 2,
    lines: [{ clientReviewed: false }, { clientReviewed: true }],
  });
});

it("keeps the client's choices, and the totals follow without a new revision", async () => {
  const sent = await provider.shared();
  const [menu, bar] = sent.lines;
  await server.visit(sent).report([
    { type: 'selection_changed', lineId: bar.id, selected: false, quantity: 1 },
    { type: 'selection_changed', lineId: menu.id, selected: true, quantity: 3 },
  ]);
  expect(await provider.reload(sent)).toMatchObject({ total: '3480.00', revision: 1 });
  expect((await eventsOf(sent)).map((event) => event.change)).toEqual(['removed', 'quantity']);
  expect((await server.visit(sent).page()).body).toContain('3,480.00');
  expect(await provider.put(`/proposals/${sent.id}`, { ...sent, title: 'Renamed' })).toMatchObject({
    total: '3480.00',
  });
});

it('passes over a choice that the rules forbid', async () => {
  const sent = await provider.shared({ lines: [line('Menu', '1000', { required: true })] });
  const change = { type: 'selection_changed', lineId: sent.lines[0].id, selected: true, quantity: 1 };
  await server.visit(sent).report([
    { ...change, selected: false },
    { ...change, quantity: 2 },
    { ...change, lineId: randomUUID() },
  ]);
  expect(await provider.reload(sent)).toEqual(sent);
  expect((await server.visit(sent).report([{ type: 'authorised' }])).status).toBe(400);
});

describe('stays sent', () => {
  it.each(['WhatsApp/2.23.20.0 A', 'facebookexternalhit/1.1', 'Mozilla/5.0 (compatible; bingbot/2.0)'])(
    'when %s fetches it and runs its script',
    async (agent) => {
      const sent = await provider.shared();
      await server.visit(sent).page({ 'user-agent': agent });
      await server.visit(sent).open({ 'user-agent': agent });
      expect(await provider.reload(sent)).toEqual(sent);
    },
  );

  it("under the provider's own token, though not under another provider's", async () => {
    const sent = await provider.shared();
    await server.visit(sent).open({ authorization: `Bearer ${provider.token}` });
    expect(await provider.reload(sent)).toEqual(sent);
    await server.visit(sent).open({ authorization: `Bearer ${(await server.signUp()).token}` });
    expect((await provider.reload(sent)).status).toBe('viewed');
  });

  it('in a browser that the app has opened it in, through an address that works once and briefly', async () => {
    const [sent, another] = [await provider.shared(), await provider.shared()];
    const [used, late] = [
      await provider.post(`/proposals/${sent.id}/owner-link`),
      await provider.post(`/proposals/${sent.id}/owner-link`),
    ];
    const { headers } = await server.send('GET', used.url);
    expect(headers.get('location')).toBe(`/p/${sent.publicToken}`);
    await server.visit(another).open({ cookie: headers.get('set-cookie').split(';')[0] });
    expect(await provider.reload(another)).toEqual(another);

    expect((await server.send('GET', used.url)).status).toBe(410);
    server.clock.jumpTo(Date.now() + 61_000);
    expect((await server.send('GET', late.url)).status).toBe(410);
  });
});

it('records nothing for a choice that changes nothing, or for a report that arrives twice', async () => {
  const sent = await provider.shared({
    lines: ['Basic', 'Plus', 'Premium'].map((name) => line(name, '10', { groupName: 'Package' })),
  });
  const [basic, plus, premium] = sent.lines.map(({ id }) => ({
    type: 'selection_changed',
    lineId: id,
    selected: true,
  }));
  const visitor = server.visit(sent);
  for (const events of [[basic], [plus, premium], [plus, premium], [plus]]) await visitor.report(events);
  expect((await eventsOf(sent)).map((event) => event.lineName)).toEqual(['Plus', 'Premium', 'Plus']);
});

it.each([
  '[FBAN/FBIOS;FBDV/iPhone14,5;FBMD/iPhone;FBSN/iOS;FBCR/Google Fi;FBLC/en_US]',
  'Instagram 312.0.0.32.112 Android (34/14; 420dpi; 1080x2400; Google; Pixel 7; es_MX)',
])('counts a visitor whose in-app browser adds %s', async (details) => {
  const sent = await provider.shared();
  const browser = 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_2 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';
  await server.visit(sent).open({ 'user-agent': `${browser} ${details}` });
  expect((await provider.reload(sent)).status).toBe('viewed');
});

it("keeps the provider's new quantity from a page that has not seen it, and that page's other choices", async () => {
  const sent = await provider.shared();
  const [menu, bar] = sent.lines;
  await provider.put(`/proposals/${sent.id}`, { ...sent, lines: [{ ...menu, quantity: 150 }, bar] });
  const choice = { type: 'selection_changed', selected: true, quantity: 2, revision: sent.revision };
  await server.visit(sent).report([menu, bar].map(({ id }) => ({ ...choice, lineId: id })));
  expect((await provider.reload(sent)).lines).toMatchObject([{ clientQuantity: 150 }, { clientQuantity: 2 }]);
});

import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@sales-proposal/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { line, STROKES } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

it.each([
  ['POST', '/auth/signin', LIMITS.bodyBytes],
  ['POST', '/p/any/authorise', LIMITS.bodyBytes],
  ['POST', '/proposals', LIMITS.bodyBytes],
  ['PUT', '/provider/logo', LIMITS.logoBytes],
  ['PUT', '/images/00000000-0000-4000-8000-000000000000', LIMITS.imageBytes],
  ['POST', '/price-lists/read', LIMITS.priceListBytes],
  ['POST', '/services/import', 3 * LIMITS.priceListBytes],
])('refuses %s %s over %d bytes before any of the body is sent', async (method, path, limit) => {
  const headers = {
    authorization: `Bearer ${provider.token}`,
    'content-type': 'application/json',
    'content-length': limit + 1,
  };
  const upload = request(server.url + path, { method, headers }).on('error', () => {});
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

it('takes, shows and signs a proposal that is at every limit at once', async () => {
  const text = (limit) => '🎉'.repeat(limit);
  const sent = await provider.shared({
    clientName: text(LIMITS.name),
    title: text(LIMITS.title),
    notes: text(LIMITS.notes),
    terms: text(LIMITS.terms),
    lines: many(LIMITS.lines, () =>
      line(text(LIMITS.name), LIMITS.unitPrice, { descriptionSnapshot: text(LIMITS.description) }),
    ),
  });
  const stroke = many(LIMITS.signaturePoints / LIMITS.strokes, (index) => [index * Math.PI, index * Math.E]);
  expect((await server.visit(sent).page()).body).toContain(text(LIMITS.terms));
  expect(await server.visit(sent).sign({ strokes: many(LIMITS.strokes, () => stroke) })).toMatchObject({
    body: { totalAtSigning: '115999999998.84' },
  });
});

it.each([
  ['title', 'x'.repeat(LIMITS.title + 1)],
  ['notes', 'x'.repeat(LIMITS.notes + 1)],
  ['terms', 'x'.repeat(LIMITS.terms + 1)],
  ['lines', many(LIMITS.lines + 1, () => line('Menu', '1'))],
  // Refused for its length alone: finding fault with each item would take long.
  ['lines', many(300_000, () => ({}))],
])('refuses a draft with too much in %s', async (name, value) => {
  const { status, body } = await provider.send('POST', '/proposals', { [name]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [name]]);
});

it('refuses too many strokes, points or events, and saves nothing', async () => {
  const sent = await provider.shared();
  const visitor = server.visit(sent);
  const replies = [
    await visitor.sign({ strokes: many(LIMITS.strokes + 1, () => STROKES[0]) }),
    await visitor.sign({ strokes: [STROKES[0], many(LIMITS.signaturePoints, () => [1, 1])] }),
    await visitor.sign({ strokes: [many(400_000, () => 0)] }),
    await visitor.report(many(LIMITS.eventsPerRequest + 1, () => ({ type: 'opened' }))),
  ];
  expect(replies.map(({ status, body }) => [status, Object.keys(body.fields).length])).toEqual(
    Array(4).fill([400, 1]),
  );
  expect(await provider.reload(sent)).toEqual(sent);
});

it("refuses a price that passes the largest total at the client's quantity", async () => {
  const sent = await provider.shared();
  const [menu] = sent.lines;
  await server
    .visit(sent)
    .report([{ type: 'selection_changed', lineId: menu.id, selected: true, quantity: 9999 }]);
  const edit = { ...sent, lines: [{ ...menu, unitPrice: LIMITS.unitPrice }] };
  const { status, body } = await provider.send('PUT', `/proposals/${sent.id}`, edit);
  expect([status, Object.keys(body.fields)]).toEqual([400, ['lines']]);
});

it('still keeps choices and signs when the event log is full', async () => {
  const sent = await provider.shared();
  const choice = (quantity) => ({
    type: 'selection_changed',
    lineId: sent.lines[0].id,
    selected: true,
    quantity,
  });
  for (let logged = 0; logged <= LIMITS.eventsPerProposal; logged += LIMITS.eventsPerRequest)
    await server.visit(sent).report(many(LIMITS.eventsPerRequest, (index) => choice(index + 3)));

  await server.visit(sent).report([{ type: 'opened' }, choice(2)]);
  const returning = server.visit(sent);
  await returning.open();
  // The page repeats a report that got no answer.
  await returning.open();
  expect(await provider.reload(sent)).toMatchObject({
    status: 'viewed',
    total: '2900.00',
    eventCount: LIMITS.eventsPerProposal,
    openCount: 2,
  });
  expect((await server.visit(sent).sign()).status).toBe(200);
  const lastPage = await provider.get(`/proposals/${sent.id}/events?cursor=${LIMITS.eventsPerProposal}`);
  expect(lastPage.items).toMatchObject([{ type: 'authorised' }]);
});

it('refuses a record that an account has no room for, and still changes, signs and deletes those that it has', async () => {
  const limit = vi.spyOn(LIMITS, 'accountRecords', 'get').mockReturnValue(2);
  onTestFinished(() => limit.mockRestore());
  const full = await server.signUp();
  const service = (name) => ({ name, unitPrice: '485' });
  const importing = (...names) => full.send('POST', '/services/import', { services: names.map(service) });
  const FULL = { status: 413, body: { code: 'account_full' } };

  const [draft, sent] = [await full.draft(), await full.shared()];
  await full.post('/services', service('Menu'));
  expect(await importing('Bar', 'Tent')).toMatchObject(FULL);
  expect((await importing('Menu', 'Bar')).body).toMatchObject({ created: 1, updated: 1 });
  expect(await full.send('POST', '/services', service('Tent'))).toMatchObject(FULL);
  expect(await full.send('POST', '/proposals')).toMatchObject(FULL);

  await full.put(`/proposals/${draft.id}`, { ...draft, title: 'Still editable' });
  expect((await server.visit(sent).sign()).status).toBe(200);
  await full.delete(`/proposals/${draft.id}`);
  expect((await full.send('POST', '/proposals')).status).toBe(200);
});

import { LIMITS } from '@sales-proposal/core';
import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();
const eventsOf = async ({ id }) => (await provider.get(`/proposals/${id}/events`)).items;

it('reaches only the provider, once, as text, and changes no status', async () => {
  const sent = await provider.shared();
  const visitor = server.visit(sent);
  const message = '<b>Can the bar cost less?</b>';
  for (let tries = 0; tries < 2; tries++)
    expect((await visitor.reply('change', message, { lineId: sent.lines[1].id })).status).toBe(204);

  expect(await eventsOf(sent)).toMatchObject([{ type: 'replied', kind: 'change', message, lineName: 'Bar' }]);
  expect(await provider.reload(sent)).toMatchObject({ status: 'sent', revision: 1, lastReply: { message } });
  expect((await visitor.page()).body).not.toContain('cost less');
});

it('lets a client who declined still sign', async () => {
  const visitor = server.visit(await provider.shared());
  expect((await visitor.reply('decline', '', { reason: 'price' })).status).toBe(204);
  expect((await visitor.sign()).status).toBe(200);
  expect((await visitor.reply('question', 'And now?')).status).toBe(410);
});

it.each([
  ['question', ' '],
  ['question', 'x'.repeat(LIMITS.message + 1)],
  ['renew', ''],
  ['complaint', 'No'],
])('refuses the ill-formed %s, case %#', async (kind, message) => {
  expect((await server.visit(await provider.shared()).reply(kind, message)).status).toBe(400);
});

it('takes only a request to renew on an expired link, and notes the visit once', async () => {
  const sent = await provider.shared();
  const visitor = server.visit(sent);
  server.clock.advanceDays(20);
  const replies = [
    await visitor.open(),
    await visitor.open(),
    await visitor.reply('question', 'Hello?'),
    await visitor.reply('renew'),
  ];

  expect(replies.map(({ status }) => status)).toEqual([410, 410, 410, 204]);
  expect(await eventsOf(sent)).toMatchObject([{ type: 'opened_late' }, { type: 'replied', kind: 'renew' }]);
  expect(await provider.reload(sent)).toMatchObject({
    firstViewedAt: null,
    lastLateVisitAt: expect.any(String),
  });

  await provider.post(`/proposals/${sent.id}/cancel`);
  expect((await visitor.reply('renew', 'Please')).status).toBe(410);
});

it('stops at its limit', async () => {
  const visitor = server.visit(await provider.shared());
  for (let count = 0; count < LIMITS.repliesPerProposal; count++)
    await visitor.reply('question', `Question ${count}`);
  expect(await visitor.reply('question', 'One more')).toMatchObject({
    status: 429,
    body: { code: 'too_many_replies' },
  });
});

import { randomUUID } from 'node:crypto';
import { DAY_MS, later, markOn } from '@sales-proposal/core';
import { expect, onTestFinished, test } from 'vitest';
import { startPhone } from '@/testing/sync/phone';
import { serverWithPhones } from '@/testing/sync/setup';
import { readMarks } from './marks';
import { readNeeds } from './needs-you';

const server = await serverWithPhones();
const START = '2027-03-01T18:00:00.000Z';
const onDay = (days) => later(START, days * DAY_MS);

async function oneProposal(validUntil = '2027-03-20') {
  server.setTime(START);
  const { account, phone } = await server.provider();
  const sent = await account.shared({ validUntil });
  async function goTo(days, clientDoes?) {
    server.setTime(onDay(days));
    await clientDoes?.(server.visit(sent));
    await phone.sync();
  }
  async function mark(type, days?) {
    const id = randomUUID();
    await phone.change('mark', 'create', id, markOn(await phone.proposal(sent.id), type, phone.now(), days));
    return id;
  }
  async function needOn(days, reader = phone) {
    const [need] = (await reader.read((sql) => readNeeds(sql, onDay(days), 1))).rows;
    return need && (need.restsUntil ? 'resting' : need.reason);
  }
  return { account, phone, sent, goTo, mark, needOn };
}

test('all are counted, the soonest to expire first', async () => {
  const { account, phone, goTo } = await oneProposal('2027-04-30');
  for (const day of ['28', '25', '27', '26'])
    await account.shared({ title: day, validUntil: `2027-04-${day}` });
  await goTo(3);
  expect(await phone.read((sql) => readNeeds(sql, onDay(3), 3))).toMatchObject({
    due: 5,
    rows: [{ title: '25' }, { title: '26' }, { title: '27' }],
  });
});

test('a snooze holds offline, reaches the other phone, ends by itself and can be undone there', async () => {
  const { account, phone, sent, goTo, mark, needOn } = await oneProposal();
  const other = await startPhone(server.url, account);
  onTestFinished(other.stop);
  await goTo(4);
  const id = await mark('snoozed', 3);
  expect(await needOn(4)).toBe('resting');
  await phone.sync();
  await other.sync();
  expect([await needOn(6, other), await needOn(7, other)]).toEqual(['resting', 'unopened']);

  await other.change('mark', 'delete', id);
  await other.sync();
  await phone.sync();
  expect(await needOn(4)).toBe('unopened');
  expect(await phone.read((sql) => readMarks(sql, [sent.id]))).toEqual([]);
});

test('a rest ends for the last day, and one begun on that day ends with it', async () => {
  const { phone, sent, goTo, mark, needOn } = await oneProposal('2027-03-06');
  await goTo(3);
  await mark('snoozed', 7);
  expect([await needOn(4), await needOn(5)]).toEqual(['resting', 'expiring']);
  await goTo(5);
  await mark('reminded');
  expect(await needOn(5)).toBe('resting');
  expect(await phone.read((sql) => readMarks(sql, [sent.id]))).toMatchObject([
    { until: sent.expiresAt },
    { until: later(sent.expiresAt, -DAY_MS) },
  ]);
});

test('a rest also gives way to a validity that was shortened later', async () => {
  const { phone, sent, goTo, mark, needOn } = await oneProposal();
  await goTo(3);
  await mark('snoozed', 7);
  await phone.edit(sent.id, { validUntil: '2027-03-06' });
  expect([await needOn(4), await needOn(5)]).toEqual(['resting', 'expiring']);
});

test('a reply ends a rest and stays until it is answered, and a client who declined is not chased', async () => {
  const { goTo, mark, needOn } = await oneProposal();
  await goTo(3);
  await mark('snoozed', 7);
  await goTo(4, (client) => client.reply('question', 'Is parking included?'));
  expect([await needOn(4), await needOn(40)]).toEqual(['reply', 'reply']);
  await mark('answered');
  expect([await needOn(5), await needOn(18), await needOn(40)]).toEqual(['resting', 'expiring', undefined]);

  await goTo(8, (client) => client.reply('decline', '', { reason: 'price' }));
  expect(await needOn(8)).toBe('reply');
  await mark('answered');
  expect(await needOn(18)).toBeUndefined();
});

test('each new visit to an expired link calls again, until a new version is shared', async () => {
  const { account, sent, goTo, mark, needOn } = await oneProposal();
  await goTo(25, (client) => client.open());
  expect(await needOn(25)).toBe('returned');
  await mark('answered');
  expect(await needOn(30)).toBeUndefined();
  await goTo(26, (client) => client.open());
  expect(await needOn(26)).toBe('returned');

  await account.post(`/proposals/${(await account.post('/proposals', { replaces: sent.id })).id}/share`);
  await goTo(26);
  expect(await needOn(26)).toBeUndefined();
});

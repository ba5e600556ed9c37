import { expect, test, vi } from 'vitest';
import { createLocalNotifier } from '@/lib/notifier/local-notifier';
import { WAYS } from '@/testing/sync/network';
import { serverWithPhones } from '@/testing/sync/setup';
import { readUnseen } from './news';

vi.mock('@/lib/platform/notifications', () => ({ showNotification: async () => {} }));
vi.mock('@/lib/notifier/wording', () => ({ describeAnnouncement: () => ({}) }));

const server = await serverWithPhones();

/** Starts the app, syncs, and gives the kinds of news that it announced. */
async function openApp(phone) {
  await phone.restart();
  const heard = [];
  const notifier = createLocalNotifier(phone);
  notifier.onEvent(({ event }) => heard.push(event.type));
  await phone.sync();
  await notifier.check();
  return heard;
}

async function sharedProposal() {
  const { account, phone } = await server.provider();
  return { account, phone, proposal: await account.shared() };
}

test('a first open and a signature are each announced once, across restarts', async () => {
  const { phone, proposal } = await sharedProposal();
  await server.visit(proposal).open();
  expect(await openApp(phone)).toEqual(['opened']);
  await server.visit(proposal).open();
  expect(await openApp(phone)).toEqual([]);
  await server.visit(proposal).sign();
  expect(await openApp(phone)).toEqual(['authorised']);
  expect(await openApp(phone)).toEqual([]);
});

test('opened and signed while the app was closed is one notification', async () => {
  const { phone, proposal } = await sharedProposal();
  await server.visit(proposal).open();
  await server.visit(proposal).sign();
  expect(await openApp(phone)).toEqual(['authorised']);
});

test("what happened before a phone's first sync is not announced", async () => {
  const { account, proposal } = await sharedProposal();
  await server.visit(proposal).sign();
  expect(await openApp(await server.newPhone(account))).toEqual([]);
});

test('news waits while its events cannot be fetched, and only its events are', async () => {
  const { account, phone, proposal } = await sharedProposal();
  await account.shared();
  await server.visit(proposal).sign();
  await phone.over((deliver, { path }) => (path.includes('/events') ? WAYS.offline() : deliver()), openApp);
  expect(await openApp(phone)).toEqual(['authorised']);
  const paths = phone.network.delivered.map(({ path }) => path).filter((path) => path.includes('/events'));
  expect(paths).toEqual([`/proposals/${proposal.id}/events?cursor=0`]);
});

test('a restored backup repeats no news, but a signature given again is announced', async () => {
  const { phone, proposal } = await sharedProposal();
  await server.visit(proposal).open();
  await openApp(phone);
  const restore = server.backUp();
  await server.visit(proposal).sign();
  await openApp(phone);

  await restore();
  expect(await openApp(phone)).toEqual([]);
  await restore();
  server.clock.advanceDays(1);
  await server.visit(proposal).sign();
  expect(await openApp(phone)).toContain('authorised');
});

test('news comes signatures first, and two runs at once announce each item once', async () => {
  const { account, phone, proposal } = await sharedProposal();
  await server.visit(await account.shared()).sign();
  await server.visit(proposal).open();
  await phone.sync();
  const heard = [];
  const notifiers = [createLocalNotifier(phone), createLocalNotifier(phone)];
  for (const notifier of notifiers) notifier.onEvent(({ event }) => heard.push(event.type));
  await Promise.all(notifiers.map((notifier) => notifier.check()));
  expect(heard).toEqual(['authorised', 'opened']);
  expect(await phone.read(readUnseen)).toHaveLength(2);
});

test('what happens while the switch is off does not wait to be seen', async () => {
  const { phone, proposal } = await sharedProposal();
  await server.visit(proposal).sign();
  await phone.sync();
  const notifier = createLocalNotifier(phone);
  notifier.setEnabled(false);
  await notifier.check();
  expect([await phone.read(readUnseen), await openApp(phone)]).toEqual([[], []]);
});

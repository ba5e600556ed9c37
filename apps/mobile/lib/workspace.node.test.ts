import { fromFlat } from '@sales-proposal/core';
import { PASSWORD } from '@sales-proposal/server/testing';
import { expect, test } from 'vitest';
import { hasUnsentWork } from '@/lib/proposals/editing';
import { addDraft } from '@/lib/proposals/moves';
import { killAfter } from '@/testing/expo-sqlite';
import { serverWithPhones } from '@/testing/sync/setup';
import { openWorkspace } from './workspace';

const server = await serverWithPhones();

test('after a restart all is read from the database, with no request', async () => {
  const { phone } = await server.provider();
  await (await phone.openWizard()).type({ clientName: '林美 Núñez' });
  phone.network.delivered.length = 0;
  await phone.restart();
  expect(await phone.provider()).toMatchObject({ businessName: 'Banquetes del Sol' });
  expect(await phone.rows('summaries')).toMatchObject([{ stage: 'draft', clientName: '林美 Núñez' }]);
  expect(phone.network.delivered).toEqual([]);
});

test('wherever the app dies in a write, it leaves all of the change or none', async () => {
  const { account, phone } = await server.provider();
  const expired = await account.draft();
  await phone.sync();

  for (let statements = 0; ; statements++) {
    killAfter(phone.databaseName, statements);
    const renewedId = await addDraft(phone, fromFlat(expired).offer, fromFlat(expired)).catch(() => null);
    await phone.restart();
    expect(await phone.rows('summaries')).toMatchObject([{ id: renewedId ?? expired.id }]);
    expect(await phone.entries()).toHaveLength(renewedId ? 2 : 0);
    if (renewedId) return expect(statements).toBeGreaterThan(5);
  }
});

test('a draft saved offline survives a restart and a 401, and syncs at the next sign-in', async () => {
  const { account, phone } = await server.provider();
  const id = await phone.draft({ title: 'Garden wedding' });
  await phone.restart();
  await account.post('/auth/signout');
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  expect([phone.signedOut, await phone.read(hasUnsentWork)]).toEqual([true, true]);

  const session = await server.post('/auth/signin', { email: account.email, password: PASSWORD });
  phone.token = session.token;
  await phone.restart();
  await phone.sync();
  expect((await server.as(session).get('/proposals')).items).toMatchObject([{ id }]);
  expect(await phone.read(hasUnsentWork)).toBe(false);
});

test("another account on the same phone does not find the first one's changes", async () => {
  const open = (providerId) => openWorkspace({ providerId, api: null, onCommit: async () => {} });
  const first = await open('first');
  await first.queue([
    { kind: 'provider', action: 'update', id: 'first', label: '', body: { businessName: 'Sol' } },
  ]);
  await first.close({ erase: false });

  for (const providerId of ['second', 'first']) {
    const workspace = await open(providerId);
    expect(await workspace.read(hasUnsentWork)).toBe(providerId === 'first');
    await workspace.close({ erase: true });
  }
});

test('a database is not erased under a save that began just before signing out', async () => {
  const { phone } = await server.provider();
  const saving = phone.change('provider', 'update', phone.providerId, { businessName: 'Sol' });
  await phone.restart({ erase: async (sql) => !(await hasUnsentWork(sql)) });
  await saving;
  expect(await phone.provider()).toMatchObject({ businessName: 'Sol' });
});

test("text in a draft's open sheet is unsent work, until the sheet is closed", async () => {
  const { phone } = await server.provider();
  const id = await phone.draft({ title: 'Garden wedding' });
  await phone.sync();
  const wizard = await phone.openWizard(id);
  const keep = (sheet) => wizard.save({ ...wizard, typing: { mistyped: {}, sheet } });

  await keep({ kind: 'group', lineId: 'one', name: 'Drinks' });
  expect([await phone.entries(), await phone.read(hasUnsentWork)]).toEqual([[], true]);
  await keep(null);
  expect(await phone.read(hasUnsentWork)).toBe(false);
});

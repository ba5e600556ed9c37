import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { cleanStoredEmails } from '../database/migrations/007-clean-emails';
import { apiClient, PASSWORD } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const { db } = server.context;

it('signs in whatever the case and stray spaces of the address', async () => {
  const first = await server.post('/auth/signup', { email: ' Ventas@Example.com', password: PASSWORD });
  const second = await server.post('/auth/signin', { email: 'VENTAS@example.COM ', password: PASSWORD });
  expect(second.providerId).toBe(first.providerId);
  expect(await apiClient(server.url, second.token).get('/provider')).toMatchObject({
    businessName: '',
    currency: 'MXN',
  });
  expect(
    await server.send('POST', '/auth/signup', { email: 'ventas@example.com', password: PASSWORD }),
  ).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

it('answers a wrong password and an unknown address alike', async () => {
  const { email } = await server.signUp();
  const wrong = await server.send('POST', '/auth/signin', { email, password: 'not the password' });
  const unknown = await server.send('POST', '/auth/signin', {
    email: 'nobody@example.com',
    password: PASSWORD,
  });
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

it("names each bad field, in the reader's language", async () => {
  const { status, body } = await server.send(
    'POST',
    '/auth/signup',
    { email: 'ventas', password: 'short' },
    { 'accept-language': 'es-MX,es;q=0.9' },
  );
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    email: 'Escribe un correo como nombre@ejemplo.com',
    password: 'Usa al menos 8 caracteres',
  });
});

it('stores neither the password nor the token', async () => {
  const { token, providerId } = await server.signUp();
  const { passwordHash } = await db
    .selectFrom('accounts')
    .selectAll()
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow();
  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
});

it('ends a session at sign-out, or after 90 days without use', async () => {
  const [active, idle] = [await server.signUp(), await server.signUp()];
  server.clock.advanceDays(60);
  await active.get('/provider');
  server.clock.advanceDays(60);
  expect((await idle.send('GET', '/provider')).status).toBe(401);
  expect(
    (await active.send('POST', '/auth/signout', undefined, { 'content-type': 'application/json' })).status,
  ).toBe(204);
  expect((await active.send('GET', '/provider')).status).toBe(401);
});

it('deletes every record of an account and closes its links', async () => {
  const provider = await server.signUp();
  const { default: sharp } = await import('sharp');
  await provider.put(
    '/provider/logo',
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer(),
  );
  await provider.post('/services', { name: 'Menu', unitPrice: '485' }, { 'idempotency-key': 'one' });
  await provider.delete(`/proposals/${(await provider.draft()).id}`);
  const proposal = await provider.shared();
  await provider.post(`/proposals/${proposal.id}/owner-link`);
  await server.visit(proposal).sign();

  const tablesHolding = async () => {
    const tables = (await db.introspection.getTables()).map((table) => table.name);
    const contents = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
    return tables.filter((_, index) => JSON.stringify(contents[index]).includes(provider.providerId));
  };
  expect(await tablesHolding()).toHaveLength(13);
  expect((await provider.send('DELETE', '/account')).status).toBe(204);
  expect(await tablesHolding()).toEqual([]);
  expect((await server.visit(proposal).page()).status).toBe(410);
});

it('tells a deleted account from a signed-out one, and from one that it never held', async () => {
  const standing = async ({ providerId }) => (await server.post('/auth/standing', { providerId })).standing;
  const [kept, deleted] = [await server.signUp(), await server.signUp()];
  await kept.post('/auth/signout');
  await deleted.delete('/account');
  await server.post('/auth/signup', { email: deleted.email, password: PASSWORD });

  expect(await standing(kept)).toBe('exists');
  expect(await standing(deleted)).toBe('deleted');
  expect(await standing({ providerId: randomUUID() })).toBe('unknown');
});

it('lets accounts that were stored with invisible marks sign in, also two that share a clean address', async () => {
  const [alone, shared] = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
  const accounts = [
    { stored: `\u202a${alone}\u202c`, email: alone, password: 'the first password' },
    { stored: shared, email: shared, password: 'the second password' },
    { stored: `\u200b${shared}`, email: shared, password: 'the third password' },
  ];
  const ids = [];
  for (const { stored, password } of accounts) {
    const { providerId } = await server.post('/auth/signup', {
      email: `${randomUUID()}@example.com`,
      password,
    });
    await db.updateTable('accounts').set({ email: stored }).where('providerId', '=', providerId).execute();
    ids.push(providerId);
  }
  await cleanStoredEmails(db);

  for (const [index, { email, password }] of accounts.entries())
    expect((await server.post('/auth/signin', { email, password })).providerId).toBe(ids[index]);
  expect((await server.send('POST', '/auth/signin', { email: shared, password: PASSWORD })).status).toBe(401);
  expect((await server.send('POST', '/auth/signup', { email: alone, password: PASSWORD })).status).toBe(409);
});

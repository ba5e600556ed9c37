import { expect, it } from 'vitest';
import { PASSWORD } from '../testing';
import { serverForFile } from '../testing/use-server';
import { GUESSES } from './guesses';

const server = await serverForFile();
const guarded = await serverForFile({ environment: { RATE_LIMIT: 'on' } });
const newPassword = 'another long password';

const signIn = ({ email }, password) => server.send('POST', '/auth/signin', { email, password });
const statusFor = async (session) => (await server.as(session).send('GET', '/provider')).status;
const recover = ({ email }, code) => server.send('POST', '/auth/recover', { email, code, newPassword });

it('changes the password, and signs out the other devices only', async () => {
  const provider = await server.signUp();
  const { body: other } = await signIn(provider, PASSWORD);
  const change = (fields) =>
    provider.send('PUT', '/account/password', { currentPassword: PASSWORD, newPassword, ...fields });

  expect(await change({ currentPassword: 'a wrong one' })).toMatchObject({
    status: 403,
    body: { code: 'wrong_password' },
  });
  expect((await change({ newPassword: 'short' })).status).toBe(400);
  expect(await statusFor(other)).toBe(200);

  expect((await change({})).status).toBe(204);
  expect([await statusFor(provider), await statusFor(other)]).toEqual([200, 401]);
  expect([(await signIn(provider, PASSWORD)).status, (await signIn(provider, newPassword)).status]).toEqual([
    401, 200,
  ]);
});

it('takes the retry of a password change whose reply was lost, but no other use of the old password', async () => {
  const provider = await server.signUp();
  const changeTo = async (password) =>
    (await provider.send('PUT', '/account/password', { currentPassword: PASSWORD, newPassword: password }))
      .status;
  expect([
    await changeTo(newPassword),
    await changeTo(newPassword),
    await changeTo('a third long password'),
  ]).toEqual([204, 204, 403]);
  expect((await signIn(provider, newPassword)).status).toBe(200);
});

it('resets a forgotten password with the latest code, however it is typed, and only once', async () => {
  const provider = await server.signUp();
  const issue = (password = PASSWORD) => provider.send('POST', '/account/recovery-code', { password });
  expect((await recover(provider, 'none was issued')).status).toBe(401);
  expect((await issue('a wrong one')).status).toBe(403);
  const [earlier, latest] = [(await issue()).body.code, (await issue()).body.code];
  expect(await provider.get('/account')).toEqual({ email: provider.email, hasRecoveryCode: true });
  expect((await recover(provider, earlier)).status).toBe(401);
  expect((await recover(await server.signUp(), latest)).status).toBe(401);

  const typed = ` ${latest.toLowerCase().replaceAll('-', ' ')} `;
  const replies = await Promise.all([recover(provider, typed), recover(provider, typed)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  const { body: session } = replies.find(({ status }) => status === 200);
  expect([await statusFor(provider), await statusFor(session)]).toEqual([401, 200]);
  expect((await signIn(provider, newPassword)).status).toBe(200);
});

it('asks for the password before deleting, once the session is 15 minutes old', async () => {
  const provider = await server.signUp();
  const remove = async (body?) => (await provider.send('DELETE', '/account', body)).status;
  expect(await remove({ password: 'a wrong one' })).toBe(403);
  server.clock.advanceDays(15 / 1440);
  expect([await remove(), await remove({ password: PASSWORD })]).toEqual([403, 204]);
});

it.each([
  ['PUT', '/account/password', { currentPassword: 'a guess', newPassword }],
  ['POST', '/account/recovery-code', { password: 'a guess' }],
  ['DELETE', '/account', { password: 'a guess' }],
  ['POST', '/auth/recover', { code: 'a guess', newPassword }],
])('limits guessing at %s %s', async (method, path, body) => {
  const provider = await guarded.signUp();
  const guess = () => provider.send(method, path, { ...body, email: provider.email });
  for (let count = 0; count < GUESSES.perAddress; count++) expect((await guess()).status).not.toBe(429);
  expect(await guess()).toMatchObject({ status: 429, body: { code: 'too_many_guesses' } });
});

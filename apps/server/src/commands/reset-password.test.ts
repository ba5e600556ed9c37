import { expect, it } from 'vitest';
import { GUESSES } from '../accounts/guesses';
import { PASSWORD } from '../testing';
import { refusalSaying, runCommand } from '../testing/processes';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile({ environment: { RATE_LIMIT: 'on' } });
const reset = (email, input) => runCommand(['reset-password', email], server.installation, input);
const signIn = async ({ email }, password) =>
  (await server.send('POST', '/auth/signin', { email, password })).status;

it("sets the password without showing it, ends only that account's sessions, and lets its owner in at once", async () => {
  const [provider, other] = [await server.signUp(), await server.signUp()];
  for (let count = 0; count < GUESSES.perAddress; count++) await signIn(provider, 'a forgotten password');
  const { code, stdout, stderr } = await reset(provider.email.toUpperCase(), 'contraseña nueva\n');

  expect(code).toBe(0);
  expect(stdout + stderr).not.toContain('contraseña');
  expect([await signIn(provider, PASSWORD), await signIn(provider, 'contraseña nueva')]).toEqual([401, 200]);
  expect((await provider.send('GET', '/provider')).status).toBe(401);
  expect((await other.send('GET', '/provider')).status).toBe(200);
});

it('changes nothing for an unknown address, a short password or none', async () => {
  const provider = await server.signUp();
  expect(await reset('nobody@example.com', `${PASSWORD}\n`)).toEqual(refusalSaying('No account'));
  for (const input of ['short\n', ''])
    expect(await reset(provider.email, input)).toEqual(refusalSaying('8 to 200'));
  expect((await provider.send('GET', '/provider')).status).toBe(200);
});

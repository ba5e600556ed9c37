import { describe, expect, it } from 'vitest';
import { GUESSES } from '../accounts/guesses';
import { RATE_LIMITS } from '../http/rate-limits';
import { PASSWORD } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile({ environment: { RATE_LIMIT: 'on', TRUST_PROXY: 'true' } });
const sibling = await serverForFile({ environment: server.installation });
const direct = await serverForFile({ environment: { RATE_LIMIT: 'on' } });
const unaware = await serverForFile({ environment: { RATE_LIMIT: 'on' } });
const proxyless = await serverForFile({ environment: { RATE_LIMIT: 'on', TRUST_PROXY: '0' } });

/** What the proxy in front says of a request. The addresses are those set aside for examples. */
const from = (visitor) => ({ 'x-forwarded-for': `203.0.113.${visitor}` });

async function statusCounts(count, send) {
  const counts = {};
  for (let start = 0; start < count; start += 20) {
    const batch = Array.from({ length: Math.min(20, count - start) }, (_, index) => send(start + index));
    for (const { status } of await Promise.all(batch)) counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

it.each([
  ['/auth/signup', RATE_LIMITS.signUp],
  ['/auth/signin', RATE_LIMITS.signIn],
  ['/p/any/events', RATE_LIMITS.events],
  ['/p/any/authorise', RATE_LIMITS.signing],
])('limits %s for one address and no other', async (path, { rateLimit: { max } }) => {
  expect(await statusCounts(max, () => server.send('POST', path, {}, from(1)))).toEqual({ 400: max });
  const { status, body, headers } = await server.send('POST', path, {}, from(1));
  expect([status, body.code, headers.has('retry-after')]).toEqual([429, 'rate_limited', true]);
  expect((await server.send('POST', path, {}, from(2))).status).toBe(400);
});

it.each([
  ['PUT', '/provider/logo'],
  ['POST', '/price-lists/read'],
])('limits %s %s', async (method, path) => {
  const provider = await server.signUp();
  const { max } = RATE_LIMITS.upload.rateLimit;
  expect(await statusCounts(max + 1, () => provider.send(method, path))).toEqual({ 400: max, 429: 1 });
});

it.each([
  ['with no proxy', direct],
  ['behind a proxy', server],
])('takes no address that a visitor claims %s', async (_, target) => {
  const { max } = RATE_LIMITS.signUp.rateLimit;
  const claim = (index) => ({
    'x-forwarded-for': `198.51.100.${index}${target === server ? ', 203.0.113.3' : ''}`,
  });
  expect(
    await statusCounts(max + 1, (index) => target.send('POST', '/auth/signup', {}, claim(index))),
  ).toEqual({
    400: max,
    429: 1,
  });
});

it("never holds up a phone that replays a day's queue", async () => {
  const provider = await server.signUp();
  const save = () => provider.send('POST', '/services', { name: 'Menu', unitPrice: '485' });
  expect(await statusCounts(200, save)).toEqual({ 200: 200 });
  expect((await save()).headers.has('x-ratelimit-limit')).toBe(false);
});

describe('guessing a password', () => {
  const signIn = (email, password, visitor, target = server) =>
    target.send('POST', '/auth/signin', { email, password }, from(visitor));

  it('stops across processes, even for tries sent at once, until the time is up', async () => {
    const [{ email }, colleague] = [await server.signUp(), await server.signUp()];
    const guess = (index) => signIn(email, 'a guess', 10, index % 2 ? sibling : server);
    expect(await statusCounts(GUESSES.perAddress + 4, guess)).toEqual({ 401: GUESSES.perAddress, 429: 4 });

    const refused = await signIn(email, PASSWORD, 10);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect((await signIn(colleague.email, PASSWORD, 10)).status).toBe(200);
    expect((await signIn(email, PASSWORD, 11)).status).toBe(200);
    expect((await signIn(email, PASSWORD, 10)).status).toBe(429);
    server.clock.jumpTo(Date.now() + GUESSES.windowMs + 1000);
    expect((await signIn(email, PASSWORD, 10)).status).toBe(200);
  });

  it('gets fewer tries from each of many addresses, and still cannot lock the owner out', async () => {
    const { email } = await server.signUp();
    await statusCounts(GUESSES.manyAddresses, (index) => signIn(email, 'a guess', 20 + index));
    expect(await statusCounts(GUESSES.perAddressOfMany + 1, () => signIn(email, 'a guess', 30))).toEqual({
      401: GUESSES.perAddressOfMany,
      429: 1,
    });
    for (let count = 0; count <= GUESSES.perAddressOfMany; count++)
      expect((await signIn(email, PASSWORD, 31)).status).toBe(200);
  });

  it('locks out only the guesser behind a proxy that TRUST_PROXY does not name', async () => {
    const { email } = await unaware.signUp();
    const { max } = RATE_LIMITS.signIn.rateLimit;
    expect(await statusCounts(max + 1, () => signIn(email, 'a guess', 50, unaware))).toEqual({
      401: GUESSES.perAddress,
      429: max + 1 - GUESSES.perAddress,
    });
    expect((await signIn(email, PASSWORD, 51, unaware)).status).toBe(200);
  });

  it.each([
    ['unset', GUESSES.hearsayAddresses, unaware],
    ['0', GUESSES.perAddress, proxyless],
  ])('from made-up addresses, with TRUST_PROXY %s, stops after %i', async (_, allowed, target) => {
    const { email } = await target.signUp();
    for (let count = 0; count < allowed; count++)
      expect((await signIn(email, 'a guess', 100 + count, target)).status).toBe(401);
    expect((await signIn(email, 'a guess', 99, target)).status).toBe(429);
  });

  it('does not tell whether the address has an account', async () => {
    expect(
      await statusCounts(GUESSES.perAddress + 1, () => signIn('nobody@example.com', 'a guess', 40)),
    ).toEqual({
      401: GUESSES.perAddress,
      429: 1,
    });
  });
});

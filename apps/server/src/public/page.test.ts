import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();

it('answers unknown, unshared, cancelled and deleted links with one and the same page', async () => {
  const [unshared, deleted, cancelled] = [
    await provider.draft(),
    await provider.draft(),
    await provider.shared(),
  ];
  await provider.delete(`/proposals/${deleted.id}`);
  await provider.post(`/proposals/${cancelled.id}/cancel`);
  const pages = await Promise.all(
    [{ publicToken: 'unknown' }, { publicToken: 'x'.repeat(500) }, unshared, deleted, cancelled].map(
      (proposal) => server.visit(proposal).page(),
    ),
  );

  expect(pages[0].body).toContain('This proposal is no longer available');
  expect(pages.map(({ status, body }) => [status, body])).toEqual(Array(5).fill([410, pages[0].body]));
});

it('shows an expired link in the brand, with nothing of the client or the prices, until it is cancelled', async () => {
  const sent = await provider.shared({ clientName: 'Hacienda Norte' });
  const visitor = server.visit(sent);
  expect((await visitor.page()).status).toBe(200);
  server.clock.advanceDays(17);

  const { headers } = await visitor.page();
  const { status, body } = await visitor.page({ 'if-none-match': headers.get('etag') });
  expect(status).toBe(410);
  expect(body).toMatch(/Banquetes del Sol.*This proposal is no longer available.*Ask for a new proposal/s);
  expect(body).not.toMatch(/Hacienda|Garden wedding|1,?740|1,?000\.00/);

  await provider.post(`/proposals/${sent.id}/cancel`);
  expect((await visitor.page()).body).toBe((await server.visit({ publicToken: 'unknown' }).page()).body);
});

it('never serves a page from before an edit or a change of brand', async () => {
  const sent = await provider.shared();
  const visitor = server.visit(sent);
  const unchanged = { 'if-none-match': (await visitor.page()).headers.get('etag') };
  expect((await visitor.page(unchanged)).status).toBe(304);

  await provider.put(`/proposals/${sent.id}`, { ...sent, title: 'Spring wedding' });
  expect((await visitor.page(unchanged)).body).toContain('Spring wedding');
  await provider.put('/provider', { businessName: 'Banquetes Luna' });
  expect((await visitor.page()).body).toContain('Banquetes Luna');
});

it.each(['br', 'gzip', 'identity'])('serves the same page as %s', async (encoding) => {
  const { headers, body } = await server.visit(await provider.shared()).page({ 'accept-encoding': encoding });
  expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
  expect(body).toContain('Garden wedding');
});

it.each([
  [10, 40_000],
  [100, 55_000],
])('sends a browser %i described lines within %i bytes', async (numRuns, budget) => {
  const words = (count) =>
    fc.array(fc.lorem({ maxCount: 1 }), { minLength: count, maxLength: count }).map((all) => all.join(' '));
  const anyLine = fc.record({
    nameSnapshot: words(3),
    descriptionSnapshot: words(20),
    unitPrice: fc.nat(99_999).map(String),
    quantity: fc.integer({ min: 1, max: 200 }),
  });
  const lines = fc.sample(anyLine, { ...SEEDED, numRuns, unbiased: true });
  const { url } = await provider.shared({ lines, locale: 'es-MX' });

  // fetch would decode the body.
  const [response] = await once(
    get(url, { headers: { 'accept-encoding': 'gzip, deflate, br, zstd' } }),
    'response',
  );
  expect(response.headers['content-encoding']).toBe('br');
  expect((await buffer(response)).length).toBeLessThan(budget);
});

it('keeps pages and error pages out of indexes and referrers', async () => {
  const { url } = await provider.shared();
  for (const [method, path] of [
    ['GET', url],
    ['HEAD', url],
    ['GET', '/p/unknown'],
    ['GET', '/p/%zz'],
    ['GET', '/nothing'],
  ]) {
    const { headers } = await server.send(method, path, undefined, { accept: 'text/html' });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000',
    });
    expect([...headers].join()).not.toMatch(/upgrade-insecure|powered|fastify|helmet/i);
  }
});

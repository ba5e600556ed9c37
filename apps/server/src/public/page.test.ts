import { expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();

it('answers unknown, unshared, cancelled, deleted and expired links with one and the same page', async () => {
  const [unshared, deleted, cancelled, expired] = [
    await provider.draft(),
    await provider.draft(),
    await provider.shared(),
    await provider.shared(),
  ];
  await provider.delete(`/proposals/${deleted.id}`);
  await provider.post(`/proposals/${cancelled.id}/cancel`);
  const pages = await Promise.all(
    [{ publicToken: 'unknown' }, { publicToken: 'x'.repeat(500) }, unshared, deleted, cancelled].map(
      (proposal) => server.visit(proposal).page(),
    ),
  );
  server.clock.advanceDays(17);
  pages.push(await server.visit(expired).page());

  expect(pages[0].body).toContain('This proposal is no longer available');
  expect(pages.map(({ status, body }) => [status, body])).toEqual(Array(6).fill([410, pages[0].body]));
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
  [10, 'gzip', 30_000],
  [100, 'br', 40_000],
])('sends a browser %i lines as %s, within %i bytes', async (length, encoding, budget) => {
  const lines = Array.from({ length }, (_, index) => line(`Course ${index}`, `${100 + index * 37}`));
  const { headers } = await server
    .visit(await provider.shared({ lines }))
    .page({ 'accept-encoding': 'gzip, deflate, br' });
  expect(headers.get('content-encoding')).toBe(encoding);
  expect(Number(headers.get('content-length'))).toBeLessThan(budget);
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
    });
  }
});

import { expect, it } from 'vitest';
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

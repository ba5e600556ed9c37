import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';
import { randomToken } from '../tokens';

const server = await serverForFile();
const provider = await server.signUp();

async function open(url) {
  const reply = await fetch(url, { headers: { accept: 'text/html' } });
  return {
    status: reply.status,
    url: reply.url,
    isProposal: (await reply.text()).includes('Garden wedding'),
  };
}

it.each(['.', ')', '*', '_', '/', '%20', '%', '&fbclid=x', ').%20See/you', '/?utm_source=x'])(
  'leads a link followed by %s to its plain address',
  async (tail) => {
    const { url } = await provider.shared();
    expect(await open(url + tail)).toEqual({ status: 200, url, isProposal: true });
  },
);

it('keeps a closed link closed, whatever follows it', async () => {
  const { id, url } = await provider.shared();
  await provider.post(`/proposals/${id}/cancel`);
  for (const damaged of [`${url}.`, `${url}/`, url.slice(0, -1)])
    expect(await open(damaged)).toMatchObject({ status: 410, isProposal: false });
});

it('makes tokens of letters and digits only', () => {
  expect(Array.from({ length: 200 }, randomToken).join('')).toMatch(/^[A-Za-z\d]{6400}$/);
});

it.each(['-', '_'])('opens an older link that ends in %s, whole or cut', async (last) => {
  const { id } = await provider.shared();
  const publicToken = `a-b_${randomToken().slice(5)}${last}`;
  await server.context.db.updateTable('proposals').set({ publicToken }).where('id', '=', id).execute();
  const url = `${server.url}/p/${publicToken}`;
  for (const delivered of [url, url.slice(0, -1)])
    expect(await open(delivered)).toEqual({ status: 200, url, isProposal: true });
});

import { hash } from 'node:crypto';
import canonicalize from 'canonicalize';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { furnishedProvider } from '../testing/examples';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

const download = ({ token }, signal?) =>
  fetch(`${server.url}/account/export`, { headers: { authorization: `Bearer ${token}` }, signal });
const filesOf = async (provider) => unzipSync(await (await download(provider)).bytes());

it("holds all of an account's records, signed PDFs and photos, and nothing of another's", async () => {
  const [provider] = [
    await furnishedProvider(server),
    await server.signUp({ businessName: 'Somebody else' }),
  ];
  const sent = await provider.shared({ clientName: '=1+1' });
  await server.visit(sent).reply('question', 'Is there "parking"?');
  await server.visit(sent).sign();
  const files = await filesOf(provider);
  const text = (name) => strFromU8(files[name]);

  expect(Object.keys(files)).toEqual(
    expect.arrayContaining([
      'templates.json',
      'signed/Proposal-0002-v1.pdf',
      `photos/${provider.records.brand.logoId}.jpg`,
    ]),
  );
  expect(JSON.parse(text('brand.json'))).toEqual(await provider.get('/provider'));
  expect(JSON.parse(text('services.json'))).toEqual((await provider.get('/services')).items);
  expect(text('services.csv')).toContain('Menu,485.00');

  const proposals = JSON.parse(text('proposals.json'));
  const { events, ...signed } = proposals.find(({ id }) => id === sent.id);
  const { fingerprint, ...authorisation } = signed.authorisation;
  expect(proposals).toHaveLength(3);
  expect(signed).toEqual(await provider.reload(sent));
  expect(events).toEqual((await provider.get(`/proposals/${sent.id}/events`)).items);
  expect(hash('sha256', canonicalize(authorisation))).toBe(fingerprint);

  expect(text('proposals.csv')).toContain(`${sent.id},2,1,authorised,Garden wedding,"'=1+1"`);
  expect(text('events.csv')).toContain('question,"Is there ""parking""?"');
  expect(text('agreements.csv')).toContain(`1740.00,${fingerprint},,Bar,1,500.00,500.00`);
  expect(text('signed/Proposal-0002-v1.pdf')).toMatch(/^%PDF/);
  expect(Object.keys(files).map(text).join()).not.toMatch(/Somebody else|argon2/);
});

it('has each proposal once past its first page, also after a download was broken off', async () => {
  const provider = await server.signUp();
  const ids = [];
  for (let count = 0; count < 120; count++) ids.push((await provider.draft()).id);
  const leaving = new AbortController();
  await download(provider, leaving.signal);
  leaving.abort();

  const files = await filesOf(provider);
  expect(JSON.parse(strFromU8(files['proposals.json'])).map(({ id }) => id)).toEqual(ids.sort());
  expect(strFromU8(files['proposals.csv']).trim().split('\r\n')).toHaveLength(121);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fingerprintOf } from '../public/fingerprint';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const { db } = server.context;

const TABLES = ['records', 'proposals', 'authorisations', 'events', 'deletions', 'eras'];

/** Gives a function that takes one account back to this moment, on either database. */
async function backUp({ providerId }) {
  const rows = await Promise.all(
    TABLES.map((table) => db.selectFrom(table).selectAll().where('providerId', '=', providerId).execute()),
  );
  const provider = await db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', providerId)
    .executeTakeFirst();
  return async () => {
    for (const table of TABLES.toReversed())
      await db.deleteFrom(table).where('providerId', '=', providerId).execute();
    await db.updateTable('providers').set(provider).where('id', '=', providerId).execute();
    for (const [index, table] of TABLES.entries())
      if (rows[index].length > 0) await db.insertInto(table).values(rows[index]).execute();
  };
}

const sendBack = async (provider, ...records) =>
  (
    await provider.post('/recovery', {
      items: records.map((record) => ({ kind: 'proposal', id: record.id, record })),
    })
  ).items.map(({ outcome }) => outcome);

async function lostSignature() {
  const provider = await server.signUp();
  const sent = await provider.shared();
  const goBack = await backUp(provider);
  await server.visit(sent).sign();
  const signed = await provider.reload(sent);
  await goBack();
  return { provider, sent, signed };
}

it('takes back an agreement word for word, once, and its link can no longer be signed', async () => {
  const { provider, sent, signed } = await lostSignature();
  expect([await sendBack(provider, signed), await sendBack(provider, signed)]).toEqual([
    ['recovered'],
    ['known'],
  ]);
  await server.visit(sent).sign({ signerName: 'Somebody else' });
  expect((await provider.reload(sent)).authorisation).toEqual(signed.authorisation);
  expect((await provider.get(`/proposals/${sent.id}/events`)).items).toMatchObject([
    { type: 'authorised', occurredAt: signed.authorisedAt },
  ]);
  expect((await provider.get('/dashboard?period=all')).statuses.authorised.count).toBe(1);
});

describe('a forged agreement is refused', () => {
  const altered = ({ authorisation, ...signed }, fields) => ({
    ...signed,
    authorisation: { ...authorisation, ...fields },
  });
  function refingerprinted(signed) {
    const { fingerprint, ...fields } = signed.authorisation;
    return altered(signed, { fingerprint: fingerprintOf(fields) });
  }

  it.each([
    ['with another total', ({ signed }) => altered(signed, { totalAtSigning: '9.00' })],
    [
      'with a fingerprint to match',
      ({ signed }) => refingerprinted(altered(signed, { signerName: 'Nobody' })),
    ],
    ['with no seal', ({ signed }) => ({ ...signed, seal: undefined })],
    ['with the seal of the unsigned proposal', ({ signed, sent }) => ({ ...signed, seal: sent.seal })],
    [
      'with only a date of signing',
      ({ signed, sent }) => ({ ...signed, seal: sent.seal, authorisation: null }),
    ],
    [
      'with another date of signing',
      ({ signed }) => ({ ...signed, authorisedAt: '2020-01-01T00:00:00.000Z' }),
    ],
    ['on another proposal', ({ signed }) => ({ ...signed, id: randomUUID() })],
    ['under another link', ({ signed }) => ({ ...signed, publicToken: 'x'.repeat(32) })],
  ])('%s', async (_, forge) => {
    const lost = await lostSignature();
    expect(await sendBack(lost.provider, forge(lost))).toEqual(['refused']);
    expect((await lost.provider.get('/proposals')).items).toEqual([lost.sent]);
  });

  it('from another provider', async () => {
    const [{ signed }, other] = [await lostSignature(), await server.signUp()];
    expect(await sendBack(other, signed, { ...signed, providerId: other.providerId })).toEqual([
      'refused',
      'refused',
    ]);
  });
});

it('lets no unsigned copy undo a signature, however new it claims to be', async () => {
  const { provider, sent, signed } = await lostSignature();
  await sendBack(provider, signed);
  const lineage = { writes: [...(await provider.reload(sent)).lineage.writes, 'later.1'], edit: 'later.1' };
  await sendBack(provider, { ...sent, title: 'Another job', cancelledAt: sent.sentAt, lineage });
  expect(await provider.reload(sent)).toMatchObject({
    status: 'authorised',
    title: sent.title,
    cancelledAt: null,
  });
});

it('keeps both agreements if the link was signed again before the first came back', async () => {
  const { provider, sent, signed } = await lostSignature();
  await server.visit(sent).sign({ signerName: 'Again' });
  expect([await sendBack(provider, signed), await sendBack(provider, signed)]).toEqual([
    ['signed_twice', 'known'],
    ['known'],
  ]);
  const { items } = await provider.get('/proposals');
  expect(items.map(({ authorisation }) => authorisation.signerName).sort()).toEqual([
    'Again',
    'Hacienda Norte',
  ]);
});

it("takes a lost edit without a second version, if all that happened since is a client's visit", async () => {
  const provider = await server.signUp();
  const sent = await provider.shared();
  const goBack = await backUp(provider);
  const edited = await provider.put(`/proposals/${sent.id}`, { ...sent, discountRate: '0.15' });
  await goBack();
  await server.visit(sent).open();
  await sendBack(provider, edited);
  expect((await provider.get('/proposals')).items).toMatchObject([{ status: 'viewed', total: edited.total }]);
  expect((await server.visit(sent).sign()).status).toBe(409);
});

it.each([['old, then new'], ['new, then old'], ['new']])(
  "gives a deal's link and number back to its latest version, sent as %s",
  async (order) => {
    const provider = await server.signUp();
    const first = await provider.shared();
    const goBack = await backUp(provider);
    const { id } = await provider.post('/proposals', { replaces: first.id, title: 'Second thoughts' });
    const versions = {
      new: await provider.post(`/proposals/${id}/share`),
      old: await provider.reload(first),
    };
    await goBack();
    for (const name of order.split(', then ')) await sendBack(provider, versions[name]);

    expect(await provider.reload(first)).toMatchObject({ status: 'cancelled', replacedBy: id });
    expect(await provider.reload({ id })).toMatchObject({ url: first.url, number: first.number, version: 2 });
    expect((await provider.shared()).number).toBe(first.number + 1);
  },
);

it('starts the feed afresh, and refuses a change to a lost copy, even once the counter has caught up', async () => {
  const provider = await server.signUp();
  const { id } = await provider.post('/services', { name: 'Menu', unitPrice: '485' });
  const [earlier, goBack] = [await provider.get('/changes'), await backUp(provider)];
  const { lineage } = await provider.put(`/services/${id}`, { unitPrice: '500' });
  const { cursor } = await provider.get('/changes');
  await goBack();
  for (const name of ['A', 'B']) await provider.post('/services', { name, unitPrice: '1' });

  expect((await provider.get(`/changes?since=${cursor}`)).reset).toBe(true);
  expect((await provider.get(`/changes?since=${earlier.cursor}`)).reset).toBe(false);
  expect(
    await provider.send('PUT', `/services/${id}`, { name: 'Bar' }, { 'last-write': lineage.writes.at(-1) }),
  ).toMatchObject({
    status: 409,
    body: { code: 'went_back' },
  });
});

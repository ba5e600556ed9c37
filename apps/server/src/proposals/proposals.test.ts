import { flatProposalSchema } from '@sales-proposal/core';
import { describe, expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile({ environment: { PUBLIC_URL: 'https://quotes.example.com' } });
const provider = await server.signUp();
const edit = (proposal, changes, headers?) =>
  provider.send('PUT', `/proposals/${proposal.id}`, { ...proposal, ...changes }, headers);

describe('a draft', () => {
  it("may be empty, and is valid for 15 days in the provider's zone", async () => {
    server.clock.stopAt('2027-01-08T03:00:00Z');
    const draft = await (await server.signUp()).post('/proposals');
    expect(flatProposalSchema.strict().parse(draft)).toMatchObject({
      status: 'draft',
      validUntil: '2027-01-22',
      total: '0.00',
      url: null,
      revision: 1,
    });
  });

  it('keeps a half-written e-mail address, but cannot be shared with it', async () => {
    const draft = await provider.post('/proposals', { clientEmail: 'eventos@' });
    const { status, body } = await provider.send('POST', `/proposals/${draft.id}/share`);
    expect([status, Object.keys(body.fields)]).toEqual([
      400,
      ['clientName', 'clientEmail', 'title', 'lines'],
    ]);
    expect(await provider.reload(draft)).toMatchObject({ status: 'draft', clientEmail: 'eventos@' });
  });

  it('still takes saves after it expires', async () => {
    const draft = await provider.draft();
    server.clock.advanceDays(17);
    expect((await edit(draft, { title: 'Later' })).body).toMatchObject({ status: 'expired', title: 'Later' });
  });

  it.each([
    ['101 lines', { lines: Array(101).fill(line('Chair', '1')) }, 'lines'],
    ['too large a total', { lines: [line('Tower', '999999999.99', { quantity: 9999 })] }, 'lines'],
    ['a quantity of zero', { lines: [line('Chair', '1', { quantity: 0 })] }, 'lines.0.quantity'],
    ['cents in yen', { currency: 'JPY', lines: [line('Chair', '1.50')] }, 'lines.0.unitPrice'],
    ['a day that does not exist', { eventDate: '2027-02-30' }, 'eventDate'],
  ])('is refused with %s', async (_, fields, field) => {
    const { status, body } = await provider.send('POST', '/proposals', fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});

it('is marked sent by the first share only', async () => {
  const sent = await provider.shared();
  expect(sent).toMatchObject({
    status: 'sent',
    total: '1740.00',
    url: expect.stringMatching(/^https:\/\/quotes\.example\.com\/p\/[\w-]{32}$/),
  });
  server.clock.advanceDays(1);
  expect(await provider.post(`/proposals/${sent.id}/share`)).toEqual(sent);
  expect((await provider.send('DELETE', `/proposals/${sent.id}`)).status).toBe(409);
});

it('keeps its amounts when the brand changes currency and tax', async () => {
  const own = await server.signUp();
  const sent = await own.shared();
  await own.put('/provider', { currency: 'CLP', taxRate: '0.19' });
  expect(await own.reload(sent)).toEqual(sent);
  expect(await own.draft({ lines: [line('Tour', '45990')] })).toMatchObject({
    currency: 'CLP',
    tax: '8738',
    total: '54728',
  });
});

describe('an edit', () => {
  it('begun while sent lands after the client opens the page, and one begun later does not', async () => {
    const sent = await provider.shared();
    await server.visit(sent).open();
    const { body: edited } = await edit(sent, { title: 'Spring wedding' });
    expect(edited).toMatchObject({ status: 'viewed', title: 'Spring wedding', revision: 2 });
    expect(await edit(edited, { title: 'Too late' })).toMatchObject({
      status: 409,
      body: { code: 'proposal_viewed' },
    });
  });

  it('from an older revision is refused, unless it repeats an idempotency key', async () => {
    const draft = await provider.draft();
    const first = await edit(draft, { title: 'One' }, { 'idempotency-key': 'save-1' });
    expect((await edit(draft, { title: 'One' }, { 'idempotency-key': 'save-1' })).body).toEqual(first.body);
    expect(await edit(draft, { title: 'Two' })).toMatchObject({
      status: 409,
      body: { code: 'revision_conflict' },
    });
  });

  it('cannot reprice what was signed', async () => {
    const sent = await provider.shared({ lines: [line('Coverage', '5000')] });
    await server.visit(sent).sign();
    expect(await edit(sent, { lines: [line('Coverage', '6000')] })).toMatchObject({
      status: 409,
      body: { code: 'proposal_authorised' },
    });
    expect((await provider.send('POST', `/proposals/${sent.id}/cancel`)).status).toBe(409);
    expect(await provider.reload(sent)).toMatchObject({ status: 'authorised', total: '5800.00' });
  });

  it('cannot leave a shared page incomplete or in another currency', async () => {
    const sent = await provider.shared();
    expect((await edit(sent, { lines: [] })).body.fields).toEqual({ lines: 'Choose at least one service' });
    expect((await edit(sent, { currency: 'USD' })).body.fields).toHaveProperty('currency');
  });
});

it('stays cancelled after its validity ends', async () => {
  const sent = await provider.shared();
  await provider.post(`/proposals/${sent.id}/cancel`);
  server.clock.advanceDays(30);
  expect((await provider.reload(sent)).status).toBe('cancelled');
  expect((await provider.send('POST', `/proposals/${sent.id}/share`)).status).toBe(409);
});

it('lists proposals made in the same instant once each across pages', async () => {
  const own = await server.signUp();
  server.clock.stopAt(Date.now());
  await Promise.all(Array.from({ length: 105 }, () => own.post('/proposals')));
  const first = await own.get('/proposals');
  const second = await own.get(`/proposals?cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(105);
  expect([second.items.length, second.nextCursor]).toEqual([5, null]);
});

import { beforeAll, describe, expect, it } from 'vitest';
import { PASSWORD } from '../testing';
import { exampleRequest, furnishedProvider, routeName, sendRequest } from '../testing/examples';
import { allRecords } from '../testing/feed';
import { serverForFile } from '../testing/use-server';
import { smallWebApp } from '../testing/web-app';

/** Any route that is not named here must be private. */
const PUBLIC_ROUTES = [
  'GET /',
  'GET /app/*',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/standing',
  'GET /p/:token',
  'POST /p/:token/events',
  'POST /p/:token/authorise',
  'POST /p/:token/replies',
  'GET /p/:token/pdf',
  'POST /auth/recover',
  'GET /f/:file',
  'GET /o/:token',
  'GET /i/:file',
];

const server = await serverForFile({ webAppDir: smallWebApp() });
const privateRoutes = server.routes.filter((route) => !PUBLIC_ROUTES.includes(routeName(route)));

const SECRET = 'Only the owner knows';
const owner = await furnishedProvider(server);
const { service, draft, sent } = owner.records;
const sharedKey = { 'idempotency-key': 'one key for both providers' };
// The examples keep the records as they were, so the secret can reach a stranger only through the server.
await owner.put('/provider', { businessName: SECRET }, sharedKey);
await owner.put(`/services/${service.id}`, { description: SECRET });
for (const proposal of [draft, sent])
  await owner.put(`/proposals/${proposal.id}`, { ...proposal, notes: SECRET });
await server.visit(sent, SECRET).report([{ type: 'line_viewed', lineId: sent.lines[0].id }]);

it('finds the routes, and documents exactly the private ones as such', () => {
  expect(server.routes.map(routeName)).toEqual(expect.arrayContaining([...PUBLIC_ROUTES, 'DELETE /account']));
  expect(server.routes.filter((route) => route.schema?.security)).toEqual(privateRoutes);
});

describe.each(privateRoutes.map((route) => [routeName(route), route]))('%s', (_, route) => {
  const request = exampleRequest(route, owner);
  const signIn = () => server.post('/auth/signin', { email: owner.email, password: PASSWORD });
  let before;
  beforeAll(async () => void (before = await allRecords(owner)));

  it('refuses a missing, made-up, signed-out or expired token', async () => {
    const signedOut = await signIn();
    await server.as(signedOut).post('/auth/signout');
    server.clock.advanceDays(-91);
    const expired = await signIn();
    server.clock.reset();

    for (const session of [{}, { token: sent.publicToken }, signedOut, expired])
      expect(await sendRequest(server.as(session), request)).toMatchObject({
        status: 401,
        body: { code: 'unauthorised' },
      });
    expect(await allRecords(owner)).toEqual(before);
  });

  it("neither reads nor changes another provider's records, through ids in the address or the body", async () => {
    const stranger = await server.signUp();
    const { status, body } = await sendRequest(stranger, { ...request, headers: sharedKey });

    // An upload under another provider's id makes an image of the stranger's own.
    const findsById = route.url.includes(':id') && routeName(route) !== 'PUT /images/:id';
    expect(findsById ? [404] : [200, 204]).toContain(status);
    const seen = JSON.stringify([body, (await stranger.send('GET', '/changes')).body]);
    for (const secret of [SECRET, owner.providerId, draft.publicToken, sent.publicToken, sent.total])
      expect(seen).not.toContain(secret);
    expect(await allRecords(owner)).toEqual(before);
    expect((await fetch(owner.records.brand.logoUrl)).status).toBe(200);
  });
});

it("takes no line of another proposal in a visitor's request", async () => {
  const other = await server.signUp();
  const own = await other.shared();
  const { id } = sent.lines[0];
  await server.visit(own).report([{ type: 'selection_changed', lineId: id, selected: false }]);
  const signing = await server.visit(own).sign({ lines: [{ id, quantity: 1 }], expectedTotal: '1160.00' });
  expect(signing.status).toBe(400);
  expect(await other.reload(own)).toEqual(own);
  expect((await owner.reload(sent)).total).toBe(sent.total);
});

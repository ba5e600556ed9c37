import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTransport, hasField } from './transport';

const server = createServer();
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close().closeAllConnections());
beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

/** Makes a call, and hands over its request once that has arrived. */
async function callInFlight() {
  const onUnauthorised = vi.fn();
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const call = createTransport({ baseUrl, token: 'secret', locale: () => 'es-MX', onUnauthorised });
  const outcome = call('GET', '/provider', hasField('id')).catch((error) => error);
  const [request, response] = await once(server, 'request');
  return { outcome, request, response, onUnauthorised };
}

test('a call carries the token and the language, and may take just under 15 s', async () => {
  const { outcome, request, response } = await callInFlight();
  await vi.advanceTimersByTimeAsync(14_999);
  response.end('{"id":"1"}');
  expect(await outcome).toEqual({ id: '1' });
  expect(request.headers).toMatchObject({ authorization: 'Bearer secret', 'accept-language': 'es-MX' });
});

test('a call times out after 15 s without an answer', async () => {
  const { outcome } = await callInFlight();
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toMatchObject({ timedOut: true, status: null, refusal: null });
});

test('a long reply that has begun to arrive is given more time', async () => {
  const { outcome, response } = await callInFlight();
  response.write('{"id":');
  while (vi.getTimerCount() > 0) await new Promise(setImmediate);
  await vi.advanceTimersByTimeAsync(60_000);
  response.end('"1"}');
  expect(await outcome).toEqual({ id: '1' });
});

test.each([
  [400, true],
  [404, true],
  [409, true],
  [413, true],
  [401, false],
  [408, false],
  [429, false],
  [500, false],
  [503, false],
])("our server's %i is a refusal: %s", async (status, isRefusal) => {
  const { outcome, response, onUnauthorised } = await callInFlight();
  response.writeHead(status).end('{"code":"no","message":"No"}');
  expect((await outcome).refusal).toEqual(isRefusal ? { status, code: 'no', message: 'No' } : null);
  expect(onUnauthorised).not.toHaveBeenCalled();
});

test.each([
  ['{"code":"unauthorised","message":"Sign in to continue"}', 1],
  ['{"code":"gateway_key","message":"No"}', 0],
  ['<h1>Authorization Required</h1>', 0],
])("only our server's own 401 ends the session: %s", async (body, times) => {
  const { outcome, response, onUnauthorised } = await callInFlight();
  response.writeHead(401).end(body);
  await outcome;
  expect(onUnauthorised).toHaveBeenCalledTimes(times);
});

test("a proxy's 404 is no refusal", async () => {
  const { outcome, response } = await callInFlight();
  response.writeHead(404).end('<h1>Not Found</h1>');
  expect(await outcome).toMatchObject({ status: 404, refusal: null });
});

test('half a reply counts as none', async () => {
  const { outcome, response } = await callInFlight();
  response.end('{"id":"1","tit');
  expect(await outcome).toMatchObject({ status: null, timedOut: false });
});

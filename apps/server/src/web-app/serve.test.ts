import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';
import { HASHED_SCRIPT, smallWebApp } from '../testing/web-app';

const server = await serverForFile({ webAppDir: smallWebApp() });

it.each(['/app', '/app/', '/app/proposal/7?from=a.b'])('serves the app at %s, always fresh', async (path) => {
  const { status, body, headers } = await server.send('GET', path);
  expect([status, body]).toEqual([200, expect.stringContaining(HASHED_SCRIPT)]);
  expect(headers.get('service-worker-allowed')).toBe('/app');
  expect(headers.get('cache-control')).toBe('no-cache');
});

it('lets browsers keep a file that is named by its contents, but not the lack of one', async () => {
  const cacheControl = async (file) =>
    (await server.send('GET', `/app/${file}`)).headers.get('cache-control');
  expect(await cacheControl(HASHED_SCRIPT)).toContain('immutable');
  expect(await cacheControl(`other-${HASHED_SCRIPT}`)).toBe('no-store');
});

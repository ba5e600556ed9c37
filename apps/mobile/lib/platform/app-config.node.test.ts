import { afterEach, expect, it, vi } from 'vitest';

async function configWith(environment) {
  for (const name of ['API_URL', 'WEB_BASE_URL']) vi.stubEnv(name, environment[name]);
  vi.resetModules();
  return (await import('../../app.config')).default;
}

afterEach(() => void vi.unstubAllEnvs());

it.each([undefined, '', 'quotes.example.com'])('refuses to build for a phone with API_URL %j', (API_URL) =>
  expect(configWith({ API_URL })).rejects.toThrow('Set API_URL'),
);

it("builds for a phone with the server's address, and for the browser without", async () => {
  const API_URL = 'https://quotes.example.com';
  expect((await configWith({ API_URL })).extra.apiUrl).toBe(API_URL);
  expect((await configWith({ WEB_BASE_URL: '/app' })).experiments.baseUrl).toBe('/app');
});

import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('listens on loopback with every guard on, unless told otherwise', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    trustProxy: false,
    rateLimit: true,
  });
});

it.each([
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['PUBLIC_URL', 'quotes.example.com'],
  ['PUBLIC_URL', 'https://example.com/quotes'],
  ['DATABASE_URL', 'mysql://localhost/app'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT', 'false'],
  ['SIGNUPS', 'closed'],
])('says what to set %s to in place of %s', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^Set ${name} to .+\\.$`));
});

it('takes proxies by their addresses', () => {
  expect(readSettings({ TRUST_PROXY: '127.0.0.0/8, ::1' }).trustProxy).toBe('127.0.0.0/8, ::1');
});

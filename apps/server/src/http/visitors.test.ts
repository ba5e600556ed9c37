import { expect, it } from 'vitest';
import { readSettings } from '../settings';
import { visitorOf } from './visitors';

it.each([
  ['127.0.0.1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::1', '203.0.113.7', '203.0.113.7'],
  ['::ffff:172.17.0.1', '203.0.113.7', '203.0.113.7'],
  ['127.0.0.1', 'unknown', '127.0.0.1'],
  ['127.0.0.1', undefined, '127.0.0.1'],
  ['198.51.100.1', '203.0.113.7', '198.51.100.1'],
  ['::ffff:198.51.100.1', '203.0.113.7', '198.51.100.1'],
  ['2001:db8::5', '203.0.113.7', '2001:db8::'],
])('by default counts a request from %s that names %s against %s', (ip, named, address) => {
  expect(visitorOf({ ip, headers: { 'x-forwarded-for': named } }, readSettings({})).address).toBe(address);
});

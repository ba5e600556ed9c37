import { expect, it } from 'vitest';
import { isLocalAddress } from '.';

it('tells links that clients elsewhere cannot open', () => {
  const local = [
    'localhost:3000',
    '127.0.0.1',
    '192.168.1.20:3000',
    '172.20.0.4',
    'studio.local',
    '[::1]:3000',
  ];
  const reachable = ['quotes.example.com', '10.example.com', '203.0.113.5', '[2001:db8::1]'];
  expect([...local, ...reachable].filter((host) => isLocalAddress(`http://${host}/p/token`))).toEqual(local);
});

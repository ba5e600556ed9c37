import { expect, it } from 'vitest';
import { wordsFor } from '../../words';
import { readSigningReply } from './send-signing';

const words = wordsFor('en-US');

it.each([
  ['no answer', 0, ''],
  ["a Wi-Fi portal's page", 200, '<html>Log in</html>'],
  ["a proxy's error", 502, 'null'],
])('asks to try again after %s', (_name, status, text) => {
  expect(readSigningReply({ status, text }, words)).toEqual({
    kind: 'refused',
    problems: { form: words.sendFailed },
  });
});

it("puts the server's complaints beside their fields, and the rest by the button", () => {
  const text = JSON.stringify({ message: 'Check', fields: { signerName: 'Too long', lines: 'Not allowed' } });
  expect(readSigningReply({ status: 400, text }, words).problems).toEqual({
    signerName: 'Too long',
    form: 'Not allowed',
  });
});

it("passes on the server's reason for a 429", () => {
  expect(readSigningReply({ status: 429, text: '{"message":"Wait"}' }, words).problems).toEqual({
    form: 'Wait',
  });
});

import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ENCODERS } from './page-body';

const SCRIPT = `<script>${'console.log("ñ");'.repeat(200)}</script>`;
const STYLES = `<style>${'p{color:red}'.repeat(200)}</style>`;

it.each([
  ['gzip', gunzipSync],
  ['br', brotliDecompressSync],
  ['identity', (bytes) => bytes],
])('gives back any page from its %s pieces', (encoding, decode) => {
  const part = fc.oneof(
    fc.constantFrom(SCRIPT, STYLES, '<script>', '</script>'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const html = parts.join('');
      expect(decode(Buffer.concat(ENCODERS[encoding](html).pieces)).toString()).toBe(html);
    }),
    SEEDED,
  );
});

it('holds the script and the stylesheet once for all pages', () => {
  const [first, second] = ['Menu', 'Bar'].map((text) => ENCODERS.identity(STYLES + text + SCRIPT));
  expect(first.pieces.filter((piece) => second.pieces.includes(piece)).map(String)).toEqual([STYLES, SCRIPT]);
  expect(first.ownBytes).toBe('Menu'.length);
});

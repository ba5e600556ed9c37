import { fill } from '@sales-proposal/core';
import { expect, it } from 'vitest';
import { DOCUMENT_TEXTS } from './document-texts';
import { TEXTS } from './texts';

it('has the same slots in both languages', () => {
  const slots = (side) =>
    Object.entries({ ...TEXTS, ...DOCUMENT_TEXTS }).map(([key, pair]) => [
      key,
      pair[side].match(/\{\w+\}/g)?.sort(),
    ]);
  expect(slots(1)).toEqual(slots(0));
});

it("leaves braces and dollar signs in a user's text alone", () => {
  expect(fill('{name}: {after}', { name: '$& {after}', after: '$1.00' })).toBe('$& {after}: $1.00');
});

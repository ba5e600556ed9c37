import { expect, it } from 'vitest';
import { en } from './en';
import { es } from './es';
import { fill } from './fill';

it('has the same slots in both languages', () => {
  const slots = (words) => Object.keys(en).map((key) => [key, words[key].match(/\{\w+\}/g)?.sort()]);
  expect(slots(es)).toEqual(slots(en));
});

it("leaves braces and dollar signs in a user's text alone", () => {
  expect(fill('{name}: {after}', { name: '$& {after}', after: '$1.00' })).toBe('$& {after}: $1.00');
});

import { SEEDED } from '@sales-proposal/core/testing';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { categoryNamed, inSections, placeAfter } from './ordering';

it('lists ordered categories first, then new ones, then services with none', () => {
  const services = [null, 'Music', 'Drinks', 'Food', 'Music', 'Flowers'].map((category, id) => ({
    id,
    category,
  }));
  expect(inSections(services, ['Food', 'Gone', 'Drinks']).map(({ id }) => id)).toEqual([3, 2, 1, 4, 5, 0]);
});

it('files a name typed without its accent under the category that exists', () => {
  expect(['musica', 'Mesas', null].map((typed) => categoryNamed(typed, ['Música']))).toEqual([
    'Música',
    'Mesas',
    null,
  ]);
});

it('puts a service where it was asked to go, however crowded the sort orders are', () => {
  const position = fc.integer({ min: 0, max: 5 });
  fc.assert(
    fc.property(
      fc.constantFrom(0, 1, 1024),
      fc.array(fc.tuple(position, position), { maxLength: 40 }),
      (gap, moves) => {
        let services = [...'abcdef'].map((id, index) => ({ id, sortOrder: index * gap }));
        for (const [from, to] of moves) {
          const expected = services.map(({ id }) => id);
          expected.splice(to, 0, ...expected.splice(from, 1));
          const changed = placeAfter(services, expected[to], expected[to - 1] ?? null);
          services = services.map((service) => changed.find(({ id }) => id === service.id) ?? service);
          services.sort((a, b) => a.sortOrder - b.sortOrder || a.id.localeCompare(b.id));
          expect(services.map(({ id }) => id)).toEqual(expected);
        }
      },
    ),
    SEEDED,
  );
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../testing';
import { afterEdit, afterWrite, descendsFrom, joinLineages, knowsEditOf, NO_LINEAGE } from './lineage';

it('tells what a copy descends from, as a full list of its writes would', () => {
  const step = fc.record({ from: fc.nat(), joined: fc.option(fc.nat()), isEdit: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25 }), (steps) => {
      const copies = [{ lineage: NO_LINEAGE, all: new Set(), era: 'first' }];
      for (const [index, { from, joined, isEdit }] of steps.entries()) {
        const [own, other] = [from, joined ?? from].map((pick) => copies[pick % copies.length]);
        // An era goes on only while the history does not branch.
        const era = own === copies.at(-1) ? own.era : `era${index}`;
        const name = `${era}.${index}`;
        const lineage = (isEdit ? afterEdit : afterWrite)(joinLineages(own.lineage, other.lineage), name);
        expect(lineage.writes.at(-1)).toBe(name);
        copies.push({ lineage, all: new Set([...own.all, ...other.all, name]), era });
      }
      for (const copy of copies)
        for (const { lineage, all } of copies) {
          expect(descendsFrom(copy.lineage, lineage)).toBe([...all].every((name) => copy.all.has(name)));
          expect(knowsEditOf(copy.lineage, lineage)).toBe(!lineage.edit || copy.all.has(lineage.edit));
        }
    }),
    { ...SEEDED, numRuns: 50 },
  );
});

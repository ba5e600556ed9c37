import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { measure } from '../schemas/fields';
import { parseMeasure } from './parse-measure';

test.each([
  ['12.5', '12.5'],
  ['19.875', '19.875'],
  ['1,250', '1.25'],
  ['1,250.5', '1250.5'],
  ['1.250,5', '1250.5'],
  [',5', '0.5'],
  ['3.2 x 4.5', '14.4'],
  ['3,2X4,5 × 0.12', '1.728'],
  ['0.125*0.1', '0.013'],
])('%s is a measure of %s', (typed, read) => expect(parseMeasure(typed)).toEqual({ measure: read }));

test.each(['', '0', '-2', '3.2 x', '1.2345', '1.250.500', '10..5', '2 5', '1e3', '1000 x 1000', '0.01x0.01'])(
  '"%s" is no measure',
  (typed) => expect(parseMeasure(typed)).toEqual({ problem: 'measure_invalid' }),
);

test('two sides in thousandths give their product, with either decimal mark', () => {
  const side = fc.bigInt({ min: 100n, max: 999_999n });
  const written = (thousandths, mark) =>
    `${thousandths / 1000n}${mark}${String(thousandths % 1000n).padStart(3, '0')}`;
  fc.assert(
    fc.property(side, side, fc.constantFrom('.', ','), fc.constantFrom('x', ' × ', '*'), (a, b, mark, by) => {
      const read = parseMeasure(written(a, mark) + by + written(b, mark));
      expect(Number(read.measure)).toBe(Number(written((a * b + 500n) / 1000n, '.')));
    }),
    { seed: 14 },
  );
});

test('whatever is read is a measure that a line may hold, and reads back as itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,x -'), maxLength: 9 }), (typed) => {
      const read = parseMeasure(typed);
      if (read.problem) return;
      expect(measure.parse(read.measure)).toBe(read.measure);
      expect(parseMeasure(read.measure)).toEqual(read);
    }),
    { seed: 14, numRuns: 2000 },
  );
});

import { signingSchema } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitToLimits, toBox } from './strokes';
import { traceInk } from './trace-ink';

const strokeOf = (length) => Array.from({ length }, (_, at) => [at % 1000, at % 400]);

it('measures any pad in the signature box, and holds a stray finger at its edge', () => {
  expect(toBox({ x: 125, y: 50 }, 250)).toEqual([500, 200]);
  expect(toBox({ x: -20, y: 900 }, 250)).toEqual([0, 400]);
});

it('leaves an ordinary signature as drawn, its dot too', () => {
  const strokes = [strokeOf(1), strokeOf(300), strokeOf(40)];
  expect(fitToLimits(strokes)).toEqual(strokes);
});

it('thins any elaborate signature into one that the server takes', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 200 }), { maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(lengths, (each) => {
      const fitted = fitToLimits([...each, 2].map(strokeOf));
      expect(signingSchema.shape.strokes.safeParse(fitted).success).toBe(true);
    }),
    SEEDED,
  );
});

it('traces all of the ink of any bitmap, and nothing else', () => {
  const side = 8;
  const bitmaps = fc.array(fc.boolean(), { minLength: side * side, maxLength: side * side });
  fc.assert(
    fc.property(bitmaps, (bitmap) => {
      const redrawn = bitmap.map(() => false);
      for (const path of traceInk(side, side, ({ x, y }) => bitmap[y * side + x])) {
        let { x, y } = path[0];
        for (const to of path) {
          do {
            x += Math.sign(to.x - x);
            y += Math.sign(to.y - y);
            redrawn[y * side + x] = true;
          } while (x !== to.x || y !== to.y);
        }
      }
      expect(redrawn).toEqual(bitmap);
    }),
    SEEDED,
  );
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { businessCountry, logoBacking, logoColors, paintOf, parseHexColor, parsePhone } from '..';
import { SEEDED } from '../testing';

// WCAG 2's definition, worked out apart from the library that the product uses.
function wcagContrast(...colors) {
  const [dark, light] = colors
    .map((hex) =>
      hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)),
    )
    .map(([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b)
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

it('finds readable text and a visible edge for any brand colour', () => {
  const anyColor = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(anyColor, (color) => {
      const { fill, text, edge } = paintOf(color);
      expect(wcagContrast(fill, text)).toBeGreaterThanOrEqual(4.5);
      expect(wcagContrast(edge, '#FFFFFF')).toBeGreaterThanOrEqual(3);
    }),
    { ...SEEDED, numRuns: 5000, examples: [['#FFFFFF'], ['#000000'], ['#777777']] },
  );
});

it('reads hex colours as people type them', () => {
  expect(['7a2e3b', ' #F80 ', 'red', '#12345', '#11223344'].map(parseHexColor)).toEqual([
    '#7A2E3B',
    '#FF8800',
    null,
    null,
    null,
  ]);
});

const image = (...patches) => patches.flatMap(([count, pixel]) => Array(count).fill(pixel).flat());
const [CLEAR, WHITE, WINE, GOLD] = [
  [0, 0, 0, 0],
  [255, 255, 255, 255],
  [122, 46, 59, 255],
  [227, 168, 59, 255],
];

it('backs a white logo with a dark tile, a dark one with a light tile, and an opaque one with none', () => {
  expect(logoBacking(image([60, CLEAR], [40, WHITE]))).toBe('dark');
  expect(logoBacking(image([60, CLEAR], [30, WINE], [10, WHITE]))).toBe('light');
  expect(logoBacking(image([60, WHITE], [40, WINE]))).toBe('none');
});

it("suggests a logo's own colours, and never its paper", () => {
  expect(logoColors(image([800, WHITE], [150, WINE], [45, GOLD], [5, [190, 150, 157, 255]]))).toEqual([
    '#7A2E3B',
    '#E3A83B',
  ]);
  for (const paper of [WHITE, [245, 240, 225, 255], [230, 230, 230, 255]])
    expect(logoColors(image([800, paper], [200, WINE]))).toEqual(['#7A2E3B']);
});

it.each(['442 123 4567', '+52 1 442 123 4567', '044 (442) 123-4567', '01 442 123 4567', '5214421234567'])(
  'reads the Mexican number %s',
  (text) => {
    expect(parsePhone(text, 'MX')).toBe('+52 442 123 4567');
  },
);

it('reads a number from elsewhere, and refuses half of one', () => {
  expect(parsePhone('612 34 56 78', 'ES')).toBe('+34 612 34 56 78');
  expect(parsePhone('442 123', 'MX')).toBeNull();
});

it.each([
  ['America/Mexico_City', '33 1234 5678', '+52 33 1234 5678'],
  ['America/Ciudad_Juarez', '\u202a55 5555 0101\u202c', '+52 55 5555 0101'],
  ['America/Tijuana', '\u202a+1 (213) 555\u20110101\u202c', '+1 213 555 0101'],
  ['America/Chicago', '331 234 5678', '+1 331 234 5678'],
  ['America/Chicago', '+52 1 33 1234 5678', '+52 33 1234 5678'],
  ['Asia/Calcutta', '98765 43210', '+91 98765 43210'],
  ['Asia/Kolkata', '98765 43210', '+91 98765 43210'],
  ['Europe/Madrid', '33 1234 5678', null],
  ['UTC', '33 1234 5678', '+52 33 1234 5678'],
])('a business in %s means by %j the number %s', (timeZone, typed, number) => {
  expect(parsePhone(typed, businessCountry({ timeZone }))).toBe(number);
});

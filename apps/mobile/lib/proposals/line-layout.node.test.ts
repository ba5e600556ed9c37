import { initialSelection, price, sectionsOf } from '@sales-proposal/core';
import { aLine, anOffer, SEEDED } from '@sales-proposal/core/testing';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { canStep, outlineOf, placesFrom, stepped } from './line-outline';
import { measuredIfDue } from './line-quantities';
import { asMemberOf } from './line-sections';
import { holdsLines, layOut, orderIn, servicesRows } from './line-layout';
import { editOffer } from './offer-actions';

const CATALOGUE = Object.entries({
  soup: 'Food',
  wine: 'Drinks',
  fish: 'Food',
  van: null,
  beer: 'Drinks',
}).map(([id, category]) => ({ id, category }));
const lineOf = (serviceId, section) => ({ id: `${serviceId} line`, serviceId, section });
const listed = (slots, lines) =>
  servicesRows(slots, lines, () => true).map((row) =>
    row.kind === 'heading' ? `# ${row.section}` : (row.lineId ?? row.key),
  );
const shown = (lines) => listed(layOut(lines, CATALOGUE), lines).join(', ');
const sectionsIn = (offer) => sectionsOf(price(offer, initialSelection(offer)).lines, 'MXN');

describe('the Services list', () => {
  test("shows the proposal's sections first, then the other categories, then services with none", () => {
    expect(shown([])).toBe('# Food, soup, fish, # Drinks, wine, beer, # null, van');
    const lines = [
      lineOf('beer', 'Drinks'),
      { ...lineOf('beer', 'Drinks'), id: 'copy' },
      lineOf('gone', 'Extras'),
    ];
    expect(shown(lines)).toBe(
      '# Drinks, beer line, copy, wine, # Extras, gone line, # Food, soup, fish, # null, van',
    );
  });

  test("keeps a category's services with its renamed section, but not with a line moved to another", () => {
    expect(shown([lineOf('soup', 'Dinner')])).toBe(
      '# Dinner, soup line, fish, # Drinks, wine, beer, # null, van',
    );
    expect(shown([lineOf('soup', 'Drinks')])).toBe(
      '# Drinks, soup line, wine, beer, # Food, fish, # null, van',
    );
  });

  test('moves no row however services are ticked and unticked', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(4)), (taps) => {
        let lines = [lineOf('beer', 'Drinks'), lineOf('van', null)];
        const slots = layOut(lines, CATALOGUE);
        for (const { key, section } of taps.map((index) => slots[index])) {
          const others = lines.filter(({ serviceId }) => serviceId !== key);
          const line = lineOf(key, section);
          lines =
            others.length < lines.length
              ? others
              : editOffer(
                  { lines },
                  { type: 'addLines', lines: [line], order: orderIn(slots, [...lines, line]) },
                ).lines;
          expect(holdsLines(slots, lines)).toBe(true);
        }
        if (lines.length > 1) expect(holdsLines(slots, lines.toReversed())).toBe(false);
      }),
      SEEDED,
    );
  });
});

describe('a section', () => {
  const offer = anOffer({
    lines: [
      aLine({ id: 'a', section: 'Bar', required: true }),
      aLine({ id: 'b', section: 'Bar' }),
      aLine({ id: 'c', section: 'Music', groupName: 'Bar' }),
    ],
  });
  const grouped = editOffer(offer, { type: 'groupLines', ids: ['a', 'b'], name: 'Bar' });

  test('becomes a group of its own, with one line recommended and chosen', () => {
    const [bar, music] = sectionsIn(
      editOffer(grouped, { type: 'recommend', group: grouped.lines[0].groupName, id: 'b' }),
    );
    expect(bar.lines.map(({ line, selected }) => [line.recommended, selected])).toEqual([
      [false, false],
      [true, true],
    ]);
    expect([bar.blocks.length, music.lines.length]).toEqual([1, 1]);
    expect(asMemberOf(bar, aLine({ required: true }))).toMatchObject({
      required: false,
      preselected: false,
      groupName: bar.blocks[0].group,
    });
  });

  test('merges into another that has the name it is given', () => {
    const merged = editOffer(offer, { type: 'nameSection', ids: ['c'], name: 'BAR' });
    expect(sectionsIn(merged).map(({ name }) => name)).toEqual(['Bar']);
  });

  test('moves whole, while a line steps past a heading into the next', () => {
    const outline = outlineOf(sectionsIn(offer));
    const after = (key, by) =>
      placesFrom(stepped(outline, key, by)).map(({ id, section }) => `${section} ${id}`);
    expect(after('section Bar', 1)).toEqual(['Music c', 'Bar a', 'Bar b']);
    expect(after('b', 1)).toEqual(['Bar a', 'Music b', 'Music c']);
    expect([canStep(outline, 'a', -1), canStep(outline, 'c', 1)]).toEqual([false, false]);
  });
});

test('metres are measured from the start, and other units are counted', () => {
  const isMeasured = (unitLabel) => measuredIfDue(aLine({ unitLabel })).measure !== null;
  expect(
    ['per m²', 'M2', 'el m2', 'por metro lineal', '/m³', 'sq ft', 'per square metre'].filter(
      (unit) => !isMeasured(unit),
    ),
  ).toEqual([]);
  expect([null, 'per month', 'por mesa', 'ml', 'per hour'].filter(isMeasured)).toEqual([]);
});

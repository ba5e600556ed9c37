import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyContent,
  choose,
  chooseExactly,
  chosenLines,
  contentOf,
  quantityRange,
  withInitialChoices,
} from '..';
import { aLine, aProposal, NOW, SEEDED } from '../testing';

const lines = withInitialChoices([
  aLine({ id: 'menu', required: true, preselected: false, quantity: 120 }),
  aLine({ id: 'bar', quantity: 60, minQuantity: 50 }),
  aLine({ id: 'basic', groupName: 'Package', preselected: false }),
  aLine({ id: 'premium', groupName: 'Package', preselected: false }),
]);
const chosenIds = (all) => chosenLines(all).map((line) => line.id);

describe("the client's choices", () => {
  it('start with required and pre-selected lines and one of each group', () => {
    expect(chosenIds(lines)).toEqual(['menu', 'bar', 'basic']);
  });

  it("fix a required line's quantity unless it has a range", () => {
    expect(quantityRange(lines[0])).toEqual({ min: 120, max: 120 });
    expect(quantityRange({ ...lines[0], maxQuantity: 150 })).toEqual({ min: 1, max: 150 });
    expect(quantityRange(lines[1])).toEqual({ min: 50, max: 9999 });
    expect(quantityRange({ ...lines[1], quantityFixed: true })).toEqual({ min: 60, max: 60 });
  });

  it('move within a group', () => {
    expect(chosenIds(choose(lines, { lineId: 'premium', selected: true }))).toEqual([
      'menu',
      'bar',
      'premium',
    ]);
  });

  it.each([
    { lineId: 'menu', selected: false },
    { lineId: 'menu', selected: true, quantity: 1 },
    { lineId: 'bar', selected: true, quantity: 49 },
    { lineId: 'basic', selected: false },
    { lineId: 'other', selected: true },
  ])('refuse %j', (change) => {
    expect(choose(lines, change)).toBeNull();
  });

  it.each([
    ['no required line', { basic: 1 }],
    ['none of a group', { menu: 120 }],
    ['two of a group', { menu: 120, basic: 1, premium: 1 }],
    ['an unknown line', { menu: 120, basic: 1, other: 1 }],
    ['a quantity under the minimum', { menu: 120, basic: 1, bar: 1 }],
  ])('cannot be signed with %s', (_, chosen) => {
    expect(
      chooseExactly(
        lines,
        Object.entries(chosen).map(([id, quantity]) => ({ id, quantity })),
      ),
    ).toBeNull();
  });

  it('can always be signed, whatever was tapped', () => {
    const tap = fc.record({
      lineId: fc.constantFrom(...lines.map((line) => line.id)),
      selected: fc.boolean(),
      quantity: fc.integer({ min: 1, max: 130 }),
    });
    fc.assert(
      fc.property(fc.array(tap), (taps) => {
        const reached = taps.reduce((current, change) => choose(current, change) ?? current, lines);
        expect(chosenLines(chooseExactly(lines, chosenLines(reached)))).toEqual(chosenLines(reached));
      }),
      SEEDED,
    );
  });

  it("survive a new price, but not a change to the line's quantity", () => {
    const sent = { ...aProposal({ lines }), sentAt: NOW };
    sent.lines = choose(sent.lines, { lineId: 'bar', selected: false, quantity: 80 });
    const barAfter = (change) => {
      const content = contentOf(sent);
      Object.assign(content.lines[1], change);
      return applyContent(sent, content, NOW).lines[1];
    };
    expect(barAfter({ unitPrice: '1.00' })).toMatchObject({ clientSelected: false, clientQuantity: 80 });
    expect(barAfter({ quantity: 70 })).toMatchObject({ clientSelected: true, clientQuantity: 70 });
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  choose,
  chooseExactly,
  initialSelection,
  quantityRange,
  stateSelection,
  withOffer,
  withSelection,
} from '..';
import { aLine, anOffer, aProposal, NOW, SEEDED } from '../testing';

const lines = [
  aLine({ id: 'menu', required: true, preselected: false, quantity: 120 }),
  aLine({ id: 'bar', quantity: 60, minQuantity: 50 }),
  aLine({ id: 'basic', groupName: 'Package', preselected: false }),
  aLine({ id: 'premium', groupName: 'Package', preselected: false }),
];
const offer = anOffer({ lines });
const start = initialSelection(offer);
const chosenIds = (selection, of = offer) => stateSelection(of, selection).lines.map((line) => line.id);
const stating = (chosen, headcount?) => ({
  lines: Object.entries(chosen).map(([id, quantity]) => ({ id, quantity })),
  headcount,
});

describe("the client's choices", () => {
  it('start with required and pre-selected lines and one of each group', () => {
    expect(chosenIds(start)).toEqual(['menu', 'bar', 'basic']);
  });

  it("fix a required line's quantity unless it has a range", () => {
    expect(quantityRange(lines[0])).toEqual({ min: 120, max: 120 });
    expect(quantityRange({ ...lines[0], maxQuantity: 150 })).toEqual({ min: 1, max: 150 });
    expect(quantityRange(lines[1])).toEqual({ min: 50, max: 9999 });
    expect(quantityRange({ ...lines[1], quantityFixed: true })).toEqual({ min: 60, max: 60 });
  });

  it('move within a group', () => {
    expect(chosenIds(choose(offer, start, { lineId: 'premium', selected: true }))).toEqual([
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
    { headcount: 100 },
  ])('refuse %j', (change) => {
    expect(choose(offer, start, change)).toBeNull();
  });

  it.each([
    ['no required line', { basic: 1 }],
    ['none of a group', { menu: 120 }],
    ['two of a group', { menu: 120, basic: 1, premium: 1 }],
    ['an unknown line', { menu: 120, basic: 1, other: 1 }],
    ['a quantity under the minimum', { menu: 120, basic: 1, bar: 1 }],
  ])('cannot be signed with %s', (_, chosen) => {
    expect(chooseExactly(offer, start, stating(chosen))).toBeNull();
  });

  it("survive a new price, but not a change to the line's quantity", () => {
    const sent = withSelection(
      { ...aProposal({ lines }), sentAt: NOW },
      choose(offer, start, { lineId: 'bar', selected: false, quantity: 80 }),
    );
    const barAfter = (change) =>
      withOffer(sent, { ...offer, lines: lines.with(1, { ...lines[1], ...change }) }, NOW).selection.lines
        .bar;
    expect(barAfter({ unitPrice: '1.00' })).toEqual({ selected: false, quantity: 80 });
    expect(barAfter({ quantity: 70 })).toEqual({ selected: true, quantity: 70 });
  });
});

const party = aProposal({
  headcount: { label: 'Guests', value: 150, min: 80, max: 200 },
  lines: [
    ...lines,
    aLine({ id: 'table', perHeads: 10 }),
    aLine({ id: 'waiter', perHeads: 15, minQuantity: 8 }),
    aLine({ id: 'floor', measure: { amount: '12.5', rate: '380.00' } }),
    aLine({ id: 'dj', groupName: 'Music', groupAllowsNone: true, preselected: false }),
    aLine({ id: 'band', groupName: 'Music', preselected: false }),
  ],
});
const chooseAtParty = (...changes) =>
  changes.reduce((selection, change) => selection && choose(party.offer, selection, change), party.selection);

describe('a headcount', () => {
  it('sets each tied line, rounded up and at least its minimum', () => {
    expect(chooseAtParty({ headcount: 81 }).lines).toMatchObject({
      table: { quantity: 9 },
      waiter: { quantity: 8 },
    });
  });

  it.each([
    { headcount: 79 },
    { headcount: 201 },
    { lineId: 'table', selected: true, quantity: 2 },
    { lineId: 'floor', selected: true, quantity: 2 },
  ])('refuses %j', (change) => expect(chooseAtParty(change)).toBeNull());

  it('cannot be signed with a tied line that disagrees', () => {
    const signing = (table) =>
      chooseExactly(party.offer, party.selection, stating({ menu: 120, basic: 1, table }, 121));
    expect([signing(15), signing(13)?.headcount]).toEqual([null, 121]);
  });

  it("stays the client's through an edit, until the provider changes it, which leaves the ticks", () => {
    const chosen = chooseAtParty({ headcount: 121 }, { lineId: 'table', selected: false });
    const sent = withSelection({ ...party, sentAt: NOW }, chosen);
    expect(withOffer(sent, { ...party.offer, title: 'New' }, NOW).selection).toEqual(chosen);
    expect(
      withOffer(sent, { ...party.offer, headcount: { ...party.offer.headcount, value: 100 } }, NOW),
    ).toMatchObject({
      selection: { headcount: 100, lines: { table: { selected: false, quantity: 10 } } },
      resetAtRevision: { headcount: 2 },
    });
  });
});

it('lets a group that allows none start empty and be emptied', () => {
  const music = (selection) => chosenIds(selection, party.offer).filter((id) => id === 'dj' || id === 'band');
  const [take, leave] = [true, false].map((selected) => ({ lineId: 'band', selected }));
  expect([chooseAtParty(), chooseAtParty(take), chooseAtParty(take, leave)].map(music)).toEqual([
    [],
    ['band'],
    [],
  ]);
});

it('can always sign whatever was tapped', () => {
  const tap = fc.oneof(
    fc.record(
      {
        lineId: fc.constantFrom(...party.offer.lines.map((line) => line.id)),
        selected: fc.boolean(),
        quantity: fc.integer({ min: 1, max: 130 }),
      },
      { requiredKeys: ['lineId', 'selected'] },
    ),
    fc.record({ headcount: fc.integer({ min: 60, max: 220 }) }),
  );
  fc.assert(
    fc.property(fc.array(tap), (taps) => {
      const reached = taps.reduce((now, change) => choose(party.offer, now, change) ?? now, party.selection);
      const stated = stateSelection(party.offer, reached);
      expect(stateSelection(party.offer, chooseExactly(party.offer, party.selection, stated))).toEqual(
        stated,
      );
    }),
    SEEDED,
  );
});

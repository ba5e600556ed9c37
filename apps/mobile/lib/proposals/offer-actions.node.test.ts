import { atTodaysPrices, LINE_DEFAULTS, quantityRange } from '@sales-proposal/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lineFormSchema, lineFormValues } from './line-form';
import { editOffer } from './offer-actions';
import { linePath, NO_TYPING, typingAfter, withMistyped } from './typing';

const aLine = (fields) => ({
  ...LINE_DEFAULTS,
  id: 'a',
  nameSnapshot: 'Menu',
  unitPrice: '700.00',
  ...fields,
});
const aClient = (clientName, fields) => ({
  clientName,
  clientEmail: null,
  clientPhone: null,
  clientCompany: null,
  ...fields,
});

describe('how a line is offered', () => {
  test('leaves 10 required units fixed, and a free quantity free', () => {
    const rangeAs = (as, fields) =>
      quantityRange(
        editOffer({ lines: [aLine({ quantity: 10, ...fields })] }, { type: 'offerLines', ids: ['a'], as })
          .lines[0],
      );
    expect(rangeAs('preselected', { required: true })).toEqual({ min: 10, max: 10 });
    expect(rangeAs('required', { preselected: true })).toEqual({ min: 1, max: 9999 });
  });

  test('never changes the quantities that the client may choose', () => {
    const rules = fc.record({
      required: fc.boolean(),
      quantityFixed: fc.boolean(),
      minQuantity: fc.constantFrom(null, 1, 10),
      maxQuantity: fc.constantFrom(null, 10, 50),
    });
    const action = fc.constantFrom(
      ...['required', 'preselected', 'optional'].map((as) => ({ type: 'offerLines', ids: ['a'], as })),
      { type: 'joinGroup', id: 'a', name: 'Package' },
    );
    fc.assert(
      fc.property(rules, fc.array(action, { minLength: 1 }), (fields, actions) => {
        const line = aLine({ quantity: 10, ...fields });
        const { lines } = actions.reduce(editOffer, { lines: [line] });
        expect(quantityRange(lines[0])).toEqual(quantityRange(line));
      }),
      { seed: 11 },
    );
  });
});

describe('picking a recent client', () => {
  const ana = aClient('Ana', { clientEmail: 'ana@example.com' });
  const pick = (offer, client, untyped) => editOffer(offer, { type: 'pickClient', client, untyped });

  test('keeps the contacts that were just typed', () => {
    const typed = aClient('an', { clientPhone: '4421234567' });
    expect(pick(typed, ana, aClient(''))).toEqual({ ...ana, clientPhone: '4421234567' });
    expect(pick({ ...typed, clientEmail: 'new@example.com' }, ana, aClient('')).clientEmail).toBe(
      'new@example.com',
    );
  });

  test("keeps a reopened draft's contacts for the same client, and none for another", () => {
    const stored = aClient('ANA', { clientPhone: '4421234567' });
    expect(pick(stored, ana, stored).clientPhone).toBe('4421234567');
    expect(pick(stored, aClient('Beto'), stored)).toEqual(aClient('Beto'));
  });
});

test('starting from an earlier proposal takes its discount, deposit and terms, unless they were set here', () => {
  const earlier = {
    lines: [aLine()],
    discountRate: '0.1',
    depositRate: '0.5',
    instalments: [],
    terms: 'Half in advance.',
  };
  const start = (fields) =>
    editOffer(
      { lines: [], discountRate: null, depositRate: null, instalments: [], terms: 'Usual', ...fields },
      { type: 'startFromEarlier', earlier, defaultTerms: 'Usual' },
    );
  expect(start()).toEqual(earlier);
  expect(start({ terms: 'Typed', depositRate: '0.3' })).toEqual({
    ...earlier,
    terms: 'Typed',
    depositRate: '0.3',
  });
});

test('starting from an earlier proposal takes its included tax, service charge, amount off and payments', () => {
  const pricing = { pricesIncludeTax: true, serviceRate: '0.1', discountAmount: '50.00', depositRate: '0.3' };
  const instalments = [{ label: null, rate: '0.4', dueDate: '2027-03-10' }];
  const earlier = { ...pricing, instalments, lines: [aLine()], eventDate: '2027-03-20' };
  const offer = { lines: [], instalments: [], pricesIncludeTax: false };
  expect(editOffer(offer, { type: 'startFromEarlier', earlier, defaultTerms: null })).toMatchObject({
    ...pricing,
    instalments: [{ rate: '0.4', dueDate: null, daysFromEvent: -10 }],
  });
});

describe('the line sheet', () => {
  const submit = (line, values, listed?) =>
    lineFormSchema(line, 'MXN', listed).safeParse({ ...lineFormValues(line, 'MXN'), ...values });

  test('blames the minimum when it is above the maximum', () => {
    const { error } = submit(aLine(), { quantity: '90', minQuantity: '100', maxQuantity: '50' });
    expect(error.issues).toMatchObject([
      { path: ['minQuantity'], params: { problem: 'minimum_above_maximum' } },
    ]);
  });

  test('reads only the fields of the chosen basis, and a measured line keeps its price as the rate', () => {
    const measured = submit(aLine({ perHeads: 1 }), {
      basis: 'measured',
      measure: '3.2 x 4.5',
      quantity: '2.5',
    }).data.line;
    expect(measured).toMatchObject({
      measure: { amount: '14.4', rate: '700.00' },
      perHeads: null,
      priceOverridden: false,
    });
    expect(
      submit({ ...measured, unitPrice: '10080.00' }, { basis: 'tied', perHeads: '10', measure: '?' }).data
        .line,
    ).toMatchObject({
      measure: null,
      unitPrice: '700.00',
      perHeads: 10,
    });
    expect(submit(aLine(), { basis: 'tied', perHeads: '' }).error.issues).toMatchObject([
      { path: ['perHeads'] },
    ]);
  });

  test("marks a price of the provider's own, which today's prices then leave alone", () => {
    const line = aLine({ serviceId: 's' });
    const outdated = (edited) =>
      atTodaysPrices(
        { lines: [edited], currency: 'MXN' },
        { currency: 'MXN', services: [{ id: 's', unitPrice: '800.00' }] },
      )
        .lines.map(({ unitPrice }) => unitPrice)
        .filter((today) => today !== edited.unitPrice);
    const overridden = submit(line, { unitPrice: '650' }, '700.00').data.line;
    expect(outdated(overridden)).toEqual([]);
    expect(outdated(submit(overridden, { quantity: '2' }, '700.00').data.line)).toEqual([]);
    expect(outdated(submit(overridden, { unitPrice: '700' }, '700.00').data.line)).toEqual(['800.00']);
    expect(outdated(submit(line, { quantity: '2' }, '800.00').data.line)).toEqual(['800.00']);
  });
});

test('mistyped text outlasts other edits, and goes with its value or its line', () => {
  const offer = { lines: [aLine(), aLine({ id: 'b' })] };
  const typing = withMistyped(NO_TYPING, linePath('a', 'quantity'), { text: '2.5', message: 'Not whole' });
  const after = (action) => typingAfter(typing, offer, editOffer(offer, action));
  expect(after({ type: 'placeLines', places: [{ id: 'b', section: null }] })).toEqual(typing);
  expect(after({ type: 'setQuantity', id: 'a', quantity: 3 })).toEqual(NO_TYPING);
  expect(after({ type: 'setMeasure', id: 'a', measure: '2.5' })).toEqual(NO_TYPING);
  expect(after({ type: 'removeLine', id: 'a' })).toEqual(NO_TYPING);
});

import { describe, expect, it } from 'vitest';
import {
  choose,
  formatDate,
  initialSelection,
  ledgerRows,
  lineInWords,
  paymentRows,
  price,
  sectionsOf,
  settleOffer,
} from '..';
import { aLine, anOffer } from '../testing';

const GUESTS = { label: 'Guests', value: 150, min: 20, max: 200 };

function priced(fields, change?) {
  const offer = settleOffer(anOffer(fields));
  const selection = initialSelection(offer);
  return { offer, breakdown: price(offer, change ? choose(offer, selection, change) : selection) };
}

it('gathers sections and groups where their first line stands', () => {
  const line = (nameSnapshot, section, fields = {}) =>
    aLine({ nameSnapshot, section, unitPrice: '100.00', ...fields });
  const { breakdown } = priced({
    lines: [
      line('Menu', 'Food'),
      line('Soft', 'Drinks', { groupName: 'Bar' }),
      line('Tacos', 'Food'),
      line('Open', null, { groupName: 'Bar', preselected: false, groupAllowsNone: true }),
      line('Travel', null, { preselected: false }),
    ],
  });
  const shown = sectionsOf(breakdown.lines, 'MXN').map(({ name, subtotal, blocks }) => [
    name,
    subtotal,
    blocks.map(
      ({ lines, allowsNone }) =>
        lines.map(({ line }) => line.nameSnapshot).join('|') + (allowsNone ? '?' : ''),
    ),
  ]);
  expect(shown).toEqual([
    ['Food', '200.00', ['Menu', 'Tacos']],
    ['Drinks', '100.00', ['Soft|Open?']],
    [null, '0.00', ['Travel']],
  ]);
});

it.each([
  [{ perHeads: 10 }, '1 per 10 guests = 15 × $350'],
  [{ perHeads: 10, minQuantity: 18 }, '1 per 10 guests, at least 18 = 18 × $350'],
  [{ perHeads: 1, unitLabel: 'per guest' }, '150 × $350 per guest'],
  [{ perHeads: 1 }, '150 guests × $350'],
  [{ perHeads: 1, minQuantity: 160 }, 'At least 160 = 160 × $350'],
  [{ perHeads: 1, minQuantity: 140 }, '150 guests × $350'],
  [{ measure: { amount: '2', rate: '150.00' }, unitLabel: 'el m2' }, '2 m2 × $150'],
  [{ measure: { amount: '12.500', rate: '380.00' }, unitLabel: 'per m²' }, '12.5 m² × $380'],
  [{ quantity: 2, unitPrice: '99.50' }, '2 × $99.50'],
  [{}, null],
])('says %j in words', (fields, words) => {
  const { offer, breakdown } = priced({
    headcount: GUESTS,
    lines: [aLine({ unitPrice: '350.00', ...fields })],
  });
  expect(lineInWords(breakdown.lines[0], offer, 'en-US')).toBe(words);
});

describe('payments', () => {
  const instalments = [
    { label: null, rate: '0', dueDate: null, daysFromEvent: -60 },
    { label: null, rate: '0.4', dueDate: null, daysFromEvent: -7 },
  ];
  function rows(fields) {
    const { offer, breakdown } = priced({ lines: [aLine({ unitPrice: '1000.00' })], ...fields });
    return paymentRows(offer, breakdown, 'en-US', formatDate).map(({ label, when, value }) => [
      label,
      when,
      value,
    ]);
  }

  it('count from the event until it has a date', () => {
    expect(rows({ depositRate: '0.3', instalments })).toEqual([
      ['Deposit · 30%', 'On signing', '$300.00'],
      ['Payment 2 · 40%', '7 days before the event', '$400.00'],
      ['Balance · 30%', null, '$300.00'],
    ]);
    expect(rows({ instalments, eventDate: '2027-06-12' })[0][1]).toBe('June 5, 2027');
  });

  it('are left out when the offer names none', () => expect(rows({})).toEqual([]));
});

describe('the ledger', () => {
  const rows = ({ offer, breakdown }) =>
    ledgerRows(offer, breakdown, 'en-US').map(({ label, value, note }) =>
      [label, value, note].join(' ').trim(),
    );

  it('adds up to the total with the tax included, and says what is withheld from', () => {
    const withholdings = [{ label: 'ISR', rate: '0.1', of: 'net' }];
    const lines = [aLine({ unitPrice: '11600.00' })];
    expect(rows(priced({ lines, taxRate: '0.16', pricesIncludeTax: true, withholdings }))).toEqual([
      'Subtotal $11,600.00',
      'ISR 10% −$1,000.00 Withheld, on $10,000.00',
      'Total $10,600.00',
      'IVA 16% included $1,600.00',
    ]);
  });

  it('says why a discount shrank', () => {
    const offer = { headcount: GUESTS, discountAmount: '5000.00', lines: [aLine({ perHeads: 1 })] };
    expect(rows(priced(offer))[1]).toBe('Discount −$5,000.00');
    expect(rows(priced(offer, { headcount: 75 }))[1]).toMatch(
      /^Discount −\$2,500\.00 The full \$5,000\.00 is for/,
    );
  });
});

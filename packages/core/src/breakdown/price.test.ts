import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  changeByRate,
  choose,
  currencyDigits,
  exceedsTotalLimit,
  formatMoney,
  fromHundredths,
  initialSelection,
  ledgerRows,
  offerProblems,
  price,
  removeTax,
  settleOffer,
  toHundredths,
} from '..';
import { aLine, anOffer, SEEDED } from '../testing';

const offerOf = (prices, pricing) =>
  settleOffer(
    anOffer({
      lines: prices.map(([unitPrice, quantity = 1, fields = {}]) =>
        aLine({ unitPrice, quantity, ...fields }),
      ),
      ...pricing,
    }),
  );

function totals(prices, pricing?) {
  const offer = offerOf(prices, pricing);
  return price(offer, initialSelection(offer));
}

const plainFigures = ({ subtotal, discount, tax, total, deposit }) => ({
  subtotal,
  discount,
  tax,
  total,
  deposit,
});

describe('totals', () => {
  it('rounds tax once, not per line', () => {
    expect(totals([['100.03'], ['100.03'], ['100.03']], { taxRate: '0.16' })).toMatchObject({
      tax: '48.01',
      total: '348.10',
    });
  });

  it('rounds half a cent up', () => {
    expect(totals([['1003.00']], { taxRate: '0.075' })).toMatchObject({ tax: '75.23', total: '1078.23' });
  });

  it('gives no decimals to a currency without cents', () => {
    expect(totals([['4500', 2]], { currency: 'JPY' }).total).toBe('9000');
    expect(totals([['45990']], { currency: 'CLP', taxRate: '0.19' })).toMatchObject({
      tax: '8738',
      total: '54728',
    });
    expect(['COP', 'PYG', 'KWD'].map(currencyDigits)).toEqual([2, 0, 2]);
  });

  it('taxes what remains after the discount, and takes the deposit from the total', () => {
    expect(
      plainFigures(totals([['999.99']], { taxRate: '0.16', discountRate: '0.1', depositRate: '0.5' })),
    ).toEqual({
      subtotal: '999.99',
      discount: '100.00',
      tax: '144.00',
      total: '1043.99',
      deposit: '522.00',
    });
  });

  it('knows the largest total', () => {
    expect(exceedsTotalLimit(totals([['999999999.99', 1000], ['9.99']]))).toBe(false);
    expect(exceedsTotalLimit(totals([['999999999.99', 1000], ['10.00']]))).toBe(true);
  });

  it('agrees with whole-number arithmetic for any lines and rates', () => {
    const decimal = (value, digits) =>
      value
        .toString()
        .padStart(digits + 1, '0')
        .replace(new RegExp(`(?=.{${digits}}$)`), '.');
    const part = (cents, millionths) => (cents * millionths + 500_000n) / 1_000_000n;
    const rate = fc.bigInt(0n, 1_000_000n);
    const lines = fc.array(fc.tuple(fc.bigInt(0n, 99_999_999_999n), fc.integer({ min: 1, max: 9999 })), {
      maxLength: 100,
    });

    fc.assert(
      fc.property(lines, rate, rate, rate, (chosen, taxRate, discountRate, depositRate) => {
        const subtotal = chosen.reduce((sum, [cents, quantity]) => sum + cents * BigInt(quantity), 0n);
        const discount = part(subtotal, discountRate);
        const tax = part(subtotal - discount, taxRate);
        const total = subtotal - discount + tax;
        const figures = totals(
          chosen.map(([cents, quantity]) => [decimal(cents, 2), quantity]),
          {
            taxRate: decimal(taxRate, 6),
            discountRate: decimal(discountRate, 6),
            depositRate: decimal(depositRate, 6),
          },
        );
        expect(Object.values(plainFigures(figures))).toEqual(
          [subtotal, discount, tax, total, part(total, depositRate)].map((cents) => decimal(cents, 2)),
        );
      }),
      SEEDED,
    );
  });
});

const instalments = (...rates) => rates.map((rate) => ({ label: null, rate, dueDate: null }));
const amounts = ({ schedule }) => schedule.map(({ amount }) => amount);

describe('a wedding for 150', () => {
  const tied = (unitPrice, perHeads) => [unitPrice, 1, { perHeads }];
  const offer = offerOf([tied('485', 1), tied('260', 1), ['6500'], tied('350', 10), tied('900', 15)], {
    headcount: { label: 'Guests', value: 150, min: 80, max: 200 },
    ...{ discountAmount: '5000', serviceRate: '0.1', taxRate: '0.16', depositRate: '0.3' },
    instalments: instalments('0.4'),
  });
  const at = (headcount) => price(offer, choose(offer, initialSelection(offer), { headcount }));

  it('adds up as offered', () => {
    expect(ledgerRows(offer, at(150), 'en-US').map(({ label, value }) => `${label} ${value}`)).toEqual([
      'Subtotal $132,500.00',
      'Discount −$5,000.00',
      'Service 10% $12,750.00',
      'IVA 16% $22,440.00',
      'Total $162,690.00',
      'Deposit 30% $48,807.00',
    ]);
    expect(amounts(at(150))).toEqual(['48807.00', '65076.00', '48807.00']);
  });

  it('shrinks its discount with fewer guests, and never raises it', () => {
    expect(at(121)).toMatchObject({
      ...{
        subtotal: '109295.00',
        discount: '4124.34',
        service: '10517.07',
        tax: '18510.04',
        total: '134197.77',
      },
      lines: [121, 121, 1, 13, 9].map((quantity) => ({ quantity })),
    });
    expect(at(200).discount).toBe('5000.00');
  });
});

const ISR = { label: 'ISR', rate: '0.1', of: 'net' };
const IVA_WITHHELD = { label: 'IVA', rate: '2/3', of: 'tax' };

it.each([
  [
    [['100000']],
    { taxRate: '0.16', withholdings: [ISR, IVA_WITHHELD] },
    { withheld: '20666.67', total: '95333.33' },
  ],
  [[['40']], { taxRate: '0.05', pricesIncludeTax: true }, { net: '38.10', tax: '1.90', total: '40.00' }],
  [
    [['80', 300]],
    { taxRate: '0.16', pricesIncludeTax: true },
    { net: '20689.66', tax: '3310.34', total: '24000.00' },
  ],
  [[['45', 3]], { taxRate: '0.21', discountAmount: '60' }, { tax: '15.75', total: '90.75' }],
  [[['0', 1, { measure: { amount: '19.875', rate: '400' } }]], {}, { total: '7950.00' }],
])('prices %j with %j', (prices, pricing, figures) => expect(totals(prices, pricing)).toMatchObject(figures));

it('gives the rounding to the last payment, and counts a date from the event', () => {
  const { schedule } = totals([['5.47']], {
    eventDate: '2027-06-12',
    depositRate: '0.3333',
    instalments: [{ label: null, rate: '0.3333', dueDate: null, daysFromEvent: -7 }],
  });
  expect(schedule).toMatchObject([
    { amount: '1.82' },
    { amount: '1.82', dueDate: '2027-06-05' },
    { amount: '1.83' },
  ]);
});

it.each([
  [{ discountAmount: '100.01' }, { discountAmount: 'discount_too_large' }],
  [{ discountAmount: '1', discountRate: '0.1' }, { discountAmount: 'discount_twice' }],
  [{ depositRate: '0.5', instalments: instalments('0.3', '0.21') }, { instalments: 'schedule_too_large' }],
  [{ withholdings: [ISR, { ...ISR, rate: '0.95' }] }, { withholdings: 'withholdings_too_large' }],
  [
    { headcount: { label: 'Guests', value: 5, min: 10, max: 20 } },
    { 'headcount.value': 'quantity_outside_range' },
  ],
])('refuses %j', (pricing, problems) => expect(offerProblems(offerOf([['100']], pricing))).toEqual(problems));

it('adds up, is never negative and schedules the whole total, for any offer and selection', () => {
  const decimal = (max, digits) =>
    fc.integer({ min: 0, max }).map((whole) => (whole / 10 ** digits).toFixed(digits));
  const rate = (max = 1) => decimal(max * 1_000_000, 6);
  const amount = fc.oneof(decimal(9, 2), decimal(99_999_999, 2));
  const line = fc.tuple(
    amount,
    fc.integer({ min: 1, max: 200 }),
    fc.record({ preselected: fc.boolean(), perHeads: fc.option(fc.integer({ min: 1, max: 20 })) }),
  );
  const pricing = fc.record({
    currency: fc.constantFrom('MXN', 'CLP'),
    headcount: fc.constant({ label: 'Guests', value: 50, min: 1, max: 300 }),
    ...{ taxRate: fc.option(rate()), serviceRate: fc.option(rate()), discountRate: fc.option(rate()) },
    discountAmount: fc.option(amount, { freq: 2 }),
    pricesIncludeTax: fc.boolean(),
    withholdings: fc.array(
      fc.record({
        label: fc.constant('W'),
        rate: fc.oneof(rate(), fc.constant('2/3')),
        of: fc.constantFrom('net', 'tax'),
      }),
      { maxLength: 3 },
    ),
    depositRate: fc.option(rate(0.25)),
    instalments: fc.array(rate(0.125), { maxLength: 6 }).map((rates) => instalments(...rates)),
  });
  const sum = (values) => values.reduce((total, value) => total.plus(value), new Big(0)).toString();

  fc.assert(
    fc.property(fc.array(line), pricing, fc.integer({ min: 1, max: 300 }), (prices, options, headcount) => {
      const offer = offerOf(prices, options);
      const figures = price(offer, choose(offer, initialSelection(offer), { headcount }));
      const { subtotal, discount, service, net, tax, withheld, withheldEach, total } = figures;
      const added = offer.pricesIncludeTax ? [] : [tax];

      expect(sum(figures.lines.filter(({ selected }) => selected).map(({ amount }) => amount))).toBe(
        sum([subtotal]),
      );
      expect(sum([subtotal, service, ...added])).toBe(sum([discount, withheld, total]));
      expect(sum([net, tax])).toBe(sum([...withheldEach, total]));
      expect(sum(amounts(figures))).toBe(sum([total]));
      expect([discount, net, tax, total, ...amounts(figures)].join()).not.toContain('-');
    }),
    SEEDED,
  );
});

it('carries the largest amount through hundredths unchanged', () => {
  expect(fromHundredths(String(toHundredths('999999999999.99')), 'MXN')).toBe('999999999999.99');
});

it('reprices by a percentage and takes tax out', () => {
  expect(changeByRate('485.00', '0.075', 'MXN')).toBe('521.38');
  expect(changeByRate('485.00', '-0.1', 'CLP')).toBe('437');
  expect(removeTax('47.00', '0.16', 'MXN')).toBe('40.52');
});

it('writes money with its sign and grouping', () => {
  expect(formatMoney('1740', 'MXN')).toBe('$1,740.00');
  expect(formatMoney('999999999999.99', 'EUR')).toBe('€999,999,999,999.99');
  expect(formatMoney('9000', 'JPY')).toBe('¥9,000');
  expect(formatMoney('12.5', 'CHF')).toBe('CHF\u00a012.50');
});

import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  atTodaysPrices,
  discountForTotal,
  forAnotherClient,
  inCurrency,
  lineAtCataloguePrice,
  parseExchangeRate,
  SERVICE_DEFAULTS,
  templateOf,
  totalWithDiscount,
} from '..';
import { aLine, anOffer, SEEDED } from '../testing';

const service = { ...SERVICE_DEFAULTS, id: 's', name: 'Advice', unitPrice: '1800.00', unitCost: '700.00' };
const catalogue = { currency: 'MXN', services: [service] };
const at = (rate) => ({ base: 'USD', quote: 'MXN', rate });
const prices = ({ lines }) => lines.map(({ unitPrice, unitCost }) => [unitPrice, unitCost]);

describe('another currency', () => {
  const offer = anOffer({
    discountAmount: '175.00',
    lines: [
      aLine({ serviceId: 's', unitPrice: '1800.00', unitCost: '700.00' }),
      aLine({ measure: { amount: '2.5', rate: '350.00' } }),
    ],
  });
  const inDollars = inCurrency(offer, 'USD', at('17.5'), catalogue);

  it('converts prices, rates, costs and the amount off', () => {
    expect(inDollars).toMatchObject({ currency: 'USD', exchange: at('17.5'), discountAmount: '10.00' });
    expect(prices(inDollars)).toEqual([
      ['102.86', '40.00'],
      ['50.00', null],
    ]);
  });

  it("returns to the catalogue's own prices, with no cent lost to rounding", () => {
    const back = inCurrency(inDollars, 'MXN', at('17.5'), catalogue);
    expect([back.exchange, prices(back)[0]]).toEqual([null, ['1800.00', '700.00']]);
  });

  it('at a corrected rate moves only what came from the catalogue', () =>
    expect(prices(inCurrency(inDollars, 'USD', at('18'), catalogue))).toEqual([
      ['100.00', '38.89'],
      ['50.00', null],
    ]));

  it('prices a service that is added later, but only with a rate', () => {
    expect(lineAtCataloguePrice(service, 'id', 'MXN', inDollars)).toMatchObject({
      unitPrice: '102.86',
      unitCost: '40.00',
    });
    expect(lineAtCataloguePrice(service, 'id', 'MXN', { currency: 'USD', exchange: null })).toBeUndefined();
  });

  it('reads a rate with either mark, and refuses one that could be a thousand times off', () => {
    const read = ['17,5', ' 17.125 ', '.057', '0,057', '4,100', '1,000.5', '0', '-2', ''].map(
      parseExchangeRate,
    );
    expect(read.map(({ rate }) => rate)).toEqual(['17.5', '17.125', '0.057', '0.057', ...Array(5)]);
  });
});

it("takes today's price and cost, as the rate of a measured line too, and leaves an override", () => {
  const old = { serviceId: 's', unitPrice: '1500.00', unitCost: '600.00' };
  const lines = [
    old,
    { ...old, measure: { amount: '2', rate: '1500.00' } },
    { ...old, priceOverridden: true },
  ];
  expect(prices(atTodaysPrices(anOffer({ lines: lines.map(aLine) }), catalogue))).toEqual([
    ['1800.00', '700.00'],
    ['3600.00', '700.00'],
    ['1500.00', '600.00'],
  ]);
});

it('leaves nothing of a client in a template or in a copy for another', () => {
  const personal = {
    ...{ clientName: 'Zoraida', clientEmail: 'z@example.com', clientPhone: '5550001111' },
    ...{
      clientCompany: 'Zeta SA',
      location: 'Zapopan',
      privateNotes: 'Haggles',
      versionNote: 'As you asked',
    },
    ...{ title: 'Wedding of ZORAIDA', eventDate: '2027-06-12', duplicateOf: 'first', replaces: 'earlier' },
  };
  const offer = anOffer({
    ...personal,
    notes: 'Hello',
    instalments: [{ rate: '0.4', dueDate: '2027-04-13' }],
  });
  const [template, copy] = [templateOf(offer, 'Wedding'), forAnotherClient(offer)];
  for (const reused of [template, copy]) {
    expect(Object.values(personal).filter((detail) => JSON.stringify(reused).includes(detail))).toEqual([]);
    expect(reused).toMatchObject({
      lines: offer.lines,
      instalments: [{ dueDate: null, daysFromEvent: -60 }],
    });
  }
  expect([template.notes, copy.notes]).toEqual(['Hello', null]);
});

describe('a total to arrive at', () => {
  it('is met, or where rounding skips it, just missed from below', () => {
    const offer = anOffer({ taxRate: '0.16' });
    const reach = (total) => discountForTotal(offer, '150000.00', total);
    expect(['145000', '174000', '174000.01', '0'].map(reach)).toEqual([
      '25000.00',
      '0.00',
      undefined,
      '150000.00',
    ]);
    expect(totalWithDiscount(offer, '150000.00', reach('160000'))).toBe('159999.99');
  });

  it('is met whenever some discount gives it', () => {
    const cents = fc.integer({ min: 0, max: 99_999_999 }).map((whole) => new Big(whole).div(100));
    const pricing = fc.record({
      taxRate: fc.constantFrom(null, '0.08', '0.16'),
      serviceRate: fc.constantFrom(null, '0.125'),
      pricesIncludeTax: fc.boolean(),
      withholdings: fc.subarray([
        { label: 'ISR', rate: '0.1', of: 'net' },
        { label: 'IVA', rate: '2/3', of: 'tax' },
      ]),
    });
    fc.assert(
      fc.property(cents, cents, pricing, (kept, off, options) => {
        const totalWith = (discount) =>
          totalWithDiscount(anOffer(options), kept.plus(off).toFixed(2), discount);
        const target = totalWith(off.toFixed(2));
        expect(totalWith(discountForTotal(anOffer(options), kept.plus(off).toFixed(2), target))).toBe(target);
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });
});

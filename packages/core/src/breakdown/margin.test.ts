import { expect, test } from 'vitest';
import { initialSelection, lineMargin, marginOf, price, settleOffer } from '..';
import { aLine, anOffer } from '../testing';

function marginsOf(fields) {
  const offer = settleOffer(anOffer({ taxRate: '0.16', ...fields }));
  const breakdown = price(offer, initialSelection(offer));
  return { whole: marginOf(offer, breakdown), each: breakdown.lines.map((line) => lineMargin(offer, line)) };
}

const dinners = aLine({ unitPrice: '500.00', unitCost: '300.00', quantity: 10 });

test('a margin comes after the discount and the service charge, and before tax and withholdings', () => {
  const { whole, each } = marginsOf({
    lines: [dinners, aLine({ unitCost: '1.00', preselected: false })],
    discountRate: '0.2',
    serviceRate: '0.25',
    withholdings: [{ label: 'ISR', rate: '0.1', of: 'net' }],
  });
  expect(whole).toEqual({ cost: '3000.00', profit: '2000.00', share: 0.4, isLoss: false, uncosted: 0 });
  expect(each[1].profit).toBe('484.00');
});

test('a line of unknown cost is counted and left out, never taken as pure profit', () => {
  const { whole, each } = marginsOf({ lines: [dinners, aLine()], discountRate: '0.2' });
  expect(whole).toMatchObject({ profit: '1000.00', share: 0.25, uncosted: 1 });
  expect(each[1]).toBeNull();
  expect(marginsOf({ lines: [aLine()] }).whole).toBeNull();
});

test("a measured line's cost is per unit of measure", () => {
  const floor = aLine({ measure: { amount: '12.5', rate: '380.00' }, unitCost: '285.00' });
  expect(marginsOf({ lines: [floor] }).each[0]).toMatchObject({ cost: '3562.50', share: 0.25 });
});

test('included tax is no income, and a gift has a loss but no share', () => {
  const lines = [aLine({ unitPrice: '116.00', unitCost: '110.00' })];
  const { whole, each } = marginsOf({ lines, pricesIncludeTax: true });
  for (const margin of [whole, each[0]]) expect(margin).toMatchObject({ profit: '-10.00', isLoss: true });
  const gift = aLine({ unitPrice: '0.00', unitCost: '5.00' });
  expect(marginsOf({ lines: [gift] }).whole).toMatchObject({ profit: '-5.00', share: null, isLoss: true });
});

import { describe, expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();

const payments = (...rates) => rates.map((rate) => ({ rate }));
const amounts = ({ schedule }) => schedule.map(({ amount }) => amount);

const WEDDING = {
  headcount: { label: 'Guests', value: 150, min: 80, max: 200 },
  lines: [
    line('Menu', '485', { perHeads: 1, required: true }),
    line('Bar', '260', { perHeads: 1 }),
    line('Desserts', '6500', { quantityFixed: true }),
    line('Table', '350', { perHeads: 10 }),
    line('Waiter', '900', { perHeads: 15 }),
  ],
  discountAmount: '5000',
  serviceRate: '0.1',
  depositRate: '0.3',
  instalments: payments('0.4', '0.3'),
};

it.each([
  [
    'a wedding',
    WEDDING,
    { subtotal: '132500.00', service: '12750.00', tax: '22440.00', total: '162690.00' },
    ['48807.00', '65076.00', '48807.00'],
  ],
  [
    'withholdings',
    {
      lines: [line('Fee', '100000')],
      withholdings: [
        { label: 'ISR', rate: '0.1', of: 'net' },
        { label: 'IVA', rate: '2/3', of: 'tax' },
      ],
    },
    { withheld: '20666.67', total: '95333.33' },
  ],
  [
    'tax inside the prices',
    { lines: [line('Seat', '80', { quantity: 300 })], pricesIncludeTax: true },
    { net: '20689.66', tax: '3310.34', total: '24000.00' },
  ],
  [
    'tax inside a small price',
    { lines: [line('Seat', '40')], taxRate: '0.05', pricesIncludeTax: true },
    { net: '38.10', tax: '1.90' },
  ],
  [
    'an amount off before tax',
    { lines: [line('Seat', '45', { quantity: 3 })], discountAmount: '60', taxRate: '0.21' },
    { tax: '15.75', total: '90.75' },
  ],
  [
    'a measure',
    { lines: [line('Concrete', undefined, { measure: { amount: '19.875', rate: '400' } })], taxRate: null },
    { total: '7950.00' },
  ],
  [
    'payments that do not divide',
    { lines: [line('Fee', '5.47')], taxRate: null, depositRate: '0.3333', instalments: payments('0.3333') },
    { total: '5.47' },
    ['1.82', '1.82', '1.83'],
  ],
])('prices %s, and signs it at the same figures', async (_name, offer, figures, schedule?) => {
  const sent = await provider.shared(offer);
  expect((await server.visit(sent).sign()).status).toBe(200);
  for (const proposal of [sent, await provider.reload(sent)]) {
    expect(proposal).toMatchObject(figures);
    expect(amounts(proposal)).toEqual(schedule ?? [proposal.total]);
  }
});

describe('a client who lowers the headcount to 121', () => {
  const AT_121 = [121, 121, 1, 13, 9];
  const signing = (sent, quantities, fields = {}) =>
    server.visit(sent).sign({
      headcount: 121,
      lines: sent.lines
        .map(({ id }, index) => ({ id, quantity: quantities[index] }))
        .filter(({ quantity }) => quantity),
      expectedTotal: '134197.77',
      ...fields,
    });

  it('takes every tied line and the discount along', async () => {
    const sent = await provider.shared(WEDDING);
    await server.visit(sent).report([{ type: 'selection_changed', headcount: 121 }]);
    const chosen = await provider.reload(sent);
    expect(chosen.lines.map(({ clientQuantity }) => clientQuantity)).toEqual(AT_121);
    expect((await signing(sent, AT_121)).status).toBe(200);
    for (const proposal of [chosen, await provider.reload(sent)])
      expect(proposal).toMatchObject({
        ...{ clientHeadcount: 121, subtotal: '109295.00', discount: '4124.34' },
        ...{ service: '10517.07', tax: '18510.04', total: '134197.77' },
      });
  });

  it.each([
    ['a bar for fewer than dine', [121, 20, 1, 13, 9], {}, 400],
    ['a table too few', [121, 121, 1, 12, 9], {}, 400],
    ['quantities of another headcount', AT_121, { headcount: null }, 400],
    ['a headcount under the range', [79, 79, 1, 8, 6], { headcount: 79 }, 400],
    ['a headcount over the range', [201, 201, 1, 21, 14], { headcount: 201 }, 400],
    ['two of a fixed line', [121, 121, 2, 13, 9], {}, 400],
    ['no required menu', [0, 121, 1, 13, 9], {}, 400],
    ['the whole discount', AT_121, { expectedTotal: '133080.42' }, 409],
  ])('cannot sign with %s', async (_name, quantities, fields, status) => {
    const sent = await provider.shared(WEDDING);
    expect((await signing(sent, quantities, fields)).status).toBe(status);
    expect((await provider.reload(sent)).authorisation).toBeNull();
  });
});

it('refuses two of a measured line', async () => {
  const sent = await provider.shared({
    lines: [line('Floor', '1', { measure: { amount: '2', rate: '50' } })],
  });
  const lines = [{ id: sent.lines[0].id, quantity: 2 }];
  expect((await server.visit(sent).sign({ lines, expectedTotal: '232.00' })).status).toBe(400);
});

it.each([
  [{ discountAmount: '1000.01' }, 'discountAmount'],
  [{ discountAmount: '1', discountRate: '0.1' }, 'discountAmount'],
  [{ depositRate: '0.5', instalments: payments('0.3', '0.21') }, 'instalments'],
  [{ instalments: payments(...Array(7).fill('0.1')) }, 'instalments'],
  [{ withholdings: Array(2).fill({ label: 'ISR', rate: '0.6', of: 'net' }) }, 'withholdings'],
  [{ withholdings: Array(4).fill({ label: 'ISR', rate: '0.01', of: 'net' }) }, 'withholdings'],
  [{ exchange: { base: 'USD', quote: 'MXN', rate: '0' } }, 'exchange.rate'],
])('refuses even a draft with %j', async (pricing, field) => {
  const { status, body } = await provider.send('POST', '/proposals', {
    lines: [line('Fee', '1000')],
    ...pricing,
  });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

it('lets a draft change its currency, and keeps the rate off the page', async () => {
  const draft = await provider.draft();
  const exchange = { base: 'USD', quote: 'MXN', rate: '17.123456' };
  await provider.put(`/proposals/${draft.id}`, {
    ...draft,
    currency: 'USD',
    exchange,
    lines: [line('Fee', '100')],
  });
  const sent = await provider.post(`/proposals/${draft.id}/share`);
  expect(sent).toMatchObject({ currency: 'USD', exchange, total: '116.00' });
  expect((await server.visit(sent).page()).body).not.toContain(exchange.rate);
});

it("gives a new proposal the brand's pricing options", async () => {
  const defaults = { serviceRate: '0.1', withholdings: [{ label: 'ISR', rate: '0.0125', of: 'net' }] };
  const own = await server.signUp({ ...defaults, depositRate: '0.3', instalments: payments('0.4') });
  // 1,500 and 10% make 1,650. Tax adds 264, and 20.63 is withheld.
  const draft = await own.draft();
  expect([draft.total, ...amounts(draft)]).toEqual(['1893.37', '568.01', '757.35', '568.01']);
});

import { aLine, aProposal } from '@sales-proposal/core/testing';
import { expect, test } from 'vitest';
import { proposalsCsv } from './proposals-csv';

test.each([
  ['442 123 4567', '442 123 4567'],
  ['0444421234567', '044442 123 4567'],
  ['+52 442 123 4567', `"'+52 442 123 4567"`],
])('the phone %s is exported as text, with no invisible mark', (clientPhone, cell) => {
  const [, row] = proposalsCsv([aProposal({ clientPhone })], 'UTC', 'en-US').split('\r\n');
  expect(row.split(',')[4]).toBe(cell);
});

test('a row holds every figure, the payments, and the margin only where every cost is known', () => {
  const fee = aLine({ unitPrice: '100.00', unitCost: '60.00' });
  const pricing = {
    ...{ serviceRate: '0.1', taxRate: '0.16', depositRate: '0.5' },
    withholdings: [{ label: 'ISR', rate: '0.1', of: 'net' }],
  };
  const proposals = [[fee], [fee, aLine()]].map((lines) => aProposal({ ...pricing, lines }));
  const [, costed, partly] = proposalsCsv(proposals, 'UTC', 'en-US').split('\r\n');
  expect(costed).toContain(',MXN,100.00,0.00,10.00,110.00,17.60,11.00,116.60,58.30,');
  expect(costed).toMatch(/,Deposit · 50% · On signing · \$58.30; Balance · 50% · \$58.30,60.00,50.00$/);
  expect(partly).toMatch(/,,$/);
});

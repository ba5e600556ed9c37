import { aProposal } from '@sales-proposal/core/testing';
import { expect, test } from 'vitest';
import { proposalsCsv } from './proposals-csv';

test.each([
  ['442 123 4567', '442 123 4567'],
  ['0444421234567', '044442 123 4567'],
  ['+52 442 123 4567', `"'+52 442 123 4567"`],
])('the phone %s is exported as text, with no invisible mark', (clientPhone, cell) => {
  const [, row] = proposalsCsv([aProposal({ clientPhone })], 'UTC').split('\r\n');
  expect(row.split(',')[4]).toBe(cell);
});

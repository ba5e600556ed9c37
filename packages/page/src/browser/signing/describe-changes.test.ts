import { formatDate } from '@sales-proposal/core';
import { aLine } from '@sales-proposal/core/testing';
import { expect, it } from 'vitest';
import { writeDates } from '../../page-data';
import { aPublicProposal } from '../../testing/samples';
import { wordsFor } from '../../words';
import { describeChanges } from './describe-changes';

const menu = aLine({ nameSnapshot: 'Menu', unitPrice: '1000.00' });

function version(fields = {}) {
  const proposal = aPublicProposal({ lines: [menu], terms: 'Half now.\nHalf later.', ...fields });
  return { proposal, dates: writeDates(proposal, formatDate) };
}
const changesAfter = (edit) => describeChanges(version(), version(edit), wordsFor('en-US'));
const menuWith = (fields) => ({ lines: [{ ...menu, ...fields }] });

it.each([
  ['Menu: the price was $1,000.00 and is now $1,200.00', menuWith({ unitPrice: '1200.00' })],
  ['Menu: the quantity was 1 and is now 3', menuWith({ quantity: 3 })],
  ['Menu: no longer in your selection', menuWith({ preselected: false })],
  ['Menu: the details changed', menuWith({ descriptionSnapshot: 'No dessert' })],
  ['New service: Bar', { lines: [menu, aLine({ nameSnapshot: 'Bar' })] }],
  ['No longer offered: Menu', { lines: [] }],
  ['Tax, discount and deposit: was none, now IVA 16% · Deposit 50%', { taxRate: '0.16', depositRate: '0.5' }],
  ['Date: was none, now March 20, 2027', { eventDate: '2027-03-20' }],
  ['Title: was Garden wedding, now Beach wedding', { title: 'Beach wedding' }],
  ['The terms changed', { terms: 'All now.' }],
  ['The notes changed', { notes: 'Gate two' }],
])('says "%s"', (sentence, edit) => {
  expect(changesAfter(edit).sentences).toEqual([sentence]);
});

it('gives both totals and marks what to read again', () => {
  expect(changesAfter({ ...menuWith({ unitPrice: '900.00' }), terms: null })).toMatchObject({
    total: 'The total was $1,000.00 and is now $900.00',
    marked: [menu.id, 'terms'],
  });
});

it('sees no change in line endings that HTML does not keep', () => {
  expect(changesAfter({ terms: 'Half now.\r\nHalf later.' })).toEqual({
    sentences: [],
    total: 'The total is still $1,000.00',
    marked: [],
  });
});

import { formatDate } from '@sales-proposal/core';
import { aLine } from '@sales-proposal/core/testing';
import { expect, it } from 'vitest';
import { writeDates } from '../../page-data';
import { aPublicProposal } from '../../testing/samples';
import { wordsFor } from '../../words';
import { asServed } from '../use-choices';
import { describeChanges } from './describe-changes';

const UNCHANGED = 'The services, prices and terms are the same. Only details outside this page changed.';
const menu = aLine({ nameSnapshot: 'Menu', unitPrice: '1000.00' });

function version(fields = {}) {
  const proposal = aPublicProposal({ lines: [menu], terms: 'Half now.\nHalf later.', ...fields });
  return { ...asServed(proposal), dates: writeDates(proposal, formatDate) };
}
const changesAfter = (edit) => describeChanges(version(), version(edit), wordsFor('en-US'));
const menuWith = (fields) => ({ lines: [{ ...menu, ...fields }] });

it.each([
  ['Menu: the price was $1,000.00 and is now $1,200.00', menuWith({ unitPrice: '1200.00' })],
  ['Menu: the quantity was 1 and is now 3', menuWith({ quantity: 3 })],
  ['Menu: no longer in your selection', menuWith({ preselected: false })],
  ['Menu: the details changed', menuWith({ descriptionSnapshot: 'No dessert' })],
  ['New service: Bar, for $970.00', { lines: [menu, aLine({ nameSnapshot: 'Bar', quantity: 2 })] }],
  [
    'New option, not in your selection: Bar, for $485.00',
    { lines: [menu, aLine({ nameSnapshot: 'Bar', preselected: false })] },
  ],
  ['New service: \u2068زهور\u2069, for $485.00', { lines: [menu, aLine({ nameSnapshot: 'زهور' })] }],
  [UNCHANGED, { clientPhone: '+52 55 5555 0101' }],
  ['No longer offered: Menu', { lines: [] }],
  ['Tax, discount and deposit: was none, now IVA 16% · Deposit 50%', { taxRate: '0.16', depositRate: '0.5' }],
  ['Date: was none, now March 20, 2027', { eventDate: '2027-03-20' }],
  ['Title: was Garden wedding, now Beach wedding', { title: 'Beach wedding' }],
  ['The terms changed', { terms: 'All now.' }],
  ['The notes changed', { notes: 'Gate two' }],
])('says "%s"', (sentence, edit) => {
  expect(changesAfter(edit).sentences).toEqual([sentence]);
});

it('gives the earlier total and marks what to read again', () => {
  expect(changesAfter({ ...menuWith({ unitPrice: '900.00' }), terms: null })).toMatchObject({
    totalBefore: '1000.00',
    marked: [menu.id, 'terms'],
  });
});

it('sees no change in line endings that HTML does not keep', () => {
  expect(changesAfter({ terms: 'Half now.\r\nHalf later.' })).toEqual({
    sentences: [UNCHANGED],
    totalBefore: '1000.00',
    marked: [],
  });
});

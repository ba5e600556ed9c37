import { formatDate } from '@sales-proposal/core';
import { aLine } from '@sales-proposal/core/testing';
import { expect, it } from 'vitest';
import { asServed, writeDates } from '../page-data';
import { aPublicProposal } from '../testing/samples';
import { wordsFor } from '../words';
import { describeChanges } from './describe-changes';

const UNCHANGED = 'The services, prices and terms are the same. Only details outside this page changed.';
const menu = aLine({ nameSnapshot: 'Menu', unitPrice: '1000.00' });

function version(fields = {}) {
  const proposal = aPublicProposal({ lines: [menu], terms: 'Half now.\nHalf later.', ...fields });
  const served = asServed(proposal);
  return { ...served, dates: writeDates(proposal, served.breakdown, formatDate) };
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
  ['Pricing and payments: was none, now IVA 16% · Deposit 50%', { taxRate: '0.16', depositRate: '0.5' }],
  ['Event or start date: was none, now March 20, 2027', { eventDate: '2027-03-20' }],
  ['Title: was Garden wedding, now Beach wedding', { title: 'Beach wedding' }],
  ['The terms changed', { terms: 'All now.' }],
  ['The opening message changed', { notes: 'Gate two' }],
])('says "%s"', (sentence, edit) => {
  expect(changesAfter(edit).sentences).toEqual([sentence]);
});

const guests = { label: 'Guests', value: 150, min: 80, max: 200 };
const tied = { headcount: guests, ...menuWith({ perHeads: 10 }) };
const floor = (amount) => menuWith({ unitLabel: 'm²', measure: { amount, rate: '380.00' } });
const payment = (daysFromEvent) => ({
  instalments: [{ label: 'Rest', rate: '1', dueDate: null, daysFromEvent }],
});
const withheld = (of) => ({ withholdings: [{ label: 'ISR', rate: '0.1', of }] });

it.each([
  [
    ['Guests: was 150 (from 80 to 200), now 120 (from 80 to 200)'],
    tied,
    { headcount: { ...guests, value: 120 } },
  ],
  [['People: the details changed'], tied, { headcount: { ...guests, label: 'People' } }],
  [['Menu: the quantity was 15 and is now 19', 'Menu: the details changed'], tied, menuWith({ perHeads: 8 })],
  [['Menu: the price was 12.5 m² × $380 and is now 14 m² × $380'], floor('12.5'), floor('14')],
  [['Menu: the details changed'], {}, menuWith({ section: 'Food' })],
  [
    ['Pricing and payments: was Discount $50.00, now Discount $20.00'],
    { discountAmount: '50.00' },
    { discountAmount: '20.00' },
  ],
  [
    ['Pricing and payments: was none, now Service 10% · ISR 10%'],
    {},
    { serviceRate: '0.1', ...withheld('net') },
  ],
  [['Pricing and payments: the details changed'], withheld('net'), withheld('tax')],
  [['Currency: was MXN, now USD'], {}, { currency: 'USD' }],
  [
    ['Payments: was Rest · 100% · 7 days before the event, now Rest · 100% · The day after the event'],
    payment(-7),
    payment(1),
  ],
])('says %j', (sentences, before, edit) => {
  const after = version({ ...before, ...edit });
  expect(describeChanges(version(before), after, wordsFor('en-US')).sentences).toEqual(sentences);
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
    note: null,
    totalBefore: '1000.00',
    currencyBefore: 'MXN',
    marked: [],
  });
});

it("compares an amount off as the client's choices had shrunk it", () => {
  const bar = aLine({ nameSnapshot: 'Bar', unitPrice: '1000.00' });
  const offered = aPublicProposal({ lines: [menu, bar], discountAmount: '200.00' });
  const lines = offered.lines.map((line) => ({ ...line, clientSelected: line.id === menu.id }));
  const served = asServed({ ...offered, lines });
  const seen = { ...served, dates: writeDates(offered, served.breakdown, formatDate) };
  const revisedTo = (discountAmount) =>
    describeChanges(
      seen,
      version({ lines: [menu, { ...bar, preselected: false }], terms: offered.terms, discountAmount }),
      wordsFor('en-US'),
    ).sentences;

  expect(revisedTo('100.00')).toEqual([UNCHANGED]);
  expect(revisedTo('150.00')).toEqual(['Pricing and payments: was Discount $100.00, now Discount $150.00']);
});

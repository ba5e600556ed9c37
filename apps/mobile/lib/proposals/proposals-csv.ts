import {
  dayOf,
  keepAsText,
  type Locale,
  marginOf,
  paymentRows,
  price,
  type Proposal,
  toCsv,
  toFlat,
} from '@sales-proposal/core';
import { t } from 'i18next';

const TYPED = ['title', 'clientName', 'clientCompany', 'clientEmail'] as const;
const PLAIN = [
  'currency',
  'subtotal',
  'discount',
  'service',
  'net',
  'tax',
  'withheld',
  'total',
  'deposit',
  'eventDate',
  'validUntil',
] as const;
const WORKED_OUT = ['headcount', 'payments', 'cost', 'profit'] as const;
const MILESTONES = ['createdAt', 'sentAt', 'firstViewedAt', 'authorisedAt'] as const;

/** A phone is copied out to be dialled, so it gets no invisible mark. Spaces keep bare digits from becoming a number. */
const phoneCell = (phone: string) => phone.replace(/^(\d+)(\d{3})(\d{4})$/, '$1 $2 $3');

const paymentsCell = ({ breakdown, offer }: Proposal, locale: Locale) =>
  paymentRows(offer, breakdown, locale, (date) => date)
    .map(({ label, when, value }) => [label, when, value].filter(Boolean).join(' · '))
    .join('; ');

/** A margin that leaves lines out would pass for the whole one in a spreadsheet, so it stays blank. */
function marginCells({ offer, selection }: Proposal) {
  const margin = marginOf(offer, price(offer, selection));
  return margin?.uncosted === 0 ? [margin.cost, margin.profit] : ['', ''];
}

function row(proposal: Proposal, timeZone: string, locale: Locale) {
  const flat = toFlat(proposal);
  return [
    ...TYPED.map((column) => keepAsText(flat[column] ?? '')),
    phoneCell(flat.clientPhone ?? ''),
    t(`status.${flat.status}`),
    ...PLAIN.map((column) => flat[column] ?? ''),
    ...MILESTONES.map((column) => (flat[column] ? dayOf(flat[column], timeZone) : '')),
    String(proposal.selection.headcount ?? ''),
    keepAsText(paymentsCell(proposal, locale)),
    ...marginCells(proposal),
  ];
}

export const proposalsCsv = (proposals: Proposal[], timeZone: string, locale: Locale) =>
  toCsv([
    ([...TYPED, 'clientPhone', 'status', ...PLAIN, ...MILESTONES, ...WORKED_OUT] as const).map((column) =>
      t(`columns.${column}`),
    ),
    ...proposals.map((proposal) => row(proposal, timeZone, locale)),
  ]);

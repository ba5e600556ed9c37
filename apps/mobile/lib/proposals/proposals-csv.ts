import { dayOf, keepAsText, type Proposal, toCsv, toFlat } from '@sales-proposal/core';
import { t } from 'i18next';

const TYPED = ['title', 'clientName', 'clientCompany', 'clientEmail'] as const;
const PLAIN = ['currency', 'subtotal', 'discount', 'tax', 'total', 'eventDate', 'validUntil'] as const;
const MILESTONES = ['createdAt', 'sentAt', 'firstViewedAt', 'authorisedAt'] as const;

/** A phone is copied out to be dialled, so it gets no invisible mark. Spaces keep bare digits from becoming a number. */
const phoneCell = (phone: string) => phone.replace(/^(\d+)(\d{3})(\d{4})$/, '$1 $2 $3');

export const proposalsCsv = (proposals: Proposal[], timeZone: string) =>
  toCsv([
    ([...TYPED, 'clientPhone', 'status', ...PLAIN, ...MILESTONES] as const).map((column) =>
      t(`columns.${column}`),
    ),
    ...proposals
      .map(toFlat)
      .map((proposal) => [
        ...TYPED.map((column) => keepAsText(proposal[column] ?? '')),
        phoneCell(proposal.clientPhone ?? ''),
        t(`status.${proposal.status}`),
        ...PLAIN.map((column) => proposal[column] ?? ''),
        ...MILESTONES.map((column) => (proposal[column] ? dayOf(proposal[column], timeZone) : '')),
      ]),
  ]);

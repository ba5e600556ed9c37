import { dayOf, keepAsText, type Proposal, toCsv } from '@sales-proposal/core';
import { t } from 'i18next';

const TYPED = ['title', 'clientName', 'clientCompany', 'clientEmail', 'clientPhone'] as const;
const PLAIN = ['currency', 'subtotal', 'discount', 'tax', 'total', 'eventDate', 'validUntil'] as const;
const MILESTONES = ['createdAt', 'sentAt', 'firstViewedAt', 'authorisedAt'] as const;

export const proposalsCsv = (proposals: Proposal[], timeZone: string) =>
  toCsv([
    ([...TYPED, 'status', ...PLAIN, ...MILESTONES] as const).map((column) => t(`columns.${column}`)),
    ...proposals.map((proposal) => [
      ...TYPED.map((column) => keepAsText(proposal[column] ?? '')),
      t(`status.${proposal.status}`),
      ...PLAIN.map((column) => proposal[column] ?? ''),
      ...MILESTONES.map((column) => (proposal[column] ? dayOf(proposal[column], timeZone) : '')),
    ]),
  ]);

import { randomUUID } from 'node:crypto';
import { blankOffer, createDraft, DEFAULT_BRAND, LINE_DEFAULTS } from '..';

export const NOW = '2027-01-07T18:00:00.000Z';
export const SEEDED = { seed: 20270107, numRuns: 300 };

export const aLine = (fields = {}) => ({
  ...LINE_DEFAULTS,
  id: randomUUID(),
  nameSnapshot: 'Three-course menu',
  unitPrice: '485.00',
  preselected: true,
  ...fields,
});

export const anOffer = (fields = {}) => ({
  ...blankOffer(DEFAULT_BRAND, NOW),
  clientName: 'Hacienda Norte',
  title: 'Garden wedding',
  lines: [aLine()],
  ...fields,
});

export const aProposal = (fields = {}) =>
  createDraft({ id: randomUUID(), providerId: randomUUID(), publicToken: null }, anOffer(fields), NOW);

import { dayOf, type Period, periodSpan } from '@sales-proposal/core';
import { t } from 'i18next';
import { create } from 'zustand';
import { type ListFilter, listProposals } from '@/lib/database/proposal-list';
import { exportFile } from '@/lib/platform/files';
import { findProposals } from '@/lib/proposals/moves';
import { currentLocale } from '@/lib/i18n';
import { proposalsCsv } from '@/lib/proposals/proposals-csv';
import { currentProvider, workspace } from './account';

export type ProposalFilter = Omit<ListFilter, 'span'> & { period: Period };

/** The period that the Dashboard and Insights share. */
export const usePeriod = create<{ period: Period }>(() => ({ period: 'all' }));

export function filteredProposals({ period, ...filter }: ProposalFilter, limit = -1) {
  const now = workspace().now();
  const span = periodSpan(period, now, currentProvider().timeZone);
  return workspace().read((sql) => listProposals(sql, { ...filter, span }, now, limit));
}

export async function exportProposals(filter: ProposalFilter) {
  const { timeZone } = currentProvider();
  const proposals = await findProposals(
    workspace(),
    (await filteredProposals(filter)).map((row) => row.id),
  );
  await exportFile(
    `${t('dashboard.fileName')}-${dayOf(workspace().now(), timeZone)}.csv`,
    'csv',
    proposalsCsv(proposals, timeZone, currentLocale()),
  );
}

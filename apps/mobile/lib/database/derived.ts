import { IN_LIST, type Sql } from './database';
import { readProposals } from './records';
import { saveSummaries } from './summaries';

/** The rows that go when their proposal does. An unfinished edit is unsent work, so it stays. */
const DEPENDENT_ROWS = [
  'summaries WHERE id',
  'events WHERE proposalId',
  'news WHERE proposalId',
  'snoozes WHERE proposalId',
  'wizards WHERE content IS NULL AND proposalId',
];

/** Brings all that is kept about some proposals in line with the proposals as the provider now sees them. */
export async function refreshDerived(sql: Sql, providerId: string, ids: string[]) {
  if (ids.length === 0) return;
  const proposals = await readProposals(sql, providerId, ids);
  await saveSummaries(sql, proposals);

  const existing = new Set(proposals.map((proposal) => proposal.id));
  const gone = ids.filter((id) => !existing.has(id));
  if (gone.length === 0) return;
  for (const rows of DEPENDENT_ROWS) await sql.run(`DELETE FROM ${rows} ${IN_LIST}`, JSON.stringify(gone));
}

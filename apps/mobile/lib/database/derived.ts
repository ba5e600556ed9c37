import { chunk, difference } from 'es-toolkit';
import { KINDS } from '@/lib/sync/kinds';
import { refreshMarks } from './marks';
import { readConfirmed, withQueued } from './records';
import { clause, idsOf, inList, type Sql } from './sql';
import { saveSummaries } from './summaries';

const REBUILT_AT_ONCE = 500;

/** The rows that go when their proposal does. An unfinished edit is unsent work, so it stays. */
const DEPENDENT_ROWS = [
  clause`summaries WHERE id`,
  clause`events WHERE proposalId`,
  clause`news WHERE proposalId`,
  clause`wizards WHERE content IS NULL AND proposalId`,
];

/**
 * Brings all that is kept about some proposals in line with the proposals as the provider now sees them. Those that
 * the transaction has just `received` from the server need not be read back.
 */
export async function refreshDerived(
  sql: Sql,
  providerId: string,
  ids: string[],
  received = new Map<string, object>(),
) {
  if (ids.length === 0) return;
  const others = ids.filter((id) => !received.has(id));
  const confirmed = [
    ...(others.length > 0 ? await readConfirmed(sql, 'proposal', others) : []),
    ...[...received.values()].map(KINDS.proposal.read),
  ];
  const proposals = await withQueued(sql, 'proposal', providerId, confirmed, ids);
  await saveSummaries(sql, proposals);

  const gone = difference(ids, idsOf(proposals));
  if (gone.length === 0) return;
  for (const rows of DEPENDENT_ROWS) await sql.run`DELETE FROM ${rows} ${inList(gone)}`;
}

/** After any migration, so that one that changes what a summary holds has only its columns to alter. */
export async function rebuildDerived(sql: Sql, providerId: string) {
  await refreshMarks(sql, providerId);
  const rows = await sql.all<{ id: string }>`
    SELECT id FROM confirmed WHERE kind = 'proposal' UNION SELECT id FROM queue WHERE kind = 'proposal'`;
  for (const some of chunk(rows, REBUILT_AT_ONCE)) await refreshDerived(sql, providerId, idsOf(some));
}

import type { Mark, MarkContent } from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { readRecords } from './records';
import { inList, insertRows, type Sql } from './sql';

type ListedMark = MarkContent & Pick<Mark, 'id'>;

/** Copies marks, queued ones included, to the table that is searched by proposal. Without `ids` it copies all. */
export async function refreshMarks(sql: Sql, providerId: string, ids?: string[]) {
  if (ids?.length === 0) return;
  if (ids) await sql.run`DELETE FROM marks WHERE id ${inList(ids)}`;
  const marks = await readRecords(sql, 'mark', providerId, ids);
  await insertRows(
    sql,
    'marks',
    marks.map((mark) => pick(mark, ['id', 'proposalId', 'type', 'at', 'until'])),
  );
}

/** Newest first. */
export const readMarks = (sql: Sql, proposalIds: string[]) =>
  sql.all<ListedMark>`SELECT * FROM marks WHERE proposalId ${inList(proposalIds)} ORDER BY at DESC`;

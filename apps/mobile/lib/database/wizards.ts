import type { EditBase, ProposalContent } from '@sales-proposal/core';
import { holdsText, NO_TYPING, type Typing } from '@/lib/proposals/typing';
import { IN_LIST, insertRows, type Sql } from './database';
import { readSetting, removeSetting, writeSetting } from './settings';

/** Where a wizard stands. `revision` and `status` are what its edit began from, whatever the feed brings meanwhile. */
export interface WizardRow extends EditBase {
  session: string;
  proposalId: string;
  step: number;
  /** An unfinished edit to a sent proposal. */
  content: ProposalContent | null;
}

export async function readWizards(
  sql: Sql,
  by: 'session' | 'proposalId',
  values: string[],
): Promise<WizardRow[]> {
  const rows = await sql.all<Omit<WizardRow, 'content'> & { content: string | null }>(
    `SELECT * FROM wizards WHERE ${by} ${IN_LIST}`,
    JSON.stringify(values),
  );
  return rows.map((row) => ({ ...row, content: JSON.parse(row.content ?? 'null') as WizardRow['content'] }));
}

export const saveWizard = (sql: Sql, row: WizardRow) => insertRows(sql, 'wizards', [row]);

export const removeWizard = (sql: Sql, proposalId: string) =>
  sql.run('DELETE FROM wizards WHERE proposalId = ?', proposalId);

export const rebaseWizard = (sql: Sql, proposalId: string, from: number, to: number) =>
  sql.run('UPDATE wizards SET revision = ? WHERE proposalId = ? AND revision = ?', to, proposalId, from);

/** Lets a wizard that is open on a draft carry on in a new copy of it. */
export const moveWizard = (sql: Sql, draftId: string, copyId: string) =>
  sql.run(
    "UPDATE wizards SET proposalId = ?, revision = 1 WHERE proposalId = ? AND status = 'draft'",
    copyId,
    draftId,
  );

export const readTyping = async (sql: Sql, session: string): Promise<Typing> => ({
  ...NO_TYPING,
  ...(await readSetting(sql, `typing/${session}`)),
});

export const saveTyping = (sql: Sql, session: string, typing: Typing) =>
  holdsText(typing)
    ? writeSetting(sql, `typing/${session}`, typing)
    : removeSetting(sql, `typing/${session}`);

export const removeAbandonedTyping = (sql: Sql) =>
  sql.run(
    "DELETE FROM settings WHERE name LIKE 'typing/%' AND name NOT IN (SELECT 'typing/' || session FROM wizards)",
  );

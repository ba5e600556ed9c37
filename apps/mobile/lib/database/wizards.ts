import {
  type EditBase,
  lineSchema,
  type OfferChange,
  offerChangeSchema,
  upgrade,
  withFormat,
} from '@sales-proposal/core';
import { z } from 'zod';
import { holdsText, NO_TYPING, type Typing } from '@/lib/proposals/typing';
import { readSetting, removeSetting, writeSetting } from './settings';
import { clause, inList, insertRows, type Sql } from './sql';

/** Where a wizard stands. `revision` and `status` are what its edit began from, whatever the feed brings meanwhile. */
export interface WizardRow extends EditBase {
  session: string;
  proposalId: string;
  step: number;
  /** An unfinished edit to a sent proposal. */
  content: OfferChange | null;
}

export async function readWizards(
  sql: Sql,
  by: 'session' | 'proposalId',
  values: string[],
): Promise<WizardRow[]> {
  const rows = await sql.all<Omit<WizardRow, 'content'> & { content: string | null }>`
    SELECT * FROM wizards WHERE ${by === 'session' ? clause`session` : clause`proposalId`} ${inList(values)}`;
  return rows.map(({ content, ...row }) => ({
    ...row,
    content: content === null ? null : upgrade('proposal', offerChangeSchema, JSON.parse(content)),
  }));
}

export const saveWizard = (sql: Sql, { content, ...row }: WizardRow) =>
  insertRows(sql, 'wizards', [{ ...row, content: content && withFormat(content) }]);

export const removeWizard = (sql: Sql, proposalId: string) =>
  sql.run`DELETE FROM wizards WHERE proposalId = ${proposalId}`;

export const rebaseWizard = (sql: Sql, proposalId: string, from: number, to: number) =>
  sql.run`UPDATE wizards SET revision = ${to} WHERE proposalId = ${proposalId} AND revision = ${from}`;

/** Lets a wizard that is open on a draft carry on in a new copy of it. */
export const moveWizard = (sql: Sql, draftId: string, copyId: string) =>
  sql.run`UPDATE wizards SET proposalId = ${copyId}, revision = 1 WHERE proposalId = ${draftId} AND status = 'draft'`;

const heldLineSchema = z.object({ lines: z.array(lineSchema) });

/** An open sheet may hold a line, which an earlier release may have written. */
export async function readTyping(sql: Sql, session: string): Promise<Typing> {
  const { format, ...stored } = (await readSetting(sql, `typing/${session}`)) ?? {};
  const { sheet, ...typing } = { ...NO_TYPING, ...stored };
  if (sheet?.kind !== 'line') return { ...typing, sheet };
  const [line = sheet.line] = upgrade('proposal', heldLineSchema, { format, lines: [sheet.line] }).lines;
  return { ...typing, sheet: { ...sheet, line } };
}

export const saveTyping = (sql: Sql, session: string, typing: Typing) =>
  holdsText(typing)
    ? writeSetting(sql, `typing/${session}`, withFormat(typing))
    : removeSetting(sql, `typing/${session}`);

export const removeAbandonedTyping = (sql: Sql) =>
  sql.run`
    DELETE FROM settings WHERE name LIKE 'typing/%' AND name NOT IN (SELECT 'typing/' || session FROM wizards)`;

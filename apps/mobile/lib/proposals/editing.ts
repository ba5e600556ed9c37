import { contentOf, type EditBase, type Proposal, type ProposalContent } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import type { Sql } from '@/lib/database/database';
import { readEntries } from '@/lib/database/queue';
import { readProposals } from '@/lib/database/records';
import { readWizards, removeWizard, saveWizard, type WizardRow } from '@/lib/database/wizards';
import { baseRevision, proposalCreation, proposalEdit } from '@/lib/sync/change';
import type { Workspace } from '@/lib/workspace';

export interface WizardProgress {
  content: ProposalContent;
  step: number;
}

/** The server lets an edit reach an opened page only if it began before the page was opened. */
function baseStatus(proposal: Proposal | undefined): EditBase['status'] {
  if (proposal?.firstViewedAt) return 'viewed';
  return proposal?.sentAt ? 'sent' : 'draft';
}

/** The next save replaces the last queued one, so it must start from that one, even if a refusal hides it. */
async function lastQueuedSave(sql: Sql, id: string) {
  const change = (await readEntries(sql, 'proposal', [id])).at(-1)?.change;
  return change?.kind === 'proposal' && 'body' in change ? change : undefined;
}

/** Where a wizard starts. There is no content for a proposal that is yet to be made. */
async function startWizard(sql: Sql, providerId: string, id: string) {
  const [proposal] = await readProposals(sql, providerId, [id]);
  const [earlier] = await readWizards(sql, 'proposalId', [id]);
  const queued = await lastQueuedSave(sql, id);
  const fresh = {
    proposalId: id,
    step: proposal && !proposal.sentAt ? (earlier?.step ?? 0) : 0,
    revision: queued ? baseRevision(queued) : (proposal?.revision ?? 1),
    status: baseStatus(proposal),
    content: null,
  };
  const row: WizardRow = { ...(earlier?.content ? earlier : fresh), session: randomUUID() };
  if (proposal) await saveWizard(sql, row);
  return { row, content: row.content ?? queued?.body ?? (proposal && contentOf(proposal)) };
}

/**
 * Begins or resumes editing a proposal, or a new one with `blank` content if there is none by that id.
 * A draft's saves go to the queue. A sent proposal's stay on the phone until the edit is finished.
 */
export async function beginEditing(workspace: Workspace, id: string, blank: ProposalContent) {
  const start = await workspace.write((transaction) => startWizard(transaction, workspace.providerId, id));
  const { session, step, status } = start.row;
  let last = { row: start.row, content: start.content ?? blank, isMade: start.content !== undefined };

  /** Gives the proposal's id, which changes if a conflict has moved this edit into a copy. */
  async function save({ content, step }: WizardProgress, { finish } = { finish: false }) {
    last = await workspace.write(async (transaction) => {
      // The stored row is missing before the first save, and after another phone has deleted the proposal.
      const [stored] = await readWizards(transaction, 'session', [session]);
      const before = stored ?? last.row;
      const { proposalId, revision, status } = before;
      const isMade = last.isMade || stored !== undefined;
      const edited = content !== last.content || before.content !== null;
      const heldBack = status !== 'draft' && !finish;

      if (edited && !heldBack) {
        const body = proposalId === id ? content : { ...content, duplicateOf: id };
        await transaction.queue([
          isMade ? proposalEdit(proposalId, body, { revision, status }) : proposalCreation(proposalId, body),
        ]);
      }
      const row = { ...before, step, content: edited && heldBack ? content : null };
      await saveWizard(transaction, row);
      transaction.touch('proposal', [proposalId]);
      return { row, content, isMade: isMade || edited };
    });
    return last.row.proposalId;
  }

  return { content: last.content, step, isSent: status !== 'draft', save };
}

export type Editing = Awaited<ReturnType<typeof beginEditing>>;

export const discardUnfinishedEdit = (workspace: Workspace, id: string) =>
  workspace.write(async (transaction) => {
    await removeWizard(transaction, id);
    transaction.touch('proposal', [id]);
  });

/** Whether the phone holds anything that the server does not. */
export const hasUnsentWork = async (sql: Sql) =>
  (await sql.all('SELECT 1 FROM queue UNION ALL SELECT 1 FROM wizards WHERE content IS NOT NULL LIMIT 1'))
    .length > 0;

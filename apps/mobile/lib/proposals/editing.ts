import { contentOf, type EditBase, type ProposalContent } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { insertRows, type Sql } from '@/lib/database/database';
import { readProposals } from '@/lib/database/records';
import { proposalLabel } from '@/lib/sync/change';
import type { Workspace } from '@/lib/workspace';

/** `revision` and `status` are what the edit began from, whatever the feed brings meanwhile. */
interface WizardRow extends EditBase {
  session: string;
  proposalId: string;
  step: number;
  content: string | null;
}

export interface WizardProgress {
  content: ProposalContent;
  step: number;
}

const findRow = async (sql: Sql, by: 'session' | 'proposalId', value: string) =>
  (await sql.all<WizardRow>(`SELECT * FROM wizards WHERE ${by} = ?`, value))[0];

/**
 * Begins or resumes editing a proposal, or a new one with `blank` content if there is none by that id.
 * A draft's saves go to the queue. A sent proposal's stay on the phone until the edit is finished.
 */
export async function beginEditing(workspace: Workspace, id: string, blank: ProposalContent) {
  const { providerId } = workspace;
  const start = await workspace.write(async (transaction) => {
    const [proposal] = await readProposals(transaction, providerId, [id]);
    const earlier = await findRow(transaction, 'proposalId', id);
    const fresh = {
      proposalId: id,
      step: proposal && !proposal.sentAt ? (earlier?.step ?? 0) : 0,
      revision: proposal?.revision ?? 1,
      status: proposal?.sentAt ? ('sent' as const) : ('draft' as const),
      content: null,
    };
    const row: WizardRow = { ...(earlier?.content ? earlier : fresh), session: randomUUID() };
    if (proposal) await insertRows(transaction, 'wizards', [row]);
    return {
      row,
      content: row.content
        ? (JSON.parse(row.content) as ProposalContent)
        : proposal
          ? contentOf(proposal)
          : blank,
    };
  });
  let saved = start.content;

  /** Gives the proposal's id, which changes if a conflict has moved this edit into a copy. */
  async function save({ content, step }: WizardProgress, { finish } = { finish: false }) {
    const savedId = await workspace.write(async (transaction) => {
      const row = (await findRow(transaction, 'session', start.row.session)) ?? start.row;
      const { proposalId, revision, status } = row;
      const edited = content !== saved || row.content !== null;
      const heldBack = status === 'sent' && !finish;

      if (edited && !heldBack) {
        const change = {
          kind: 'proposal' as const,
          id: proposalId,
          label: proposalLabel(content),
          body: content,
        };
        const exists = (await transaction.all('SELECT 1 FROM summaries WHERE id = ?', proposalId)).length > 0;
        await transaction.queue([
          exists
            ? { ...change, action: 'update', base: { revision, status } }
            : { ...change, action: 'create' },
        ]);
      }
      await insertRows(transaction, 'wizards', [
        { ...row, step, content: edited && heldBack ? content : null },
      ]);
      transaction.touch('proposal', [proposalId]);
      return proposalId;
    });
    saved = content;
    return savedId;
  }

  return { content: start.content, step: start.row.step, isSent: start.row.status === 'sent', save };
}

export type Editing = Awaited<ReturnType<typeof beginEditing>>;

export const discardUnfinishedEdit = (workspace: Workspace, id: string) =>
  workspace.write(async (transaction) => {
    await transaction.run('DELETE FROM wizards WHERE proposalId = ?', id);
    transaction.touch('proposal', [id]);
  });

/** Whether the phone holds anything that the server does not. */
export const hasUnsentWork = async (sql: Sql) =>
  (await sql.all('SELECT 1 FROM queue UNION ALL SELECT 1 FROM wizards WHERE content IS NOT NULL LIMIT 1'))
    .length > 0;
